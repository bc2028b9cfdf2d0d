import { cpSync, readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { deleteAllData } from '../../src/backup/deleteAllData';
import { canUndoRestore } from '../../src/backup/restoreBackup';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { BUILT_IN_PURPOSES } from '../../src/domain/records/purpose';
import { DEFAULT_SETTINGS } from '../../src/domain/records/settings';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import {
  closeTestCore,
  createCoreWithData,
  createTestCore,
  createTestServices,
} from '../helpers/createTestCore';
import { failNextStatement, hasStoredText } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';
import { restoreFile, saveBackup } from './backupHelpers';

const position = { lat: 33.987654, lng: -96.123456 };

async function createPopulatedCore() {
  const phone = await createCoreWithData({
    trips: Array.from({ length: 100 }, () =>
      buildTrip({ clientName: 'Sample Buyer', end: { position } }),
    ),
    routes: [{ id: 'leg', points: [[position.lat, position.lng]] }],
    namedLocations: [buildNamedLocation({ position })],
    vehicles: [buildVehicle()],
    purposes: [{ id: 'closing', label: 'Closing', builtIn: false, isArchived: false, sort: 10 }],
    ratePeriods: [{ ...BUNDLED_RATE_PERIODS[0], centsPerMile: '40', isUserEdited: true }],
    settings: { onboarded: true, agentName: 'Sample Agent' },
  });
  await phone.core.database.spotLabels.saveLabel(position, 'Sign shop');
  return phone;
}

test('leaves only the built-in purposes and the bundled rates', async () => {
  const { core } = await createPopulatedCore();

  await deleteAllData(core);

  expect(core.settingsStore).toMatchObject({
    settings: DEFAULT_SETTINGS,
    purposes: BUILT_IN_PURPOSES,
    ratePeriods: BUNDLED_RATE_PERIODS,
    namedLocations: [],
    vehicles: [],
  });
  expect(await readTrips(core)).toEqual([]);
});

test('leaves no name or coordinate in the database file or its WAL', async () => {
  const { core, services } = await createPopulatedCore();
  const privateTexts = ['Sample Buyer', 'Sample Agent', 'Sign shop', '987654', '33987:-96124'];
  const findStoredTexts = () =>
    privateTexts.filter((text) => hasStoredText(services.sqlite.databasePath, text));
  expect(findStoredTexts()).toEqual(privateTexts);

  await deleteAllData(core);

  expect(findStoredTexts()).toEqual([]);
});

test('leaves no client name in the database file if VACUUM fails', async () => {
  const { core, services } = await createPopulatedCore();
  failNextStatement(services, /^VACUUM/);

  await expect(deleteAllData(core)).rejects.toThrow('disk is full');

  expect(hasStoredText(services.sqlite.databasePath, 'Sample Buyer')).toBe(false);
});

test('leaves no client name after a launch that follows a kill before the checkpoint', async () => {
  const { core, services } = await createPopulatedCore();
  failNextStatement(services, /wal_checkpoint/);
  await expect(deleteAllData(core)).rejects.toThrow();
  // Closing the connection would checkpoint, so the next launch opens a copy of the files.
  const nextServices = createTestServices();
  const { databasePath } = nextServices.sqlite;
  cpSync(dirname(services.sqlite.databasePath), dirname(databasePath), { recursive: true });
  await closeTestCore(core);

  await createTestCore(nextServices);

  expect(hasStoredText(databasePath, 'Sample Buyer')).toBe(false);
});

test('removes exported files and the Undo copy', async () => {
  const { core, services } = await createPopulatedCore();
  await restoreFile(core, await saveBackup(core));

  await deleteAllData(core);

  expect(readdirSync(dirname(services.sqlite.databasePath))).toEqual([
    'mileage.db',
    'mileage.db-shm',
    'mileage.db-wal',
  ]);
  expect(canUndoRestore(core)).toBe(false);
});

test('cancels reminders', async () => {
  const { core, services } = await createPopulatedCore();
  await services.notifier.scheduleNotification({
    id: 'trip-a',
    title: '',
    body: '',
    delayMs: 1_000,
    tripId: 'a',
  });

  await deleteAllData(core);

  expect(services.notifier.notificationsById.size).toBe(0);
});
