import { detectDateOrder } from './detectDateOrder';
import { parseDateCell } from './parseDateCell';

test.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '03/04/2026',
  '3/4/26',
  '3-4-2026',
  '03.04.2026',
  'Mar 4, 2026',
  'March 4th, 2026',
  'Mar. 4 2026',
  '4 Mar 2026',
  '04-MAR-26',
  'Wed, Mar 4, 2026',
  'Wednesday 3/4/2026',
  '46085',
  '２０２６-０３-０４',
])('parses %j as March 4, 2026', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toEqual({
    date: '2026-03-04',
    time: null,
    utcOffsetMinutes: null,
  });
});

test.each([
  ['3/4/2026 9:05', '09:05'],
  ['3/4/2026 9:05:59 PM', '21:05'],
  ['Mar 4, 2026 at 12:15 am', '00:15'],
  ['Mar 4, 2026, 12:15\u202fPM CST', '12:15'],
  ['2026-03-04T21:05:00.000', '21:05'],
  ['46085.75', '18:00'],
])('parses the time in %j as %s', (cell, expected) => {
  expect(parseDateCell(cell, 'monthFirst')).toMatchObject({ date: '2026-03-04', time: expected });
});

test.each([
  '',
  '3/4',
  '4-Mar',
  '2/30/2026',
  '13/13/2026',
  '3/4/1926',
  '3/4/202',
  'Marsh 4, 2026',
  '3/4/2026 25:00',
  '2026-03-01 - 2026-03-31',
  '12.4',
  '12345',
])('returns null for %j', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toBeNull();
});

test.each([
  ['03/04/2026', '2026-04-03'],
  ['Mar 4, 2026', '2026-03-04'],
  ['2026-03-04', '2026-03-04'],
])('parses %j as %s under dayFirst', (cell, expected) => {
  expect(parseDateCell(cell, 'dayFirst').date).toBe(expected);
});

test.each([
  [['03/04/2026'], 'monthFirst'],
  [['03/04/2026', '15/04/2026'], 'dayFirst'],
  [['03/14/2026', '03/15/2026', '16/03/2026'], 'monthFirst'],
  [['2026-03-04', 'Mar 14 26 10:00'], null],
])('detects the order of %j as %s', (cells, expected) => {
  expect(detectDateOrder(cells)).toBe(expected);
});
