import { cpSync } from 'node:fs';
import { dirname } from 'node:path';
import { deleteAllData } from '../../src/backup/deleteAllData';
import { restoreBackup, undoRestore } from '../../src/backup/restoreBackup';
import { importTrips } from '../../src/operations/import/importTrips';
import { undoImport } from '../../src/operations/import/undoImport';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import {
  closeTestCore,
  createCoreWithData,
  createTestCore,
  createTestServices,
} from '../helpers/createTestCore';
import { failNextStatement, isWriteStatement } from '../helpers/sqlStatements';
import { readAllData } from '../helpers/storedData';
import { importCsv, previewCsv, readFixture } from '../import/importHelpers';
import {
  buildRoute,
  createBackupFile,
  LATER_DATE,
  previewFile,
  restoreFile,
} from './backupHelpers';

// Each function brings `core` to the state before its operation, and returns the operation.
const OPERATIONS = Object.entries({
  async restoreBackup(core, path) {
    const preview = await previewFile(core, path);
    return () => restoreBackup(core, preview);
  },
  async undoRestore(core, path) {
    await restoreFile(core, path);
    return () => undoRestore(core);
  },
  deleteAllData: (core) => () => deleteAllData(core),
  async importTrips(core) {
    const preview = await previewCsv(core, readFixture('mileiq.csv'));
    return () => importTrips(core, preview, null);
  },
  async undoImport(core) {
    const result = await importCsv(core, readFixture('mileiq.csv'));
    return () => undoImport(core, result);
  },
});

async function prepareScenario(prepareOperation) {
  const backupTrip = buildTrip();
  const path = await createBackupFile({
    trips: [backupTrip],
    routes: [buildRoute(backupTrip)],
    vehicles: [buildVehicle()],
  });
  const trips = [buildTrip(), buildTrip({ date: LATER_DATE })];
  const { core, services } = await createCoreWithData({
    trips,
    routes: trips.map(buildRoute),
    namedLocations: [buildNamedLocation()],
    settings: { agentName: 'Sample Agent' },
  });
  const runOperation = await prepareOperation(core, path);
  return { core, services, runOperation, previousData: await readAllData(core) };
}

/** Copies the open database files before each write and after the last, as a kill would leave them. */
async function captureKillPoints({ sqlite }, runOperation) {
  const copies = [];
  function copyFiles() {
    const copy = createTestServices();
    cpSync(dirname(sqlite.databasePath), dirname(copy.sqlite.databasePath), { recursive: true });
    copies.push(copy);
  }
  sqlite.onStatement = (sql) => {
    if (!/^(SELECT|CREATE TABLE IF NOT EXISTS)/.test(sql)) copyFiles();
  };
  await runOperation();
  copyFiles();
  return copies;
}

test.each(OPERATIONS)(
  'a kill at any write of %s leaves all old or all new data',
  async (_name, prepareOperation) => {
    const { core, services, runOperation, previousData } = await prepareScenario(prepareOperation);
    const killPoints = await captureKillPoints(services, runOperation);
    const nextData = await readAllData(core);
    await closeTestCore(core);

    const outcomes = new Set();
    for (const killedServices of killPoints) {
      const relaunch = await createTestCore(killedServices);
      outcomes.add(JSON.stringify(await readAllData(relaunch.core)));
      await closeTestCore(relaunch.core);
    }

    expect([...outcomes].map((outcome) => JSON.parse(outcome))).toEqual([previousData, nextData]);
  },
);

test.each(OPERATIONS)(
  'a full disk at any write of %s changes nothing, and a retry works',
  async (_name, prepareOperation) => {
    const { core, services, runOperation, previousData } = await prepareScenario(prepareOperation);

    let failedSql = '';
    for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex++) {
      let writeIndex = 0;
      services.sqlite.onStatement = (sql) => {
        if (!isWriteStatement(sql) || writeIndex++ !== failingIndex) return;
        failedSql = sql;
        throw new Error('database or disk is full');
      };
      await expect(runOperation()).rejects.toThrow('disk is full');
      expect(await readAllData(core)).toEqual(previousData);
    }

    services.sqlite.onStatement = null;
    await runOperation();
    expect(await readAllData(core)).not.toEqual(previousData);
  },
);

test('a read during a restore that fails sees only the old data', async () => {
  const path = await createBackupFile({ trips: [buildTrip(), buildTrip()] });
  const { core, services } = await createCoreWithData({ trips: [buildTrip()] });
  const preview = await previewFile(core, path);
  failNextStatement(services, /^COMMIT/);
  let tripCount;

  const restore = restoreBackup(core, preview, () => {
    tripCount = core.database.trips.countTrips({});
  });

  await expect(restore).rejects.toThrow('disk is full');
  expect(await tripCount).toBe(1);
});
