import { z } from 'zod';
import type { Core } from '../app/Core';
import { COLLECTIONS } from '../database/collections';
import type { Database } from '../database/Database';
import type { Snapshot } from '../database/snapshots/Snapshot';
import type { ProgressListener } from '../domain/processInBatches';
import { UserError } from '../domain/UserError';
import { applySnapshot } from './applySnapshot';
import { backupManifestSchema } from './backupFormat';
import type { RestorePreview } from './previewRestore';
import { replaceData } from './replaceData';
import { selectTripsForRestore, selectTripsForUndo } from './selectTrips';
import { collectLegIds, summarizeTrip } from './tripSummary';

const EXPIRED_PREVIEW_MESSAGE = 'This backup is no longer open. Choose the file again.';

const undoManifestSchema = z.object({ restoredLegIds: z.array(z.string()) });

/** Restores alternate between two snapshots, so that one that fails keeps the previous Undo. */
function findUndoName({ files }: Database) {
  return (['undo-a', 'undo-b'] as const).find((name) => files.hasSnapshot(name));
}

async function applyBackup(
  database: Database,
  snapshot: Snapshot,
  { backup }: RestorePreview,
  onProgress?: ProgressListener,
): Promise<void> {
  const { files } = database;
  const manifest = backupManifestSchema.parse(await snapshot.readManifest());
  if (manifest.checksum !== backup.manifest.checksum) throw new UserError(EXPIRED_PREVIEW_MESSAGE);

  // The tracker can have stored trips since the preview.
  const phoneTrips = await files.mainTables.mapRecords(COLLECTIONS.trips, summarizeTrip);
  const selection = selectTripsForRestore(phoneTrips, backup.trips, manifest.completeUntil);
  const previousUndoName = findUndoName(database);
  const undoName = previousUndoName === 'undo-a' ? 'undo-b' : 'undo-a';
  try {
    await files.createSnapshot(undoName);
    await files.openSnapshot(undoName, (undoSnapshot) =>
      undoSnapshot.writeManifest({ restoredLegIds: collectLegIds(selection.copiedTrips) }),
    );
    const settingsChanges = { lastBackupAt: manifest.createdAt };
    await applySnapshot(database, snapshot, { ...selection, settingsChanges, onProgress });
  } catch (error) {
    await files.deleteSnapshot(undoName);
    throw error;
  }
  if (previousUndoName) await files.deleteSnapshot(previousUndoName);
}

/** Atomically replaces this phone's data with the backup of `preview`, keeping its later trips. */
export function restoreBackup(
  core: Core,
  preview: RestorePreview,
  onProgress?: ProgressListener,
): Promise<void> {
  const { files } = core.database;
  return replaceData(core, async () => {
    if (!files.hasSnapshot('restore')) throw new UserError(EXPIRED_PREVIEW_MESSAGE);
    await files.openSnapshot('restore', (snapshot) =>
      applyBackup(core.database, snapshot, preview, onProgress),
    );
    await files.deleteSnapshot('restore');
  });
}

/** Returns true from a restore until its undo, a wipe or the next launch. */
export function canUndoRestore(core: Core): boolean {
  return findUndoName(core.database) !== undefined;
}

/** Atomically returns to the data from before the last restore, keeping the trips added since. */
export function undoRestore(core: Core, onProgress?: ProgressListener): Promise<void> {
  const { files } = core.database;
  return replaceData(core, async () => {
    const undoName = findUndoName(core.database);
    if (!undoName) throw new UserError('There is no restore to undo.');
    await files.openSnapshot(undoName, async (snapshot) => {
      const { restoredLegIds } = undoManifestSchema.parse(await snapshot.readManifest());
      const selection = selectTripsForUndo(
        await files.mainTables.mapRecords(COLLECTIONS.trips, summarizeTrip),
        await snapshot.mapRecords(COLLECTIONS.trips, summarizeTrip),
        new Set(restoredLegIds),
      );
      await applySnapshot(core.database, snapshot, { ...selection, onProgress });
    });
    await files.deleteSnapshot(undoName);
  });
}
