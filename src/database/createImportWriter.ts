import { COLLECTIONS } from './collections';
import type { ImportWriter, Repositories } from './Database';
import type { DatabaseFiles } from './snapshots/DatabaseFiles';
import { waitForObservers } from './waitForObservers';

export function createImportWriter(files: DatabaseFiles, repositories: Repositories): ImportWriter {
  const { mainTables } = files;

  async function commitWrites(writeTables: () => Promise<void>): Promise<void> {
    await files.runExclusive(() => files.blockWrites(() => files.runTransaction(writeTables)));
    await waitForObservers(repositories);
  }

  return {
    saveImport: ({ trips, purposes, vehicles }, onProgress) =>
      commitWrites(async () => {
        await mainTables.saveRecords(COLLECTIONS.purposes, purposes);
        await mainTables.saveRecords(COLLECTIONS.vehicles, vehicles);
        await mainTables.saveRecords(COLLECTIONS.trips, trips, onProgress);
      }),

    deleteImport: ({ tripIds, purposeIds, vehicleIds }) =>
      commitWrites(async () => {
        await mainTables.deleteRows(COLLECTIONS.trips, tripIds);
        await mainTables.deleteRows(COLLECTIONS.vehicles, vehicleIds);
        await mainTables.deleteRows(COLLECTIONS.purposes, purposeIds);
      }),
  };
}
