import { convertToInstant } from '../domain/dates/localDate';
import { createStop } from '../domain/records/stop';
import type { Leg, Trip } from '../domain/records/trip';
import { createTrip } from '../domain/trips/createTrip';
import { getImportedLegId, type IdentifiedRecord } from './identifyRecords';

type ResolvedFields = Pick<Trip, 'purposeId' | 'vehicleId' | 'createdAt'>;

export function createImportedTrip(record: IdentifiedRecord, fields: ResolvedFields): Trip {
  const { tripId, schedule, details } = record;
  const isCommute = details.category === 'commute';
  const status = details.category === 'commute' ? 'personal' : (details.category ?? 'unclassified');
  return createTrip({
    id: tripId,
    source: 'import',
    status,
    classifiedBy: status === 'unclassified' ? null : 'user',
    isCommute,
    legs: createLegs(record),
    utcOffsetMinutes: schedule.utcOffsetMinutes,
    hasTimes: schedule.hasTimes,
    notes: details.notes,
    clientName: details.clientName,
    propertyAddress: details.propertyAddress,
    parkingAmount: details.parkingAmount,
    tollsAmount: details.tollsAmount,
    reimbursedAmount: details.reimbursedAmount,
    reimbursedAt: details.reimbursedAt,
    ...fields,
  });
}

/** A row has no miles or times for intermediate stops, so its last leg has all of both. */
function createLegs({ tripId, rowNumber, miles, schedule, details }: IdentifiedRecord): Leg[] {
  // One millisecond a row keeps a day's trips without times in the file's order.
  const orderOffsetMs = schedule.hasTimes ? 0 : rowNumber;
  const startedAt = convertToInstant(schedule.startTimestamp + orderOffsetMs);
  const endedAt = convertToInstant(schedule.endTimestamp + orderOffsetMs);
  return details.stopLabels.slice(1).map((endLabel, legIndex, endLabels) => {
    const isLastLeg = legIndex === endLabels.length - 1;
    return {
      id: getImportedLegId(tripId, legIndex),
      startedAt,
      endedAt: isLastLeg ? endedAt : startedAt,
      start: createStop({ label: details.stopLabels[legIndex] ?? null }),
      end: createStop({ label: endLabel }),
      miles: isLastLeg ? miles : '0',
      estimatedMiles: '0',
    };
  });
}
