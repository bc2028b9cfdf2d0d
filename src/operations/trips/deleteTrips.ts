import type { Core } from '../../app/Core';
import { cancelReminders } from './cancelReminders';
import { assertEditable } from './editTrips';

/** Deletes `tripIds` with their routes, and erases them from the database file. */
export async function deleteTrips(core: Core, tripIds: readonly string[]): Promise<void> {
  const { database } = core;
  const change = await database.trips.replaceTrips(tripIds, (trips) => {
    assertEditable(trips, tripIds);
    return [];
  });
  await cancelReminders(core, change);
  await database.routes.deleteRoutes(
    change.previousTrips.flatMap((trip) => trip.legs.map((leg) => leg.id)),
  );
  await database.purgeDeletedRecords();
}
