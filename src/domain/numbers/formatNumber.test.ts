import { formatCount, formatDollars, formatMiles } from './formatNumber';

test.each([
  ['0', '$0.00'],
  ['1284.4', '$1,284.40'],
  ['1000000', '$1,000,000.00'],
  ['-4', '-$4.00'],
])('formats %s dollars as %s', (amount, expected) => {
  expect(formatDollars(amount)).toBe(expected);
});

test('rounds miles half-up to one decimal place', () => {
  expect(formatMiles('1690.05')).toBe('1,690.1');
});

test.each([
  [0, '0 trips'],
  [1, '1 trip'],
  [2_500, '2,500 trips'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'trip')).toBe(expected);
});
