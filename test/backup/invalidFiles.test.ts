import { existsSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import * as fc from 'fast-check';
import { InvalidBackupError } from '../../src/backup/InvalidBackupError';
import { MAX_BACKUP_BYTES } from '../../src/domain/limits';
import { buildTrip } from '../helpers/buildTrip';
import { createCoreWithData } from '../helpers/createTestCore';
import { readAllData } from '../helpers/storedData';
import { buildRoute, previewFile, restoreFile, saveBackup } from './backupHelpers';

async function createCoreAndBackup(tripCount = 3) {
  const trips = Array.from({ length: tripCount }, () => buildTrip({ miles: '12.4' }));
  const phone = await createCoreWithData({ trips, routes: trips.map(buildRoute) });
  return { ...phone, path: await saveBackup(phone.core) };
}

function runSql(path, sql) {
  const connection = new DatabaseSync(path);
  connection.exec(sql);
  connection.close();
}

function editBytes(path, edit) {
  const bytes = readFileSync(path);
  edit(bytes);
  writeFileSync(path, bytes);
}

function replaceWithOtherDatabase(path) {
  rmSync(path);
  runSql(path, 'CREATE TABLE notes (body TEXT)');
}

test.each([
  ['an empty file', (path) => truncateSync(path, 0), 'incomplete'],
  ['a file cut in its header', (path) => truncateSync(path, 50), 'incomplete'],
  [
    'a file without its last byte',
    (path) => truncateSync(path, statSync(path).size - 1),
    'incomplete',
  ],
  ['a CSV file', (path) => writeFileSync(path, 'Date,Miles\n'), 'isn’t a backup'],
  ['the database of another app', replaceWithOtherDatabase, 'isn’t a backup'],
  ['an oversized file', (path) => truncateSync(path, MAX_BACKUP_BYTES + 1), '500 MB limit'],
  ['a newer format', (path) => runSql(path, 'PRAGMA user_version = 2'), 'newer version'],
  [
    'an overwritten schema',
    (path) => editBytes(path, (bytes) => bytes.fill(0x41, 100, 8_192)),
    'damaged',
  ],
  [
    'zeroed pages',
    (path) => editBytes(path, (bytes) => bytes.fill(0, bytes.length / 2)),
    'damaged',
  ],
  [
    'one changed digit',
    (path) => editBytes(path, (bytes) => bytes.write('"9', bytes.indexOf('"12.4"'))),
    'damaged',
  ],
  ['a missing trip', (path) => runSql(path, 'DELETE FROM trips_v0 WHERE rowid = 1'), 'damaged'],
  ['a missing table', (path) => runSql(path, 'DROP TABLE routes_v0'), 'damaged'],
  ['a missing manifest', (path) => runSql(path, 'DELETE FROM manifest'), 'damaged'],
])('refuses %s and changes nothing', async (_name, damageFile, expectedMessage) => {
  const { core, services, path } = await createCoreAndBackup();
  const previousData = await readAllData(core);
  damageFile(path);

  await expect(restoreFile(core, path)).rejects.toThrow(expectedMessage);

  expect(await readAllData(core)).toEqual(previousData);
  expect(existsSync(services.sqlite.getSnapshotPath('restore'))).toBe(false);
});

test.each([
  [
    'an invalid trip',
    `UPDATE trips_v0 SET data = json_set(data, '$.record.distanceMiles', '5000')`,
  ],
  ['an invalid route', `UPDATE routes_v0 SET data = json_set(data, '$.record.points', 'none')`],
  [
    'an index key that contradicts its trip',
    `UPDATE trips_v0 SET data = json_set(data, '$.status', 'business')`,
  ],
])('refuses %s although the checksum matches', async (_name, sql) => {
  const { core, services } = await createCoreAndBackup();
  services.crypto.computeSha256 = async () => 'constant';
  const path = await saveBackup(core);
  runSql(path, sql);

  await expect(previewFile(core, path)).rejects.toThrow('damaged');
});

test('does not report a full disk as a damaged file', async () => {
  const { core, services, path } = await createCoreAndBackup();
  jest.spyOn(services.sqlite, 'importSnapshot').mockRejectedValue(new Error('ENOSPC'));

  await expect(previewFile(core, path)).rejects.toThrow('ENOSPC');
});

test('a flipped bit is refused, or does not affect the restored data', async () => {
  const { core, path } = await createCoreAndBackup(8);
  await restoreFile(core, path);
  const expectedData = await readAllData(core);
  const validBytes = readFileSync(path);
  const usedOffsets = [...validBytes.keys()].filter((offset) => validBytes[offset] !== 0);
  const offsetArbitrary = fc.oneof(
    fc.nat(99),
    fc.noBias(fc.nat(usedOffsets.length - 1)).map((index) => usedOffsets[index]),
  );

  const property = fc.asyncProperty(offsetArbitrary, fc.nat(7), async (offset, bitIndex) => {
    writeFileSync(path, validBytes.with(offset, validBytes[offset] ^ (1 << bitIndex)));
    await restoreFile(core, path).catch((error) => {
      if (!(error instanceof InvalidBackupError)) throw error;
    });
    expect(await readAllData(core)).toEqual(expectedData);
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});
