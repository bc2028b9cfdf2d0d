import type { Core } from '../app/Core';
import type { PropertyMemory } from '../domain/propertyMemory';
import { findBusinessTour } from '../domain/tours';
import type { Trip } from '../domain/trip';
import { findSurroundingTrips } from './findSurroundingTrips';
import { loadPropertyMemory } from './loadPropertyMemory';

export interface TripDetail {
  trip: Trip;
  memory: PropertyMemory | null;
  previousTripId: string | null;
  nextTripId: string | null;
  /** The business trips that form a tour with `trip`. */
  tourTripIds: string[] | null;
}

/** Resolves to null if `tripId` is not in the log. */
export async function loadTripDetail(core: Core, tripId: string): Promise<TripDetail | null> {
  const [trip] = await core.database.trips.findByIds([tripId]);
  if (!trip) return null;
  const surroundingTrips = await findSurroundingTrips(core, trip.localDate);
  const tripIndex = surroundingTrips.findIndex(({ id }) => id === tripId);
  // A recording trip is not among the surrounding trips.
  const findNeighborId = (offset: number) =>
    tripIndex === -1 ? null : (surroundingTrips[tripIndex + offset]?.id ?? null);
  return {
    trip,
    memory: await loadPropertyMemory(core, trip),
    previousTripId: findNeighborId(-1),
    nextTripId: findNeighborId(1),
    tourTripIds: findBusinessTour(surroundingTrips, tripId)?.map(({ id }) => id) ?? null,
  };
}
