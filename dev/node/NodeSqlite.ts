import { DatabaseSync } from 'node:sqlite';
import type { Sqlite, SqliteConnection, SqlValue } from '../../src/services/Sqlite';

/** Real SQLite through `node:sqlite`, behind the asynchronous interface of expo-sqlite. */
export class NodeSqlite implements Sqlite {
  readonly databasePath: string;
  /** Runs before each statement. A test throws from it to simulate a full disk or a kill. */
  onStatement: ((sql: string, parameters: SqlValue[]) => void) | null = null;

  constructor(databasePath: string) {
    this.databasePath = databasePath;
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
