import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { BackupReminderBanner } from './BackupReminderBanner';
import { TrackingBanner, useTrackingProblem } from './TrackingBanner';

/** The most urgent banner, if there is one. */
export function InboxBanner() {
  const hasTrackingProblem = useTrackingProblem() !== null;
  return (
    <View style={styles.container}>
      {/* With this empty sibling, `gap` is a top margin that exists only if a banner renders. */}
      <View />
      {hasTrackingProblem ? <TrackingBanner /> : <BackupReminderBanner />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
