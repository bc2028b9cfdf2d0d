import { NavigationContainer } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { useCore } from './AppContext';
import type { AppRuntime } from './AppRuntime';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import { useNotificationRouting } from './useNotificationRouting';

export const AppNavigation = observer(function AppNavigation({ runtime }: { runtime: AppRuntime }) {
  const theme = useNavigationTheme();
  const isOnboarded = useCore().settingsStore.settings.onboarded;
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(runtime, isReady && isOnboarded);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => {
        setIsReady(true);
      }}
    >
      <RootStack isOnboarded={isOnboarded} />
    </NavigationContainer>
  );
});
