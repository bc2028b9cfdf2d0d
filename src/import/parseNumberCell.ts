import Big from 'big.js';
import { parseDecimal } from '../domain/numbers/parseDecimal';
import { normalizeKeyword } from './cellText';

export type DistanceUnit = 'miles' | 'kilometers';

const UNIT_SUFFIX_PATTERN = /(?:mi|miles?|kms?|kilomet(?:er|re)s?|usd)\.?$|\$$/i;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
/** A comma that cannot separate thousands, because three digits do not follow it. */
const DECIMAL_COMMA_PATTERN = /^[^,]*\d,(\d{1,2}|\d{4,})\D*$/;
/** `1,234` or `1.234`: either one thousand and more, or one and a fraction. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const MAX_NUMBER_LENGTH = 40;

export function hasDecimalComma(cell: string): boolean {
  return DECIMAL_COMMA_PATTERN.test(cell);
}

/**
 * Parses what `parseDecimal` does, and also a unit after the number and a spreadsheet's exponent.
 * `usesDecimalComma` says whether `12,345` is a fraction or is twelve thousand.
 */
export function parseNumberCell(cell: string, usesDecimalComma = false): Big | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = removeUnit(cell);
  if (EXPONENT_PATTERN.test(text) || (usesDecimalComma && AMBIGUOUS_PATTERN.test(text))) {
    return new Big(text.replace(',', '.'));
  }
  return parseDecimal(text);
}

/** Parses a reading. No odometer shows three decimal places, so `41.200` is 41,200, as is `41 200`. */
export function parseOdometerCell(cell: string): Big | null {
  return parseNumberCell(
    removeUnit(cell)
      .replace(/ (?=\d{3}\b)/g, '')
      .replace(AMBIGUOUS_PATTERN, '$1$3'),
  );
}

/** Returns the unit that a header or cell names, as in `Distance (km)` and `12.4 mi`. */
export function findDistanceUnit(text: string): DistanceUnit | null {
  const keyword = normalizeKeyword(text);
  if (/kms?\b|kilomet/.test(keyword)) return 'kilometers';
  return /(\b|\d)(mi|miles?)\b/.test(keyword) ? 'miles' : null;
}

function removeUnit(cell: string): string {
  return cell.normalize('NFKC').replace(UNIT_SUFFIX_PATTERN, '').trim();
}
