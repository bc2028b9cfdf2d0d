import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTransition } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { IconComponent } from '../components/content/Icon';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SPACING } from '../theme/metrics';

interface FailureScreenProps {
  icon: IconComponent;
  title: string;
  message: string;
  onRetry: () => void | Promise<void>;
}

/** Replaces the whole app, so it uses neither the core nor navigation. */
export function FailureScreen({ onRetry, ...content }: FailureScreenProps) {
  const styles = useStyles();
  const [isRetrying, startRetry] = useTransition();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState tone="danger" {...content} />
      </ScrollView>
      <Button
        label="Retry"
        icon={RotateCw}
        isLoading={isRetrying}
        onPress={() => {
          startRetry(onRetry);
        }}
        style={styles.button}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
}));
