import { isSameStop } from './isSameStop';
import { MINUTE_MS } from './localDate';
import { getEndStop, getStartStop, type Trip } from './trip';

const MIN_TOUR_TRIP_COUNT = 3;
const MAX_STOP_DURATION_MS = 90 * MINUTE_MS;
/** Wider than one spot, because moving the car less than the minimum trip distance is not logged. */
export const CONTINUATION_RADIUS_METERS = 500;

/** The `trips` of a tour are in time order. */
export type TripGroup = { kind: 'trip'; trip: Trip } | { kind: 'tour'; trips: Trip[] };

/** Returns the time between the end of `previous` and the start of `next`. */
export function computeStopDurationMs(
  previous: Pick<Trip, 'endedAt'>,
  next: Pick<Trip, 'startedAt'>,
): number {
  return Date.parse(next.startedAt) - Date.parse(previous.endedAt);
}

function isContinuation(previous: Trip, next: Trip): boolean {
  if (previous.localDate !== next.localDate || previous.status !== next.status) return false;
  const stop = getEndStop(previous);
  const stopDurationMs = computeStopDurationMs(previous, next);
  return (
    previous.hasTimes &&
    next.hasTimes &&
    stopDurationMs >= 0 &&
    stopDurationMs <= MAX_STOP_DURATION_MS &&
    stop.locationId === null &&
    isSameStop(stop, getStartStop(next), CONTINUATION_RADIUS_METERS)
  );
}

function splitIntoRuns(tripsOldestFirst: readonly Trip[]): Trip[][] {
  const runs: Trip[][] = [];
  for (const trip of tripsOldestFirst) {
    const run = runs.at(-1);
    const previousTrip = run?.at(-1);
    if (run && previousTrip && isContinuation(previousTrip, trip)) run.push(trip);
    else runs.push([trip]);
  }
  return runs;
}

/** Groups the Inbox's unclassified trips into tours and single trips, newest group first. */
export function groupTours(tripsNewestFirst: readonly Trip[]): TripGroup[] {
  return splitIntoRuns([...tripsNewestFirst].reverse())
    .flatMap((trips): TripGroup[] =>
      trips.length >= MIN_TOUR_TRIP_COUNT
        ? [{ kind: 'tour', trips }]
        : trips.map((trip) => ({ kind: 'trip', trip })),
    )
    .reverse();
}

/** Returns the run of business trips that forms a tour with `tripId`, or null if there is none. */
export function findBusinessTour(tripsOldestFirst: readonly Trip[], tripId: string): Trip[] | null {
  const run = splitIntoRuns(tripsOldestFirst).find((trips) =>
    trips.some((trip) => trip.id === tripId && trip.status === 'business'),
  );
  return run && run.length >= MIN_TOUR_TRIP_COUNT ? run : null;
}
