import { readFileSync, writeFileSync } from 'node:fs';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { buildTrip } from '../../test/helpers/buildTrip';
import { createTestServices } from '../../test/helpers/createTestCore';
import { closeTestDatabase, openTestDatabase } from '../../test/helpers/openTestDatabase';
import {
  hasStoredText,
  isWriteStatement,
  recordStatements,
} from '../../test/helpers/sqlStatements';
import { BUNDLED_RATE_PERIODS } from '../domain/money/bundledRates';
import { BUILT_IN_PURPOSES } from '../domain/records/purpose';
import { FORMAT_VERSION } from './formatVersion';

test('seeds the built-in purposes and the bundled rates', async () => {
  const { database } = await openTestDatabase();

  expect(await database.purposes.findAll()).toEqual(BUILT_IN_PURPOSES);
  expect(await database.ratePeriods.findAll()).toEqual(BUNDLED_RATE_PERIODS);
});

test('writes nothing at a later launch', async () => {
  const { services } = await openTestDatabase();
  const statements = recordStatements(services);

  await openTestDatabase(services);

  expect(statements.filter(({ sql }) => isWriteStatement(sql))).toEqual([]);
  expect(readFileSync(`${services.sqlite.databasePath}-wal`)).toHaveLength(0);
});

test('replaces an outdated rate at launch, and keeps one that the user edited', async () => {
  const { database, services } = await openTestDatabase();
  const [firstPeriod, secondPeriod] = BUNDLED_RATE_PERIODS;
  const editedPeriod = { ...secondPeriod, centsPerMile: '50', isUserEdited: true };
  await database.ratePeriods.saveItems([{ ...firstPeriod, centsPerMile: '40' }, editedPeriod]);

  const relaunch = await openTestDatabase(services);

  expect((await relaunch.database.ratePeriods.findAll()).slice(0, 2)).toEqual([
    firstPeriod,
    editedPeriod,
  ]);
});

test('closes the connection and can be retried after a failure of any statement', async () => {
  const referenceServices = createTestServices();
  const statements = recordStatements(referenceServices);
  await openTestDatabase(referenceServices);

  for (const failingIndex of statements.keys()) {
    const services = createTestServices();
    const openConnection = jest.spyOn(services.sqlite, 'openConnection');
    let statementIndex = 0;
    services.sqlite.onStatement = () => {
      if (statementIndex++ === failingIndex) throw new Error('disk I/O error');
    };

    await expect(openTestDatabase(services)).rejects.toThrow('disk I/O error');

    const connection = await openConnection.mock.results[0].value;
    await expect(connection.execAsync('SELECT 1')).rejects.toMatchObject({
      message: 'database is not open',
    });
    const { database } = await openTestDatabase(services);
    expect(await database.ratePeriods.findAll()).toEqual(BUNDLED_RATE_PERIODS);
  }
});

test('leaves a file that it cannot open unchanged', async () => {
  const { services } = await openTestDatabase();
  await closeTestDatabase();
  const damagedBytes = readFileSync(services.sqlite.databasePath).fill(0xff, 0, 100);
  writeFileSync(services.sqlite.databasePath, damagedBytes);

  await expect(openTestDatabase(services)).rejects.toMatchObject({
    message: 'file is not a database',
  });

  expect(readFileSync(services.sqlite.databasePath).equals(damagedBytes)).toBe(true);
});

test('refuses a database of a newer format and leaves it unchanged', async () => {
  const { services } = await openTestDatabase();
  await closeTestDatabase();
  const connection = await services.sqlite.openConnection();
  await connection.execAsync(
    `ALTER TABLE trips_v0 RENAME TO trips_v1; PRAGMA user_version = ${FORMAT_VERSION + 1}`,
  );
  await connection.closeAsync();
  const expectedBytes = readFileSync(services.sqlite.databasePath);

  await expect(openTestDatabase(services)).rejects.toThrow('A newer version of the app');

  expect(readFileSync(services.sqlite.databasePath).equals(expectedBytes)).toBe(true);
});

test('purges a deleted client name from the file and its WAL', async () => {
  const { database, services } = await openTestDatabase();
  await database.trips.insertTrips([
    buildTrip({ id: 'a', clientName: 'Sample Buyer' }),
    buildTrip(),
  ]);
  await database.trips.replaceTrips(['a'], () => []);
  expect(hasStoredText(services.sqlite.databasePath, 'Sample Buyer')).toBe(true);

  await database.purgeDeletedRecords();

  expect(hasStoredText(services.sqlite.databasePath, 'Sample Buyer')).toBe(false);
});

test('runs the repositories on another RxStorage', async () => {
  const { database, services } = await openTestDatabase(createTestServices(), getRxStorageMemory());
  const statements = recordStatements(services);
  const trip = buildTrip();

  await database.trips.insertTrips([trip]);

  expect(await database.trips.findTrips({ order: 'newestFirst' })).toEqual([trip]);
  expect(statements).toEqual([]);
});
