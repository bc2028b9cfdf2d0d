import {
  computeTimestamp,
  DAY_MS,
  getLocalDate,
  type LocalDate,
  resolveUtcOffsetMinutes,
  type TimeZone,
} from '../domain/dates/localDate';
import { UserError } from '../domain/UserError';
import type { ImportField } from './columnNames';
import { FIELD_LABELS } from './fieldLabels';
import { type DateCell, isYearlessDateCell, parseDateCell } from './parseDateCell';
import { parseTimeCell, parseUtcOffsetCell } from './parseTimeCell';
import type { RowReader } from './RowReader';

export interface RowSchedule {
  date: LocalDate;
  utcOffsetMinutes: number;
  hasTimes: boolean;
  /** Local noon if `hasTimes` is false. */
  startTimestamp: number;
  /** Equals `startTimestamp` if the row has no end time. */
  endTimestamp: number;
}

const MIDNIGHT = '00:00';
const NOON = '12:00';
/** A time such as `1:10`, which after a start at `12:30` is in the afternoon. */
const TWELVE_HOUR_PATTERN = /^[1-9]:\d\d$/;

export function readDate(row: RowReader, field: ImportField): DateCell | null {
  const { dateOrder, year } = row.format;
  const example = dateOrder === 'monthFirst' ? '12/31/2026' : '31/12/2026';
  return row.readValue(field, `a date like ${example}`, (cell) => {
    const dateCell = parseDateCell(cell, dateOrder);
    if (dateCell || !isYearlessDateCell(cell)) return dateCell;
    if (year === undefined) throw new UserError(`${FIELD_LABELS[field]}: “${cell}” has no year.`);
    return parseDateCell(`${cell} ${year}`, dateOrder);
  });
}

/** Reads the row's date and times. A time that names no zone is local to `timeZone`. */
export function readRowSchedule(row: RowReader, timeZone: TimeZone): RowSchedule {
  const startDate = readDate(row, 'date');
  if (!startDate) throw new UserError('No date.');
  const endDate = readDate(row, 'endDate');
  const start = readTime(row, 'startTime', startDate);
  const end = readTime(row, 'endTime', endDate ?? { ...start, time: null });
  const rowOffsetMinutes = row.readValue('utcOffset', 'like UTC-06:00', parseUtcOffsetCell);

  // Spreadsheets write a date alone as midnight.
  const isDateAlone =
    rowOffsetMinutes === null && start.time === MIDNIGHT && (end.time ?? MIDNIGHT) === MIDNIGHT;
  if (start.time === null || isDateAlone) {
    const { date } = start;
    const utcOffsetMinutes = resolveUtcOffsetMinutes(date, NOON, timeZone);
    const startTimestamp = computeTimestamp(date, NOON, utcOffsetMinutes);
    return {
      date,
      utcOffsetMinutes,
      hasTimes: false,
      startTimestamp,
      endTimestamp: startTimestamp,
    };
  }

  const writtenOffsetMinutes =
    start.utcOffsetMinutes ??
    rowOffsetMinutes ??
    resolveUtcOffsetMinutes(start.date, start.time, timeZone);
  const startTimestamp = computeTimestamp(start.date, start.time, writtenOffsetMinutes);
  let endTimestamp = startTimestamp;
  if (end.time !== null) {
    endTimestamp = computeTimestamp(
      end.date,
      end.time,
      end.utcOffsetMinutes ?? writtenOffsetMinutes,
    );
    const clockPeriodMs = TWELVE_HOUR_PATTERN.test(row.getCell('endTime')) ? DAY_MS / 2 : DAY_MS;
    while (endTimestamp < startTimestamp && end.date === start.date) endTimestamp += clockPeriodMs;
    if (endTimestamp < startTimestamp) throw new UserError('The trip ends before it starts.');
  }
  // A timestamp in UTC does not say where the trip was, and its date can be in another tax year.
  const utcOffsetMinutes =
    start.utcOffsetMinutes === 0
      ? timeZone.getUtcOffsetMinutes(startTimestamp)
      : writtenOffsetMinutes;
  const date = getLocalDate(startTimestamp, utcOffsetMinutes);
  return { date, utcOffsetMinutes, hasTimes: true, startTimestamp, endTimestamp };
}

/** Returns `dateCell` with the time in `field`, which may hold a date as well. */
function readTime(row: RowReader, field: ImportField, dateCell: DateCell): DateCell {
  const dateTime = row.readValue(field, 'a time', (cell) => {
    const time = parseTimeCell(cell);
    return time === null
      ? parseDateCell(cell, row.format.dateOrder)
      : { date: dateCell.date, time, utcOffsetMinutes: null };
  });
  return dateTime ?? dateCell;
}
