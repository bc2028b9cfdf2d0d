import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { HeaderButton } from '../components/controls/HeaderButton';
import { TYPOGRAPHY } from '../theme/typography';
import type { RootStackParamList, ScreenProps } from './routes';
import { SCREEN_TITLES } from './screenTitles';

interface ScreenOptionsParameters {
  route: { name: keyof RootStackParamList };
  theme: Theme;
}

export function getScreenOptions({
  route,
  theme,
}: ScreenOptionsParameters): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = TYPOGRAPHY.heading;
  return {
    title: SCREEN_TITLES[route.name],
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize, color: theme.colors.text },
    headerTintColor: theme.colors.primary,
    headerBackButtonDisplayMode: 'minimal',
    // The long-press menu pops several screens natively, past a form's question about its edits.
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    // On iOS the top screen's view controller sets the style, and a `StatusBar` has no effect.
    statusBarStyle: theme.dark ? 'light' : 'dark',
  };
}

/** It only looks modal: on iOS, a screen pushed from a native modal would have no back button. */
export function getManualTripOptions({
  navigation,
}: ScreenProps<'ManualTrip'>): NativeStackNavigationOptions {
  return {
    animation: 'slide_from_bottom',
    headerBackVisible: false,
    headerLeft: () => (
      <HeaderButton
        label="Cancel"
        onPress={() => {
          navigation.goBack();
        }}
      />
    ),
  };
}

/** For a screen whose own header is dark in both color schemes. */
export const DARK_HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  statusBarStyle: 'light',
};
