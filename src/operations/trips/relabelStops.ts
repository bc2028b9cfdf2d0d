import type { Core } from '../../app/Core';
import { getItemAt } from '../../domain/arrays';
import { relabelLegs, type StopRelabeling } from '../../domain/places/relabelStop';
import type { Trip } from '../../domain/records/trip';
import type { TripEdit } from '../../domain/trips/applyUserEdit';
import { editTrips } from './editTrips';
import { findSurroundingTrips } from './findSurroundingTrips';

/**
 * Remembers each label for its spot. Then, in one write, applies the labels to `trips`, which are
 * of one day, and to their neighbors at the same spots, and applies `getEdit` to `trips`.
 */
export async function relabelStops(
  core: Core,
  trips: readonly Trip[],
  relabelings: readonly StopRelabeling[],
  getEdit: (trip: Trip) => TripEdit = () => ({}),
): Promise<void> {
  // The spots come first, so that a retry after a failed write still has labels to apply.
  for (const { stop, label } of relabelings) {
    if (stop.position) await core.database.spotLabels.saveLabel(stop.position, label);
  }
  const tripIds = trips.map((trip) => trip.id);
  const neighborIds = (await findSurroundingTrips(core, getItemAt(trips, 0).localDate))
    .filter((trip) => !tripIds.includes(trip.id) && relabelLegs(trip, relabelings) !== null)
    .map((trip) => trip.id);
  await editTrips(core, [...tripIds, ...neighborIds], (trip) => ({
    ...(tripIds.includes(trip.id) && getEdit(trip)),
    legs: relabelLegs(trip, relabelings) ?? trip.legs,
  }));
}
