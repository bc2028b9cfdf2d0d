import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RouteOff from 'lucide-react-native/icons/route-off';
import { View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { IconTile } from '../../components/content/IconTile';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { StopTimeline } from '../../components/trips/StopTimeline';
import { formatDate, formatTime } from '../../domain/dates/formatDate';
import { getLocalDate, type Instant } from '../../domain/dates/localDate';
import { formatMiles } from '../../domain/numbers/formatNumber';
import { getExportLabel } from '../../domain/records/stop';
import { getEndStop, getStartStop } from '../../domain/records/trip';
import { createMissedDrivePrefill, type MissedDrive } from '../../domain/suggestions/missedDrives';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoSnackbar } from '../../hooks/useUndoSnackbar';
import { editTrips } from '../../operations/trips/editTrips';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';

function formatDateAndTime(instant: Instant, utcOffsetMinutes: number): string {
  const date = formatDate(getLocalDate(instant, utcOffsetMinutes), 'MMM d');
  return `${date}, ${formatTime(instant, utcOffsetMinutes)}`;
}

export function MissedDriveCard({ missedDrive }: { missedDrive: MissedDrive }) {
  const { previousTrip, nextTrip, gapMiles } = missedDrive;
  const styles = useStyles();
  const core = useCore();
  const navigation = useNavigation();
  const showUndoSnackbar = useUndoSnackbar();

  const saveDismissal = (isMissedDriveDismissed: boolean) =>
    editTrips(core, [nextTrip.id], () => ({ isMissedDriveDismissed }));
  const dismissAction = useAsyncAction(async () => {
    await saveDismissal(true);
    showUndoSnackbar('Dismissed', () => saveDismissal(false));
  });

  function openManualTrip(): void {
    navigation.navigate('ManualTrip', { prefill: createMissedDrivePrefill(missedDrive) });
  }

  const stops = [
    {
      label: getExportLabel(getEndStop(previousTrip)),
      detail: `Parked ${formatDateAndTime(previousTrip.endedAt, previousTrip.utcOffsetMinutes)}`,
    },
    {
      label: getExportLabel(getStartStop(nextTrip)),
      detail: `Left ${formatDateAndTime(nextTrip.startedAt, nextTrip.utcOffsetMinutes)}`,
    },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={RouteOff} tone="warning" />
        <View style={styles.title}>
          <AppText role="heading" variant="heading">
            Missed a drive?
          </AppText>
          <AppText variant="caption" color="textMuted">
            A trip started {formatMiles(gapMiles)}&nbsp;mi from where you parked.
          </AppText>
        </View>
      </View>
      <StopTimeline stops={stops} />
      <View style={styles.buttons}>
        <Button
          label="No thanks"
          variant="neutral"
          onPress={dismissAction.run}
          style={styles.button}
        />
        <Button
          label="Add trip"
          variant="soft"
          icon={Plus}
          onPress={openManualTrip}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    borderStyle: 'dashed',
    borderColor: colors.switchOff,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
