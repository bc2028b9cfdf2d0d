import { formatDateRange, formatDuration, formatRelativeDate, formatTimeOfDay } from './formatDate';
import { MINUTE_MS } from './localDate';

test.each([
  ['2026-11-11', 'Today'],
  ['2026-11-10', 'Yesterday'],
  ['2026-11-09', 'Mon, Nov 9'],
  ['2025-11-09', 'Nov 9, 2025'],
])('formats %s relative to 2026-11-11 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2026-11-11')).toBe(expected);
});

test.each([
  ['2026-01-01', '2026-12-31', 'Jan 1 – Dec 31, 2026'],
  ['2025-12-01', '2026-01-31', 'Dec 1, 2025 – Jan 31, 2026'],
  ['2026-03-04', '2026-03-04', 'Mar 4, 2026'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['14:31', '2:31 PM'],
])('formats the time %s as %s', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

test.each([
  [25, '25 min'],
  [65, '1 hr 5 min'],
  [120, '2 hr'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});
