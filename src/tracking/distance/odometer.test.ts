import { offsetPosition } from '../../../dev/fakes/buildRoadPath';
import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { advanceOdometer, convertToMiles, EMPTY_ODOMETER, readOdometer } from './odometer';

function buildPoint(seconds, northMeters, eastMeters = 0, speedMps = 15) {
  const position = offsetPosition(SAMPLE_PLACES.home.position, northMeters, eastMeters);
  return { ...position, timestamp: seconds * 1_000, accuracyMeters: 5, speedMps };
}

function measureRoundedPath(points) {
  const distance = readOdometer(points.reduce(advanceOdometer, EMPTY_ODOMETER), points.at(-1));
  return {
    meters: Math.round(distance.meters),
    estimatedMeters: Math.round(distance.estimatedMeters),
  };
}

test.each([
  { seconds: 15, sideMeters: 200, expected: { meters: 400, estimatedMeters: 0 } },
  { seconds: 16, sideMeters: 200, expected: { meters: 489, estimatedMeters: 89 } },
  { seconds: 30, sideMeters: 89, expected: { meters: 178, estimatedMeters: 0 } },
  { seconds: 30, sideMeters: 91, expected: { meters: 242, estimatedMeters: 60 } },
])(
  'measures a corner of two segments of $seconds s and $sideMeters m',
  ({ seconds, sideMeters, expected }) => {
    const points = [
      buildPoint(0, 0),
      buildPoint(seconds, sideMeters),
      buildPoint(2 * seconds, sideMeters, sideMeters),
    ];

    expect(measureRoundedPath(points)).toEqual(expected);
  },
);

test.each([
  { seconds: 120, meters: 900, expected: { meters: 1_069, estimatedMeters: 94 } },
  { seconds: 121, meters: 900, expected: { meters: 1_870, estimatedMeters: 895 } },
  { seconds: 121, meters: 1_024, expected: { meters: 2_054, estimatedMeters: 1_979 } },
])('measures $meters m in $seconds s before a corner', ({ seconds, meters, expected }) => {
  const points = [
    buildPoint(0, 0),
    buildPoint(seconds, meters),
    buildPoint(seconds + 5, meters, 75),
  ];

  expect(measureRoundedPath(points)).toEqual(expected);
});

test.each([
  [249, { meters: 324, estimatedMeters: 0 }],
  [251, { meters: 577, estimatedMeters: 251 }],
  [999, { meters: 1_325, estimatedMeters: 251 }],
  [1_001, { meters: 1_327, estimatedMeters: 1_252 }],
])('measures a first fix at a corner %d m from the parked position', (meters, expected) => {
  const points = [buildPoint(0, 0, 0, 0), buildPoint(15, meters), buildPoint(20, meters, 75)];

  expect(measureRoundedPath(points)).toEqual(expected);
});

test('takes no heading from position noise after a gap', () => {
  const points = [buildPoint(0, 0), buildPoint(240, 5_000), buildPoint(245, 4_997)];

  expect(measureRoundedPath(points).meters).toBe(5_003);
});

test.each([
  [30, 63],
  [121, 1_194],
])('corrects 400 m in %d s before a U-turn by %d m', (seconds, expectedMeters) => {
  const points = [buildPoint(0, 0), buildPoint(seconds, 400), buildPoint(seconds + 5, 325)];

  expect(measureRoundedPath(points).estimatedMeters).toBe(expectedMeters);
});

test.each([
  [2_003, '1.24'],
  [2_004, '1.25'],
])('rounds %d m to %s miles', (meters, expectedMiles) => {
  expect(convertToMiles(meters)).toBe(expectedMiles);
});
