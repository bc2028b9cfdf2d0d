import type { DateOrder } from './parseDateCell';

const MONTH_COUNT = 12;
/** A date whose first two parts are numbers that could each be a day. */
const NUMERIC_DATE_PATTERN = /^\D*(\d{1,2})[-/., ]+(\d{1,2})\b/;
const MONTH_NAME_PATTERN = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;

/**
 * Returns `dayFirst` if more of `dateCells` require it than require `monthFirst`. Returns null if
 * no cell depends on the order, as with `2026-03-04` and `Mar 4, 2026`.
 */
export function detectDateOrder(dateCells: readonly string[]): DateOrder | null {
  let hasNumericDate = false;
  let dayFirstMargin = 0;
  for (const cell of dateCells) {
    const match = NUMERIC_DATE_PATTERN.exec(cell.normalize('NFKC'));
    if (!match || MONTH_NAME_PATTERN.test(cell)) continue;
    hasNumericDate = true;
    if (Number(match[1]) > MONTH_COUNT) dayFirstMargin += 1;
    if (Number(match[2]) > MONTH_COUNT) dayFirstMargin -= 1;
  }
  if (!hasNumericDate) return null;
  return dayFirstMargin > 0 ? 'dayFirst' : 'monthFirst';
}
