import type { TimeZone } from '../domain/dates/localDate';
import { processInBatches, type ProgressListener } from '../domain/processInBatches';
import { UserError } from '../domain/UserError';
import { detectFileFormat, type FormatSummary, type ReadOptions } from './detectFileFormat';
import { isSummaryRow, isTotalLabel } from './isSummaryRow';
import type { CsvRow } from './readCsvRows';
import type { CsvTable } from './readCsvTable';
import { readRowDetails, type RowDetails } from './readRowDetails';
import { readRowDistances } from './readRowDistances';
import { readRowSchedule, type RowSchedule } from './readRowSchedule';
import { RowReader } from './RowReader';

/** One trip as the file describes it. */
export interface TripRecord {
  rowNumber: number;
  miles: string;
  schedule: RowSchedule;
  details: RowDetails;
}

export interface SkippedRow {
  rowNumber: number;
  reason: string;
}

export interface ReadSummary extends FormatSummary {
  skippedRows: SkippedRow[];
}

/** Reads each row of `table` as trips, or as a skipped row with its reason. */
export async function readTripRecords(
  table: CsvTable,
  options: ReadOptions,
  timeZone: TimeZone,
  onProgress?: ProgressListener,
): Promise<ReadSummary & { records: TripRecord[] }> {
  const { format, summary } = detectFileFormat(table, options);
  const hasExtraCells = createExtraCellCheck(table);

  const records: TripRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  const readRow = ({ rowNumber, cells }: CsvRow) => {
    const row = new RowReader(cells, format);
    if (isSummaryRow(cells, row.getCell('date'))) return;
    try {
      if (!format.isOwnExport && cells.some(isTotalLabel)) {
        throw new UserError('A total, not a trip.');
      }
      if (hasExtraCells(cells)) {
        throw new UserError(
          'More cells than the header has. Put quotes around any text with a comma.',
        );
      }
      records.push(...readRowRecords(row, rowNumber, timeZone));
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      const hasDigit = cells.some((cell) => /\d/.test(cell));
      skippedRows.push({ rowNumber, reason: hasDigit ? error.message : 'No date or miles.' });
    }
  };
  await processInBatches(
    table.rows,
    (rows) => {
      rows.forEach(readRow);
    },
    onProgress,
  );
  return { ...summary, records, skippedRows };
}

function readRowRecords(row: RowReader, rowNumber: number, timeZone: TimeZone): TripRecord[] {
  const schedule = readRowSchedule(row, timeZone);
  const distances = readRowDistances(row);
  const details = readRowDetails(row);
  // The row's amounts belong to its first trip, which is the business one.
  const noAmounts = {
    parkingAmount: null,
    tollsAmount: null,
    reimbursedAmount: null,
    reimbursedAt: null,
  };
  return distances.map(({ miles, category }, index) => ({
    rowNumber,
    miles,
    schedule,
    details: category ? { ...details, category, ...(index > 0 && noAmounts) } : details,
  }));
}

/** Returns a check for a row whose cells were shifted by a delimiter outside quotes. */
function createExtraCellCheck({ columns, rows }: CsvTable): (cells: readonly string[]) => boolean {
  // Some programs end every data row, but not the header, with a delimiter.
  const paddedRows = rows.filter(
    ({ cells }) => cells.length > columns.length && cells.at(-1) === '',
  );
  return paddedRows.length * 2 > rows.length
    ? (cells) => cells.slice(columns.length).some((cell) => cell !== '')
    : (cells) => cells.length > columns.length;
}
