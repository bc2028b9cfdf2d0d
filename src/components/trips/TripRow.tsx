import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { formatDate } from '../../domain/dates/formatDate';
import { computeTripAmounts } from '../../domain/money/deduction';
import { formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import type { Purpose } from '../../domain/records/purpose';
import { isCommuteTrip, type Trip } from '../../domain/records/trip';
import { getDestinationLabel } from '../../domain/trips/destinationLabel';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AppText } from '../content/AppText';
import { Badge } from '../content/Badge';
import { Touchable } from '../controls/Touchable';
import { SelectionMark } from '../selection/SelectionMark';
import { RouteThumbnail } from './RouteThumbnail';

interface TripRowProps {
  trip: Trip;
  onPress: (trip: Trip) => void;
  /** A boolean makes the row a checkbox. Omit it outside selection mode. */
  isSelected?: boolean;
}

function getStatusBadge(trip: Trip, purposes: readonly Purpose[]): { label: string; tone: Tone } {
  if (trip.status === 'personal') {
    return { label: isCommuteTrip(trip) ? 'Commute' : 'Personal', tone: 'personal' };
  }
  if (trip.status !== 'business') return { label: 'Unclassified', tone: 'warning' };
  const purpose = purposes.find(({ id }) => id === trip.purposeId);
  return purpose
    ? { label: purpose.label, tone: 'accent' }
    : { label: 'Needs purpose', tone: 'warning' };
}

export const TripRow = observer(function TripRow({ trip, onPress, isSelected }: TripRowProps) {
  const { purposes, ratePeriods } = useCore().settingsStore;
  const isLargeText = useIsLargeText();
  const amounts = computeTripAmounts(trip, ratePeriods);
  const destination = getDestinationLabel(trip);
  const date = formatDate(trip.localDate, 'MMM d');
  const badge = getStatusBadge(trip, purposes);
  const miles = `${formatMiles(amounts.miles)} mi`;
  const deduction = trip.status === 'business' ? formatDollars(amounts.deduction) : null;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[destination, date, badge.label, miles, deduction].filter(Boolean).join(', ')}
      onPress={() => {
        onPress(trip);
      }}
      style={styles.row}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <RouteThumbnail trips={[trip]} />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.line}>
          <AppText variant="bodyStrong" numberOfLines={3} style={!isLargeText && styles.fill}>
            {destination}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {miles}
          </AppText>
        </View>
        <View style={!isLargeText && styles.line}>
          <View style={[styles.status, !isLargeText && styles.fill]}>
            <AppText variant="caption" color="textMuted">
              {date}
            </AppText>
            <Badge {...badge} />
          </View>
          {deduction !== null && (
            <AppText variant="captionStrong" color="accent" isTabular style={styles.deduction}>
              {deduction}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  deduction: { paddingTop: 2 },
});
