import { Subject } from 'rxjs';
import { BUNDLED_RATE_PERIODS, selectRateUpdates } from '../domain/bundledRates';
import { BUILT_IN_PURPOSES } from '../domain/purpose';
import type { CoreServices } from '../services/Services';
import { COLLECTIONS } from './collections';
import type { Database, Repositories } from './Database';
import { createRepositories } from './repositories/createRepositories';
import { RxClient, type Storage } from './RxClient';
import { serializeConnection } from './serializeConnection';
import { DatabaseFiles } from './snapshots/DatabaseFiles';
import { createSqliteStorage } from './storage/createSqliteStorage';

// A trip is about 1.5 kB, which would leave 30% of each default 4 kB page empty.
// `temp_store` keeps sorted and staged rows out of temporary files, which `secure_delete` skips.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY`;

async function seedDatabase({ purposes, ratePeriods }: Repositories): Promise<void> {
  const storedIds = new Set((await purposes.findAll()).map(({ id }) => id));
  await purposes.saveItems(BUILT_IN_PURPOSES.filter(({ id }) => !storedIds.has(id)));
  await ratePeriods.saveItems(selectRateUpdates(await ratePeriods.findAll(), BUNDLED_RATE_PERIODS));
}

/**
 * Opens the database and stores the built-in purposes and rates that it lacks. After a failure
 * nothing stays open, so the call can be repeated. RxDB allows one open database per process.
 * `storage` replaces the indexed SQLite storage behind the repositories.
 */
export async function openDatabase(services: CoreServices, storage?: Storage): Promise<Database> {
  const connection = serializeConnection(await services.sqlite.openConnection());
  let openClient: RxClient | undefined;

  async function closeDatabase(): Promise<void> {
    try {
      await openClient?.close();
    } finally {
      await connection.closeAsync();
    }
  }

  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    const stagingProgress = new Subject<number>();
    const indexedStorage = createSqliteStorage(connection, (fraction) => {
      stagingProgress.next(fraction);
    });
    const client = await RxClient.open(storage ?? indexedStorage, services.crypto);
    openClient = client;
    const repositories = createRepositories(client, stagingProgress);
    await seedDatabase(repositories);
    const files = new DatabaseFiles(connection, client, services);
    await files.deleteAllSnapshots();
    return {
      ...repositories,
      files,
      eraseTrips: (ids) =>
        client.runExclusive(() =>
          client.runWhileClosed(() => files.mainTables.deleteRows(COLLECTIONS.trips, ids)),
        ),
      purgeDeletedRecords: () =>
        client.runExclusive(async () => {
          await client.deleteTombstones();
          await connection.execAsync('PRAGMA main.wal_checkpoint(TRUNCATE)');
        }),
      close: closeDatabase,
    };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
