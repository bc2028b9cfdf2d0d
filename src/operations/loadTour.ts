import type { Core } from '../app/Core';
import type { PropertyMemory } from '../domain/propertyMemory';
import type { Trip } from '../domain/trip';
import { recallProperty } from './recallProperty';

export interface Tour {
  trips: Trip[];
  /** The memory of the end of the trip at each index. */
  memories: (PropertyMemory | null)[];
}

/** Resolves to those of `tripIds`, which are in time order, that are still in the log. */
export async function loadTour(core: Core, tripIds: readonly string[]): Promise<Tour> {
  const trips = await core.database.trips.findByIds(tripIds);
  return { trips, memories: await Promise.all(trips.map((trip) => recallProperty(core, trip))) };
}
