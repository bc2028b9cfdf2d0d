import { StyleSheet, View } from 'react-native';
import { Headline } from '../../components/content/Headline';
import { Card } from '../../components/layout/Card';
import type { DateRange } from '../../domain/dates/localDate';
import type { TripTotals } from '../../domain/money/tripTotals';
import { formatCount, formatDollars } from '../../domain/numbers/formatNumber';
import { SPACING } from '../../theme/metrics';
import { formatRangeLabel } from './formatRangeLabel';

export function OutstandingCard({
  totals,
  range,
}: {
  totals: TripTotals;
  range: DateRange | null;
}) {
  const title = range ? `Outstanding in ${formatRangeLabel(range)}` : 'Outstanding';
  const outstanding = formatDollars(totals.outstanding);
  const trips = formatCount(totals.tripCount, 'trip');
  const detail = totals.reimbursed.gt(0)
    ? `${trips}, after ${formatDollars(totals.reimbursed)} already paid`
    : `${trips} not reimbursed yet`;
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${title}, ${outstanding}, ${detail}`}>
        <Headline caption={title} figure={outstanding} detail={detail} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: SPACING.xs } });
