import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  background,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, background !== undefined && { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={color} size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
