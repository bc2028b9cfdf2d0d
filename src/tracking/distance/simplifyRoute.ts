import simplify from 'simplify-js';
import { getItemAt } from '../../domain/arrays';
import {
  METERS_PER_LATITUDE_DEGREE,
  type Position,
  RADIANS_PER_DEGREE,
} from '../../domain/places/geo';
import type { Route } from '../../domain/records/route';

/** About the width of a street, which is under one pixel in the drawing of a typical leg. */
const INITIAL_TOLERANCE_METERS = 8;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** A point is at most 22 bytes of JSON in the US, so a route stays within about 2 KB. */
const MAX_ROUTE_POINT_COUNT = 90;
/** About 1 m. */
const COORDINATE_DECIMAL_PLACES = 5;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_PLACES));
}

/** Returns the shape of `path` in at most `MAX_ROUTE_POINT_COUNT` points, with both of its ends. */
export function simplifyRoute(path: readonly Position[]): Route['points'] {
  const longitudeScale = Math.cos(getItemAt(path, 0).lat * RADIANS_PER_DEGREE);
  let vertices = path.map(({ lat, lng }) => ({ x: lng * longitudeScale, y: lat }));
  let toleranceDegrees = INITIAL_TOLERANCE_METERS / METERS_PER_LATITUDE_DEGREE;
  do {
    vertices = simplify(vertices, toleranceDegrees, true);
    toleranceDegrees *= TOLERANCE_GROWTH_FACTOR;
  } while (vertices.length > MAX_ROUTE_POINT_COUNT);
  return vertices.map(({ x, y }) => [roundCoordinate(y), roundCoordinate(x / longitudeScale)]);
}
