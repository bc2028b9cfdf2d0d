import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { Progress } from './useRestoreFlow';

export function ProgressStep({ label, fraction }: Progress) {
  const { colors } = useTheme();
  return (
    <Screen>
      <View style={styles.container}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText role="heading" variant="figure" align="center">
          {label}
        </AppText>
        <ProgressBar label={label} fraction={fraction} />
        <AppText color="textMuted" align="center">
          Keep the app open until it’s done.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
});
