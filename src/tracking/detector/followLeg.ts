import { computeDistanceMeters } from '../../domain/geo';
import type { ActiveLeg, TrackerState, TrackPoint } from '../../domain/trackerState';
import { computeAccelerationMps2, computeTurnRadians } from '../distance/kinematics';
import { isGap } from '../distance/measureSegment';
import { detectStart } from './detectStart';
import { extendLeg, recordMovement } from './extendLeg';
import {
  createSample,
  exceedsStartSpeed,
  isDrivenSegment,
  isMoving,
  isReachable,
  recordSample,
} from './samples';
import { DEPARTURE_RADIUS_METERS, MAX_GAP_MS, STOP_TIMEOUT_MS } from './thresholds';
import type { EventContext } from './TrackerEvent';
import { finalizeLeg, holdPoint } from './transitions';

/** About 0.55 g. A car does not sustain more for 5 s, but a jump to an old position implies it. */
const MAX_ACCELERATION_MPS2 = 5.5;
/** 120 degrees: sharper than a street corner. */
const MIN_REVERSAL_RADIANS = (2 * Math.PI) / 3;

function hasSamePosition(left: TrackPoint | null, right: TrackPoint): boolean {
  return left?.lat === right.lat && left.lng === right.lng;
}

function isOutlier(leg: ActiveLeg, lastSample: TrackPoint, point: TrackPoint): boolean {
  if (point.timestamp - lastSample.timestamp > MAX_GAP_MS) return false;
  // A cached position repeats exactly. Given enough time, any such position becomes reachable.
  if (hasSamePosition(leg.rejectedPoint, point)) return true;
  if (hasSamePosition(lastSample, point)) return isMoving(point);
  if (!isReachable(lastSample, point)) return true;
  const [from, vertex] = leg.odometer.recentPoints.slice(-2);
  if (!from || !vertex || !isDrivenSegment(vertex, point)) return false;
  return computeAccelerationMps2(from, vertex, point) > MAX_ACCELERATION_MPS2;
}

/** A long jump is plausible if fixes are sparse, but after a gap or backwards it can be an outlier. */
function needsConfirmation(
  state: TrackerState,
  lastSample: TrackPoint,
  point: TrackPoint,
): boolean {
  const before = state.previousSamples.at(-1);
  const isReversal =
    before !== undefined &&
    computeDistanceMeters(lastSample, point) > DEPARTURE_RADIUS_METERS &&
    computeTurnRadians(before, lastSample, point) > MIN_REVERSAL_RADIANS;
  return isDrivenSegment(lastSample, point) && (isReversal || isGap(lastSample, point));
}

function acceptPoint(state: TrackerState, point: TrackPoint, context: EventContext): TrackerState {
  const { lastSample, trip } = state;
  if (!lastSample || !trip) return state;
  const hasTimedOut = point.timestamp - trip.lastMovingAt >= STOP_TIMEOUT_MS;
  if (hasTimedOut && !isDrivenSegment(lastSample, point)) {
    return detectStart(finalizeLeg(state), point, context);
  }
  const sample = createSample(lastSample, point);
  // The leg runs up to the first slow sample. Later ones are position noise or a walk.
  const wasMoving = lastSample.timestamp === trip.lastMovingAt;
  if (!sample) return wasMoving ? extendLeg(state, [point], context) : state;
  const nextState = recordSample(state, sample);
  if (!isMoving(sample)) return wasMoving ? extendLeg(nextState, [sample], context) : nextState;
  if (wasMoving) return recordMovement(nextState, sample, context);
  // After a pause, one moving sample can be noise. It takes two, or one at driving speed.
  if (!isMoving(lastSample) && !exceedsStartSpeed(sample)) return nextState;
  return recordMovement(extendLeg(nextState, nextState.previousSamples, context), sample, context);
}

/** Accepts the leg's `unconfirmedPoint`, unless `nextPoint` is back where the jump began. */
export function resolveUnconfirmedPoint(
  state: TrackerState,
  nextPoint: TrackPoint | null,
  context: EventContext,
): TrackerState {
  const { leg } = state;
  if (!leg?.unconfirmedPoint) return state;
  const nextState = { ...state, leg: { ...leg, unconfirmedPoint: null } };
  const isContradicted =
    nextPoint !== null &&
    computeDistanceMeters(leg.endPoint, nextPoint) <
      computeDistanceMeters(leg.unconfirmedPoint, nextPoint);
  return isContradicted ? nextState : acceptPoint(nextState, leg.unconfirmedPoint, context);
}

/** Handles an accurate `point`: it continues the leg, ends it, or may start one. */
export function followLeg(
  previousState: TrackerState,
  point: TrackPoint,
  context: EventContext,
): TrackerState {
  const state = resolveUnconfirmedPoint(previousState, point, context);
  const { leg, lastSample } = state;
  if (!leg || !lastSample) return detectStart(state, point, context);
  if (isOutlier(leg, lastSample, point)) return { ...state, leg: { ...leg, rejectedPoint: point } };
  if (needsConfirmation(state, lastSample, point)) return holdPoint(state, point);
  return acceptPoint({ ...state, leg: { ...leg, rejectedPoint: null } }, point, context);
}
