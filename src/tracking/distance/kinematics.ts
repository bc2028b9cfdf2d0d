import {
  computeDistanceMeters,
  METERS_PER_LATITUDE_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '../../domain/places/geo';
import type { TrackPoint } from '../../domain/records/trackerState';

export function getPosition({ lat, lng }: Position): Position {
  return { lat, lng };
}

/** Returns the meters east (`x`) and north (`y`) from `origin` to `position`, on a flat earth. */
function projectPosition(origin: Position, position: Position): { x: number; y: number } {
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    x: (position.lng - origin.lng) * METERS_PER_LATITUDE_DEGREE * longitudeScale,
    y: (position.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function computeElapsedSeconds(from: TrackPoint, to: TrackPoint): number {
  return (to.timestamp - from.timestamp) / 1_000;
}

export function computeImpliedSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return computeDistanceMeters(from, to) / computeElapsedSeconds(from, to);
}

/** Returns the change of heading at `vertex`, from 0 (straight on) to pi (reversal). */
export function computeTurnRadians(from: Position, vertex: Position, to: Position): number {
  const inbound = projectPosition(from, vertex);
  const outbound = projectPosition(vertex, to);
  const crossProduct = inbound.x * outbound.y - inbound.y * outbound.x;
  const dotProduct = inbound.x * outbound.x + inbound.y * outbound.y;
  // A segment of length 0 has no heading, and `Math.atan2(0, -0)` is pi.
  if (crossProduct === 0 && dotProduct === 0) return 0;
  return Math.abs(Math.atan2(crossProduct, dotProduct));
}
