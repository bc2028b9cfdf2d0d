import { Mutex } from 'async-mutex';
import type { Logger } from '../../services/Logger';
import type { CoreServices } from '../../services/Services';
import type { SnapshotName, Sqlite, SqliteConnection } from '../../services/Sqlite';
import { COLLECTIONS } from '../collections';
import type { RxClient } from '../RxClient';
import { RecordTables } from './RecordTables';
import { Snapshot } from './Snapshot';

const SNAPSHOT_NAMES: readonly SnapshotName[] = ['backup', 'restore', 'undo-a', 'undo-b'];

/** The operations on the database file and its snapshots that span collections. */
export class DatabaseFiles {
  /** The app's own tables. Write to them only inside `runTransaction`. */
  readonly mainTables: RecordTables;
  private readonly connection: SqliteConnection;
  private readonly client: RxClient;
  private readonly sqlite: Sqlite;
  private readonly logger: Logger;
  private readonly mutex = new Mutex();
  private readonly existingNames = new Set<SnapshotName>();

  constructor(connection: SqliteConnection, client: RxClient, { sqlite, logger }: CoreServices) {
    this.mainTables = new RecordTables(connection, 'main');
    this.connection = connection;
    this.client = client;
    this.sqlite = sqlite;
    this.logger = logger;
  }

  /**
   * Serializes the tasks that attach a snapshot or open a transaction. The lock order is this, the
   * tracker, `blockWrites`.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task);
  }

  /** Queues every repository write until `task` settles, so `task` must not await one. */
  blockWrites<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.client.runExclusive(task);
  }

  hasSnapshot(name: SnapshotName): boolean {
    return this.existingNames.has(name);
  }

  /** Copies the database without deleted records or tracker state. Call it inside `blockWrites`. */
  async createSnapshot(name: SnapshotName): Promise<void> {
    await this.deleteSnapshot(name);
    await this.client.deleteTombstones();
    await this.connection.runAsync('VACUUM main INTO ?', [this.sqlite.getSnapshotPath(name)]);
    await this.openSnapshot(name, async (snapshot) => {
      await snapshot.deleteAllRows(COLLECTIONS.trackerState);
      await snapshot.deleteAllRows(COLLECTIONS.pointChunks);
    });
    this.existingNames.add(name);
  }

  async importSnapshot(sourceUri: string, name: SnapshotName): Promise<void> {
    await this.deleteSnapshot(name);
    await this.sqlite.importSnapshot(sourceUri, name);
    this.existingNames.add(name);
  }

  /** Attaches the snapshot for the duration of `task`. */
  async openSnapshot<Result>(
    name: SnapshotName,
    task: (snapshot: Snapshot) => Promise<Result>,
  ): Promise<Result> {
    await this.connection.runAsync(`ATTACH ? AS "${name}"`, [this.sqlite.getSnapshotPath(name)]);
    try {
      return await task(new Snapshot(this.connection, name));
    } finally {
      await this.connection.execAsync(`DETACH "${name}"`);
    }
  }

  async deleteSnapshot(name: SnapshotName): Promise<void> {
    this.existingNames.delete(name);
    await this.sqlite.deleteSnapshot(name);
  }

  async deleteAllSnapshots(): Promise<void> {
    for (const name of SNAPSHOT_NAMES) await this.deleteSnapshot(name);
  }

  /**
   * Commits all of `task`'s writes to `mainTables` or none. Repository reads wait for the outcome,
   * so `task` must not await one. Call it inside `blockWrites`.
   */
  runTransaction(task: () => Promise<void>): Promise<void> {
    return this.client.runWhileClosed(async () => {
      await this.connection.execAsync('BEGIN');
      try {
        await task();
        await this.connection.execAsync('COMMIT');
      } catch (error) {
        // After a full disk SQLite may have rolled back already, and then rejects the statement.
        await this.connection.execAsync('ROLLBACK').catch((rollbackError: unknown) => {
          this.logger.logError('ROLLBACK failed', rollbackError);
        });
        throw error;
      }
    });
  }

  /** Returns free pages to the file system and empties the WAL. */
  async compactDatabase(): Promise<void> {
    // `VACUUM` can fail on a full disk, so a checkpoint overwrites the deleted pages first.
    await this.checkpointWal();
    await this.connection.execAsync('VACUUM main');
    await this.checkpointWal();
  }

  /** Writes the WAL's pages over their old versions in the database file, and empties the WAL. */
  checkpointWal(): Promise<void> {
    return this.connection.execAsync('PRAGMA main.wal_checkpoint(TRUNCATE)');
  }
}
