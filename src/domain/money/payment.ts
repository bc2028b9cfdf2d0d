import type Big from 'big.js';
import { z } from 'zod';
import type { LocalDate } from '../dates/localDate';
import { createDecimalField } from '../forms/formFields';
import { sumDecimals } from '../numbers/decimal';
import { formatDollars } from '../numbers/formatNumber';
import { localDateSchema } from '../records/fieldSchemas';
import type { RatePeriod } from '../records/ratePeriod';
import type { Trip } from '../records/trip';
import { compareTrips } from '../trips/compareTrips';
import { UserError } from '../UserError';
import { computeTripAmounts } from './deduction';

export interface Payment {
  /** In dollars. */
  amount: string;
  date: LocalDate;
}

interface TripBalance {
  trip: Trip;
  /** Above 0. */
  outstanding: Big;
}

export interface Balances {
  /** Oldest first. */
  tripBalances: TripBalance[];
  totalOutstanding: Big;
}

/** The part of a payment that goes to one trip. `outstanding` is the balance before it. */
export interface Allocation extends TripBalance {
  amount: Big;
}

/** Returns the balances of the `trips` that have an outstanding amount. */
export function computeBalances(
  trips: readonly Trip[],
  ratePeriods: readonly RatePeriod[],
): Balances {
  const tripBalances = [...trips]
    .sort(compareTrips)
    .map((trip) => ({ trip, outstanding: computeTripAmounts(trip, ratePeriods).outstanding }))
    .filter(({ outstanding }) => outstanding.gt(0));
  return {
    tripBalances,
    totalOutstanding: sumDecimals(tripBalances.map(({ outstanding }) => outstanding)),
  };
}

function findAmountError(amount: Big, totalOutstanding: Big): string | null {
  if (amount.lte(0)) return 'The payment must be more than $0.';
  if (amount.lte(totalOutstanding)) return null;
  return `${formatDollars(amount)} is more than the ${formatDollars(totalOutstanding)} outstanding.`;
}

export function createPaymentSchema(totalOutstanding: Big) {
  return z.object({
    amount: createDecimalField('Enter an amount, like 250.00.', (amount) =>
      findAmountError(amount, totalOutstanding),
    ),
    date: localDateSchema,
  });
}

/** Spreads `amount` over the oldest trips. Only the last allocation can be a part payment. */
export function allocatePayment(
  { tripBalances, totalOutstanding }: Balances,
  amount: Big,
): Allocation[] {
  const error = findAmountError(amount, totalOutstanding);
  if (error !== null) throw new UserError(error);

  const allocations: Allocation[] = [];
  let remainingAmount = amount;
  for (const balance of tripBalances) {
    if (remainingAmount.eq(0)) break;
    const share = remainingAmount.lt(balance.outstanding) ? remainingAmount : balance.outstanding;
    allocations.push({ ...balance, amount: share });
    remainingAmount = remainingAmount.minus(share);
  }
  return allocations;
}

/** Adds the allocation to what its trip was paid before. The trip keeps its latest payment's date. */
export function getReimbursementFields(
  { trip, amount }: Allocation,
  date: LocalDate,
): Pick<Trip, 'reimbursedAmount' | 'reimbursedAt'> {
  const { reimbursedAmount, reimbursedAt } = trip;
  return {
    reimbursedAmount: amount.plus(reimbursedAmount ?? 0).toFixed(),
    reimbursedAt: reimbursedAt !== null && reimbursedAt > date ? reimbursedAt : date,
  };
}
