import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  type DateRange,
  getTimeOfDay,
  getYear,
  type Instant,
  type LocalDate,
  MINUTE_MS,
  shiftLocalDate,
  type TimeOfDay,
} from './localDate';

/** Formats `date` with a date-fns `pattern`; the default gives `Mar 4, 2024`. */
export function formatDate(date: LocalDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Returns `Today`, `Yesterday`, `Mon, Nov 9`, or `Nov 9, 2025` for another year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === shiftLocalDate(today, -1)) return 'Yesterday';
  return getYear(date) === getYear(today) ? formatDate(date, 'EEE, MMM d') : formatDate(date);
}

/** Returns `Jan 1 – Dec 31, 2026`, with both years where they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  const isSameYear = getYear(startDate) === getYear(endDate);
  const startText = isSameYear ? formatDate(startDate, 'MMM d') : formatDate(startDate);
  return `${startText} – ${formatDate(endDate)}`;
}

/** Returns `2:05 PM`. */
export function formatTimeOfDay(time: TimeOfDay): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns the time that a clock at `utcOffsetMinutes` showed at `instant`. */
export function formatTime(instant: Instant, utcOffsetMinutes: number): string {
  return formatTimeOfDay(getTimeOfDay(instant, utcOffsetMinutes));
}

/** Returns `25 min`, `2 hr` or `1 hr 5 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}
