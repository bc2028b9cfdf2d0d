import { screen, within } from '@testing-library/react-native';
import { getVehicleYear } from '../../src/domain/records/vehicle';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { fillField, findButton, pressButton, pressButtons } from '../helpers/formControls';
import { pickDateTime, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';

const SEDAN = buildVehicle();
const PICKUP = { ...SEDAN, id: 'pickup', name: 'Pickup', sort: 1 };

function openVehicleYear(vehicle) {
  return renderApp({
    route: 'VehicleYear',
    params: { vehicleId: 'sedan', year: 2026 },
    vehicles: [vehicle],
  });
}

async function removeVehicle(name, confirmLabel) {
  const app = await renderApp({
    route: 'Vehicles',
    vehicles: [SEDAN, PICKUP],
    trips: [buildTrip({ vehicleId: null })],
  });
  await pressButton(app.user, name);
  await pressButton(app.user, 'Remove vehicle');
  await pressDialogButton(app.services, confirmLabel);
  await waitForRoute('Vehicles');
  return app;
}

test('makes the first vehicle the default', async () => {
  const { services, user } = await renderApp({ route: 'Vehicles' });

  await pressButton(user, 'Add a vehicle');
  await fillField(user, 'Name', 'Sedan');
  await pressButton(user, /^In service/);
  await pickDateTime(services, '2024-03-04');
  await pressButton(user, 'Save');

  expect(await findButton('Sedan, Since Mar 4, 2024, Default')).toBeOnTheScreen();
});

test('archives the first vehicle when a trip has no vehicleId', async () => {
  const { core } = await removeVehicle(/^Sedan/, 'Archive');

  expect(core.settingsStore.vehicles).toEqual([{ ...SEDAN, isArchived: true }, PICKUP]);
});

test('moves the default from an archived vehicle to an active one', async () => {
  await removeVehicle(/^Sedan/, 'Archive');

  expect(await findButton('Pickup, Default')).toBeOnTheScreen();
});

test('deletes a vehicle that has no trips', async () => {
  const { core } = await removeVehicle('Pickup', 'Delete');

  expect(core.settingsStore.vehicles).toEqual([SEDAN]);
});

test('refuses to archive the only vehicle, which new trips would still get', async () => {
  const { core, services, user } = await renderApp({
    route: 'VehicleForm',
    params: { vehicleId: 'sedan' },
    vehicles: [SEDAN],
    trips: [buildTrip()],
  });

  await pressButton(user, 'Remove vehicle');
  const { message } = await pressDialogButton(services, 'OK');

  expect(message).toBe('New trips go to Sedan. Add the vehicle you drive now first.');
  expect(core.settingsStore.vehicles).toEqual([SEDAN]);
});

test('moves the selected trips to another vehicle without classifying them', async () => {
  const trips = [buildTrip(), buildTrip({ status: 'personal', startTime: '12:00' })];
  const { core, user } = await renderApp({ route: 'AllTrips', vehicles: [SEDAN, PICKUP], trips });

  await pressButtons(user, 'Select', 'Select all', 'More', 'Set vehicle', 'Pickup');

  await screen.findByText('Moved 2 trips to Pickup');
  expect(await readTrips(core)).toMatchObject([
    { vehicleId: 'pickup', status: 'unclassified' },
    { vehicleId: 'pickup', status: 'personal' },
  ]);
});

test('lists no tax year before the vehicle was in service', async () => {
  const vehicles = [{ ...SEDAN, placedInServiceDate: '2026-02-01' }];

  await renderApp({ route: 'VehicleForm', params: { vehicleId: 'sedan' }, vehicles });

  expect(await findButton(/^2026/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^2025/ })).toBeNull();
});

test('saves the readings and answers of a year', async () => {
  const { core, user } = await openVehicleYear(SEDAN);

  await fillField(user, 'Jan 1', '41,200');
  await fillField(user, 'Dec 31', '64905');
  await user.press(within(screen.getByLabelText(/^46/)).getByRole('radio', { name: 'No' }));
  await pressButton(user, 'Save');

  await waitForRoute('Inbox');
  expect(core.settingsStore.vehicles[0].years).toMatchObject([
    {
      year: 2026,
      startOdometerMiles: '41200',
      endOdometerMiles: '64905',
      hasOtherVehicle: false,
      hasEvidence: null,
    },
  ]);
});

test('rejects an end reading below the start reading', async () => {
  const { user } = await openVehicleYear(SEDAN);

  await fillField(user, 'Jan 1', '41200');
  await fillField(user, 'Dec 31', '41199');
  await pressButton(user, 'Save');

  expect(await screen.findByText(/can’t be less than the reading/)).toBeOnTheScreen();
});

test('rejects a reading that is not a number', async () => {
  const { user } = await openVehicleYear(SEDAN);

  await fillField(user, 'Jan 1', '41k');
  await fillField(user, 'Dec 31', '50000');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter the reading, like 41,200.')).toBeOnTheScreen();
});

test('prefills the start reading from the end of the previous year', async () => {
  await openVehicleYear({
    ...SEDAN,
    years: [{ ...getVehicleYear(SEDAN, 2025), endOdometerMiles: '41200' }],
  });

  expect(await screen.findByLabelText('Jan 1')).toHaveDisplayValue('41200');
});
