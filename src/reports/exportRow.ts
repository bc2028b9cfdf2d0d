import type { TripWithAmounts } from '../domain/money/tripTotals';
import { getExportLabel } from '../domain/records/stop';
import { getStops, type Trip } from '../domain/records/trip';
import { resolveVehicle } from '../domain/records/vehicle';
import { getBusinessDetail } from '../domain/reports/breakdown';
import type { ReportLookups } from '../domain/reports/report';
import { CLASSIFICATION_LABELS } from '../domain/reports/reportCriteria';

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

/** The PDF and the CSV take all of the user's text about a trip from here. */
export function buildExportRow(
  { trip, amounts }: TripWithAmounts,
  { purposes, vehicles }: ReportLookups,
): ExportRow {
  return {
    trip,
    amounts,
    text: {
      stops: getStops(trip).map(getExportLabel),
      classification: trip.status === 'recording' ? '' : CLASSIFICATION_LABELS[trip.status],
      purpose: getBusinessDetail(trip, 'purpose', purposes) ?? '',
      client: getBusinessDetail(trip, 'client', purposes) ?? '',
      property: getBusinessDetail(trip, 'property', purposes) ?? '',
      notes: trip.notes ?? '',
      vehicle: resolveVehicle(vehicles, trip.vehicleId)?.name ?? '',
      source: SOURCE_LABELS[trip.source],
    },
  };
}
