import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import {
  createDecimalField,
  createTextField,
  optionalLabelField,
} from '../../domain/forms/formFields';
import { MAX_LOCATION_NAME_LENGTH } from '../../domain/limits';
import type { Position } from '../../domain/places/geo';
import { positionSchema } from '../../domain/records/fieldSchemas';
import {
  DEFAULT_RADIUS_METERS,
  MAX_RADIUS_METERS,
  MIN_RADIUS_METERS,
  type NamedLocation,
  namedLocationSchema,
} from '../../domain/records/namedLocation';

const RADIUS_ERROR = `Enter a whole number from ${MIN_RADIUS_METERS} to ${MAX_RADIUS_METERS}.`;

export const locationFormSchema = namedLocationSchema
  .pick({ role: true, defaultStatus: true, defaultPurposeId: true })
  .extend({
    name: createTextField(MAX_LOCATION_NAME_LENGTH, 'Enter a name, like Home.'),
    address: optionalLabelField.transform((address) => address ?? ''),
    radiusMeters: createDecimalField(RADIUS_ERROR, (meters) =>
      namedLocationSchema.shape.radiusMeters.safeParse(meters.toNumber()).success
        ? null
        : RADIUS_ERROR,
    ).transform(Number),
    /** The phone's or a stop's position. While it is set, `address` is not geocoded. */
    pinnedPosition: positionSchema.nullable(),
  });

type LocationFormInput = z.input<typeof locationFormSchema>;
export type LocationFormOutput = z.output<typeof locationFormSchema>;
export type LocationForm = UseFormReturn<LocationFormInput, unknown, LocationFormOutput>;

export function getInitialValues(
  location: NamedLocation | undefined,
  prefill: { address: string; position: Position } | undefined,
): LocationFormInput {
  return {
    name: location?.name ?? '',
    address: location?.address ?? prefill?.address ?? '',
    radiusMeters: String(location?.radiusMeters ?? DEFAULT_RADIUS_METERS),
    pinnedPosition: prefill?.position ?? (location?.address === '' ? location.position : null),
    role: location?.role ?? null,
    defaultStatus: location?.defaultStatus ?? null,
    defaultPurposeId: location?.defaultPurposeId ?? null,
  };
}
