import { screen, waitFor } from '@testing-library/react-native';
import { createAppServices } from '../helpers/createAppServices';
import { mockErrorLog } from '../helpers/expectedErrors';
import { expectSwitch, findButton, pressButton, setSwitch } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { createFreshInstallServices } from '../helpers/onboarding';
import {
  changeSystemSettings,
  createServicesWithPermissions,
  LOCATION_DENIED,
} from '../helpers/permissions';
import { closeApp, renderApp } from '../helpers/renderApp';

const TITLE = 'Drives aren’t being recorded';
const settings = { autoTracking: true };

test.each([
  [{ backgroundLocation: 'undetermined' }, /Set location access to Always/, 'app'],
  [{ isLocationPrecise: false }, /Turn on Precise Location/, 'app'],
  [{ isLocationServiceEnabled: false }, /Location Services is off/, 'locationServices'],
])('%j shows its remedy at the next foreground', async (changes, message, expectedPage) => {
  const { services, user } = await renderApp({ settings });

  await changeSystemSettings(services, changes);
  await pressButton(user, 'Open Settings');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(services.permissions.openedPages).toEqual([expectedPage]);
});

test('granting a revoked permission again resumes tracking', async () => {
  const { services } = await renderApp({ settings });
  await changeSystemSettings(services, { backgroundLocation: 'denied' });
  await screen.findByText(TITLE);

  await changeSystemSettings(services, { backgroundLocation: 'granted' });

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(services.location.configuration.mode).toBe('armed');
});

test('on a fresh install, Allow location requests both permissions and starts tracking', async () => {
  const { services, user } = await renderApp({ services: createFreshInstallServices() });

  await pressButton(user, 'Allow location');
  await pressDialogButton(services, 'Continue');
  await pressDialogButton(services, 'Continue');

  await expectSwitch('Auto-tracking', true);
});

test('a dismissed banner stays hidden after a relaunch', async () => {
  const services = createServicesWithPermissions(LOCATION_DENIED);
  const { user } = await renderApp({ services });
  await pressButton(user, 'Dismiss');
  await waitFor(() => expect(screen.queryByText(TITLE)).toBeNull());

  await closeApp();
  await renderApp({ services });

  await expectSwitch('Auto-tracking', false);
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('trying the toggle shows a dismissed banner again', async () => {
  const services = createServicesWithPermissions(LOCATION_DENIED);
  await renderApp({ services, settings: { isLocationBannerDismissed: true } });

  await setSwitch('Auto-tracking', true);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('Try again repeats a failed registration', async () => {
  const services = createAppServices();
  mockErrorLog(services);
  const registrationSpy = jest.spyOn(services.location, 'applyConfiguration');
  registrationSpy.mockRejectedValue(new Error('registration failed'));
  const { user } = await renderApp({ services, settings });
  const retryButton = await findButton('Try again');
  registrationSpy.mockRestore();

  await user.press(retryButton);

  expect(await screen.findByText('Auto-tracking is on')).toBeOnTheScreen();
  expect(services.location.configuration.mode).toBe('armed');
});
