import { AppText } from '../../components/content/AppText';
import { RouteCard } from '../../components/trips/RouteCard';
import { StopTimeline } from '../../components/trips/StopTimeline';
import { getStops, type Trip } from '../../domain/records/trip';
import { describeMiles } from '../../domain/trips/describeTrip';
import { getTripStopRows } from '../../domain/trips/stopRows';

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
      <StopTimeline stops={stops} />
      {notes.length > 0 && (
        <AppText variant="caption" color="textMuted">
          {notes.join(' ')}
        </AppText>
      )}
    </RouteCard>
  );
}
