import type { Core } from '../app/Core';
import { processInBatches } from '../domain/processInBatches';
import { getImportedLegTripId } from '../import/identifyRecords';
import type { ImportResult } from './importTrips';
import { visitTripMonths } from './visitTripMonths';

/** Deletes what an import added, except what other trips have come to depend on since. */
export async function undoImport(core: Core, result: ImportResult): Promise<void> {
  await core.database.eraseTrips(await findUnmergedIds(core, result.tripIds));
  await deleteUnusedItems(core, result);
  await core.database.purgeDeletedRecords();
}

/** Resolves to `tripIds` without the trips that have gained a leg from outside the import. */
async function findUnmergedIds({ database }: Core, tripIds: readonly string[]): Promise<string[]> {
  const importedIds = new Set(tripIds);
  const unmergedIds: string[] = [];
  await processInBatches(tripIds, async (batchIds) => {
    for (const { id, legs } of await database.trips.findByIds(batchIds)) {
      if (legs.every((leg) => importedIds.has(getImportedLegTripId(leg.id)))) unmergedIds.push(id);
    }
  });
  return unmergedIds;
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
