import { existsSync } from 'node:fs';
import { canUndoRestore, undoRestore } from '../../src/backup/restoreBackup';
import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { closeTestCore, createCoreWithData, createTestCore } from '../helpers/createTestCore';
import { failNextStatement } from '../helpers/sqlStatements';
import { readAllData, readTrips } from '../helpers/storedData';
import {
  buildRoute,
  createBackupFile,
  EARLIER_TRIP,
  LATER_TRIP,
  restoreFile,
} from './backupHelpers';

async function createRestoredCore() {
  const path = await createBackupFile({
    trips: [buildTrip({ id: 'backup' })],
    vehicles: [buildVehicle(), buildVehicle({ id: 'pickup', name: 'Pickup', sort: 1 })],
    settings: { defaultVehicleId: 'pickup' },
  });
  const phone = await createCoreWithData({
    trips: [EARLIER_TRIP, LATER_TRIP],
    routes: [buildRoute(EARLIER_TRIP)],
    namedLocations: [buildNamedLocation()],
    settings: { agentName: 'Sample Agent' },
  });
  const previousData = await readAllData(phone.core);
  await restoreFile(phone.core, path);
  return { ...phone, path, previousData };
}

test('returns every record to its state before the restore', async () => {
  const { core, previousData } = await createRestoredCore();

  await undoRestore(core);

  expect(await readAllData(core)).toEqual(previousData);
});

test('keeps the trips that were added since the restore, whatever their date', async () => {
  const { core } = await createRestoredCore();
  const typedTrip = buildTrip({ source: 'manual', date: '2026-01-05' });
  const recordedTrip = buildTrip({ date: '2026-03-12' });
  await core.database.trips.insertTrips([typedTrip, recordedTrip]);
  await core.database.routes.saveRoute(buildRoute(recordedTrip));

  await undoRestore(core);

  expect(await readAllData(core)).toMatchObject({
    trips: [typedTrip, EARLIER_TRIP, LATER_TRIP, recordedTrip],
    routes: [EARLIER_TRIP, recordedTrip].map(buildRoute),
  });
});

test('drops a trip of the backup that was edited since', async () => {
  const { core } = await createRestoredCore();
  await classifyTrips(core, ['backup'], 'business');

  await undoRestore(core);

  expect(await readTrips(core)).toEqual([EARLIER_TRIP, LATER_TRIP]);
});

test('keeps an edit to a trip of this phone', async () => {
  const { core } = await createRestoredCore();
  await classifyTrips(core, ['later'], 'business');

  await undoRestore(core);

  expect(await readTrips(core)).toMatchObject([
    { id: 'earlier' },
    { id: 'later', status: 'business' },
  ]);
});

test('rejects a second undo', async () => {
  const { core } = await createRestoredCore();
  await undoRestore(core);

  await expect(undoRestore(core)).rejects.toThrow('no restore to undo');
});

test('is unavailable after a relaunch, which deletes its snapshot', async () => {
  const { core, services } = await createRestoredCore();
  expect(existsSync(services.sqlite.getSnapshotPath('undo-a'))).toBe(true);
  await closeTestCore(core);

  const relaunch = await createTestCore(services);

  expect(canUndoRestore(relaunch.core)).toBe(false);
  expect(existsSync(services.sqlite.getSnapshotPath('undo-a'))).toBe(false);
});

test('stays available after a second restore fails', async () => {
  const { core, services, path, previousData } = await createRestoredCore();
  failNextStatement(services, /^COMMIT/);
  await expect(restoreFile(core, path)).rejects.toThrow('disk is full');

  await undoRestore(core);

  expect(await readAllData(core)).toEqual(previousData);
});

test('reverts only the last of two restores', async () => {
  const { core, path } = await createRestoredCore();
  await classifyTrips(core, ['backup'], 'business');
  const expectedData = await readAllData(core);
  await restoreFile(core, path);

  await undoRestore(core);

  expect(await readAllData(core)).toEqual(expectedData);
  expect(canUndoRestore(core)).toBe(false);
});
