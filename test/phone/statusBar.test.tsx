import { useColorScheme } from 'react-native';
import { navigationRef } from '../../src/app/navigationRef';
import { renderApp } from '../helpers/renderApp';

test.each([
  ['Inbox', 'light', 'light'],
  ['Inbox', 'dark', 'light'],
  ['Settings', 'light', 'dark'],
  ['Settings', 'dark', 'light'],
])('%s in %s mode has %s status bar icons', async (route, colorScheme, expectedStyle) => {
  useColorScheme.mockReturnValue(colorScheme);

  await renderApp({ route });

  expect(navigationRef.getCurrentOptions().statusBarStyle).toBe(expectedStyle);
});
