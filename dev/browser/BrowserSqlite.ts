import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import type { SnapshotName, Sqlite, SqliteConnection, SqlValue } from '../../src/services/Sqlite';
import type { BrowserFileStore } from './BrowserFileStore';

const DATABASE_NAME = 'mileage.db';

/** expo-sqlite's WebAssembly build. Its files persist across reloads, and one tab can open them. */
export class BrowserSqlite implements Sqlite {
  /** Runs before each statement. A script throws from it to simulate a full disk. */
  onStatement: ((sql: string) => void | Promise<void>) | null = null;
  runningStatementCount = 0;
  private readonly files: BrowserFileStore;

  constructor(files: BrowserFileStore) {
    this.files = files;
  }

  async openConnection(): Promise<SqliteConnection> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
      execAsync: (sql) => this.runStatement(sql, () => database.execAsync(sql)),
      runAsync: (sql, parameters) =>
        this.runStatement(sql, () => database.runAsync(sql, parameters)),
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        this.runStatement(sql, () => database.getAllAsync<Row>(sql, parameters)),
      closeAsync: () => database.closeAsync(),
    };
  }

  getSnapshotPath(name: SnapshotName): string {
    return `${name}.db`;
  }

  async importSnapshot(sourceUri: string, name: SnapshotName): Promise<void> {
    const sourceDatabase = await deserializeDatabaseAsync(await this.files.readBytes(sourceUri));
    const destDatabase = await openDatabaseAsync(this.getSnapshotPath(name));
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await sourceDatabase.closeAsync();
      await destDatabase.closeAsync();
    }
  }

  async exportSnapshot(name: SnapshotName, fileName: string): Promise<string> {
    const database = await openDatabaseAsync(this.getSnapshotPath(name));
    const bytes = await database.serializeAsync().finally(() => database.closeAsync());
    await this.deleteSnapshot(name);
    return this.files.addFile(new File([new Uint8Array(bytes)], fileName));
  }

  deleteSnapshot(name: SnapshotName): Promise<void> {
    return deleteDatabaseAsync(this.getSnapshotPath(name));
  }

  deleteDatabase(): Promise<void> {
    return deleteDatabaseAsync(DATABASE_NAME);
  }

  private async runStatement<Result>(sql: string, run: () => Promise<Result>): Promise<Result> {
    await this.onStatement?.(sql);
    this.runningStatementCount += 1;
    try {
      return await run();
    } finally {
      this.runningStatementCount -= 1;
    }
  }
}
