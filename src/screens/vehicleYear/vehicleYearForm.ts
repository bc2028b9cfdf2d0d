import Big from 'big.js';
import type { z } from 'zod';
import { createDecimalField, createOptionalField } from '../../domain/forms/formFields';
import { formatInteger } from '../../domain/numbers/formatNumber';
import { getVehicleYear, type Vehicle, vehicleYearSchema } from '../../domain/records/vehicle';

const MAX_ODOMETER_MILES = 999_999;

const odometerField = createOptionalField(
  createDecimalField('Enter the reading, like 41,200.', (miles) =>
    miles.lt(0) || miles.gt(MAX_ODOMETER_MILES)
      ? `Enter 0 to ${formatInteger(MAX_ODOMETER_MILES)} miles.`
      : null,
  ),
);

export const vehicleYearFormSchema = vehicleYearSchema
  .extend({ startOdometerMiles: odometerField, endOdometerMiles: odometerField })
  .refine(
    ({ startOdometerMiles: start, endOdometerMiles: end }) =>
      start === null || end === null || new Big(end).gte(start),
    {
      path: ['endOdometerMiles'],
      error: 'This can’t be less than the reading at the start of the year.',
    },
  );

export function getInitialValues(
  vehicle: Vehicle,
  year: number,
): z.input<typeof vehicleYearFormSchema> {
  const vehicleYear = getVehicleYear(vehicle, year);
  return {
    ...vehicleYear,
    startOdometerMiles: vehicleYear.startOdometerMiles ?? '',
    endOdometerMiles: vehicleYear.endOdometerMiles ?? '',
  };
}
