import { MINUTE_MS } from '../dates/localDate';
import type { TripWithAmounts } from '../money/tripTotals';
import { sumDecimals } from '../numbers/decimal';
import type { Purpose } from '../records/purpose';
import { getEndStop, type Trip } from '../records/trip';
import { getBusinessDetail } from '../reports/breakdown';
import type { TripProblem, TripProblemKind } from './filingProblem';

/** Times are typed and shown to the minute, so the user could not see or fix a shorter overlap. */
const MIN_OVERLAP_MS = MINUTE_MS;

/** The nearest town or the property stands in for a last stop that has no label. */
function hasDestination(trip: Trip): boolean {
  const { label, nearestTown } = getEndStop(trip);
  return (label ?? nearestTown ?? trip.propertyAddress) !== null;
}

function findOverlappingRows(rows: readonly TripWithAmounts[]): TripWithAmounts[] {
  const intervals = rows
    .filter(({ trip }) => trip.hasTimes)
    .map(({ trip }) => ({ trip, start: Date.parse(trip.startedAt), end: Date.parse(trip.endedAt) }))
    .sort((first, second) => first.start - second.start);
  const overlappingTrips = new Set<Trip>();
  let latestEndingInterval: (typeof intervals)[number] | null = null;
  for (const interval of intervals) {
    if (
      latestEndingInterval &&
      Math.min(latestEndingInterval.end, interval.end) - interval.start >= MIN_OVERLAP_MS
    ) {
      overlappingTrips.add(latestEndingInterval.trip).add(interval.trip);
    }
    if (!latestEndingInterval || interval.end > latestEndingInterval.end)
      latestEndingInterval = interval;
  }
  return rows.filter(({ trip }) => overlappingTrips.has(trip));
}

function findProblemRows(
  kind: TripProblemKind,
  rows: readonly TripWithAmounts[],
  purposes: readonly Purpose[],
): TripWithAmounts[] {
  switch (kind) {
    case 'unclassified':
      return rows.filter(({ trip }) => trip.status === 'unclassified');
    case 'missingPurpose':
      return rows.filter(
        ({ trip }) => trip.status === 'business' && !getBusinessDetail(trip, 'purpose', purposes),
      );
    case 'missingDestination':
      return rows.filter(({ trip }) => trip.status === 'business' && !hasDestination(trip));
    case 'overlapping':
      return findOverlappingRows(rows);
  }
}

/** Returns the problem of `kind` among `yearRows`. Its `rows` are empty if no trip has it. */
export function computeTripProblem(
  kind: TripProblemKind,
  yearRows: readonly TripWithAmounts[],
  purposes: readonly Purpose[],
): TripProblem {
  const rows = findProblemRows(kind, yearRows, purposes);
  const amountField = kind === 'unclassified' ? 'potentialDeduction' : 'deduction';
  return {
    kind,
    rows,
    affectedDeduction: sumDecimals(rows.map((row) => row.amounts[amountField])),
  };
}
