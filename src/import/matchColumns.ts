import { isPlaceholderCell } from './cellText';
import {
  COLUMN_DEFINITIONS,
  type ColumnDefinition,
  IMPORT_FIELDS,
  type ImportField,
} from './columnNames';
import { normalizeColumnName } from './normalizeColumnName';
import { type DistanceUnit, findDistanceUnit } from './parseNumberCell';

export interface CsvColumn {
  /** Empty if the file has no header for the column. */
  name: string;
  /** The column's first cells that are not blank. */
  sampleCells: string[];
}

type ColumnIndexes = Partial<Record<ImportField, number>>;

export interface ColumnMapping {
  columnIndexes: ColumnIndexes;
  /** The unit of a distance whose row names none. */
  distanceUnit: DistanceUnit;
}

export const DISTANCE_FIELDS = [
  'distance',
  'businessDistance',
  'personalDistance',
  'commuteDistance',
  'roundTripDistance',
] as const;

/** Assigns `columns` to fields by `COLUMN_DEFINITIONS`. A column has at most one field. */
export function matchColumns(columns: readonly CsvColumn[]): ColumnMapping {
  let freeColumns = columns.map(({ name, sampleCells }, index) => ({
    index,
    name: normalizeColumnName(name),
    values: sampleCells.filter((cell) => !isPlaceholderCell(cell)),
  }));
  const findColumns = (names: readonly string[]) =>
    names
      .map(normalizeColumnName)
      .flatMap((name) => freeColumns.filter((column) => column.name === name));

  const columnIndexes: ColumnIndexes = {};
  for (const field of IMPORT_FIELDS) {
    const { names, ambiguous }: ColumnDefinition = COLUMN_DEFINITIONS[field];
    const confirmedColumns = ambiguous
      ? findColumns(ambiguous.names).filter(({ values }) => ambiguous.hasValues(values))
      : [];
    const candidates = [...findColumns(names), ...confirmedColumns];
    const match = candidates.find(({ values }) => values.length > 0) ?? candidates[0];
    if (!match) continue;
    columnIndexes[field] = match.index;
    freeColumns = freeColumns.filter((column) => column !== match);
  }
  return { columnIndexes, distanceUnit: findColumnUnit(columns, columnIndexes) ?? 'miles' };
}

/** Returns `mapping` with `field` read from `columnIndex`, or from no column. */
export function assignColumn(
  mapping: ColumnMapping,
  columns: readonly CsvColumn[],
  field: ImportField,
  columnIndex: number | undefined,
): ColumnMapping {
  const columnIndexes = { ...mapping.columnIndexes, [field]: columnIndex };
  const headerUnit = findColumnUnit(columns, { [field]: columnIndex });
  return { columnIndexes, distanceUnit: headerUnit ?? mapping.distanceUnit };
}

/** Returns the unit in the header of the column that gives the distance. */
function findColumnUnit(
  columns: readonly CsvColumn[],
  columnIndexes: ColumnIndexes,
): DistanceUnit | null {
  const index = [...DISTANCE_FIELDS, 'startOdometer' as const]
    .map((field) => columnIndexes[field])
    .find((columnIndex) => columnIndex !== undefined);
  return findDistanceUnit(columns[index ?? -1]?.name ?? '');
}

/** Returns what `columnIndexes` lacks, as in `the date and the miles`, or null if nothing. */
export function describeMissingColumns(columnIndexes: ColumnIndexes): string | null {
  const hasField = (field: ImportField) => columnIndexes[field] !== undefined;
  const hasMiles =
    DISTANCE_FIELDS.some(hasField) || (hasField('startOdometer') && hasField('endOdometer'));
  if (hasField('date')) return hasMiles ? null : 'the miles';
  return hasMiles ? 'the date' : 'the date and the miles';
}
