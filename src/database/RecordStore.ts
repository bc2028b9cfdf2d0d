import type { BulkWriteRow, MangoQuery, RxDocument } from 'rxdb';
import { map, type Observable, startWith } from 'rxjs';
import type { CollectionDefinition, RecordDocument } from './collections';
import { createDocuments, MAX_INCREMENTAL_ROW_COUNT, type StoredDocument } from './createDocuments';
import type { RxClient } from './RxClient';
import { createTransientQuery } from './transientQueries';

export type RecordQuery<Item> = MangoQuery<RecordDocument<Item>>;
type WriteRow<Item> = BulkWriteRow<RecordDocument<Item>>;

function getRecords<Item>(documents: RxDocument<RecordDocument<Item>>[]): Item[] {
  return documents.map((document) => document.toJSON(true).record as Item);
}

/**
 * Reads and writes the records of one collection. Live queries are `RxQuery` objects. Other reads
 * go to the storage instance, which keeps their results out of RxDB's document cache, and so do
 * writes, because only `bulkWrite` inserts, updates and deletes in one atomic call.
 */
export class RecordStore<Item> {
  private readonly client: RxClient;
  private readonly definition: CollectionDefinition<Item>;

  constructor(client: RxClient, definition: CollectionDefinition<Item>) {
    this.client = client;
    this.definition = definition;
  }

  /** Resolves to the records that exist, in the order of `ids`. */
  async findByIds(ids: readonly string[]): Promise<Item[]> {
    return (await this.findDocuments(ids, false)).map((document) => document.record);
  }

  async findRecords(query: RecordQuery<Item>): Promise<Item[]> {
    const collection = await this.client.getCollection(this.definition);
    const result = await collection.storageInstance.query(
      createTransientQuery(collection, query).getPreparedQuery(),
    );
    return result.documents.map((document) => document.record);
  }

  async countRecords(query: RecordQuery<Item>): Promise<number> {
    const collection = await this.client.getCollection(this.definition);
    const result = await collection.storageInstance.count(
      createTransientQuery(collection, query).getPreparedQuery(),
    );
    return result.count;
  }

  /** Resolves to every record, once the subscribers of `observeAll` have received them. */
  async findAll(): Promise<Item[]> {
    const collection = await this.client.getCollection(this.definition);
    return getRecords(await collection.find({}).exec());
  }

  observeAll(): Observable<Item[]> {
    return this.client.observeCollection(this.definition, (collection) =>
      collection.find({}).$.pipe(map(getRecords)),
    );
  }

  observeRecords(query: RecordQuery<Item>): Observable<Item[]> {
    return this.client.observeCollection(this.definition, (collection) =>
      createTransientQuery(collection, query).$.pipe(map(getRecords)),
    );
  }

  /** Emits at subscription and after each write. */
  observeWrites(): Observable<unknown> {
    return this.client.observeCollection(this.definition, (collection) =>
      collection.eventBulks$.pipe(startWith(null)),
    );
  }

  /** Stores the result of `transform` in place of the existing records among `ids`, in one write. */
  replaceRecords(
    ids: readonly string[],
    transform: (records: Item[]) => readonly Item[],
  ): Promise<{ previousRecords: Item[]; nextRecords: Item[] }> {
    return this.client.runExclusive(async () => {
      const previousDocuments = await this.findDocuments(ids, false);
      const previousRecords = previousDocuments.map((document) => document.record);
      const documents = await createDocuments(this.definition, transform([...previousRecords]));
      const nextIds = new Set(documents.map(({ id }) => id));
      const previousById = new Map(previousDocuments.map((previous) => [previous.id, previous]));
      const unreadIds = [...nextIds].filter((id) => !previousById.has(id));
      // Without its tombstone as `previous`, RxDB reinserts a deleted id in a second write.
      for (const stored of await this.findDocuments(unreadIds, true)) {
        previousById.set(stored.id, stored);
      }
      await this.writeRows([
        ...documents.map((document) => ({ document, previous: previousById.get(document.id) })),
        ...previousDocuments
          .filter(({ id }) => !nextIds.has(id))
          .map((previous) => ({ document: { ...previous, _deleted: true }, previous })),
      ]);
      return { previousRecords, nextRecords: documents.map((document) => document.record) };
    });
  }

  async saveRecords(records: readonly Item[]): Promise<void> {
    await this.replaceRecords([], () => records);
  }

  async deleteRecords(ids: readonly string[]): Promise<void> {
    await this.replaceRecords(ids, () => []);
  }

  private async findDocuments(
    ids: readonly string[],
    withDeleted: boolean,
  ): Promise<StoredDocument<Item>[]> {
    if (ids.length === 0) return [];
    const uniqueIds = [...new Set(ids)];
    const { storageInstance } = await this.client.getCollection(this.definition);
    const documents = await storageInstance.findDocumentsById(uniqueIds, withDeleted);
    const documentsById = new Map(documents.map((document) => [document.id, document]));
    return uniqueIds
      .map((id) => documentsById.get(id))
      .filter((document) => document !== undefined);
  }

  private async writeRows(rows: WriteRow<Item>[]): Promise<void> {
    if (rows.length === 0) return;
    const { storageInstance } = await this.client.getCollection(this.definition);
    const runWrite = async () => {
      const [error] = (await storageInstance.bulkWrite(rows, 'record-store')).error;
      if (error) {
        throw new Error(
          `write of ${this.definition.name} ${error.documentId} failed with status ${error.status}`,
        );
      }
    };
    await (rows.length > MAX_INCREMENTAL_ROW_COUNT
      ? this.client.runLargeWrite(runWrite)
      : runWrite());
  }
}
