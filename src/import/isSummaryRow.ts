import { isPlaceholderCell } from './cellText';
import { isDateCell } from './parseDateCell';

/** `Total`, `Grand total:`, `March subtotal` or `Total miles`, but not `Total Wine`. */
const TOTAL_LABEL_PATTERN = /^(\w+ ){0,2}(sub-?)?totals?( (\w+ )?(miles|mileage|distance))?:?$/i;
const TOTAL_WORD_PATTERN = /total/i;

/** True for a total, a section title or a footer. No trip is lost by ignoring such a row. */
export function isSummaryRow(cells: readonly string[], dateCell: string): boolean {
  const filledCells = cells.filter((cell) => !isPlaceholderCell(cell));
  if (filledCells.length <= 1 && !/\d/.test(filledCells.join(''))) return true;
  if (TOTAL_WORD_PATTERN.test(dateCell)) return true;
  return hasOnlyTotalLabels(cells, dateCell) && !isDateCell(dateCell);
}

/** True if a total's label is the only text in `cells`, as in a daily total that has its date. */
export function hasOnlyTotalLabels(cells: readonly string[], dateCell: string): boolean {
  const textCells = cells.filter((cell) => cell !== dateCell && /^[a-z]/i.test(cell));
  return textCells.length > 0 && textCells.every((cell) => TOTAL_LABEL_PATTERN.test(cell));
}
