import { buildRoadFix, buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  openAppAfterMinutes,
  recordTrips,
} from './trackerHelpers';

test.each([
  [8.9, { isLowSpeed: true, status: 'unclassified' }],
  [9, { isLowSpeed: false, status: 'business' }],
])('stores a trip at %d m/s during work hours as %j', async (speedMps, expectedFields) => {
  const trips = await recordTrips(buildRoadTrack([driveTo(1_000, speedMps)]), {
    autoClassify: true,
  });

  expect(trips).toMatchObject([expectedFields]);
});

test('does not flag a slow trip that had automotive activity', async () => {
  const { core, services } = await createTrackingCore();
  await deliverSteps(core, [driveTo(1_000, 6)]);

  await services.motion.reportAutomotiveActivity();

  expect(await openAppAfterMinutes(core)).toMatchObject([{ isLowSpeed: false }]);
});

test.each([
  [[6, 6, 10, 6], true],
  [[6, 10, 10, 6], false],
])('flags a trip with the speeds %j: %s', async (speeds, isLowSpeed) => {
  const fixes = speeds.map((speed, index) => buildRoadFix(30 * index, 180 * index, speed));

  expect(await recordTrips(fixes)).toMatchObject([{ isLowSpeed }]);
});

test('does not flag a slow trip that crossed a gap at car speed', async () => {
  const fixes = [
    buildRoadFix(0, 0, 6),
    buildRoadFix(5, 30, 6),
    buildRoadFix(245, 5_000, 6),
    buildRoadFix(250, 5_030, 6),
  ];

  expect(await recordTrips(fixes)).toMatchObject([{ isLowSpeed: false }]);
});

test('does not flag a trip in which only the last leg is slow', async () => {
  const fixes = buildRoadTrack([driveTo(1_000), stopForMinutes(6), driveTo(1_300, 6)]);

  expect(await recordTrips(fixes)).toMatchObject([{ isLowSpeed: false }]);
});
