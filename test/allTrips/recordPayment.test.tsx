import { screen, waitFor } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { fillField, pressButton } from '../helpers/formControls';
import { pickDateTime, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { simulateFullDisk } from '../helpers/sqlStatements';

// Each is worth $7.25.
const TRIPS = ['2026-01-05', '2026-02-05', '2026-03-05'].map((date) =>
  buildTrip({ date, miles: '10', status: 'business' }),
);
const TRIP_IDS = TRIPS.map(({ id }) => id);

async function enterPayment(amount) {
  const app = await renderApp({ trips: TRIPS, route: 'AllTrips' });
  await pressButton(app.user, 'Unreimbursed');
  await pressButton(app.user, 'Record a payment');
  await fillField(app.user, 'Amount received', amount);
  return app;
}

async function findReimbursedAmounts(core) {
  return (await core.database.trips.findByIds(TRIP_IDS)).map((trip) => trip.reimbursedAmount);
}

test('previews the allocation to trips as the amount is typed', async () => {
  await enterPayment('$10');

  expect(await screen.findByText('Jan 5, 2026 · Paid in full')).toBeVisible();
  expect(screen.getByText('Feb 5, 2026 · $4.50 left')).toBeVisible();
  expect(screen.getByLabelText('Still outstanding, $11.75')).toBeVisible();
});

test('stores the amount and date on the oldest trips', async () => {
  const { core, services, user } = await enterPayment('10');
  await pressButton(user, 'Received, Mar 10, 2026');
  await pickDateTime(services, '2026-03-08');

  await pressButton(user, 'Record payment');

  await waitForRoute('AllTrips');
  expect(await core.database.trips.findByIds(TRIP_IDS)).toMatchObject([
    { reimbursedAmount: '7.25', reimbursedAt: '2026-03-08' },
    { reimbursedAmount: '2.75', reimbursedAt: '2026-03-08' },
    { reimbursedAmount: null, reimbursedAt: null },
  ]);
});

test('the list shows the new outstanding total', async () => {
  const { user } = await enterPayment('10');

  await pressButton(user, 'Record payment');

  expect(await screen.findByLabelText(/^Outstanding in 2026, \$11\.75, 2 trips/)).toBeVisible();
});

test('Full amount pays every trip', async () => {
  const { core, user } = await enterPayment('1');

  await pressButton(user, 'Full amount');
  await pressButton(user, 'Record payment');

  await waitForRoute('AllTrips');
  expect(await findReimbursedAmounts(core)).toEqual(['7.25', '7.25', '7.25']);
});

test('Undo removes the payment', async () => {
  const { core, user } = await enterPayment('10');
  await pressButton(user, 'Record payment');
  await waitForRoute('AllTrips');

  await pressButton(user, 'Undo');

  await waitFor(async () => expect(await findReimbursedAmounts(core)).toEqual([null, null, null]));
});

test('refuses an amount above the outstanding total, with both figures', async () => {
  const { core, user } = await enterPayment('25');

  await pressButton(user, 'Record payment');

  expect(await screen.findByText('$25.00 is more than the $21.75 outstanding.')).toBeVisible();
  expect(await findReimbursedAmounts(core)).toEqual([null, null, null]);
});

test('a failed write changes no trip and keeps the form', async () => {
  const { core, services, user } = await enterPayment('10');
  mockErrorLog(services);
  simulateFullDisk(services);

  await pressButton(user, 'Record payment');

  expect((await pressDialogButton(services, 'OK')).message).toMatch('out of storage');
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('10');
  expect(await findReimbursedAmounts(core)).toEqual([null, null, null]);
});

test('shows the empty state when the selected trips have nothing outstanding', async () => {
  const trip = buildTrip({ status: 'personal' });

  await renderApp({ trips: [trip], route: 'RecordPayment', params: { tripIds: [trip.id] } });

  expect(await screen.findByText('Nothing outstanding')).toBeVisible();
});
