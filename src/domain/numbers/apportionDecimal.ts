import Big from 'big.js';
import { sumDecimals } from './decimal';

/** Divides `total` in proportion to `weights`, into hundredths that add up to `total` exactly. */
export function apportionDecimal(total: string, weights: readonly string[]): string[] {
  const totalWeight = sumDecimals(weights);
  const computeCumulativeShare = (weightCount: number) =>
    sumDecimals(weights.slice(0, weightCount))
      .times(total)
      .div(totalWeight)
      .round(2, Big.roundHalfUp);
  return weights.map((_, index) =>
    computeCumulativeShare(index + 1)
      .minus(computeCumulativeShare(index))
      .toFixed(),
  );
}
