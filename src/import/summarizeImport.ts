import type Big from 'big.js';
import { computeTripAmounts } from '../domain/money/deduction';
import { sumDecimals, ZERO } from '../domain/numbers/decimal';
import { processInBatches } from '../domain/processInBatches';
import type { RatePeriod } from '../domain/records/ratePeriod';
import { type Classification, isCommuteTrip, type Trip } from '../domain/records/trip';
import type { Category } from './parseCategoryCell';

export interface CategoryTotals {
  tripCount: number;
  miles: Big;
  /** The deduction that the trips have as business trips. */
  potentialDeduction: Big;
}

export type ImportTotals = Record<Category, CategoryTotals>;

function createEmptyTotals(): CategoryTotals {
  return { tripCount: 0, miles: ZERO, potentialDeduction: ZERO };
}

function getCategory(trip: Trip): Category {
  if (isCommuteTrip(trip)) return 'commute';
  return trip.status === 'recording' ? 'unclassified' : trip.status;
}

export async function summarizeImport(
  trips: readonly Trip[],
  ratePeriods: readonly RatePeriod[],
): Promise<ImportTotals> {
  const totalsByCategory = {
    business: createEmptyTotals(),
    personal: createEmptyTotals(),
    commute: createEmptyTotals(),
    unclassified: createEmptyTotals(),
  };
  await processInBatches(trips, (batch) => {
    for (const trip of batch) {
      const { miles, potentialDeduction } = computeTripAmounts(trip, ratePeriods);
      const totals = totalsByCategory[getCategory(trip)];
      totals.tripCount += 1;
      totals.miles = totals.miles.plus(miles);
      totals.potentialDeduction = totals.potentialDeduction.plus(potentialDeduction);
    }
  });
  return totalsByCategory;
}

export function sumCategoryTotals(parts: readonly CategoryTotals[]): CategoryTotals {
  return {
    tripCount: parts.reduce((sum, part) => sum + part.tripCount, 0),
    miles: sumDecimals(parts.map((part) => part.miles)),
    potentialDeduction: sumDecimals(parts.map((part) => part.potentialDeduction)),
  };
}

/** Returns `totals` with the unclassified trips counted under `classification`, if there is one. */
export function classifyTotals(
  totals: ImportTotals,
  classification: Classification | null,
): ImportTotals {
  if (classification === null) return totals;
  return {
    ...totals,
    unclassified: createEmptyTotals(),
    [classification]: sumCategoryTotals([totals[classification], totals.unclassified]),
  };
}
