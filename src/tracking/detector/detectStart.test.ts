import {
  createArmedState,
  createDrivingState,
  reduceEvent,
  reduceFixes,
} from '../../../test/helpers/runDetector';
import { buildRoadFix, getRoadPosition, TRACK_START } from '../../../test/helpers/trackSteps';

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

test.each([
  ['an unreachable one', buildRoadFix(10, 5_000, 20)],
  ['another one 3 minutes later', buildRoadFix(185, 60, 6)],
])('a fast fix and %s start no leg', (_, secondFix) => {
  expect(reduceFixes(createArmedState(), [buildRoadFix(5, 30, 6), secondFix]).leg).toBeNull();
});

test('a drive after 9 hours without fixes is not dated by the last parked fix', () => {
  const state = reduceFixes(createArmedState(), [
    buildRoadFix(300, 0),
    ...buildStartFixes(32_405, 75),
  ]);

  expect(state.leg.startPoint.timestamp).toBe(TRACK_START + 32_400_000);
});

test('battery saver stores the first fix of a drive', () => {
  const state = reduceFixes(createArmedState(), buildStartFixes(5, 75), { batterySaver: true });

  expect(state.leg.openChunk.points).toMatchObject([getRoadPosition(0), getRoadPosition(75)]);
});
