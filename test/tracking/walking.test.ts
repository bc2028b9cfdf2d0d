import { offsetPosition } from '../../dev/fakes/buildRoadPath';
import { getStops } from '../../src/domain/records/trip';
import {
  buildRoadTrack,
  downsampleFixes,
  driveTo,
  getRoadPosition,
  stopForMinutes,
  walkForMinutes,
} from '../helpers/trackSteps';
import { simulatePhone } from './simulatePhone';
import {
  createTrackingCore,
  deliverSteps,
  getLegMiles,
  openAppAfterMinutes,
  recordTrips,
} from './trackerHelpers';

function walkTo(meters, eastMeters = 0, speedMps = 1.3) {
  return {
    ...driveTo(meters, speedMps),
    to: offsetPosition(getRoadPosition(meters), 0, eastMeters),
  };
}

/** Returns a showing of about 6 minutes at a house 30 m east of the road. */
function buildShowingSteps(meters) {
  return [
    stopForMinutes(0.25),
    walkTo(meters, 30),
    walkForMinutes(5),
    walkTo(meters),
    stopForMinutes(0.25),
  ];
}

test('records two trips and no walked miles around a 25-minute showing', async () => {
  const fixes = buildRoadTrack([driveTo(3_000), walkForMinutes(25), driveTo(6_000)]);

  const trips = await recordTrips(fixes);

  expect(trips.map((trip) => Number(trip.distanceMiles))).toEqual([
    expect.closeTo(1.86, 1),
    expect.closeTo(1.86, 1),
  ]);
});

test('adds no walked miles at a stop that is too short to close the leg', async () => {
  const [trip] = await recordTrips(
    buildRoadTrack([driveTo(3_000), walkForMinutes(2.5), driveTo(6_000)]),
  );

  expect(Number(trip.distanceMiles)).toBeCloseTo(3.73, 1);
});

test('adds no miles for a long walk that returns to the car', async () => {
  const fixes = buildRoadTrack([driveTo(3_000), walkTo(3_900), walkTo(3_000), driveTo(6_000)]);

  expect(getLegMiles(await recordTrips(fixes))).toEqual([['1.87'], ['1.86']]);
});

test('starts where the phone was carried to when it leaves in another car', async () => {
  const fixes = buildRoadTrack([
    driveTo(3_000),
    stopForMinutes(1),
    walkTo(4_000),
    stopForMinutes(20),
    driveTo(7_000),
  ]);

  const [, secondTrip] = await recordTrips(fixes);

  expect(Number(secondTrip.distanceMiles)).toBeCloseTo(1.86, 1);
});

test.each([
  ['along the road', walkTo(3_600)],
  ['slowly across a field', walkTo(3_000, 600, 0.8)],
])('adds no miles for a walk %s to a vehicle that leaves at once', async (_, walkStep) => {
  const secondDrive = { ...driveTo(0), to: offsetPosition(walkStep.to, 3_000) };
  const fixes = buildRoadTrack([driveTo(3_000), stopForMinutes(0.25), walkStep, secondDrive]);

  const legMiles = getLegMiles(await recordTrips(fixes)).flat();

  expect(legMiles.map(Number)).toEqual([1.86, expect.closeTo(1.86, 1)]);
});

test.each([false, true])(
  'starts at the car after a walk over acreage during which GPS turns off, with batterySaver %s',
  async (batterySaver) => {
    const { core } = await createTrackingCore({ batterySaver });
    const walkSteps = [stopForMinutes(1), walkTo(4_200), stopForMinutes(10), walkTo(3_000)];

    await simulatePhone(core, buildRoadTrack([driveTo(3_000), ...walkSteps, driveTo(8_000)]));

    const [, secondTrip] = await openAppAfterMinutes(core);
    expect(secondTrip.legs[0].start.position).toEqual(getRoadPosition(3_000));
  },
);

test('gives each of two houses 100 m apart its own stop and label', async () => {
  const { core } = await createTrackingCore();
  await core.database.spotLabels.saveLabel(getRoadPosition(3_000), 'First house');
  await core.database.spotLabels.saveLabel(getRoadPosition(3_100), 'Second house');

  await deliverSteps(core, [
    driveTo(3_000),
    ...buildShowingSteps(3_000),
    driveTo(3_100, 5),
    ...buildShowingSteps(3_100),
    driveTo(6_100),
  ]);

  const trips = await openAppAfterMinutes(core);
  expect(getLegMiles(trips)).toEqual([['1.86', '0.06', '1.86']]);
  expect(getStops(trips[0]).map((stop) => stop.label)).toEqual([
    null,
    'First house',
    'Second house',
    null,
  ]);
});

test('in battery saver, the walk to the door does not count as a turn of the road', async () => {
  const fixes = downsampleFixes(buildRoadTrack([driveTo(3_150), ...buildShowingSteps(3_150)]));

  const [trip] = await recordTrips(fixes, { batterySaver: true });

  expect(trip.legs).toMatchObject([{ miles: '1.97', estimatedMiles: '0' }]);
});
