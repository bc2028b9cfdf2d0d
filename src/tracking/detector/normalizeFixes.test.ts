import { buildRoadFix, replaceCoords, TRACK_START } from '../../../test/helpers/trackSteps';
import { normalizeFixes } from './normalizeFixes';

test.each([
  { latitude: 0, longitude: 0 },
  { latitude: NaN },
  { latitude: 91 },
  { longitude: -181 },
  { accuracy: -1 },
])('drops a fix with %p', (coords) => {
  expect(normalizeFixes(replaceCoords([buildRoadFix(0, 0)], coords), TRACK_START)).toEqual([]);
});

test.each([0, null])('keeps a fix with the unknown accuracy %s', (accuracy) => {
  expect(normalizeFixes([buildRoadFix(0, 0, 0, accuracy)], TRACK_START)).toMatchObject([
    { accuracyMeters: 0 },
  ]);
});

test.each([
  [-86_401, 1],
  [-86_400, 2],
  [5, 2],
  [6, 1],
])('of a current fix and one at %d s, keeps %d', (seconds, expectedCount) => {
  expect(normalizeFixes([buildRoadFix(0, 0), buildRoadFix(seconds, 0)], TRACK_START)).toHaveLength(
    expectedCount,
  );
});
