import { BUNDLED_RATE_PERIODS, selectRateUpdates } from '../domain/money/bundledRates';
import { BUILT_IN_PURPOSES } from '../domain/records/purpose';
import type { CoreServices } from '../services/Services';
import { createImportWriter } from './createImportWriter';
import type { Database, Repositories } from './Database';
import { ensureFormatVersion } from './formatVersion';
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
    await ensureFormatVersion(connection);
    const client = await RxClient.open(storage ?? createSqliteStorage(connection), services.crypto);
    openClient = client;
    const repositories = createRepositories(client);
    await seedDatabase(repositories);
    const files = new DatabaseFiles(connection, client, services);
    await files.deleteAllSnapshots();
    // `deleteAllData` resets `onboarded`. A kill before its checkpoint leaves the deleted pages.
    if (!(await repositories.settings.getSettings()).onboarded) await files.checkpointWal();
    return {
      ...repositories,
      ...createImportWriter(files, repositories),
      files,
      purgeDeletedRecords: () =>
        client.runExclusive(async () => {
          await client.deleteTombstones();
          await files.checkpointWal();
        }),
      close: closeDatabase,
    };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
