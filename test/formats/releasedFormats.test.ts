// Each directory beside this file has a database and a backup of one format version.
// docs/data-and-privacy.md says what to do when a change fails these tests.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describeStoredSchemas, readStoredRecords } from '../../dev/node/storedFormat';
import { FORMAT_VERSION } from '../../src/database/formatVersion';
import { restoreFile } from '../backup/backupHelpers';
import {
  createCoreWithData,
  createTemporaryDirectory,
  createTestServices,
} from '../helpers/createTestCore';
import { openTestDatabase } from '../helpers/openTestDatabase';

const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1);

function readFixture(version, fileName) {
  return gunzipSync(readFileSync(join(__dirname, `v${version}`, `${fileName}.gz`)));
}

/** A later release may bundle other rates. */
function readExpectedRecords(version) {
  return { ...JSON.parse(readFixture(version, 'records.json')), rate_periods: expect.any(Array) };
}

test('no stored schema has changed since FORMAT_VERSION was raised', () => {
  expect(describeStoredSchemas()).toEqual(JSON.parse(readFixture(FORMAT_VERSION, 'schemas.json')));
});

test.each(VERSIONS)('a database of format %i opens with every record', async (version) => {
  const services = createTestServices();
  writeFileSync(services.sqlite.databasePath, readFixture(version, 'database'));

  const { database } = await openTestDatabase(services);

  expect(await readStoredRecords(database)).toMatchObject(readExpectedRecords(version));
});

test.each(VERSIONS)('a backup of format %i restores with every record', async (version) => {
  const path = join(createTemporaryDirectory(), 'backup');
  writeFileSync(path, readFixture(version, 'backup'));
  const expected = readExpectedRecords(version);
  const { onboarded, autoTracking, autoNameStops } = expected.settings[0];
  const { core } = await createCoreWithData({
    settings: { onboarded, autoTracking, autoNameStops },
  });

  await restoreFile(core, path);

  expect(await readStoredRecords(core.database)).toMatchObject({
    ...expected,
    settings: [{ ...expected.settings[0], lastBackupAt: expect.any(String) }],
    tracker_state: expect.any(Array),
    point_chunks: [],
  });
});
