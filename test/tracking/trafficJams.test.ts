import {
  buildRoadTrack,
  downsampleFixes,
  driveTo,
  replaceCoords,
  stopForMinutes,
} from '../helpers/trackSteps';
import { getLegMiles, recordTrips } from './trackerHelpers';

/** Returns a drive of 6 km with 20 minutes of traffic that advances `meters` between stops. */
function buildStopAndGoTrack({ meters, speedMps, stopSeconds }) {
  const cycleCount = Math.ceil(1_200 / (stopSeconds + meters / speedMps));
  const trafficSteps = Array.from({ length: cycleCount }, (_, index) => [
    stopForMinutes(stopSeconds / 60),
    driveTo(3_000 + meters * (index + 1), speedMps),
  ]);
  return buildRoadTrack([
    driveTo(3_000),
    ...trafficSteps.flat(),
    driveTo(6_000),
    stopForMinutes(1),
  ]);
}

describe.each([
  { meters: 160, speedMps: 8, stopSeconds: 100 },
  { meters: 90, speedMps: 3, stopSeconds: 60 },
  { meters: 30, speedMps: 1.5, stopSeconds: 40 },
])('stop-and-go traffic at $speedMps m/s is one leg with all its miles', (traffic) => {
  const fixes = buildStopAndGoTrack(traffic);

  test.each([
    ['with a reported speed', fixes, {}],
    ['with no speed', replaceCoords(fixes, { speed: null }), {}],
    ['in battery saver', downsampleFixes(fixes), { batterySaver: true }],
  ])('%s', async (_, deliveredFixes, settings) => {
    expect(getLegMiles(await recordTrips(deliveredFixes, settings))).toEqual([['3.73']]);
  });
});

test.each([
  [0.2, 2],
  [0.3, 1],
  [1.1, 1],
  [1.3, 2],
])(
  '20 minutes straight ahead at %d m/s between two drives give %d trips',
  async (speedMps, expectedCount) => {
    const fixes = buildRoadTrack([
      driveTo(3_000),
      driveTo(3_000 + 1_200 * speedMps, speedMps),
      driveTo(8_000),
    ]);

    expect(await recordTrips(fixes)).toHaveLength(expectedCount);
  },
);

test('a stop without fixes is not a traffic jam, even if the next fix comes late', async () => {
  const fixes = buildRoadTrack([driveTo(3_000)]);
  const laterFixes = buildRoadTrack([driveTo(6_000)], fixes.at(-1).timestamp + 360_000, 3_200);

  expect(getLegMiles(await recordTrips([...fixes, ...laterFixes]))).toEqual([['1.86', '1.86']]);
});
