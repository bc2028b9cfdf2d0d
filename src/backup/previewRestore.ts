import type { Core } from '../app/Core';
import { COLLECTIONS } from '../database/collections';
import { getEnclosingRange } from '../domain/dates/enclosingRange';
import type { DateRange } from '../domain/dates/localDate';
import type { ProgressListener } from '../domain/processInBatches';
import type { PickedFile } from '../services/FileStore';
import { selectTripsForRestore } from './selectTrips';
import { summarizeTrip, type TripSummary } from './tripSummary';
import { TripVersionIndex } from './TripVersionIndex';
import { validateHeader } from './validateHeader';
import { type ValidatedBackup, validateSnapshot } from './validateSnapshot';

/** The counts are of visible trips. */
export interface RestorePreview {
  backup: ValidatedBackup;
  /** This phone's trips that stay, because they are later than the backup. */
  retainedTripCount: number;
  /** This phone's other trips. */
  replacedTripCount: number;
  /** The replaced trips that the backup has no version of. */
  removedTripCount: number;
  /** Null if no trip is removed. */
  removedRange: DateRange | null;
  /** The backup's trips that no retained trip supersedes. */
  copiedTripCount: number;
}

function createPreview(backup: ValidatedBackup, phoneTrips: TripSummary[]): RestorePreview {
  const selection = selectTripsForRestore(phoneTrips, backup.trips, backup.manifest.completeUntil);
  const retainedTrips = new Set(selection.retainedTrips);
  const retainedTripCount = selection.retainedTrips.filter(
    ({ status }) => status !== 'recording',
  ).length;
  const replacedTrips = phoneTrips.filter((trip) => !retainedTrips.has(trip));
  const backupIndex = new TripVersionIndex(backup.trips);
  const removedTrips = replacedTrips.filter((trip) => !backupIndex.hasVersion(trip));
  return {
    backup,
    retainedTripCount,
    replacedTripCount: replacedTrips.length,
    removedTripCount: removedTrips.length,
    removedRange: getEnclosingRange(removedTrips.map((trip) => trip.localDate)),
    copiedTripCount: selection.copiedTrips.length,
  };
}

/**
 * Validates a copy of `file`, and resolves to what restoring it would do. It changes no record.
 * The copy stays until `restoreBackup` succeeds, `discardPreview` or the next launch.
 */
export function previewRestore(
  { database, services }: Core,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  const { files } = database;
  return files.runExclusive(async () => {
    try {
      await validateHeader(services.files, file);
      await files.importSnapshot(file.uri, 'restore');
      const backup = await validateSnapshot(files, services.crypto, onProgress);
      const phoneTrips = await files.mainTables.mapRecords(COLLECTIONS.trips, summarizeTrip);
      return createPreview(backup, phoneTrips);
    } catch (error) {
      await files.deleteSnapshot('restore');
      throw error;
    }
  });
}

export function discardPreview({ database: { files } }: Core): Promise<void> {
  return files.runExclusive(() => files.deleteSnapshot('restore'));
}
