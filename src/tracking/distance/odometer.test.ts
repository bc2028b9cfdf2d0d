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
  { seconds: 16, sideMeters: 200, expected: { meters: 589, estimatedMeters: 189 } },
  { seconds: 30, sideMeters: 89, expected: { meters: 178, estimatedMeters: 0 } },
  { seconds: 30, sideMeters: 91, expected: { meters: 291, estimatedMeters: 109 } },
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
  [60, 0],
  [61, 50],
])('a straight kilometer in %d s gains %d m', (seconds, estimatedMeters) => {
  expect(measureRoundedPath([buildPoint(0, 0), buildPoint(seconds, 1_000)])).toEqual({
    meters: 1_000 + estimatedMeters,
    estimatedMeters,
  });
});

test.each([
  [249, { meters: 249, estimatedMeters: 0 }],
  [251, { meters: 296, estimatedMeters: 296 }],
])('measures a first fix %d m from the parked position', (meters, expected) => {
  expect(measureRoundedPath([buildPoint(0, 0, 0, 0), buildPoint(15, meters)])).toEqual(expected);
});

test.each([
  [2_003, '1.24'],
  [2_004, '1.25'],
])('rounds %d m to %s miles', (meters, expectedMiles) => {
  expect(convertToMiles(meters)).toBe(expectedMiles);
});
