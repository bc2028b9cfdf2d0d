import { buildReport, buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { buildChartBars } from './chartBars';

test.each([
  ['2026-03-10', '2026-03-10', 1, 'Mar 10'],
  ['2026-03-01', '2026-03-31', 31, 'Mar 10'],
  ['2026-01-01', '2026-12-31', 12, 'March 2026'],
  ['2025-01-01', '2026-12-31', 24, 'March 2026'],
  ['2024-12-31', '2026-12-31', 3, '2026'],
])('charts %s to %s with %i bars', (startDate, endDate, expectedCount, expectedLabel) => {
  const bars = buildChartBars(buildReport([buildShowing()], { range: { startDate, endDate } }));

  expect(bars).toHaveLength(expectedCount);
  expect(bars.filter((bar) => bar.fraction > 0)).toMatchObject([
    { label: expectedLabel, valueText: '$3.63' },
  ]);
});

test('adds both rates of a year into its bar', () => {
  const trips = ['2026-06-30', '2026-07-01'].map((date) => buildShowing({ date, miles: '12.4' }));
  const range = { startDate: '2022-01-01', endDate: '2026-12-31' };

  expect(buildChartBars(buildReport(trips, { range })).at(-1).valueText).toBe('$18.41');
});

test('charts miles when the report has no business trip', () => {
  const report = buildReport([buildTrip({ status: 'personal' })], { classification: 'personal' });

  expect(buildChartBars(report)[2]).toMatchObject({ valueText: '5.0 mi', fraction: 1 });
});
