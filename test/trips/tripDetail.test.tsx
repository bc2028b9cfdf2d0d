import { act, screen } from '@testing-library/react-native';
import { deleteTrips } from '../../src/operations/trips/deleteTrips';
import { buildMultiLegTrip } from '../helpers/buildMultiLegTrip';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { chooseRadio, fillField, pressButton, setSwitch } from '../helpers/formControls';
import { pickDateTime, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { readTrips } from '../helpers/storedData';
import { chooseTripAction, renderTripDetail, submitForm } from '../helpers/tripScreens';

test('shows the legs and the deduction', async () => {
  await renderTripDetail(buildMultiLegTrip({ status: 'business' }));

  for (const text of ['Sign shop', '7.1 mi · 12 min', '2:17–2:22 PM', 'at 72.5¢ a mile', '$8.99']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  [{ status: 'business', classifiedBy: 'workHours' }, /during your work hours/],
  [{ isLowSpeed: true }, /Might not be a drive/],
])('explains a trip with %j', async (options, expectedText) => {
  await renderTripDetail(buildTrip(options));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('saves every business detail', async () => {
  const app = await renderTripDetail(buildTrip());

  await chooseRadio(app.user, 'Business');
  await pressButton(app.user, 'More…');
  await chooseRadio(app.user, 'Supply Run');
  await fillField(app.user, 'Client', ' Sample Buyer ');
  await app.user.press(screen.getByLabelText('418 Alder Court'));
  await fillField(app.user, 'Notes', 'Signs');
  await fillField(app.user, 'Parking', '$6.00');
  await fillField(app.user, 'Tolls', '.5');
  await fillField(app.user, 'Miles override', '12,4');

  expect(await submitForm(app)).toMatchObject([
    {
      status: 'business',
      classifiedBy: 'user',
      purposeId: 'supply-run',
      clientName: 'Sample Buyer',
      propertyAddress: '418 Alder Court',
      notes: 'Signs',
      parkingAmount: '6',
      tollsAmount: '0.5',
      milesOverride: '12.4',
    },
  ]);
});

test('updates the deduction as the override is typed', async () => {
  const { user } = await renderTripDetail(buildTrip({ status: 'business' }));

  await fillField(user, 'Miles override', '12.4');

  expect(screen.getByText('$8.99')).toBeOnTheScreen();
});

test('a personal trip hides its business details and keeps them', async () => {
  const details = { clientName: 'Sample Buyer', purposeId: 'showing', reimbursedAmount: '2' };
  const app = await renderTripDetail(buildTrip({ status: 'business', ...details }));

  await chooseRadio(app.user, 'Personal');

  expect(screen.queryByLabelText('Client')).not.toBeOnTheScreen();
  expect(await submitForm(app)).toMatchObject([{ status: 'personal', ...details }]);
});

test('marks a personal trip as a commute', async () => {
  const app = await renderTripDetail(buildTrip({ status: 'personal' }));

  await setSwitch('Commute', true);

  expect(await submitForm(app)).toMatchObject([{ isCommute: true }]);
});

test('a reimbursement starts as the full deduction, paid today', async () => {
  const app = await renderTripDetail(buildTrip({ status: 'business', miles: '12.4' }));

  await setSwitch('Reimbursed', true);

  expect(await submitForm(app)).toMatchObject([
    { reimbursedAmount: '8.99', reimbursedAt: '2026-03-10' },
  ]);
});

test('switching the reimbursement off removes its amount and date', async () => {
  const app = await renderTripDetail(
    buildTrip({ status: 'business', reimbursedAmount: '2', reimbursedAt: '2026-03-10' }),
  );

  await setSwitch('Reimbursed', false);

  expect(await submitForm(app)).toMatchObject([{ reimbursedAmount: null, reimbursedAt: null }]);
});

test('has no vehicle picker with one vehicle', async () => {
  await renderTripDetail(buildTrip(), { vehicles: [buildVehicle()] });

  expect(screen.queryByText('Vehicle')).not.toBeOnTheScreen();
});

test('changes the vehicle when there are two', async () => {
  const vehicles = [buildVehicle(), buildVehicle({ id: 'truck', name: 'Truck', sort: 1 })];
  const app = await renderTripDetail(buildTrip(), { vehicles });

  await pressButton(app.user, 'Vehicle, Sedan');
  await chooseRadio(app.user, 'Truck');

  expect(await submitForm(app)).toMatchObject([{ vehicleId: 'truck' }]);
});

test('edits the date of an imported trip without showing or adding a time', async () => {
  const app = await renderTripDetail(
    buildTrip({ source: 'import', hasTimes: false, durationMinutes: 0 }),
  );

  await pressButton(app.user, 'Pick a date');
  await pickDateTime(app.services, '2026-02-01');

  expect(screen.queryByText(/\d:\d\d/)).not.toBeOnTheScreen();
  expect(await submitForm(app)).toMatchObject([{ localDate: '2026-02-01', hasTimes: false }]);
});

test('deletes the trip after confirmation, with no question about unsaved edits', async () => {
  const { core, services, user } = await renderTripDetail(buildTrip());
  await fillField(user, 'Notes', 'Unsaved');

  await chooseTripAction(user, 'Delete');
  await pressDialogButton(services, 'Delete');

  await waitForRoute('Inbox');
  expect(await readTrips(core)).toEqual([]);
});

test('keeps the trip if the deletion is cancelled', async () => {
  const { core, services, user } = await renderTripDetail(buildTrip());

  await pressButton(user, 'Delete trip');
  await pressDialogButton(services, 'Cancel');

  expect(await readTrips(core)).toHaveLength(1);
});

test('says when the trip is no longer in the log', async () => {
  const trip = buildTrip();
  const { core } = await renderTripDetail(trip);

  await act(() => deleteTrips(core, [trip.id]));

  expect(await screen.findByText('No longer in your log')).toBeOnTheScreen();
});

test('keeps typed text and disables Save while the trip is recording again', async () => {
  const trip = buildTrip();
  const { core, user } = await renderTripDetail(trip);
  await fillField(user, 'Notes', 'Lockbox');

  await act(() =>
    core.database.trips.replaceTrips([trip.id], () => [{ ...trip, status: 'recording' }]),
  );

  await screen.findByText('Recording again');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lockbox');
});
