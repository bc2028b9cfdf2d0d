import { buildFiling, buildReportVehicle, buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { getYearRange } from '../dates/localDate';
import { selectFilingYear } from './filing';
import { formatProblemDetail, formatProblemTitle } from './formatFilingProblem';

function listProblems(trips, options) {
  return buildFiling(trips, options).problems.map(
    (problem) => `${formatProblemTitle(problem)}: ${formatProblemDetail(problem)}`,
  );
}

test('finds no problem for a complete trip and no vehicle', () => {
  expect(listProblems([buildShowing()])).toEqual([]);
});

test('values unclassified trips as if they were business', () => {
  expect(listProblems([buildTrip({ miles: '12.4' })])).toEqual([
    '1 trip not classified: Worth up to $8.99',
  ]);
});

test.each([null, 'deleted-purpose'])('reports a business trip with purposeId %p', (purposeId) => {
  expect(listProblems([buildShowing({ purposeId })])).toEqual([
    '1 trip needs a purpose: $3.63 of your deduction',
  ]);
});

test('reports a business trip that has no destination', () => {
  expect(listProblems([buildShowing({ end: {} })])).toEqual([
    '1 trip needs a destination: $3.63 of your deduction',
  ]);
});

test.each([{ end: { nearestTown: 'Frisco, TX' } }, { end: {}, propertyAddress: '72 Birch Lane' }])(
  'accepts %j as a destination',
  (fields) => {
    expect(listProblems([buildShowing(fields)])).toEqual([]);
  },
);

test('counts a trip with two problems as one incomplete trip', () => {
  const trips = [buildShowing({ purposeId: null, end: {} }), buildShowing({ startTime: '12:00' })];

  expect(buildFiling(trips).completeTripCount).toBe(1);
});

describe('overlaps', () => {
  test('reports every trip within a long one, whatever its status', () => {
    const trips = [
      buildShowing({ startTime: '10:00', durationMinutes: 120 }),
      buildTrip({ startTime: '10:10', status: 'personal' }),
      buildShowing({ startTime: '11:59' }),
      buildShowing({ startTime: '13:00' }),
    ];

    expect(listProblems(trips)).toEqual(['3 trips overlap in time: $7.26 of your deduction']);
  });

  test('ignores an overlap of under a minute', () => {
    expect(
      listProblems([buildShowing({ durationMinutes: 20.5 }), buildShowing({ startTime: '10:20' })]),
    ).toEqual([]);
  });

  test('ignores imported trips that have a date alone', () => {
    const dateOnlyFields = { source: 'import', hasTimes: false };

    expect(
      listProblems([buildShowing(), buildShowing(dateOnlyFields), buildShowing(dateOnlyFields)]),
    ).toEqual([]);
  });
});

describe('odometer', () => {
  test.each([
    [null, null, '2 odometer readings missing'],
    [null, '100', 'Start-of-year odometer missing'],
    ['0', null, 'Year-end odometer missing'],
    ['100', '104', 'Log is 1.0 miles over the odometer'],
  ])('reports the readings %p and %p', (startOdometerMiles, endOdometerMiles, expectedTitle) => {
    const vehicles = [buildReportVehicle('Sedan', { startOdometerMiles, endOdometerMiles })];

    expect(listProblems([buildShowing()], { vehicles })).toEqual([
      `${expectedTitle}: Sedan · $3.63 of your deduction`,
    ]);
  });

  test('accepts logged miles that equal the odometer total', () => {
    const vehicles = [
      buildReportVehicle('Sedan', { startOdometerMiles: '100', endOdometerMiles: '105' }),
    ];

    expect(listProblems([buildShowing()], { vehicles })).toEqual([]);
  });

  test('counts personal miles against the odometer total', () => {
    const vehicles = [
      buildReportVehicle('Sedan', { startOdometerMiles: '100', endOdometerMiles: '108' }),
    ];
    const trips = [buildShowing(), buildTrip({ status: 'personal', startTime: '12:00' })];

    expect(buildFiling(trips, { vehicles }).problems).toMatchObject([{ kind: 'odometerExceeded' }]);
  });

  test('requires no reading for a vehicle without business trips', () => {
    const vehicles = [buildReportVehicle('Sedan')];

    expect(listProblems([buildTrip({ status: 'personal' })], { vehicles })).toEqual([]);
  });

  test.each([
    ['2026-12-30', 0],
    ['2026-12-31', 1],
  ])('on %s, counts a missing year-end reading as %i problems', (today, expectedCount) => {
    const vehicles = [buildReportVehicle('Sedan', { startOdometerMiles: '100' })];

    expect(listProblems([buildShowing()], { vehicles, today })).toHaveLength(expectedCount);
  });
});

test('reports an unconfirmed rate', () => {
  expect(listProblems([buildShowing({ date: '2027-01-05' })], { year: 2027 })).toEqual([
    '2027 rate of 72.5¢ not confirmed: 1 trip · $3.63 of your deduction',
  ]);
});

test.each([
  ['2027-01-01', 2027, 2026],
  ['2027-04-30', 2027, 2026],
  ['2027-05-01', 2027, 2027],
  ['2027-05-01', 2026, 2026],
])('on %s, a report of %i points to the tax year %i', (today, reportYear, expectedYear) => {
  expect(selectFilingYear(today, getYearRange(reportYear))).toBe(expectedYear);
});
