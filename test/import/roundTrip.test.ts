import * as fc from 'fast-check';
import { parse, unparse } from 'papaparse';
import { shiftLocalDate } from '../../src/domain/dates/localDate';
import { createReportCriteria } from '../../src/domain/reports/reportCriteria';
import { loadReport } from '../../src/operations/reports/loadReport';
import { editTrips } from '../../src/operations/trips/editTrips';
import { mergeTrips } from '../../src/operations/trips/mergeTrips';
import { CSV_HEADERS } from '../../src/reports/csvColumns';
import { renderCsv } from '../../src/reports/renderCsv';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { closeTestCore, createTestCore } from '../helpers/createTestCore';
import { importCsv, previewCsv, readFixture } from './importHelpers';

const PROPERTY_OPTIONS = { seed: 20260310, numRuns: 30 };
const TEST_TIMEOUT_MS = 120_000;
const CRITERIA = {
  ...createReportCriteria({ startDate: '2025-01-01', endDate: '2026-12-31' }),
  classification: 'all',
};
/** These say how the miles were measured, which an import does not claim to know. */
const PROVENANCE_HEADERS = [
  CSV_HEADERS.source,
  CSV_HEADERS.originalMiles,
  CSV_HEADERS.estimatedMiles,
];
const TEXT_FRAGMENTS = [
  'Elm',
  'Total',
  'Commute',
  'n/a',
  '3/4/2026',
  '12',
  'é',
  '家',
  '🏠',
  '&amp;',
  '<b>',
  ...' ,;"\'=+-@|\t',
];

function createTextArbitrary(fragments) {
  return fc
    .string({ unit: fc.constantFrom(...fragments), maxLength: 5 })
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

function createDecimalArbitrary(minHundredths, maxHundredths) {
  return fc.integer({ min: minHundredths, max: maxHundredths }).map((value) => String(value / 100));
}

const labelArbitrary = createTextArbitrary(TEXT_FRAGMENTS);
const amountArbitrary = fc.option(createDecimalArbitrary(1, 150_000));
const dateArbitrary = fc
  .integer({ min: 0, max: 364 })
  .map((day) => shiftLocalDate('2026-01-01', day));
const stopArbitrary = fc.record({
  label: fc.option(labelArbitrary),
  nearestTown: fc.constantFrom(null, 'Frisco, TX'),
});

const tripFieldsArbitrary = fc.record({
  date: dateArbitrary,
  startTime: fc.constantFrom('00:00', '09:05', '23:50'),
  durationMinutes: fc.constantFrom(0, 20, 1_500),
  utcOffsetMinutes: fc.constantFrom(-600, -300, 0, 330),
  hasTimes: fc.boolean(),
  miles: createDecimalArbitrary(1, 50_000),
  milesOverride: fc.option(createDecimalArbitrary(1, 100_000), { freq: 2 }),
  start: stopArbitrary,
  end: stopArbitrary,
  isRoundTrip: fc.boolean(),
  status: fc.constantFrom('business', 'personal', 'unclassified'),
  isCommute: fc.boolean(),
  purposeId: fc.constantFrom(null, 'showing', 'custom'),
  vehicleId: fc.constantFrom(null, 'sedan', 'custom'),
  clientName: fc.option(labelArbitrary),
  propertyAddress: fc.option(labelArbitrary),
  notes: fc.option(createTextArbitrary([...TEXT_FRAGMENTS, '\n'])),
  parkingAmount: amountArbitrary,
  tollsAmount: amountArbitrary,
  reimbursedAmount: amountArbitrary,
});

function buildGeneratedTrip({ isRoundTrip, ...fields }) {
  const options = {
    ...fields,
    source: 'import',
    reimbursedAt: fields.reimbursedAmount && '2026-12-15',
  };
  const [leg] = buildTrip(options).legs;
  const returnLeg = {
    ...leg,
    id: `${leg.id}-return`,
    startedAt: leg.endedAt,
    start: leg.end,
    end: leg.start,
  };
  return buildTrip({ ...options, legs: isRoundTrip ? [leg, returnLeg] : [leg] });
}

const logArbitrary = fc.record({
  trips: fc.array(tripFieldsArbitrary.map(buildGeneratedTrip), {
    minLength: 1,
    maxLength: 25,
    size: 'max',
  }),
  purposeLabel: labelArbitrary,
  vehicleName: labelArbitrary,
});

async function runWithCore(task) {
  const { core } = await createTestCore();
  try {
    return await task(core);
  } finally {
    await closeTestCore(core);
  }
}

async function storeLog({ database }, { trips, purposeLabel, vehicleName }) {
  await database.purposes.saveItems([
    { id: 'custom', label: purposeLabel, builtIn: false, isArchived: false, sort: 10 },
  ]);
  await database.vehicles.saveItems([
    buildVehicle(),
    buildVehicle({ id: 'custom', name: vehicleName, sort: 1 }),
  ]);
  await database.trips.insertTrips(trips);
}

async function exportLog(core) {
  const report = await loadReport(core, CRITERIA);
  const csvText = await renderCsv(report);
  const rows = parse(csvText, { header: true, skipEmptyLines: true, delimiter: ',' }).data;
  for (const row of rows) for (const header of PROVENANCE_HEADERS) row[header] = '';
  const rowsById = new Map(rows.map((row) => [row[CSV_HEADERS.tripId], row]));
  return { csvText, rowsById, totals: JSON.stringify(report.totals) };
}

test(
  'an export imports on another phone to the same totals and text',
  () =>
    fc.assert(
      fc.asyncProperty(logArbitrary, async (log) => {
        const expected = await runWithCore(async (core) => {
          await storeLog(core, log);
          return exportLog(core);
        });

        const actual = await runWithCore(async (core) => {
          await importCsv(core, expected.csvText);
          return exportLog(core);
        });

        expect(actual.rowsById).toEqual(expected.rowsById);
        expect(actual.totals).toBe(expected.totals);
      }),
      PROPERTY_OPTIONS,
    ),
  TEST_TIMEOUT_MS,
);

test(
  'an export adds nothing to the phone that made it, even after its trips are edited',
  () =>
    fc.assert(
      fc.asyncProperty(logArbitrary, (log) =>
        runWithCore(async (core) => {
          await storeLog(core, log);
          const { csvText } = await exportLog(core);
          await editTrips(
            core,
            log.trips.map(({ id }) => id),
            () => ({ milesOverride: '999.99' }),
          );

          expect(await previewCsv(core, csvText)).toMatchObject({
            trips: [],
            skippedRows: [],
            newPurposes: [],
            newVehicles: [],
          });
        }),
      ),
      PROPERTY_OPTIONS,
    ),
  TEST_TIMEOUT_MS,
);

test('an export adds nothing after its recorded trips are merged', async () => {
  const { core } = await createTestCore();
  const trips = [buildTrip({ startTime: '09:00' }), buildTrip({ startTime: '10:00' })];
  await core.database.trips.insertTrips(trips);
  const { csvText } = await exportLog(core);
  await mergeTrips(
    core,
    trips.map(({ id }) => id),
    {},
  );

  expect((await previewCsv(core, csvText)).duplicateRowNumbers).toEqual([2, 3]);
});

test('an export imports to the same text after a spreadsheet reformats its cells', async () => {
  const expected = await runWithCore(async (core) => {
    await importCsv(core, readFixture('mileiq.csv'));
    return exportLog(core);
  });
  const reformatCell = (cell) =>
    cell
      .replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, '$2/$3/$1')
      .replace(/^0(\d:\d\d)$/, '$1')
      .replace(/^\d+\.\d+$/, Number);
  const { core } = await createTestCore();

  await importCsv(core, unparse(parse(expected.csvText, { transform: reformatCell }).data));

  expect(expected.rowsById.size).toBe(5);
  expect((await exportLog(core)).rowsById).toEqual(expected.rowsById);
});

test('an export has no end time for a row that had only a start time', async () => {
  const { core } = await createTestCore();
  await importCsv(core, 'Date,Start Time,Miles\n3/4/26,9:00,5');

  const [row] = (await exportLog(core)).rowsById.values();

  expect(row).toMatchObject({ [CSV_HEADERS.startTime]: '09:00', [CSV_HEADERS.endTime]: '' });
});
