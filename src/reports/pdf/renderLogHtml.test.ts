import { buildTaxYearTrips } from '../../../dev/sample/buildTaxYear';
import {
  buildReport,
  buildReportVehicle,
  buildShowing,
  PDF_METADATA,
} from '../../../test/helpers/buildReport';
import { parsePdfRows, parsePdfTrips } from '../../../test/helpers/readExports';
import { getYearRange } from '../../domain/dates/localDate';
import { renderLogHtml } from './renderLogHtml';

const renderLog = (trips, options) => renderLogHtml(buildReport(trips, options), PDF_METADATA);

test('escapes markup in a client name, in its row and in the heading', async () => {
  const clientName = '<b>A & B</b>';

  const html = await renderLog([buildShowing({ clientName })], {
    selection: { kind: 'client', groupKey: clientName.toLowerCase() },
  });

  expect(parsePdfTrips(html)[0].Client).toBe('&lt;b&gt;A &amp; B&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('prints a subtotal for each rate', async () => {
  const html = await renderLog([
    buildShowing({ date: '2026-06-30', startTime: '23:00', miles: '12.4' }),
    buildShowing({ date: '2026-07-01', miles: '12.4' }),
  ]);

  expect(parsePdfRows(html, 'subtotal')).toEqual([
    ['Subtotal at 72.5¢ · Jan 1 – Jun 30, 2026', '12.40', '', '$8.99'],
    ['Subtotal at 76¢ · Jul 1 – Dec 31, 2026', '12.40', '', '$9.42'],
  ]);
});

test('prints the reimbursement columns on request', async () => {
  const html = await renderLog([buildShowing({ miles: '10', reimbursedAmount: '6' })], {
    includesReimbursements: true,
  });

  expect(parsePdfTrips(html)[0]).toMatchObject({ Reimbursed: '$6.00', Outstanding: '$1.25' });
});

test('prints no reimbursement by default', async () => {
  expect(await renderLog([buildShowing({ reimbursedAmount: '6' })])).not.toMatch(
    /Reimbursed|Outstanding/,
  );
});

test('flags an unconfirmed rate', async () => {
  const html = await renderLog([buildShowing({ date: '2027-01-05' })], {
    range: getYearRange(2027),
  });

  expect(html).toContain('The 2027 rate of 72.5¢ a mile isn’t confirmed yet.');
  expect(html).not.toContain('IRS rate');
});

test('prints the nearest town for a stop that has no label', async () => {
  const html = await renderLog([buildShowing({ end: { nearestTown: 'Frisco, TX' } })]);

  expect(parsePdfTrips(html)[0].Route).toBe('Office → Near Frisco, TX');
});

test('prints the year of each trip when the range spans years', async () => {
  const html = await renderLog([buildShowing()], {
    range: { startDate: '2025-07-01', endDate: '2026-06-30' },
  });

  expect(parsePdfTrips(html)[0].Date).toBe('Mar 10, 2026');
});

test('omits the hidden business details of a personal trip', async () => {
  const trip = buildShowing({
    status: 'personal',
    clientName: 'Sample Buyer',
    propertyAddress: '72 Birch Lane',
    tollsAmount: '2.35',
    reimbursedAmount: '4.75',
  });

  const html = await renderLog([trip], { classification: 'all', includesReimbursements: true });

  expect(parsePdfTrips(html)[0].Type).toBe('Personal');
  expect(html).not.toMatch(/Showing|Buyer|Birch|2\.35|4\.75/);
});

test('leads a log of personal trips with their miles instead of a deduction', async () => {
  const html = await renderLog([buildShowing({ status: 'personal' })], {
    classification: 'personal',
  });

  expect(html).toContain('<dt>Miles</dt><dd>5.00</dd>');
  expect(html).not.toContain('Deduction');
});

test('repeats the table header and numbers every page', async () => {
  const pages = (await renderLog(buildTaxYearTrips(300))).split('<section').slice(1);

  expect(pages.length).toBeGreaterThan(1);
  pages.forEach((page, index) => {
    expect(page).toMatch(new RegExp(`>Route</th>.*Page ${index + 1} of ${pages.length}`, 's'));
  });
});

test('needs no more pages for a vehicle name with year, make and model', async () => {
  const trips = Array.from({ length: 100 }, () => buildShowing());
  async function countPages(vehicleName) {
    const vehicles = [buildReportVehicle(vehicleName), buildReportVehicle('Pickup')];
    const html = await renderLog([...trips, buildShowing({ vehicleId: 'pickup' })], { vehicles });
    return html.match(/<section/g).length;
  }

  expect(await countPages('2022 Sample SUV')).toBe(await countPages('SUV'));
});

test('continues a route that is taller than a page without losing a stop', async () => {
  const labels = Array.from({ length: 200 }, (_, index) => `${index} Alder Court`);
  const legs = labels.flatMap((label) => buildShowing({ end: { label } }).legs);

  const html = await renderLog([buildShowing({ legs })]);

  const rows = [...parsePdfRows(html, 'trip'), ...parsePdfRows(html, 'continuation')];
  expect(rows.length).toBeGreaterThan(1);
  expect(rows.map(([, route]) => route).join('')).toBe(['Office', ...labels].join(' → '));
});

test('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await renderLogHtml(
    buildReport(buildTaxYearTrips(1000), { classification: 'all' }),
    PDF_METADATA,
    onProgress,
  );

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
