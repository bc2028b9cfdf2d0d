import { isSameDateRange } from '../../domain/dates/dateRangePresets';
import { formatDate, formatDateRange } from '../../domain/dates/formatDate';
import { type DateRange, getMonthRange, getYearMonth } from '../../domain/dates/localDate';

/** Returns `2026` or `2026–27` for whole years, `Mar 2026` for a month, and otherwise both dates. */
export function formatRangeLabel(range: DateRange): string {
  const { startDate, endDate } = range;
  if (startDate.endsWith('-01-01') && endDate.endsWith('-12-31')) {
    const startYear = formatDate(startDate, 'yyyy');
    return endDate.startsWith(startYear) ? startYear : `${startYear}–${formatDate(endDate, 'yy')}`;
  }
  const isWholeMonth = isSameDateRange(range, getMonthRange(getYearMonth(startDate)));
  return isWholeMonth ? formatDate(startDate, 'MMM yyyy') : formatDateRange(range);
}
