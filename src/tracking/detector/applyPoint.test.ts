import { createArmedState, reduceFixes } from '../../../test/helpers/runDetector';
import { buildRoadFix } from '../../../test/helpers/trackSteps';

test.each([
  ['at rest after 299 s', false, buildRoadFix(299, 0)],
  ['at rest after 300 s', true, buildRoadFix(300, 0)],
  ['9 m away', false, buildRoadFix(60, 9)],
  ['11 m away', true, buildRoadFix(60, 11)],
  ['within its accuracy radius', false, buildRoadFix(60, 39, 0, 40)],
  ['at the start speed', false, buildRoadFix(60, 5, 4)],
  ['above the start speed', true, buildRoadFix(60, 5, 4.1)],
])('a fix %s changes the state: %s', (_, expected, fix) => {
  expect(reduceFixes(createArmedState(), [fix]).lastFixAt === fix.timestamp).toBe(expected);
});
