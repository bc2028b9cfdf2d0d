// A backup is a SQLite snapshot of the database with a manifest. docs/data-and-privacy.md describes it.
import { z } from 'zod';
import { type CollectionDefinition, COLLECTIONS } from '../database/collections';
import type { RecordTables, StoredRow } from '../database/snapshots/RecordTables';
import type { ProgressListener } from '../domain/processInBatches';
import { instantSchema } from '../domain/records/fieldSchemas';
import type { CryptoProvider } from '../services/CryptoProvider';

/** `MILE` in ASCII. */
export const BACKUP_APPLICATION_ID = 0x4d494c45;
export const BACKUP_FILE_EXTENSION = '.mileagebackup';

const BACKUP_COLLECTIONS: readonly CollectionDefinition<unknown>[] = [
  COLLECTIONS.settings,
  COLLECTIONS.purposes,
  COLLECTIONS.ratePeriods,
  COLLECTIONS.namedLocations,
  COLLECTIONS.vehicles,
  COLLECTIONS.spotLabels,
  COLLECTIONS.trips,
  COLLECTIONS.routes,
];

export const backupManifestSchema = z.object({
  createdAt: instantSchema,
  /** The backup lacks no drive that ended by this time: `createdAt`, or the start of a live drive. */
  completeUntil: instantSchema,
  checksum: z.string(),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;

interface ChecksumOptions {
  crypto: CryptoProvider;
  times: Omit<BackupManifest, 'checksum'>;
  /** Receives each row, so that a caller can validate it in the same pass. */
  onRow?: (collection: CollectionDefinition<unknown>, row: StoredRow) => void;
  onProgress?: ProgressListener;
}

/** Returns a SHA-256 chain over `times` and every row. SQLite does not detect a changed digit. */
export async function computeChecksum(
  tables: RecordTables,
  { crypto, times, onRow, onProgress }: ChecksumOptions,
): Promise<string> {
  let totalRowCount = 0;
  for (const collection of BACKUP_COLLECTIONS) totalRowCount += await tables.countRows(collection);

  let checksum = `${times.createdAt} ${times.completeUntil}`;
  let hashedRowCount = 0;
  for (const collection of BACKUP_COLLECTIONS) {
    await tables.scanRows(collection, async (rows) => {
      for (const row of rows) onRow?.(collection, row);
      checksum = await crypto.computeSha256([checksum, ...rows.map((row) => row.data)].join('\n'));
      hashedRowCount += rows.length;
      if (rows.length > 0) onProgress?.(hashedRowCount / totalRowCount);
    });
  }
  return checksum;
}
