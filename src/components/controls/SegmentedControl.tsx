import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  /** An option's `color` applies while it is selected. */
  options: readonly { value: Value; label: string; icon?: IconComponent; color?: ColorName }[];
  /** No segment is selected if no option has this value. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? (option.color ?? 'accent') : 'textMuted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              onChange(option.value);
            }}
            style={[styles.target, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={color} size={17} />}
              <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADIUS.control + TRACK_PADDING, backgroundColor: colors.sunken },
  row: { flexDirection: 'row' },
  target: { padding: TRACK_PADDING },
  equalWidth: { flex: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' },
  label: { flexShrink: 1 },
}));
