import type { ImportField } from './columnNames';
import { detectDateOrder } from './detectDateOrder';
import { type ColumnMapping, DISTANCE_FIELDS } from './matchColumns';
import { parseRoundTripCell } from './parseCategoryCell';
import { type DateOrder, isDateCell, isYearlessDateCell } from './parseDateCell';
import { hasDecimalComma } from './parseNumberCell';
import type { CsvTable } from './readCsvTable';

/** What the miles of a row that is marked as a round trip cover. */
type MilesScope = 'oneWay' | 'wholeTrip';

/** The user's choices, which override what the file shows. */
export interface ReadOptions {
  mapping: ColumnMapping;
  dateOrder?: DateOrder;
  /** The year of the dates that have none. */
  year?: number;
  milesScope?: MilesScope;
}

/** What holds for every row of one file. */
export interface FileFormat extends ColumnMapping, Pick<ReadOptions, 'year' | 'milesScope'> {
  dateOrder: DateOrder;
  usesDecimalComma: boolean;
  isOwnExport: boolean;
}

/** The parts of the format that the preview shows or asks about. */
export interface FormatSummary {
  /** Null if no date in the file depends on it. */
  dateOrder: DateOrder | null;
  needsYear: boolean;
  needsMilesScope: boolean;
}

export function detectFileFormat(
  { columns, rows, isOwnExport }: CsvTable,
  { mapping, dateOrder, year, milesScope }: ReadOptions,
): { format: FileFormat; summary: FormatSummary } {
  const getColumn = (field: ImportField) => columns[mapping.columnIndexes[field] ?? -1];
  const getCells = (field: ImportField) => {
    const columnIndex = mapping.columnIndexes[field];
    return columnIndex === undefined ? [] : rows.map(({ cells }) => cells[columnIndex] ?? '');
  };
  const detectedOrder = detectDateOrder(getCells('date'));
  const headerScope = findMilesScope(
    (getColumn('distance') ?? getColumn('businessDistance'))?.name,
  );
  const sampleDates = getColumn('date')?.sampleCells ?? [];
  const format = {
    ...mapping,
    dateOrder: dateOrder ?? detectedOrder ?? 'monthFirst',
    year,
    milesScope: headerScope ?? milesScope,
    usesDecimalComma: DISTANCE_FIELDS.some((field) => getCells(field).some(hasDecimalComma)),
    isOwnExport,
  };
  const summary = {
    dateOrder: detectedOrder && format.dateOrder,
    // Among full dates, a few cells such as `Mar-25` are the labels of monthly subtotals.
    needsYear:
      sampleDates.filter(isYearlessDateCell).length > sampleDates.filter(isDateCell).length,
    needsMilesScope: headerScope === null && getCells('isRoundTrip').some(parseRoundTripCell),
  };
  return { format, summary };
}

/** Without a miles column, the distance is from an odometer, which counts the whole trip. */
function findMilesScope(columnName: string | undefined): MilesScope | null {
  if (columnName === undefined || /total|round/i.test(columnName)) return 'wholeTrip';
  return /(one|each|1).?way/i.test(columnName) ? 'oneWay' : null;
}
