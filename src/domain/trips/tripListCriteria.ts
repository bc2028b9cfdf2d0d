import {
  type DateRange,
  getYear,
  getYearMonth,
  getYearRange,
  type LocalDate,
} from '../dates/localDate';
import { computeTripAmounts } from '../money/deduction';
import type { RatePeriod } from '../records/ratePeriod';
import { type Trip, type TripStatus, VISIBLE_STATUSES } from '../records/trip';
import { createSearchPredicate } from './tripSearch';

export type TripListFilter = 'all' | 'business' | 'personal' | 'unclassified' | 'unreimbursed';

/** Which trips All Trips lists. */
export interface TripListCriteria {
  filter: TripListFilter;
  /** Null for all dates. */
  range: DateRange | null;
  searchText: string;
}

/** Covers this year, and in January last year too: December's trips are still being reimbursed. */
export function getDefaultListRange(today: LocalDate): DateRange {
  const year = getYear(today);
  const firstYear = getYearMonth(today) === `${year}-01` ? year - 1 : year;
  return { ...getYearRange(year), startDate: getYearRange(firstYear).startDate };
}

export function getFilterStatuses(filter: TripListFilter): readonly TripStatus[] {
  if (filter === 'all') return VISIBLE_STATUSES;
  return [filter === 'unreimbursed' ? 'business' : filter];
}

/** Returns a predicate for the part of `criteria` that a query by status and date leaves open. */
export function createTripPredicate(
  { filter, searchText }: TripListCriteria,
  ratePeriods: readonly RatePeriod[],
): (trip: Trip) => boolean {
  const matchesSearch = createSearchPredicate(searchText);
  if (filter !== 'unreimbursed') return matchesSearch;
  return (trip) => matchesSearch(trip) && computeTripAmounts(trip, ratePeriods).outstanding.gt(0);
}
