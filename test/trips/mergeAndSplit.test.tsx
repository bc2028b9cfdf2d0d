import { screen, waitFor } from '@testing-library/react-native';
import { buildMultiLegTrip } from '../helpers/buildMultiLegTrip';
import { buildTour } from '../helpers/buildTour';
import { fillField, findButton, pressButton } from '../helpers/formControls';
import { pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';
import { chooseTripAction, renderTripDetail, submitForm } from '../helpers/tripScreens';

async function renderMerge(...options) {
  const trips = buildTour(options.length, (index) => options[index]);
  const params = { tripIds: trips.map((trip) => trip.id) };
  return { trips, ...(await renderApp({ trips, route: 'MergeTrips', params })) };
}

test('merging with the previous trip returns to the merged trip', async () => {
  const trips = buildTour(2);
  const { user } = await renderTripDetail(trips[1], { trips });

  await chooseTripAction(user, 'Merge with previous trip');
  await pressButton(user, 'Merge 2 trips');

  await waitForRoute('TripDetail');
  expect(await screen.findByText('10.0')).toBeOnTheScreen();
});

test('shows the added amounts before the merge', async () => {
  await renderMerge({ tollsAmount: '2.5' }, { tollsAmount: '1.25' });

  expect(await screen.findByLabelText('Tolls, $3.75')).toBeOnTheScreen();
});

test('a conflict needs a choice before the merge', async () => {
  const app = await renderMerge({ clientName: 'Sample Buyer' }, { clientName: 'Sample Seller' });
  expect(await findButton('Merge 2 trips')).toBeDisabled();

  await pressButton(app.user, 'Sample Seller');

  expect(await submitForm(app, 'Merge 2 trips')).toMatchObject([{ clientName: 'Sample Seller' }]);
});

test('explains why trips of two tax years cannot be merged', async () => {
  await renderMerge({ date: '2025-12-31' }, { date: '2026-01-01' });

  expect(await screen.findByText(/another tax year/)).toBeOnTheScreen();
});

test('Undo restores merged trips', async () => {
  const app = await renderMerge({ notes: 'Lockbox' }, { milesOverride: '8' });
  await submitForm(app, 'Merge 2 trips');

  await pressButton(app.user, 'Undo');

  await waitFor(async () => expect(await readTrips(app.core)).toEqual(app.trips));
});

test('Undo restores a split trip', async () => {
  const trip = buildMultiLegTrip({ milesOverride: '24.8' });
  const { core, user } = await renderTripDetail(trip);
  await chooseTripAction(user, 'Split at a stop');
  await pressButton(user, 'Split at Sign shop');
  await screen.findByDisplayValue('14.2');

  await pressButton(user, 'Undo');

  await screen.findByDisplayValue('24.8');
  expect(await readTrips(core)).toEqual([trip]);
});

test('an unsaved override is saved before a split, and is not written again after it', async () => {
  const app = await renderTripDetail(buildMultiLegTrip());
  await fillField(app.user, 'Miles override', '24,80');

  await chooseTripAction(app.user, 'Split at a stop');
  await pressDialogButton(app.services, 'Save');
  await pressButton(app.user, 'Split at Sign shop');
  await screen.findByDisplayValue('14.2');

  expect(await submitForm(app)).toMatchObject([
    { milesOverride: '14.2' },
    { milesOverride: '10.6' },
  ]);
});
