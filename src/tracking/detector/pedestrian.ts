// Between legs the phone is followed at walking speed, whether it is carried or in a traffic jam.
import { computeDistanceMeters } from '../../domain/geo';
import type { TrackerState, TrackPoint } from '../../domain/trackerState';
import { computeImpliedSpeedMps } from '../distance/kinematics';
import { isMoving } from './samples';
import {
  DEPARTURE_RADIUS_METERS,
  MAX_ORIGIN_DISTANCE_METERS,
  MOVING_SPEED_MPS,
  STOP_TIMEOUT_MS,
} from './thresholds';

/** `pedestrianPoint` can lag by one departure radius, and the first sample can lead by another. */
const MAX_OBSERVED_START_METERS = 2 * DEPARTURE_RADIUS_METERS;

function canFollowPedestrian(state: TrackerState, from: TrackPoint, to: TrackPoint): boolean {
  if (to.timestamp <= from.timestamp) return false;
  const stepMeters = computeDistanceMeters(from, to);
  if (stepMeters > MAX_ORIGIN_DISTANCE_METERS) return true;
  // Any other step can be the start of a drive that is now at a red light.
  const isWalkingStep =
    stepMeters <= DEPARTURE_RADIUS_METERS && computeImpliedSpeedMps(from, to) < MOVING_SPEED_MPS;
  if (state.parkedPoint) return isWalkingStep;
  // This point is then the only origin, so it also waits where a faster step has interrupted it.
  const isConsecutive = from.timestamp === state.previousSamples.at(-1)?.timestamp;
  return isWalkingStep && (isConsecutive || to.timestamp - from.timestamp >= STOP_TIMEOUT_MS);
}

/** Moves `pedestrianPoint` along with a phone that is stationary or moves at walking speed. */
export function followPedestrian(state: TrackerState, sample: TrackPoint): TrackerState {
  if (isMoving(sample)) return state;
  const { pedestrianPoint, lastSample } = state;
  // A speed from displacement is a mean, so the first fix of a drive can appear slow. `sample`
  // proves only that the phone was slow at `lastSample`.
  const point = lastSample ?? sample;
  if (pedestrianPoint && !canFollowPedestrian(state, pedestrianPoint, point)) return state;
  return { ...state, pedestrianPoint: point };
}

export function hasLeftParkedPoint({ parkedPoint, pedestrianPoint }: TrackerState): boolean {
  if (!parkedPoint || !pedestrianPoint) return false;
  return computeDistanceMeters(parkedPoint, pedestrianPoint) > DEPARTURE_RADIUS_METERS;
}

/** Returns true if a drive begins where the phone was followed to, and not at the parked point. */
export function startsAwayFromParkedPoint(state: TrackerState, firstSample: TrackPoint): boolean {
  const { parkedPoint, pedestrianPoint } = state;
  if (!parkedPoint || !pedestrianPoint || !hasLeftParkedPoint(state)) return false;
  const startMeters = computeDistanceMeters(pedestrianPoint, firstSample);
  return (
    startMeters <= MAX_OBSERVED_START_METERS &&
    startMeters < computeDistanceMeters(parkedPoint, firstSample)
  );
}
