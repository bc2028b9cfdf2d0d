import { getTimeOfDay, MINUTE_MS } from '../../src/domain/dates/localDate';
import { readFixture, readRecords } from './importHelpers';

async function readFixtureRecord(fileName, index) {
  return (await readRecords(readFixture(fileName))).records[index];
}

test.each([
  [
    'mileiq.csv',
    [
      '2025-10-06 7.2 commute',
      '2025-10-06 21.3 business',
      '2025-11-14 4 personal',
      '2025-11-20 1.6 unclassified',
      '2025-12-31 9.5 business',
    ],
  ],
  ['everlance.csv', ['2025-05-08 14.5 business', '2025-05-09 2.8 personal', '2025-05-27 6 null']],
  ['quickbooks.csv', ['2025-08-05 11.35 business', '2025-08-09 2.6 personal']],
  ['spreadsheet.csv', ['2025-04-07 10 null', '2025-04-19 8.4 null', '2025-09-30 3.1 null']],
])('reads the date, miles and category of every trip in %s', async (fileName, expected) => {
  const { records, skippedRows } = await readRecords(readFixture(fileName));

  expect(
    records.map(({ schedule, miles, details }) => `${schedule.date} ${miles} ${details.category}`),
  ).toEqual(expected);
  expect(skippedRows).toEqual([]);
});

test('keeps every detail of a MileIQ trip', async () => {
  const { details } = await readFixtureRecord('mileiq.csv', 1);

  expect(details).toMatchObject({
    stopLabels: ['Office', '77 Juniper Trail, McKinney'],
    purposeLabel: 'Meeting',
    vehicleName: 'Hatchback',
    notes: 'Gate code at desk\nAsk about the roof',
    parkingAmount: '6',
    tollsAmount: null,
  });
});

test('does not make a purpose of MileIQ’s Commute', async () => {
  expect((await readFixtureRecord('mileiq.csv', 0)).details.purposeLabel).toBeNull();
});

test('does not make a vehicle of MileIQ’s Missing Vehicle', async () => {
  expect((await readFixtureRecord('mileiq.csv', 3)).details.vehicleName).toBeNull();
});

test('decodes Everlance’s HTML entities', async () => {
  expect((await readFixtureRecord('everlance.csv', 0)).details.stopLabels[1]).toBe(
    'Lock & Key Supply',
  );
});

test('ends an Everlance trip that crosses midnight on the next day', async () => {
  const { schedule } = await readFixtureRecord('everlance.csv', 1);

  expect(getTimeOfDay(schedule.startTimestamp, schedule.utcOffsetMinutes)).toBe('23:58');
  expect(schedule.endTimestamp - schedule.startTimestamp).toBe(8 * MINUTE_MS);
});
