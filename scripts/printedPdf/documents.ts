import { buildTaxYearTrips, TAX_YEAR, TAX_YEAR_VEHICLES } from '../../dev/sample/buildTaxYear';
import { getItemAt } from '../../src/domain/arrays';
import { getYearRange } from '../../src/domain/dates/localDate';
import { computeFiling } from '../../src/domain/filing/filing';
import { MAX_LABEL_LENGTH } from '../../src/domain/limits';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { BUILT_IN_PURPOSES } from '../../src/domain/records/purpose';
import { createStop } from '../../src/domain/records/stop';
import type { Trip } from '../../src/domain/records/trip';
import { computeReport } from '../../src/domain/reports/report';
import { createReportCriteria } from '../../src/domain/reports/reportCriteria';
import { renderAccountantHtml } from '../../src/reports/pdf/renderAccountantHtml';
import { renderLogHtml } from '../../src/reports/pdf/renderLogHtml';

const LOOKUPS = {
  ratePeriods: BUNDLED_RATE_PERIODS,
  purposes: BUILT_IN_PURPOSES,
  vehicles: TAX_YEAR_VEHICLES,
};
const CRITERIA = createReportCriteria(getYearRange(TAX_YEAR));
const METADATA = {
  agentName: 'Sample Agent',
  brokerageName: 'Sample Realty',
  preparedDate: '2027-01-15',
};
const LONG_ADDRESS =
  '12845 North Meadowbrook Crossing Boulevard, Building 14, Suite 2200, McKinney, TX 75071';
const EXTREME_LABELS = [
  'W',
  '東',
  '🏠',
  'Щ',
  'WWWW ',
  'il',
  'ESTATES DR ',
  'mm-m',
  '<b>A & B</b> ',
].map((unit) => unit.repeat(Math.floor(MAX_LABEL_LENGTH / unit.length)).trim());

function replaceLabels(trip: Trip, label: string, legCount = 1): Trip {
  const stop = createStop({ label });
  const leg = { ...getItemAt(trip.legs, 0), start: stop, end: stop };
  return { ...trip, propertyAddress: label, legs: Array.from({ length: legCount }, () => leg) };
}

function renderLongAddressLog(): Promise<string> {
  const trips = buildTaxYearTrips(300).map((trip, index) =>
    replaceLabels(
      { ...trip, status: 'business', vehicleId: null },
      LONG_ADDRESS.slice(0, 43 + (index % 45)),
    ),
  );
  return renderLogHtml(computeReport(trips, CRITERIA, LOOKUPS), METADATA);
}

/** Every column at once, with the longest and widest text and a trip that is taller than a page. */
function renderExtremeLog(): Promise<string> {
  const trips = buildTaxYearTrips(2 * EXTREME_LABELS.length).map((trip, index) => {
    const label = getItemAt(EXTREME_LABELS, index % EXTREME_LABELS.length);
    const largeAmounts = {
      milesOverride: '1000',
      tollsAmount: '9999.99',
      reimbursedAmount: '99999',
    };
    return replaceLabels(
      { ...trip, ...largeAmounts, clientName: label },
      label,
      index === 1 ? 12 : 1,
    );
  });
  const name = getItemAt(EXTREME_LABELS, 0);
  const report = computeReport(
    trips,
    {
      ...CRITERIA,
      range: { startDate: '2025-01-01', endDate: '2026-12-31' },
      classification: 'all',
      includesReimbursements: true,
    },
    { ...LOOKUPS, vehicles: TAX_YEAR_VEHICLES.map((vehicle) => ({ ...vehicle, name })) },
  );
  return renderLogHtml(report, { ...METADATA, agentName: name, brokerageName: name });
}

function renderAccountantPdf(): Promise<string> {
  const filing = computeFiling(buildTaxYearTrips(180), TAX_YEAR, LOOKUPS, METADATA.preparedDate);
  return renderAccountantHtml(filing, METADATA);
}

export const DOCUMENTS = [
  { name: 'long-addresses', expectedTripCount: 300, renderHtml: renderLongAddressLog },
  { name: 'extreme-text', expectedTripCount: 18, renderHtml: renderExtremeLog },
  { name: 'accountant', expectedTripCount: 140, renderHtml: renderAccountantPdf },
];
