import type { Core } from '../../app/Core';
import type { ImportedIds } from '../../database/Database';
import { getImportedLegTripId } from '../../import/identifyRecords';
import { visitTripMonths } from '../lists/visitTripMonths';

/**
 * Atomically deletes the trips whose legs all came from an import, however they were merged or
 * split since, and the purposes and vehicles of the import that nothing else refers to.
 */
export async function undoImport(core: Core, importedIds: ImportedIds): Promise<void> {
  const { database, settingsStore } = core;
  const importedTripIds = new Set(importedIds.tripIds);
  const referencedIds = new Set([
    settingsStore.settings.defaultVehicleId,
    ...settingsStore.namedLocations.map((location) => location.defaultPurposeId),
  ]);
  const tripIds: string[] = [];
  await visitTripMonths(core, {}, (trips) => {
    for (const { id, legs, purposeId, vehicleId } of trips) {
      if (legs.every((leg) => importedTripIds.has(getImportedLegTripId(leg.id)))) tripIds.push(id);
      else referencedIds.add(purposeId).add(vehicleId);
    }
    return 'continue';
  });
  await database.deleteImport({
    tripIds,
    purposeIds: importedIds.purposeIds.filter((id) => !referencedIds.has(id)),
    vehicleIds: importedIds.vehicleIds.filter((id) => !referencedIds.has(id)),
  });
  await database.purgeDeletedRecords();
}
