// The Tour form. `trips` is in time order, and each address belongs to the trip at its index.
import { z } from 'zod';
import type { TripEdit } from './applyUserEdit';
import { idSchema } from './fieldSchemas';
import { formatDate, formatRelativeDate } from './formatDate';
import { optionalLabelField } from './formFields';
import { type LocalDate, shiftLocalDate } from './localDate';
import type { PropertyMemory } from './propertyMemory';
import { SHOWING_PURPOSE_ID } from './purpose';
import type { StopRelabeling } from './relabelStop';
import { getDistinctTexts } from './textKey';
import { getEndStop, type Trip } from './trip';

export const tourSchema = z.object({
  clientName: optionalLabelField,
  purposeId: idSchema.nullable(),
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

/** A named location has a name already and takes no address. */
export function hasAddressInput(trip: Trip): boolean {
  return getEndStop(trip).locationId === null;
}

export function listTourValues(trips: readonly Trip[], field: 'clientName' | 'purposeId') {
  return getDistinctTexts(trips.map((trip) => trip[field]));
}

/** A field on which the trips disagree starts empty, so that saving leaves each trip's own value. */
export function getTourValues(
  trips: readonly Trip[],
  memories: readonly (PropertyMemory | null)[],
): TourValues {
  const clientNames = listTourValues(trips, 'clientName');
  const purposeIds = listTourValues(trips, 'purposeId');
  return {
    clientName: clientNames.length > 1 ? '' : (clientNames[0] ?? ''),
    purposeId: purposeIds.length > 1 ? null : (purposeIds[0] ?? SHOWING_PURPOSE_ID),
    addresses: trips.map((trip, index) => {
      if (!hasAddressInput(trip)) return '';
      // The last stop is usually the user's home or office, so its label is not a property.
      const label = index < trips.length - 1 ? getEndStop(trip).label : null;
      return trip.propertyAddress ?? memories[index]?.propertyAddress ?? label ?? '';
    }),
  };
}

/** An empty input leaves the trip's own value. */
export function getTourEdit(trip: Trip, tripIndex: number, output: TourOutput): TripEdit {
  return {
    ...(trip.status === 'unclassified' && { status: 'business' }),
    clientName: output.clientName ?? trip.clientName,
    purposeId: output.purposeId ?? trip.purposeId,
    propertyAddress: output.addresses[tripIndex] ?? trip.propertyAddress,
  };
}

/** An address names its stop, unless the stop has a label and the address is unchanged. */
export function getTourRelabelings(trips: readonly Trip[], output: TourOutput): StopRelabeling[] {
  return trips.flatMap((trip, index) => {
    const stop = getEndStop(trip);
    const label = output.addresses[index] ?? null;
    if (label === null || label === stop.label) return [];
    if (stop.label !== null && label === trip.propertyAddress) return [];
    return { tripId: trip.id, stopIndex: trip.legs.length, stop, label };
  });
}
