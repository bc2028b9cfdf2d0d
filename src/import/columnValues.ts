// Predicates on a column's sample cells, for a column name that has several meanings.
import { parseBooleanCell, parseCategoryCell, parseRoundTripCell } from './parseCategoryCell';
import { isDateCell } from './parseDateCell';
import { parseNumberCell } from './parseNumberCell';
import { parseTimeCell } from './parseTimeCell';

export type ValuesPredicate = (cells: readonly string[]) => boolean;

function requireMajority(isValue: (cell: string) => boolean): ValuesPredicate {
  return (cells) => cells.length > 0 && cells.filter(isValue).length * 2 >= cells.length;
}

const isNumber = (cell: string) => parseNumberCell(cell) !== null;
const isWrittenDate = (cell: string) => isDateCell(cell) && !isNumber(cell);

export const hasNumbers = requireMajority(isNumber);
export const hasDates = requireMajority(isWrittenDate);
export const hasTimes = requireMajority(
  (cell) => parseTimeCell(cell) !== null || isWrittenDate(cell),
);
export const hasCategories = requireMajority((cell) => parseCategoryCell(cell) !== null);
export const hasFlags = requireMajority((cell) => parseBooleanCell(cell) !== null);
export const hasRoundTripFlags = requireMajority((cell) => parseRoundTripCell(cell) !== null);

/** A column of ones and zeros holds flags, not distances. Its last cell may be their sum. */
export function hasDistances(cells: readonly string[]): boolean {
  const isBinary = cells.includes('1') && cells.slice(0, -1).every((cell) => /^[01]$/.test(cell));
  return hasNumbers(cells) && !isBinary;
}
