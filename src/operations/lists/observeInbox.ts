import { combineLatest, map, type Observable, of, switchMap } from 'rxjs';
import type { Core } from '../../app/Core';
import { getItemAt } from '../../domain/arrays';
import { type LocalDate, shiftLocalDate } from '../../domain/dates/localDate';
import type { Trip } from '../../domain/records/trip';
import { buildInboxItems, type InboxItem } from '../../domain/suggestions/inboxItems';
import { findMissedDrives, type MissedDrive } from '../../domain/suggestions/missedDrives';
import { groupUnclassifiedTrips, listGapDates } from '../../domain/suggestions/tours';
import { findDayTrips } from '../trips/findSurroundingTrips';

export const INBOX_PAGE_SIZE = 50;
/** Older gaps are not offered: the user can no longer be expected to remember the drive. */
const MISSED_DRIVE_DAY_COUNT = 30;
const ROUTE_HISTORY_TRIP_COUNT = 1_000;

const UNCLASSIFIED_QUERY = { statuses: ['unclassified'], order: 'newestFirst' } as const;

interface Inbox {
  items: InboxItem[];
  loadedTripCount: number;
  /** Includes the trips of pages that are not loaded. */
  unclassifiedCount: number;
  /** The newest classified trips, for frequent-route suggestions with no query for each card. */
  routeHistory: Trip[];
}

/** Emits the newest unclassified trips, about `limit` of them, as tours and single trips. */
export function observeInbox(core: Core, today: LocalDate, limit: number): Observable<Inbox> {
  const { trips } = core.database;
  return combineLatest([
    observeWholeDays(core, limit).pipe(switchMap((page) => observeTripGroups(core, page))),
    observeMissedDrives(core, today),
    trips.observeRead(() => trips.countTrips(UNCLASSIFIED_QUERY)),
    trips.observeTrips({
      statuses: ['business', 'personal'],
      order: 'newestFirst',
      limit: ROUTE_HISTORY_TRIP_COUNT,
    }),
  ]).pipe(
    map(([groups, missedDrives, unclassifiedCount, routeHistory]) => ({
      items: buildInboxItems(groups, missedDrives),
      loadedTripCount: groups.flat().length,
      unclassifiedCount,
      routeHistory,
    })),
  );
}

export async function findUnclassifiedIds({ database }: Core): Promise<string[]> {
  return (await database.trips.findTrips(UNCLASSIFIED_QUERY)).map((trip) => trip.id);
}

/** A tour lies within one day, so a page that ends between two days cannot cut one. */
function observeWholeDays(core: Core, limit: number): Observable<Trip[]> {
  return core.database.trips.observeTrips({ ...UNCLASSIFIED_QUERY, limit }).pipe(
    switchMap((trips) => {
      if (trips.length < limit) return of(trips);
      const partialDate = getItemAt(trips, -1).localDate;
      const wholeDayTrips = trips.filter((trip) => trip.localDate !== partialDate);
      return wholeDayTrips.length > limit / 2
        ? of(wholeDayTrips)
        : observeWholeDays(core, limit * 2);
    }),
  );
}

/** Groups a page of unclassified trips. It reads a whole day only where a tour may have a gap. */
function observeTripGroups(core: Core, pageNewestFirst: readonly Trip[]): Observable<Trip[][]> {
  const page = [...pageNewestFirst].reverse();
  const gapDates = listGapDates(page);
  const otherTrips = page.filter((trip) => !gapDates.includes(trip.localDate));
  return core.database.trips.observeRead(async () => {
    const gapDays = await Promise.all(gapDates.map((date) => findDayTrips(core, date)));
    return [otherTrips, ...gapDays].flatMap(groupUnclassifiedTrips);
  });
}

function observeMissedDrives({ database }: Core, today: LocalDate): Observable<MissedDrive[]> {
  // The range includes tomorrow, because the screen can stay open past midnight.
  const range = {
    startDate: shiftLocalDate(today, -MISSED_DRIVE_DAY_COUNT),
    endDate: shiftLocalDate(today, 1),
  };
  return database.trips.observeTrips({ range, order: 'oldestFirst' }).pipe(map(findMissedDrives));
}
