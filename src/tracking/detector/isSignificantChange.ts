import { computeDistanceMeters } from '../../domain/geo';
import { MINUTE_MS } from '../../domain/localDate';
import type { TrackerState } from '../../domain/trackerState';
import { exceedsStartSpeed } from './samples';

/** A parked phone stores its state this often, to keep `lastSignalAt` current. */
export const PARKED_WRITE_INTERVAL_MS = 5 * MINUTE_MS;
/** A displacement below this, or within the accuracy radius, is position noise. */
const MIN_DISPLACEMENT_METERS = 10;

/** Returns `state` without the fields that change with each fix of a parked phone. */
function serializeStableFields(state: TrackerState): string {
  return JSON.stringify({
    ...state,
    lastSignalAt: null,
    lastFixAt: 0,
    lastSample: null,
    previousSamples: [],
    pedestrianPoint: null,
  });
}

function hasSampleChanged(state: TrackerState, nextState: TrackerState): boolean {
  const from = state.lastSample;
  const to = nextState.lastSample;
  if (from === to) return false;
  if (!from || !to || nextState.phase === 'driving') return true;
  const noiseMeters = Math.max(MIN_DISPLACEMENT_METERS, from.accuracyMeters, to.accuracyMeters);
  const hasMoved = computeDistanceMeters(from, to) >= noiseMeters;
  return hasMoved || exceedsStartSpeed(from) || exceedsStartSpeed(to);
}

/**
 * Returns false if `nextState` differs from `state` only by fixes of a parked phone. The tracker then
 * discards it, so the state in memory always equals the one that a new runtime would load.
 */
export function isSignificantChange(state: TrackerState, nextState: TrackerState): boolean {
  const signalAgeMs = Math.abs((nextState.lastSignalAt ?? 0) - (state.lastSignalAt ?? 0));
  return (
    signalAgeMs >= PARKED_WRITE_INTERVAL_MS ||
    hasSampleChanged(state, nextState) ||
    serializeStableFields(state) !== serializeStableFields(nextState)
  );
}
