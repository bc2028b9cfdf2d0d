import type { TimeOfDay } from '../domain/dates/localDate';

const TIME_PATTERN =
  /^(\d{1,2})(?:[:.](\d\d)(?::\d\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.? ?(?:m\.?)?)?$/i;
const UTC_OFFSET_PATTERN = /^(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d):?([0-5]\d))$/i;
const MIN_UTC_OFFSET_MINUTES = -720;
const MAX_UTC_OFFSET_MINUTES = 840;

/** Parses `13:02`, `1:02:45 PM`, `1.02 p.m.` or `1pm`, without the seconds. */
export function parseTimeCell(cell: string): TimeOfDay | null {
  const [, hourText, minuteText, meridiem] = TIME_PATTERN.exec(cell.normalize('NFKC')) ?? [];
  if (minuteText === undefined && meridiem === undefined) return null;
  const writtenHour = Number(hourText);
  if (writtenHour > (meridiem ? 12 : 23) || Number(minuteText) > 59) return null;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (writtenHour % 12) + afternoonHours : writtenHour;
  return `${String(hour).padStart(2, '0')}:${minuteText ?? '00'}`;
}

/** Parses `UTC-06:00`, `-0600` or `Z` to minutes. */
export function parseUtcOffsetCell(cell: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(cell);
  if (!match) return null;
  const [, sign, hours = '0', minutes = '0'] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  const offsetMinutes = sign === '-' && magnitude > 0 ? -magnitude : magnitude;
  const isInRange =
    offsetMinutes >= MIN_UTC_OFFSET_MINUTES && offsetMinutes <= MAX_UTC_OFFSET_MINUTES;
  return isInRange ? offsetMinutes : null;
}
