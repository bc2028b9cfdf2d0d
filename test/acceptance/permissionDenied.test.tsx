import { screen, waitFor } from '@testing-library/react-native';
import { expectSwitch, pressButton, setSwitch } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { createServicesWithPermissions, LOCATION_DENIED } from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';

test('check 12: with location denied, the toggle stays off and a banner links to settings', async () => {
  const services = createServicesWithPermissions(LOCATION_DENIED);
  const { core, user } = await renderApp({ services });

  await setSwitch('Auto-tracking', true);
  await pressDialogButton(services, 'Not now');

  await expectSwitch('Auto-tracking', false);
  expect(core.settingsStore.settings.autoTracking).toBe(false);
  expect(await screen.findByText('Drives aren’t being recorded')).toBeOnTheScreen();
  await pressButton(user, 'Open Settings');
  await waitFor(() => expect(services.permissions.openedPages).toEqual(['app']));
});
