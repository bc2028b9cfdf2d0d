import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';
import { Screen } from '../layout/Screen';
import { ProgressBar } from './ProgressBar';

export interface Progress {
  label: string;
  fraction: number;
}

export function ProgressScreen({ label, fraction }: Progress) {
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
