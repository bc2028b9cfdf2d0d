import type { Core } from '../app/Core';
import type { BreakdownSelection } from '../domain/breakdown';
import { computeFiling, type Filing } from '../domain/filing';
import type { TripProblem, TripProblemKind } from '../domain/filingProblem';
import { type DateRange, getYearRange } from '../domain/localDate';
import { computeReport, type Report, type ReportLookups } from '../domain/report';
import type { ReportCriteria } from '../domain/reportCriteria';
import type { Trip } from '../domain/trip';
import { computeTripProblem } from '../domain/tripProblems';
import { attachAmounts } from '../domain/tripTotals';
import { getToday } from './currentTime';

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
