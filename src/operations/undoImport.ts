import type { Core } from '../app/Core';
import type { Trip } from '../domain/trip';
import { getImportedLegTripId } from '../import/identifyRecords';
import type { ImportResult } from './importTrips';
import { visitTripMonths } from './visitTripMonths';

/** Deletes what an import added, except what other trips have come to depend on since. */
export async function undoImport(core: Core, result: ImportResult): Promise<void> {
  const importedIds = new Set(result.tripIds);
  const isMergedWithOtherTrip = (trip: Trip) =>
    trip.legs.some((leg) => !importedIds.has(getImportedLegTripId(leg.id)));
  await core.database.trips.replaceTrips(result.tripIds, (trips) =>
    trips.filter(isMergedWithOtherTrip),
  );
  await deleteUnusedItems(core, result);
  await core.database.purgeDeletedRecords();
}

async function deleteUnusedItems(
  core: Core,
  { purposeIds, vehicleIds }: ImportResult,
): Promise<void> {
  if (purposeIds.length === 0 && vehicleIds.length === 0) return;
  const usedIds = new Set([core.settingsStore.settings.defaultVehicleId]);
  await visitTripMonths(core, {}, (trips) => {
    for (const { purposeId, vehicleId } of trips) usedIds.add(purposeId).add(vehicleId);
    return 'continue';
  });
  await core.database.vehicles.deleteItems(vehicleIds.filter((id) => !usedIds.has(id)));
  await core.database.purposes.deleteItems(purposeIds.filter((id) => !usedIds.has(id)));
}
