// The inputs that Trip Detail and Manual Trip share. The schema's output is a subset of `Trip`.
import { z } from 'zod';
import { formatDecimal } from '../numbers/formatNumber';
import { idSchema, localDateSchema } from '../records/fieldSchemas';
import { type Trip, VISIBLE_STATUSES } from '../records/trip';
import { amountField, createOptionalField, notesField, optionalLabelField } from './formFields';

export const tripDetailsSchema = z.object({
  status: z.enum(VISIBLE_STATUSES),
  isCommute: z.boolean(),
  purposeId: idSchema.nullable(),
  clientName: optionalLabelField,
  propertyAddress: optionalLabelField,
  notes: notesField,
  vehicleId: idSchema.nullable(),
  parkingAmount: createOptionalField(amountField),
  tollsAmount: createOptionalField(amountField),
  /** Null while the trip is not marked as reimbursed. */
  reimbursedAmount: amountField.nullable(),
  reimbursedAt: localDateSchema.nullable(),
});

export type TripDetailsValues = z.input<typeof tripDetailsSchema>;
export type TripDetails = z.output<typeof tripDetailsSchema>;

function formatAmount(amount: string | null = null): string | null {
  return amount === null ? null : formatDecimal(amount, 2);
}

export function getTripDetailsValues(trip: Partial<Trip>): TripDetailsValues {
  return {
    status: trip.status === 'business' || trip.status === 'personal' ? trip.status : 'unclassified',
    isCommute: trip.isCommute ?? false,
    purposeId: trip.purposeId ?? null,
    clientName: trip.clientName ?? '',
    propertyAddress: trip.propertyAddress ?? '',
    notes: trip.notes ?? '',
    vehicleId: trip.vehicleId ?? null,
    parkingAmount: formatAmount(trip.parkingAmount) ?? '',
    tollsAmount: formatAmount(trip.tollsAmount) ?? '',
    reimbursedAmount: formatAmount(trip.reimbursedAmount),
    reimbursedAt: trip.reimbursedAt ?? null,
  };
}

/** Returns the fields of `details` that differ from those of `trip`. */
export function selectChangedDetails(trip: Trip, details: TripDetails): Partial<TripDetails> {
  const storedDetails = tripDetailsSchema.parse(getTripDetailsValues(trip));
  const changedFields = tripDetailsSchema
    .keyof()
    .options.filter((field) => details[field] !== storedDetails[field]);
  return Object.fromEntries(changedFields.map((field) => [field, details[field]]));
}
