import { getItemAt, groupItems } from '../arrays';
import { type DateRange, getYear, getYearRange, shiftLocalDate } from '../dates/localDate';
import type { TripTotals, TripWithAmounts } from '../money/tripTotals';
import type { AppliedRate, RatePeriod } from '../records/ratePeriod';

interface RateGroup {
  year: number;
  /** The part of the report's range, within `year`, to which `rate` applies. */
  range: DateRange;
  rate: AppliedRate;
  rows: TripWithAmounts[];
}

export interface RateSubtotal extends RateGroup {
  totals: TripTotals;
}

function intersectRanges(first: DateRange, second: DateRange): DateRange {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

function getPeriodRange(period: RatePeriod, periods: readonly RatePeriod[], year: number) {
  const yearRange = getYearRange(year);
  const periodIndex = periods.indexOf(period);
  const nextPeriod = periods[periodIndex + 1];
  return intersectRanges(yearRange, {
    // The earliest period also applies to the dates before it.
    startDate: periodIndex === 0 ? yearRange.startDate : period.effectiveFrom,
    endDate: nextPeriod ? shiftLocalDate(nextPeriod.effectiveFrom, -1) : yearRange.endDate,
  });
}

/** Groups `rows` by tax year and rate period. */
export function groupRowsByRate(
  rows: readonly TripWithAmounts[],
  reportRange: DateRange,
  ratePeriods: readonly RatePeriod[],
): RateGroup[] {
  const groups = groupItems(
    rows,
    ({ trip, amounts }) => `${getYear(trip.localDate)} ${amounts.rate.period.effectiveFrom}`,
  );
  return [...groups.values()].map((groupRows) => {
    const { trip, amounts } = getItemAt(groupRows, 0);
    const year = getYear(trip.localDate);
    const periodRange = getPeriodRange(amounts.rate.period, ratePeriods, year);
    const range = intersectRanges(reportRange, periodRange);
    return { year, range, rate: amounts.rate, rows: groupRows };
  });
}
