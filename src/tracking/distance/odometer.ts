// Sums a path in constant time per point. The live miles, the reminder and the saved leg all use it,
// so they agree.
import Big from 'big.js';
import { METERS_PER_MILE } from '../../domain/places/geo';
import type { Distance, Odometer, TrackPoint } from '../../domain/records/trackerState';
import { measureSegment } from './measureSegment';

export const EMPTY_ODOMETER: Odometer = {
  settledDistance: { meters: 0, estimatedMeters: 0 },
  recentPoints: [],
};

function sumSegments({ settledDistance, recentPoints }: Odometer, after?: TrackPoint): Distance {
  const from = recentPoints.at(-2);
  const to = recentPoints.at(-1);
  if (!from || !to) return settledDistance;
  const lastSegment = measureSegment({ before: recentPoints.at(-3), from, to, after });
  return {
    meters: settledDistance.meters + lastSegment.meters,
    estimatedMeters: settledDistance.estimatedMeters + lastSegment.estimatedMeters,
  };
}

export function advanceOdometer(odometer: Odometer, point: TrackPoint): Odometer {
  if (odometer.recentPoints.at(-1)?.timestamp === point.timestamp) return odometer;
  return {
    settledDistance: sumSegments(odometer, point),
    recentPoints: [...odometer.recentPoints.slice(-2), point],
  };
}

/** Returns the length of the path in `odometer`, continued to `endPoint`. */
export function readOdometer(odometer: Odometer, endPoint: TrackPoint): Distance {
  return sumSegments(advanceOdometer(odometer, endPoint));
}

/** Returns `meters` in miles, rounded half-up to 0.01. */
export function convertToMiles(meters: number): string {
  return new Big(meters / METERS_PER_MILE).round(2, Big.roundHalfUp).toFixed();
}
