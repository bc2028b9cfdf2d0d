import type Big from 'big.js';
import { formatRateNotice } from '../money/rateNotice';
import {
  attachAmounts,
  mergeTripTotals,
  type TripTotals,
  type TripWithAmounts,
} from '../money/tripTotals';
import { sumDecimals } from '../numbers/decimal';
import type { Purpose } from '../records/purpose';
import type { RatePeriod } from '../records/ratePeriod';
import { getTripMiles, isCommuteTrip, type Trip } from '../records/trip';
import { resolveVehicle, type Vehicle } from '../records/vehicle';
import { type BreakdownGroup, type BreakdownSelection, computeBreakdown } from './breakdown';
import { groupRowsByRate, type RateSubtotal } from './rateSubtotal';
import type { ReportCriteria } from './reportCriteria';
import { buildTimeline, selectTimelineUnit, sumRowsByUnit, type Timeline } from './timeline';

/** The records that a trip refers to. */
export interface ReportLookups {
  ratePeriods: readonly RatePeriod[];
  purposes: readonly Purpose[];
  vehicles: readonly Vehicle[];
}

export interface Report {
  criteria: ReportCriteria;
  lookups: ReportLookups;
  /** The client, property or purpose to which the report is limited. */
  group: BreakdownGroup | null;
  /** Oldest first. */
  rows: TripWithAmounts[];
  totals: TripTotals;
  rateSubtotals: RateSubtotal[];
  timeline: Timeline;
  /** The selected vehicle's commutes in the range, whether or not `rows` has them. */
  commuteMiles: Big;
}

/**
 * Returns the figures that the screens, the PDF and the CSV all show. `rangeTrips` are the visible
 * trips in `criteria.range`, oldest first.
 */
export function computeReport(
  rangeTrips: readonly Trip[],
  criteria: ReportCriteria,
  lookups: ReportLookups,
  selection?: BreakdownSelection,
): Report {
  const { classification, vehicleId } = criteria;
  const vehicleTrips = rangeTrips.filter(
    (trip) =>
      vehicleId === null || resolveVehicle(lookups.vehicles, trip.vehicleId)?.id === vehicleId,
  );
  const matchingRows = attachAmounts(
    vehicleTrips.filter((trip) => classification === 'all' || trip.status === classification),
    lookups.ratePeriods,
  );
  const group = selection ? findGroup(matchingRows, selection, lookups.purposes) : null;
  const rows = selection ? (group?.rows ?? []) : matchingRows;
  const commuteMiles = sumDecimals(vehicleTrips.filter(isCommuteTrip).map(getTripMiles));
  const sums = sumRows(rows, criteria, lookups);
  return { criteria, lookups, group, rows, commuteMiles, ...sums };
}

function findGroup(
  rows: readonly TripWithAmounts[],
  { kind, groupKey }: BreakdownSelection,
  purposes: readonly Purpose[],
): BreakdownGroup | null {
  const groups = computeBreakdown(rows, kind, purposes);
  return groups.find((group) => group.groupKey === groupKey) ?? null;
}

/** Adds each row once, to a bucket of one rate and one timeline unit, and merges the buckets. */
function sumRows(rows: TripWithAmounts[], { range }: ReportCriteria, lookups: ReportLookups) {
  const unit = selectTimelineUnit(range);
  const rateSubtotals = groupRowsByRate(rows, range, lookups.ratePeriods).map((rateGroup) => {
    const buckets = sumRowsByUnit(rateGroup.rows, unit);
    return { ...rateGroup, buckets, totals: mergeTripTotals(buckets.map(({ totals }) => totals)) };
  });
  const buckets = rateSubtotals.flatMap((subtotal) => subtotal.buckets);
  return {
    rateSubtotals,
    totals: mergeTripTotals(rateSubtotals.map(({ totals }) => totals)),
    timeline: buildTimeline(buckets, range, unit),
  };
}

/** Returns the names of the vehicles that have a row in `report`. */
export function getVehicleNames({ rows, lookups: { vehicles } }: Report): string[] {
  const vehicleIds = new Set(rows.map(({ trip }) => trip.vehicleId));
  const usedVehicles = [...vehicleIds].map((vehicleId) => resolveVehicle(vehicles, vehicleId));
  return vehicles.filter((vehicle) => usedVehicles.includes(vehicle)).map(({ name }) => name);
}

/** Returns the subtotals whose rate was applied to a business trip. */
export function getAppliedSubtotals(report: Report): RateSubtotal[] {
  return report.rateSubtotals.filter(({ totals }) => totals.businessTripCount > 0);
}

export function getUnconfirmedSubtotals(report: Report): RateSubtotal[] {
  return getAppliedSubtotals(report).filter(({ rate }) => !rate.isConfirmed);
}

export function getRateNotice(report: Report): string | null {
  return formatRateNotice(
    getUnconfirmedSubtotals(report).map(({ year, rate }) => ({
      year,
      centsPerMile: rate.period.centsPerMile,
    })),
  );
}
