import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { getItemAt } from '../../domain/arrays';
import { attachAmounts, type TripWithAmounts } from '../../domain/money/tripTotals';
import { sumDecimals } from '../../domain/numbers/decimal';
import {
  formatCount,
  formatDollars,
  formatMiles,
  formatRate,
} from '../../domain/numbers/formatNumber';
import type { Trip } from '../../domain/records/trip';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Card } from '../layout/Card';
import { RouteDrawing } from './RouteDrawing';

interface RouteCardProps {
  trips: readonly Trip[];
  /** Shown under the figures. */
  children?: ReactNode;
}

function getDeductionCaption({ trip, amounts }: TripWithAmounts): string {
  if (trip.status === 'business')
    return `at ${formatRate(amounts.rate.period.centsPerMile)} a mile`;
  return trip.status === 'personal' ? 'Not deductible' : 'if business';
}

/** The route, miles and deduction of one trip or of a tour. */
export const RouteCard = observer(function RouteCard({ trips, children }: RouteCardProps) {
  const rows = attachAmounts(trips, useCore().settingsStore.ratePeriods);
  const deductions = rows
    .filter(({ trip }) => trip.status !== 'personal')
    .map(({ amounts }) => amounts.potentialDeduction);
  const isTour = trips.length > 1;
  return (
    <Card>
      <View style={styles.drawing}>
        <RouteDrawing trips={trips} />
      </View>
      <View accessible style={styles.figures}>
        <View style={styles.figure}>
          <AppText variant="title">
            {formatMiles(sumDecimals(rows.map(({ amounts }) => amounts.miles)))}
          </AppText>
          <AppText color="textMuted">
            {isTour ? `mi · ${formatCount(trips.length, 'trip')}` : 'mi'}
          </AppText>
        </View>
        <View style={styles.figure}>
          {!isTour && (
            <AppText variant="caption" color="textMuted">
              {getDeductionCaption(getItemAt(rows, 0))}
            </AppText>
          )}
          {deductions.length > 0 && (
            <AppText variant="figure" color="accent">
              {formatDollars(sumDecimals(deductions))}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  drawing: { marginTop: -SPACING.sm, marginHorizontal: -SPACING.sm, marginBottom: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: 6,
  },
});
