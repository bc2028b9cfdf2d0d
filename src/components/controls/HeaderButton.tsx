import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

/** The native header has a fixed height. */
const MAX_FONT_SCALE = 1.3;

interface HeaderButtonProps {
  label: string;
  /** Shown in place of `label`, which screen readers still read. */
  icon?: IconComponent;
  onPress: () => void;
}

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon ? (
        <Icon icon={icon} color="accent" size={22} />
      ) : (
        <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
