import { isSameStop } from '../places/isSameStop';
import type { Leg, Trip } from '../records/trip';

/** Wider than one spot, because moving the car less than the minimum trip distance is not logged. */
const CONTINUATION_RADIUS_METERS = 500;

export interface TripLeg extends Leg {
  trip: Trip;
}

export function listTripLegs(trips: readonly Trip[]): TripLeg[] {
  return trips.flatMap((trip) => trip.legs.map((leg) => ({ ...leg, trip })));
}

/** True if `departure` starts where `arrival` ended. */
export function areLegsConnected(arrival: Leg, departure: Leg): boolean {
  return isSameStop(arrival.end, departure.start, CONTINUATION_RADIUS_METERS);
}

export function computeStopDurationMs(arrival: Leg, departure: Leg): number {
  return Date.parse(departure.startedAt) - Date.parse(arrival.endedAt);
}

/** False for an imported trip with several stops, which has all of its miles on its last leg. */
export function hasLegMiles(trip: Trip): boolean {
  return trip.legs.every((leg) => Number(leg.miles) > 0);
}

/** Returns the miles that count for `leg`, or null if only the total of `trip` is known. */
export function getLegMiles(trip: Trip, leg: Leg): string | null {
  if (trip.legs.length === 1) return trip.milesOverride ?? leg.miles;
  return trip.milesOverride === null && hasLegMiles(trip) ? leg.miles : null;
}
