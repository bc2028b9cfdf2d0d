import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import type { Trip } from '../../domain/records/trip';
import { applyUserEdit, type TripEdit } from '../../domain/trips/applyUserEdit';
import { UserError } from '../../domain/UserError';
import { getCurrentInstant } from '../currentTime';
import { cancelReminders } from './cancelReminders';

/** Applies the user's edit to each of `tripIds` in one write. */
export async function editTrips(
  core: Core,
  tripIds: readonly string[],
  getEdit: (trip: Trip) => TripEdit,
): Promise<TripChange> {
  const updatedAt = getCurrentInstant(core.services.clock);
  const change = await core.database.trips.replaceTrips(tripIds, (trips) => {
    assertEditable(trips, tripIds);
    return trips.map((trip) => applyUserEdit(trip, getEdit(trip), updatedAt));
  });
  await cancelReminders(core, change);
  return change;
}

/** Throws if one of `expectedIds` was deleted, or the tracker has reopened it for another leg. */
export function assertEditable(trips: readonly Trip[], expectedIds: readonly string[]): void {
  if (trips.length < expectedIds.length) throw new UserError('This trip is no longer in your log.');
  if (trips.some((trip) => trip.status === 'recording')) {
    throw new UserError('This trip is recording again. Try again after you park.');
  }
}
