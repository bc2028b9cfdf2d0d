import { Mutex } from 'async-mutex';
import {
  applySkipAndLimitToCount,
  type BulkWriteRow,
  categorizeBulkWriteRows,
  type EventBulk,
  getQueryMatcher,
  getSortComparator,
  now,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint as Checkpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  sortAndSliceDocuments,
  type StringKeys,
} from 'rxdb';
import { type Observable, Subject } from 'rxjs';
import { getItemAt } from '../../domain/arrays';
import type { SqliteConnection, SqlValue } from '../../services/Sqlite';
import { getFieldSql, type Table } from './tableSql';
import { translateQuery } from './translateQuery';
import { upsertRows } from './upsertRows';

export interface SqliteInternals {
  connection: SqliteConnection;
  table: Table;
}

type ChangeBulk<Document> = EventBulk<RxStorageChangeEvent<Document>, Checkpoint>;

export class SqliteStorageInstance<Document> implements RxStorageInstance<
  Document,
  SqliteInternals,
  unknown,
  Checkpoint
> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Document>>;
  readonly internals: SqliteInternals;
  readonly options = {};
  private readonly primaryField: StringKeys<Document>;
  private readonly changes = new Subject<ChangeBulk<Document>>();
  private readonly writeMutex = new Mutex();

  constructor(
    parameters: RxStorageInstanceCreationParams<Document, unknown>,
    internals: SqliteInternals,
  ) {
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
    this.internals = internals;
    this.primaryField = internals.table.primaryField as StringKeys<Document>;
  }

  bulkWrite(
    rows: BulkWriteRow<Document>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Document>> {
    const { connection, table } = this.internals;
    return this.writeMutex.runExclusive(async () => {
      const ids = rows.map((row) => this.getId(row.document));
      const storedDocuments = await this.findDocumentsById(ids, true);
      const storedById = new Map(storedDocuments.map((stored) => [this.getId(stored), stored]));
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
        categorizeBulkWriteRows(this, this.primaryField, storedById, rows, context);
      if (newestRow) {
        const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document);
        await upsertRows(connection, table, documents);
        if (eventBulk.events.length > 0) {
          this.changes.next({ ...eventBulk, checkpoint: this.getCheckpoint(newestRow.document) });
        }
      }
      return { error: errors };
    });
  }

  async findDocumentsById(
    ids: string[],
    withDeleted: boolean,
  ): Promise<RxDocumentData<Document>[]> {
    const documents = await this.selectDocuments(
      `FROM "${this.internals.table.name}" WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
    return withDeleted ? documents : documents.filter((document) => !document._deleted);
  }

  async query({ query }: PreparedQuery<Document>): Promise<RxStorageQueryResult<Document>> {
    const { sourceSql, pageSql, parameters } = translateQuery(
      this.internals.table,
      this.schema,
      query,
    );
    if (pageSql !== null) {
      return { documents: await this.selectDocuments(`${sourceSql} ${pageSql}`, parameters) };
    }
    const candidates = await this.selectDocuments(sourceSql, parameters);
    const matches = candidates.filter(getQueryMatcher(this.schema, query));
    const comparator = getSortComparator(this.schema, query);
    return {
      documents: sortAndSliceDocuments<RxDocumentData<Document>>(
        matches,
        comparator,
        query.skip,
        query.limit,
      ),
    };
  }

  async count(preparedQuery: PreparedQuery<Document>): Promise<RxStorageCountResult> {
    const { connection, table } = this.internals;
    const { query } = preparedQuery;
    const { sourceSql, pageSql, parameters } = translateQuery(table, this.schema, query);
    if (pageSql === null) {
      return { count: (await this.query(preparedQuery)).documents.length, mode: 'slow' };
    }
    const rows = await connection.getAllAsync<{ rowCount: number }>(
      `SELECT count(*) AS rowCount ${sourceSql}`,
      parameters,
    );
    return { count: applySkipAndLimitToCount(getItemAt(rows, 0).rowCount, query), mode: 'fast' };
  }

  async getChangedDocumentsSince(limit: number, checkpoint: Checkpoint = { id: '', lwt: 0 }) {
    const { table } = this.internals;
    const keySql = `${getFieldSql(table, '_meta.lwt')}, id`;
    const documents = await this.selectDocuments(
      `FROM "${table.name}" WHERE ${getFieldSql(table, '_meta.lwt')} >= ? AND (${keySql}) > (?, ?)
       ORDER BY ${keySql} LIMIT ${limit}`,
      [checkpoint.lwt, checkpoint.lwt, checkpoint.id],
    );
    const lastDocument = documents.at(-1);
    return { documents, checkpoint: lastDocument ? this.getCheckpoint(lastDocument) : checkpoint };
  }

  getAttachmentData(documentId: string): Promise<Blob> {
    return Promise.reject(new Error(`attachments are not supported (documentId ${documentId})`));
  }

  changeStream(): Observable<ChangeBulk<Document>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTimeMs: number): Promise<boolean> {
    const { connection, table } = this.internals;
    await connection.runAsync(
      `DELETE FROM "${table.name}"
       WHERE ${getFieldSql(table, '_deleted')} = 1 AND ${getFieldSql(table, '_meta.lwt')} < ?`,
      [now() - minimumDeletedTimeMs],
    );
    return true;
  }

  async close(): Promise<void> {
    await this.writeMutex.waitForUnlock();
    this.changes.complete();
  }

  async remove(): Promise<void> {
    await this.close();
    await this.internals.connection.execAsync(`DROP TABLE "${this.internals.table.name}"`);
  }

  private getId(document: Document): string {
    return document[this.primaryField] as string;
  }

  private getCheckpoint(document: RxDocumentData<Document>): Checkpoint {
    return { id: this.getId(document), lwt: document._meta.lwt };
  }

  private async selectDocuments(clausesSql: string, parameters: SqlValue[]) {
    const rows = await this.internals.connection.getAllAsync<{ data: string }>(
      `SELECT data ${clausesSql}`,
      parameters,
    );
    return rows.map((row) => JSON.parse(row.data) as RxDocumentData<Document>);
  }
}
