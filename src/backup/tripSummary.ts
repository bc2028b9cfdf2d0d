import type { Trip } from '../domain/records/trip';

/** Returns the fields that a restore compares. Ten years of them fit in memory. */
export function summarizeTrip(trip: Trip) {
  const { id, source, status, localDate, endedAt, updatedAt, purposeId, vehicleId } = trip;
  const legs = trip.legs.map((leg) => ({
    id: leg.id,
    startedAt: leg.startedAt,
    endedAt: leg.endedAt,
  }));
  return { id, source, status, localDate, endedAt, updatedAt, purposeId, vehicleId, legs };
}

export type TripSummary = ReturnType<typeof summarizeTrip>;

export function collectLegIds(trips: readonly TripSummary[]): string[] {
  return trips.flatMap((trip) => trip.legs.map((leg) => leg.id));
}
