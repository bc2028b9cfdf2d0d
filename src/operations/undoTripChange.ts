import type { Core } from '../app/Core';
import type { TripChange } from '../database/Database';
import { type Trip, tripSchema } from '../domain/trip';
import { UserError } from '../domain/UserError';

/** Parsing puts the keys in schema order, so equal trips give equal text. */
function serializeTrips(trips: readonly Trip[]): string {
  return JSON.stringify(trips.map((trip) => tripSchema.parse(trip)));
}

/** Reverses a merge or a split in one write, unless that would discard a later edit. */
export async function undoTripChange(core: Core, change: TripChange): Promise<void> {
  const tripIds = change.nextTrips.map((trip) => trip.id);
  await core.database.trips.replaceTrips(tripIds, (trips) => {
    if (serializeTrips(trips) !== serializeTrips(change.nextTrips)) {
      throw new UserError('This can’t be undone, because the trip has changed since.');
    }
    return change.previousTrips;
  });
}
