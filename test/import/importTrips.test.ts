import { BUILT_IN_PURPOSES } from '../../src/domain/purpose';
import { editTrips } from '../../src/operations/editTrips';
import { importTrips } from '../../src/operations/importTrips';
import { mergeTrips } from '../../src/operations/mergeTrips';
import { undoImport } from '../../src/operations/undoImport';
import { buildTrip } from '../helpers/buildTrip';
import { createTestCore } from '../helpers/createTestCore';
import { findAllTrips, importCsv, previewCsv, readFixture } from './importHelpers';

const EMPTY_LOG = { trips: [], purposes: BUILT_IN_PURPOSES, vehicles: [] };

let core;
let services;

beforeEach(async () => {
  ({ core, services } = await createTestCore());
});

async function readLog() {
  const { purposes, vehicles } = core.database;
  return {
    trips: await findAllTrips(core),
    purposes: await purposes.findAll(),
    vehicles: await vehicles.findAll(),
  };
}

function buildCsv(header, rowCount, buildRow) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => buildRow(index))].join('\n');
}

test('a preview writes nothing', async () => {
  await previewCsv(core, readFixture('mileiq.csv'));

  expect(await readLog()).toEqual(EMPTY_LOG);
});

test('a day’s trips without times keep the file’s order', async () => {
  await importCsv(
    core,
    buildCsv('Date,Miles', 5, (index) => `2026-03-01,${index + 1}`),
  );

  expect((await findAllTrips(core)).map((trip) => trip.distanceMiles)).toEqual([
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

  expect((await findAllTrips(core)).map((trip) => trip.status)).toEqual([
    'business',
    'business',
    'personal',
  ]);
});

test('purposes match whatever their case, and the rest are created', async () => {
  await importCsv(core, readFixture('mileiq.csv'));

  const { trips, purposes } = await readLog();
  expect(trips.at(-1).purposeId).toBe('open-house');
  expect(purposes.filter(({ builtIn }) => !builtIn).map(({ label }) => label)).toEqual([
    'Meeting',
    'Medical',
  ]);
});

test('purposes past the 30 most used go to the notes', async () => {
  const preview = await previewCsv(
    core,
    buildCsv('Date,Miles,Purpose,Notes', 32, (index) => `3/1/26,1,Errand ${index},Keys`),
  );

  expect(preview.newPurposes).toHaveLength(31);
  expect(preview.trips.at(-1)).toMatchObject({
    purposeId: preview.newPurposes.find(({ label }) => label === 'See Notes').id,
    notes: 'Errand 31\nKeys',
  });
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
  services.sqlite.onStatement = (sql) => {
    if (/^INSERT.*"trips/.test(sql)) throw new Error('database or disk is full');
  };

  await expect(importTrips(core, preview, null)).rejects.toThrow('disk is full');

  expect(await readLog()).toEqual(EMPTY_LOG);
});

test('undo restores the log as it was', async () => {
  await core.database.trips.insertTrips([buildTrip()]);
  const expected = await readLog();

  await undoImport(core, await importCsv(core, readFixture('mileiq.csv')));

  expect(await readLog()).toEqual(expected);
});

test('an undone file can be imported again', async () => {
  await undoImport(core, await importCsv(core, readFixture('mileiq.csv')));

  await importCsv(core, readFixture('mileiq.csv'));

  expect(await findAllTrips(core)).toHaveLength(5);
});

test('undo keeps a created purpose that another trip has since been given', async () => {
  const trip = buildTrip();
  await core.database.trips.insertTrips([trip]);
  const preview = await importCsv(core, 'Date,Miles,Purpose\n3/1/26,1,Appraisal');
  await editTrips(core, [trip.id], () => ({ purposeId: preview.newPurposes[0].id }));

  await undoImport(core, preview);

  expect((await readLog()).purposes.at(-1).label).toBe('Appraisal');
});

test('undo keeps an imported trip that was merged with a recorded one', async () => {
  const trip = buildTrip({ startTime: '10:00', miles: '5' });
  await core.database.trips.insertTrips([trip]);
  const preview = await importCsv(core, 'Date,Start Time,End Time,Miles\n3/10/26,9:00,9:30,2');
  await mergeTrips(core, [preview.trips[0].id, trip.id], {});

  await undoImport(core, preview);

  expect(await findAllTrips(core)).toMatchObject([{ distanceMiles: '7' }]);
});
