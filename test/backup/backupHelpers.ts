import { copyFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createBackup } from '../../src/backup/createBackup';
import { previewRestore } from '../../src/backup/previewRestore';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { buildTrip } from '../helpers/buildTrip';
import {
  closeTestCore,
  createCoreWithData,
  createTemporaryDirectory,
} from '../helpers/createTestCore';

/** A date after the test clock, and so after each backup. */
export const LATER_DATE = '2026-03-11';

export const BACKUP_TRIP = buildTrip({ id: 'backup', date: '2026-03-01' });
export const EARLIER_TRIP = buildTrip({ id: 'earlier', date: '2026-03-02' });
export const LATER_TRIP = buildTrip({ id: 'later', date: LATER_DATE });

export function buildRoute(trip) {
  return {
    id: trip.legs[0].id,
    points: [
      [33.15, -96.82],
      [33.21, -96.68],
    ],
  };
}

/** Backs up `core`, and returns the path of a copy outside the app's directories. */
export async function saveBackup(core) {
  const { uri } = await createBackup(core);
  const path = join(createTemporaryDirectory(), basename(uri));
  copyFileSync(uri, path);
  return path;
}

/** Returns the path of a backup of `data` from another phone. No core may be open. */
export async function createBackupFile(data) {
  const { core } = await createCoreWithData(data);
  const path = await saveBackup(core);
  await closeTestCore(core);
  return path;
}

export function previewFile(core, path, onProgress = undefined) {
  return previewRestore(
    core,
    { uri: path, name: basename(path), sizeBytes: statSync(path).size },
    onProgress,
  );
}

export async function restoreFile(core, path) {
  await restoreBackup(core, await previewFile(core, path));
}
