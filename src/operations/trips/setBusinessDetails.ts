import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import { UserError } from '../../domain/UserError';
import { assertEditable, editTrips } from './editTrips';

export type BusinessDetails = { purposeId: string } | { clientName: string };

/** Sets `details` on `tripIds`. Unclassified trips become business; personal trips are skipped. */
export async function setBusinessDetails(
  core: Core,
  tripIds: readonly string[],
  details: BusinessDetails,
): Promise<TripChange> {
  const trips = await core.database.trips.findByIds(tripIds);
  assertEditable(trips, tripIds);
  const editedIds = trips.filter((trip) => trip.status !== 'personal').map((trip) => trip.id);
  if (editedIds.length === 0) {
    throw new UserError('Personal trips have no purpose or client. Mark them business first.');
  }
  return editTrips(core, editedIds, (trip) =>
    trip.status === 'unclassified' ? { ...details, status: 'business' } : details,
  );
}
