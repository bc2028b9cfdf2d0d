import '../../test/expoMocks/mockExpoModules';
import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';
import { isAndroid, phone, setAppState } from '../../test/expoMocks/mockPhone';
import { DeviceAppLifecycle } from './DeviceAppLifecycle';
import { DeviceGeocoder } from './DeviceGeocoder';

const POSITION = { lat: 33, lng: -96 };
const geocoder = new DeviceGeocoder(new DeviceAppLifecycle({ logError: console.error }));

/** Resolves to the position, or to the `reason` of the rejection. */
function getGeocodeOutcome() {
  return geocoder.geocode('9 Elm Way').catch((error) => error.reason);
}

beforeEach(() => {
  geocodeAsync.mockResolvedValue([{ latitude: 33, longitude: -96 }]);
});

test('resolves an address to its position', async () => {
  expect(await getGeocodeOutcome()).toEqual(POSITION);
});

test('resolves to null if nothing matches', async () => {
  geocodeAsync.mockResolvedValue([]);

  expect(await getGeocodeOutcome()).toBeNull();
});

test('reports a network error as unavailable', async () => {
  geocodeAsync.mockRejectedValue(new Error('rate limit exceeded'));

  expect(await getGeocodeOutcome()).toBe('unavailable');
});

test('requires location permission only on Android', async () => {
  phone.grantedKinds.clear();

  expect(await getGeocodeOutcome()).toEqual(isAndroid ? 'permissionDenied' : POSITION);
});

test('sends no request in the background', async () => {
  setAppState('background');

  expect(await getGeocodeOutcome()).toBe('unavailable');
  expect(geocodeAsync).not.toHaveBeenCalled();
});

test('a request waits until the previous one has timed out', async () => {
  jest.useFakeTimers();
  geocodeAsync.mockReturnValueOnce(new Promise(() => {}));

  const outcomes = Promise.all([getGeocodeOutcome(), getGeocodeOutcome()]);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(geocodeAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcomes).toEqual(['unavailable', POSITION]);
});

test.each([
  [[{ streetNumber: '418', street: 'Alder Court', city: 'Frisco' }], '418 Alder Court, Frisco'],
  [[{ streetNumber: null, street: 'Alder Court', city: null }], 'Alder Court'],
  [[{ street: null, name: 'City Park', city: 'Frisco' }], isAndroid ? null : 'City Park, Frisco'],
  [[{ street: null, name: null, city: 'Frisco' }], null],
  [[], null],
])('formats the matches %j as %j', async (matches, expectedLabel) => {
  reverseGeocodeAsync.mockResolvedValue(matches);

  expect(await geocoder.reverse(33, -96)).toBe(expectedLabel);
});
