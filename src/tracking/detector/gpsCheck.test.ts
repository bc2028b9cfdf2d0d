import { createArmedState, reduceEvent, reduceFixes } from '../../../test/helpers/runDetector';
import { buildRoadFix, getRoadPosition } from '../../../test/helpers/trackSteps';

function createCheckingState() {
  return reduceEvent(createArmedState(), 'geofenceExit', 0);
}

function isChecking(state) {
  return state.gpsCheck?.isActive ?? false;
}

test.each([
  [179, true],
  [180, false],
])('%d s after it starts, the check is active: %s', (seconds, expected) => {
  expect(isChecking(reduceEvent(createCheckingState(), 'tick', seconds))).toBe(expected);
});

test.each([
  [299, false],
  [300, true],
])('a second geofence exit after %d s starts a check: %s', (seconds, expected) => {
  expect(isChecking(reduceEvent(createCheckingState(), 'geofenceExit', seconds))).toBe(expected);
});

test('a reported driving speed starts a check during the cooldown', () => {
  expect(isChecking(reduceFixes(createCheckingState(), [buildRoadFix(200, 50, 10, 100)]))).toBe(
    true,
  );
});

test.each([
  [249, false],
  [251, true],
])('a fix with 100 m accuracy, %d m away, starts a check: %s', (meters, expected) => {
  expect(isChecking(reduceFixes(createArmedState(), [buildRoadFix(60, meters, null, 100)]))).toBe(
    expected,
  );
});

test('a phone that stays at a new position starts only one check', () => {
  const fixes = [60, 600].map((seconds) => buildRoadFix(seconds, 500, null, 100));

  expect(isChecking(reduceFixes(createArmedState(), fixes))).toBe(false);
});

test('a check that finds no drive moves the geofence to the phone', () => {
  const state = reduceFixes(createCheckingState(), [buildRoadFix(180, 200)]);

  expect(state.geofenceCenter).toEqual(getRoadPosition(200));
});
