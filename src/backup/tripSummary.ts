import type { Trip } from '../domain/trip';

/** Returns the fields that a restore compares. Ten years of them fit in memory. */
export function summarizeTrip(trip: Trip) {
  const { id, source, status, startedAt, endedAt, updatedAt, purposeId, vehicleId } = trip;
  const legIds = trip.legs.map((leg) => leg.id);
  return { id, source, status, startedAt, endedAt, updatedAt, purposeId, vehicleId, legIds };
}

export type TripSummary = ReturnType<typeof summarizeTrip>;

export function collectLegIds(trips: readonly TripSummary[]): string[] {
  return trips.flatMap((trip) => trip.legIds);
}

export function hasLegOutside(trip: TripSummary, legIds: ReadonlySet<string>): boolean {
  return trip.legIds.some((legId) => !legIds.has(legId));
}
