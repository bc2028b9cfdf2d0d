import type { DateRange, LocalDate } from './localDate';

/** Returns the range from the earliest of `dates` to the latest, or null if there are none. */
export function getEnclosingRange(dates: readonly LocalDate[]): DateRange | null {
  if (dates.length === 0) return null;
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
