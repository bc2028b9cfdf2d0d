// Layouts that agents use in their own spreadsheets.
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { readRecords } from './importHelpers';

test('a log in monthly sections gives its trips and no skipped row', async () => {
  const result = await readRecords(`sep=;
2025 Mileage Log;;
January 2025;;
Date;Destination;Miles
Mon 1/6/25;Bank;12,4 mi
;Total for January;12,4
February 2025;;
DATE;Destination;Miles
2/3/25 (Mon);Sign shop;8
;;0
Mar-25;;
;YTD;20,4`);

  expect(result).toMatchObject({ records: [{ miles: '12.4' }, { miles: '8' }], skippedRows: [] });
});

test.each(['Total for January', 'Sedan Total', 'YTD miles'])(
  'skips a dated row with the label %j',
  async (label) => {
    const result = await readRecords(`Date,To,Car,Miles\n1/31/25,${label},Sedan,400`);

    expect(result.skippedRows).toEqual([{ rowNumber: 2, reason: 'A total, not a trip.' }]);
  },
);

test('refuses a second table whose columns are in another order', async () => {
  const read = readRecords('Date,Miles,Parking\n1/6/25,14,2\nDate,Parking,Miles\n2/6/25,3,14');

  await expect(read).rejects.toThrow('Row 3 starts a table with different columns');
});

test.each([
  ['Mileage (start),Mileage (end)', '200,212', '12'],
  ['Beg. Odometer,End. Odometer', '41 200,41 212', '12'],
  ['Odometer Readings,\n,Start,Stop', '"41,200","41,212"', '12'],
  ['Miles (one way),Miles (round trip)', '10,20', '20'],
  ['Miles,Round Trip', '10,20', '20'],
  ['One-Way Miles,Round Trip', '10,Yes', '20'],
  ['One-Way Miles,Round Trip', '10,No', '10'],
  ['One-Way Miles,Round Trip,Total Miles', '10,Yes,20', '20'],
  ['Start Odometer,End Odometer,Round Trip', '200,220,Yes', '20'],
])('reads %j with %j as %s miles', async (names, cells, miles) => {
  const result = await readRecords(`Date,${names}\n1/6/25,${cells}`);

  expect(result).toMatchObject({ records: [{ miles }], skippedRows: [], needsMilesScope: false });
});

test.each([
  [undefined, []],
  ['oneWay', [{ miles: '20' }]],
  ['wholeTrip', [{ miles: '10' }]],
])('with milesScope %s, a round trip of 10 miles gives %j', async (milesScope, records) => {
  const result = await readRecords('Date,Miles,Round Trip\n1/6/25,10,Yes', { milesScope });

  expect(result).toMatchObject({ records, needsMilesScope: true });
});

test.each([
  ['B/P', 'B', 'P'],
  ['Bus/Pers', 'Bus', 'Pers'],
  ['Business Y/N', 'Y', 'N'],
  ['Business', '1', '0'],
  ['Personal?', 'No', 'Yes'],
  ['Business,Personal', 'x,', ',x'],
  ['Business Miles', '12', '0'],
])('under %j, %j is business and %j is personal', async (names, businessCells, personalCells) => {
  const { records } = await readRecords(
    `Date,Miles,${names}\n1/6/25,12,${businessCells}\n1/7/25,20,${personalCells}`,
  );

  expect(records).toMatchObject([
    { miles: '12', details: { category: 'business' } },
    { miles: '20', details: { category: 'personal' } },
  ]);
});

test('keeps the miles of a row that exceed its personal miles', async () => {
  const { records } = await readRecords('Date,Miles,Personal Miles\n1/6/25,30,8');

  expect(records).toMatchObject([
    { miles: '22', details: { category: null } },
    { miles: '8', details: { category: 'personal' } },
  ]);
});

test('does not classify a personal property inspection as personal', async () => {
  const { records } = await readRecords(
    'Date,Miles,Purpose\n1/6/25,4,Personal property inspection',
  );

  expect(records[0].details.category).toBeNull();
});

test('reads the purpose from Description if no other column has it', async () => {
  const { records } = await readRecords('Date,Miles,Description\n1/6/25,4,Closing');

  expect(records[0].details.purposeLabel).toBe('Closing');
});

test('skips a date without a year until the user names the year', async () => {
  expect(await readRecords('Date,Miles\n6-Jan,4')).toMatchObject({
    needsYear: true,
    skippedRows: [{ rowNumber: 2, reason: 'Date: “6-Jan” has no year.' }],
  });
});

test.each(['1/16', '16/1', '16-Jan', 'Thu, Jan 16'])(
  'reads %j in the user’s year',
  async (cell) => {
    const { records } = await readRecords(`Date,Miles\n"${cell}",4`, { year: 2025 });

    expect(records[0].schedule.date).toBe('2025-01-16');
  },
);

test('ends a trip from 12:30 to 1:10 in the afternoon', async () => {
  const { records } = await readRecords('Date,Start Time,End Time,Miles\n1/6/25,12:30,1:10,4');

  const { startTimestamp, endTimestamp } = records[0].schedule;
  expect(endTimestamp - startTimestamp).toBe(40 * MINUTE_MS);
});
