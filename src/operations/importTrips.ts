import type { Core } from '../app/Core';
import type { ProgressListener } from '../domain/processInBatches';
import type { Classification, Trip } from '../domain/trip';
import type { ImportPreview } from './previewImport';
import { visitTripMonths } from './visitTripMonths';

/**
 * Stores all of `preview` or none of it. `classification`, the user's answer for a file that has
 * none, applies to the unclassified trips; null leaves them unclassified.
 */
export async function importTrips(
  { database }: Core,
  preview: ImportPreview,
  classification: Classification | null,
  onProgress?: ProgressListener,
): Promise<void> {
  const { newPurposes, newVehicles } = preview;
  const trips = preview.trips.map((trip): Trip =>
    classification && trip.status === 'unclassified'
      ? { ...trip, status: classification, classifiedBy: 'user' }
      : trip,
  );
  try {
    await database.purposes.saveItems(newPurposes);
    await database.vehicles.saveItems(newVehicles);
    await database.trips.insertTrips(trips, onProgress);
  } catch (error) {
    await database.vehicles.deleteItems(newVehicles.map(({ id }) => id));
    await database.purposes.deleteItems(newPurposes.map(({ id }) => id));
    throw error;
  }
}

/** Deletes what importing `preview` added, except what other trips have come to depend on. */
export async function undoImport(core: Core, preview: ImportPreview): Promise<void> {
  const importedLegIds = new Set(preview.trips.flatMap((trip) => trip.legs.map(({ id }) => id)));
  const isMergedWithOtherTrip = (trip: Trip) => trip.legs.some(({ id }) => !importedLegIds.has(id));
  await core.database.trips.replaceTrips(
    preview.trips.map(({ id }) => id),
    (trips) => trips.filter(isMergedWithOtherTrip),
  );
  await deleteUnusedItems(core, preview);
  await core.database.purgeDeletedRecords();
}

async function deleteUnusedItems(core: Core, preview: ImportPreview): Promise<void> {
  const { newPurposes, newVehicles } = preview;
  if (newPurposes.length === 0 && newVehicles.length === 0) return;
  const usedIds = new Set([core.settingsStore.settings.defaultVehicleId]);
  await visitTripMonths(core, {}, (trips) => {
    for (const { purposeId, vehicleId } of trips) usedIds.add(purposeId).add(vehicleId);
    return 'continue';
  });
  const getUnusedIds = (items: readonly { id: string }[]) =>
    items.map(({ id }) => id).filter((id) => !usedIds.has(id));
  await core.database.vehicles.deleteItems(getUnusedIds(newVehicles));
  await core.database.purposes.deleteItems(getUnusedIds(newPurposes));
}
