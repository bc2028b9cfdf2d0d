import { createArmedState, reduceFixes } from '../../../test/helpers/runDetector';
import { buildRoadFix } from '../../../test/helpers/trackSteps';
import { isSignificantChange } from './isSignificantChange';

test.each([
  ['at rest after 299 s', buildRoadFix(299, 0), false],
  ['at rest after 300 s', buildRoadFix(300, 0), true],
  ['9 m away', buildRoadFix(60, 9), false],
  ['11 m away', buildRoadFix(60, 11), true],
  ['within its accuracy radius', buildRoadFix(60, 39, 0, 40), false],
  ['above the start speed', buildRoadFix(60, 5, 5), true],
])('a fix %s', (_, fix, expected) => {
  const state = createArmedState();

  expect(isSignificantChange(state, reduceFixes(state, [fix]))).toBe(expected);
});
