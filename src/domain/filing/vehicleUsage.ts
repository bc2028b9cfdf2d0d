import Big from 'big.js';
import { groupItems } from '../arrays';
import { sumTripAmounts, type TripTotals, type TripWithAmounts } from '../money/tripTotals';
import { sumDecimals } from '../numbers/decimal';
import { getVehicleYear, resolveVehicle, type Vehicle, type VehicleYear } from '../records/vehicle';

/** One vehicle's tax year, as Schedule C Part IV asks for it. */
export interface VehicleUsage {
  // Both are null if the user has entered no vehicle.
  vehicle: Vehicle | null;
  vehicleYear: VehicleYear | null;
  /** Of the vehicle's trips of every status. */
  totals: TripTotals;
  /** The end reading less the start reading. Null unless both are entered. */
  odometerMiles: Big | null;
  // Lines 44a, 44b and 44c, in whole miles that add up to the rounded `odometerMiles`.
  businessMiles: Big;
  commutingMiles: Big;
  otherMiles: Big;
  /** `log` if a reading is missing, or if `odometerMiles` is below business plus commute miles. */
  otherMilesSource: 'odometer' | 'log';
}

function computeOdometerMiles({ startOdometerMiles, endOdometerMiles }: VehicleYear): Big | null {
  if (startOdometerMiles === null || endOdometerMiles === null) return null;
  return new Big(endOdometerMiles).minus(startOdometerMiles);
}

export function sumMiles(rows: readonly TripWithAmounts[]): Big {
  return sumDecimals(rows.map(({ amounts }) => amounts.miles));
}

/** The key is null if `vehicles` is empty. */
export function groupRowsByVehicle(
  rows: readonly TripWithAmounts[],
  vehicles: readonly Vehicle[],
): Map<Vehicle | null, TripWithAmounts[]> {
  return groupItems(rows, ({ trip }) => resolveVehicle(vehicles, trip.vehicleId));
}

function computeUsage(
  vehicle: Vehicle | null,
  rows: readonly TripWithAmounts[],
  year: number,
): VehicleUsage {
  const totals = sumTripAmounts(rows);
  const vehicleYear = vehicle && getVehicleYear(vehicle, year);
  const odometerMiles = vehicleYear && computeOdometerMiles(vehicleYear);
  const businessMiles = totals.businessMiles.round();
  const commutingMiles = totals.commuteMiles.round();
  const usage = { vehicle, vehicleYear, totals, odometerMiles, businessMiles, commutingMiles };
  if (!odometerMiles?.gte(totals.businessMiles.plus(totals.commuteMiles))) {
    const personalRows = rows.filter(({ trip }) => trip.status === 'personal' && !trip.isCommute);
    return { ...usage, otherMiles: sumMiles(personalRows).round(), otherMilesSource: 'log' };
  }
  const nonBusinessMiles = odometerMiles.round().minus(businessMiles);
  // If lines 44a and 44b both round up, their sum can exceed `odometerMiles` by 1.
  const cappedCommutingMiles = commutingMiles.gt(nonBusinessMiles)
    ? nonBusinessMiles
    : commutingMiles;
  return {
    ...usage,
    commutingMiles: cappedCommutingMiles,
    otherMiles: nonBusinessMiles.minus(cappedCommutingMiles),
    otherMilesSource: 'odometer',
  };
}

/** Returns the usage of each vehicle that has one of `yearRows`, in the order of `vehicles`. */
export function computeVehicleUsages(
  yearRows: readonly TripWithAmounts[],
  vehicles: readonly Vehicle[],
  year: number,
): VehicleUsage[] {
  const groups = groupRowsByVehicle(yearRows, vehicles);
  return [...vehicles, null].flatMap((vehicle) => {
    const rows = groups.get(vehicle);
    return rows ? [computeUsage(vehicle, rows, year)] : [];
  });
}
