import { map, type Observable } from 'rxjs';
import type { Core } from '../app/Core';
import { computeTripAmounts } from '../domain/deduction';
import { getYearRange } from '../domain/localDate';
import type { RatePeriod } from '../domain/ratePeriod';
import type { Trip } from '../domain/trip';
import { sumTripAmounts, type TripTotals, type TripWithAmounts } from '../domain/tripTotals';

/** Emits the totals of the business trips of `year`. A write recomputes only the changed trips. */
export function observeYearTotals(
  { database }: Core,
  year: number,
  ratePeriods: readonly RatePeriod[],
): Observable<TripTotals> {
  const rowsByTrip = new WeakMap<Trip, TripWithAmounts>();

  function getRow(trip: Trip): TripWithAmounts {
    const row = rowsByTrip.get(trip) ?? { trip, amounts: computeTripAmounts(trip, ratePeriods) };
    rowsByTrip.set(trip, row);
    return row;
  }

  return database.trips
    .observeTrips({ range: getYearRange(year), statuses: ['business'], order: 'newestFirst' })
    .pipe(map((trips) => sumTripAmounts(trips.map(getRow))));
}
