import type { Core } from '../app/Core';
import type { Position } from '../domain/places/geo';
import { findNearestTown } from '../domain/places/nearestTown';
import { findNamedLocation } from '../domain/records/namedLocation';
import type { Stop } from '../domain/records/stop';

/**
 * Returns the stop at `position`, labelled with its named location, or else with the label that the
 * user gave the same spot. It never calls the geocoder.
 */
export async function resolveStop(
  { database, settingsStore }: Pick<Core, 'database' | 'settingsStore'>,
  position: Position,
): Promise<Stop> {
  const location = findNamedLocation(settingsStore.namedLocations, position);
  return {
    label: location?.name ?? (await database.spotLabels.findLabel(position)),
    position,
    locationId: location?.id ?? null,
    nearestTown: findNearestTown(position),
  };
}
