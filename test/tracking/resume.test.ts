import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { deleteTrips } from '../../src/operations/trips/deleteTrips';
import { editTrips } from '../../src/operations/trips/editTrips';
import { mergeTrips } from '../../src/operations/trips/mergeTrips';
import { splitTrip } from '../../src/operations/trips/splitTrip';
import { undoTripChange } from '../../src/operations/trips/undoTripChange';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { readTrips } from '../helpers/storedData';
import { driveTo, getRoadPosition, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  getLegMiles,
  openAppAfterMinutes,
} from './trackerHelpers';

/** Resolves when the car has been parked at 3,000 m for 4 minutes. */
async function parkAfterSteps(steps, settings = {}) {
  const { core } = await createTrackingCore(settings);
  await deliverSteps(core, [...steps, driveTo(3_000), stopForMinutes(4)]);
  return { core, tripIds: (await readTrips(core)).map((trip) => trip.id) };
}

function resumeDriving(core) {
  return deliverSteps(core, [driveTo(5_000)], 3_000);
}

test('returns an auto-classified trip to recording when driving resumes', async () => {
  const { core, tripIds } = await parkAfterSteps([], { autoClassify: true });

  await resumeDriving(core);

  expect(await core.database.trips.findByIds(tripIds)).toMatchObject([
    { status: 'recording', classifiedBy: null },
  ]);
});

test('classifies a resumed trip again at its next stop', async () => {
  const { core, tripIds } = await parkAfterSteps([], { autoClassify: true });
  await core.database.namedLocations.saveItems([
    buildNamedLocation({ position: getRoadPosition(5_000), defaultStatus: 'personal' }),
  ]);

  await resumeDriving(core);

  expect(await openAppAfterMinutes(core)).toMatchObject([
    { id: tripIds[0], status: 'personal', classifiedBy: 'namedLocation' },
  ]);
});

test.each([
  ['classified', [], (core, tripIds) => classifyTrips(core, tripIds, 'personal')],
  ['edited', [], (core, tripIds) => editTrips(core, tripIds, () => ({ notes: 'Keys' }))],
  ['deleted', [], (core, tripIds) => deleteTrips(core, tripIds)],
  [
    'merged',
    [driveTo(1_500), stopForMinutes(11)],
    (core, tripIds) => mergeTrips(core, tripIds, {}),
  ],
  ['split', [driveTo(1_500), stopForMinutes(6)], (core, [tripId]) => splitTrip(core, tripId, 1)],
])('starts a new trip after the user has %s the last one', async (_, earlierSteps, changeTrips) => {
  const { core, tripIds } = await parkAfterSteps(earlierSteps);
  await changeTrips(core, tripIds);
  const changedTrips = await readTrips(core);

  await resumeDriving(core);

  expect(await openAppAfterMinutes(core)).toEqual([
    ...changedTrips,
    expect.objectContaining({ status: 'unclassified', distanceMiles: '1.24' }),
  ]);
});

test('puts the rest of a leg in a new trip if the user classifies it during a gap', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);
  const [trip] = await openAppAfterMinutes(core, 4);
  await classifyTrips(core, [trip.id], 'business');

  await deliverSteps(core, [driveTo(11_000)], 8_000);

  expect(core.trackerStore.recording.miles).toBe(4.97);
  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86'], ['4.97']]);
});

test.each([
  ['before the next drive', 3_000, [['1.86', '1.24']]],
  ['during the next drive', 4_000, [['1.86'], ['1.24']]],
])('counts each leg once if a swipe is undone %s', async (_, undoMeters, expectedLegMiles) => {
  const { core, tripIds } = await parkAfterSteps([]);
  const change = await classifyTrips(core, tripIds, 'personal');
  await deliverSteps(core, [stopForMinutes(2), driveTo(undoMeters)], 3_000);

  await undoTripChange(core, change);
  await deliverSteps(core, [driveTo(5_000)], undoMeters);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual(expectedLegMiles);
});
