import { z } from 'zod';
import { ALL_COLLECTIONS, buildJsonSchema } from '../../src/database/collections';
import type { Database } from '../../src/database/Database';

/** Returns the JSON schemas of each collection's keys and records, by collection name. */
export function describeStoredSchemas() {
  return Object.fromEntries(
    ALL_COLLECTIONS.map((collection) => [
      collection.name,
      {
        keys: buildJsonSchema(collection),
        record: z.toJSONSchema(collection.recordSchema, { io: 'input', unrepresentable: 'any' }),
      },
    ]),
  );
}

/** Resolves to every record in primary key order, by collection name. Rejects for an invalid one. */
export async function readStoredRecords({ files }: Database): Promise<Record<string, unknown[]>> {
  const recordsByName: Record<string, unknown[]> = {};
  for (const collection of ALL_COLLECTIONS) {
    const records = await files.mainTables.readRecords(collection);
    for (const record of records) collection.recordSchema.parse(record);
    recordsByName[collection.name] = records.sort((first, second) =>
      collection.getId(first) < collection.getId(second) ? -1 : 1,
    );
  }
  return recordsByName;
}
