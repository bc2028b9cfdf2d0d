import { Mutex } from 'async-mutex';
import type { SqliteConnection } from '../services/Sqlite';

/**
 * Returns a connection that runs one call at a time. expo-sqlite steps a statement over several
 * native calls, and `VACUUM`, `DETACH`, `DROP` and a checkpoint fail while one is in progress.
 */
export function serializeConnection(connection: SqliteConnection): SqliteConnection {
  const mutex = new Mutex();
  return {
    execAsync: (sql) => mutex.runExclusive(() => connection.execAsync(sql)),
    runAsync: (sql, parameters) => mutex.runExclusive(() => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      mutex.runExclusive(() => connection.getAllAsync(sql, parameters)),
    closeAsync: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}
