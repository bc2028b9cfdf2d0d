import { z } from 'zod';
import { getItemAt } from '../arrays';
import { getYear, type LocalDate } from '../dates/localDate';
import { decimalSchema, localDateSchema } from './fieldSchemas';

export const MIN_CENTS_PER_MILE = 10;
export const MAX_CENTS_PER_MILE = 200;

export const ratePeriodSchema = z.object({
  /** The primary key. The period lasts until the next one begins. */
  effectiveFrom: localDateSchema,
  centsPerMile: decimalSchema.refine(
    (cents) => Number(cents) >= MIN_CENTS_PER_MILE && Number(cents) <= MAX_CENTS_PER_MILE,
    `centsPerMile must be from ${MIN_CENTS_PER_MILE} to ${MAX_CENTS_PER_MILE}`,
  ),
  /** False for a figure that the IRS has not published and the user has not confirmed. */
  isConfirmed: z.boolean(),
  /** True if the user added the period or changed its rate. A bundled period never replaces it. */
  isUserEdited: z.boolean(),
});

export type RatePeriod = z.infer<typeof ratePeriodSchema>;

export interface AppliedRate {
  period: RatePeriod;
  /** False if the period is unconfirmed, or is the fallback for a year with no rate. */
  isConfirmed: boolean;
}

/**
 * Returns the rate for `date`: that of the latest period that has begun, or else of the earliest.
 * `periods` must be in ascending `effectiveFrom` order.
 */
export function findRate(periods: readonly RatePeriod[], date: LocalDate): AppliedRate {
  const period = periods.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  if (!period) return { period: getItemAt(periods, 0), isConfirmed: false };
  return {
    period,
    isConfirmed: period.isConfirmed && getYear(period.effectiveFrom) === getYear(date),
  };
}
