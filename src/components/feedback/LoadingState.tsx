import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../content/AppText';

export function LoadingState({ message = 'Loading…' }: { message?: string }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={message} style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
