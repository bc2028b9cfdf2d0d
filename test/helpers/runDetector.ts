import { INITIAL_TRACKER_STATE } from '../../src/domain/records/trackerState';
import { reduceTrackerEvent } from '../../src/tracking/detector/reduceTrackerEvent';
import { buildRoadFix, TRACK_START } from './trackSteps';

/** Reduces an event of `type`, `seconds` after `TRACK_START`, with auto-tracking on. */
export function reduceEvent(state, type, seconds, fields = {}) {
  const timestamp = TRACK_START + seconds * 1_000;
  return reduceTrackerEvent(state, {
    type,
    timestamp,
    isAutoTracking: true,
    batterySaver: false,
    ...fields,
  });
}

export function reduceFixes(state, fixes, fields = {}) {
  return fixes.reduce(
    (nextState, fix) =>
      reduceEvent(nextState, 'fixes', 0, { fixes: [fix], timestamp: fix.timestamp, ...fields }),
    state,
  );
}

/** Returns the state of a phone that is at rest at 0 m at `TRACK_START`. */
export function createArmedState() {
  return reduceFixes(reduceEvent(INITIAL_TRACKER_STATE, 'tick', -3_600), [buildRoadFix(0, 0)]);
}

/** Returns the state of a car that passes 0 m at `TRACK_START`, after 300 m at 15 m/s. */
export function createDrivingState() {
  const fixes = [-20, -15, -10, -5, 0].map((seconds) => buildRoadFix(seconds, seconds * 15, 15));
  return reduceFixes(reduceEvent(INITIAL_TRACKER_STATE, 'tick', -3_600), fixes);
}
