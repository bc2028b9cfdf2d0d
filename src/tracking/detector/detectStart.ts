import { getItemAt } from '../../domain/arrays';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { createActiveLeg } from './activeLeg';
import { extendLeg, recordMovement } from './extendLeg';
import { followPedestrian, traceLegStart } from './legOrigin';
import { isSpike, needsConfirmation } from './outliers';
import {
  createSample,
  exceedsStartSpeed,
  isDrivenSegment,
  isMoving,
  isReachable,
  recordSample,
} from './samples';
import { RESUME_TIMEOUT_MS, STOP_TIMEOUT_MS } from './thresholds';
import type { EventContext } from './TrackerEvent';
import { finalizeTrip, queueWrites, setUnconfirmedPoint } from './transitions';

function isDriveStart(
  before: TrackPoint | undefined,
  first: TrackPoint,
  second: TrackPoint,
): boolean {
  const areConsecutive =
    second.timestamp - first.timestamp < STOP_TIMEOUT_MS
      ? isReachable(first, second)
      : isDrivenSegment(first, second);
  // An outlier and the return from it are two fast samples that end where they began.
  const isReturn = before !== undefined && isSpike(before, first, second);
  return exceedsStartSpeed(first) && exceedsStartSpeed(second) && areConsecutive && !isReturn;
}

/** Opens a leg up to `firstSample`, which must be `state.lastSample`. */
function openLeg(
  state: TrackerState,
  firstSample: TrackPoint,
  context: EventContext,
): TrackerState {
  const resumesTrip =
    state.trip !== null && firstSample.timestamp - state.trip.lastMovingAt <= RESUME_TIMEOUT_MS;
  const nextState = resumesTrip ? queueWrites(state, { type: 'reopenTrip' }) : finalizeTrip(state);
  const path = traceLegStart(nextState, firstSample);
  const leg = createActiveLeg(getItemAt(path, 0), state.startRequest !== null);
  const trip = nextState.trip ?? {
    lastMovingAt: firstSample.timestamp,
    movementDeliveredAt: context.timestamp,
    previousLegsMeters: 0,
  };
  const openState = { ...nextState, leg, trip, startRequest: null, gpsCheck: null };
  return recordMovement(extendLeg(openState, path, context), firstSample, context);
}

/** Handles an accurate `point` while there is no leg. */
export function detectStart(
  state: TrackerState,
  point: TrackPoint,
  context: EventContext,
): TrackerState {
  const { previousSamples, lastSample } = state;
  const sample = createSample(lastSample, point);
  if (!sample) return state;
  const before = previousSamples.at(-1);
  if (lastSample && isDriveStart(before, lastSample, sample)) {
    const openState = openLeg(state, lastSample, context);
    if (needsConfirmation(before, lastSample, point)) return setUnconfirmedPoint(openState, point);
    return recordMovement(recordSample(openState, sample), sample, context);
  }
  const nextState = recordSample(followPedestrian(state, sample), sample);
  // Only a reported speed counts here: a speed from one displacement can be that of an outlier.
  return state.startRequest && isMoving(point) ? openLeg(nextState, sample, context) : nextState;
}
