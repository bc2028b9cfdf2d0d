import { screen, waitFor } from '@testing-library/react-native';
import { pressDialogButton } from '../helpers/nativeControls';
import {
  createServicesWithPermissions,
  expectAutoTrackingSwitch,
  LOCATION_DENIED,
  setAutoTrackingSwitch,
} from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';

test('check 12: with location denied, the toggle stays off and a banner links to settings', async () => {
  const services = createServicesWithPermissions(LOCATION_DENIED);
  const { core, user } = await renderApp({ services });

  await setAutoTrackingSwitch(true);
  await pressDialogButton(services, 'Not now');

  await expectAutoTrackingSwitch(false);
  expect(core.settingsStore.settings.autoTracking).toBe(false);
  expect(screen.getByText('Drives aren’t being recorded')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Open Settings' }));
  await waitFor(() => expect(services.permissions.openedPages).toEqual(['app']));
});
