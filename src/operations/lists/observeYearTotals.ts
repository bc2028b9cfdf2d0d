import { combineLatest, connect, exhaustMap, map, type Observable } from 'rxjs';
import type { Core } from '../../app/Core';
import { getMonthRange } from '../../domain/dates/localDate';
import { computeTripTotals, mergeTripTotals, type TripTotals } from '../../domain/money/tripTotals';
import type { RatePeriod } from '../../domain/records/ratePeriod';

const LAST_MONTH = 12;

/** Emits the totals of the business trips of `year`. A write recomputes only the changed months. */
export function observeYearTotals(
  { database }: Core,
  year: number,
  ratePeriods: readonly RatePeriod[],
): Observable<TripTotals> {
  function observeMonth(month: number): Observable<TripTotals> {
    const range = getMonthRange(`${year}-${String(month).padStart(2, '0')}`);
    return database.trips
      .observeTrips({ range, statuses: ['business'], order: 'newestFirst' })
      .pipe(map((trips) => computeTripTotals(trips, ratePeriods)));
  }

  /** Reads one month at a time, so that the Inbox's cards do not queue behind the whole year. */
  function observeMonthsFrom(month: number): Observable<TripTotals> {
    if (month === LAST_MONTH) return observeMonth(month);
    return observeMonth(month).pipe(
      connect((monthTotals) => {
        const laterTotals = monthTotals.pipe(exhaustMap(() => observeMonthsFrom(month + 1)));
        return combineLatest([monthTotals, laterTotals]);
      }),
      map(mergeTripTotals),
    );
  }

  return observeMonthsFrom(1);
}
