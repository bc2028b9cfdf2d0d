// A fingerprint identifies a drive by what no classification or added detail changes.
import Big from 'big.js';
import { getTimeOfDay, type LocalDate, type TimeOfDay } from '../domain/dates/localDate';
import { getEndStop, getStartStop, type Trip } from '../domain/records/trip';
import { getTextKey } from '../domain/textKey';
import type { TripRecord } from './readTripRecords';

type Label = string | null | undefined;

function buildTimedFingerprint(date: LocalDate, miles: string, startTime: TimeOfDay): string {
  return [date, miles, startTime].join('\n');
}

function buildUntimedFingerprint(date: LocalDate, miles: string, start: Label, end: Label): string {
  return [date, miles, getTextKey(start ?? ''), getTextKey(end ?? '')].join('\n');
}

export function getRecordFingerprint({ schedule, miles, details }: TripRecord): string {
  const { date, hasTimes, startTimestamp, utcOffsetMinutes } = schedule;
  return hasTimes
    ? buildTimedFingerprint(date, miles, getTimeOfDay(startTimestamp, utcOffsetMinutes))
    : buildUntimedFingerprint(date, miles, details.stopLabels[0], details.stopLabels.at(-1));
}

/** Returns the fingerprint of every record that would describe `trip`. */
export function getTripFingerprints(trip: Trip): string[] {
  const { localDate, hasTimes, startedAt, utcOffsetMinutes } = trip;
  return [trip.distanceMiles, trip.milesOverride]
    .filter((miles) => miles !== null)
    .map((miles) => new Big(miles).toFixed())
    .flatMap((miles) => [
      buildUntimedFingerprint(localDate, miles, getStartStop(trip).label, getEndStop(trip).label),
      ...(hasTimes
        ? [buildTimedFingerprint(localDate, miles, getTimeOfDay(startedAt, utcOffsetMinutes))]
        : []),
    ]);
}
