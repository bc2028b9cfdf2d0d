import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RouteCard } from '../../components/RouteCard';
import { StopTimeline } from '../../components/StopTimeline';
import { describeMiles } from '../../domain/describeTrip';
import { getTripStopRows } from '../../domain/stopRows';
import { getStops, type Trip } from '../../domain/trip';
import { SPACING } from '../../theme/metrics';

interface TripSummaryProps {
  trip: Trip;
  onStopPress: (stopIndex: number) => void;
}

export function TripSummary({ trip, onStopPress }: TripSummaryProps) {
  const stops = getTripStopRows(trip).map((row, stopIndex) => ({
    ...row,
    onPress: () => {
      onStopPress(stopIndex);
    },
  }));
  const hasUnnamedStop = getStops(trip).some((stop) => stop.label === null);
  const notes = [...describeMiles(trip), ...(hasUnnamedStop ? ['Tap a stop to name it.'] : [])];
  return (
    <RouteCard trips={[trip]}>
      <View style={notes.length === 0 && styles.lastTimeline}>
        <StopTimeline stops={stops} />
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
    </RouteCard>
  );
}

// Offsets the empty lower half of the last stop's touch target.
const styles = StyleSheet.create({ lastTimeline: { marginBottom: -SPACING.sm } });
