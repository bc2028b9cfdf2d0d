import { isSameDateRange } from '../../domain/dateRangePresets';
import { formatDate, formatDateRange } from '../../domain/formatDate';
import {
  type DateRange,
  getMonthRange,
  getYear,
  getYearMonth,
  getYearRange,
} from '../../domain/localDate';

/** Returns `2026` for a whole year, `Mar 2026` for a whole month, and otherwise both dates. */
export function formatRangeLabel(range: DateRange): string {
  const { startDate } = range;
  if (isSameDateRange(range, getYearRange(getYear(startDate))))
    return formatDate(startDate, 'yyyy');
  const isWholeMonth = isSameDateRange(range, getMonthRange(getYearMonth(startDate)));
  return isWholeMonth ? formatDate(startDate, 'MMM yyyy') : formatDateRange(range);
}
