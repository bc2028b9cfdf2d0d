import type { Core } from '../../app/Core';
import { type DateRange, getYear, shiftLocalDate } from '../../domain/dates/localDate';
import { computeTripTotals, mergeTripTotals, type TripTotals } from '../../domain/money/tripTotals';
import type { Trip } from '../../domain/records/trip';
import {
  createTripPredicate,
  getFilterStatuses,
  type TripListCriteria,
} from '../../domain/trips/tripListCriteria';
import { ALL_DATES, visitTripMonths } from './visitTripMonths';

interface TripMonth {
  /** `YYYY-MM`. */
  yearMonth: string;
  /** Every matching trip of the month, newest first. */
  trips: Trip[];
  totals: TripTotals;
}

export interface TripPage {
  /** Newest first. */
  months: TripMonth[];
  /** The range of the next page, or null after the last. */
  remainingRange: DateRange | null;
}

export interface TripMatches {
  tripIds: string[];
  totals: TripTotals;
}

interface PageOptions {
  /** A `YYYY-MM` that the page must reach, however many trips that takes. */
  oldestYearMonth?: string;
  /** Once it is aborted, the read stops after the current month and its result is partial. */
  signal?: AbortSignal;
}

const MIN_PAGE_TRIP_COUNT = 40;

/** Resolves to the newest whole months that together have `MIN_PAGE_TRIP_COUNT` matching trips. */
export async function loadTripPage(
  core: Core,
  criteria: TripListCriteria,
  { oldestYearMonth, signal }: PageOptions = {},
): Promise<TripPage> {
  const months: TripMonth[] = [];
  let tripCount = 0;
  const remainingRange = await visitMatchingMonths(core, criteria, (month) => {
    if (month.trips.length > 0) months.push(month);
    tripCount += month.trips.length;
    const isFull =
      tripCount >= MIN_PAGE_TRIP_COUNT && (!oldestYearMonth || month.yearMonth <= oldestYearMonth);
    return isFull || signal?.aborted ? 'stop' : 'continue';
  });
  return { months, remainingRange };
}

/** Resolves to the ids and totals of every trip that matches `criteria`, on any page. */
export async function searchTrips(core: Core, criteria: TripListCriteria): Promise<TripMatches> {
  const tripIds: string[] = [];
  const monthTotals: TripTotals[] = [];
  await visitMatchingMonths(core, criteria, ({ trips, totals }) => {
    for (const { id } of trips) tripIds.push(id);
    monthTotals.push(totals);
    return 'continue';
  });
  return { tripIds, totals: mergeTripTotals(monthTotals) };
}

/** Resolves to the year of the newest trip before `range`, or null if there is none. */
export async function findEarlierYear(
  { database }: Core,
  range: DateRange | null,
): Promise<number | null> {
  if (!range) return null;
  const [trip] = await database.trips.findTrips({
    range: { ...ALL_DATES, endDate: shiftLocalDate(range.startDate, -1) },
    order: 'newestFirst',
    limit: 1,
  });
  return trip ? getYear(trip.localDate) : null;
}

function visitMatchingMonths(
  core: Core,
  criteria: TripListCriteria,
  visitMonth: (month: TripMonth) => 'continue' | 'stop',
): Promise<DateRange | null> {
  const { ratePeriods } = core.settingsStore;
  const matchesCriteria = createTripPredicate(criteria, ratePeriods);
  const filter = {
    range: criteria.range ?? ALL_DATES,
    statuses: getFilterStatuses(criteria.filter),
  };
  return visitTripMonths(core, filter, (monthTrips, yearMonth) => {
    const trips = monthTrips.filter(matchesCriteria);
    return visitMonth({ yearMonth, trips, totals: computeTripTotals(trips, ratePeriods) });
  });
}
