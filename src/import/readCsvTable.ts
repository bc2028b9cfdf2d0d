import { UserError } from '../domain/UserError';
import { CSV_HEADERS } from '../reports/csvColumns';
import { isColumnName } from './columnNames';
import { assertFileSize, assertRowCount, MAX_TITLE_ROW_COUNT } from './importLimits';
import { type CsvColumn, describeMissingColumns, matchColumns } from './matchColumns';
import { isDateCell } from './parseDateCell';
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

/** Reads the CSV file in `bytes`, and separates its header and data from the title rows. */
export async function readCsvTable(bytes: Uint8Array): Promise<CsvTable> {
  assertFileSize(bytes.length);
  const allRows = await readCsvRows(bytes);
  if (allRows.length === 0) throw new UserError('This file is empty. Export your trips again.');

  const headerIndex = findHeaderIndex(allRows.slice(0, MAX_TITLE_ROW_COUNT));
  const rows = headerIndex === null ? [] : allRows.slice(headerIndex + 1);
  const unitCells = rows[0] && isUnitRow(rows[0]) ? rows.shift()?.cells : undefined;
  if (headerIndex === null || rows.length === 0) {
    throw new UserError('This file has no trips. Each trip needs a row with a date and its miles.');
  }
  assertRowCount(rows.length);

  const names = (allRows[headerIndex]?.cells ?? []).map((name, index) =>
    unitCells?.[index] ? `${name} (${unitCells[index]})` : name,
  );
  const isOwnExport = names.includes(CSV_HEADERS.rateConfirmed);
  return { columns: buildColumns(names, rows), rows, isOwnExport };
}

/** Returns -1 if the data begins without a header, and null if no row looks like a trip. */
function findHeaderIndex(rows: readonly CsvRow[]): number | null {
  const matchedIndex = rows.findIndex(({ cells }, index) => {
    if (cells.filter(isColumnName).length < 2) return false;
    const { columnIndexes } = matchColumns(buildColumns(cells, rows.slice(index + 1)));
    // A summary line such as `Date:,1/5/2026,Total miles:,39.3` has the names and their values.
    return describeMissingColumns(columnIndexes) === null && !hasDateAndNumber(cells);
  });
  if (matchedIndex >= 0) return matchedIndex;
  const firstTripIndex = rows.findIndex(({ cells }) => hasDateAndNumber(cells));
  return firstTripIndex >= 0 ? firstTripIndex - 1 : null;
}

function hasDateAndNumber(cells: readonly string[]): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return (
    dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseNumberCell(cell))
  );
}

function isUnitRow({ cells }: CsvRow): boolean {
  return cells.some((cell) => findDistanceUnit(cell)) && !cells.some((cell) => /\d/.test(cell));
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
