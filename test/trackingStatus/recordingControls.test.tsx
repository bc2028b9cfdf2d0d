import { act, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { pressButton } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { createFreshInstallServices } from '../helpers/onboarding';
import { createServicesWithPermissions, LOCATION_DENIED } from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';
import { replayFixes } from '../helpers/replayFixes';
import { buildRoadTrack, driveTo } from '../helpers/trackSteps';

async function pressStartNow(options) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Start now');
  return app;
}

/** Delivers 2 km (1.2 mi) of driving, which takes 135 s. */
function replayDrive(services) {
  return replayFixes(services, buildRoadTrack([driveTo(2_000)], services.clock.getTimestamp()));
}

test('Start now shows live miles and minutes', async () => {
  const { services } = await pressStartNow();
  await screen.findByText('Recording');

  await replayDrive(services);

  expect(await screen.findByText('1.2 mi · 2 min')).toBeOnTheScreen();
});

test('the minutes advance while no fix arrives', async () => {
  const { services } = await pressStartNow();
  await screen.findByText('Recording');

  await act(() => services.clock.advanceTime(MINUTE_MS));

  expect(screen.getByText('0.0 mi · 1 min')).toBeOnTheScreen();
});

test.each([true, false])('Stop saves the trip with autoTracking %s', async (autoTracking) => {
  const { services, user } = await pressStartNow({ settings: { autoTracking } });
  await screen.findByText('Recording');
  await replayDrive(services);

  await pressButton(user, 'Stop');

  expect(await screen.findByText('1 trip to classify')).toBeOnTheScreen();
});

test('Stop explains why a short drive was not saved', async () => {
  const { user } = await pressStartNow();

  await pressButton(user, 'Stop');

  expect(await screen.findByText('Too short to save. The minimum is 0.3 mi.')).toBeOnTheScreen();
});

test('Start now asks only for foreground location', async () => {
  const { services } = await pressStartNow({ services: createFreshInstallServices() });

  await pressDialogButton(services, 'Continue');

  await waitFor(() => expect(services.location.configuration.mode).toBe('gps'));
  expect(services.permissions.requestedKinds).toEqual(['foregroundLocation']);
});

test.each([
  [LOCATION_DENIED, 'app'],
  [{ isLocationPrecise: false }, 'app'],
  [{ isLocationServiceEnabled: false }, 'locationServices'],
])('Start now with %j offers system settings instead', async (permissions, expectedPage) => {
  const { services } = await pressStartNow({
    services: createServicesWithPermissions(permissions),
  });

  await pressDialogButton(services, 'Open Settings');

  expect(services.permissions.openedPages).toEqual([expectedPage]);
  expect(screen.queryByText('Recording')).toBeNull();
});
