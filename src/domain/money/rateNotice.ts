import { formatRate } from '../numbers/formatNumber';

interface UnconfirmedRate {
  year: number;
  centsPerMile: string;
}

/** Returns the one line that flags `rates`, or null if there are none. */
export function formatRateNotice(rates: readonly UnconfirmedRate[]): string | null {
  const [firstRate] = rates;
  if (!firstRate) return null;
  if (rates.length === 1) {
    return `The ${firstRate.year} rate of ${formatRate(firstRate.centsPerMile)} a mile isn’t confirmed yet.`;
  }
  const years = [...new Set(rates.map((rate) => rate.year))];
  return `The rates for ${years.join(', ')} aren’t confirmed yet.`;
}
