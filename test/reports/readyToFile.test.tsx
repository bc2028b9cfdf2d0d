import { screen } from '@testing-library/react-native';
import { buildReportVehicle, buildShowing } from '../helpers/buildReport';
import { buildTrip } from '../helpers/buildTrip';
import { getCurrentRoute, goBack } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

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

  await user.press(await findButton('2026'));
  await user.press(await screen.findByRole('radio', { name: '2025' }));

  expect(await findButton('1 trip not classified, Worth up to $3.50')).toBeOnTheScreen();
});

test('lists exactly the trips that need a purpose', async () => {
  const { user } = await renderReadyToFile([
    buildShowing(),
    buildShowing({ startTime: '12:00', purposeId: null, end: { label: 'Sign shop' } }),
  ]);

  await user.press(await findButton('1 trip needs a purpose, $3.63 of your deduction'));

  expect(await findButton(/^Sign shop/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^418 Alder Court/ })).toBeNull();
});

test('clears a problem once its trips are fixed together', async () => {
  const { user } = await renderReadyToFile([buildTrip(), buildTrip({ startTime: '12:00' })]);
  await user.press(await findButton(/^2 trips not classified/));

  for (const label of ['Select', 'Select all', 'Personal', 'Back to Ready to File']) {
    await user.press(await screen.findByRole('button', { name: label, disabled: false }));
  }

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

test.each([
  [/^Start-of-year odometer missing/, 'VehicleYear', { vehicleId: 'sedan', year: 2026 }],
  ['Add the date placed in service', 'VehicleForm', { vehicleId: 'sedan' }],
])('the row %s opens %s', async (label, name, params) => {
  const { user } = await renderReadyToFile([buildShowing()], {
    vehicles: [buildReportVehicle('Sedan')],
  });

  await user.press(await findButton(label));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('clears the odometer problem on return from the vehicle', async () => {
  const { user, core } = await renderReadyToFile([buildShowing()], {
    vehicles: [buildReportVehicle('Sedan')],
  });
  await user.press(await findButton(/^Start-of-year odometer missing/));

  await core.database.vehicles.saveItems([
    buildReportVehicle('Sedan', { startOdometerMiles: '100' }),
  ]);
  await goBack();

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});
