import type { LocalDate } from '../dates/localDate';
import type { RatePeriod } from '../records/ratePeriod';

/** The IRS standard mileage rates for business use. */
export const BUNDLED_RATE_PERIODS: readonly RatePeriod[] = [
  { effectiveFrom: '2018-01-01', centsPerMile: '54.5' },
  { effectiveFrom: '2019-01-01', centsPerMile: '58' },
  { effectiveFrom: '2020-01-01', centsPerMile: '57.5' },
  { effectiveFrom: '2021-01-01', centsPerMile: '56' },
  { effectiveFrom: '2022-01-01', centsPerMile: '58.5' },
  { effectiveFrom: '2022-07-01', centsPerMile: '62.5' },
  { effectiveFrom: '2023-01-01', centsPerMile: '65.5' },
  { effectiveFrom: '2024-01-01', centsPerMile: '67' },
  { effectiveFrom: '2025-01-01', centsPerMile: '70' },
  // IRS Notice 2026-10.
  { effectiveFrom: '2026-01-01', centsPerMile: '72.5' },
  // IRS Announcement 2026-11.
  { effectiveFrom: '2026-07-01', centsPerMile: '76' },
  // Not a published IRS figure.
  { effectiveFrom: '2027-01-01', centsPerMile: '72.5', isConfirmed: false },
].map((period) => ({ isConfirmed: true, isUserEdited: false, ...period }));

export function findBundledPeriod(effectiveFrom: LocalDate): RatePeriod | undefined {
  return BUNDLED_RATE_PERIODS.find((period) => period.effectiveFrom === effectiveFrom);
}

/**
 * Returns the `bundledPeriods` to write at launch: those that are missing from `storedPeriods`, and
 * those that change the rate of, or confirm, a stored period that the user has not edited.
 */
export function selectRateUpdates(
  storedPeriods: readonly RatePeriod[],
  bundledPeriods: readonly RatePeriod[],
): RatePeriod[] {
  return bundledPeriods.filter((bundled) => {
    const stored = storedPeriods.find((period) => period.effectiveFrom === bundled.effectiveFrom);
    if (!stored) return true;
    if (stored.isUserEdited) return false;
    return (
      stored.centsPerMile !== bundled.centsPerMile || (bundled.isConfirmed && !stored.isConfirmed)
    );
  });
}
