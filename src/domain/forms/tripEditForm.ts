// The Trip Detail form.
import { z } from 'zod';
import { getItemAt } from '../arrays';
import type { TimeZone } from '../dates/localDate';
import { apportionDecimal } from '../numbers/apportionDecimal';
import { localDateSchema, timeOfDaySchema } from '../records/fieldSchemas';
import { getTripMiles, type Trip } from '../records/trip';
import { type PropertyMemory, suggestPurposeId } from '../suggestions/propertyMemory';
import { applyUserEdit, type TripEdit } from '../trips/applyUserEdit';
import { rescheduleTrip } from '../trips/rescheduleTrip';
import { getTripSchedule, hasSameTimes, validateSchedule } from '../trips/tripSchedule';
import { createOptionalField, tripMilesField } from './formFields';
import {
  getTripDetailsValues,
  selectChangedDetails,
  type TripDetails,
  tripDetailsSchema,
} from './tripDetailsForm';

const SUGGESTED_FIELDS = ['clientName', 'propertyAddress', 'purposeId'] as const;

type SuggestedField = (typeof SUGGESTED_FIELDS)[number];

const milesOverrideField = createOptionalField(tripMilesField);

/** The optional override of a recorded trip, and the distance of any other. */
function getMilesField(trip: Trip) {
  return trip.source === 'auto' ? milesOverrideField : tripMilesField;
}

export function createTripEditSchema(trip: Trip) {
  return tripDetailsSchema.extend({
    miles: getMilesField(trip),
    schedule: z
      .object({
        date: localDateSchema,
        startTime: timeOfDaySchema.nullable(),
        endTime: timeOfDaySchema.nullable(),
      })
      .superRefine((schedule, context) => {
        // A merged or imported trip may keep times that could not be typed.
        if (!hasSameTimes(schedule, getTripSchedule(trip))) validateSchedule(schedule, context);
      }),
  });
}

export type TripEditValues = z.input<ReturnType<typeof createTripEditSchema>>;
export type TripEditOutput = z.output<ReturnType<typeof createTripEditSchema>>;

/** Returns `trip` with `memory` in the fields that it leaves empty. */
function applyMemory(trip: Trip, memory: PropertyMemory | null): Trip {
  if (!memory) return trip;
  const clientName = trip.clientName ?? memory.clientName;
  return {
    ...trip,
    clientName,
    propertyAddress: trip.propertyAddress ?? memory.propertyAddress,
    purposeId: trip.purposeId ?? suggestPurposeId(memory, clientName ?? ''),
  };
}

/** Returns the fields whose `values` come from `memory` and are not saved yet. */
export function listSuggestedFields(
  trip: Trip,
  memory: PropertyMemory | null,
  values: Pick<TripDetails, SuggestedField>,
): SuggestedField[] {
  const suggestedTrip = applyMemory(trip, memory);
  return SUGGESTED_FIELDS.filter(
    (field) => suggestedTrip[field] !== trip[field] && values[field] === suggestedTrip[field],
  );
}

export function getTripEditValues(trip: Trip, memory: PropertyMemory | null): TripEditValues {
  return {
    ...getTripDetailsValues(applyMemory(trip, memory)),
    miles: trip.source === 'auto' ? (trip.milesOverride ?? '') : getTripMiles(trip).toFixed(),
    schedule: getTripSchedule(trip),
  };
}

/** Only a business trip shows its suggestions, so saving any other does not accept them. */
function removeHiddenSuggestions(trip: Trip, memory: PropertyMemory | null, details: TripDetails) {
  if (details.status === 'business') return details;
  const acceptedDetails = { ...details };
  for (const field of listSuggestedFields(trip, memory, details)) acceptedDetails[field] = null;
  return acceptedDetails;
}

function getMilesEdit(trip: Trip, miles: string | null): TripEdit {
  if (trip.source === 'auto') {
    return Number(miles) === Number(trip.milesOverride) ? {} : { milesOverride: miles };
  }
  if (miles === null || getTripMiles(trip).eq(miles)) return {};
  const legMiles = apportionDecimal(
    miles,
    trip.legs.map((leg) => leg.miles),
  );
  return {
    milesOverride: null,
    legs: trip.legs.map((leg, index) => ({
      ...leg,
      miles: getItemAt(legMiles, index),
      estimatedMiles: '0',
    })),
  };
}

/** Returns `trip` with the unsaved values that change its figures. Invalid miles are ignored. */
export function createDraftTrip(
  trip: Trip,
  { status, miles, schedule }: Pick<TripEditValues, 'status' | 'miles' | 'schedule'>,
): Trip {
  const parsedMiles = getMilesField(trip).safeParse(miles);
  const milesEdit = parsedMiles.success ? getMilesEdit(trip, parsedMiles.data) : {};
  return { ...applyUserEdit(trip, milesEdit, trip.updatedAt), status, localDate: schedule.date };
}

/** Returns only what the user changed or accepted. */
export function getTripEdit(
  trip: Trip,
  memory: PropertyMemory | null,
  output: TripEditOutput,
  timeZone: TimeZone,
): TripEdit {
  const details = selectChangedDetails(trip, removeHiddenSuggestions(trip, memory, output));
  const milesEdit = getMilesEdit(trip, output.miles);
  return {
    ...details,
    // Setting `status` makes the classification the user's own.
    ...('isCommute' in details && { status: output.status }),
    ...milesEdit,
    ...rescheduleTrip({ ...trip, ...milesEdit }, output.schedule, timeZone),
  };
}
