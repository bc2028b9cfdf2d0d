import { readRecords } from '../../test/import/importHelpers';
import { getTimeOfDay } from '../domain/dates/localDate';

test.each([
  ['half-up rounding', 'Date,Miles\n3/4/26,1.005\n3/4/26,1.0049', ['1.01', '1']],
  ['a unit in the cell', 'Date,Distance\n3/4/26,12.4 mi\n3/4/26,10km', ['12.4', '6.21']],
  ['a kilometer header', 'Date,Distance (km)\n3/4/26,100', ['62.14']],
  ['a unit column', 'Date,Distance,Unit\n3/4/26,100,km\n3/4/26,100,mi', ['62.14', '100']],
  ['a unit row', 'Date,Distance\n,km\n3/4/26,100', ['62.14']],
  ['decimal commas', 'Date;Miles\n3/4/26;12,4\n3/4/26;1,000', ['12.4', '1']],
  ['a thousands comma', 'Date,Miles\n3/4/26,12.4\n3/4/26,"1,000"', ['12.4', '1000']],
  ['an exponent', 'Date,Miles\n3/4/26,1.24E+01', ['12.4']],
  ['odometer readings', 'Date,Odometer Start,Odometer End\n3/4/26,"41,200.5","41,212.9"', ['12.4']],
  [
    'odometer readings grouped by dots',
    'Date;Start Odometer;End Odometer\n3/4/26;41.200;41.212',
    ['12'],
  ],
  ['a delimiter after each row', 'Date,Miles\n3/4/26,5,\n3/5/26,6,', ['5', '6']],
])('reads miles with %s', async (_description, csvText, expected) => {
  expect((await readRecords(csvText)).records.map(({ miles }) => miles)).toEqual(expected);
});

test('splits a row with business and personal miles, and counts its parking once', async () => {
  const { records } = await readRecords(
    'Date,Total Miles,Business Miles,Personal Miles,Parking\n3/4/26,20,12,8,4',
  );

  expect(records).toMatchObject([
    { miles: '12', details: { category: 'business', parkingAmount: '4' } },
    { miles: '8', details: { category: 'personal', parkingAmount: null } },
  ]);
});

test('reads an unknown classification as null, and keeps its text as the purpose', async () => {
  const { records } = await readRecords('Date,Miles,Type\n3/4/26,5,Business\n3/5/26,6,Rental');

  expect(records[1].details).toMatchObject({ category: null, purposeLabel: 'Rental' });
});

test.each([
  [',5,,,Total Wine', 'No date.'],
  ['2/30/26,5,,,', 'Date: “2/30/26” isn’t a date like 12/31/2026.'],
  ['3/5/26,n/a,,,', 'No miles.'],
  ['3/5/26,#REF!,,,', 'Miles: “#REF!” isn’t a number.'],
  ['3/5/26,0.004,,,', 'Miles must be more than 0.'],
  ['3/5/26,-5,,,', 'Miles must be more than 0.'],
  ['3/5/26,1000.01,,,', '1,000.01 miles is over the limit of 1,000 for one trip.'],
  ['3/5/26,5,noonish,,', 'Start time: “noonish” isn’t a time.'],
  ['3/5/26,5,,-2,', 'Tolls: “-2” isn’t an amount of $0 or more.'],
  [`3/5/26,5,,,${'x'.repeat(201)}`, 'To: over the limit of 200 characters.'],
  ['3/5/26,12,4,,,', 'More cells than the header has. Put quotes around any text with a comma.'],
  ['3/4/26,5,,,Daily total', 'A total, not a trip.'],
])('skips row %# with its number and reason', async (line, reason) => {
  const result = await readRecords(`Date,Miles,Start Time,Tolls,To\n3/4/26,5,9:00,1,Bank\n${line}`);

  expect(result).toMatchObject({
    records: [{ rowNumber: 2 }],
    skippedRows: [{ rowNumber: 3, reason }],
  });
});

test.each(['Totals,,5', ',March subtotal:,5', 'April,,'])(
  'ignores the summary row %j',
  async (line) => {
    const result = await readRecords(`Date,To,Miles\n3/4/26,Bank,5\n${line}\n4/1/26,Total Wine,6`);

    expect(result).toMatchObject({ records: [{ miles: '5' }, { miles: '6' }], skippedRows: [] });
  },
);

test.each(['3/4/26', '3/4/26 0:00', '2026-03-04T00:00:00Z'])('gives %j no time', async (cell) => {
  const { records } = await readRecords(`Date,Miles\n${cell},5`);

  expect(records[0].schedule).toMatchObject({ date: '2026-03-04', hasTimes: false });
});

test.each(['2026-01-01T03:00:00Z', '2025-12-31T21:00:00-08:00'])(
  'keeps %s in its local tax year',
  async (cell) => {
    const [{ schedule }] = (await readRecords(`Date,Miles\n${cell},5`)).records;

    expect(schedule.date).toBe('2025-12-31');
    expect(getTimeOfDay(schedule.startTimestamp, schedule.utcOffsetMinutes)).toBe('21:00');
  },
);

test('skips a trip whose end date is before its start date', async () => {
  const { skippedRows } = await readRecords('Start Date,End Date,Miles\n3/4/26 9:00,3/3/26 9:30,5');

  expect(skippedRows).toEqual([{ rowNumber: 2, reason: 'The trip ends before it starts.' }]);
});

test('reads every date day first once one date requires it', async () => {
  const { records } = await readRecords('Date,Miles\n03/04/2026,5\n15/04/2026,6');

  expect(records.map(({ schedule }) => schedule.date)).toEqual(['2026-04-03', '2026-04-15']);
});

test('prefers the user’s date order to the detected one', async () => {
  const result = await readRecords('Date,Miles\n03/04/2026,5', { dateOrder: 'dayFirst' });

  expect(result).toMatchObject({
    dateOrder: 'dayFirst',
    records: [{ schedule: { date: '2026-04-03' } }],
  });
});
