import {
  buildRoadTrack,
  driveTo,
  replaceCoords,
  stopForMinutes,
  walkForMinutes,
} from '../helpers/trackSteps';
import { getLegMiles, recordTrips } from './trackerHelpers';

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
  const fixes = buildRoadTrack([
    driveTo(3_000),
    driveTo(3_900, 1.3),
    driveTo(3_000, 1.3),
    driveTo(6_000),
  ]);

  expect(getLegMiles(await recordTrips(fixes))).toEqual([['1.87'], ['1.86']]);
});

test('starts where the phone was carried to when it leaves in another car', async () => {
  const fixes = buildRoadTrack([
    driveTo(3_000),
    stopForMinutes(1),
    driveTo(4_000, 1.3),
    stopForMinutes(20),
    driveTo(7_000),
  ]);

  const [, secondTrip] = await recordTrips(fixes);

  expect(Number(secondTrip.distanceMiles)).toBeCloseTo(1.86, 1);
});

test.each([
  ['reported', {}],
  ['unknown', { speed: null }],
])('keeps all miles of 20 minutes of stop-and-go traffic with %s speed', async (_, coords) => {
  const trafficSteps = Array.from({ length: 14 }, (_, index) => [
    stopForMinutes(1),
    driveTo(3_090 + 90 * index, 3),
  ]);
  const fixes = buildRoadTrack([driveTo(3_000), ...trafficSteps.flat(), driveTo(6_000)]);

  expect(getLegMiles(await recordTrips(replaceCoords(fixes, coords)))).toEqual([['3.73']]);
});

test.each([
  [28, 1],
  [31, 2],
])(
  'a traffic jam at walking speed for %d minutes gives %d trips',
  async (minutes, expectedCount) => {
    const fixes = buildRoadTrack([
      driveTo(3_000),
      driveTo(3_000 + 30 * minutes, 0.5),
      driveTo(8_000),
    ]);

    expect(await recordTrips(fixes)).toHaveLength(expectedCount);
  },
);

test('keeps the miles of a traffic jam at walking speed', async () => {
  const [trip] = await recordTrips(
    buildRoadTrack([driveTo(3_000), driveTo(3_900, 0.75), driveTo(8_000)]),
  );

  expect(Number(trip.distanceMiles)).toBeCloseTo(4.97, 1);
});
