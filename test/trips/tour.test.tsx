import { screen } from '@testing-library/react-native';
import { buildShowingsTrack } from '../../dev/fakes/buildTrack';
import { buildTour, TOUR_PLACES } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { TEST_TIMESTAMP } from '../helpers/createTestCore';
import { deliverFixes } from '../helpers/deliverFixes';
import { fillField, pressButton } from '../helpers/formControls';
import {
  getCurrentRoute,
  performSwipe,
  pressDialogButton,
  waitForRoute,
} from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import {
  chooseRadio,
  chooseTripAction,
  readTrips,
  renderTripDetail,
  submitForm,
} from '../helpers/tripScreens';

function renderTour(earlierTrips = []) {
  const trips = buildTour(3, () => ({ status: 'business' }));
  const params = { tripIds: trips.map((trip) => trip.id) };
  return renderApp({ trips: [...earlierTrips, ...trips], route: 'Tour', params });
}

async function pasteAddresses({ services, user }, text) {
  services.clipboard.readText.mockResolvedValue(text);
  await pressButton(user, 'Paste addresses');
}

test('a replayed six-house tour takes one swipe, the client’s name and two taps', async () => {
  const app = await renderApp({
    settings: { autoTracking: true },
    prepareCore: (core) => deliverFixes(core, buildShowingsTrack(TEST_TIMESTAMP)),
  });
  const [firstTrip] = await readTrips(app.core);

  await performSwipe(`swipe-${firstTrip.id}`, 'right');
  await app.user.type(await screen.findByLabelText('Client'), 'Sample Buyer');
  const trips = await submitForm(app, 'Save 7 trips');

  expect(trips).toMatchObject(
    Array(7).fill({ status: 'business', clientName: 'Sample Buyer', purposeId: 'showing' }),
  );
});

test('the chosen purpose is saved on every trip', async () => {
  const app = await renderTour();

  await pressButton(app.user, 'Purpose, Showing');
  await chooseRadio(app.user, 'Property Preview');

  expect(await submitForm(app, 'Save 3 trips')).toMatchObject(
    Array(3).fill({ purposeId: 'property-preview' }),
  );
});

test('a pasted list fills the stops in order', async () => {
  const app = await renderTour();

  await pasteAddresses(app, '1. 72 Birch Lane\r\n\r\n2. 1905 Canyon Road\r\n');
  await screen.findByText('Filled 2 of 3 stops');
  const trips = await submitForm(app, 'Save 3 trips');

  expect(trips.map((trip) => trip.propertyAddress)).toEqual([
    '72 Birch Lane',
    '1905 Canyon Road',
    null,
  ]);
});

test('a paste says how many addresses did not fit', async () => {
  await pasteAddresses(await renderTour(), '1 A St\n2 B St\n3 C St\n4 D St');

  expect(await screen.findByText('Filled 3 stops. 1 address left over.')).toBeOnTheScreen();
});

test('undoing a paste restores the typed address', async () => {
  const app = await renderTour();
  await fillField(app.user, 'Address of stop 1', '9 Typed Road');
  await pasteAddresses(app, '72 Birch Lane');

  await pressButton(app.user, 'Undo');

  expect(screen.getByLabelText('Address of stop 1')).toHaveDisplayValue('9 Typed Road');
});

test('an empty clipboard gets an explanation', async () => {
  const app = await renderTour();

  await pasteAddresses(app, '');

  expect((await pressDialogButton(app.services, 'OK')).message).toContain('Copy your list');
});

test('suggests the address of a house that was visited before', async () => {
  const { address, position } = TOUR_PLACES[2];
  await renderTour([
    buildTrip({
      date: '2026-03-03',
      status: 'business',
      propertyAddress: address,
      end: { position },
    }),
  ]);

  expect(await screen.findByLabelText('Address of stop 2')).toHaveDisplayValue(address);
  expect(screen.getByText('Here Mar 3')).toBeOnTheScreen();
});

test('Trip Detail opens the form for a run of auto-classified trips', async () => {
  const trips = buildTour(3, () => ({ status: 'business', classifiedBy: 'workHours' }));
  const { user } = await renderTripDetail(trips[1], { trips });

  await chooseTripAction(user, 'Edit as a tour');

  await waitForRoute('Tour');
  expect(getCurrentRoute().params).toEqual({ tripIds: trips.map((trip) => trip.id) });
});
