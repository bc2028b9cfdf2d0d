import Big from 'big.js';

export const ZERO = new Big(0);

export function sumDecimals(values: readonly (Big | string)[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), ZERO);
}
