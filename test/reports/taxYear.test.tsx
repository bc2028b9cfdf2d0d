// The expected figures use integers only, and none of the app's money code.
import { screen } from '@testing-library/react-native';
import { buildTaxYearTrips, TAX_YEAR_VEHICLES } from '../../dev/sample/buildTaxYear';
import { setSwitch } from '../helpers/formControls';
import { pressExportButton } from '../helpers/pressExportButton';
import { parseCsvTrips, parsePdfRows, parsePdfTrips } from '../helpers/readExports';
import { renderApp } from '../helpers/renderApp';

const TRIPS = buildTaxYearTrips(2500);
const BUSINESS_TRIPS = TRIPS.filter((trip) => trip.status === 'business');
const COMMUTES = TRIPS.filter((trip) => trip.status === 'personal' && trip.isCommute);

function parseHundredths(text) {
  const [whole, fraction = ''] = (text ?? '').replace(/[$,]/g, '').split('.');
  return Number(whole + fraction.padEnd(2, '0'));
}

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
const sumField = (items, field) => sumBy(items, (item) => parseHundredths(item[field]));
const getMileHundredths = (trip) => parseHundredths(trip.milesOverride ?? trip.distanceMiles);
const formatHundredths = (hundredths) =>
  (hundredths / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });
const formatCents = (cents) => `$${formatHundredths(cents)}`;

function computeDeductionCents(trip) {
  const rateTenthsOfCent = trip.localDate < '2026-07-01' ? 725 : 760;
  return Math.floor((getMileHundredths(trip) * rateTenthsOfCent + 500) / 1000);
}

const EXPECTED = {
  miles: sumBy(BUSINESS_TRIPS, getMileHundredths),
  deduction: sumBy(BUSINESS_TRIPS, computeDeductionCents),
  expenses: sumField(BUSINESS_TRIPS, 'parkingAmount') + sumField(BUSINESS_TRIPS, 'tollsAmount'),
  reimbursed: sumField(BUSINESS_TRIPS, 'reimbursedAmount'),
  outstanding: sumBy(BUSINESS_TRIPS, (trip) =>
    Math.max(0, computeDeductionCents(trip) - parseHundredths(trip.reimbursedAmount)),
  ),
};

function sumRecords(records, expenseColumns, reimbursedColumn) {
  return {
    miles: sumField(records, 'Miles'),
    deduction: sumField(records, 'Deduction'),
    expenses: sumBy(expenseColumns, (column) => sumField(records, column)),
    reimbursed: sumField(records, reimbursedColumn),
    outstanding: sumField(records, 'Outstanding'),
  };
}

/** Returns the whole miles of `trips` in the sedan and in the pickup. */
function formatVehicleMiles(trips) {
  return [false, true].map((isPickup) => {
    const vehicleTrips = trips.filter((trip) => (trip.vehicleId === 'pickup') === isPickup);
    return Math.floor((sumBy(vehicleTrips, getMileHundredths) + 50) / 100).toLocaleString('en-US');
  });
}

function renderTaxYear(route, params) {
  return renderApp({ trips: TRIPS, vehicles: TAX_YEAR_VEHICLES, route, params });
}

test('the screen shows the expected figures for 2,500 trips', async () => {
  await renderTaxYear('Reports');

  for (const [label, cents] of [
    ['Deduction', EXPECTED.deduction],
    ['Reimbursed', EXPECTED.reimbursed],
    ['Outstanding', EXPECTED.outstanding],
    ['Parking and tolls', EXPECTED.expenses],
    ['Mileage, parking and tolls', EXPECTED.deduction + EXPECTED.expenses],
  ]) {
    expect(await screen.findByLabelText(`${label}, ${formatCents(cents)}`)).toBeOnTheScreen();
  }
});

test('the rows and the total of the PDF equal the expected figures', async () => {
  const app = await renderTaxYear('Reports');
  await setSwitch(/Reimbursement columns/, true);

  const { text } = await pressExportButton(app, 'Export PDF');

  const { miles, deduction, expenses, reimbursed, outstanding } = EXPECTED;
  expect(sumRecords(parsePdfTrips(text), ['Parking, tolls'], 'Reimbursed')).toEqual(EXPECTED);
  expect(parsePdfRows(text, 'total')).toEqual([
    [
      'Total',
      formatHundredths(miles),
      '',
      ...[deduction, expenses, reimbursed, outstanding].map(formatCents),
    ],
  ]);
});

test('the rows of the CSV add up to the expected figures', async () => {
  const { text } = await pressExportButton(await renderTaxYear('Reports'), 'CSV');

  expect(sumRecords(parseCsvTrips(text), ['Parking', 'Tolls'], 'Reimbursed Amount')).toEqual(
    EXPECTED,
  );
});

test('the accountant’s summary has the expected total and Part IV miles', async () => {
  const app = await renderTaxYear('ReadyToFile', { year: 2026 });

  const { text } = await pressExportButton(app, 'Send to my accountant');

  const netCents = EXPECTED.deduction + EXPECTED.expenses - EXPECTED.reimbursed;
  expect([...parsePdfRows(text, 'total'), ...parsePdfRows(text, 'plain')]).toEqual(
    expect.arrayContaining([
      ['Total after reimbursements', formatCents(netCents)],
      ['44a · Business miles', ...formatVehicleMiles(BUSINESS_TRIPS)],
      ['44b · Commuting miles', ...formatVehicleMiles(COMMUTES)],
    ]),
  );
});
