import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/localDate';
import {
  buildRoadFix,
  buildRoadTrack,
  driveTo,
  getRoadPosition,
  replaceCoords,
  stopForMinutes,
  TRACK_START,
} from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  getLegMiles,
  openAppAfterMinutes,
  recordTrips,
} from './trackerHelpers';

test.each([0, -1, null])('records 75 m every 5 s with speed %s', async (speed) => {
  const fixes = replaceCoords(buildRoadTrack([stopForMinutes(2), driveTo(3_000)]), { speed });

  const trips = await recordTrips(fixes);

  expect(trips).toMatchObject([{ distanceMiles: '1.86', isLowSpeed: false }]);
});

test('gives each trip its own times when fixes end in a garage and resume 9 hours later', async () => {
  const secondStart = TRACK_START + 9 * 60 * MINUTE_MS;
  const fixes = [
    ...buildRoadTrack([driveTo(3_000)]),
    buildRoadFix(205, 3_025, 5),
    ...buildRoadTrack([driveTo(6_025)], secondStart, 3_025).slice(1),
  ];

  const trips = await recordTrips(fixes);

  expect(trips.map((trip) => [Date.parse(trip.startedAt), Date.parse(trip.endedAt)])).toEqual([
    [TRACK_START, TRACK_START + 205_000],
    [secondStart, secondStart + 200_000],
  ]);
});

test('includes a gap of 4 minutes and 5 km in one leg', async () => {
  const fixes = [
    ...buildRoadTrack([driveTo(3_000)]),
    ...buildRoadTrack([driveTo(11_000)], TRACK_START + 440_000, 8_000),
  ];

  const trips = await recordTrips(fixes);

  expect(trips).toMatchObject([{ legs: [{ miles: '6.84', estimatedMiles: '3.11' }] }]);
});

test('starts at the parked position, that morning, when the first fix is 1.5 km from it', async () => {
  const firstFixAt = Date.parse('2026-03-11T08:00:00-06:00');
  const fixes = [
    ...buildRoadTrack([driveTo(3_000)]),
    ...replaceCoords(buildRoadTrack([driveTo(7_500)], firstFixAt, 4_500), { speed: 15 }),
  ];

  const [, morningTrip] = await recordTrips(fixes);

  expect(morningTrip.legs).toMatchObject([
    {
      start: { position: getRoadPosition(3_000) },
      startedAt: '2026-03-11T13:58:20.000Z',
      miles: '2.8',
      estimatedMiles: '0.93',
    },
  ]);
});

test('starts at the parked position when the first fixes come from a red light', async () => {
  const fixes = [
    ...buildRoadTrack([driveTo(3_000)]),
    ...buildRoadTrack([stopForMinutes(1), driveTo(7_000)], TRACK_START + DAY_MS, 3_700),
  ];

  const [, secondTrip] = await recordTrips(fixes);

  expect(secondTrip.legs[0].start.position).toEqual(getRoadPosition(3_000));
});

test.each([5, 120, 600])(
  'records nothing for one fix 5 km away, %d s from its neighbors',
  async (seconds) => {
    const fixes = [0, 0, 5_000, 0, 0].map((meters, index) => buildRoadFix(index * seconds, meters));

    expect(await recordTrips(fixes)).toEqual([]);
  },
);

test('adds no miles for one fix 5 km away soon after parking', async () => {
  const fixes = [
    ...buildRoadTrack([driveTo(3_000)]),
    buildRoadFix(320, 8_000, 20),
    buildRoadFix(440, 3_000),
  ];

  expect(getLegMiles(await recordTrips(fixes))).toEqual([['1.86']]);
});

test('records nothing for one fix 5 km away that follows a single fast fix', async () => {
  const fixes = [
    buildRoadFix(0, 0),
    buildRoadFix(5, 30, 6),
    buildRoadFix(365, 5_000),
    buildRoadFix(370, 30),
  ];

  expect(await recordTrips(fixes)).toEqual([]);
});

test('records a drive from one fix every 2 minutes', async () => {
  const fixes = [0, 1, 2, 3, 4].map((index) => buildRoadFix(120 * index, 1_800 * index, null));

  expect(getLegMiles(await recordTrips(fixes))).toEqual([['4.47']]);
});

test('records nothing for four coarse fixes 500 to 1,000 m apart', async () => {
  const coarseFixes = [500, 1_500, 2_200, 3_100].map((meters, index) =>
    buildRoadFix(30 * (index + 1), meters, null, 800),
  );

  expect(await recordTrips([buildRoadFix(0, 0), ...coarseFixes])).toEqual([]);
});

test('records nothing for automotive activity with constant coordinates', async () => {
  const { core, services } = await createTrackingCore({ minTripMiles: '0' });

  await services.motion.reportAutomotiveActivity();
  await deliverSteps(core, [stopForMinutes(5)]);

  expect(await openAppAfterMinutes(core)).toEqual([]);
});

test.each([
  [2_000_000, 3],
  [400_000, 2],
])('records nothing for a flight of %d m in %d hours', async (meters, hours) => {
  const arrivalFixes = buildRoadTrack(
    [stopForMinutes(1)],
    TRACK_START + hours * 60 * MINUTE_MS,
    meters,
  );

  expect(await recordTrips([buildRoadFix(0, 0), ...arrivalFixes])).toEqual([]);
});

test('records the drives before and after a flight', async () => {
  const fixes = [
    ...buildRoadTrack([driveTo(3_000)]),
    ...buildRoadTrack([driveTo(2_002_000)], TRACK_START + 180 * MINUTE_MS, 2_000_000),
  ];

  expect(getLegMiles(await recordTrips(fixes))).toEqual([['1.86'], ['1.24']]);
});
