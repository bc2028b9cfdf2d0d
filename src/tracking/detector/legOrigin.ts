import { computeDistanceMeters, METERS_PER_MILE } from '../../domain/geo';
import type { TrackerState, TrackPoint } from '../../domain/trackerState';
import { computeImpliedSpeedMps } from '../distance/kinematics';
import { isMoving, isReachable } from './samples';
import { DEPARTURE_RADIUS_METERS, MOVING_SPEED_MPS, STOP_TIMEOUT_MS } from './thresholds';

/** A sleeping phone reports its first fix late, but not later than this. */
const MAX_ORIGIN_DISTANCE_METERS = 2 * METERS_PER_MILE;
/** A phone that is carried this far from the parked position leaves in another vehicle. */
const MAX_WALK_METERS = 300;
/** The mean speed in town, which dates the departure when the first sample is slower. */
const MIN_DEPARTURE_SPEED_MPS = 8;
/** Samples this long before a drive is detected can be the way out of a driveway or parking lot. */
const MAX_SLOW_START_MS = 60_000;

function canFollowPedestrian(state: TrackerState, from: TrackPoint, to: TrackPoint): boolean {
  if (to.timestamp <= from.timestamp) return false;
  const stepMeters = computeDistanceMeters(from, to);
  if (stepMeters > MAX_ORIGIN_DISTANCE_METERS) return true;
  // Any other step can be the start of a drive that is now at a red light.
  const isWalkingStep =
    stepMeters <= DEPARTURE_RADIUS_METERS && computeImpliedSpeedMps(from, to) < MOVING_SPEED_MPS;
  const isConsecutive = from.timestamp === state.previousSamples.at(-1)?.timestamp;
  return isWalkingStep && (isConsecutive || to.timestamp - from.timestamp >= STOP_TIMEOUT_MS);
}

/** Moves `pedestrianPoint` along with a phone that is stationary or carried on foot. */
export function followPedestrian(state: TrackerState, sample: TrackPoint): TrackerState {
  if (isMoving(sample)) return state;
  const { pedestrianPoint, lastSample } = state;
  // A speed from displacement is a mean, so the first fix of a drive can appear slow. `sample`
  // proves only that the phone was slow at `lastSample`.
  const point = lastSample ?? sample;
  if (pedestrianPoint && !canFollowPedestrian(state, pedestrianPoint, point)) return state;
  return { ...state, pedestrianPoint: point };
}

function findOrigin(state: TrackerState, firstSample: TrackPoint): TrackPoint | undefined {
  const { parkedPoint, pedestrianPoint, previousSamples, trip } = state;
  const hasChangedVehicle =
    !trip &&
    parkedPoint &&
    pedestrianPoint &&
    computeDistanceMeters(parkedPoint, pedestrianPoint) > MAX_WALK_METERS &&
    computeDistanceMeters(pedestrianPoint, firstSample) <= DEPARTURE_RADIUS_METERS;
  const previousSample = previousSamples.findLast((item) => item.timestamp < firstSample.timestamp);
  const phonePoints = [pedestrianPoint, previousSample ?? null].filter(
    (point) => point !== null && isReachable(point, firstSample),
  );
  return [hasChangedVehicle ? null : parkedPoint, ...phonePoints]
    .filter((point) => point !== null)
    .find((point) => computeDistanceMeters(point, firstSample) <= MAX_ORIGIN_DISTANCE_METERS);
}

/**
 * Returns where and when the drive began whose first moving sample is `firstSample`: the parked
 * position if it is near, otherwise the phone's last known position, otherwise `firstSample`.
 */
function estimateStartPoint(state: TrackerState, firstSample: TrackPoint): TrackPoint {
  const origin = findOrigin(state, firstSample);
  if (!origin) return firstSample;
  const speedMps = Math.max(firstSample.speedMps, MIN_DEPARTURE_SPEED_MPS);
  const travelSeconds = Math.round(computeDistanceMeters(origin, firstSample) / speedMps);
  // The lower bounds keep the leg from overlapping the previous one.
  const timestamp = Math.max(
    firstSample.timestamp - Math.max(travelSeconds, 1) * 1_000,
    origin.timestamp,
    state.pedestrianPoint?.timestamp ?? 0,
  );
  return { ...origin, timestamp, speedMps: 0 };
}

/** Returns the path of a new leg, from its start point to `firstSample`. */
export function traceLegStart(state: TrackerState, firstSample: TrackPoint): TrackPoint[] {
  const slowStartSamples = state.previousSamples.filter(
    (sample) =>
      sample.timestamp > (state.pedestrianPoint?.timestamp ?? 0) &&
      firstSample.timestamp - sample.timestamp <= MAX_SLOW_START_MS &&
      computeDistanceMeters(sample, firstSample) <= DEPARTURE_RADIUS_METERS,
  );
  const startPoint = estimateStartPoint(state, slowStartSamples[0] ?? firstSample);
  return [startPoint, ...slowStartSamples, firstSample];
}
