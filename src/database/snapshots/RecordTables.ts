import { createRevision, now, randomToken } from 'rxdb';
import { getItemAt } from '../../domain/arrays';
import { processInBatches, type ProgressListener } from '../../domain/processInBatches';
import type { SqliteConnection } from '../../services/Sqlite';
import {
  type CollectionDefinition,
  createDocument,
  type RecordDocument,
  SCHEMA_VERSION,
} from '../collections';
import { getTableName } from '../storage/tableSql';

/** Part of the backup format, whose checksum is computed batch by batch. */
const ROWS_PER_BATCH = 500;
const IN_JSON_LIST_SQL = 'IN (SELECT value FROM json_each(?))';

type Collection = CollectionDefinition<unknown>;

export interface StoredRow {
  rowId: number;
  id: string;
  /** A `RecordDocument` as JSON. */
  data: string;
}

/** Reads and writes the collections of one SQLite schema in SQL, without notifying RxDB. */
export class RecordTables {
  protected readonly connection: SqliteConnection;
  protected readonly schemaSql: string;

  constructor(connection: SqliteConnection, schemaName: string) {
    this.connection = connection;
    this.schemaSql = `"${schemaName}"`;
  }

  async countRows(collection: Collection): Promise<number> {
    const rows = await this.connection.getAllAsync<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM ${this.getTableSql(collection)}`,
      [],
    );
    return getItemAt(rows, 0).rowCount;
  }

  /** Passes every row to `processBatch`, and yields to the UI between batches. */
  async scanRows(
    collection: Collection,
    processBatch: (rows: StoredRow[]) => void | Promise<void>,
  ): Promise<void> {
    let lastRowId = 0;
    for (;;) {
      const rows = await this.connection.getAllAsync<StoredRow>(
        `SELECT rowid AS rowId, id, data FROM ${this.getTableSql(collection)}
         WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH}`,
        [lastRowId],
      );
      await processBatch(rows);
      if (rows.length < ROWS_PER_BATCH) return;
      lastRowId = getItemAt(rows, -1).rowId;
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }

  /** Resolves to the result of `convert` for each record that is not deleted. */
  async mapRecords<Item, Result>(
    collection: CollectionDefinition<Item>,
    convert: (record: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    await this.scanRows(collection, (rows) => {
      for (const row of rows) {
        const document = JSON.parse(row.data) as RecordDocument<Item>;
        if (!document._deleted) results.push(convert(document.record));
      }
    });
    return results;
  }

  readRecords<Item>(collection: CollectionDefinition<Item>): Promise<Item[]> {
    return this.mapRecords(collection, (record) => record);
  }

  /** Validates `records`, then inserts or replaces them. */
  saveRecords<Item>(
    collection: CollectionDefinition<Item>,
    records: readonly Item[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    const metadata = {
      _deleted: false,
      _attachments: {},
      _rev: createRevision(randomToken()),
      _meta: { lwt: now() },
    };
    const saveBatch = async (batch: Item[]) => {
      const documents = batch.map((record) =>
        Object.assign(createDocument(collection, record), metadata),
      );
      await this.connection.runAsync(
        `INSERT OR REPLACE INTO ${this.getTableSql(collection)} (id, data)
         SELECT json_extract(value, '$.id'), value FROM json_each(?)`,
        [JSON.stringify(documents)],
      );
    };
    return processInBatches(records, saveBatch, onProgress);
  }

  /** Copies the rows of `source` that have one of `ids`, except those whose id exists here. */
  async copyRows(
    collection: Collection,
    source: RecordTables,
    ids: readonly string[],
  ): Promise<void> {
    await this.connection.runAsync(
      `INSERT OR IGNORE INTO ${this.getTableSql(collection)} (id, data)
       SELECT id, data FROM ${source.getTableSql(collection)} WHERE id ${IN_JSON_LIST_SQL}`,
      [JSON.stringify(ids)],
    );
  }

  async deleteRows(collection: Collection, ids: readonly string[]): Promise<void> {
    await this.connection.runAsync(
      `DELETE FROM ${this.getTableSql(collection)} WHERE id ${IN_JSON_LIST_SQL}`,
      [JSON.stringify(ids)],
    );
  }

  async deleteRowsExcept(collection: Collection, retainedIds: readonly string[]): Promise<void> {
    await this.connection.runAsync(
      `DELETE FROM ${this.getTableSql(collection)} WHERE id NOT ${IN_JSON_LIST_SQL}`,
      [JSON.stringify(retainedIds)],
    );
  }

  deleteAllRows(collection: Collection): Promise<void> {
    return this.connection.execAsync(`DELETE FROM ${this.getTableSql(collection)}`);
  }

  async replaceAllRecords<Item>(
    collection: CollectionDefinition<Item>,
    records: readonly Item[],
  ): Promise<void> {
    await this.deleteAllRows(collection);
    await this.saveRecords(collection, records);
  }

  private getTableSql({ name }: Collection): string {
    return `${this.schemaSql}."${getTableName(name, SCHEMA_VERSION)}"`;
  }
}
