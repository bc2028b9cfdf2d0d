import { AppText } from '../../components/content/AppText';
import { StopTimeline, type TimelineStop } from '../../components/trips/StopTimeline';
import { getNearestTownLabel, getStopLabel } from '../../domain/records/stop';
import type { Trip } from '../../domain/records/trip';
import { getCardStopRows } from '../../domain/trips/stopRows';

interface CardStopsProps {
  trips: readonly Trip[];
  /** Null shows no prompt under unnamed stops. */
  onNameStop: ((stopIndex: number) => void) | null;
}

export function CardStops({ trips, onNameStop }: CardStopsProps) {
  const stops = getCardStopRows(trips).map(({ stop, ...row }, stopIndex): TimelineStop => {
    if (stop.label !== null || !onNameStop) return row;
    return {
      label: getStopLabel(stop),
      time: row.time,
      detail: <NamePrompt townLabel={getNearestTownLabel(stop)} />,
      onPress: () => {
        onNameStop(stopIndex);
      },
    };
  });
  return <StopTimeline stops={stops} />;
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
