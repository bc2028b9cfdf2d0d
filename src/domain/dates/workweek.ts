import { getItemAt } from '../arrays';
import type { WorkHours } from '../records/settings';
import { formatTimeOfDay } from './formatDate';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** Weekday numbers in display order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function formatWeekday(weekday: number): string {
  return getItemAt(WEEKDAY_NAMES, weekday);
}

/** Returns the enabled days, from Monday. */
export function getWorkdays(workHours: readonly WorkHours[]): WorkHours[] {
  return WEEKDAYS_FROM_MONDAY.map((weekday) => getItemAt(workHours, weekday)).filter(
    (day) => day.enabled,
  );
}

export function hasUniformHours(workdays: readonly WorkHours[]): boolean {
  return new Set(workdays.map(({ start, end }) => `${start}-${end}`)).size <= 1;
}

/** Returns `Mon–Sat, 9:00 AM – 6:00 PM`, or `Mon, Wed, hours vary`. */
export function formatWorkHours(workHours: readonly WorkHours[]): string {
  const workdays = getWorkdays(workHours);
  if (workdays.length === 0) return 'No workdays set';
  const { start, end } = getItemAt(workdays, 0);
  const hoursText = hasUniformHours(workdays)
    ? `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`
    : 'hours vary';
  return `${formatWeekdays(workdays.map((day) => day.weekday))}, ${hoursText}`;
}

function formatWeekdays(weekdays: readonly number[]): string {
  const names = weekdays.map((weekday) => formatWeekday(weekday).slice(0, 3));
  const firstIndex = WEEKDAYS_FROM_MONDAY.indexOf(getItemAt(weekdays, 0));
  const lastIndex = WEEKDAYS_FROM_MONDAY.indexOf(getItemAt(weekdays, -1));
  const isRange = weekdays.length > 2 && lastIndex - firstIndex + 1 === weekdays.length;
  return isRange ? `${getItemAt(names, 0)}–${getItemAt(names, -1)}` : names.join(', ');
}
