// The stops of a tour, and which address belongs to which.
import { getItemAt } from '../arrays';
import { isSameStop } from '../places/isSameStop';
import type { TripStop } from '../places/relabelStop';
import { getStartStop, type Trip } from '../records/trip';
import { getDistinctTexts } from '../textKey';
import type { PropertyMemory } from './propertyMemory';

export interface TourStop extends TripStop {
  /** False for a stop too short to end its trip. Its address is a label and not a property. */
  isTripEnd: boolean;
  memory: PropertyMemory | null;
}

export interface Tour {
  /** In time order. */
  trips: readonly Trip[];
  /** The end of each leg of `trips`. */
  stops: readonly TourStop[];
}

/** `memories` has the memory of the end of the trip at each index. */
export function createTour(
  trips: readonly Trip[],
  memories: readonly (PropertyMemory | null)[],
): Tour {
  const stops = trips.flatMap((trip, tripIndex) =>
    trip.legs.map((leg, legIndex): TourStop => {
      const isTripEnd = legIndex === trip.legs.length - 1;
      const memory = isTripEnd ? (memories[tripIndex] ?? null) : null;
      return { trip, stopIndex: legIndex + 1, stop: leg.end, isTripEnd, memory };
    }),
  );
  return { trips, stops };
}

/** A named location has a name already and takes no address. */
export function hasAddressInput({ stop }: TourStop): boolean {
  return stop.locationId === null;
}

function isAtTourStart({ trips }: Tour, { stop }: TourStop): boolean {
  return isSameStop(getStartStop(getItemAt(trips, 0)), stop);
}

function isFirstVisit(tour: Tour, index: number): boolean {
  const tourStop = getItemAt(tour.stops, index);
  return (
    !isAtTourStart(tour, tourStop) &&
    !tour.stops.slice(0, index).some(({ stop }) => isSameStop(stop, tourStop.stop))
  );
}

export function getInitialAddress(tour: Tour, index: number): string | null {
  const tourStop = getItemAt(tour.stops, index);
  if (!hasAddressInput(tourStop)) return null;
  const { trip, stop, isTripEnd, memory } = tourStop;
  // A tour usually starts and ends at the user's home or office, which is not a property.
  const isEndpoint = index === tour.stops.length - 1 || isAtTourStart(tour, tourStop);
  const label = isEndpoint ? null : stop.label;
  return isTripEnd ? (trip.propertyAddress ?? memory?.propertyAddress ?? label) : label;
}

/** Returns the first of `addresses` that was entered for the same spot as the stop at `index`. */
export function findSharedAddress(
  { stops }: Tour,
  index: number,
  addresses: readonly (string | null)[],
): string | null {
  const { stop } = getItemAt(stops, index);
  const sharedAddress = addresses.find(
    (address, otherIndex) => address && isSameStop(getItemAt(stops, otherIndex).stop, stop),
  );
  return sharedAddress ?? null;
}

/**
 * Returns the indexes of the stops that a pasted list fills, in order. A return to an earlier spot
 * is skipped, unless the list repeats an address or has more addresses than the tour has spots.
 */
export function listPasteIndexes(tour: Tour, pastedAddresses: readonly string[]): number[] {
  const inputIndexes = tour.stops.flatMap((tourStop, index) =>
    hasAddressInput(tourStop) ? index : [],
  );
  const firstVisitIndexes = inputIndexes.filter((index) => isFirstVisit(tour, index));
  const includesReturns =
    pastedAddresses.length > firstVisitIndexes.length ||
    pastedAddresses.length > getDistinctTexts(pastedAddresses).length;
  return includesReturns ? inputIndexes : firstVisitIndexes;
}
