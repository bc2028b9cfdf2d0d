import { deepEqual, getDefaultRevision, getDefaultRxDocumentMeta, type RxDocumentData } from 'rxdb';
import { processInBatches } from '../domain/processInBatches';
import { type CollectionDefinition, createDocument, type RecordDocument } from './collections';

/** A write of more rows runs the live queries again, and leaves nothing in RxDB's caches. */
export const MAX_INCREMENTAL_ROW_COUNT = 500;

export type StoredDocument<Item> = RxDocumentData<RecordDocument<Item>>;

/** Validates `records`, yielding to the UI, and returns their documents for one `bulkWrite`. */
export async function createDocuments<Item>(
  definition: CollectionDefinition<Item>,
  records: readonly Item[],
): Promise<StoredDocument<Item>[]> {
  const isLargeWrite = records.length > MAX_INCREMENTAL_ROW_COUNT;
  const documentsById = new Map<string, StoredDocument<Item>>();
  const metadata = {
    _deleted: false,
    _attachments: {},
    _rev: getDefaultRevision(),
    _meta: getDefaultRxDocumentMeta(),
  };

  function addDocuments(batch: Item[]): void {
    for (const record of batch) {
      const document = createDocument(definition, record);
      if (documentsById.has(document.id)) {
        throw new Error(`id ${document.id} occurs twice in one write to ${definition.name}`);
      }
      // Holding zod's copy of each record as well would double the heap.
      if (isLargeWrite && deepEqual(document.record, record)) document.record = record;
      documentsById.set(document.id, Object.assign(document, metadata));
    }
  }

  await processInBatches(records, addDocuments);
  return [...documentsById.values()];
}
