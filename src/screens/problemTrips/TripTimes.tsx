import { StyleSheet } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { formatTime } from '../../domain/dates/formatDate';
import type { Trip } from '../../domain/records/trip';
import { SOURCE_LABELS } from '../../reports/exportRow';
import { SPACING } from '../../theme/metrics';

/** The times and source above a `TripRow`, which tell two overlapping trips apart. */
export function TripTimes({ trip }: { trip: Trip }) {
  const times = [trip.startedAt, trip.endedAt].map((time) =>
    formatTime(time, trip.utcOffsetMinutes),
  );
  return (
    <AppText variant="captionStrong" color="warning" style={styles.times}>
      {times.join(' – ')} · {SOURCE_LABELS[trip.source]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  times: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, marginBottom: -SPACING.xs },
});
