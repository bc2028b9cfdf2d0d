import { isPlaceholderCell, normalizeKeyword } from './cellText';
import { isDateCell } from './parseDateCell';

const MONTH_SOURCE =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?';
const MONTH_TITLE_PATTERN = new RegExp(`^(${MONTH_SOURCE})\\W+(20)?\\d\\d$`, 'i');
const TOTAL_WORD_PATTERN = /total|\bytd\b|year.to.date/i;
/** The words that a total's label consists of. */
const LABEL_WORD_PATTERN = new RegExp(
  `^((sub)?totals?|sub|grand|running|ytd|for|of|the|this|to|date|day|daily|(week|month|quarter|year)(ly)?|annual|q?\\d+|miles|mileage|distance|business|personal|${MONTH_SOURCE})$`,
);
/** Excel's Subtotal command labels a group with its value, as in `Sedan Total`. */
const GROUP_TOTAL_PATTERN = /^([a-z]+ ){1,2}(sub)?totals?$/;
/** A note such as `12 miles total` is not a label. */
const LEADING_MILES_PATTERN = /^\d{1,3}\b/;
const ZERO_PATTERN = /^\$?0([.,]0+)?$/;

/** True for `Grand total:`, `Total for March` or `YTD miles`, but not for `Total Wine`. */
export function isTotalLabel(cell: string): boolean {
  if (!TOTAL_WORD_PATTERN.test(cell) || LEADING_MILES_PATTERN.test(cell)) return false;
  const keyword = normalizeKeyword(cell);
  return (
    GROUP_TOTAL_PATTERN.test(keyword) ||
    keyword.split(' ').every((word) => LABEL_WORD_PATTERN.test(word))
  );
}

/**
 * True for a total, a section title, a footer, or a template's unused row whose formulas give 0.
 * No trip is lost by ignoring such a row.
 */
export function isSummaryRow(cells: readonly string[], dateCell: string): boolean {
  if (TOTAL_WORD_PATTERN.test(dateCell)) return true;
  if (cells.some(isTotalLabel)) return !isDateCell(dateCell);
  const [firstCell = '', secondCell] = cells.filter(
    (cell) => !isPlaceholderCell(cell) && !ZERO_PATTERN.test(cell),
  );
  return secondCell === undefined && (!/\d/.test(firstCell) || MONTH_TITLE_PATTERN.test(firstCell));
}
