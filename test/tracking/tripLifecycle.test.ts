import { when } from 'mobx';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { METERS_PER_MILE } from '../../src/domain/places/geo';
import { updateSettings } from '../../src/operations/settings/updateSettings';
import { buildTrip } from '../helpers/buildTrip';
import { deliverFixes } from '../helpers/deliverFixes';
import { readTrips } from '../helpers/storedData';
import { buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  getLegMiles,
  openAppAfterMinutes,
  recordTrips,
  restartCore,
  suspendForMinutes,
} from './trackerHelpers';

async function countRows(services, tableNamePart) {
  const connection = await services.sqlite.openConnection();
  const [table] = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name LIKE ?",
    [`%${tableNamePart}%`],
  );
  const [{ rowCount }] = await connection.getAllAsync(
    `SELECT count(*) AS rowCount FROM "${table.name}"`,
    [],
  );
  await connection.closeAsync();
  return rowCount;
}

test('saves the trip by a timer while the app runs and no fix arrives', async () => {
  const { core, services } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);

  services.clock.advanceTime(3 * MINUTE_MS);
  await when(() => core.trackerStore.recording === null);

  expect(getLegMiles(await readTrips(core))).toEqual([['1.86']]);
});

test('closes the leg at its last point at a launch after the stop timeout', async () => {
  const { core } = await createTrackingCore();
  await deliverFixes(core, buildRoadTrack([driveTo(6_000)]).slice(0, 41));
  suspendForMinutes(core, 3);

  const trips = await readTrips(await restartCore(core));

  expect(trips).toMatchObject([{ distanceMiles: '1.86', endedAt: '2026-03-10T22:03:20.000Z' }]);
});

test('keeps recording at a launch before the stop timeout', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);
  suspendForMinutes(core, 2.9);

  const { trackerStore } = await restartCore(core);

  expect(trackerStore.recording).toMatchObject({ miles: 1.86 });
});

test('publishes the start, the miles of all legs and the last signal', async () => {
  const { core, services } = await createTrackingCore();
  const startedAt = services.clock.getTimestamp();

  await deliverSteps(core, [driveTo(3_000), stopForMinutes(6), driveTo(5_000)]);

  expect(core.trackerStore.recording).toEqual({ startedAt, miles: 3.1 });
  expect(core.trackerStore.lastSignalAt).toBe(services.clock.getTimestamp());
});

test.each([
  [0.29, []],
  [0.3, [['0.3']]],
])('applies minTripMiles 0.3 to a drive of %d miles', async (miles, expectedLegMiles) => {
  const trips = await recordTrips(buildRoadTrack([driveTo(miles * METERS_PER_MILE)]));

  expect(getLegMiles(trips)).toEqual(expectedLegMiles);
});

test('keeps a resumed trip if minTripMiles was raised after it was saved', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(1_000), stopForMinutes(4)]);
  await updateSettings(core, { minTripMiles: '2' });

  await deliverSteps(core, [driveTo(2_000)], 1_000);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['0.62', '0.62']]);
});

test('saves two legs that reach minTripMiles only together', async () => {
  const trips = await recordTrips(buildRoadTrack([driveTo(320), stopForMinutes(6), driveTo(640)]));

  expect(getLegMiles(trips)).toEqual([['0.2', '0.2']]);
});

test.each([
  [79, [['1.86']]],
  [81, [['1.86', '0.05']]],
])('applies the minimum leg length to a second leg of %d m', async (meters, expectedLegMiles) => {
  const trips = await recordTrips(
    buildRoadTrack([driveTo(3_000), stopForMinutes(6), driveTo(3_000 + meters, 5)]),
  );

  expect(getLegMiles(trips)).toEqual(expectedLegMiles);
});

test('leaves no route or point of a discarded trip', async () => {
  const { core, services } = await createTrackingCore();
  await deliverSteps(core, [driveTo(320), stopForMinutes(4)]);
  const { draft } = await core.database.trackerState.getState();

  await openAppAfterMinutes(core);

  expect(await core.database.routes.findByIds([draft.legs[0].id])).toEqual([]);
  expect(await countRows(services, 'chunk')).toBe(0);
});

test('stores the simplified route of a leg', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);
  const [trip] = await openAppAfterMinutes(core);

  const [route] = await core.database.routes.findByIds([trip.legs[0].id]);

  expect(route.points).toEqual([
    [33.1032, -96.7714],
    [33.13018, -96.7714],
  ]);
});

test('starts a new trip before one reaches 1,000 miles', async () => {
  const { core, services } = await createTrackingCore({ batterySaver: true });
  const fixes = buildRoadTrack([driveTo(1_100 * METERS_PER_MILE, 40)]);
  services.clock.setTimestamp(fixes.at(-1).timestamp);

  await core.tracker.handleFixes(fixes);

  const [first, second] = await openAppAfterMinutes(core);
  expect(Number(first.distanceMiles)).toBeCloseTo(990, 0);
  expect(Number(first.distanceMiles) + Number(second.distanceMiles)).toBeCloseTo(1_100, 1);
  expect(second.startedAt).toBe(first.endedAt);
});

test('dates a trip by the local time of its start', async () => {
  const fixes = buildRoadTrack([driveTo(3_000)], Date.parse('2026-12-31T23:59:00-06:00'));

  expect(await recordTrips(fixes)).toMatchObject([
    { localDate: '2026-12-31', utcOffsetMinutes: -360 },
  ]);
});

test('assigns the default vehicle', async () => {
  const trips = await recordTrips(buildRoadTrack([driveTo(3_000)]), { defaultVehicleId: 'sedan' });

  expect(trips).toMatchObject([{ vehicleId: 'sedan' }]);
});

test('makes a recording trip from a restored backup visible', async () => {
  const { core } = await createTrackingCore();

  await core.tracker.runExclusive(() =>
    core.database.trips.insertTrips([buildTrip({ status: 'recording' })]),
  );

  expect(await readTrips(core)).toMatchObject([{ status: 'unclassified' }]);
});
