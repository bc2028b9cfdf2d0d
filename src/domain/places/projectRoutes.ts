import type { Route } from '../records/route';
import { METERS_PER_LATITUDE_DEGREE, METERS_PER_MILE, RADIANS_PER_DEGREE } from './geo';

const SCALE_BAR_MILES = [0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  padding: number;
}

interface Projection {
  /** One polyline for each route that has points. */
  polylines: Point[][];
  metersPerUnit: number;
}

function measureExtent(values: readonly number[]): { center: number; span: number } {
  const minimum = values.reduce((result, value) => Math.min(result, value), Infinity);
  const maximum = values.reduce((result, value) => Math.max(result, value), -Infinity);
  return { center: (minimum + maximum) / 2, span: maximum - minimum };
}

/** Centers `routes` in `viewport`, north up, with one scale for both axes. */
export function projectRoutes(routes: readonly Route[], viewport: Viewport): Projection {
  const { width, height, padding } = viewport;
  const points = routes.flatMap((route) => route.points);
  const latitude = measureExtent(points.map(([lat]) => lat));
  const longitude = measureExtent(points.map(([, lng]) => lng));
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE * Math.cos(latitude.center * RADIANS_PER_DEGREE);
  const metersPerUnit = Math.max(
    (longitude.span * metersPerLongitudeDegree) / (width - 2 * padding),
    (latitude.span * METERS_PER_LATITUDE_DEGREE) / (height - 2 * padding),
    // A route with one position has no extent.
    1,
  );
  const polylines = routes
    .filter((route) => route.points.length > 0)
    .map((route) =>
      route.points.map(([lat, lng]) => ({
        x: width / 2 + ((lng - longitude.center) * metersPerLongitudeDegree) / metersPerUnit,
        y: height / 2 - ((lat - latitude.center) * METERS_PER_LATITUDE_DEGREE) / metersPerUnit,
      })),
    );
  return { polylines, metersPerUnit };
}

/** Returns the longest round distance whose bar is at most `maxLength` units, or null. */
export function selectScaleBar(
  metersPerUnit: number,
  maxLength: number,
): { miles: number; length: number } | null {
  const scaleBars = SCALE_BAR_MILES.map((miles) => ({
    miles,
    length: (miles * METERS_PER_MILE) / metersPerUnit,
  }));
  return scaleBars.findLast(({ length }) => length <= maxLength) ?? null;
}
