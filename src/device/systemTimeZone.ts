// Hermes's `Date` keeps the time zone that the process started in, and with tracking on the process
// runs for days. `Intl` reads the current zone, but is too slow for every row of an import.
import { MINUTE_MS } from '../domain/dates/localDate';

const MAX_READING_AGE_MS = 1_000;

function readTimeZone() {
  // A locale whose default is the 24-hour clock: `31/12/2026, 23:59`.
  const formatter = new Intl.DateTimeFormat('en-GB', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  return { name: formatter.resolvedOptions().timeZone, formatter, readAt: Date.now() };
}

const launchZone = readTimeZone();
let currentZone = launchZone;

function computeOffsetMinutes(formatter: Intl.DateTimeFormat, timestamp: number): number {
  const [day = NaN, month = NaN, year = NaN, hour = NaN, minute = NaN] =
    formatter.format(timestamp).match(/\d+/g)?.map(Number) ?? [];
  const wallClockMinutes = Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS;
  return wallClockMinutes - Math.floor(timestamp / MINUTE_MS);
}

/** Returns the UTC offset at `timestamp` of the time zone that the phone is in now. */
export function getUtcOffsetMinutes(timestamp: number): number {
  if (Math.abs(Date.now() - currentZone.readAt) > MAX_READING_AGE_MS) currentZone = readTimeZone();
  if (currentZone.name !== launchZone.name) {
    return computeOffsetMinutes(currentZone.formatter, timestamp);
  }
  // Subtraction, because negating the offset of UTC would give -0.
  return 0 - new Date(timestamp).getTimezoneOffset();
}
