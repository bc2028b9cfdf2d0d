import { readTable } from '../../test/import/importHelpers';
import { assignColumn, describeMissingColumns, matchColumns } from './matchColumns';

test.each([
  ['Start,End', 'Office,Bank', { start: 2, end: 3 }],
  ['Start,End', '9:00 AM,9:20 AM', { startTime: 2, endTime: 3 }],
  ['Start,End', '41200,41212', { startOdometer: 2, endOdometer: 3 }],
  ['Purpose,Car', 'Work,Sedan', { category: 2, vehicle: 3 }],
  ['Purpose,Car', 'Showing,Sedan', { purpose: 2, vehicle: 3 }],
  ['Type,Reimbursed', 'Showing,Yes', { purpose: 2 }],
  ['CLIENT_NAME*,Parking ($)', 'Sample Buyer,4', { client: 2, parking: 3 }],
])('matches the columns %s with the cells %s', async (names, cells, expected) => {
  const { columns } = await readTable(`Date,Miles,${names}\n3/4/26,5,${cells}`);

  expect(matchColumns(columns).columnIndexes).toEqual({ date: 0, distance: 1, ...expected });
});

test('takes the unit from the header of a distance column that the user assigns', async () => {
  const { columns } = await readTable('Date,Length (km)\n3/4/26,5');

  expect(assignColumn(matchColumns(columns), columns, 'distance', 1).distanceUnit).toBe(
    'kilometers',
  );
});

test.each([
  [{}, 'the date and the miles'],
  [{ distance: 0 }, 'the date'],
  [{ date: 0, startOdometer: 1 }, 'the miles'],
  [{ date: 0, startOdometer: 1, endOdometer: 2 }, null],
])('describes what %j lacks as %j', (columnIndexes, expected) => {
  expect(describeMissingColumns(columnIndexes)).toBe(expected);
});
