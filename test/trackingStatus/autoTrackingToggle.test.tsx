import { screen, waitFor } from '@testing-library/react-native';
import { expectSwitch, findButton, setSwitch } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { createFreshInstallServices } from '../helpers/onboarding';
import {
  changeSystemSettings,
  createServicesWithPermissions,
  LOCATION_DENIED,
} from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';

const LOCATION_ALWAYS = { foregroundLocation: 'granted', backgroundLocation: 'granted' };

test.each([
  [true, 'Auto-tracking is on', 'armed'],
  [false, 'Auto-tracking is off', 'off'],
])('with Always, switching to %s takes effect', async (isOn, statusText, expectedMode) => {
  const { services } = await renderApp({ settings: { autoTracking: !isOn } });

  await setSwitch('Auto-tracking', isOn);

  expect(await screen.findByText(statusText)).toBeOnTheScreen();
  await waitFor(() => expect(services.location.configuration.mode).toBe(expectedMode));
});

test('explains and requests foreground, then background location', async () => {
  const { services } = await renderApp({ services: createFreshInstallServices() });

  await setSwitch('Auto-tracking', true);
  await pressDialogButton(services, 'Continue');
  await pressDialogButton(services, 'Continue');

  await screen.findByText('Auto-tracking is on');
  await expectSwitch('Auto-tracking', true);
  expect(services.permissions.requestedKinds).toEqual(['foregroundLocation', 'backgroundLocation']);
});

test('declining the explanation shows no system prompt', async () => {
  const { services } = await renderApp({ services: createFreshInstallServices() });

  await setSwitch('Auto-tracking', true);
  await pressDialogButton(services, 'Not now');

  expect(services.permissions.requestedKinds).toEqual([]);
});

test('stays off if Always is refused', async () => {
  const services = createServicesWithPermissions({ backgroundLocation: 'undetermined' });
  services.permissions.promptAnswer = 'denied';
  await renderApp({ services });

  await setSwitch('Auto-tracking', true);
  await pressDialogButton(services, 'Continue');

  await findButton('Open Settings');
  await expectSwitch('Auto-tracking', false);
});

test('turns on when the user returns from system settings with Always', async () => {
  const { services } = await renderApp({
    services: createServicesWithPermissions(LOCATION_DENIED),
  });
  await setSwitch('Auto-tracking', true);
  await pressDialogButton(services, 'Open Settings');

  await changeSystemSettings(services, LOCATION_ALWAYS);

  await screen.findByText('Auto-tracking is on');
  await expectSwitch('Auto-tracking', true);
});

test('stays off after a grant that the app did not ask for', async () => {
  const { services } = await renderApp({
    services: createServicesWithPermissions(LOCATION_DENIED),
  });

  await changeSystemSettings(services, LOCATION_ALWAYS);

  await expectSwitch('Auto-tracking', false);
});
