import type { Stop } from '../records/stop';
import { getTextKey } from '../textKey';
import { computeDistanceMeters, METERS_PER_LATITUDE_DEGREE, SAME_SPOT_RADIUS_METERS } from './geo';

/** Compares by named location, then by position, and by label only if a position is missing. */
export function isSameStop(
  first: Stop,
  second: Stop,
  radiusMeters = SAME_SPOT_RADIUS_METERS,
): boolean {
  if (first.locationId !== null && first.locationId === second.locationId) return true;
  if (first.position && second.position) {
    // Each Inbox card compares 1,000 stops, and latitude alone rules out most of them.
    const latitudeDegrees = Math.abs(first.position.lat - second.position.lat);
    if (latitudeDegrees * METERS_PER_LATITUDE_DEGREE > radiusMeters) return false;
    return computeDistanceMeters(first.position, second.position) <= radiusMeters;
  }
  if (first.label === null || second.label === null) return false;
  return getTextKey(first.label) === getTextKey(second.label);
}
