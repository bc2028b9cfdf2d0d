import { screen, waitFor } from '@testing-library/react-native';
import { GeocoderError } from '../../src/services/Geocoder';
import { buildTour, TOUR_PLACES } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton } from '../helpers/formControls';
import { getCurrentRoute, pressDialogButton, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { readTrips } from '../helpers/storedData';
import { renderTripDetail } from '../helpers/tripScreens';

const HOUSE = TOUR_PLACES[1];

function renderEndStopEditor(trips = buildTour(2)) {
  const params = { tripId: trips[0].id, editedStopIndex: 1 };
  return renderApp({ trips, route: 'TripDetail', params });
}

async function saveName(user, name) {
  await fillField(user, 'Name', name);
  await pressButton(user, 'Save name');
  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
}

test('tapping a stop renames it', async () => {
  const { user } = await renderTripDetail(buildTrip());

  await pressButton(user, /Office/);
  await saveName(user, 'Brokerage');

  expect(await screen.findByText('Brokerage')).toBeOnTheScreen();
});

test('renaming a stop keeps the form’s unsaved text', async () => {
  const { user } = await renderTripDetail(buildTrip());
  await fillField(user, 'Notes', 'Lockbox');

  await pressButton(user, /Office/);
  await saveName(user, 'Brokerage');

  await screen.findByText('Brokerage');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lockbox');
});

test('a name is copied to the next trip’s unnamed stop at the same spot', async () => {
  const { core, user } = await renderEndStopEditor();

  await saveName(user, 'Model home');

  expect(await readTrips(core)).toMatchObject([
    { legs: [{ start: { label: null }, end: { label: 'Model home' } }] },
    { legs: [{ start: { label: 'Model home' }, end: { label: null } }] },
  ]);
});

test('a name does not replace the next trip’s own label', async () => {
  const start = { label: 'Lunch', position: HOUSE.position };
  const { core, user } = await renderEndStopEditor(
    buildTour(2, (index) => (index === 1 ? { start } : {})),
  );

  await saveName(user, 'Model home');

  expect((await readTrips(core))[1].legs[0].start.label).toBe('Lunch');
});

test('a name is remembered for its spot without a geocoder request', async () => {
  const { core, services, user } = await renderEndStopEditor();

  await saveName(user, 'Model home');

  expect(await core.database.spotLabels.findLabel(HOUSE.position)).toBe('Model home');
  expect(services.geocoder.requestCount).toBe(0);
});

test('a stop without a position rejects a blank name', async () => {
  const { user } = await renderEndStopEditor([buildTrip({ source: 'manual' })]);

  await fillField(user, 'Name', ' ');
  await pressButton(user, 'Save name');

  expect(await screen.findByText('Enter a name or an address.')).toBeOnTheScreen();
});

test('Look up address fills the name', async () => {
  const { user } = await renderEndStopEditor();

  await pressButton(user, /Look up address/);

  expect(await screen.findByDisplayValue(HOUSE.address)).toBeOnTheScreen();
});

test.each([
  ['Check your connection', new GeocoderError('unavailable')],
  ['needs location access', new GeocoderError('permissionDenied')],
  ['No address was found', null],
])('a failed look-up says "%s"', async (expectedText, error) => {
  const trip = buildTrip({ end: { position: { lat: 30, lng: -90 } } });
  const { services, user } = await renderEndStopEditor([trip]);
  services.geocoder.error = error;

  await pressButton(user, /Look up address/);

  expect((await pressDialogButton(services, 'OK')).message).toContain(expectedText);
});

test('Save as named location opens its form with the position and the typed address', async () => {
  const { user } = await renderEndStopEditor();

  await fillField(user, 'Name', HOUSE.address);
  await pressButton(user, /Save as named location/);

  await waitForRoute('NamedLocationForm');
  expect(getCurrentRoute().params).toEqual({ prefill: HOUSE });
});
