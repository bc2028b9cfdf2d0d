import type { Core } from '../app/Core';
import type { DateRange } from '../domain/localDate';
import type { ProgressListener } from '../domain/processInBatches';
import type { Classification, Trip } from '../domain/trip';
import { classifyTotals, type ImportTotals } from '../import/summarizeImport';
import type { ImportPreview } from './previewImport';

/** What an import added. It holds ids only, so that the trips can be freed before an undo. */
export interface ImportResult {
  tripIds: string[];
  purposeIds: string[];
  vehicleIds: string[];
  totals: ImportTotals;
  range: DateRange | null;
}

/**
 * Stores all of `preview` or none of it. `classification`, the user's answer for a file that has
 * none, applies to the unclassified trips; null leaves them unclassified.
 */
export async function importTrips(
  { database }: Core,
  preview: ImportPreview,
  classification: Classification | null,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const { newPurposes, newVehicles, range } = preview;
  const purposeIds = newPurposes.map(({ id }) => id);
  const vehicleIds = newVehicles.map(({ id }) => id);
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
    await database.vehicles.deleteItems(vehicleIds);
    await database.purposes.deleteItems(purposeIds);
    throw error;
  }
  const totals = classifyTotals(preview.totals, classification);
  return { tripIds: trips.map(({ id }) => id), purposeIds, vehicleIds, totals, range };
}
