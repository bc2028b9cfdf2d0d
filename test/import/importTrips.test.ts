import { getYearRange } from '../../src/domain/dates/localDate';
import { BUILT_IN_PURPOSES } from '../../src/domain/records/purpose';
import { createReportCriteria } from '../../src/domain/reports/reportCriteria';
import { importTrips } from '../../src/operations/import/importTrips';
import { exportPdf } from '../../src/operations/reports/exportReport';
import { loadReport } from '../../src/operations/reports/loadReport';
import { buildTrip } from '../helpers/buildTrip';
import { createTestCore } from '../helpers/createTestCore';
import { failNextStatement } from '../helpers/sqlStatements';
import { readAllData, readTrips } from '../helpers/storedData';
import { importCsv, previewCsv, readFixture } from './importHelpers';

const EMPTY_LOG = { trips: [], purposes: BUILT_IN_PURPOSES, vehicles: [] };

let core;
let services;

beforeEach(async () => {
  ({ core, services } = await createTestCore());
});

function buildCsv(header, rowCount, buildRow) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => buildRow(index))].join('\n');
}

test('a preview writes nothing', async () => {
  await previewCsv(core, readFixture('mileiq.csv'));

  expect(await readAllData(core)).toMatchObject(EMPTY_LOG);
});

test('a day’s trips without times keep the file’s order', async () => {
  await importCsv(
    core,
    buildCsv('Date,Miles', 5, (index) => `2026-03-01,${index + 1}`),
  );

  expect((await readTrips(core)).map((trip) => trip.distanceMiles)).toEqual([
    '1',
    '2',
    '3',
    '4',
    '5',
  ]);
});

test.each([
  ['spreadsheet.csv', true],
  ['everlance.csv', false],
])('needsClassification for %s is %s', async (fileName, expected) => {
  expect((await previewCsv(core, readFixture(fileName))).needsClassification).toBe(expected);
});

test('the user’s classification does not override a row that says personal', async () => {
  await importCsv(
    core,
    'Date,Purpose,Miles\n3/1/26,Showing,1\n3/2/26,Inspection,2\n3/3/26,Personal errand,3',
    'business',
  );

  expect((await readTrips(core)).map((trip) => trip.status)).toEqual([
    'business',
    'business',
    'personal',
  ]);
});

test('purposes match whatever their case, and the rest are created', async () => {
  await importCsv(core, readFixture('mileiq.csv'));

  const { trips, purposes } = await readAllData(core);
  expect(trips.at(-1).purposeId).toBe('open-house');
  expect(purposes.filter(({ builtIn }) => !builtIn).map(({ label }) => label)).toEqual([
    'Meeting',
    'Medical',
  ]);
});

test('the PDF has each of many purposes as the file words it', async () => {
  const labels = Array.from({ length: 40 }, (_, index) => `Keys to lot ${index}.`);
  const csvText = buildCsv('Date,Miles,Purpose', 40, (index) => `3/1/26,1,${labels[index]}`);
  await importCsv(core, csvText, 'business');

  await exportPdf(core, await loadReport(core, createReportCriteria(getYearRange(2026))));

  const [{ html }] = services.printer.jobs;
  expect(labels.filter((label) => !html.includes(label))).toEqual([]);
});

test('of more than 30 new purposes, pickers list only the repeated ones', async () => {
  const { newPurposes } = await previewCsv(
    core,
    buildCsv('Date,Miles,Purpose', 32, (index) => `3/1/26,1,Errand ${index % 31}`),
  );

  expect(newPurposes.filter(({ isArchived }) => !isArchived)).toMatchObject([
    { label: 'Errand 0' },
  ]);
});

test('a vehicle matches whatever its case', async () => {
  const { newVehicles } = await importCsv(core, 'Date,Miles,Car\n3/1/26,1,Sedan');

  const preview = await previewCsv(core, 'Date,Miles,Car\n3/2/26,1,SEDAN');

  expect(preview).toMatchObject({ newVehicles: [], trips: [{ vehicleId: newVehicles[0].id }] });
});

test('the preview counts the trips that the most used new vehicle would take', async () => {
  await core.database.trips.insertTrips([buildTrip(), buildTrip()]);

  const preview = await previewCsv(
    core,
    'Date,Miles,Car\n3/1/26,1,Van\n3/2/26,1,Sedan\n3/3/26,1,Sedan',
  );

  expect(preview).toMatchObject({
    reassignedTripCount: 2,
    newVehicles: [{ name: 'Sedan' }, { name: 'Van' }],
  });
});

test('a second vehicle takes no existing trip', async () => {
  await importCsv(core, 'Date,Miles,Car\n3/1/26,1,Sedan');

  expect((await previewCsv(core, 'Date,Miles,Car\n3/2/26,1,Van')).reassignedTripCount).toBe(0);
});

test('a long import reports rising progress up to 1', async () => {
  const preview = await previewCsv(
    core,
    buildCsv('Date,Miles', 1_600, () => '3/1/26,1'),
  );
  const fractions = [];

  await importTrips(core, preview, null, (fraction) => fractions.push(fraction));

  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('a failed import leaves no trip, purpose or vehicle', async () => {
  const preview = await previewCsv(core, readFixture('mileiq.csv'));
  failNextStatement(services, /^INSERT.*"trips/);

  await expect(importTrips(core, preview, null)).rejects.toThrow('disk is full');

  expect(await readAllData(core)).toMatchObject(EMPTY_LOG);
});
