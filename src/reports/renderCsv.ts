import Big from 'big.js';
import { unparse } from 'papaparse';
import { getItemAt } from '../domain/arrays';
import { getLocalDate, getTimeOfDay } from '../domain/dates/localDate';
import { processInBatches, type ProgressListener } from '../domain/processInBatches';
import { getEstimatedMiles, isCommuteTrip, type Trip } from '../domain/records/trip';
import type { Report } from '../domain/reports/report';
import { CSV_HEADERS, CSV_STOP_SEPARATOR, type CsvColumn, escapeFormula } from './csvColumns';
import { buildExportRow, type ExportRow } from './exportRow';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const CLIENT_COLUMNS: readonly CsvColumn[] = ['client', 'notes'];

type CsvCells = Partial<Record<CsvColumn, string | null>>;

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function formatOptionalDecimal(value: string | null): string | null {
  return value === null ? null : new Big(value).toFixed(2);
}

/** Returns `UTC-06:00`. Without the prefix, a spreadsheet would read it as a formula. */
function formatUtcOffset(utcOffsetMinutes: number): string {
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${getTimeOfDay(0, Math.abs(utcOffsetMinutes))}`;
}

function getTimeCells({ startedAt, endedAt, utcOffsetMinutes }: Trip): CsvCells {
  return {
    startTime: getTimeOfDay(startedAt, utcOffsetMinutes),
    ...(endedAt > startedAt && {
      endDate: getLocalDate(endedAt, utcOffsetMinutes),
      endTime: getTimeOfDay(endedAt, utcOffsetMinutes),
    }),
    utcOffset: formatUtcOffset(utcOffsetMinutes),
  };
}

function getBusinessCells({ trip, amounts }: ExportRow): CsvCells {
  return {
    rate: amounts.rate.period.centsPerMile,
    rateConfirmed: formatBoolean(amounts.rate.isConfirmed),
    deduction: amounts.deduction.toFixed(2),
    parking: formatOptionalDecimal(trip.parkingAmount),
    tolls: formatOptionalDecimal(trip.tollsAmount),
    reimbursed: formatOptionalDecimal(trip.reimbursedAmount),
    reimbursedDate: trip.reimbursedAt,
    outstanding: amounts.outstanding.toFixed(2),
  };
}

function getCells(row: ExportRow): CsvCells {
  const { trip, amounts, text } = row;
  return {
    date: trip.localDate,
    start: getItemAt(text.stops, 0),
    intermediateStops: text.stops.slice(1, -1).join(CSV_STOP_SEPARATOR),
    end: getItemAt(text.stops, -1),
    miles: amounts.miles.toFixed(2),
    commute: formatBoolean(isCommuteTrip(trip)),
    originalMiles: trip.milesOverride === null ? null : formatOptionalDecimal(trip.distanceMiles),
    estimatedMiles: getEstimatedMiles(trip).toFixed(2),
    tripId: trip.id,
    ...text,
    ...(trip.hasTimes && getTimeCells(trip)),
    ...(trip.status === 'business' && getBusinessCells(row)),
  };
}

function formatLines(records: string[][]): string {
  // `unparse` returns a rope of all the cells. Unlike `+`, `join` flattens it within this batch.
  return [unparse(records, { newline: LINE_ENDING }), LINE_ENDING].join('');
}

/** Returns a header and one line per trip. There is no total row, so any column can be summed. */
export async function renderCsv(report: Report, onProgress?: ProgressListener): Promise<string> {
  const columns = (Object.keys(CSV_HEADERS) as CsvColumn[]).filter(
    (column) => report.criteria.includesClientNames || !CLIENT_COLUMNS.includes(column),
  );
  const chunks = [BYTE_ORDER_MARK, formatLines([columns.map((column) => CSV_HEADERS[column])])];
  await processInBatches(
    report.rows,
    (rows) => {
      const records = rows.map((row) => {
        const cells = getCells(buildExportRow(row, report.lookups));
        return columns.map((column) => escapeFormula(cells[column] ?? ''));
      });
      chunks.push(formatLines(records));
    },
    onProgress,
  );
  return chunks.join('');
}
