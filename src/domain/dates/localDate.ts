// Calendar values that do not depend on the time zone in which they are read.
import { addDays } from 'date-fns/addDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. String order equals calendar order. */
export type LocalDate = string;
/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;
/** An ISO 8601 UTC time with milliseconds. */
export type Instant = string;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function convertToInstant(timestamp: number): Instant {
  return new Date(timestamp).toISOString();
}

function getWallClockText(time: Instant | number, utcOffsetMinutes: number): string {
  return convertToInstant(new Date(time).getTime() + utcOffsetMinutes * MINUTE_MS);
}

/** `utcOffsetMinutes` is local time minus UTC: -360 in Texas in winter. */
export function getLocalDate(time: Instant | number, utcOffsetMinutes: number): LocalDate {
  return getWallClockText(time, utcOffsetMinutes).slice(0, 10);
}

export function getTimeOfDay(time: Instant | number, utcOffsetMinutes: number): TimeOfDay {
  return getWallClockText(time, utcOffsetMinutes).slice(11, 16);
}

/** Returns the epoch milliseconds at which a clock at `utcOffsetMinutes` shows `date` and `time`. */
export function computeTimestamp(
  date: LocalDate,
  time: TimeOfDay,
  utcOffsetMinutes: number,
): number {
  return Date.parse(`${date}T${time}:00.000Z`) - utcOffsetMinutes * MINUTE_MS;
}

export interface TimeZone {
  getUtcOffsetMinutes(timestamp: number): number;
}

export function getLocalDateIn(timeZone: TimeZone, time: Instant | number): LocalDate {
  return getLocalDate(time, timeZone.getUtcOffsetMinutes(new Date(time).getTime()));
}

/** Returns the UTC offset that `timeZone` has when its clocks show `date` and `time`. */
export function resolveUtcOffsetMinutes(
  date: LocalDate,
  time: TimeOfDay,
  timeZone: TimeZone,
): number {
  // The first estimate is wrong within hours of a daylight saving transition.
  const estimatedOffsetMinutes = timeZone.getUtcOffsetMinutes(computeTimestamp(date, time, 0));
  return timeZone.getUtcOffsetMinutes(computeTimestamp(date, time, estimatedOffsetMinutes));
}

/** Returns the calendar day of `date` in the runtime's time zone, for date-fns and picker results. */
export function convertToLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return convertToLocalDate(addDays(parseISO(date), dayCount));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns `YYYY-MM`. */
export function getYearMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseISO(date).getDay();
}

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getMonthRange(yearMonth: string): DateRange {
  const startDate = `${yearMonth}-01`;
  return { startDate, endDate: convertToLocalDate(endOfMonth(parseISO(startDate))) };
}
