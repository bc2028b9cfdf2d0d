import type Big from 'big.js';
import { sumDecimals, ZERO } from '../numbers/decimal';
import type { RatePeriod } from '../records/ratePeriod';
import { isCommuteTrip, type Trip } from '../records/trip';
import { computeTripAmounts, type TripAmounts } from './deduction';

export interface TripWithAmounts {
  trip: Trip;
  amounts: TripAmounts;
}

export interface TripTotals {
  tripCount: number;
  /** The miles of every trip, whatever its status. */
  miles: Big;
  commuteMiles: Big;
  // The remaining figures count business trips only.
  businessTripCount: number;
  businessMiles: Big;
  deduction: Big;
  reimbursed: Big;
  /** The sum of each trip's outstanding amount, so an overpaid trip does not offset another. */
  outstanding: Big;
  parking: Big;
  tolls: Big;
}

export function attachAmounts(
  trips: readonly Trip[],
  ratePeriods: readonly RatePeriod[],
): TripWithAmounts[] {
  return trips.map((trip) => ({ trip, amounts: computeTripAmounts(trip, ratePeriods) }));
}

export function computeTripTotals(
  trips: readonly Trip[],
  ratePeriods: readonly RatePeriod[],
): TripTotals {
  return sumTripAmounts(attachAmounts(trips, ratePeriods));
}

/** Sums `rows` in one pass. It skips absent amounts, because each `Big` addition allocates. */
export function sumTripAmounts(rows: readonly TripWithAmounts[]): TripTotals {
  const totals = mergeTripTotals([]);
  let nonBusinessMiles = ZERO;
  for (const { trip, amounts } of rows) {
    if (trip.status !== 'business') {
      nonBusinessMiles = nonBusinessMiles.plus(amounts.miles);
      if (isCommuteTrip(trip)) totals.commuteMiles = totals.commuteMiles.plus(amounts.miles);
      continue;
    }
    totals.businessTripCount += 1;
    totals.businessMiles = totals.businessMiles.plus(amounts.miles);
    totals.deduction = totals.deduction.plus(amounts.deduction);
    totals.outstanding = totals.outstanding.plus(amounts.outstanding);
    if (trip.reimbursedAmount) totals.reimbursed = totals.reimbursed.plus(amounts.reimbursed);
    if (trip.parkingAmount) totals.parking = totals.parking.plus(trip.parkingAmount);
    if (trip.tollsAmount) totals.tolls = totals.tolls.plus(trip.tollsAmount);
  }
  return { ...totals, tripCount: rows.length, miles: totals.businessMiles.plus(nonBusinessMiles) };
}

/** Adds the totals of disjoint sets of trips. */
export function mergeTripTotals(parts: readonly TripTotals[]): TripTotals {
  return {
    tripCount: parts.reduce((sum, part) => sum + part.tripCount, 0),
    miles: sumDecimals(parts.map((part) => part.miles)),
    commuteMiles: sumDecimals(parts.map((part) => part.commuteMiles)),
    businessTripCount: parts.reduce((sum, part) => sum + part.businessTripCount, 0),
    businessMiles: sumDecimals(parts.map((part) => part.businessMiles)),
    deduction: sumDecimals(parts.map((part) => part.deduction)),
    reimbursed: sumDecimals(parts.map((part) => part.reimbursed)),
    outstanding: sumDecimals(parts.map((part) => part.outstanding)),
    parking: sumDecimals(parts.map((part) => part.parking)),
    tolls: sumDecimals(parts.map((part) => part.tolls)),
  };
}

export function getParkingAndTolls(totals: TripTotals): Big {
  return totals.parking.plus(totals.tolls);
}

/** Returns the mileage deduction plus parking and tolls. */
export function getCombinedTotal(totals: TripTotals): Big {
  return totals.deduction.plus(getParkingAndTolls(totals));
}
