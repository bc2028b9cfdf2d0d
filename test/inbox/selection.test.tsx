import { screen } from '@testing-library/react-native';
import { shiftLocalDate } from '../../src/domain/dates/localDate';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton, pressButtons } from '../helpers/formControls';
import { getCurrentRoute, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';

const TRIPS = [
  buildTrip({ startTime: '08:00', end: { label: '72 Birch Lane' } }),
  buildTrip({ startTime: '10:00', end: { label: '36 Dover Street' } }),
  buildTrip({ startTime: '12:00', end: { label: 'Gym' } }),
];
const TRIP_IDS = TRIPS.map((trip) => trip.id);

/** Renders the Inbox with the first two of `TRIPS` selected. */
async function renderSelection() {
  const app = await renderApp({ trips: TRIPS });
  await pressButton(app.user, 'Select');
  await app.user.press(await screen.findByRole('checkbox', { name: /72 Birch Lane/ }));
  await app.user.press(screen.getByRole('checkbox', { name: /36 Dover Street/ }));
  return app;
}

test('classifies only the selected trips', async () => {
  const { core, user } = await renderSelection();

  await pressButton(user, 'Personal');

  await screen.findByText('Marked 2 trips personal');
  expect(await readTrips(core)).toMatchObject([
    { status: 'personal' },
    { status: 'personal' },
    TRIPS[2],
  ]);
});

test('setting a purpose makes the selected trips business', async () => {
  const { core, user } = await renderSelection();

  await pressButtons(user, 'More', 'Set purpose', 'Open House');

  await screen.findByText('Updated 2 business trips');
  const expected = { status: 'business', purposeId: 'open-house' };
  expect(await readTrips(core)).toMatchObject([expected, expected, TRIPS[2]]);
});

test('a deleted purpose is not offered', async () => {
  const purposes = [
    { id: 'staging', label: 'Staging', builtIn: false, isArchived: true, sort: 20 },
  ];
  const { user } = await renderApp({ trips: TRIPS, purposes });

  await pressButtons(user, 'Select', 'Select all', 'More', 'Set purpose');

  await screen.findByText('Open House');
  expect(screen.queryByText('Staging')).not.toBeOnTheScreen();
});

test('Undo restores the trips that received a purpose', async () => {
  const { core, user } = await renderSelection();

  await pressButtons(user, 'More', 'Set purpose', 'Open House', 'Undo');

  await screen.findByText('3 trips to classify');
  expect(await readTrips(core)).toEqual(TRIPS);
});

test('sets the client of the selected trips', async () => {
  const { core, user } = await renderSelection();

  await pressButtons(user, 'More', 'Set client');
  await fillField(user, 'Client', ' Sample Buyer ');
  await pressButton(user, 'Save');

  await screen.findByText('Updated 2 business trips');
  const expected = { clientName: 'Sample Buyer' };
  expect(await readTrips(core)).toMatchObject([expected, expected, TRIPS[2]]);
});

test('closing the client sheet asks before it discards a typed name', async () => {
  const { services, user } = await renderSelection();
  await pressButtons(user, 'More', 'Set client');
  await fillField(user, 'Client', 'Sample Buyer');

  await pressButton(user, 'Close');
  await pressDialogButton(services, 'Keep editing');

  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Sample Buyer');
});

test('deletes the selected trips after confirmation', async () => {
  const { core, services, user } = await renderSelection();

  await pressButtons(user, 'More', 'Delete');
  await pressDialogButton(services, 'Delete');

  await screen.findByText('Deleted 2 trips');
  expect(await readTrips(core)).toEqual([TRIPS[2]]);
});

test('a cancelled delete keeps the trips and the selection', async () => {
  const { core, services, user } = await renderSelection();

  await pressButtons(user, 'More', 'Delete');
  await pressDialogButton(services, 'Cancel');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  expect(await readTrips(core)).toEqual(TRIPS);
});

test('Merge opens its screen with the selected trips', async () => {
  const { user } = await renderSelection();

  await pressButtons(user, 'More', 'Merge');

  await waitForRoute('MergeTrips');
  expect(getCurrentRoute().params).toEqual({ tripIds: TRIP_IDS.slice(0, 2) });
});

test('Select all includes the trips of pages that are not loaded', async () => {
  const trips = Array.from({ length: 120 }, (_, index) =>
    buildTrip({ date: shiftLocalDate('2026-03-10', -index) }),
  );
  const { user } = await renderApp({ trips });

  await pressButtons(user, 'Select', 'Select all');

  expect(await screen.findByText('120 selected')).toBeOnTheScreen();
});
