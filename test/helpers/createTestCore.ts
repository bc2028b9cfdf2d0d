import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { storeSampleData } from '../../dev/sample/storeSampleData';
import { createCore } from '../../src/app/createCore';

/** Tuesday, March 10, 2026, 3:00 PM at UTC-6. The rate is 72.5 cents. */
export const TEST_TIMESTAMP = Date.parse('2026-03-10T15:00:00-06:00');

const openCores = new Set();
const temporaryDirectories = [];

afterEach(async () => {
  for (const core of openCores) await closeTestCore(core);
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
});

/** Returns a new directory that is deleted after the test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'mileage-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Returns services on an empty database file. */
export function createTestServices() {
  const directory = createTemporaryDirectory();
  return createNodeServices({
    databasePath: join(directory, 'mileage.db'),
    exportDirectory: join(directory, 'exports'),
    timestamp: TEST_TIMESTAMP,
  });
}

/** Opens a core that is closed after the test. Passing the same `services` again is a relaunch. */
export async function createTestCore(services = createTestServices()) {
  const core = await createCore(services);
  openCores.add(core);
  return { core, services };
}

/** Returns `createTestCore()` with `data` stored. `data` is the argument of `storeSampleData`. */
export async function createCoreWithData(data) {
  const { core, services } = await createTestCore();
  await storeSampleData(core, data);
  return { core, services };
}

export async function closeTestCore(core) {
  openCores.delete(core);
  await core.close();
}
