import {
  createArmedState,
  createDrivingState,
  reduceEvent,
  reduceFixes,
} from '../../../test/helpers/runDetector';
import { buildRoadFix, TRACK_START } from '../../../test/helpers/trackSteps';
import { getNextDeadline } from './timeouts';

test.each([
  [179, 'driving'],
  [180, 'stopped'],
  [599, 'stopped'],
  [600, 'armed'],
])('%d s after the last movement, the phase is %s', (seconds, expectedPhase) => {
  expect(reduceEvent(createDrivingState(), 'tick', seconds).phase).toBe(expectedPhase);
});

test.each([
  [539, 'stopped'],
  [540, 'armed'],
])('in battery saver, %d s after the last movement, the phase is %s', (seconds, expectedPhase) => {
  const state = reduceEvent(createDrivingState(), 'tick', seconds, { batterySaver: true });

  expect(state.phase).toBe(expectedPhase);
});

test('a fix at rest ends the trip at the resume timeout', () => {
  expect(reduceFixes(createDrivingState(), [buildRoadFix(600, 1)]).trip).toBeNull();
});

test('a coarse fix applies the stop timeout', () => {
  expect(reduceFixes(createDrivingState(), [buildRoadFix(180, 0, null, 500)]).phase).toBe(
    'stopped',
  );
});

test('a geofence exit applies the stop timeout', () => {
  expect(reduceEvent(createDrivingState(), 'geofenceExit', 180).phase).toBe('stopped');
});

test.each([
  ['automotiveActivity', 179, 'driving'],
  ['automotiveActivity', 180, 'armed'],
  ['startRecording', 1_799, 'driving'],
  ['startRecording', 1_800, 'armed'],
])('after %s and %d s without movement, the phase is %s', (type, seconds, expectedPhase) => {
  const requestedState = reduceEvent(createArmedState(), type, 0);

  expect(reduceEvent(requestedState, 'tick', seconds).phase).toBe(expectedPhase);
});

test.each([
  [0, 180],
  [180, 600],
  [600, 3_600],
])('at %d s after the last movement, the next deadline is at %d s', (seconds, expectedSeconds) => {
  const state = reduceEvent(createDrivingState(), 'tick', seconds);

  expect(getNextDeadline(state)).toBe(TRACK_START + expectedSeconds * 1_000);
});

test('there is no deadline once no fix can continue the trip', () => {
  expect(getNextDeadline(reduceEvent(createDrivingState(), 'tick', 3_600))).toBeNull();
});

test('a drive is detected after the clock is set back a day', () => {
  const fixes = [0, 5, 10].map((seconds) => buildRoadFix(seconds - 86_400, seconds * 15, 15));

  expect(reduceFixes(createDrivingState(), fixes).leg.startPoint.timestamp).toBe(
    fixes[0].timestamp,
  );
});
