import { screen } from '@testing-library/react-native';
import { mockErrorLog } from '../helpers/expectedErrors';
import { pressButton } from '../helpers/formControls';
import { createServicesWithPermissions, LOCATION_DENIED } from '../helpers/permissions';
import { renderApp } from '../helpers/renderApp';
import { replayFixes } from '../helpers/replayFixes';
import { buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import { fillManualTrip, submitForm } from '../helpers/tripScreens';

async function recordDrive(services) {
  await renderApp({ services, settings: { autoTracking: true } });
  await replayFixes(services, buildRoadTrack([driveTo(2_000), stopForMinutes(11)]));
}

test('without location access, a manual trip can be added', async () => {
  const app = await renderApp({ services: createServicesWithPermissions(LOCATION_DENIED) });

  await pressButton(app.user, 'Manual trip');
  await fillManualTrip(app.user, '12.4');

  expect(await submitForm(app, 'Save trip')).toMatchObject([{ distanceMiles: '12.4' }]);
});

test('without motion access, a drive is detected by its speed', async () => {
  await recordDrive(createServicesWithPermissions({ motion: 'denied' }));

  expect(await screen.findByText('1 trip to classify')).toBeOnTheScreen();
});

test('without notification access, a reminder that the system rejects does not affect tracking', async () => {
  const services = createServicesWithPermissions({ notifications: 'denied' });
  mockErrorLog(services);
  jest.spyOn(services.notifier, 'scheduleNotification').mockRejectedValue(new Error('not allowed'));

  await recordDrive(services);

  expect(await screen.findByText('1 trip to classify')).toBeOnTheScreen();
  expect(screen.getByText('Auto-tracking is on')).toBeOnTheScreen();
});
