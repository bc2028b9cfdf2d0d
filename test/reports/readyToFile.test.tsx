import { screen } from '@testing-library/react-native';
import { buildReportVehicle, buildShowing } from '../helpers/buildReport';
import { buildTrip } from '../helpers/buildTrip';
import { chooseRadio, findButton, pressButton, pressButtons } from '../helpers/formControls';
import { getCurrentRoute, goBack } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

function renderReadyToFile(trips, { year = 2026, ...options } = {}) {
  return renderApp({ trips, route: 'ReadyToFile', params: { year }, ...options });
}

test('shows Part IV miles and no extra step to an agent who entered no vehicle', async () => {
  await renderReadyToFile([buildShowing()]);

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
  expect(screen.getByLabelText('44a · Business miles, 5')).toBeOnTheScreen();
  expect(await findButton('Send to my accountant')).toBeEnabled();
});

test('disables sending for a year without trips', async () => {
  await renderReadyToFile([]);

  expect(await screen.findByText('No trips in 2026')).toBeOnTheScreen();
  expect(await findButton('Send to my accountant')).toBeDisabled();
});

test('switches to another tax year', async () => {
  const { user } = await renderReadyToFile([buildTrip({ date: '2025-05-01' })]);

  await pressButton(user, '2026');
  await chooseRadio(user, '2025');

  expect(await findButton('1 trip not classified, Worth up to $3.50')).toBeOnTheScreen();
});

test('lists exactly the trips that need a purpose', async () => {
  const { user } = await renderReadyToFile([
    buildShowing(),
    buildShowing({ startTime: '12:00', purposeId: null, end: { label: 'Sign shop' } }),
  ]);

  await pressButton(user, '1 trip needs a purpose, $3.63 of your deduction');

  expect(await findButton(/^Sign shop/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^418 Alder Court/ })).toBeNull();
});

test('clears a problem once its trips are fixed together', async () => {
  const { user } = await renderReadyToFile([buildTrip(), buildTrip({ startTime: '12:00' })]);
  await pressButton(user, /^2 trips not classified/);

  await pressButtons(user, 'Select', 'Select all', 'Personal', 'Back to Ready to File');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

test.each([
  [/^Start-of-year odometer missing/, 'VehicleYear', { vehicleId: 'sedan', year: 2026 }],
  ['Add the date placed in service', 'VehicleForm', { vehicleId: 'sedan' }],
])('the row %s opens %s', async (label, name, params) => {
  const { user } = await renderReadyToFile([buildShowing()], {
    vehicles: [buildReportVehicle('Sedan')],
  });

  await pressButton(user, label);

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('clears the odometer problem on return from the vehicle', async () => {
  const { user, core } = await renderReadyToFile([buildShowing()], {
    vehicles: [buildReportVehicle('Sedan')],
  });
  await pressButton(user, /^Start-of-year odometer missing/);

  await core.database.vehicles.saveItems([
    buildReportVehicle('Sedan', { startOdometerMiles: '100' }),
  ]);
  await goBack();

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});
