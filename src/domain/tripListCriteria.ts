import { computeTripAmounts } from './deduction';
import type { DateRange } from './localDate';
import type { RatePeriod } from './ratePeriod';
import { type Trip, type TripStatus, VISIBLE_STATUSES } from './trip';
import { createSearchPredicate } from './tripSearch';

export type TripListFilter = 'all' | 'business' | 'personal' | 'unclassified' | 'unreimbursed';

/** Which trips All Trips lists. */
export interface TripListCriteria {
  filter: TripListFilter;
  /** Null for all dates. */
  range: DateRange | null;
  searchText: string;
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
