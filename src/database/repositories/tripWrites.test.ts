import { buildTrip } from '../../../test/helpers/buildTrip';
import { openTestDatabase } from '../../../test/helpers/openTestDatabase';
import {
  failNextStatement,
  isWriteStatement,
  recordStatements,
} from '../../../test/helpers/sqlStatements';

function buildManyTrips() {
  return Array.from({ length: 1_200 }, () => buildTrip());
}

test('replaceTrips updates, deletes, inserts and reinserts in one statement', async () => {
  const {
    database: { trips },
    services,
  } = await openTestDatabase();
  const [updated, deleted, reinserted, inserted] = ['a', 'b', 'c', 'd'].map((id) =>
    buildTrip({ id }),
  );
  await trips.insertTrips([updated, deleted, reinserted]);
  await trips.replaceTrips(['c'], () => []);
  const nextTrips = [{ ...updated, notes: 'Edited' }, reinserted, inserted];
  const statements = recordStatements(services);

  const change = await trips.replaceTrips(['a', 'b'], () => nextTrips);

  expect(change).toEqual({ previousTrips: [updated, deleted], nextTrips });
  expect(await trips.findTrips({ order: 'oldestFirst' })).toEqual(nextTrips);
  expect(statements.filter(({ sql }) => isWriteStatement(sql))).toHaveLength(1);
});

test('replaceTrips loses neither of two concurrent edits', async () => {
  const { trips } = (await openTestDatabase()).database;
  await trips.insertTrips([buildTrip({ id: 'a' })]);

  await Promise.all([
    trips.replaceTrips(['a'], ([trip]) => [{ ...trip, notes: 'Edited' }]),
    trips.replaceTrips(['a'], ([trip]) => [{ ...trip, status: 'business' }]),
  ]);

  expect(await trips.findByIds(['a'])).toMatchObject([{ notes: 'Edited', status: 'business' }]);
});

test('replaceTrips stores nothing if one trip is invalid', async () => {
  const { trips } = (await openTestDatabase()).database;

  const write = trips.replaceTrips([], () => [buildTrip(), buildTrip({ miles: '1001' })]);

  await expect(write).rejects.toThrow('at most 1000');
  expect(await trips.countTrips({})).toBe(0);
});

test('replaceTrips changes nothing on a full disk, and works afterward', async () => {
  const {
    database: { trips },
    services,
  } = await openTestDatabase();
  const trip = buildTrip();
  await trips.insertTrips([trip]);
  failNextStatement(services);

  await expect(trips.replaceTrips([trip.id], () => [])).rejects.toThrow('disk is full');
  expect(await trips.findByIds([trip.id])).toEqual([trip]);

  await trips.replaceTrips([trip.id], () => []);
  expect(await trips.findByIds([trip.id])).toEqual([]);
});

test('insertTrips stores nothing when SQLite runs out of pages midway', async () => {
  const { services } = await openTestDatabase();
  const openConnection = jest.spyOn(services.sqlite, 'openConnection');
  const { trips } = (await openTestDatabase(services)).database;
  const connection = await openConnection.mock.results[0].value;
  await connection.execAsync('PRAGMA main.max_page_count = 100');

  await expect(trips.insertTrips(buildManyTrips())).rejects.toMatchObject({
    message: 'database or disk is full',
  });

  await trips.insertTrips([buildTrip()]);
  expect(await trips.countTrips({})).toBe(1);
});

test.each([
  ['exists', ['stored'], 'id stored already exists'],
  ['is repeated', ['new', 'new'], 'id new occurs twice'],
])('insertTrips stores nothing if an id %s', async (_name, ids, expectedMessage) => {
  const { trips } = (await openTestDatabase()).database;
  await trips.insertTrips([buildTrip({ id: 'stored' })]);

  const write = trips.insertTrips([buildTrip(), ...ids.map((id) => buildTrip({ id }))]);

  await expect(write).rejects.toThrow(expectedMessage);
  expect(await trips.countTrips({})).toBe(1);
});

test('insertTrips trims text in a large write', async () => {
  const { trips } = (await openTestDatabase()).database;

  await trips.insertTrips([
    ...buildManyTrips(),
    buildTrip({ id: 'a', clientName: ' Sample Buyer ' }),
  ]);

  expect(await trips.findByIds(['a'])).toMatchObject([{ clientName: 'Sample Buyer' }]);
});
