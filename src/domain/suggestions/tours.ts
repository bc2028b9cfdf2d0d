// A tour is a run of three or more consecutive trips, however the user has classified them since.
// Classifying one of its trips alone therefore leaves the others together.
import { getItemAt, groupItems } from '../arrays';
import { type LocalDate, MINUTE_MS } from '../dates/localDate';
import { getEndStop, type Trip } from '../records/trip';
import { areLegsConnected, computeStopDurationMs } from '../trips/tripLegs';

const MIN_TOUR_TRIP_COUNT = 3;
const MAX_STOP_DURATION_MS = 90 * MINUTE_MS;

function canShareTour(earlier: Trip, later: Trip): boolean {
  return (
    earlier.localDate === later.localDate &&
    earlier.hasTimes &&
    later.hasTimes &&
    getEndStop(earlier).locationId === null
  );
}

function isContinuation(previous: Trip, next: Trip): boolean {
  if (!canShareTour(previous, next)) return false;
  const arrival = getItemAt(previous.legs, -1);
  const departure = getItemAt(next.legs, 0);
  const durationMs = computeStopDurationMs(arrival, departure);
  return (
    durationMs >= 0 && durationMs <= MAX_STOP_DURATION_MS && areLegsConnected(arrival, departure)
  );
}

function findTours(tripsOldestFirst: readonly Trip[]): Trip[][] {
  const runs: Trip[][] = [];
  for (const trip of tripsOldestFirst) {
    const run = runs.at(-1);
    if (run && isContinuation(getItemAt(run, -1), trip)) run.push(trip);
    else runs.push([trip]);
  }
  return runs.filter((run) => run.length >= MIN_TOUR_TRIP_COUNT);
}

/** Returns the dates on which a classified trip may connect two of the unclassified ones. */
export function listGapDates(unclassifiedOldestFirst: readonly Trip[]): LocalDate[] {
  const tripsAfterGap = unclassifiedOldestFirst.filter((trip, index) => {
    const previous = unclassifiedOldestFirst[index - 1];
    return previous && canShareTour(previous, trip) && !isContinuation(previous, trip);
  });
  return [...new Set(tripsAfterGap.map((trip) => trip.localDate))];
}

/**
 * Groups the unclassified trips by tour. A trip outside any tour is a group of one. An
 * auto-classified trip was never in the Inbox, so it does not count toward a tour there.
 */
export function groupUnclassifiedTrips(tripsOldestFirst: readonly Trip[]): Trip[][] {
  const tours = findTours(
    tripsOldestFirst.filter(({ classifiedBy }) => classifiedBy === null || classifiedBy === 'user'),
  );
  const toursByTrip = new Map(tours.flatMap((tour) => tour.map((trip) => [trip, tour] as const)));
  const unclassifiedTrips = tripsOldestFirst.filter((trip) => trip.status === 'unclassified');
  return [...groupItems(unclassifiedTrips, (trip) => toursByTrip.get(trip) ?? trip).values()];
}

/** Returns the business trips of the tour of the business trip `tripId`, if there are several. */
export function findBusinessTour(tripsOldestFirst: readonly Trip[], tripId: string): Trip[] | null {
  const businessTrips = findTours(tripsOldestFirst)
    .map((tour) => tour.filter((trip) => trip.status === 'business'))
    .find((trips) => trips.length > 1 && trips.some((trip) => trip.id === tripId));
  return businessTrips ?? null;
}
