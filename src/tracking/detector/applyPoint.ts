import { computeDistanceMeters } from '../../domain/places/geo';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { followLeg } from './followLeg';
import { exceedsStartSpeed } from './samples';
import { MAX_ACCURACY_METERS, PARKED_WRITE_INTERVAL_MS } from './thresholds';
import { applyResumeTimeout } from './timeouts';
import type { EventContext } from './TrackerEvent';

/** A displacement below this, or within the accuracy radius, is position noise. */
const MIN_DISPLACEMENT_METERS = 10;

function isAtRest(from: TrackPoint | null, to: TrackPoint | null): boolean {
  if (from === to) return true;
  if (!from || !to || exceedsStartSpeed(from) || exceedsStartSpeed(to)) return false;
  const noiseMeters = Math.max(MIN_DISPLACEMENT_METERS, from.accuracyMeters, to.accuracyMeters);
  return computeDistanceMeters(from, to) < noiseMeters;
}

/** Returns `state` itself for a duplicate or a phone at rest, so that such a fix causes no write. */
export function applyPoint(
  state: TrackerState,
  point: TrackPoint,
  context: EventContext,
): TrackerState {
  if (point.timestamp <= state.lastFixAt) return state;
  const receivedState = { ...state, lastFixAt: point.timestamp, lastSignalAt: context.timestamp };
  const isAccurate = point.accuracyMeters <= MAX_ACCURACY_METERS;
  const nextState = applyResumeTimeout(
    isAccurate ? followLeg(receivedState, point, context) : receivedState,
  );
  const isRedundant =
    nextState.leg === state.leg &&
    nextState.trip === state.trip &&
    isAtRest(state.lastSample, nextState.lastSample) &&
    point.timestamp - state.lastFixAt < PARKED_WRITE_INTERVAL_MS;
  return isRedundant ? state : nextState;
}
