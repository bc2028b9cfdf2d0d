import { findNamedLocation, type NamedLocation } from '../records/namedLocation';
import type { Stop } from '../records/stop';
import type { Trip } from '../records/trip';

export interface LocationChange {
  /** The location that was added or edited. */
  location: NamedLocation;
  /** Its name before the edit, or null if it is new. */
  previousName: string | null;
  /** All locations, `location` included. */
  locations: readonly NamedLocation[];
}

/**
 * Gives the location's name to the stops inside it that are unnamed, or show its address or previous
 * name. Any other label is the user's and is kept. Returns `trip` itself if no stop changes.
 */
export function applyNamedLocation(trip: Trip, change: LocationChange): Trip {
  const isAffected = trip.legs.some(
    (leg) => isRenamed(leg.start, change) || isRenamed(leg.end, change),
  );
  if (!isAffected) return trip;
  const legs = trip.legs.map((leg) => ({
    ...leg,
    start: renameStop(leg.start, change),
    end: renameStop(leg.end, change),
  }));
  return { ...trip, legs };
}

function isRenamed(
  { label, position }: Stop,
  { location, previousName, locations }: LocationChange,
): boolean {
  const isReplaceable = label === null || label === location.address || label === previousName;
  return (
    isReplaceable &&
    label !== location.name &&
    position !== null &&
    findNamedLocation(locations, position)?.id === location.id
  );
}

function renameStop(stop: Stop, change: LocationChange): Stop {
  const { id, name } = change.location;
  return isRenamed(stop, change) ? { ...stop, label: name, locationId: id } : stop;
}
