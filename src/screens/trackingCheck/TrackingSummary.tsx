import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { FigureRow } from '../../components/content/FigureRow';
import { Card, Separator } from '../../components/layout/Card';
import { formatRelativeDate, formatTime } from '../../domain/dates/formatDate';
import { convertToInstant, getLocalDate } from '../../domain/dates/localDate';
import { formatCount } from '../../domain/numbers/formatNumber';
import type { AutoTrackingStatus } from '../../domain/trackingHealth';
import { getToday } from '../../operations/currentTime';
import type { Clock } from '../../services/Clock';
import { SPACING } from '../../theme/metrics';

interface TrackingSummaryProps {
  problemCount: number;
  status: AutoTrackingStatus;
}

export const TrackingSummary = observer(function TrackingSummary({
  problemCount,
  status,
}: TrackingSummaryProps) {
  const { trackerStore, services } = useCore();
  return (
    <Card style={{ gap: SPACING.md }}>
      <View style={{ gap: SPACING.xs }}>
        <AppText role="heading" variant="title">
          {problemCount === 0 ? 'You’re all set' : `${formatCount(problemCount, 'thing')} to check`}
        </AppText>
        <AppText color="textMuted">
          {status === 'on' ? 'Auto-tracking is on.' : 'Drives aren’t being recorded automatically.'}
        </AppText>
      </View>
      <Separator />
      <FigureRow
        label="Last signal"
        value={formatSignalTime(trackerStore.lastSignalAt, services.clock)}
      />
    </Card>
  );
});

function formatSignalTime(timestamp: number | null, clock: Clock): string {
  if (timestamp === null) return 'None yet';
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(timestamp);
  const date = formatRelativeDate(getLocalDate(timestamp, utcOffsetMinutes), getToday(clock));
  const time = formatTime(convertToInstant(timestamp), utcOffsetMinutes);
  return `${date}, ${time}`;
}
