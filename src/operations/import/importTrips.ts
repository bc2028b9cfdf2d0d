import type { Core } from '../../app/Core';
import type { ImportedIds } from '../../database/Database';
import type { DateRange } from '../../domain/dates/localDate';
import type { ProgressListener } from '../../domain/processInBatches';
import type { Classification, Trip } from '../../domain/records/trip';
import { classifyTotals, type ImportTotals } from '../../import/summarizeImport';
import type { ImportPreview } from './previewImport';

/** What an import added. It holds ids only, so that the trips can be freed before an undo. */
export interface ImportResult extends ImportedIds {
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
  const { newPurposes: purposes, newVehicles: vehicles, range } = preview;
  const trips = preview.trips.map((trip): Trip =>
    classification && trip.status === 'unclassified'
      ? { ...trip, status: classification, classifiedBy: 'user' }
      : trip,
  );
  await database.saveImport({ trips, purposes, vehicles }, onProgress);
  return {
    tripIds: trips.map(({ id }) => id),
    purposeIds: purposes.map(({ id }) => id),
    vehicleIds: vehicles.map(({ id }) => id),
    totals: classifyTotals(preview.totals, classification),
    range,
  };
}
