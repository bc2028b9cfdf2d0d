import Big from 'big.js';
import { z } from 'zod';
import type { Instant, TimeZone } from '../dates/localDate';
import { MAX_TRIP_MILES } from '../limits';
import { formatInteger } from '../numbers/formatNumber';
import { isSameStop } from '../places/isSameStop';
import { localDateSchema, timeOfDaySchema } from '../records/fieldSchemas';
import { createStop, getExportLabel, type Stop, stopSchema } from '../records/stop';
import { getEndStop, getStartStop, getStops, getTripMiles, type Trip } from '../records/trip';
import { getTextKey } from '../textKey';
import { createTrip } from '../trips/createTrip';
import {
  createDefaultSchedule,
  distributeLegTimes,
  resolveTimeSpan,
  validateSchedule,
} from '../trips/tripSchedule';
import { optionalLabelField, tripMilesField } from './formFields';
import type { ManualTripPrefill } from './manualTripPrefill';
import { getTripDetailsValues, tripDetailsSchema } from './tripDetailsForm';

interface PlaceInput {
  label: string | null;
  /** The stop that was last prefilled, chosen or typed in full. */
  knownStop: Stop | null;
}

/** Returns `knownStop`, or null if `label` has since become the name of another place. */
export function getLinkedStop({ label, knownStop }: PlaceInput): Stop | null {
  if (!knownStop?.label) return knownStop;
  return getTextKey(label ?? '') === getTextKey(knownStop.label) ? knownStop : null;
}

export function resolvePlace(place: PlaceInput): Stop {
  const stop = getLinkedStop(place);
  return createStop({ ...stop, label: stop?.label ?? place.label });
}

function createPlaceField(emptyError: string) {
  return z
    .object({ label: optionalLabelField, knownStop: stopSchema.nullable() })
    .transform(resolvePlace)
    .refine((stop) => stop.label !== null || stop.position !== null, {
      path: ['label'],
      error: emptyError,
    });
}

/** Returns null if `oneWayMilesText` is not valid or the total is over the limit. */
export function parseTotalMiles(oneWayMilesText: string, isRoundTrip: boolean): Big | null {
  const oneWayMiles = tripMilesField.safeParse(oneWayMilesText).data;
  if (oneWayMiles === undefined) return null;
  const totalMiles = new Big(oneWayMiles).times(isRoundTrip ? 2 : 1);
  return totalMiles.lte(MAX_TRIP_MILES) ? totalMiles : null;
}

export const manualTripSchema = tripDetailsSchema
  .extend({
    start: createPlaceField('Enter where you started.'),
    end: createPlaceField('Enter where you drove to.'),
    /** One way. */
    miles: tripMilesField,
    isRoundTrip: z.boolean(),
    schedule: z
      .object({ date: localDateSchema, startTime: timeOfDaySchema, endTime: timeOfDaySchema })
      .superRefine(validateSchedule),
  })
  .refine(({ miles, isRoundTrip }) => parseTotalMiles(miles, isRoundTrip) !== null, {
    path: ['miles'],
    error: `A trip can be at most ${formatInteger(MAX_TRIP_MILES)} miles, there and back.`,
    when: ({ issues }) => issues.every((issue) => issue.path?.[0] !== 'miles'),
  });

export type ManualTripValues = z.input<typeof manualTripSchema>;
export type ManualTripOutput = z.output<typeof manualTripSchema>;

export function getManualTripValues(
  prefill: Partial<ManualTripPrefill>,
  defaultVehicleId: string | null,
  timestamp: number,
  timeZone: TimeZone,
): ManualTripValues {
  const schedule = createDefaultSchedule(timestamp, timeZone);
  return {
    ...getTripDetailsValues(prefill),
    status: prefill.status ?? 'business',
    vehicleId: defaultVehicleId,
    start: { label: prefill.start?.label ?? '', knownStop: prefill.start ?? null },
    end: { label: prefill.end?.label ?? '', knownStop: prefill.end ?? null },
    miles: prefill.miles ?? '',
    isRoundTrip: prefill.isRoundTrip ?? false,
    schedule: {
      date: prefill.date ?? schedule.date,
      startTime: prefill.startTime ?? schedule.startTime,
      endTime: prefill.endTime ?? schedule.endTime,
    },
  };
}

/** A round trip is one trip with two legs of equal miles. */
export function createManualTrip(
  { start, end, miles, isRoundTrip, schedule, ...details }: ManualTripOutput,
  id: string,
  createdAt: Instant,
  timeZone: TimeZone,
): Trip {
  const span = resolveTimeSpan(schedule, timeZone);
  const outboundLeg = { id: `${id}-0`, start, end, miles, estimatedMiles: '0' };
  const returnLeg = { ...outboundLeg, id: `${id}-1`, start: end, end: start };
  return createTrip({
    ...details,
    id,
    source: 'manual',
    classifiedBy: details.status === 'unclassified' ? null : 'user',
    isUserEdited: true,
    legs: distributeLegTimes(isRoundTrip ? [outboundLeg, returnLeg] : [outboundLeg], span),
    utcOffsetMinutes: span.utcOffsetMinutes,
    createdAt,
  });
}

/** Returns the route and details of `trip`, without its date, notes and amounts. */
export function getRepeatPrefill(trip: Trip): ManualTripPrefill {
  const { legs, purposeId, clientName, propertyAddress, isCommute } = trip;
  const start = getStartStop(trip);
  const end = getEndStop(trip);
  const turnaroundStop = legs.length === 2 && isSameStop(start, end) ? legs[0]?.end : undefined;
  const miles = getTripMiles(trip).div(turnaroundStop ? 2 : 1);
  // The form has two places, so any stops between them become a note.
  const viaLabels = turnaroundStop ? [] : getStops(trip).slice(1, -1).map(getExportLabel);
  return {
    start,
    end: turnaroundStop ?? end,
    isRoundTrip: turnaroundStop !== undefined,
    miles: miles.round(2, Big.roundDown).toFixed(),
    status: trip.status === 'personal' || trip.status === 'business' ? trip.status : undefined,
    isCommute,
    purposeId,
    clientName,
    propertyAddress,
    notes: viaLabels.length > 0 ? `Via ${viaLabels.join('; ')}` : null,
  };
}
