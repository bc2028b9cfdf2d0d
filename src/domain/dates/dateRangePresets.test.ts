import { getDateRangePresets } from './dateRangePresets';

test.each([
  ['2027-01-09', { startDate: '2026-12-01', endDate: '2026-12-31' }],
  ['2028-03-31', { startDate: '2028-02-01', endDate: '2028-02-29' }],
])('returns the whole previous month on %s', (today, range) => {
  expect(getDateRangePresets(today)).toContainEqual({ label: 'Last month', range });
});
