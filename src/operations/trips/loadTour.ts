import type { Core } from '../../app/Core';
import { getEndStop } from '../../domain/records/trip';
import { createTour, type Tour } from '../../domain/suggestions/tourStops';
import { loadPropertyMemory } from './loadPropertyMemory';

/** Resolves to those of `tripIds`, which are in time order, that are still in the log. */
export async function loadTour(core: Core, tripIds: readonly string[]): Promise<Tour> {
  const trips = await core.database.trips.findByIds(tripIds);
  const memories = await Promise.all(
    trips.map((trip) => loadPropertyMemory(core, getEndStop(trip), trip.startedAt)),
  );
  return createTour(trips, memories);
}
