import { getItemAt } from '../arrays';
import { getLocalDate } from '../dates/localDate';
import { sumDecimals } from '../numbers/decimal';
import type { Leg, Trip } from '../records/trip';

export type LegSummary = Pick<Trip, 'startedAt' | 'endedAt' | 'localDate' | 'distanceMiles'>;

type RequiredFields = Pick<Trip, 'id' | 'source' | 'legs' | 'utcOffsetMinutes' | 'createdAt'>;

/** Returns the trip fields that derive from `legs`. */
export function summarizeLegs(legs: readonly Leg[], utcOffsetMinutes: number): LegSummary {
  const { startedAt } = getItemAt(legs, 0);
  return {
    startedAt,
    endedAt: getItemAt(legs, -1).endedAt,
    localDate: getLocalDate(startedAt, utcOffsetMinutes),
    distanceMiles: sumDecimals(legs.map((leg) => leg.miles)).toFixed(),
  };
}

/** Returns a trip that is unclassified and has no details, except where `fields` sets them. */
export function createTrip(fields: RequiredFields & Partial<Omit<Trip, keyof LegSummary>>): Trip {
  return {
    status: 'unclassified',
    classifiedBy: null,
    isUserEdited: false,
    hasTimes: true,
    milesOverride: null,
    isLowSpeed: false,
    isMissedDriveDismissed: false,
    vehicleId: null,
    notes: null,
    isCommute: false,
    purposeId: null,
    clientName: null,
    propertyAddress: null,
    parkingAmount: null,
    tollsAmount: null,
    reimbursedAmount: null,
    reimbursedAt: null,
    updatedAt: fields.createdAt,
    ...fields,
    ...summarizeLegs(fields.legs, fields.utcOffsetMinutes),
  };
}
