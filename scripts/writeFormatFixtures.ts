// Usage: node scripts/runScript.mts scripts/writeFormatFixtures.ts
// Writes a database and a backup in the current format, which test/formats opens in later releases.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildShowingsTrack } from '../dev/fakes/buildTrack';
import { SAMPLE_PLACES } from '../dev/fakes/samplePlaces';
import { createNodeServices } from '../dev/node/createNodeServices';
import { describeStoredSchemas, readStoredRecords } from '../dev/node/storedFormat';
import { generateSampleLog } from '../dev/sample/generateSampleLog';
import { storeSampleData } from '../dev/sample/storeSampleData';
import { createCore } from '../src/app/createCore';
import { createBackup } from '../src/backup/createBackup';
import { FORMAT_VERSION } from '../src/database/formatVersion';

const OUTPUT_DIRECTORY = `test/formats/v${FORMAT_VERSION}`;
const TIMESTAMP = Date.parse('2026-03-10T15:00:00-06:00');
/** Leaves the first leg open, so that the database has a tracker state and raw points. */
const DELIVERED_FIX_COUNT = 100;

function writeFixture(fileName: string, contents: Buffer | string): void {
  writeFileSync(join(OUTPUT_DIRECTORY, `${fileName}.gz`), gzipSync(contents));
}

// This throws if the directory exists: the files of a released format must never change.
mkdirSync(OUTPUT_DIRECTORY);
const directory = mkdtempSync(join(tmpdir(), 'mileage-format-'));
const databasePath = join(directory, 'mileage.db');
const services = createNodeServices({
  databasePath,
  exportDirectory: join(directory, 'exports'),
  timestamp: TIMESTAMP,
});
const core = await createCore(services);
const range = { startDate: '2026-02-01', endDate: '2026-03-09' };
await storeSampleData(
  core,
  generateSampleLog({ seed: 1, tripCount: 30, range, timeZone: services.clock }),
);
await storeSampleData(core, { settings: { onboarded: true, autoTracking: true } });
await core.database.spotLabels.saveLabel(SAMPLE_PLACES.fernHollow.position, 'Model home');
writeFixture('backup', readFileSync((await createBackup(core)).uri));

for (const fix of buildShowingsTrack(TIMESTAMP).slice(0, DELIVERED_FIX_COUNT)) {
  services.clock.setTimestamp(fix.timestamp);
  await core.tracker.handleFixes([fix]);
}
writeFixture('records.json', JSON.stringify(await readStoredRecords(core.database)));
writeFixture('schemas.json', JSON.stringify(describeStoredSchemas()));
await core.close();
writeFixture('database', readFileSync(databasePath));
rmSync(directory, { recursive: true });
