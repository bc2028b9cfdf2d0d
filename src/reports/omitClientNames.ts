import { getItemAt } from '../domain/arrays';
import type { TripWithAmounts } from '../domain/money/tripTotals';
import { processInBatches } from '../domain/processInBatches';
import type { Purpose } from '../domain/records/purpose';
import type { Stop } from '../domain/records/stop';
import type { Trip } from '../domain/records/trip';
import { type BreakdownGroup, getBusinessDetail } from '../domain/reports/breakdown';
import type { Report } from '../domain/reports/report';
import { createClientRedactor } from './clientRedactor';

function redactTrip(trip: Trip, redactText: (text: string) => string): Trip {
  const redactStop = (stop: Stop) => ({ ...stop, label: stop.label && redactText(stop.label) });
  return {
    ...trip,
    clientName: null,
    // Notes can identify a client in any words.
    notes: null,
    propertyAddress: trip.propertyAddress && redactText(trip.propertyAddress),
    legs: trip.legs.map((leg) => ({
      ...leg,
      start: redactStop(leg.start),
      end: redactStop(leg.end),
    })),
  };
}

/** `trip` and `purposes` are redacted, so only a client's group gets no label from them. */
function getGroupLabel(group: BreakdownGroup, trip: Trip, purposes: readonly Purpose[]): string {
  if (group.groupKey === null) return group.label;
  return getBusinessDetail(trip, group.kind, purposes) ?? 'One client';
}

/** Returns `report` without `clientNames` in any text that an export prints. */
export async function omitClientNames(
  report: Report,
  clientNames: readonly string[],
): Promise<Report> {
  const { group, lookups } = report;
  const redactText = createClientRedactor(clientNames);
  const rows: TripWithAmounts[] = [];
  await processInBatches(report.rows, (batch) => {
    rows.push(...batch.map((row) => ({ ...row, trip: redactTrip(row.trip, redactText) })));
  });
  const purposes = lookups.purposes.map((purpose) =>
    purpose.builtIn ? purpose : { ...purpose, label: redactText(purpose.label) },
  );
  return {
    ...report,
    rows,
    lookups: { ...lookups, purposes },
    group: group && { ...group, label: getGroupLabel(group, getItemAt(rows, -1).trip, purposes) },
  };
}
