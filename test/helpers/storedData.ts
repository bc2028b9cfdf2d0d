export function readTrips(core) {
  return core.database.trips.findTrips({ order: 'oldestFirst' });
}

/** Returns the stored records in the form that `storeSampleData` takes. */
export async function readAllData(core) {
  const { database } = core;
  const trips = await readTrips(core);
  return {
    trips,
    routes: await database.routes.findByIds(trips.flatMap((trip) => trip.legs.map(({ id }) => id))),
    namedLocations: await database.namedLocations.findAll(),
    vehicles: await database.vehicles.findAll(),
    purposes: await database.purposes.findAll(),
    ratePeriods: await database.ratePeriods.findAll(),
    settings: await database.settings.getSettings(),
  };
}
