import { editTrips } from '../../src/operations/trips/editTrips';
import { mergeTrips } from '../../src/operations/trips/mergeTrips';
import { buildTrip } from '../helpers/buildTrip';
import { createTestCore } from '../helpers/createTestCore';
import { readTrips } from '../helpers/storedData';
import { importCsv, previewCsv, readFixture } from './importHelpers';

const HEADER = 'Date,From,To,Miles\n';
const ROW = '2026-03-10,Office,418 Alder Court,5\n';

let core;

beforeEach(async () => {
  ({ core } = await createTestCore());
});

test('a second import of a file lists each row as a duplicate', async () => {
  await importCsv(core, readFixture('mileiq.csv'));

  const preview = await previewCsv(core, readFixture('mileiq.csv'));

  expect(preview).toMatchObject({ trips: [], duplicateRowNumbers: [12, 13, 14, 15, 16] });
});

test('two identical rows are two trips', async () => {
  await importCsv(core, HEADER + ROW + ROW);

  expect(await readTrips(core)).toHaveLength(2);
});

test('a file with one more identical row adds one trip', async () => {
  await importCsv(core, HEADER + ROW + ROW);

  expect((await previewCsv(core, HEADER + ROW + ROW + ROW)).trips).toHaveLength(1);
});

test('a row stays a duplicate after its trip’s date, miles, places and status change', async () => {
  const { trips } = await importCsv(core, HEADER + ROW);
  const { legs } = buildTrip({ date: '2025-01-05', miles: '9', end: { label: 'Bank' } });
  await editTrips(core, [trips[0].id], () => ({ legs, status: 'business' }));

  expect((await previewCsv(core, HEADER + ROW)).trips).toEqual([]);
});

test('rows stay duplicates after their trips are merged', async () => {
  const csvText = `${HEADER}${ROW}2026-03-10,418 Alder Court,Home,7`;
  const { trips } = await importCsv(core, csvText);
  await mergeTrips(
    core,
    trips.map(({ id }) => id),
    {},
  );

  expect((await previewCsv(core, csvText)).trips).toEqual([]);
});

test('a row is a duplicate when saved with another delimiter, date format and details', async () => {
  await importCsv(core, HEADER + ROW);

  const preview = await previewCsv(
    core,
    'Miles;Date;From;To;Type\n5,00;3/10/26;OFFICE;418 Alder Court;Business',
  );

  expect(preview.duplicateRowNumbers).toEqual([2]);
});

test('a recorded trip accounts for one of two identical rows, at every import', async () => {
  await core.database.trips.insertTrips([buildTrip()]);

  await importCsv(core, HEADER + ROW + ROW);
  await importCsv(core, HEADER + ROW + ROW);

  expect(await readTrips(core)).toHaveLength(2);
});

test('a row with the same miles at another time of day is new', async () => {
  await core.database.trips.insertTrips([buildTrip({ startTime: '10:00' })]);

  const preview = await previewCsv(
    core,
    'Date,Start Time,Miles\n2026-03-10,10:00,5\n2026-03-10,14:00,5',
  );

  expect(preview.duplicateRowNumbers).toEqual([2]);
});

test('a row with the same date and miles to another place is new', async () => {
  await importCsv(core, HEADER + ROW);

  expect((await previewCsv(core, `${HEADER}2026-03-10,Office,Bank,5`)).trips).toHaveLength(1);
});
