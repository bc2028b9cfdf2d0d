// The Tour form. Each address belongs to the stop at its index in `Tour.stops`.
import { z } from 'zod';
import { getItemAt } from '../arrays';
import { formatDate, formatRelativeDate } from '../dates/formatDate';
import { type LocalDate, shiftLocalDate } from '../dates/localDate';
import type { StopRelabeling } from '../places/relabelStop';
import { idSchema } from '../records/fieldSchemas';
import { SHOWING_PURPOSE_ID } from '../records/purpose';
import type { Trip } from '../records/trip';
import { suggestPurposeId } from '../suggestions/propertyMemory';
import {
  findSharedAddress,
  getInitialAddress,
  type Tour,
  type TourStop,
} from '../suggestions/tourStops';
import { getDistinctTexts } from '../textKey';
import type { TripEdit } from '../trips/applyUserEdit';
import { optionalLabelField } from './formFields';

export const tourSchema = z.object({
  clientName: optionalLabelField,
  purposeId: idSchema.nullable(),
  /** True while `purposeId` is neither stored nor chosen, so that a suggestion may replace it. */
  isDefaultPurpose: z.boolean(),
  addresses: z.array(optionalLabelField),
});

export type TourValues = z.input<typeof tourSchema>;
export type TourOutput = z.output<typeof tourSchema>;

/** Returns `Today’s Tour`, `Yesterday’s Tour` or `Nov 3 Tour`. */
export function formatTourTitle(date: LocalDate, today: LocalDate): string {
  const isRecent = date === today || date === shiftLocalDate(today, -1);
  return isRecent
    ? `${formatRelativeDate(date, today)}’s Tour`
    : `${formatDate(date, 'MMM d')} Tour`;
}

export function listTourValues({ trips }: Tour, field: 'clientName' | 'purposeId'): string[] {
  return getDistinctTexts(trips.map((trip) => trip[field]));
}

/** A field on which the trips disagree starts empty, so that saving leaves each trip's own value. */
export function getTourValues(tour: Tour): TourValues {
  const clientNames = listTourValues(tour, 'clientName');
  const purposeIds = listTourValues(tour, 'purposeId');
  return {
    clientName: clientNames.length > 1 ? '' : (clientNames[0] ?? ''),
    purposeId: purposeIds.length > 1 ? null : (purposeIds[0] ?? SHOWING_PURPOSE_ID),
    isDefaultPurpose: purposeIds.length === 0,
    addresses: tour.stops.map((_, index) => getInitialAddress(tour, index) ?? ''),
  };
}

/** Returns the purpose that replaces the default for the trip that ends at a stop, or null. */
export function suggestStopPurposeId(
  { memory }: TourStop,
  { clientName, isDefaultPurpose }: Pick<TourOutput, 'clientName' | 'isDefaultPurpose'>,
): string | null {
  return memory && isDefaultPurpose ? suggestPurposeId(memory, clientName ?? '') : null;
}

/** An empty input leaves the trip's own value. */
export function getTourEdit(tour: Tour, trip: Trip, output: TourOutput): TripEdit {
  const endIndex = tour.stops.findLastIndex((tourStop) => tourStop.trip.id === trip.id);
  const suggestedPurposeId = suggestStopPurposeId(getItemAt(tour.stops, endIndex), output);
  return {
    ...(trip.status === 'unclassified' && { status: 'business' }),
    clientName: output.clientName ?? trip.clientName,
    purposeId: suggestedPurposeId ?? output.purposeId ?? trip.purposeId,
    propertyAddress:
      output.addresses[endIndex] ??
      trip.propertyAddress ??
      findSharedAddress(tour, endIndex, output.addresses),
  };
}

/** An address names its stop. It replaces an existing label only if the user changed it. */
export function getTourRelabelings(tour: Tour, output: TourOutput): StopRelabeling[] {
  return tour.stops.flatMap(({ trip, stopIndex, stop }, index) => {
    const label = output.addresses[index] ?? null;
    if (label === null || label === stop.label) return [];
    if (stop.label !== null && label === getInitialAddress(tour, index)) return [];
    return { trip, stopIndex, stop, label };
  });
}
