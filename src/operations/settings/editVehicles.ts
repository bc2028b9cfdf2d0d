import type { Core } from '../../app/Core';
import { getNextSort } from '../../domain/arrays';
import { resolveVehicle, type Vehicle, type VehicleYear } from '../../domain/records/vehicle';
import { UserError } from '../../domain/UserError';

/** Returns an unsaved vehicle with no name. */
export function createVehicle({ services, settingsStore }: Core): Vehicle {
  return {
    id: services.crypto.createUuid(),
    name: '',
    placedInServiceDate: null,
    isArchived: false,
    sort: getNextSort(settingsStore.vehicles),
    years: [],
  };
}

/** Returns the vehicle that new trips get, or null if there are no vehicles. */
export function getDefaultVehicle({ settingsStore }: Core): Vehicle | null {
  return resolveVehicle(settingsStore.vehicles, settingsStore.settings.defaultVehicleId);
}

/** Stores `vehicle`. The only active vehicle becomes the default, whatever `becomesDefault` is. */
export async function saveVehicle(
  core: Core,
  vehicle: Vehicle,
  becomesDefault = false,
): Promise<void> {
  await core.database.vehicles.saveItems([vehicle]);
  const isOnlyActiveVehicle = !vehicle.isArchived && !findOtherActiveVehicle(core, vehicle);
  if (becomesDefault || isOnlyActiveVehicle) {
    await core.database.settings.updateSettings({ defaultVehicleId: vehicle.id });
  }
}

export async function saveVehicleYear(
  core: Core,
  vehicle: Vehicle,
  vehicleYear: VehicleYear,
): Promise<void> {
  const otherYears = vehicle.years.filter(({ year }) => year !== vehicleYear.year);
  await core.database.vehicles.saveItems([{ ...vehicle, years: [...otherYears, vehicleYear] }]);
}

async function hasVehicleTrips(
  { database, settingsStore }: Core,
  vehicle: Vehicle,
): Promise<boolean> {
  if (await database.trips.hasTripWith({ vehicleId: vehicle.id })) return true;
  const isFirstVehicle = resolveVehicle(settingsStore.vehicles, null)?.id === vehicle.id;
  return isFirstVehicle && database.trips.hasTripWith({ vehicleId: null });
}

/** A vehicle with trips is archived. Rejects if new trips would go to an archived vehicle. */
export async function selectRemovalMethod(
  core: Core,
  vehicle: Vehicle,
): Promise<'archive' | 'delete'> {
  const hasTrips = await hasVehicleTrips(core, vehicle);
  const leavesNoVehicles = !hasTrips && core.settingsStore.vehicles.length === 1;
  if (!leavesNoVehicles && !findOtherActiveVehicle(core, vehicle)) {
    throw new UserError(`New trips go to ${vehicle.name}. Add the vehicle you drive now first.`);
  }
  return hasTrips ? 'archive' : 'delete';
}

export async function removeVehicle(core: Core, vehicle: Vehicle): Promise<void> {
  const { settings, vehicles } = core.database;
  const method = await selectRemovalMethod(core, vehicle);
  if (getDefaultVehicle(core)?.id === vehicle.id) {
    await settings.updateSettings({
      defaultVehicleId: findOtherActiveVehicle(core, vehicle)?.id ?? null,
    });
  }
  if (method === 'archive') await vehicles.saveItems([{ ...vehicle, isArchived: true }]);
  else await vehicles.deleteItems([vehicle.id]);
}

function findOtherActiveVehicle({ settingsStore }: Core, { id }: Vehicle): Vehicle | undefined {
  return settingsStore.vehicles.find((vehicle) => vehicle.id !== id && !vehicle.isArchived);
}
