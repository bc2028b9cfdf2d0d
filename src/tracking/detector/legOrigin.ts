// A leg starts at the parked position, unless the phone was carried to another vehicle.
import { computeDistanceMeters, METERS_PER_MILE } from '../../domain/places/geo';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { computeImpliedSpeedMps } from '../distance/kinematics';
import { isMoving, isReachable } from './samples';
import { DEPARTURE_RADIUS_METERS, MOVING_SPEED_MPS } from './thresholds';

/** A sleeping phone reports the first fix of a drive late, but not farther on than this. */
const MAX_ORIGIN_DISTANCE_METERS = 2 * METERS_PER_MILE;
/** `pedestrianPoint` can lag by one departure radius, and the first sample can lead by another. */
const MAX_OBSERVED_START_METERS = 2 * DEPARTURE_RADIUS_METERS;
/** The mean speed in town, which dates the departure when the first sample is slower. */
const MIN_DEPARTURE_SPEED_MPS = 8;
/** Samples this long before a drive is detected can be the way out of a driveway or parking lot. */
const MAX_SLOW_START_MS = 60_000;

/** A longer or faster step can be the start of a drive that is now at a red light. */
function isWalkingStep(from: TrackPoint, to: TrackPoint): boolean {
  return (
    to.timestamp > from.timestamp &&
    computeDistanceMeters(from, to) <= DEPARTURE_RADIUS_METERS &&
    computeImpliedSpeedMps(from, to) < MOVING_SPEED_MPS
  );
}

function isInOriginRange(origin: TrackPoint, point: TrackPoint): boolean {
  return computeDistanceMeters(origin, point) <= MAX_ORIGIN_DISTANCE_METERS;
}

/** Moves `pedestrianPoint` along with a phone that is stationary or moves at walking speed. */
export function followPedestrian(state: TrackerState, sample: TrackPoint): TrackerState {
  const { pedestrianPoint, lastSample } = state;
  if (!pedestrianPoint || !lastSample) {
    // Until a leg has ended, the first accurate fix stands for the parked position.
    return { ...state, parkedPoint: sample, pedestrianPoint: sample };
  }
  if (isMoving(sample)) return state;
  if (!isInOriginRange(pedestrianPoint, sample)) return { ...state, pedestrianPoint: sample };
  // A speed from displacement is a mean, so the first fix of a drive can appear slow. A slow
  // `sample` proves only that the phone was slow at `lastSample`.
  return isWalkingStep(pedestrianPoint, lastSample)
    ? { ...state, pedestrianPoint: lastSample }
    : state;
}

function findOrigin(state: TrackerState, firstSample: TrackPoint): TrackPoint | undefined {
  const { parkedPoint, pedestrianPoint } = state;
  if (!parkedPoint || !pedestrianPoint) return undefined;
  const hasChangedVehicle =
    computeDistanceMeters(parkedPoint, pedestrianPoint) > DEPARTURE_RADIUS_METERS &&
    computeDistanceMeters(pedestrianPoint, firstSample) <
      Math.min(computeDistanceMeters(parkedPoint, firstSample), MAX_OBSERVED_START_METERS);
  const candidates = hasChangedVehicle ? [pedestrianPoint] : [parkedPoint, pedestrianPoint];
  return candidates.find(
    (point) => isInOriginRange(point, firstSample) && isReachable(point, firstSample),
  );
}

/** Returns where and when the drive began whose first moving sample is `firstSample`. */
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

/** Returns the path of a new leg: its start, the way out of the parking space, and `firstSample`. */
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
