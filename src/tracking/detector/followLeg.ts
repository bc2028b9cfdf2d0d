import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { detectStart } from './detectStart';
import { extendLeg, recordMovement } from './extendLeg';
import { isTrafficJam } from './isTrafficJam';
import { isOutlier, isSpike, needsConfirmation, repeatsUnconfirmedPoint } from './outliers';
import {
  createSample,
  exceedsStartSpeed,
  isDrivenSegment,
  isMoving,
  recordSample,
} from './samples';
import { STOP_TIMEOUT_MS } from './thresholds';
import type { EventContext } from './TrackerEvent';
import { finalizeLeg, setUnconfirmedPoint } from './transitions';

function acceptPoint(state: TrackerState, point: TrackPoint, context: EventContext): TrackerState {
  const { lastSample, trip } = state;
  if (!lastSample || !trip) return state;
  const hasStopped =
    point.timestamp - trip.lastMovingAt >= STOP_TIMEOUT_MS &&
    !isDrivenSegment(lastSample, point) &&
    !isTrafficJam(state, point);
  if (hasStopped) return detectStart(finalizeLeg(state), point, context);
  const sample = createSample(lastSample, point);
  const nextState = sample ? recordSample(state, sample) : state;
  const wasMoving = lastSample.timestamp === trip.lastMovingAt;
  if (!sample || !isMoving(sample)) {
    // The leg runs up to the first slow sample. Later ones are position noise or a walk.
    return wasMoving ? extendLeg(nextState, [point], context) : nextState;
  }
  // After a pause, one moving sample can be noise. It takes two, or one at driving speed.
  if (!isMoving(lastSample) && !exceedsStartSpeed(sample)) return nextState;
  return recordMovement(extendLeg(nextState, nextState.previousSamples, context), sample, context);
}

/** Accepts the leg's `unconfirmedPoint`, unless `nextPoint` shows that it was a spike. */
export function resolveUnconfirmedPoint(
  state: TrackerState,
  nextPoint: TrackPoint | null,
  context: EventContext,
): TrackerState {
  const { leg } = state;
  if (!leg?.unconfirmedPoint) return state;
  const nextState = setUnconfirmedPoint(state, null);
  if (nextPoint && isSpike(leg.endPoint, leg.unconfirmedPoint, nextPoint)) return nextState;
  return acceptPoint(nextState, leg.unconfirmedPoint, context);
}

/** Handles an accurate `point`: it continues the leg, ends it, or may start one. */
export function followLeg(
  previousState: TrackerState,
  point: TrackPoint,
  context: EventContext,
): TrackerState {
  if (previousState.leg && repeatsUnconfirmedPoint(previousState.leg, point)) return previousState;
  const state = resolveUnconfirmedPoint(previousState, point, context);
  const { leg, lastSample, previousSamples } = state;
  if (!leg || !lastSample) return detectStart(state, point, context);
  if (isOutlier(lastSample, point)) return state;
  return needsConfirmation(previousSamples.at(-1), lastSample, point)
    ? setUnconfirmedPoint(state, point)
    : acceptPoint(state, point, context);
}
