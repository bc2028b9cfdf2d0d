import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import type { TripTotals } from '../../domain/money/tripTotals';
import { formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import { SPACING } from '../../theme/metrics';

interface TotalsHeaderProps {
  title: string;
  totals: Pick<TripTotals, 'miles' | 'deduction'>;
}

export function TotalsHeader({ title, totals }: TotalsHeaderProps) {
  const miles = `${formatMiles(totals.miles)} mi`;
  const deduction = formatDollars(totals.deduction);
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${miles}, ${deduction}`}
      style={styles.header}
    >
      <AppText variant="heading">{title}</AppText>
      <AppText color="textMuted">
        {miles} ·{' '}
        <AppText variant="bodyStrong" color="accent">
          {deduction}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
