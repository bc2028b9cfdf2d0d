import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates/localDate';
import { pressButton } from '../helpers/formControls';
import { changeSystemSettings, createServicesWithPermissions } from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';
import { replayFixes } from '../helpers/replayFixes';
import { buildRoadFix } from '../helpers/trackSteps';

function renderTrackingCheck(permissions = {}, settings = { autoTracking: true }) {
  const services = createServicesWithPermissions(permissions);
  return renderApp({ services, settings, route: 'TrackingCheck' });
}

function replayParkedFix(services) {
  const fix = { ...buildRoadFix(0, 0), timestamp: services.clock.getTimestamp() };
  return replayFixes(services, [fix]);
}

test('lists the five iOS checks as working', async () => {
  await renderTrackingCheck();

  expect(await screen.findByRole('heading', { name: 'You’re all set' })).toBeOnTheScreen();
  expect(screen.getAllByText(/ (is|are) (on|always allowed)$/)).toHaveLength(5);
  expect(screen.queryByText(/Battery optimization/)).toBeNull();
});

test('counts the problems', async () => {
  await renderTrackingCheck({ motion: 'denied', isLocationPrecise: false });

  expect(await screen.findByRole('heading', { name: '2 things to check' })).toBeOnTheScreen();
});

test.each([
  [{ isLocationServiceEnabled: false }, 'Location services are off', 'locationServices'],
  [{ backgroundLocation: 'denied' }, 'Location isn’t always allowed', 'app'],
  [{ isLocationPrecise: false }, 'Precise location is off', 'app'],
  [{ motion: 'denied' }, 'Motion access is off', 'app'],
  [{ notifications: 'denied' }, 'Notifications are off', 'app'],
  [{ isBatteryOptimized: true }, 'Battery optimization is on', 'batteryOptimization'],
])('%j links to its settings page', async (permissions, title, expectedPage) => {
  const { services, user } = await renderTrackingCheck(permissions);

  await screen.findByText(title);
  await pressButton(user, 'Open Settings');

  expect(services.permissions.openedPages).toEqual([expectedPage]);
});

test.each(['motion', 'notifications'])('requests the skipped %s permission', async (kind) => {
  const { user } = await renderTrackingCheck({ [kind]: 'undetermined' });

  await pressButton(user, `Allow ${kind}`);

  expect(await screen.findByRole('heading', { name: 'You’re all set' })).toBeOnTheScreen();
});

test('turns auto-tracking on', async () => {
  const { user } = await renderTrackingCheck({}, { autoTracking: false });

  await pressButton(user, 'Turn on');

  expect(await screen.findByText('Auto-tracking is on.')).toBeOnTheScreen();
});

test('shows the time of the last signal', async () => {
  const { services } = await renderTrackingCheck();

  await replayParkedFix(services);

  expect(await screen.findByText('Today, 3:00 PM')).toBeOnTheScreen();
});

test('after 3 days without a signal, Restart tracking registers updates again', async () => {
  const { services, user } = await renderTrackingCheck();
  await replayParkedFix(services);
  services.clock.setTimestamp(services.clock.getTimestamp() + 3 * DAY_MS);
  await changeSystemSettings(services, {});
  const registrationSpy = jest.spyOn(services.location, 'applyConfiguration');

  await pressButton(user, 'Restart tracking');

  await waitFor(() =>
    expect(registrationSpy.mock.calls.map(([{ mode }]) => mode)).toEqual(['off', 'armed']),
  );
});
