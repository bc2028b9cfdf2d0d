import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { formatCount, formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import type { BreakdownGroup } from '../../domain/reports/breakdown';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

interface BreakdownRowProps {
  group: BreakdownGroup;
  /** The deduction at which the bar is full. */
  maxDeduction: number;
  onPress: () => void;
}

export function BreakdownRow({ group, maxDeduction, onPress }: BreakdownRowProps) {
  const styles = useStyles();
  const { totals } = group;
  const details = `${formatCount(totals.tripCount, 'trip')} · ${formatMiles(totals.miles)} mi`;
  const deduction = formatDollars(totals.deduction);
  const percent = maxDeduction === 0 ? 0 : (100 * totals.deduction.toNumber()) / maxDeduction;
  return (
    <Touchable
      aria-label={`${group.label}, ${details}, ${deduction}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            color={group.groupKey === null ? 'textMuted' : 'text'}
            numberOfLines={3}
            style={styles.label}
          >
            {group.label}
          </AppText>
          <AppText variant="bodyStrong" color="accent" isTabular>
            {deduction}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexBasis: '50%' },
  track: { marginVertical: SPACING.xs, borderRadius: RADIUS.round, backgroundColor: colors.sunken },
  bar: { height: 4, minWidth: 4, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
