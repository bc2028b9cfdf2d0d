import { undoImport } from '../../src/operations/import/undoImport';
import { editTrips } from '../../src/operations/trips/editTrips';
import { mergeTrips } from '../../src/operations/trips/mergeTrips';
import { splitTrip } from '../../src/operations/trips/splitTrip';
import { buildTrip } from '../helpers/buildTrip';
import { createTestCore } from '../helpers/createTestCore';
import { readAllData, readTrips } from '../helpers/storedData';
import { importCsv, readFixture } from './importHelpers';

let core;

beforeEach(async () => {
  ({ core } = await createTestCore());
});

test('undo restores the log as it was', async () => {
  await core.database.trips.insertTrips([buildTrip()]);
  const expected = await readAllData(core);

  await undoImport(core, await importCsv(core, readFixture('mileiq.csv')));

  expect(await readAllData(core)).toEqual(expected);
});

test('an undone file can be imported again', async () => {
  await undoImport(core, await importCsv(core, readFixture('mileiq.csv')));

  await importCsv(core, readFixture('mileiq.csv'));

  expect(await readTrips(core)).toHaveLength(5);
});

test('undo keeps a created purpose that another trip has since been given', async () => {
  const trip = buildTrip();
  await core.database.trips.insertTrips([trip]);
  const preview = await importCsv(core, 'Date,Miles,Purpose\n3/1/26,1,Appraisal');
  await editTrips(core, [trip.id], () => ({ purposeId: preview.newPurposes[0].id }));

  await undoImport(core, preview);

  expect((await readAllData(core)).purposes.at(-1).label).toBe('Appraisal');
});

test('undo keeps an imported trip that was merged with a recorded one', async () => {
  const trip = buildTrip({ startTime: '10:00', miles: '5' });
  await core.database.trips.insertTrips([trip]);
  const preview = await importCsv(core, 'Date,Start Time,End Time,Miles\n3/10/26,9:00,9:30,2');
  await mergeTrips(core, [preview.trips[0].id, trip.id], {});

  await undoImport(core, preview);

  expect(await readTrips(core)).toMatchObject([{ distanceMiles: '7' }]);
});

test('undo deletes imported trips that were merged and split again', async () => {
  const result = await importCsv(core, 'Date,Miles\n3/1/26,1\n3/1/26,2');
  await mergeTrips(core, result.tripIds, {});
  await splitTrip(core, result.tripIds[0], 1);

  await undoImport(core, result);

  expect(await readTrips(core)).toEqual([]);
});
