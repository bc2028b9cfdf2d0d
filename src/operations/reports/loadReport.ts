import type { Core } from '../../app/Core';
import { type DateRange, getYearRange } from '../../domain/dates/localDate';
import { computeFiling, type Filing } from '../../domain/filing/filing';
import type { TripProblem, TripProblemKind } from '../../domain/filing/filingProblem';
import { computeTripProblem } from '../../domain/filing/tripProblems';
import { attachAmounts } from '../../domain/money/tripTotals';
import type { Trip } from '../../domain/records/trip';
import type { BreakdownSelection } from '../../domain/reports/breakdown';
import { computeReport, type Report, type ReportLookups } from '../../domain/reports/report';
import type { ReportCriteria } from '../../domain/reports/reportCriteria';
import { getToday } from '../currentTime';

function loadRangeTrips(core: Core, range: DateRange): Promise<Trip[]> {
  return core.database.trips.findTrips({ range, order: 'oldestFirst' });
}

function getLookups({ settingsStore: { ratePeriods, purposes, vehicles } }: Core): ReportLookups {
  return { ratePeriods, purposes, vehicles };
}

export async function loadReport(
  core: Core,
  criteria: ReportCriteria,
  selection?: BreakdownSelection,
): Promise<Report> {
  const trips = await loadRangeTrips(core, criteria.range);
  return computeReport(trips, criteria, getLookups(core), selection);
}

export async function loadFiling(core: Core, year: number): Promise<Filing> {
  const trips = await loadRangeTrips(core, getYearRange(year));
  return computeFiling(trips, year, getLookups(core), getToday(core.services.clock));
}

export async function loadTripProblem(
  core: Core,
  year: number,
  kind: TripProblemKind,
): Promise<TripProblem> {
  const trips = await loadRangeTrips(core, getYearRange(year));
  const { ratePeriods, purposes } = getLookups(core);
  return computeTripProblem(kind, attachAmounts(trips, ratePeriods), purposes);
}
