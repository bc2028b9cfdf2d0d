import { getLocalDate, getTimeOfDay, MINUTE_MS } from '../dates/localDate';
import type { ManualTripPrefill } from '../forms/manualTripPrefill';
import { MAX_TRIP_MILES } from '../limits';
import { computeDistanceMeters, METERS_PER_MILE } from '../places/geo';
import { isSameStop } from '../places/isSameStop';
import { getEndStop, getStartStop, type Trip } from '../records/trip';

const MIN_GAP_MILES = 2;
/** Used only to prefill the times of the form. */
const ESTIMATED_MINUTES_PER_MILE = 2.5;

export interface MissedDrive {
  previousTrip: Trip;
  /** The recorded trip that started away from the end of `previousTrip`. It stores the dismissal. */
  nextTrip: Trip;
  /** The straight-line distance. It is never logged. */
  gapMiles: number;
}

/** Returns 0 if either position is unknown. */
function computeGapMiles(previousTrip: Trip, nextTrip: Trip): number {
  const from = getEndStop(previousTrip).position;
  const to = getStartStop(nextTrip).position;
  return from && to ? computeDistanceMeters(from, to) / METERS_PER_MILE : 0;
}

/** Compares dates and stops, because a typed trip's times can fall outside the gap. */
function fillsGap(trip: Trip, { previousTrip, nextTrip }: MissedDrive): boolean {
  return (
    trip.localDate >= previousTrip.localDate &&
    trip.localDate <= nextTrip.localDate &&
    isSameStop(getStartStop(trip), getEndStop(previousTrip)) &&
    isSameStop(getEndStop(trip), getStartStop(nextTrip))
  );
}

/** Returns the gaps before recorded trips that the user has neither filled nor dismissed. */
export function findMissedDrives(tripsOldestFirst: readonly Trip[]): MissedDrive[] {
  const typedTrips = tripsOldestFirst.filter((trip) => trip.source !== 'auto');
  const missedDrives: MissedDrive[] = [];
  let lastRecordedTrip: Trip | null = null;
  for (const [index, nextTrip] of tripsOldestFirst.entries()) {
    if (nextTrip.source !== 'auto') continue;
    const previousTrip = tripsOldestFirst[index - 1];
    // If the car is where the tracker left it, a typed trip in between implies no missed drive.
    const hasMoved =
      lastRecordedTrip === null || computeGapMiles(lastRecordedTrip, nextTrip) > MIN_GAP_MILES;
    lastRecordedTrip = nextTrip;
    if (!previousTrip || !hasMoved || nextTrip.isMissedDriveDismissed) continue;
    const gapMiles = computeGapMiles(previousTrip, nextTrip);
    if (gapMiles > MIN_GAP_MILES && gapMiles <= MAX_TRIP_MILES) {
      missedDrives.push({ previousTrip, nextTrip, gapMiles });
    }
  }
  return missedDrives.filter((drive) => !typedTrips.some((trip) => fillsGap(trip, drive)));
}

/** Returns the places, the date, and whole-minute times inside the gap. The user enters the miles. */
export function createMissedDrivePrefill(missedDrive: MissedDrive): ManualTripPrefill {
  const { previousTrip, nextTrip, gapMiles } = missedDrive;
  const firstMinute = Math.ceil(Date.parse(previousTrip.endedAt) / MINUTE_MS);
  const lastMinute = Math.floor(Date.parse(nextTrip.startedAt) / MINUTE_MS);
  const estimatedMinutes = Math.round(gapMiles * ESTIMATED_MINUTES_PER_MILE);
  const durationMinutes = Math.max(1, Math.min(estimatedMinutes, lastMinute - firstMinute));
  const startTimestamp = (lastMinute - durationMinutes) * MINUTE_MS;
  return {
    start: getEndStop(previousTrip),
    end: getStartStop(nextTrip),
    date: getLocalDate(startTimestamp, nextTrip.utcOffsetMinutes),
    startTime: getTimeOfDay(startTimestamp, nextTrip.utcOffsetMinutes),
    endTime: getTimeOfDay(lastMinute * MINUTE_MS, nextTrip.utcOffsetMinutes),
  };
}
