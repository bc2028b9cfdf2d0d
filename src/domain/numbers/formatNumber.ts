import Big from 'big.js';

type Decimal = Big | string | number;

/** Rounds `value` half-up to `decimalPlaces` and separates thousands: `1,284.40`. */
export function formatDecimal(value: Decimal, decimalPlaces: number): string {
  return new Big(value)
    .toFixed(decimalPlaces, Big.roundHalfUp)
    .replace(/\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatInteger(value: Decimal): string {
  return formatDecimal(value, 0);
}

/** Returns `$1,284.40` or `-$4.00`. */
export function formatDollars(amount: Decimal): string {
  return formatDecimal(amount, 2).replace(/^-?/, (sign) => `${sign}$`);
}

/** Returns miles as screens show them, to one decimal place and without the unit. */
export function formatMiles(miles: Decimal): string {
  return formatDecimal(miles, 1);
}

/** Returns `41,200` or `41,200.6`, so that the difference of two printed readings is exact. */
export function formatOdometer(miles: Decimal): string {
  return formatDecimal(miles, 2).replace(/\.?0{1,2}$/, '');
}

/** Returns `72.5¢`. */
export function formatRate(centsPerMile: Decimal): string {
  return `${new Big(centsPerMile).toFixed()}¢`;
}

/** Returns `1 trip` or `2,500 trips`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
