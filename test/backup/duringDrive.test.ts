import { buildTrack } from '../../dev/fakes/buildTrack';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { deleteAllData } from '../../src/backup/deleteAllData';
import { undoRestore } from '../../src/backup/restoreBackup';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { closeTestCore, TEST_TIMESTAMP } from '../helpers/createTestCore';
import { deliverFixes } from '../helpers/deliverFixes';
import { failNextStatement, hasStoredText } from '../helpers/sqlStatements';
import { readAllData } from '../helpers/storedData';
import { createTrackingCore } from '../tracking/trackerHelpers';
import { createBackupFile, restoreFile, saveBackup } from './backupHelpers';

const { home, gym, signShop } = SAMPLE_PLACES;
const FIXES = buildTrack(home.position, TEST_TIMESTAMP + MINUTE_MS, [
  { type: 'drive', to: gym.position },
  { type: 'stop', durationMs: 6 * MINUTE_MS },
  { type: 'drive', to: signShop.position },
  { type: 'stop', durationMs: 11 * MINUTE_MS },
]);
const STOP_INDEX = FIXES.findIndex((fix, index) => index > 0 && fix.coords.speed === 0);
const FIXES_PER_MINUTE = 12;
const INTERRUPTIONS = [
  ['the first leg', STOP_INDEX - FIXES_PER_MINUTE],
  ['the stop', STOP_INDEX + 5 * FIXES_PER_MINUTE],
  ['the second leg', STOP_INDEX + 8 * FIXES_PER_MINUTE],
];

async function readLog(core) {
  const { trips, routes } = await readAllData(core);
  return { trips, routes };
}

/** Returns the trips and routes of the uninterrupted drive. */
async function recordReferenceLog() {
  const { core } = await createTrackingCore();
  await deliverFixes(core, FIXES);
  const log = await readLog(core);
  await closeTestCore(core);
  expect(log.trips).toMatchObject([{ legs: { length: 2 } }]);
  return log;
}

test.each(INTERRUPTIONS)(
  'a drive is recorded in full despite a restore during %s',
  async (_name, fixIndex) => {
    const expectedLog = await recordReferenceLog();
    const path = await createBackupFile({});
    const { core } = await createTrackingCore();
    await deliverFixes(core, FIXES.slice(0, fixIndex));

    await restoreFile(core, path);
    await deliverFixes(core, FIXES.slice(fixIndex));

    expect(await readLog(core)).toEqual(expectedLog);
  },
);

test.each(INTERRUPTIONS)(
  'a drive survives the undo of a restore during %s',
  async (_name, fixIndex) => {
    const path = await createBackupFile({});
    const { core } = await createTrackingCore();
    await deliverFixes(core, FIXES.slice(0, fixIndex));
    await restoreFile(core, path);
    await deliverFixes(core, FIXES.slice(fixIndex));

    await undoRestore(core);

    expect(await readLog(core)).toMatchObject({
      trips: [{ legs: { length: 2 } }],
      routes: { length: 2 },
    });
  },
);

test.each(INTERRUPTIONS)(
  'a drive is restored once and whole from a backup made during %s',
  async (_name, fixIndex) => {
    const expectedLog = await recordReferenceLog();
    const { core } = await createTrackingCore();
    await deliverFixes(core, FIXES.slice(0, fixIndex));
    const path = await saveBackup(core);
    await deliverFixes(core, FIXES.slice(fixIndex));

    await restoreFile(core, path);

    expect(await readLog(core)).toEqual(expectedLog);
  },
);

test('a backup made during a drive starts no recording on another phone', async () => {
  const oldPhone = await createTrackingCore();
  await deliverFixes(oldPhone.core, FIXES.slice(0, STOP_INDEX));
  expect(oldPhone.core.trackerStore.recording).not.toBeNull();
  const path = await saveBackup(oldPhone.core);
  await closeTestCore(oldPhone.core);
  const { core } = await createTrackingCore();

  await restoreFile(core, path);

  expect(core.trackerStore.recording).toBeNull();
});

test.each(INTERRUPTIONS)(
  'Delete all data during %s stops tracking and keeps no position',
  async (_name, fixIndex) => {
    const { core, services } = await createTrackingCore();
    await deliverFixes(core, FIXES.slice(0, fixIndex));
    expect(services.location.configuration.mode).toBe('gps');

    await deleteAllData(core);
    await deliverFixes(core, FIXES.slice(fixIndex));

    expect(services.location.configuration).toMatchObject({ mode: 'off', geofenceCenter: null });
    expect(core.trackerStore.recording).toBeNull();
    expect(services.notifier.notificationsById.size).toBe(0);
    expect(hasStoredText(services.sqlite.databasePath, '-96.7')).toBe(false);
  },
);

test('Delete all data stops tracking although compacting the file fails', async () => {
  const { core, services } = await createTrackingCore();
  failNextStatement(services, /^VACUUM/);

  await expect(deleteAllData(core)).rejects.toThrow('disk is full');

  expect(services.location.configuration.mode).toBe('off');
});
