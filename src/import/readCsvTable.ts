import { formatInteger } from '../domain/numbers/formatNumber';
import { UserError } from '../domain/UserError';
import { CSV_HEADERS } from '../reports/csvColumns';
import { normalizeKeyword } from './cellText';
import { assertFileSize, assertRowCount, MAX_TITLE_ROW_COUNT } from './importLimits';
import { type CsvColumn, describeMissingColumns, matchColumns } from './matchColumns';
import { isColumnName } from './normalizeColumnName';
import { isDateCell, isYearlessDateCell } from './parseDateCell';
import { findDistanceUnit, parseNumberCell } from './parseNumberCell';
import { type CsvRow, readCsvRows } from './readCsvRows';

export interface CsvTable {
  columns: CsvColumn[];
  /** The rows below the header that are not blank. */
  rows: CsvRow[];
  /** True for this app's CSV export, whose text has formula escapes and no HTML escapes. */
  isOwnExport: boolean;
}

const SAMPLE_CELL_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
const LEADING_NUMBER_PATTERN = /^\W?\d/;
const NO_TRIPS_MESSAGE = 'This file has no trips. Each trip needs a row with a date and its miles.';

/** Reads the CSV file in `bytes`, and separates its header and data from the title rows. */
export async function readCsvTable(bytes: Uint8Array): Promise<CsvTable> {
  assertFileSize(bytes.length);
  const allRows = await readCsvRows(bytes);
  if (allRows.length === 0) throw new UserError('This file is empty. Export your trips again.');

  const headerIndex = findHeaderIndex(allRows.slice(0, MAX_TITLE_ROW_COUNT));
  if (headerIndex === null) throw new UserError(NO_TRIPS_MESSAGE);
  const headerCells = allRows[headerIndex]?.cells ?? [];
  const nextCells = allRows[headerIndex + 1]?.cells ?? [];
  const subheaderCells = isSubheader(nextCells) ? nextCells : [];
  const rows = removeHeaderRows(allRows.slice(headerIndex + 1), [headerCells, subheaderCells]);
  if (rows.length === 0) throw new UserError(NO_TRIPS_MESSAGE);
  assertRowCount(rows.length);

  const names = joinHeaderRows(headerCells, subheaderCells);
  const isOwnExport = names.includes(CSV_HEADERS.rateConfirmed);
  return { columns: buildColumns(names, rows), rows, isOwnExport };
}

/** Returns -1 if the data begins without a header, and null if no row looks like a trip. */
function findHeaderIndex(rows: readonly CsvRow[]): number | null {
  const matchedIndex = rows.findIndex((_row, index) => isHeader(rows, index));
  if (matchedIndex >= 0) return matchedIndex;
  const firstTripIndex = rows.findIndex(({ cells }) => hasDateAndNumber(cells));
  return firstTripIndex >= 0 ? firstTripIndex - 1 : null;
}

/** True if the row at `index` names a date column and a distance column. */
function isHeader(rows: readonly CsvRow[], index: number): boolean {
  const cells = rows[index]?.cells ?? [];
  // A summary line such as `Date:,1/5/2026,Total miles:,39.3` has the names and their values.
  if (!cells.some(isColumnName) || hasDateAndNumber(cells)) return false;
  const nextCells = rows[index + 1]?.cells ?? [];
  const names = joinHeaderRows(cells, isSubheader(nextCells) ? nextCells : []);
  const columns = buildColumns(names, rows.slice(index + 1, index + MAX_TITLE_ROW_COUNT));
  return describeMissingColumns(matchColumns(columns).columnIndexes) === null;
}

/** True for a second header row, which has units, or names such as `Start` and `Stop`. */
function isSubheader(cells: readonly string[]): boolean {
  if (cells.some((cell) => /\d|date/i.test(cell))) return false;
  return cells.some(findDistanceUnit) || cells.filter(isColumnName).length >= 2;
}

function joinHeaderRows(
  headerCells: readonly string[],
  subheaderCells: readonly string[],
): string[] {
  return headerCells.map((name, index) => {
    const subheader = subheaderCells[index] ?? '';
    return name && subheader ? `${name} (${subheader})` : name || subheader;
  });
}

/** Omits each repetition of `headerRows`. Throws for another header, whose rows would be misread. */
function removeHeaderRows(rows: readonly CsvRow[], headerRows: readonly string[][]): CsvRow[] {
  const getRowKey = (cells: readonly string[]) => cells.map(normalizeKeyword).join('\t').trimEnd();
  const headerKeys = headerRows.map(getRowKey);
  return rows.filter(({ cells, rowNumber }, index) => {
    if (cells.some((cell) => LEADING_NUMBER_PATTERN.test(cell))) return true;
    if (headerKeys.includes(getRowKey(cells))) return false;
    // `isHeader` is too slow for the thousands of unused rows that a template can have.
    if (cells.filter(isColumnName).length < 2 || !isHeader(rows, index)) return true;
    throw new UserError(
      `Row ${formatInteger(rowNumber)} starts a table with different columns. Give each table the same columns, or save it as its own file.`,
    );
  });
}

function hasDateAndNumber(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(
    (cell) => isDateCell(cell) || (isYearlessDateCell(cell) && !parseNumberCell(cell)),
  );
  return (
    dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseNumberCell(cell))
  );
}

function buildColumns(names: readonly string[], rows: readonly CsvRow[]): CsvColumn[] {
  // One cell is a title above a table that has no header.
  const headerNames = names.length > 1 ? names : (rows[0]?.cells.map(() => '') ?? []);
  return headerNames
    .slice(0, MAX_COLUMN_COUNT)
    .map((name, index) => ({ name, sampleCells: collectSampleCells(rows, index) }));
}

function collectSampleCells(rows: readonly CsvRow[], columnIndex: number): string[] {
  const sampleCells: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell) sampleCells.push(cell);
    if (sampleCells.length === SAMPLE_CELL_COUNT) break;
  }
  return sampleCells;
}
