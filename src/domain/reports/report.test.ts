import { buildReport, buildReportVehicle, buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { getYearRange } from '../dates/localDate';
import { getRateNotice } from './report';

const getTripIds = (report) => report.rows.map(({ trip }) => trip.id);

test.each([
  ['2026-06-30', '23:00', '8.99'],
  ['2026-07-01', '00:10', '9.42'],
])('values 12.4 miles on %s at %s local time at $%s', (date, startTime, expectedDeduction) => {
  const report = buildReport([buildShowing({ date, startTime, miles: '12.4' })]);

  expect(report.totals.deduction.toFixed(2)).toBe(expectedDeduction);
});

test.each([
  ['business', ['business']],
  ['personal', ['personal']],
  ['unclassified', ['unclassified']],
  ['all', ['business', 'personal', 'unclassified']],
])('selects the rows of classification %s', (classification, expectedIds) => {
  const trips = ['business', 'personal', 'unclassified'].map((status) =>
    buildTrip({ id: status, status }),
  );

  expect(getTripIds(buildReport(trips, { classification }))).toEqual(expectedIds);
});

test('gives the first vehicle the trips that have none', () => {
  const vehicles = [buildReportVehicle('Sedan'), buildReportVehicle('Pickup')];
  const trips = [null, 'sedan', 'pickup'].map((vehicleId) =>
    buildShowing({ id: String(vehicleId), vehicleId }),
  );

  expect(getTripIds(buildReport(trips, { vehicles, vehicleId: 'sedan' }))).toEqual([
    'null',
    'sedan',
  ]);
});

test('clips the dates of each rate subtotal to the range and the tax year', () => {
  const trips = ['2026-06-30', '2026-07-01', '2027-01-02'].map((date) => buildShowing({ date }));

  const report = buildReport(trips, { range: { startDate: '2026-06-15', endDate: '2027-01-20' } });

  expect(report.rateSubtotals.map(({ range }) => range)).toEqual([
    { startDate: '2026-06-15', endDate: '2026-06-30' },
    { startDate: '2026-07-01', endDate: '2026-12-31' },
    { startDate: '2027-01-01', endDate: '2027-01-20' },
  ]);
});

test('totals commutes although a business report has no row for them', () => {
  const report = buildReport([buildTrip({ status: 'personal', isCommute: true, miles: '8' })]);

  expect([report.rows.length, report.commuteMiles.toFixed()]).toEqual([0, '8']);
});

test('totals only the commutes of the selected vehicle', () => {
  const vehicles = [buildReportVehicle('Sedan'), buildReportVehicle('Pickup')];
  const trips = ['sedan', 'pickup'].map((vehicleId) =>
    buildTrip({ status: 'personal', isCommute: true, miles: '8', vehicleId }),
  );

  expect(buildReport(trips, { vehicles, vehicleId: 'sedan' }).commuteMiles.toFixed()).toBe('8');
});

test('has no rate notice if no business trip uses the unconfirmed rate', () => {
  const report = buildReport([buildTrip({ date: '2027-03-01', status: 'personal' })], {
    range: getYearRange(2027),
    classification: 'all',
  });

  expect(getRateNotice(report)).toBeNull();
});

test.each([
  [2017, 'The 2017 rate of 54.5¢ a mile isn’t confirmed yet.'],
  [2026, null],
  [2027, 'The 2027 rate of 72.5¢ a mile isn’t confirmed yet.'],
  [2028, 'The 2028 rate of 72.5¢ a mile isn’t confirmed yet.'],
])('gives a %i report the rate notice %p', (year, expectedNotice) => {
  const report = buildReport([buildShowing({ date: `${year}-03-01` })], {
    range: getYearRange(year),
  });

  expect(getRateNotice(report)).toBe(expectedNotice);
});
