import type { Core } from '../../app/Core';
import type { TripFilter } from '../../database/Database';
import { type DateRange, getYearMonth, shiftLocalDate } from '../../domain/dates/localDate';
import type { Trip } from '../../domain/records/trip';

export const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

/**
 * Passes the trips that match `filter` to `visitMonth` one month at a time, newest first, so that
 * only one month is in memory. Months without trips cost nothing. If `visitMonth` returns `stop`,
 * resolves to the part of the range that still has trips; otherwise resolves to null.
 */
export async function visitTripMonths(
  { database }: Core,
  { range = ALL_DATES, statuses }: TripFilter,
  visitMonth: (trips: Trip[], yearMonth: string) => 'continue' | 'stop',
): Promise<DateRange | null> {
  const findTrips = (queryRange: DateRange, limit?: number) =>
    database.trips.findTrips({ range: queryRange, statuses, order: 'newestFirst', limit });

  let [newestTrip] = await findTrips(range, 1);
  while (newestTrip) {
    const yearMonth = getYearMonth(newestTrip.localDate);
    const monthStartDate = `${yearMonth}-01`;
    const startDate = monthStartDate > range.startDate ? monthStartDate : range.startDate;
    const action = visitMonth(
      await findTrips({ startDate, endDate: newestTrip.localDate }),
      yearMonth,
    );
    const remainingRange = { startDate: range.startDate, endDate: shiftLocalDate(startDate, -1) };
    [newestTrip] = await findTrips(remainingRange, 1);
    if (newestTrip && action === 'stop') return remainingRange;
  }
  return null;
}
