import { setImmediate } from 'node:timers/promises';
import { getStops } from '../../src/domain/records/trip';
import { updateSettings } from '../../src/operations/settings/updateSettings';
import { editTrips } from '../../src/operations/trips/editTrips';
import { GeocoderError } from '../../src/services/Geocoder';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { readTrips } from '../helpers/storedData';
import { driveTo, getRoadPosition, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  openAppAfterMinutes,
  restartCore,
} from './trackerHelpers';

const ONE_TRIP = [driveTo(1_000), stopForMinutes(3)];

/** Records `steps` in the background. The geocoder answers `Address 1`, `Address 2` and so on. */
async function recordInBackground(steps, autoNameStops) {
  const { core, services } = await createTrackingCore({ autoNameStops });
  const reverse = jest.spyOn(services.geocoder, 'reverse');
  reverse.mockImplementation(async () => `Address ${reverse.mock.calls.length}`);
  services.lifecycle.enterBackground();
  await deliverSteps(core, steps);
  return { core, services, reverse };
}

/** The fakes and SQLite resolve in microtasks, which all run before the next macrotask. */
async function findLabels(core) {
  await setImmediate();
  return (await readTrips(core)).map((trip) => getStops(trip).map((stop) => stop.label));
}

/** Opens the app, and resolves to the function that answers the first geocoder request. */
async function deferFirstRequest(core, reverse) {
  const request = Promise.withResolvers();
  reverse.mockImplementationOnce(() => new Promise((resolve) => request.resolve({ resolve })));
  await openAppAfterMinutes(core, 0);
  return (await request.promise).resolve;
}

test('a named location wins over a spot label, and both over the geocoder', async () => {
  const { core, services } = await createTrackingCore({ autoNameStops: true });
  await core.database.namedLocations.saveItems([buildNamedLocation()]);
  await core.database.spotLabels.saveLabel(getRoadPosition(0), 'Driveway');
  await core.database.spotLabels.saveLabel(getRoadPosition(1_000), 'Blue house');

  await deliverSteps(core, ONE_TRIP);

  expect(await findLabels(core)).toEqual([['Home', 'Blue house']]);
  expect(services.geocoder.requestCount).toBe(0);
});

test('without consent the geocoder is never called, and stops have only their town', async () => {
  const { core, reverse } = await recordInBackground(ONE_TRIP, false);

  const [trip] = await openAppAfterMinutes(core);
  await deliverSteps(core, [driveTo(0), stopForMinutes(3)], 1_000);

  expect(await findLabels(await restartCore(core))).toEqual([
    [null, null],
    [null, null],
  ]);
  expect(trip.legs[0].end.nearestTown).toBe('Frisco, TX');
  expect(reverse).not.toHaveBeenCalled();
});

test('consent does not apply to stops that were recorded before it', async () => {
  const { core } = await recordInBackground(ONE_TRIP, false);

  await updateSettings(core, { autoNameStops: true });
  await openAppAfterMinutes(core);

  expect(await findLabels(core)).toEqual([[null, null]]);
});

test('with consent the geocoder is not called in the background', async () => {
  const { core, reverse } = await recordInBackground(ONE_TRIP, true);

  expect(await findLabels(core)).toEqual([[null, null]]);
  expect(reverse).not.toHaveBeenCalled();
});

test('names stops at the next foreground of a later runtime, with one request per spot', async () => {
  const { core } = await recordInBackground(
    [driveTo(1_000), stopForMinutes(11), driveTo(2_000)],
    true,
  );
  const restartedCore = await restartCore(core);

  await openAppAfterMinutes(restartedCore);

  expect(await findLabels(restartedCore)).toEqual([
    ['Address 1', 'Address 2'],
    ['Address 2', 'Address 3'],
  ]);
});

test('a pending request blocks further requests but not recording', async () => {
  const { core, reverse } = await recordInBackground(ONE_TRIP, true);
  await deferFirstRequest(core, reverse);

  await deliverSteps(core, [stopForMinutes(8), driveTo(2_000)], 1_000);

  expect(await openAppAfterMinutes(core)).toHaveLength(2);
  expect(reverse).toHaveBeenCalledTimes(1);
});

test('keeps a label that the user types during a request', async () => {
  const { core, reverse } = await recordInBackground(ONE_TRIP, true);
  const resolveRequest = await deferFirstRequest(core, reverse);
  const [
    {
      id,
      legs: [leg],
    },
  ] = await readTrips(core);
  await editTrips(core, [id], () => ({
    legs: [{ ...leg, start: { ...leg.start, label: 'My place' } }],
  }));

  resolveRequest('Address 1');

  expect(await findLabels(core)).toEqual([['My place', 'Address 2']]);
});

test('sends no further request after consent is withdrawn', async () => {
  const { core, reverse } = await recordInBackground(ONE_TRIP, true);
  const resolveRequest = await deferFirstRequest(core, reverse);
  await updateSettings(core, { autoNameStops: false });

  resolveRequest('Address 1');

  expect(await findLabels(core)).toEqual([[null, null]]);
  expect(reverse).toHaveBeenCalledTimes(1);
});

test('retries at the next foreground after being offline', async () => {
  const { core, reverse } = await recordInBackground(ONE_TRIP, true);
  reverse.mockRejectedValueOnce(new GeocoderError('unavailable'));
  await openAppAfterMinutes(core);
  expect(await findLabels(core)).toEqual([[null, null]]);

  await openAppAfterMinutes(core);

  expect(await findLabels(core)).toEqual([['Address 2', 'Address 3']]);
});

test('a named trip still resumes, and keeps its names', async () => {
  const { core, services } = await recordInBackground(ONE_TRIP, true);
  await openAppAfterMinutes(core, 0);
  await findLabels(core);
  services.lifecycle.enterBackground();

  await deliverSteps(core, [driveTo(2_000), stopForMinutes(3)], 1_000);

  expect(await findLabels(core)).toEqual([['Address 1', 'Address 2', null]]);
});
