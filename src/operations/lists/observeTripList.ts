import { defer, finalize, map, merge, mergeScan, type Observable } from 'rxjs';
import type { Core } from '../../app/Core';
import type { TripListCriteria } from '../../domain/trips/tripListCriteria';
import { observeLogChanges } from '../reports/observeLogChanges';
import {
  findEarlierYear,
  loadTripPage,
  searchTrips,
  type TripMatches,
  type TripPage,
} from './tripList';

/** The pages loaded so far, with the criteria that they match. */
export interface TripList extends TripPage {
  criteria: TripListCriteria;
  /** The year of the newest trip before the range. */
  earlierYear: number | null;
  /** The matches on every page. Null unless the filter is `unreimbursed`. */
  unreimbursed: TripMatches | null;
}

/**
 * Emits the first page of `criteria`, appends a page at each of `pageRequests`, and reads the
 * loaded pages again at each of `logChanges`, which must also emit at subscription.
 */
export function observeTripList(
  core: Core,
  criteria: TripListCriteria,
  pageRequests: Observable<void>,
  logChanges = observeLogChanges(core),
): Observable<TripList> {
  return defer(() => {
    const controller = new AbortController();
    const updates = merge(
      logChanges.pipe(map(() => reloadPages)),
      pageRequests.pipe(map(() => appendPage)),
    );
    const emptyList: TripList = {
      criteria,
      months: [],
      remainingRange: null,
      earlierYear: null,
      unreimbursed: null,
    };
    return updates.pipe(
      // A concurrency of 1 gives each update the result of the one before.
      mergeScan((list, updateList) => updateList(core, list, controller.signal), emptyList, 1),
      finalize(() => {
        controller.abort();
      }),
    );
  });
}

async function reloadPages(core: Core, list: TripList, signal: AbortSignal): Promise<TripList> {
  const { criteria } = list;
  const oldestYearMonth = list.months.at(-1)?.yearMonth;
  return {
    ...(await loadTripPage(core, criteria, { oldestYearMonth, signal })),
    criteria,
    earlierYear: await findEarlierYear(core, criteria.range),
    unreimbursed: criteria.filter === 'unreimbursed' ? await searchTrips(core, criteria) : null,
  };
}

async function appendPage(core: Core, list: TripList, signal: AbortSignal): Promise<TripList> {
  if (!list.remainingRange) return list;
  const page = await loadTripPage(
    core,
    { ...list.criteria, range: list.remainingRange },
    { signal },
  );
  return { ...list, ...page, months: [...list.months, ...page.months] };
}
