import { getYearRange } from '../../src/domain/dates/localDate';
import { computeFiling } from '../../src/domain/filing/filing';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { BUILT_IN_PURPOSES } from '../../src/domain/records/purpose';
import { getVehicleYear } from '../../src/domain/records/vehicle';
import { computeReport } from '../../src/domain/reports/report';
import { createReportCriteria } from '../../src/domain/reports/reportCriteria';
import { buildTrip } from './buildTrip';
import { buildVehicle } from './buildVehicle';

export const PDF_METADATA = {
  agentName: 'Sample Agent',
  brokerageName: 'Sample Realty',
  preparedDate: '2027-01-15',
};

function buildLookups(vehicles) {
  return { ratePeriods: BUNDLED_RATE_PERIODS, purposes: BUILT_IN_PURPOSES, vehicles };
}

/** Returns a business trip that Ready to File finds complete. */
export function buildShowing(fields = {}) {
  return buildTrip({ status: 'business', purposeId: 'showing', ...fields });
}

/** Returns a vehicle whose id is `name` in lower case, with `yearFields` for 2026. */
export function buildReportVehicle(name, yearFields = {}, sort = 0) {
  const vehicle = buildVehicle({ id: name.toLowerCase(), name, sort });
  return { ...vehicle, years: [{ ...getVehicleYear(vehicle, 2026), ...yearFields }] };
}

/** Returns the 2026 report of `trips`. Any other option is a `ReportCriteria` field. */
export function buildReport(trips, { vehicles = [], selection, ...criteria } = {}) {
  const defaultCriteria = createReportCriteria(getYearRange(2026));
  return computeReport(
    trips,
    { ...defaultCriteria, ...criteria },
    buildLookups(vehicles),
    selection,
  );
}

export function buildFiling(trips, { vehicles = [], year = 2026, today = '2027-01-15' } = {}) {
  return computeFiling(trips, year, buildLookups(vehicles), today);
}
