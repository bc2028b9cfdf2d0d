import { isExists } from 'date-fns/isExists';
import {
  DAY_MS,
  getLocalDate,
  getTimeOfDay,
  type LocalDate,
  MINUTE_MS,
  type TimeOfDay,
} from '../domain/dates/localDate';
import { parseTimeCell, parseUtcOffsetCell } from './parseTimeCell';

/** How `03/04/2026` is read. */
export type DateOrder = 'monthFirst' | 'dayFirst';

export interface DateCell {
  date: LocalDate;
  time: TimeOfDay | null;
  /** Null unless the cell names its time zone. */
  utcOffsetMinutes: number | null;
}

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const LEAP_YEAR = 2024;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH_TIMESTAMP = Date.UTC(1899, 11, 30);
/** Longer than any date, so that the patterns never scan a long note. */
const MAX_DATE_LENGTH = 64;

const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const DATE_TIME_PATTERN =
  /^(.+?)(?:t|,? +(?:at +)?)(\d{1,2}(?::\d\d[\d:.]*(?: ?[ap]\.?m\.?)?| ?[ap]\.?m\.?)) ?(.*)$/;
/** A US time zone's abbreviation, which marks the time as local already. */
const LOCAL_ZONE_PATTERN = /^(|(?:[ecmph]|ak)[sd]?t)$/;
const WEEKDAY_PATTERN = /[-, (]*\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[-., )]*/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ](\d{1,2}|[a-z]{3,9})[-/. ](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN =
  /^(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,2}|[a-z]{3,9})[-/., '’]+(\d{4}|\d\d)$/;

/** Parses a date in one of the spellings in `docs/import.md`, with an optional time after it. */
export function parseDateCell(cell: string, dateOrder: DateOrder): DateCell | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = cell.normalize('NFKC').toLowerCase();
  if (SERIAL_PATTERN.test(text)) return parseSerialDate(Number(text.replace(',', '.')));
  const [, dateText = text, timeText, zoneText = ''] = DATE_TIME_PATTERN.exec(text) ?? [];
  const date = parseCalendarDate(dateText, dateOrder);
  if (date === null) return null;
  if (timeText === undefined) return { date, time: null, utcOffsetMinutes: null };
  const time = parseTimeCell(timeText);
  const utcOffsetMinutes = parseUtcOffsetCell(zoneText);
  const isZoneKnown = utcOffsetMinutes !== null || LOCAL_ZONE_PATTERN.test(zoneText);
  return time !== null && isZoneKnown ? { date, time, utcOffsetMinutes } : null;
}

export function isDateCell(cell: string): boolean {
  return (parseDateCell(cell, 'monthFirst') ?? parseDateCell(cell, 'dayFirst')) !== null;
}

/** True for `3/4` and for `4-Mar`, which is how Excel saves a date that was typed without a year. */
export function isYearlessDateCell(cell: string): boolean {
  return !isDateCell(cell) && isDateCell(`${cell} ${LEAP_YEAR}`);
}

function parseSerialDate(serial: number): DateCell | null {
  const timestamp = SERIAL_EPOCH_TIMESTAMP + Math.round((serial * DAY_MS) / MINUTE_MS) * MINUTE_MS;
  if (!isSupportedYear(new Date(timestamp).getUTCFullYear())) return null;
  const time = Number.isInteger(serial) ? null : getTimeOfDay(timestamp, 0);
  return { date: getLocalDate(timestamp, 0), time, utcOffsetMinutes: null };
}

function parseCalendarDate(dateText: string, dateOrder: DateOrder): LocalDate | null {
  const text = dateText
    .replace(WEEKDAY_PATTERN, ' ')
    .trim()
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1');
  const [, year, month, day] = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text) ?? [];
  if (year && month && day) return buildLocalDate(year, month, day);

  const [, firstPart, secondPart, lastPart] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (!firstPart || !secondPart || !lastPart) return null;
  const isDayFirst =
    isMonthName(secondPart) || (dateOrder === 'dayFirst' && !isMonthName(firstPart));
  return isDayFirst
    ? buildLocalDate(lastPart, secondPart, firstPart)
    : buildLocalDate(lastPart, firstPart, secondPart);
}

function buildLocalDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? MIN_YEAR : 0);
  const month = isMonthName(monthText)
    ? MONTH_NAMES.findIndex((name) => name.startsWith(monthText)) + 1
    : Number(monthText);
  if (!isSupportedYear(year) || !isExists(year, month - 1, Number(dayText))) return null;
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function isMonthName(datePart: string): boolean {
  return Number.isNaN(Number(datePart));
}

function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}
