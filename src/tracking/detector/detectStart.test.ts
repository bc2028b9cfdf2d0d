import {
  createArmedState,
  createDrivingState,
  reduceEvent,
  reduceFixes,
} from '../../../test/helpers/runDetector';
import { buildRoadFix, getRoadPosition } from '../../../test/helpers/trackSteps';

function buildStartFixes(seconds, meters, accuracy = 5) {
  return [
    buildRoadFix(seconds, meters, 15, accuracy),
    buildRoadFix(seconds + 5, meters + 75, 15, accuracy),
  ];
}

test.each([
  [4, 'armed'],
  [4.1, 'driving'],
])('two consecutive fixes at %d m/s give the phase %s', (speed, expectedPhase) => {
  const state = reduceFixes(createArmedState(), [
    buildRoadFix(5, 20, speed),
    buildRoadFix(10, 40, speed),
  ]);

  expect(state.phase).toBe(expectedPhase);
});

test('two fast fixes with a slow one between them start no leg', () => {
  const state = reduceFixes(createArmedState(), [
    buildRoadFix(5, 20, 5),
    buildRoadFix(10, 30, 1),
    buildRoadFix(15, 50, 5),
  ]);

  expect(state.leg).toBeNull();
});

test.each([
  [65, 'driving'],
  [66, 'armed'],
])('fast fixes with an accuracy of %d m give the phase %s', (accuracy, expectedPhase) => {
  expect(reduceFixes(createArmedState(), buildStartFixes(5, 75, accuracy)).phase).toBe(
    expectedPhase,
  );
});

test('fixes with no speed and an accuracy of 65 m start a leg', () => {
  const fixes = Array.from({ length: 12 }, (_, index) =>
    buildRoadFix(5 * (index + 1), 40 * (index + 1), null, 65),
  );

  expect(reduceFixes(createArmedState(), fixes).phase).toBe('driving');
});

test.each([
  [3_218, 0],
  [3_219, 3_219],
])('a drive first seen %d m from the parked position starts at %d m', (meters, expectedMeters) => {
  const parkedState = reduceEvent(createDrivingState(), 'tick', 3_600);

  const state = reduceFixes(parkedState, buildStartFixes(7_200, meters));

  expect(state.leg.startPoint).toMatchObject(getRoadPosition(expectedMeters));
});

test.each([
  [600, 'reopenTrip'],
  [601, 'endTrip'],
])('a drive %d s after the last movement queues %s', (seconds, expectedType) => {
  const state = reduceFixes(createDrivingState(), buildStartFixes(seconds, 75));

  expect(state.pendingWrites.at(-1).type).toBe(expectedType);
});
