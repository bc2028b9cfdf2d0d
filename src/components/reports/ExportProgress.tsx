import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';
import { ProgressBar } from '../feedback/ProgressBar';

/** The rest of the bar is the platform's printing, which reports no progress. */
const RENDERING_SHARE = 0.8;

/** Replaces a footer's export buttons while an export runs. */
export function ExportProgress({ fraction }: { fraction: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <AppText variant="bodyStrong" style={styles.label}>
          Preparing your file…
        </AppText>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <ProgressBar label="Export progress" fraction={fraction * RENDERING_SHARE} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_ROW_HEIGHT, justifyContent: 'center', gap: SPACING.sm },
  status: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
