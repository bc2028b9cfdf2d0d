import { firstValueFrom } from 'rxjs';
import { buildTour } from '../../../test/helpers/buildTour';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { shiftLocalDate } from '../../domain/dates/localDate';
import { INBOX_PAGE_SIZE, observeInbox } from './observeInbox';

const TODAY = '2026-03-10';

async function readInbox(trips, limit = INBOX_PAGE_SIZE) {
  const { core } = await createTestCore();
  await core.database.trips.insertTrips(trips);
  return firstValueFrom(observeInbox(core, TODAY, limit));
}

function buildDailyTrips(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTrip({ date: shiftLocalDate(TODAY, -index) }),
  );
}

test('loads one page of 2,000 unclassified trips and counts them all', async () => {
  const inbox = await readInbox(buildDailyTrips(2_000));

  expect(inbox).toMatchObject({ loadedTripCount: INBOX_PAGE_SIZE - 1, unclassifiedCount: 2_000 });
});

test('defers a tour that the limit would cut to the next page', async () => {
  const tour = buildTour(7, () => ({ date: '2026-03-01' }));

  const inbox = await readInbox([...buildDailyTrips(6), ...tour], 10);

  expect(inbox.items.map((item) => item.kind)).toEqual(Array(6).fill('trip'));
});

test('extends a page that is smaller than its first tour', async () => {
  const tour = buildTour(7);

  const inbox = await readInbox(tour, 3);

  expect(inbox.items).toMatchObject([{ kind: 'tour', trips: tour }]);
});

test('lists a missed drive between its two trips', async () => {
  const [firstTrip, , thirdTrip] = buildTour(3);

  const inbox = await readInbox([firstTrip, thirdTrip]);

  expect(inbox.items.map((item) => item.key)).toEqual([
    thirdTrip.id,
    `missed-${thirdTrip.id}`,
    firstTrip.id,
  ]);
});

test('keeps the rest of last year’s tour together after one trip is classified', async () => {
  const trips = buildTour(5, (index) => ({
    date: '2025-06-03',
    ...(index === 2 && { status: 'personal', classifiedBy: 'user' }),
  }));

  const inbox = await readInbox(trips);

  expect(inbox.items).toMatchObject([{ kind: 'tour', trips: trips.toSpliced(2, 1) }]);
});
