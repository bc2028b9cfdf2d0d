import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { ServicesContext } from './AppContext';
import type { AppRuntime } from './AppRuntime';
import { ErrorBoundary } from './ErrorBoundary';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={runtime.services}>
            <ErrorBoundary>
              <AppContent runtime={runtime} />
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
