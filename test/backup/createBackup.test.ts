import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { createBackup } from '../../src/backup/createBackup';
import { INITIAL_TRACKER_STATE } from '../../src/domain/records/trackerState';
import { buildTrip } from '../helpers/buildTrip';
import { createCoreWithData, createTestCore } from '../helpers/createTestCore';
import { failNextStatement, hasStoredText } from '../helpers/sqlStatements';
import { saveBackup } from './backupHelpers';

test('names the file after the local date', async () => {
  const { core } = await createTestCore();

  expect(basename(await saveBackup(core))).toBe('Mileage Backup 2026-03-10.mileagebackup');
});

test('omits a deleted trip', async () => {
  const trips = [
    buildTrip({ id: 'a', clientName: 'Deleted Buyer' }),
    buildTrip({ clientName: 'Sample Buyer' }),
  ];
  const { core } = await createCoreWithData({ trips });
  await core.database.trips.replaceTrips(['a'], () => []);

  const path = await saveBackup(core);

  expect(hasStoredText(path, 'Sample Buyer')).toBe(true);
  expect(hasStoredText(path, 'Deleted Buyer')).toBe(false);
});

test('omits the tracker state and its raw points', async () => {
  const { core } = await createTestCore();
  const point = { lat: 33.987654, lng: -96.8, timestamp: 1, accuracyMeters: 5, speedMps: 0 };
  await core.database.pointChunks.saveChunk({ legId: 'leg', chunkIndex: 0, points: [point] });
  await core.database.trackerState.saveState({ ...INITIAL_TRACKER_STATE, parkedPoint: point });

  const path = await saveBackup(core);

  expect(hasStoredText(path, '33.987654')).toBe(false);
  expect(hasStoredText(path, 'parkedPoint')).toBe(false);
});

test('reports increasing progress up to 1', async () => {
  const { core } = await createCoreWithData({
    trips: Array.from({ length: 600 }, () => buildTrip()),
  });
  const fractions = [];

  await createBackup(core, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([10 / 622, 22 / 622, 522 / 622, 1]);
});

test('leaves no partial file on a full disk', async () => {
  const { core, services } = await createTestCore();
  failNextStatement(services, /manifest/);

  await expect(createBackup(core)).rejects.toThrow('disk is full');

  expect(readdirSync(dirname(services.sqlite.databasePath))).toEqual([
    'mileage.db',
    'mileage.db-shm',
    'mileage.db-wal',
  ]);
});
