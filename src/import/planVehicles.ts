import { getNextSort } from '../domain/arrays';
import { resolveVehicle, type Vehicle } from '../domain/records/vehicle';
import { getTextKey } from '../domain/textKey';
import { findNewNames } from './findNewNames';
import type { RowDetails } from './readRowDetails';

export interface VehiclePlan {
  /** The most used comes first, because on a phone with no vehicle it takes the existing trips. */
  newVehicles: Vehicle[];
  /** The vehicle of the trips that name none. Null unless there are several to choose from. */
  fallback: { vehicleName: string; tripCount: number } | null;
  getVehicleId: (details: RowDetails) => string | null;
}

/** Matches the vehicles that `rows` name to `vehicles`, and creates the rest. */
export function planVehicles(
  rows: readonly RowDetails[],
  vehicles: readonly Vehicle[],
  defaultVehicleId: string | null,
  createId: () => string,
): VehiclePlan {
  const names = rows.map((row) => row.vehicleName);
  const firstSort = getNextSort(vehicles);
  const newVehicles = findNewNames(
    names,
    vehicles.map(({ name }) => name),
  ).map(({ name }, index) => ({
    id: createId(),
    name,
    placedInServiceDate: null,
    isArchived: false,
    sort: firstSort + index,
    years: [],
  }));
  const allVehicles = [...vehicles, ...newVehicles];
  const idsByKey = new Map(allVehicles.map(({ id, name }) => [getTextKey(name), id]));
  const fallbackVehicle =
    allVehicles.length > 1 ? resolveVehicle(allVehicles, defaultVehicleId) : null;
  const tripCount = names.filter((name) => name === null).length;
  return {
    newVehicles,
    fallback:
      fallbackVehicle && tripCount > 0 ? { vehicleName: fallbackVehicle.name, tripCount } : null,
    getVehicleId: ({ vehicleName }) =>
      idsByKey.get(getTextKey(vehicleName ?? '')) ?? defaultVehicleId,
  };
}
