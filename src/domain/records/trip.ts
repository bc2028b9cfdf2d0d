import Big from 'big.js';
import { z } from 'zod';
import { getItemAt } from '../arrays';
import { MAX_NOTES_LENGTH, MAX_TRIP_MILES } from '../limits';
import { sumDecimals } from '../numbers/decimal';
import {
  decimalSchema,
  idSchema,
  instantSchema,
  labelSchema,
  localDateSchema,
} from './fieldSchemas';
import { type Stop, stopSchema } from './stop';

const legSchema = z.object({
  /** Also the id of the leg's `Route`, so a merge or split does not touch routes. */
  id: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  start: stopSchema,
  end: stopSchema,
  miles: decimalSchema,
  /** The part of `miles` that corrects for sparse or missing fixes. */
  estimatedMiles: decimalSchema,
});

const tripMilesSchema = decimalSchema.refine(
  (miles) => Number(miles) > 0 && Number(miles) <= MAX_TRIP_MILES,
  `miles must be above 0 and at most ${MAX_TRIP_MILES}`,
);

export const tripSchema = z
  .object({
    id: idSchema,
    source: z.enum(['auto', 'manual', 'import']),
    status: z.enum(['recording', 'unclassified', 'business', 'personal']),
    classifiedBy: z.enum(['user', 'commute', 'namedLocation', 'workHours']).nullable(),
    /** True after any change by the user. The tracker never reopens such a trip. */
    isUserEdited: z.boolean(),

    /** In time order. A typed or imported trip has legs too. */
    legs: z.array(legSchema).min(1),
    utcOffsetMinutes: z.int().min(-720).max(840),
    /** False for an imported date without times. Its instants only order it and are never shown. */
    hasTimes: z.boolean(),
    // `summarizeLegs` derives the next four fields.
    startedAt: instantSchema,
    endedAt: instantSchema,
    localDate: localDateSchema,
    distanceMiles: tripMilesSchema,
    milesOverride: tripMilesSchema.nullable(),
    isLowSpeed: z.boolean(),
    /** True once the user declines to add a missed drive that ends at this trip's start. */
    isMissedDriveDismissed: z.boolean(),

    vehicleId: idSchema.nullable(),
    notes: z.string().trim().min(1).max(MAX_NOTES_LENGTH).nullable(),
    /** Counts only while `status` is `personal`. */
    isCommute: z.boolean(),

    // The remaining details count only while `status` is `business`, and stay saved otherwise.
    purposeId: idSchema.nullable(),
    clientName: labelSchema.nullable(),
    propertyAddress: labelSchema.nullable(),
    parkingAmount: decimalSchema.nullable(),
    tollsAmount: decimalSchema.nullable(),
    /** Null when the trip is not marked as reimbursed. */
    reimbursedAmount: decimalSchema.nullable(),
    reimbursedAt: localDateSchema.nullable(),

    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(
    ({ source, startedAt, endedAt }) =>
      source === 'import' ? endedAt >= startedAt : endedAt > startedAt,
    { path: ['endedAt'], error: 'endedAt must be after startedAt' },
  );

export type Leg = z.infer<typeof legSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type TripStatus = Trip['status'];
export type Classification = 'business' | 'personal';

/** The statuses that lists and reports show. A `recording` trip is hidden. */
export const VISIBLE_STATUSES = ['unclassified', 'business', 'personal'] as const;

/** Returns the miles that count: the override if there is one, otherwise the sum of the legs. */
export function getTripMiles(trip: Trip): Big {
  return new Big(trip.milesOverride ?? trip.distanceMiles);
}

export function getEstimatedMiles(trip: Trip): Big {
  return sumDecimals(trip.legs.map((leg) => leg.estimatedMiles));
}

export function getStartStop(trip: Trip): Stop {
  return getItemAt(trip.legs, 0).start;
}

export function getEndStop(trip: Trip): Stop {
  return getItemAt(trip.legs, -1).end;
}

/** Returns the start, then the end of each leg. */
export function getStops(trip: Trip): Stop[] {
  return [getStartStop(trip), ...trip.legs.map((leg) => leg.end)];
}

export function isCommuteTrip(trip: Trip): boolean {
  return trip.status === 'personal' && trip.isCommute;
}
