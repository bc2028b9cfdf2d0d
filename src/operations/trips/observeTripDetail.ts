import type { Observable } from 'rxjs';
import type { Core } from '../../app/Core';
import { getEndStop, type Trip } from '../../domain/records/trip';
import type { PropertyMemory } from '../../domain/suggestions/propertyMemory';
import { findBusinessTour } from '../../domain/suggestions/tours';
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

async function loadTripDetail(core: Core, tripId: string): Promise<TripDetail | null> {
  const [trip] = await core.database.trips.findByIds([tripId]);
  if (!trip) return null;
  const surroundingTrips = await findSurroundingTrips(core, trip.localDate);
  const tripIndex = surroundingTrips.findIndex(({ id }) => id === tripId);
  // A recording trip is not among the surrounding trips.
  const findNeighborId = (offset: number) =>
    tripIndex === -1 ? null : (surroundingTrips[tripIndex + offset]?.id ?? null);
  return {
    trip,
    memory: await loadPropertyMemory(core, getEndStop(trip), trip.startedAt),
    previousTripId: findNeighborId(-1),
    nextTripId: findNeighborId(1),
    tourTripIds: findBusinessTour(surroundingTrips, tripId)?.map(({ id }) => id) ?? null,
  };
}

/**
 * Emits the detail of `tripId`, or null if it is not in the log. After the first emission a failed
 * read is logged and repeats the last detail, because an error would close the open form.
 */
export function observeTripDetail(core: Core, tripId: string): Observable<TripDetail | null> {
  let lastDetail: TripDetail | null = null;
  return core.database.trips.observeRead(async () => {
    try {
      lastDetail = await loadTripDetail(core, tripId);
    } catch (error) {
      if (!lastDetail) throw error;
      core.services.logger.logError(`loadTripDetail failed for trip ${tripId}`, error);
    }
    return lastDetail;
  });
}
