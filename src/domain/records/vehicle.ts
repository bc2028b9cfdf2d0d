import { z } from 'zod';
import { decimalSchema, idSchema, labelSchema, localDateSchema } from './fieldSchemas';

/** One tax year's odometer readings and Schedule C Part IV answers. Null is unanswered. */
export const vehicleYearSchema = z.object({
  year: z.int(),
  startOdometerMiles: decimalSchema.nullable(),
  endOdometerMiles: decimalSchema.nullable(),
  /** Line 45. */
  isAvailableOffDuty: z.boolean().nullable(),
  /** Line 46. */
  hasOtherVehicle: z.boolean().nullable(),
  /** Line 47a. */
  hasEvidence: z.boolean().nullable(),
  /** Line 47b. */
  isEvidenceWritten: z.boolean().nullable(),
});

export const vehicleSchema = z.object({
  id: idSchema,
  name: labelSchema,
  /** Line 43. */
  placedInServiceDate: localDateSchema.nullable(),
  isArchived: z.boolean(),
  /** Creation order. The vehicle with the lowest value has the trips whose `vehicleId` is null. */
  sort: z.int(),
  years: z.array(vehicleYearSchema),
});

export type VehicleYear = z.infer<typeof vehicleYearSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;

const EMPTY_YEAR_FIELDS: Omit<VehicleYear, 'year'> = {
  startOdometerMiles: null,
  endOdometerMiles: null,
  isAvailableOffDuty: null,
  hasOtherVehicle: null,
  hasEvidence: null,
  isEvidenceWritten: null,
};

/** One year's end reading is the next year's start reading, so each defaults to the other. */
export function getVehicleYear(vehicle: Vehicle, year: number): VehicleYear {
  const storedYear = getStoredYear(vehicle, year);
  return {
    ...storedYear,
    startOdometerMiles:
      storedYear.startOdometerMiles ?? getStoredYear(vehicle, year - 1).endOdometerMiles,
    endOdometerMiles:
      storedYear.endOdometerMiles ?? getStoredYear(vehicle, year + 1).startOdometerMiles,
  };
}

function getStoredYear({ years }: Vehicle, year: number): VehicleYear {
  return years.find((vehicleYear) => vehicleYear.year === year) ?? { year, ...EMPTY_YEAR_FIELDS };
}

/**
 * Returns the vehicle of a trip with `vehicleId`, or null if `vehicles` is empty. The first of
 * `vehicles`, which must be in `sort` order, has every trip that names no existing vehicle.
 */
export function resolveVehicle(
  vehicles: readonly Vehicle[],
  vehicleId: string | null,
): Vehicle | null {
  return vehicles.find((vehicle) => vehicle.id === vehicleId) ?? vehicles[0] ?? null;
}
