// What the user is told before a merge. Every `trips` parameter is in time order.
import { getItemAt } from '../arrays';
import { formatDate } from '../dates/formatDate';
import { getYear } from '../dates/localDate';
import { MAX_NOTES_LENGTH, MAX_TRIP_MILES } from '../limits';
import { sumDecimals } from '../numbers/decimal';
import { formatInteger, formatRate } from '../numbers/formatNumber';
import { findRate, type RatePeriod } from '../records/ratePeriod';
import { getTripMiles, type Trip } from '../records/trip';
import { getDistinctTexts } from '../textKey';
import { joinNotes } from './tripMerge';

function findOrderProblem(trips: readonly Trip[], loggedTrips: readonly Trip[]): string | null {
  const firstIndex = loggedTrips.findIndex(({ id }) => id === getItemAt(trips, 0).id);
  if (trips.some(({ id }, index) => loggedTrips[firstIndex + index]?.id !== id)) {
    return 'Another trip falls between these. Only trips that follow one another can be merged.';
  }
  if (trips.every((trip) => !trip.hasTimes)) return null;
  if (trips.some((trip) => !trip.hasTimes)) {
    return 'One of these trips has no times. Add its start and end time first.';
  }
  const hasOverlap = trips
    .slice(1)
    .some((trip, previousIndex) => trip.startedAt < getItemAt(trips, previousIndex).endedAt);
  return hasOverlap
    ? 'These trips overlap in time. Correct their times, or delete one if it’s a duplicate.'
    : null;
}

function findRateProblem(trips: readonly Trip[], periods: readonly RatePeriod[]): string | null {
  const years = getDistinctTexts(trips.map((trip) => String(getYear(trip.localDate))));
  if (years.length > 1) {
    return `These trips are in ${years.join(' and ')}. Merging would move miles to another tax year.`;
  }
  const rates = getDistinctTexts(
    trips.map((trip) => formatRate(findRate(periods, trip.localDate).period.centsPerMile)),
  );
  return rates.length > 1
    ? `These trips have different rates, ${rates.join(' and ')} a mile. Merging would change your deduction.`
    : null;
}

function findLimitProblem(trips: readonly Trip[]): string | null {
  if (
    sumDecimals(trips.map(getTripMiles)).gt(MAX_TRIP_MILES) ||
    sumDecimals(trips.map((trip) => trip.distanceMiles)).gt(MAX_TRIP_MILES)
  ) {
    return `A trip can be at most ${formatInteger(MAX_TRIP_MILES)} miles, and these add up to more.`;
  }
  return (joinNotes(trips)?.length ?? 0) > MAX_NOTES_LENGTH
    ? `Together their notes are over ${formatInteger(MAX_NOTES_LENGTH)} characters. Shorten them first.`
    : null;
}

/** Returns why `trips` cannot be merged, or null. `loggedTrips` is the log from their first date. */
export function findMergeRefusal(
  trips: readonly Trip[],
  loggedTrips: readonly Trip[],
  ratePeriods: readonly RatePeriod[],
): string | null {
  if (trips.length < 2) return 'Choose two or more trips to merge.';
  return (
    findOrderProblem(trips, loggedTrips) ??
    findRateProblem(trips, ratePeriods) ??
    findLimitProblem(trips)
  );
}

/** Returns one sentence for each way in which `mergedTrip` logs miles differently from `trips`. */
export function describeMergeEffects(trips: readonly Trip[], mergedTrip: Trip): string[] {
  const { localDate, status, source, milesOverride } = mergedTrip;
  const isChanged = (field: keyof Trip) => trips.some((trip) => trip[field] !== mergedTrip[field]);
  const hasAmount =
    (mergedTrip.reimbursedAmount ?? mergedTrip.parkingAmount ?? mergedTrip.tollsAmount) !== null;
  return [
    isChanged('localDate') && `All the miles will be logged on ${formatDate(localDate)}.`,
    isChanged('status') && status !== 'unclassified' && `All the miles will count as ${status}.`,
    isChanged('status') &&
      status === 'personal' &&
      hasAmount &&
      'Parking, tolls and reimbursements stay saved, but count only for a business trip.',
    milesOverride !== null && 'The total includes the miles that you corrected.',
    isChanged('source') &&
      `Your log will mark the trip as ${source === 'import' ? 'imported' : 'entered by hand'}.`,
  ].filter((effect) => effect !== false);
}
