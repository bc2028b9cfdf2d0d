import * as fc from 'fast-check';
import { nextTick, requestIdlePromise } from 'rxdb';
import { filter, firstValueFrom, ReplaySubject } from 'rxjs';
import { offsetPosition } from '../../../dev/fakes/buildRoadPath';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { openTestDatabase } from '../../../test/helpers/openTestDatabase';
import { failNextStatement, recordStatements } from '../../../test/helpers/sqlStatements';
import { getYearRange, shiftLocalDate } from '../../domain/dates/localDate';
import { computeDistanceMeters } from '../../domain/places/geo';
import { getEndStop } from '../../domain/records/trip';

const YEAR_QUERY = { range: getYearRange(2026), order: 'oldestFirst' };
const CENTER = { lat: 33.15, lng: -96.82 };
const TRIPS = [
  buildTrip({ id: 'previous-year', date: '2025-12-31', startTime: '23:00', status: 'business' }),
  buildTrip({ id: 'first', date: '2026-01-01', status: 'personal' }),
  buildTrip({ id: 'morning', date: '2026-12-31', startTime: '08:00', status: 'business' }),
  buildTrip({ id: 'evening', date: '2026-12-31', startTime: '21:00' }),
  buildTrip({
    id: 'recording',
    status: 'recording',
    vehicleId: 'pickup',
    end: { position: CENTER },
  }),
];

async function waitForCachePolicy() {
  await nextTick();
  await requestIdlePromise();
}

async function openTrips(trips = TRIPS) {
  const { database, services } = await openTestDatabase();
  await database.trips.insertTrips(trips);
  return { trips: database.trips, services };
}

/** Subscribes to `source`, and returns a function that resolves to its first matching value. */
function createValueWaiter(source) {
  const values = new ReplaySubject();
  source.subscribe(values);
  return (predicate = () => true) => firstValueFrom(values.pipe(filter(predicate)));
}

function getIds(trips) {
  return trips.map((trip) => trip.id);
}

test.each([
  [
    'visible trips, newest first',
    { order: 'newestFirst' },
    ['evening', 'morning', 'first', 'previous-year'],
  ],
  ['both ends of a range', YEAR_QUERY, ['first', 'morning', 'evening']],
  ['two statuses', { ...YEAR_QUERY, statuses: ['business', 'personal'] }, ['first', 'morning']],
  ['no status', { ...YEAR_QUERY, statuses: [] }, []],
  ['a limit', { order: 'newestFirst', limit: 1 }, ['evening']],
])('findTrips selects %s', async (_name, query, expectedIds) => {
  const { trips } = await openTrips();

  expect(getIds(await trips.findTrips(query))).toEqual(expectedIds);
});

test('countTrips counts visible trips by default', async () => {
  const { trips } = await openTrips();

  expect(await trips.countTrips({})).toBe(4);
});

test('findByIds keeps the order of ids and skips a missing one', async () => {
  const { trips } = await openTrips();

  expect(getIds(await trips.findByIds(['recording', 'missing', 'first']))).toEqual([
    'recording',
    'first',
  ]);
});

test.each([
  [{ vehicleId: 'pickup' }, true],
  [{ vehicleId: null }, true],
  [{ vehicleId: 'sedan' }, false],
  [{ purposeId: 'showing' }, false],
])('hasTripWith(%j) is %s', async (reference, expected) => {
  const { trips } = await openTrips();

  expect(await trips.hasTripWith(reference)).toBe(expected);
});

test('findTripsEndingNear skips a recording trip', async () => {
  const { trips } = await openTrips();

  expect(await trips.findTripsEndingNear(CENTER, 45, 5)).toEqual([]);
});

test('findTripsEndingNear equals a filter over all trips', async () => {
  const offsetMeters = fc.integer({ min: -200, max: 200 });
  const position = fc
    .tuple(offsetMeters, offsetMeters)
    .map((offsets) => offsetPosition(CENTER, ...offsets));
  const newestFirst = (await fc.sample(position, { seed: 3, numRuns: 200 })).map(
    (endPosition, index) =>
      buildTrip({ date: shiftLocalDate('2026-12-31', -index), end: { position: endPosition } }),
  );
  const { trips } = await openTrips(newestFirst);

  const property = fc.asyncProperty(
    position,
    fc.nat(300),
    fc.nat(20),
    async (center, radiusMeters, limit) => {
      const expectedTrips = newestFirst
        .filter((trip) => computeDistanceMeters(getEndStop(trip).position, center) <= radiusMeters)
        .slice(0, limit);
      expect(getIds(await trips.findTripsEndingNear(center, radiusMeters, limit))).toEqual(
        getIds(expectedTrips),
      );
    },
  );
  await fc.assert(property, { seed: 4 });
});

test('observeTrips applies a change without running its query again', async () => {
  const { trips, services } = await openTrips();
  const waitForTrips = createValueWaiter(trips.observeTrips(YEAR_QUERY));
  await waitForTrips();
  const statements = recordStatements(services);

  await trips.replaceTrips(['first'], ([trip]) => [{ ...trip, notes: 'Edited' }]);
  await waitForTrips(([trip]) => trip.notes === 'Edited');

  expect(statements.filter(({ sql }) => sql.includes('ORDER BY'))).toEqual([]);
});

test('observeTrips keeps the identity of unchanged trips', async () => {
  const { trips } = await openTrips();
  const waitForTrips = createValueWaiter(trips.observeTrips(YEAR_QUERY));
  const [firstTrip] = await waitForTrips();

  await trips.replaceTrips(['evening'], () => []);

  expect((await waitForTrips((result) => result.length === 2))[0]).toBe(firstTrip);
});

test('observeTrips and observeRead follow a large insert and the writes after it', async () => {
  const { trips } = await openTrips();
  const waitForTrips = createValueWaiter(trips.observeTrips(YEAR_QUERY));
  const waitForCount = createValueWaiter(trips.observeRead(() => trips.countTrips(YEAR_QUERY)));

  await trips.insertTrips(Array.from({ length: 600 }, () => buildTrip()));
  await trips.insertTrips([buildTrip()]);

  expect(await waitForTrips((result) => result.length > 603)).toHaveLength(604);
  expect(await waitForCount((count) => count > 603)).toBe(604);
});

test('observeTrips can be subscribed again after a failed read', async () => {
  const { trips, services } = await openTrips();
  const yearTrips = trips.observeTrips(YEAR_QUERY);
  failNextStatement(services, /^SELECT/);

  await expect(firstValueFrom(yearTrips)).rejects.toThrow('disk is full');
  await waitForCachePolicy();

  expect(await firstValueFrom(yearTrips)).toHaveLength(3);
});

test('observeTrips keeps no result after its last subscriber has left', async () => {
  const { trips, services } = await openTrips();
  await firstValueFrom(trips.observeTrips(YEAR_QUERY));
  await waitForCachePolicy();
  const statements = recordStatements(services);

  await firstValueFrom(trips.observeTrips(YEAR_QUERY));

  expect(statements).toHaveLength(1);
});
