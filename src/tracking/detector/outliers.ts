import { computeDistanceMeters } from '../../domain/places/geo';
import type { ActiveLeg, TrackPoint } from '../../domain/records/trackerState';
import { computeImpliedSpeedMps, computeTurnRadians } from '../distance/kinematics';
import { isGap } from '../distance/measureSegment';
import { isDrivenSegment, isMoving, isReachable } from './samples';
import { MAX_ACCURACY_METERS, MAX_GAP_MS, STOP_TIMEOUT_MS } from './thresholds';

/** 120 degrees: sharper than a street corner. */
const MIN_REVERSAL_RADIANS = (2 * Math.PI) / 3;

function hasSamePosition(left: TrackPoint, right: TrackPoint): boolean {
  return left.lat === right.lat && left.lng === right.lng;
}

/** Returns true if `point` implies over `MAX_SPEED_MPS`, or has a speed at an unchanged position. */
export function isOutlier(lastSample: TrackPoint, point: TrackPoint): boolean {
  if (point.timestamp - lastSample.timestamp > MAX_GAP_MS) return false;
  return hasSamePosition(lastSample, point) ? isMoving(point) : !isReachable(lastSample, point);
}

/** Returns true if `point` is a jump that follows a gap, doubles the speed, or goes backwards. */
export function needsConfirmation(
  before: TrackPoint | undefined,
  lastSample: TrackPoint,
  point: TrackPoint,
): boolean {
  if (computeDistanceMeters(lastSample, point) <= MAX_ACCURACY_METERS) return false;
  if (!isDrivenSegment(lastSample, point)) return false;
  return (
    isGap(lastSample, point) ||
    computeImpliedSpeedMps(lastSample, point) > 2 * lastSample.speedMps ||
    (before !== undefined && computeTurnRadians(before, lastSample, point) > MIN_REVERSAL_RADIANS)
  );
}

/** A cached position repeats exactly, so a repeat confirms nothing until the stop timeout. */
export function repeatsUnconfirmedPoint(
  { unconfirmedPoint }: ActiveLeg,
  point: TrackPoint,
): boolean {
  if (!unconfirmedPoint || !hasSamePosition(unconfirmedPoint, point)) return false;
  return point.timestamp - unconfirmedPoint.timestamp < STOP_TIMEOUT_MS;
}

/** Returns true if `after` is back at `before`, which shows that `jump` was not a real position. */
export function isSpike(before: TrackPoint, jump: TrackPoint, after: TrackPoint): boolean {
  return computeDistanceMeters(before, after) < computeDistanceMeters(jump, after);
}
