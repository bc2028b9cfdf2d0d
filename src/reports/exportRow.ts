import { getBusinessDetail } from '../domain/breakdown';
import type { Report } from '../domain/report';
import { CLASSIFICATION_LABELS } from '../domain/reportCriteria';
import { getExportLabel } from '../domain/stop';
import { getStops, type Trip } from '../domain/trip';
import type { TripWithAmounts } from '../domain/tripTotals';
import { resolveVehicle } from '../domain/vehicle';
import { createClientRedactor } from './clientRedactor';

/** The text that an export may show for a trip. A hidden or absent value is empty. */
interface TripText {
  stops: string[];
  classification: string;
  purpose: string;
  client: string;
  property: string;
  notes: string;
  vehicle: string;
  source: string;
}

export interface ExportRow extends TripWithAmounts {
  text: TripText;
}

export const SOURCE_LABELS: Record<Trip['source'], string> = {
  auto: 'Recorded',
  manual: 'By hand',
  import: 'Imported',
};

/** Returns the function through which the user's text about a trip reaches the PDF and the CSV. */
export function createExportRowBuilder(report: Report): (row: TripWithAmounts) => ExportRow {
  const { purposes, vehicles } = report.lookups;
  const { includesClientNames } = report.criteria;
  const { redactText, redactPlace } = createClientRedactor(report);
  return ({ trip, amounts }) => ({
    trip,
    amounts,
    text: {
      stops: getStops(trip).map((stop) =>
        stop.label === null ? getExportLabel(stop) : redactPlace(stop.label),
      ),
      classification: trip.status === 'recording' ? '' : CLASSIFICATION_LABELS[trip.status],
      purpose: redactText(getBusinessDetail(trip, 'purpose', purposes) ?? ''),
      client: includesClientNames ? (getBusinessDetail(trip, 'client', purposes) ?? '') : '',
      property: redactPlace(getBusinessDetail(trip, 'property', purposes) ?? ''),
      // Notes can identify a client in any words, so they are omitted instead of redacted.
      notes: includesClientNames ? (trip.notes ?? '') : '',
      vehicle: redactText(resolveVehicle(vehicles, trip.vehicleId)?.name ?? ''),
      source: SOURCE_LABELS[trip.source],
    },
  });
}
