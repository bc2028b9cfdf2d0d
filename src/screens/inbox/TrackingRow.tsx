import { StyleSheet, View } from 'react-native';
import { useCore } from '../../app/AppContext';
import { AppText } from '../../components/content/AppText';
import { AppSwitch } from '../../components/controls/AppSwitch';
import { TextButton } from '../../components/controls/TextButton';
import {
  type AutoTrackingStatus,
  getAutoTrackingStatus,
  type TrackingConditions,
} from '../../domain/trackingHealth';
import { useAsyncSwitch } from '../../hooks/useAsyncSwitch';
import { useAutoTrackingSetup } from '../../hooks/useAutoTrackingSetup';
import { useTrackingSelector } from '../../hooks/useTrackingSelector';
import { updateSettings } from '../../operations/settings/updateSettings';
import { DARK_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { RecordingStatus } from './RecordingStatus';
import { useRecordingControls } from './useRecordingControls';

// The header is dark in both themes.
const DOT_COLORS: Record<AutoTrackingStatus, string> = {
  on: DARK_COLORS.headerAccent,
  paused: DARK_COLORS.warning,
  off: DARK_COLORS.headerTextMuted,
};

function selectIsRecording({ isRecording }: TrackingConditions): boolean {
  return isRecording;
}

/** The tracking status, Start now or Stop, and the auto-tracking toggle, for the Inbox header. */
export function TrackingRow() {
  const core = useCore();
  const isLargeText = useIsLargeText();
  const status = useTrackingSelector(getAutoTrackingStatus);
  const isRecording = useTrackingSelector(selectIsRecording);
  const { startRecording, stopRecording } = useRecordingControls();
  const setUpAutoTracking = useAutoTrackingSetup();
  const switchProps = useAsyncSwitch(status !== 'off', (isOn) =>
    isOn ? setUpAutoTracking() : updateSettings(core, { autoTracking: false }),
  );
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.statusColumn}>
        {isRecording ? <RecordingStatus /> : <IdleStatus status={status} />}
      </View>
      <View style={styles.row}>
        <TextButton
          label={isRecording ? 'Stop' : 'Start now'}
          color="headerAccent"
          onPress={isRecording ? stopRecording : startRecording}
        />
        <AppSwitch label="Auto-tracking" {...switchProps} />
      </View>
    </View>
  );
}

function IdleStatus({ status }: { status: AutoTrackingStatus }) {
  const subject = useIsNarrowScreen() || status === 'paused' ? 'Tracking' : 'Auto-tracking';
  return (
    <View style={styles.idleStatus}>
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]} />
      <AppText variant="bodyStrong" color="headerText" style={styles.statusColumn}>
        {`${subject} is ${status}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  statusColumn: { flex: 1 },
  idleStatus: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
});
