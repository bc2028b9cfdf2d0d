import {
  getLocalDate,
  getMonthRange,
  getWeekday,
  resolveUtcOffsetMinutes,
  shiftLocalDate,
} from './localDate';

// United States Central time begins daylight saving on 2026-03-08 at 08:00 UTC.
const CENTRAL_TIME = {
  getUtcOffsetMinutes: (timestamp) =>
    timestamp < Date.parse('2026-03-08T08:00:00Z') ? -360 : -300,
};

test('keeps 9 PM on December 31 in its year', () => {
  expect(getLocalDate('2027-01-01T03:00:00.000Z', -360)).toBe('2026-12-31');
});

test.each([
  ['01:30', -360],
  ['03:30', -300],
])('resolves the offset at %s on the day that daylight saving begins', (time, expectedOffset) => {
  expect(resolveUtcOffsetMinutes('2026-03-08', time, CENTRAL_TIME)).toBe(expectedOffset);
});

test('shifts a date across a year boundary', () => {
  expect(shiftLocalDate('2027-01-01', -1)).toBe('2026-12-31');
});

test('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

test('numbers Sunday 0', () => {
  expect(getWeekday('2026-03-08')).toBe(0);
});
