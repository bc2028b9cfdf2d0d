import { computeDistanceMeters } from '../../domain/places/geo';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { computeImpliedSpeedMps, computeTurnRadians } from '../distance/kinematics';
import { isMoving } from './samples';
import { STOP_TIMEOUT_MS } from './thresholds';

/** 45 m by the stop timeout, which is more than the drift of a parked phone. */
const MIN_JAM_SPEED_MPS = 0.25;
/** 30 degrees, for a bend in the road. */
const MAX_JAM_TURN_RADIANS = Math.PI / 6;
/** The low end of a normal walking pace. */
const MIN_WALKING_SPEED_MPS = 1.2;
/** No one walks this far between two fixes, even 30 s apart in battery saver. */
const MAX_WALKING_STEP_METERS = 65;

function hasVehicleStep(path: readonly TrackPoint[]): boolean {
  return path.some(
    (from, index) =>
      isMoving(from) ||
      computeDistanceMeters(from, path[index + 1] ?? from) > MAX_WALKING_STEP_METERS,
  );
}

/**
 * Returns true if the phone has gone straight ahead from the end of the leg to `point`, with no
 * stop of `STOP_TIMEOUT_MS`, and not at a steady walk. That distance counts if driving then resumes.
 */
export function isTrafficJam(state: TrackerState, point: TrackPoint): boolean {
  const { leg, lastSample, previousSamples } = state;
  if (!leg || !lastSample) return false;
  const { endPoint, odometer } = leg;
  const meanSpeedMps = computeImpliedSpeedMps(endPoint, point);
  const turnRadians = computeTurnRadians(odometer.recentPoints[0] ?? endPoint, endPoint, point);
  const recentPath = [...previousSamples, lastSample, point].filter(
    (sample) => sample.timestamp >= endPoint.timestamp,
  );
  return (
    point.timestamp - lastSample.timestamp < STOP_TIMEOUT_MS &&
    meanSpeedMps >= MIN_JAM_SPEED_MPS &&
    turnRadians <= MAX_JAM_TURN_RADIANS &&
    (meanSpeedMps < MIN_WALKING_SPEED_MPS || hasVehicleStep(recentPath))
  );
}
