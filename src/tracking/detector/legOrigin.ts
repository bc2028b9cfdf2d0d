import { computeDistanceMeters } from '../../domain/geo';
import type { TrackerState, TrackPoint } from '../../domain/trackerState';
import { computeImpliedSpeedMps } from '../distance/kinematics';
import { startsAwayFromParkedPoint } from './pedestrian';
import { isReachable } from './samples';
import { DEPARTURE_RADIUS_METERS, MAX_ORIGIN_DISTANCE_METERS } from './thresholds';

/** The mean speed in town, which dates the departure when the first sample is slower. */
const MIN_DEPARTURE_SPEED_MPS = 8;
/** Samples this long before a drive is detected can be the way out of a driveway or parking lot. */
const MAX_SLOW_START_MS = 60_000;

function findOrigin(state: TrackerState, firstSample: TrackPoint): TrackPoint | undefined {
  const { parkedPoint, pedestrianPoint, previousSamples, trip } = state;
  const hasChangedVehicle = !trip && startsAwayFromParkedPoint(state, firstSample);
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
  const { trip, parkedPoint } = state;
  if (trip && parkedPoint && startsAwayFromParkedPoint(state, firstSample)) {
    // The car never parked: it has crawled here since the last leg ended.
    return { ...parkedPoint, speedMps: computeImpliedSpeedMps(parkedPoint, firstSample) };
  }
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
