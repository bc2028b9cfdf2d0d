import {
  buildFiling,
  buildReportVehicle,
  buildShowing,
  PDF_METADATA,
} from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { parsePdfRows, parsePdfTrips } from '../../../test/helpers/readExports';
import { renderAccountantHtml } from './renderAccountantHtml';

const renderPdf = (trips, options) =>
  renderAccountantHtml(buildFiling(trips, options), PDF_METADATA);

test('marks the source of each trip, and overridden or estimated miles', async () => {
  const estimatedLegs = buildShowing().legs.map((leg) => ({ ...leg, estimatedMiles: '0.4' }));

  const html = await renderPdf([
    buildShowing(),
    buildShowing({ source: 'manual' }),
    buildShowing({ source: 'import' }),
    buildShowing({ milesOverride: '6' }),
    buildShowing({ legs: estimatedLegs }),
  ]);

  expect(parsePdfTrips(html).map((row) => row.Source)).toEqual([
    'Recorded',
    'By hand',
    'Imported',
    'Recorded*',
    'Recorded†',
  ]);
});

test.each([
  ['0.19', 'Recorded'],
  ['0.2', 'Recorded†'],
])(
  'prints the source of a trip with %s estimated miles as %s',
  async (estimatedMiles, expected) => {
    const legs = buildShowing().legs.map((leg) => ({ ...leg, estimatedMiles }));

    expect(parsePdfTrips(await renderPdf([buildShowing({ legs })]))).toMatchObject([
      { Source: expected },
    ]);
  },
);

test('prints the total before and after reimbursements', async () => {
  const html = await renderPdf([
    buildShowing({ miles: '10', tollsAmount: '2', reimbursedAmount: '6' }),
  ]);

  expect(parsePdfRows(html, 'subtotal')).toContainEqual(['Total before reimbursements', '$9.25']);
  expect(parsePdfRows(html, 'total')).toContainEqual(['Total after reimbursements', '$3.25']);
});

test('prints the user’s Part IV answers and invents none', async () => {
  const vehicles = [
    buildReportVehicle('Sedan', { isAvailableOffDuty: true, hasOtherVehicle: false }),
  ];

  const html = await renderPdf([buildShowing()], { vehicles });

  expect(Object.fromEntries(parsePdfRows(html, 'plain'))).toMatchObject({
    '45 · Available for personal use off duty': 'Yes',
    '46 · Another vehicle available': 'No',
    '47a · Evidence for the deduction': 'Not entered',
  });
});

test('prints odometer readings without rounding', async () => {
  const readings = { startOdometerMiles: '41200', endOdometerMiles: '50000.6' };

  const html = await renderPdf([buildShowing()], {
    vehicles: [buildReportVehicle('Sedan', readings)],
  });

  expect(parsePdfRows(html, 'plain')).toContainEqual([
    'Odometer at start / end of year',
    '41,200 / 50,000.6',
  ]);
});

test('prints the business miles of each vehicle at each rate', async () => {
  const vehicles = [buildReportVehicle('Sedan'), buildReportVehicle('Pickup')];

  const html = await renderPdf(
    [
      buildShowing({ date: '2026-06-30', miles: '10' }),
      buildShowing({ date: '2026-07-01', miles: '20' }),
      buildShowing({ date: '2026-07-02', miles: '40', vehicleId: 'pickup' }),
    ],
    { vehicles },
  );

  expect(parsePdfRows(html, 'plain').slice(-2)).toEqual([
    ['Business miles, Jan 1 – Jun 30, 2026', '10.00', '0.00'],
    ['Business miles, Jul 1 – Dec 31, 2026', '20.00', '40.00'],
  ]);
});

test('labels line 44c when it comes from the log', async () => {
  const html = await renderPdf([buildShowing(), buildTrip({ status: 'personal', miles: '30' })]);

  expect(parsePdfRows(html, 'plain')).toContainEqual([
    '44c · Other miles',
    '(logged personal miles) 30',
  ]);
});

test('lists the problems that remain', async () => {
  expect(await renderPdf([buildShowing(), buildTrip({ startTime: '12:00' })])).toContain(
    'Open items: 1 trip not classified.',
  );
});

test('says that the app gives no tax advice', async () => {
  expect(await renderPdf([buildShowing()])).toContain(
    'This app keeps records and gives no tax advice.',
  );
});
