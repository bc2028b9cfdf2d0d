import Big from 'big.js';

const DECIMAL_POINT_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_BY_COMMA_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+,\d*|,\d+|[1-9]\d{0,2}(\.\d{3})+,\d+)$/;

/**
 * Parses a number as people type it: `12.4`, `12,4`, `.5`, `1,000`, ` 12 `, `$6.00` or `-1`.
 * A comma before exactly three digits separates thousands. Returns null for any other `text`.
 */
export function parseDecimal(text: string): Big | null {
  const signedText = text.trim().replace(/^(-?)\$\s*/, '$1');
  const sign = signedText.startsWith('-') ? '-' : '';
  const digits = signedText.slice(sign.length);
  if (DECIMAL_POINT_PATTERN.test(digits)) return new Big(sign + digits);
  if (GROUPED_BY_COMMA_PATTERN.test(digits)) return new Big(sign + digits.replaceAll(',', ''));
  if (DECIMAL_COMMA_PATTERN.test(digits)) {
    return new Big(sign + digits.replaceAll('.', '').replace(',', '.'));
  }
  return null;
}
