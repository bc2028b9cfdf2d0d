import { File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../services/Sqlite';
import { moveToExportDirectory } from './exportDirectory';

const DATABASE_FILE_NAME = 'mileage.db';

/** Returns a file in `defaultDatabaseDirectory`, which `plugins/withoutCloudBackup.ts` excludes. */
function getDatabaseFile(fileName: string): File {
  return new File(Paths.document, 'SQLite', fileName);
}

export const deviceSqlite: Sqlite = {
  openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME),

  getSnapshotPath: (name) => `${String(defaultDatabaseDirectory)}/${name}.db`,

  importSnapshot: (sourceUri, name) => new File(sourceUri).copy(getDatabaseFile(`${name}.db`)),

  exportSnapshot: (name, fileName) =>
    moveToExportDirectory(getDatabaseFile(`${name}.db`), fileName),

  deleteSnapshot(name) {
    for (const file of [getDatabaseFile(`${name}.db-journal`), getDatabaseFile(`${name}.db`)]) {
      if (file.exists) file.delete();
    }
    return Promise.resolve();
  },
};
