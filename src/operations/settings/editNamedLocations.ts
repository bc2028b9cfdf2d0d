import type { Core } from '../../app/Core';
import { shiftLocalDate } from '../../domain/dates/localDate';
import { applyNamedLocation } from '../../domain/places/applyNamedLocation';
import type { NamedLocation } from '../../domain/records/namedLocation';
import { getToday } from '../currentTime';

const RELABELED_DAY_COUNT = 365;

/** Stores `location`, and gives its name to the stops of the last 12 months that are inside it. */
export async function saveNamedLocation(core: Core, location: NamedLocation): Promise<void> {
  const { database, services, settingsStore } = core;
  const previousName =
    settingsStore.namedLocations.find(({ id }) => id === location.id)?.name ?? null;
  await database.namedLocations.saveItems([location]);

  const change = { location, previousName, locations: settingsStore.namedLocations };
  const endDate = getToday(services.clock);
  const range = { startDate: shiftLocalDate(endDate, -RELABELED_DAY_COUNT), endDate };
  const recentTrips = await database.trips.findTrips({ range, order: 'newestFirst' });
  await database.trips.replaceTrips(
    recentTrips.filter((trip) => applyNamedLocation(trip, change) !== trip).map((trip) => trip.id),
    (trips) => trips.map((trip) => applyNamedLocation(trip, change)),
  );
}

/** Deletes the location. Its trips keep their labels. */
export async function deleteNamedLocation({ database }: Core, locationId: string): Promise<void> {
  await database.namedLocations.deleteItems([locationId]);
  await database.purgeDeletedRecords();
}
