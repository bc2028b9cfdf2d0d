import { screen } from '@testing-library/react-native';
import { offsetPosition } from '../../dev/fakes/buildRoadPath';
import { getEndStop, getStartStop, getStops } from '../../src/domain/records/trip';
import { buildTour, TOUR_PLACES } from '../helpers/buildTour';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { renderTour, submitForm } from '../helpers/tripScreens';

const [OFFICE, BIRCH, CANYON, DOVER] = TOUR_PLACES.map((place) => place.position);

function buildTourThrough(...positions) {
  return buildTour(positions.length - 1, (index) => ({
    status: 'business',
    start: { position: positions[index] },
    end: { position: positions[index + 1] },
  }));
}

const TRIPS = buildTourThrough(OFFICE, BIRCH, CANYON, DOVER);

async function pasteAddresses({ services, user }, text) {
  services.clipboard.readText.mockResolvedValue(text);
  await pressButton(user, 'Paste addresses');
}

async function savePastedAddresses(trips, addresses) {
  const app = await renderTour(trips);
  await pasteAddresses(app, addresses.join('\n'));
  return submitForm(app, `Save ${trips.length} trips`);
}

function getProperties(trips) {
  return trips.map((trip) => trip.propertyAddress);
}

test('a pasted list fills the stops in order', async () => {
  const app = await renderTour(TRIPS);

  await pasteAddresses(app, '1. 72 Birch Lane\r\n\r\n2. 1905 Canyon Road\r\n');
  await screen.findByText('Filled 2 of 3 stops');
  const trips = await submitForm(app, 'Save 3 trips');

  expect(getProperties(trips)).toEqual(['72 Birch Lane', '1905 Canyon Road', null]);
});

test('a paste says how many addresses did not fit', async () => {
  await pasteAddresses(await renderTour(TRIPS), '1 A St\n2 B St\n3 C St\n4 D St');

  expect(await screen.findByText('Filled 3 stops. 1 address left over.')).toBeOnTheScreen();
});

test('undoing a paste restores the typed address', async () => {
  const app = await renderTour(TRIPS);
  await fillField(app.user, 'Address of stop 1', '9 Typed Road');
  await pasteAddresses(app, '72 Birch Lane');

  await pressButton(app.user, 'Undo');

  expect(screen.getByLabelText('Address of stop 1')).toHaveDisplayValue('9 Typed Road');
});

test('an empty clipboard gets an explanation', async () => {
  const app = await renderTour(TRIPS);

  await pasteAddresses(app, '');

  expect((await pressDialogButton(app.services, 'OK')).message).toContain('Copy your list');
});

test('a showing too short to end its trip takes its own address from the list', async () => {
  const [first, second, ...laterTrips] = buildTourThrough(OFFICE, BIRCH, CANYON, DOVER, OFFICE);
  const twoLegTrip = buildTrip({ status: 'business', legs: [...first.legs, ...second.legs] });

  const trips = await savePastedAddresses(
    [twoLegTrip, ...laterTrips],
    ['Birch', 'Canyon', 'Dover'],
  );

  expect(getProperties(trips)).toEqual(['Canyon', 'Dover', null]);
  expect(getStops(trips[0])[1].label).toBe('Birch');
});

test('two houses 100 m apart keep their own addresses', async () => {
  const tour = buildTourThrough(OFFICE, BIRCH, CANYON, offsetPosition(BIRCH, 100, 0));

  const trips = await savePastedAddresses(tour, ['Birch', 'Canyon']);

  expect(trips[2].propertyAddress).toBeNull();
  expect(getEndStop(trips[2]).label).toBeNull();
});

describe('a tour that returns to its first house', () => {
  const tour = buildTourThrough(OFFICE, BIRCH, CANYON, BIRCH, DOVER, OFFICE);

  test.each([
    ['once', ['Birch', 'Canyon', 'Dover']],
    ['twice', ['Birch', 'Canyon', 'Birch', 'Dover']],
  ])('gives both visits an address that is listed %s', async (_, addresses) => {
    const trips = await savePastedAddresses(tour, addresses);

    expect(getProperties(trips)).toEqual(['Birch', 'Canyon', 'Birch', 'Dover', null]);
  });

  test('names each departure after the unit that was just shown', async () => {
    const trips = await savePastedAddresses(tour, ['Unit 1', 'Canyon', 'Unit 2', 'Dover']);

    expect(getStartStop(trips[1]).label).toBe('Unit 1');
    expect(getStartStop(trips[3]).label).toBe('Unit 2');
  });
});
