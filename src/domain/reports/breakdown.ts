import { getItemAt, groupItems } from '../arrays';
import { sumTripAmounts, type TripTotals, type TripWithAmounts } from '../money/tripTotals';
import { findPurposeLabel, type Purpose } from '../records/purpose';
import type { Trip } from '../records/trip';
import { getTextKey } from '../textKey';
import type { BreakdownKind } from './reportCriteria';

export const BREAKDOWN_TITLES: Record<BreakdownKind, string> = {
  client: 'Clients',
  property: 'Properties',
  purpose: 'Purposes',
};

export interface BreakdownSelection {
  kind: BreakdownKind;
  /** Null selects the trips that have no client, property or purpose. */
  groupKey: string | null;
}

export interface BreakdownGroup extends BreakdownSelection {
  /** The spelling on the group's latest trip. */
  label: string;
  rows: TripWithAmounts[];
  totals: TripTotals;
}

/** Returns the client, property or purpose of `trip`. Only a business trip shows its details. */
export function getBusinessDetail(
  trip: Trip,
  kind: BreakdownKind,
  purposes: readonly Purpose[],
): string | null {
  if (trip.status !== 'business') return null;
  if (kind === 'client') return trip.clientName;
  if (kind === 'property') return trip.propertyAddress;
  return findPurposeLabel(purposes, trip.purposeId);
}

function getGroupKey(detail: string | null): string | null {
  return detail === null ? null : getTextKey(detail);
}

function compareGroups(first: BreakdownGroup, second: BreakdownGroup): number {
  return (
    Number(first.groupKey === null) - Number(second.groupKey === null) ||
    second.totals.deduction.cmp(first.totals.deduction)
  );
}

/** Groups the business trips among `rows`, largest deduction first and the null key last. */
export function computeBreakdown(
  rows: readonly TripWithAmounts[],
  kind: BreakdownKind,
  purposes: readonly Purpose[],
): BreakdownGroup[] {
  const rowsByKey = groupItems(
    rows.filter(({ trip }) => trip.status === 'business'),
    ({ trip }) => getGroupKey(getBusinessDetail(trip, kind, purposes)),
  );
  return [...rowsByKey]
    .map(([groupKey, groupRows]) => ({
      kind,
      groupKey,
      label: getBusinessDetail(getItemAt(groupRows, -1).trip, kind, purposes) ?? `No ${kind}`,
      rows: groupRows,
      totals: sumTripAmounts(groupRows),
    }))
    .sort(compareGroups);
}
