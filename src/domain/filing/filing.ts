import { type DateRange, getYear, getYearRange, type LocalDate } from '../dates/localDate';
import { attachAmounts } from '../money/tripTotals';
import type { Trip } from '../records/trip';
import {
  computeReport,
  getUnconfirmedSubtotals,
  type Report,
  type ReportLookups,
} from '../reports/report';
import { createReportCriteria } from '../reports/reportCriteria';
import { type FilingProblem, type OdometerProblem, TRIP_PROBLEM_KINDS } from './filingProblem';
import { computeTripProblem } from './tripProblems';
import { computeVehicleUsages, type VehicleUsage } from './vehicleUsage';

/** One tax year as Ready to File and the accountant's PDF show it. */
export interface Filing {
  year: number;
  /** True if the year has a trip of any status. */
  hasTrips: boolean;
  /** The year's business trips. */
  report: Report;
  vehicleUsages: VehicleUsage[];
  problems: FilingProblem[];
  /** The business trips that are part of no problem. */
  completeTripCount: number;
}

/** Returns true from January through April, when the previous year's return is due. */
export function isFilingSeason(today: LocalDate): boolean {
  return today <= `${getYear(today)}-04-30`;
}

/**
 * Returns the tax year to which Reports points: the previous year from January through April, and
 * the current year afterwards, unless `reportRange` ends in an earlier year.
 */
export function selectFilingYear(today: LocalDate, reportRange: DateRange): number {
  const currentYear = getYear(today);
  const dueYear = isFilingSeason(today) ? currentYear - 1 : currentYear;
  return Math.min(dueYear, getYear(reportRange.endDate));
}

function findOdometerProblem(usage: VehicleUsage, hasYearEnded: boolean): OdometerProblem | null {
  const { vehicle, vehicleYear, odometerMiles, totals } = usage;
  if (!vehicle || !vehicleYear || totals.businessTripCount === 0) return null;
  const problem = { vehicle, affectedDeduction: totals.deduction };
  if (odometerMiles?.lt(totals.miles)) {
    return { ...problem, kind: 'odometerExceeded', excessMiles: totals.miles.minus(odometerMiles) };
  }
  const isEndMissing = hasYearEnded && vehicleYear.endOdometerMiles === null;
  if (vehicleYear.startOdometerMiles === null) {
    return { ...problem, kind: 'missingOdometer', missingReading: isEndMissing ? 'both' : 'start' };
  }
  return isEndMissing ? { ...problem, kind: 'missingOdometer', missingReading: 'end' } : null;
}

/** `yearTrips` are the visible trips of `year`, oldest first. */
export function computeFiling(
  yearTrips: readonly Trip[],
  year: number,
  lookups: ReportLookups,
  today: LocalDate,
): Filing {
  const range = getYearRange(year);
  const report = computeReport(yearTrips, createReportCriteria(range), lookups);
  const nonBusinessTrips = yearTrips.filter((trip) => trip.status !== 'business');
  const yearRows = [...report.rows, ...attachAmounts(nonBusinessTrips, lookups.ratePeriods)];
  const vehicleUsages = computeVehicleUsages(yearRows, lookups.vehicles, year);

  const tripProblems = TRIP_PROBLEM_KINDS.map((kind) =>
    computeTripProblem(kind, yearRows, lookups.purposes),
  ).filter((problem) => problem.rows.length > 0);
  const odometerProblems = vehicleUsages.flatMap(
    (usage) => findOdometerProblem(usage, today >= range.endDate) ?? [],
  );
  const rateProblems = getUnconfirmedSubtotals(report).map((subtotal) => ({
    kind: 'unconfirmedRate' as const,
    subtotal,
    affectedDeduction: subtotal.totals.deduction,
  }));

  const problemRows = new Set(tripProblems.flatMap((problem) => problem.rows));
  return {
    year,
    hasTrips: yearTrips.length > 0,
    report,
    vehicleUsages,
    problems: [...tripProblems, ...odometerProblems, ...rateProblems],
    completeTripCount: report.rows.filter((row) => !problemRows.has(row)).length,
  };
}
