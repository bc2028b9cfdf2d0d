import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import { type ColorPair, TONES } from '../../theme/colors';
import { MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useIsAccessibilityText } from '../../theme/useIsLargeText';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  soft: TONES.accent,
  personal: TONES.personal,
  danger: TONES.danger,
  neutral: { foreground: 'text', background: 'sunken' },
} satisfies Record<string, ColorPair>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Defaults to `large` for the `primary` variant and to `regular` for the others. */
  size?: 'large' | 'regular';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'primary' ? 'large' : 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isAccessibilityText = useIsAccessibilityText();
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && !isAccessibilityText && icon && (
        <Icon icon={icon} color={foreground} size={size === 'large' ? 20 : 18} />
      )}
      <AppText
        variant={size === 'large' ? 'heading' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  large: { minHeight: MIN_ROW_HEIGHT, borderRadius: RADIUS.primary },
  regular: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADIUS.control },
  disabled: { opacity: 0.7 },
  label: { flexShrink: 1 },
});
