import type { Core } from '../../src/app/Core';
import type { NamedLocation } from '../../src/domain/records/namedLocation';
import type { Purpose } from '../../src/domain/records/purpose';
import type { RatePeriod } from '../../src/domain/records/ratePeriod';
import type { Route } from '../../src/domain/records/route';
import type { Settings } from '../../src/domain/records/settings';
import type { Trip } from '../../src/domain/records/trip';
import type { Vehicle } from '../../src/domain/records/vehicle';
import { updateSettings } from '../../src/operations/settings/updateSettings';

export interface SampleData {
  trips: Trip[];
  routes: Route[];
  namedLocations: NamedLocation[];
  vehicles: Vehicle[];
  purposes: Purpose[];
  ratePeriods: RatePeriod[];
  settings: Partial<Settings>;
}

export async function storeSampleData(core: Core, data: Partial<SampleData>): Promise<void> {
  const { database } = core;
  if (data.namedLocations) await database.namedLocations.saveItems(data.namedLocations);
  if (data.vehicles) await database.vehicles.saveItems(data.vehicles);
  if (data.purposes) await database.purposes.saveItems(data.purposes);
  if (data.ratePeriods) await database.ratePeriods.saveItems(data.ratePeriods);
  if (data.routes) await database.routes.saveRoutes(data.routes);
  if (data.trips) await database.trips.insertTrips(data.trips);
  if (data.settings) await updateSettings(core, data.settings);
}
