import { getItemAt } from '../arrays';
import { formatDate } from '../dates/formatDate';
import type { Instant } from '../dates/localDate';
import { apportionDecimal } from '../numbers/apportionDecimal';
import { sumDecimals } from '../numbers/decimal';
import type { Stop } from '../records/stop';
import { getEndStop, getTripMiles, type Trip } from '../records/trip';
import { applyUserEdit } from './applyUserEdit';

export interface TripSplit {
  /** An index in `getStops(trip)`. */
  stopIndex: number;
  stop: Stop;
  /** Both parts have the id of the whole trip. The second needs a new one before it is stored. */
  parts: [Trip, Trip];
}

function createParts(trip: Trip, stopIndex: number, updatedAt: Instant): [Trip, Trip] {
  const legGroups = [trip.legs.slice(0, stopIndex), trip.legs.slice(stopIndex)];
  const weights = legGroups.map((legs) => sumDecimals(legs.map((leg) => leg.miles)).toFixed());

  function createPart(partIndex: number): Trip {
    const getShare = (total: string | null) =>
      total === null ? null : getItemAt(apportionDecimal(total, weights), partIndex);
    const edit = {
      legs: getItemAt(legGroups, partIndex),
      milesOverride: getShare(trip.milesOverride),
      reimbursedAmount: getShare(trip.reimbursedAmount),
    };
    return applyUserEdit(trip, edit, updatedAt);
  }

  return [createPart(0), { ...createPart(1), parkingAmount: null, tollsAmount: null }];
}

/** Returns a split for each intermediate stop that leaves miles on both of its sides. */
export function listTripSplits(trip: Trip, updatedAt = trip.updatedAt): TripSplit[] {
  return trip.legs
    .slice(0, -1)
    .map((_, legIndex): TripSplit => {
      const parts = createParts(trip, legIndex + 1, updatedAt);
      return { stopIndex: legIndex + 1, stop: getEndStop(parts[0]), parts };
    })
    .filter(({ parts }) =>
      parts.every((part) => Number(part.distanceMiles) > 0 && getTripMiles(part).gt(0)),
    );
}

/** Returns one sentence for each detail that is not simply copied to both parts. */
export function describeSplitEffects({ parts: [first, second] }: TripSplit): string[] {
  return [
    first.milesOverride !== null && 'Your corrected miles are shared by distance.',
    first.reimbursedAmount !== null && 'The reimbursement is shared by distance.',
    (first.parkingAmount ?? first.tollsAmount) !== null &&
      'Parking and tolls stay with the first trip.',
    first.hasTimes &&
      first.endedAt === second.startedAt &&
      'The time of this stop isn’t known, so check both trips’ times afterward.',
    second.localDate !== first.localDate &&
      `The second trip is logged on ${formatDate(second.localDate)}, at that day’s rate.`,
  ].filter((effect) => effect !== false);
}
