import { formatDate } from '../../domain/dates/formatDate';
import { getYear } from '../../domain/dates/localDate';
import type { TripTotals } from '../../domain/money/tripTotals';
import type { Trip } from '../../domain/records/trip';
import type { TripList } from '../../operations/lists/observeTripList';

export type TripListItem =
  | { type: 'month'; key: string; title: string; totals: TripTotals }
  | { type: 'trip'; key: string; trip: Trip; isFirst: boolean; isLast: boolean };

/** Flattens `list` to each month's header followed by its trips. */
export function buildTripListItems({ months, criteria: { range } }: TripList): TripListItem[] {
  const isOneYear = range !== null && getYear(range.startDate) === getYear(range.endDate);
  return months.flatMap(({ yearMonth, trips, totals }): TripListItem[] => [
    {
      type: 'month',
      key: yearMonth,
      title: formatDate(`${yearMonth}-01`, isOneYear ? 'MMMM' : 'MMMM yyyy'),
      totals,
    },
    ...trips.map((trip, index) => ({
      type: 'trip' as const,
      key: trip.id,
      trip,
      isFirst: index === 0,
      isLast: index === trips.length - 1,
    })),
  ]);
}
