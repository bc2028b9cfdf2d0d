import { copyFile, rm } from 'node:fs/promises';
import { DatabaseSync } from 'node:sqlite';
import type { FileStore } from '../../src/services/FileStore';
import type { SnapshotName, Sqlite, SqliteConnection, SqlValue } from '../../src/services/Sqlite';

/** Real SQLite through `node:sqlite`, behind the asynchronous interface of expo-sqlite. */
export class NodeSqlite implements Sqlite {
  readonly databasePath: string;
  /** Runs before each statement. A test throws from it to simulate a full disk or a kill. */
  onStatement: ((sql: string, parameters: SqlValue[]) => void) | null = null;
  private readonly files: FileStore;

  constructor(databasePath: string, files: FileStore) {
    this.databasePath = databasePath;
    this.files = files;
  }

  openConnection(): Promise<SqliteConnection> {
    const database = new DatabaseSync(this.databasePath);
    return Promise.resolve({
      execAsync: (sql) =>
        this.runStatement(sql, [], () => {
          database.exec(sql);
        }),
      runAsync: (sql, parameters) =>
        this.runStatement(sql, parameters, () => database.prepare(sql).run(...parameters)),
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        this.runStatement(sql, parameters, () => database.prepare(sql).all(...parameters) as Row[]),
      closeAsync: () => {
        database.close();
        return Promise.resolve();
      },
    });
  }

  getSnapshotPath(name: SnapshotName): string {
    return `${this.databasePath}.${name}`;
  }

  importSnapshot(sourceUri: string, name: SnapshotName): Promise<void> {
    return copyFile(sourceUri, this.getSnapshotPath(name));
  }

  exportSnapshot(name: SnapshotName, fileName: string): Promise<string> {
    return this.files.moveFile(this.getSnapshotPath(name), fileName);
  }

  async deleteSnapshot(name: SnapshotName): Promise<void> {
    await rm(this.getSnapshotPath(name), { force: true });
    await rm(`${this.getSnapshotPath(name)}-journal`, { force: true });
  }

  private runStatement<Result>(
    sql: string,
    parameters: SqlValue[],
    run: () => Result,
  ): Promise<Result> {
    return new Promise((resolve) => {
      this.onStatement?.(sql, parameters);
      resolve(run());
    });
  }
}
