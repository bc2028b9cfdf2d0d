import { processInBatches } from '../../domain/processInBatches';
import type { SqliteConnection } from '../../services/Sqlite';
import type { Table } from './tableSql';

/** Serializing more documents than this at once would block the UI. */
const MAX_UNSTAGED_ROW_COUNT = 500;

/**
 * Stores all of `documents` or none. One statement changes `table`, so no transaction stays open
 * on the shared connection. A large write is first staged in a temporary table, batch by batch.
 */
export async function upsertRows(
  connection: SqliteConnection,
  table: Table,
  documents: readonly unknown[],
): Promise<void> {
  const upsertSql = `INSERT OR REPLACE INTO "${table.name}" (id, data)`;
  const selectJsonSql = `SELECT json_extract(value, '$.${table.primaryField}'), value FROM json_each(?)`;
  if (documents.length <= MAX_UNSTAGED_ROW_COUNT) {
    await connection.runAsync(`${upsertSql} ${selectJsonSql}`, [JSON.stringify(documents)]);
    return;
  }

  const stagingTable = `temp."${table.name}_staging"`;
  const dropSql = `DROP TABLE IF EXISTS ${stagingTable}`;
  await connection.execAsync(`${dropSql}; CREATE TABLE ${stagingTable} (id, data)`);
  try {
    await processInBatches(documents, async (batch) => {
      await connection.runAsync(`INSERT INTO ${stagingTable} ${selectJsonSql}`, [
        JSON.stringify(batch),
      ]);
    });
    await connection.runAsync(`${upsertSql} SELECT id, data FROM ${stagingTable}`, []);
  } finally {
    await connection.execAsync(dropSql);
  }
}
