import { getItemAt } from '../arrays';
import type { Instant } from '../dates/localDate';
import { sumDecimals } from '../numbers/decimal';
import { getTripMiles, isCommuteTrip, type Trip } from '../records/trip';
import { resolveVehicle, type Vehicle } from '../records/vehicle';
import { getDistinctTexts } from '../textKey';
import { applyUserEdit } from './applyUserEdit';

/** The details of which a trip has one value, so that the user must choose if the trips differ. */
export const MERGE_FIELDS = [
  'classification',
  'purposeId',
  'clientName',
  'propertyAddress',
  'vehicleId',
  'reimbursedAt',
] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeChoices = Partial<Record<MergeField, string>>;

export interface MergeConflict {
  field: MergeField;
  values: string[];
}

export function getFieldValue(
  trip: Trip,
  field: MergeField,
  vehicles: readonly Vehicle[],
): string | null {
  if (field === 'vehicleId') return resolveVehicle(vehicles, trip.vehicleId)?.id ?? null;
  if (field !== 'classification') return trip[field];
  if (trip.status === 'unclassified') return null;
  return isCommuteTrip(trip) ? 'commute' : trip.status;
}

function getFieldValues(trips: readonly Trip[], field: MergeField, vehicles: readonly Vehicle[]) {
  return getDistinctTexts(trips.map((trip) => getFieldValue(trip, field, vehicles)));
}

export function findMergeConflicts(
  trips: readonly Trip[],
  vehicles: readonly Vehicle[],
): MergeConflict[] {
  return MERGE_FIELDS.map((field) => ({
    field,
    values: getFieldValues(trips, field, vehicles),
  })).filter(({ values }) => values.length > 1);
}

export function isConflictResolved({ field, values }: MergeConflict, choices: MergeChoices) {
  return values.some((value) => value === choices[field]);
}

export function joinNotes(trips: readonly Trip[]): string | null {
  return getDistinctTexts(trips.map((trip) => trip.notes)).join('\n') || null;
}

function sumAmounts(amounts: readonly (string | null)[]): string | null {
  const enteredAmounts = amounts.filter((amount) => amount !== null);
  return enteredAmounts.length > 0 ? sumDecimals(enteredAmounts).toFixed() : null;
}

/** The log calls a trip recorded only if all of it was. */
function getMergedSource(trips: readonly Trip[]): Trip['source'] {
  const sources = trips.map((trip) => trip.source);
  if (sources.includes('import')) return 'import';
  return sources.includes('manual') ? 'manual' : 'auto';
}

/**
 * Returns one trip with the id of the first of `trips`, which must be in time order, and the legs
 * of all. Amounts are added and notes are joined. A conflict without a choice leaves its field unset.
 */
export function createMergedTrip(
  trips: readonly Trip[],
  vehicles: readonly Vehicle[],
  choices: MergeChoices,
  updatedAt: Instant,
): Trip {
  function selectValue(field: MergeField): string | null {
    const values = getFieldValues(trips, field, vehicles);
    return (values.length > 1 ? choices[field] : values[0]) ?? null;
  }

  const classification = selectValue('classification');
  const classifiedStatus = classification === 'business' ? 'business' : 'personal';
  const hasOverride = trips.some((trip) => trip.milesOverride !== null);
  return applyUserEdit(
    { ...getItemAt(trips, 0), source: getMergedSource(trips) },
    {
      legs: trips.flatMap((trip) => trip.legs),
      milesOverride: hasOverride ? sumDecimals(trips.map(getTripMiles)).toFixed() : null,
      isLowSpeed: trips.every((trip) => trip.isLowSpeed),
      status: classification === null ? 'unclassified' : classifiedStatus,
      isCommute: classification === 'commute',
      purposeId: selectValue('purposeId'),
      clientName: selectValue('clientName'),
      propertyAddress: selectValue('propertyAddress'),
      vehicleId: selectValue('vehicleId'),
      notes: joinNotes(trips),
      parkingAmount: sumAmounts(trips.map((trip) => trip.parkingAmount)),
      tollsAmount: sumAmounts(trips.map((trip) => trip.tollsAmount)),
      reimbursedAmount: sumAmounts(trips.map((trip) => trip.reimbursedAmount)),
      reimbursedAt: selectValue('reimbursedAt'),
    },
    updatedAt,
  );
}
