export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** A database file beside the app's own, and like it excluded from cloud backup. */
export type SnapshotName = 'backup' | 'restore' | 'undo-a' | 'undo-b';

export interface Sqlite {
  /** Opens the app's database file, and creates it at the first launch. */
  openConnection(): Promise<SqliteConnection>;
  /** Returns the file name to pass to `VACUUM INTO` and `ATTACH`: a path, not a URI. */
  getSnapshotPath(name: SnapshotName): string;
  /** Copies the file at `sourceUri` to the snapshot `name`, which does not exist. */
  importSnapshot(sourceUri: string, name: SnapshotName): Promise<void>;
  /** Moves the snapshot over `fileName` in the export directory, and resolves to its URI. */
  exportSnapshot(name: SnapshotName, fileName: string): Promise<string>;
  /** Deletes the snapshot and its `-journal` file. Resolves if they do not exist. */
  deleteSnapshot(name: SnapshotName): Promise<void>;
}
