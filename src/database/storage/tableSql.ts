// A collection is one `(id, data)` table, with an expression index for each index of its schema.
import { getPrimaryFieldOfPrimaryKey, type RxJsonSchema, toArray } from 'rxdb';

export interface Table {
  /** Not quoted. */
  name: string;
  primaryField: string;
  indexes: string[][];
}

export function getTableName(collectionName: string, schemaVersion: number): string {
  return `${collectionName}_v${schemaVersion}`;
}

export function describeTable<Document>(
  collectionName: string,
  schema: RxJsonSchema<Document>,
): Table {
  return {
    name: getTableName(collectionName, schema.version),
    primaryField: getPrimaryFieldOfPrimaryKey(schema.primaryKey),
    indexes: (schema.indexes ?? []).map((index) => toArray(index)),
  };
}

/** SQLite uses an expression index only for a query that repeats its expression exactly. */
export function getFieldSql(table: Table, field: string): string {
  return field === table.primaryField ? 'id' : `json_extract(data, '$.${field}')`;
}

export function getIndexName(table: Table, fields: readonly string[]): string {
  return `${table.name}:${fields.join(',')}`;
}

export function buildCreateTableSql(table: Table): string {
  const indexStatements = table.indexes.map((fields) => {
    const columns = fields.map((field) => getFieldSql(table, field)).join(', ');
    return `CREATE INDEX IF NOT EXISTS "${getIndexName(table, fields)}" ON "${table.name}" (${columns})`;
  });
  return [
    `CREATE TABLE IF NOT EXISTS "${table.name}" (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL)`,
    ...indexStatements,
  ].join(';\n');
}
