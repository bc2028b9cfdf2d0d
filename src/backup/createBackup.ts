import type { Core } from '../app/Core';
import { COLLECTIONS } from '../database/collections';
import { convertToInstant, type Instant } from '../domain/dates/localDate';
import type { ProgressListener } from '../domain/processInBatches';
import type { Trip } from '../domain/records/trip';
import { getToday } from '../operations/currentTime';
import { BACKUP_APPLICATION_ID, BACKUP_FILE_EXTENSION, computeChecksum } from './backupFormat';

export interface BackupFile {
  uri: string;
  /** The file name without its extension. */
  title: string;
  createdAt: Instant;
}

/** Creates the `backup` snapshot, and returns what the tracker was doing at that moment. */
function captureDatabase({ database, services, tracker, trackerStore }: Core) {
  return tracker.runExclusive(() =>
    database.files.blockWrites(async () => {
      const timestamp = services.clock.getTimestamp();
      const times = {
        createdAt: convertToInstant(timestamp),
        completeUntil: convertToInstant(trackerStore.recording?.startedAt ?? timestamp),
      };
      const recordingTrips = await database.trips.findTrips({
        statuses: ['recording'],
        order: 'oldestFirst',
      });
      await database.files.createSnapshot('backup');
      return { times, recordingTrips };
    }),
  );
}

/** Writes a backup to the export directory. It does not set `lastBackupAt`. */
export function createBackup(core: Core, onProgress?: ProgressListener): Promise<BackupFile> {
  const { files } = core.database;
  const { clock, crypto, sqlite } = core.services;
  return files.runExclusive(async () => {
    try {
      const { times, recordingTrips } = await captureDatabase(core);
      await files.openSnapshot('backup', async (snapshot) => {
        // No tracker would finish these trips after a restore on another phone.
        await snapshot.saveRecords(
          COLLECTIONS.trips,
          recordingTrips.map((trip): Trip => ({ ...trip, status: 'unclassified' })),
        );
        const checksum = await computeChecksum(snapshot, { crypto, times, onProgress });
        await snapshot.writeManifest({ ...times, checksum });
        await snapshot.writeApplicationId(BACKUP_APPLICATION_ID);
      });
      const title = `Mileage Backup ${getToday(clock)}`;
      const uri = await sqlite.exportSnapshot('backup', title + BACKUP_FILE_EXTENSION);
      return { uri, title, createdAt: times.createdAt };
    } finally {
      await files.deleteSnapshot('backup');
    }
  });
}
