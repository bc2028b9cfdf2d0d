import { AppText } from '../../components/AppText';
import { StopTimeline, type TimelineStop } from '../../components/StopTimeline';
import { getItemAt } from '../../domain/arrays';
import { formatDuration, formatTime } from '../../domain/formatDate';
import { getExportLabel, getNearestTownLabel, getStopLabel, type Stop } from '../../domain/stop';
import { computeStopDurationMs } from '../../domain/tours';
import { getStartStop, type Trip } from '../../domain/trip';

interface CardStopsProps {
  trips: readonly Trip[];
  /** Null shows no prompt under unnamed stops. */
  onNameStop: ((stopIndex: number) => void) | null;
}

/** Returns the departure time, the length of each stay, and the arrival time. */
function getStopTimes(trips: readonly Trip[]): string[] {
  const { hasTimes, startedAt, utcOffsetMinutes } = getItemAt(trips, 0);
  if (!hasTimes) return [];
  const startTime = formatTime(startedAt, utcOffsetMinutes);
  // An imported trip can have a start time alone.
  if (getItemAt(trips, -1).endedAt === startedAt) return [startTime];
  const legs = trips.flatMap((trip) => trip.legs);
  const laterTimes = legs.map((leg, index) => {
    const nextLeg = legs[index + 1];
    return nextLeg
      ? formatDuration(computeStopDurationMs(leg, nextLeg))
      : formatTime(leg.endedAt, utcOffsetMinutes);
  });
  return [startTime, ...laterTimes];
}

export function CardStops({ trips, onNameStop }: CardStopsProps) {
  const firstTrip = getItemAt(trips, 0);
  const times = getStopTimes(trips);
  const stops = [
    getStartStop(firstTrip),
    ...trips.flatMap((trip) => trip.legs.map((leg) => leg.end)),
  ];

  function createTimelineStop(stop: Stop, index: number): TimelineStop {
    const time = times[index];
    if (stop.label !== null || !onNameStop) return { label: getExportLabel(stop), time };
    return {
      label: getStopLabel(stop),
      time,
      detail: <NamePrompt townLabel={getNearestTownLabel(stop)} />,
      onPress: () => {
        onNameStop(index);
      },
    };
  }

  return <StopTimeline stops={stops.map(createTimelineStop)} />;
}

function NamePrompt({ townLabel }: { townLabel: string | null }) {
  return (
    <AppText variant="caption" color="textMuted">
      {townLabel !== null && `${townLabel} · `}
      <AppText variant="captionStrong" color="accent">
        Name&nbsp;it
      </AppText>
    </AppText>
  );
}
