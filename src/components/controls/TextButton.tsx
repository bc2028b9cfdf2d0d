import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { AppText } from '../content/AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
}

/** A button with no background. */
export function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'bodyStrong',
}: TextButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant={variant} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
