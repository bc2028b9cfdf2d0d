import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { getItemAt, groupItems } from '../arrays';
import { convertToLocalDate, type DateRange, type LocalDate } from '../dates/localDate';
import {
  mergeTripTotals,
  sumTripAmounts,
  type TripTotals,
  type TripWithAmounts,
} from '../money/tripTotals';

export type TimelineUnit = 'day' | 'month' | 'year';

export interface TimelineBucket {
  /** A date in the bucket's day, month or year. */
  date: LocalDate;
  totals: TripTotals;
}

export interface Timeline {
  unit: TimelineUnit;
  buckets: TimelineBucket[];
}

const MAX_DAY_COUNT = 31;
const MAX_MONTH_COUNT = 24;

const UNITS = {
  day: { keyLength: 'YYYY-MM-DD'.length, listDates: eachDayOfInterval },
  month: { keyLength: 'YYYY-MM'.length, listDates: eachMonthOfInterval },
  year: { keyLength: 'YYYY'.length, listDates: eachYearOfInterval },
};

export function selectTimelineUnit({ startDate, endDate }: DateRange): TimelineUnit {
  const [start, end] = [parseISO(startDate), parseISO(endDate)];
  if (differenceInCalendarDays(end, start) < MAX_DAY_COUNT) return 'day';
  return differenceInCalendarMonths(end, start) < MAX_MONTH_COUNT ? 'month' : 'year';
}

function getBucketKey(date: LocalDate, unit: TimelineUnit): string {
  return date.slice(0, UNITS[unit].keyLength);
}

/** Returns a bucket for each `unit` that has one of `rows`. */
export function sumRowsByUnit(
  rows: readonly TripWithAmounts[],
  unit: TimelineUnit,
): TimelineBucket[] {
  const groups = groupItems(rows, ({ trip }) => getBucketKey(trip.localDate, unit));
  return [...groups.values()].map((groupRows) => ({
    date: getItemAt(groupRows, 0).trip.localDate,
    totals: sumTripAmounts(groupRows),
  }));
}

/** Merges `partialBuckets` into one bucket for every `unit` of `range`, empty ones included. */
export function buildTimeline(
  partialBuckets: readonly TimelineBucket[],
  range: DateRange,
  unit: TimelineUnit,
): Timeline {
  const partsByKey = groupItems(partialBuckets, ({ date }) => getBucketKey(date, unit));
  const interval = { start: parseISO(range.startDate), end: parseISO(range.endDate) };
  const dates = UNITS[unit].listDates(interval).map(convertToLocalDate);
  const buckets = dates.map((date) => {
    const parts = partsByKey.get(getBucketKey(date, unit)) ?? [];
    return { date, totals: mergeTripTotals(parts.map((part) => part.totals)) };
  });
  return { unit, buckets };
}
