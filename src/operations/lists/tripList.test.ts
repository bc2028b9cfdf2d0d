import { firstValueFrom, shareReplay, skip, Subject } from 'rxjs';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { classifyTrips } from '../trips/classifyTrips';
import { observeTripList } from './observeTripList';
import { loadTripPage, searchTrips } from './tripList';

const ALL_TRIPS = { filter: 'all', range: null, searchText: '' };
const MONTH_TRIP_COUNT = 28;

let core;

/** One business trip of 10 miles, worth $7.00, on each of the first 28 days. */
function buildMonth(yearMonth) {
  return Array.from({ length: MONTH_TRIP_COUNT }, (_, index) => {
    const date = `${yearMonth}-${String(index + 1).padStart(2, '0')}`;
    return buildTrip({ id: date, date, miles: '10', status: 'business', notes: `note ${date}` });
  });
}

function getYearMonths(page) {
  return page.months.map(({ yearMonth }) => yearMonth);
}

beforeEach(async () => {
  ({ core } = await createTestCore());
  await core.database.trips.insertTrips(
    ['2025-01', '2025-02', '2025-06', '2025-11'].flatMap(buildMonth),
  );
});

test('a page ends with a whole month, whose totals cover all of its trips', async () => {
  const page = await loadTripPage(core, ALL_TRIPS);

  expect(getYearMonths(page)).toEqual(['2025-11', '2025-06']);
  expect(page.months[1].totals.deduction.toFixed(2)).toBe('196.00');
});

test('the remaining range leads to the last page', async () => {
  const { remainingRange } = await loadTripPage(core, ALL_TRIPS);

  const page = await loadTripPage(core, { ...ALL_TRIPS, range: remainingRange });

  expect(getYearMonths(page)).toEqual(['2025-02', '2025-01']);
  expect(page.remainingRange).toBeNull();
});

test('a range includes both of its ends and nothing beyond', async () => {
  const range = { startDate: '2025-01-28', endDate: '2025-02-02' };

  expect((await searchTrips(core, { ...ALL_TRIPS, range })).tripIds).toEqual([
    '2025-02-02',
    '2025-02-01',
    '2025-01-28',
  ]);
});

test('a search skips months without a match', async () => {
  expect(
    getYearMonths(await loadTripPage(core, { ...ALL_TRIPS, searchText: '2025-01-05' })),
  ).toEqual(['2025-01']);
});

test('an aborted search stops after one month', async () => {
  const page = await loadTripPage(
    core,
    { ...ALL_TRIPS, searchText: 'absent' },
    { signal: AbortSignal.abort() },
  );

  expect(page.remainingRange.endDate).toBe('2025-10-31');
});

test('a change to a trip keeps the appended pages loaded', async () => {
  const pageRequests = new Subject();
  const lists = observeTripList(core, ALL_TRIPS, pageRequests).pipe(shareReplay(1));
  const getNextList = () => firstValueFrom(lists.pipe(skip(1)));
  await firstValueFrom(lists);
  pageRequests.next();
  await getNextList();

  const [list] = await Promise.all([
    getNextList(),
    classifyTrips(core, ['2025-01-05'], 'personal'),
  ]);

  expect(list.months.map(({ totals }) => totals.deduction.toFixed())).toEqual([
    '196',
    '196',
    '196',
    '189',
  ]);
});
