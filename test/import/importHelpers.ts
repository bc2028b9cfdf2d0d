import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { matchColumns } from '../../src/import/matchColumns';
import { readCsvTable } from '../../src/import/readCsvTable';
import { readTripRecords } from '../../src/import/readTripRecords';
import { importTrips } from '../../src/operations/import/importTrips';
import { previewImport } from '../../src/operations/import/previewImport';

const CENTRAL_STANDARD_TIME = { getUtcOffsetMinutes: () => -360 };

export function getFixturePath(fileName) {
  return join(__dirname, 'fixtures', fileName);
}

export function readFixture(fileName) {
  return readFileSync(getFixturePath(fileName), 'utf8');
}

export function readTable(csvText) {
  return readCsvTable(Buffer.from(csvText));
}

export async function readRecords(csvText, options = {}) {
  const table = await readTable(csvText);
  return readTripRecords(
    table,
    { mapping: matchColumns(table.columns), ...options },
    CENTRAL_STANDARD_TIME,
  );
}

export async function previewCsv(core, csvText) {
  const table = await readTable(csvText);
  return previewImport(core, table, { mapping: matchColumns(table.columns) });
}

/** Resolves to the fields of both the preview and the result. */
export async function importCsv(core, csvText, classification = null) {
  const preview = await previewCsv(core, csvText);
  return { ...preview, ...(await importTrips(core, preview, classification)) };
}
