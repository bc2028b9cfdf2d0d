import { useFonts } from 'expo-font';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SnackbarProvider } from '../components/feedback/SnackbarProvider';
import { UserError } from '../domain/UserError';
import { createThemedStyles } from '../theme/createThemedStyles';
import { FONT_ASSETS } from '../theme/fonts';
import { CoreContext, useServices } from './AppContext';
import { AppNavigation } from './AppNavigation';
import type { AppRuntime } from './AppRuntime';
import { FailureScreen } from './FailureScreen';

const OPEN_FAILURE_MESSAGE =
  'Nothing was deleted, but drives aren’t recorded until it opens. Check that your phone has free storage. If Retry doesn’t help, restart the phone. Don’t reinstall the app: that erases your trips.';

/** Returns true once the fonts have loaded or failed. After a failure, text uses the system font. */
function useAreFontsSettled(): boolean {
  const { logger } = useServices();
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  useEffect(() => {
    if (error) logger.logError('useFonts failed', error);
  }, [error, logger]);
  return areLoaded || error !== null;
}

export const AppContent = observer(function AppContent({ runtime }: { runtime: AppRuntime }) {
  const styles = useStyles();
  const areFontsSettled = useAreFontsSettled();
  const { coreState } = runtime;

  if (!areFontsSettled || coreState.status === 'opening') return <View style={styles.splash} />;
  if (coreState.status === 'failed') {
    return (
      <FailureScreen
        icon={DatabaseZap}
        title="Couldn’t open your log"
        message={
          coreState.error instanceof UserError ? coreState.error.message : OPEN_FAILURE_MESSAGE
        }
        onRetry={() => runtime.openCore()}
      />
    );
  }
  return (
    <CoreContext value={coreState.core}>
      <SnackbarProvider>
        <AppNavigation runtime={runtime} />
      </SnackbarProvider>
    </CoreContext>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  splash: { flex: 1, backgroundColor: colors.header },
}));
