import { DAY_MS, MINUTE_MS } from '../../src/domain/dates/localDate';
import { deliverFixes } from '../helpers/deliverFixes';
import {
  buildRoadFix,
  buildRoadTrack,
  downsampleFixes,
  driveTo,
  replaceCoords,
  stopForMinutes,
  TRACK_START,
} from '../helpers/trackSteps';
import {
  createTrackingCore,
  getLegMiles,
  openAppAfterMinutes,
  recordTrips,
  restartCore,
} from './trackerHelpers';

/** 12 minutes of driving. */
const FIXES = buildRoadTrack([driveTo(10_800)]);
const END_TIMESTAMP = FIXES.at(-1).timestamp;
const EXPECTED_LEG_MILES = [['6.71']];

function replaceRun(startIndex, fixCount, coords) {
  const run = replaceCoords(FIXES.slice(startIndex, startIndex + fixCount), coords);
  return FIXES.toSpliced(startIndex, fixCount, ...run);
}

/** Delivers each of `FIXES` on time, with the timestamp that `getTimestamp` returns for it. */
async function recordWithTimestamps(getTimestamp) {
  const { core, services } = await createTrackingCore();
  for (const [index, fix] of FIXES.entries()) {
    services.clock.setTimestamp(fix.timestamp);
    await core.tracker.handleFixes([{ ...fix, timestamp: getTimestamp(fix.timestamp, index) }]);
  }
  return openAppAfterMinutes(core);
}

test('ignores a run of (0, 0) fixes during a drive', async () => {
  const fixes = replaceRun(40, 10, { latitude: 0, longitude: 0 });

  expect(getLegMiles(await recordTrips(fixes))).toEqual(EXPECTED_LEG_MILES);
});

test('ignores (0, 0) as the first fixes', async () => {
  const parkedFixes = buildRoadTrack([stopForMinutes(1)], TRACK_START - 65_000);
  const fixes = [...replaceCoords(parkedFixes, { latitude: 0, longitude: 0 }), ...FIXES];

  expect(getLegMiles(await recordTrips(fixes))).toEqual(EXPECTED_LEG_MILES);
});

test.each([
  ['the start, once', 0, 1],
  ['the start, for 50 s', 0, 10],
  ['15 s earlier, once', 17, 1],
])('ignores the position of %s, with a new timestamp', async (_, oldIndex, fixCount) => {
  const fixes = replaceRun(20, fixCount, FIXES[oldIndex].coords);

  expect(getLegMiles(await recordTrips(fixes))).toEqual(EXPECTED_LEG_MILES);
});

test.each([
  ['every timestamp is 1,024 weeks old', (timestamp) => timestamp - 1_024 * 7 * DAY_MS],
  [
    'one timestamp is a year ahead',
    (timestamp, index) => timestamp + (index === 20 ? 365 * DAY_MS : 0),
  ],
  ['one timestamp is 0', (timestamp, index) => (index === 20 ? 0 : timestamp)],
  ['every timestamp is 5 minutes ahead of the clock', (timestamp) => timestamp + 5 * MINUTE_MS],
  ['timestamps are fractional', (timestamp) => timestamp + 0.25],
])('dates and measures the trip correctly when %s', async (_, getTimestamp) => {
  const trips = await recordWithTimestamps(getTimestamp);

  expect(trips).toMatchObject([
    {
      startedAt: '2026-03-10T22:00:00.000Z',
      endedAt: '2026-03-10T22:12:00.000Z',
      distanceMiles: '6.71',
    },
  ]);
});

test.each([
  ['once', 1],
  ['twice', 7],
])('ignores an old position that comes %s between battery saver fixes', async (_, fixCount) => {
  const fixes = downsampleFixes(replaceRun(36, fixCount, FIXES[18].coords));

  expect(getLegMiles(await recordTrips(fixes, { batterySaver: true }))).toEqual(EXPECTED_LEG_MILES);
});

test('ignores an old position that comes after parking', async () => {
  const parkedFixes = [
    buildRoadFix(725, 10_800),
    buildRoadFix(760, 9_000, 15),
    buildRoadFix(765, 10_800),
  ];

  expect(getLegMiles(await recordTrips([...FIXES, ...parkedFixes]))).toEqual(EXPECTED_LEG_MILES);
});

test('records one leg when every fix arrives 30 minutes late', async () => {
  const trips = await recordWithTimestamps((timestamp) => timestamp - 30 * MINUTE_MS);

  expect(getLegMiles(trips)).toEqual(EXPECTED_LEG_MILES);
});

test('records one leg from 12 minutes of fixes in one late, reversed batch', async () => {
  const { core, services } = await createTrackingCore();
  services.clock.setTimestamp(END_TIMESTAMP + MINUTE_MS);

  await core.tracker.handleFixes(FIXES.toReversed());

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual(EXPECTED_LEG_MILES);
});

test.each([11, 59])(
  'continues the leg with a batch that follows a launch %d minutes later',
  async (minutes) => {
    const { core } = await createTrackingCore();
    await deliverFixes(core, FIXES.slice(0, 13));
    await openAppAfterMinutes(core, minutes);

    await core.tracker.handleFixes(FIXES.slice(13));

    expect(getLegMiles(await openAppAfterMinutes(core))).toEqual(EXPECTED_LEG_MILES);
  },
);

test('records one trip from a batch delivered twice at once and again after a restart', async () => {
  const { core, services } = await createTrackingCore();
  services.clock.setTimestamp(END_TIMESTAMP);
  await Promise.all([core.tracker.handleFixes(FIXES), core.tracker.handleFixes(FIXES)]);
  await openAppAfterMinutes(core);
  const restartedCore = await restartCore(core);

  await restartedCore.tracker.handleFixes(FIXES);

  expect(getLegMiles(await openAppAfterMinutes(restartedCore))).toEqual(EXPECTED_LEG_MILES);
});
