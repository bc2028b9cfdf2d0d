import { buildTrip } from '../../test/helpers/buildTrip';
import { openTestDatabase } from '../../test/helpers/openTestDatabase';
import { failNextStatement } from '../../test/helpers/sqlStatements';

const TRIP_COUNT = 1_200;

function buildRecords() {
  return {
    trips: Array.from({ length: TRIP_COUNT }, () => buildTrip()),
    purposes: [],
    vehicles: [],
  };
}

test('saveImport reports increasing progress up to 1, and yields before it ends', async () => {
  const { database } = await openTestDatabase();
  const fractions = [];
  let fractionAtTimer;

  await database.saveImport(buildRecords(), (fraction) => {
    fractions.push(fraction);
    fractionAtTimer ??= new Promise((resolve) => setTimeout(() => resolve(fractions.at(-1))));
  });

  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect(fractions.at(-1)).toBe(1);
  expect(await fractionAtTimer).toBeLessThan(0.5);
});

test('saveImport keeps a write that arrives during it', async () => {
  const { database } = await openTestDatabase();
  const otherWrites = [];

  await database.saveImport(buildRecords(), () =>
    otherWrites.push(database.trips.insertTrips([buildTrip()])),
  );
  await Promise.all(otherWrites);

  expect(await database.trips.countTrips({})).toBe(TRIP_COUNT + otherWrites.length);
});

test('a failed saveImport does not roll back a write that arrived during it', async () => {
  const { database, services } = await openTestDatabase();
  const otherWrites = [];
  failNextStatement(services, /^COMMIT/);

  const write = database.saveImport(buildRecords(), () =>
    otherWrites.push(database.trips.insertTrips([buildTrip()])),
  );
  await expect(write).rejects.toThrow('disk is full');
  await Promise.all(otherWrites);

  expect(otherWrites.length).toBeGreaterThan(0);
  expect(await database.trips.countTrips({})).toBe(otherWrites.length);
});

test('deleteImport deletes the given trips and ignores a missing id', async () => {
  const { database } = await openTestDatabase();
  await database.trips.insertTrips([buildTrip({ id: 'a' }), buildTrip({ id: 'b' })]);

  await database.deleteImport({ tripIds: ['a', 'missing'], purposeIds: [], vehicleIds: [] });

  expect(await database.trips.findByIds(['a', 'b'])).toMatchObject([{ id: 'b' }]);
});
