import { groupItems } from '../../src/domain/arrays';
import { type DateRange, getYear } from '../../src/domain/dates/localDate';
import { sumDecimals } from '../../src/domain/numbers/decimal';
import type { Trip } from '../../src/domain/records/trip';
import type { Vehicle, VehicleYear } from '../../src/domain/records/vehicle';

export const SEDAN_ID = 'sedan';
export const PICKUP_ID = 'pickup';

const INITIAL_ODOMETER_MILES = 18_240;
/** Odometer miles for each logged mile. */
const ODOMETER_RATIO = 1.2;

function buildVehicleYears(trips: readonly Trip[], range: DateRange): VehicleYear[] {
  let odometerMiles = INITIAL_ODOMETER_MILES;
  const tripsByYear = groupItems(trips, (trip) => getYear(trip.localDate));
  return [...tripsByYear].map(([year, yearTrips]) => {
    const startOdometerMiles = String(odometerMiles);
    const loggedMiles = sumDecimals(yearTrips.map((trip) => trip.distanceMiles)).toNumber();
    odometerMiles += Math.ceil(loggedMiles * ODOMETER_RATIO);
    return {
      year,
      startOdometerMiles,
      endOdometerMiles: range.endDate >= `${year}-12-31` ? String(odometerMiles) : null,
      isAvailableOffDuty: true,
      hasOtherVehicle: true,
      hasEvidence: true,
      isEvidenceWritten: true,
    };
  });
}

/** Returns two cars whose odometer readings agree with `trips`, which must be oldest first. */
export function buildSampleVehicles(trips: readonly Trip[], range: DateRange): Vehicle[] {
  return [
    { id: SEDAN_ID, name: 'Sedan' },
    { id: PICKUP_ID, name: 'Pickup' },
  ].map(({ id, name }, sort) => ({
    id,
    name,
    sort,
    placedInServiceDate: `${getYear(range.startDate) - 1 - sort}-03-04`,
    isArchived: false,
    years: buildVehicleYears(
      trips.filter((trip) => trip.vehicleId === id),
      range,
    ),
  }));
}
