import { z } from 'zod';
import {
  type CollectionDefinition,
  COLLECTIONS,
  createDocument,
  type RecordDocument,
} from '../database/collections';
import type { DatabaseFiles } from '../database/snapshots/DatabaseFiles';
import type { StoredRow } from '../database/snapshots/RecordTables';
import type { Snapshot } from '../database/snapshots/Snapshot';
import type { ProgressListener } from '../domain/processInBatches';
import type { Trip } from '../domain/records/trip';
import type { CryptoProvider } from '../services/CryptoProvider';
import { type BackupManifest, backupManifestSchema, computeChecksum } from './backupFormat';
import { InvalidBackupError } from './InvalidBackupError';
import { summarizeTrip, type TripSummary } from './tripSummary';

/** SQLite's messages for a corrupt file. Other errors, such as a full disk, must not match. */
const SQLITE_CORRUPTION_PATTERN =
  /malformed|not a database|unsupported file format|unable to open database:|text encoding|no such (table|column)|unknown function|JSON path/;

const rxMetadataSchema = z.object({
  _deleted: z.literal(false),
  _rev: z.string().regex(/^\d+-/),
  _meta: z.object({ lwt: z.number() }),
});

export interface ValidatedBackup {
  manifest: BackupManifest;
  trips: TripSummary[];
}

/** Returns the record of `row`. Throws if it is invalid, or if the row's keys contradict it. */
function parseRow<Item>(collection: CollectionDefinition<Item>, row: StoredRow): Item {
  const document = JSON.parse(row.data) as RecordDocument<Item>;
  rxMetadataSchema.parse(document);
  const { record, ...keys } = createDocument(collection, document.record);
  if (keys.id !== row.id || Object.keys(keys).some((field) => document[field] !== keys[field])) {
    throw new InvalidBackupError('corrupt');
  }
  return record;
}

function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof z.ZodError ||
    error instanceof SyntaxError ||
    SQLITE_CORRUPTION_PATTERN.test(String(error))
  );
}

async function readSnapshot(
  snapshot: Snapshot,
  crypto: CryptoProvider,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup> {
  if (!(await snapshot.checkIntegrity())) throw new InvalidBackupError('corrupt');
  const manifest = backupManifestSchema.parse(await snapshot.readManifest());
  const trips: TripSummary[] = [];
  const onRow = (collection: CollectionDefinition<unknown>, row: StoredRow) => {
    const record = parseRow(collection, row);
    if (collection === COLLECTIONS.trips) trips.push(summarizeTrip(record as Trip));
  };
  const checksum = await computeChecksum(snapshot, { crypto, times: manifest, onRow, onProgress });
  if (checksum !== manifest.checksum) throw new InvalidBackupError('corrupt');
  return { manifest, trips };
}

/**
 * Checks every page, every record and the checksum of the `restore` snapshot. Rejects with an
 * `InvalidBackupError` if it is damaged.
 */
export async function validateSnapshot(
  files: DatabaseFiles,
  crypto: CryptoProvider,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup> {
  try {
    return await files.openSnapshot('restore', (snapshot) =>
      readSnapshot(snapshot, crypto, onProgress),
    );
  } catch (error) {
    throw isCorruptionError(error) ? new InvalidBackupError('corrupt', { cause: error }) : error;
  }
}
