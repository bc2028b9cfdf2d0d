import type { Core } from '../app/Core';
import { suggestClassification } from '../domain/frequentRoutes';
import { SAME_SPOT_RADIUS_METERS } from '../domain/geo';
import { type Classification, getEndStop, type Trip } from '../domain/trip';

const MAX_ARRIVAL_COUNT = 100;

/** Resolves to the user's usual classification of `trip`'s route, or null if there is none. */
export async function findRouteSuggestion(
  { database, settingsStore }: Core,
  trip: Trip,
): Promise<Classification | null> {
  const { position, locationId } = getEndStop(trip);
  if (!position) return null;
  const location = settingsStore.namedLocations.find(({ id }) => id === locationId);
  const arrivals = await database.trips.findTripsEndingNear(
    location?.position ?? position,
    location?.radiusMeters ?? SAME_SPOT_RADIUS_METERS,
    MAX_ARRIVAL_COUNT,
  );
  return suggestClassification(trip, arrivals);
}
