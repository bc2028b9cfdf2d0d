import { ensureRxStorageInstanceParamsAreCorrect, RXDB_VERSION, type RxStorage } from 'rxdb';
import type { SqliteConnection } from '../../services/Sqlite';
import { type SqliteInternals, SqliteStorageInstance } from './SqliteStorageInstance';
import { buildCreateTableSql, describeTable } from './tableSql';

/**
 * Returns an `RxStorage` with SQL indexes. RxDB's bundled SQLite storage parses the whole table for
 * each read and write. The caller closes `connection`.
 */
export function createSqliteStorage(
  connection: SqliteConnection,
): RxStorage<SqliteInternals, unknown> {
  return {
    name: 'indexed-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      ensureRxStorageInstanceParamsAreCorrect(parameters);
      const table = describeTable(parameters.collectionName, parameters.schema);
      await connection.execAsync(buildCreateTableSql(table));
      return new SqliteStorageInstance(parameters, { connection, table });
    },
  };
}
