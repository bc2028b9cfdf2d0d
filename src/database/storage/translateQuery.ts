import {
  type FilledMangoQuery,
  getSchemaByObjectPath,
  type RxDocumentData,
  type RxJsonSchema,
} from 'rxdb';
import type { SqlValue } from '../../services/Sqlite';
import { getFieldSql, getIndexName, type Table } from './tableSql';

const COMPARISON_OPERATORS: Partial<Record<string, string>> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

interface SqlCondition {
  sql: string;
  parameter: SqlValue;
}

interface SqlQuery {
  /** The `FROM` and `WHERE` clauses. */
  sourceSql: string;
  parameters: SqlValue[];
  /**
   * The `ORDER BY` and `LIMIT` clauses. Null if part of the query has no translation: `sourceSql`
   * then selects a superset, which the caller must filter, sort and slice.
   */
  pageSql: string | null;
}

/** Returns null unless `operand` has `fieldType`: SQL and Mango compare mixed types differently. */
function translateCondition(
  fieldSql: string,
  fieldType: unknown,
  [operator, operand]: [string, unknown],
): SqlCondition | null {
  const hasFieldType = (value: unknown) => typeof value === fieldType;
  if (operator === '$in' && Array.isArray(operand) && operand.every(hasFieldType)) {
    // Unlike `IN`, an equality lets the index supply the sort order.
    if (operand.length === 1) return translateCondition(fieldSql, fieldType, ['$eq', operand[0]]);
    return {
      sql: `${fieldSql} IN (SELECT value FROM json_each(?))`,
      parameter: JSON.stringify(operand),
    };
  }
  const sqlOperator = COMPARISON_OPERATORS[operator];
  if (!sqlOperator || !hasFieldType(operand)) return null;
  return {
    sql: `${fieldSql} ${sqlOperator} ?`,
    parameter: typeof operand === 'string' ? operand : Number(operand),
  };
}

/** Translates `$eq`, ranges, `$in` and the sort order, on the fields that have an index. */
export function translateQuery<Document>(
  table: Table,
  schema: RxJsonSchema<RxDocumentData<Document>>,
  query: FilledMangoQuery<Document>,
): SqlQuery {
  const indexedFields = new Set(table.indexes.flat());
  const translations = Object.entries(query.selector).flatMap(([field, operators]) => {
    if (!indexedFields.has(field)) return [null];
    const fieldType = getSchemaByObjectPath(schema, field).type;
    return Object.entries(operators as object).map((condition) =>
      translateCondition(getFieldSql(table, field), fieldType, condition),
    );
  });
  const conditions = translations.filter((condition) => condition !== null);
  const sortEntries = query.sort.flatMap((sortPart) => Object.entries(sortPart));
  const isComplete =
    conditions.length === translations.length &&
    sortEntries.every(([field]) => indexedFields.has(field));

  const indexSql = query.index ? ` INDEXED BY "${getIndexName(table, query.index)}"` : '';
  const whereSql = conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE';
  const orderSql = sortEntries
    .map(([field, direction]) => `${getFieldSql(table, field)} ${direction}`)
    .join(', ');
  return {
    sourceSql: `FROM "${table.name}"${indexSql} WHERE ${whereSql}`,
    parameters: conditions.map(({ parameter }) => parameter),
    pageSql: isComplete
      ? `ORDER BY ${orderSql} LIMIT ${query.limit ?? -1} OFFSET ${query.skip}`
      : null,
  };
}
