import { z } from 'zod';
import { MAX_LABEL_LENGTH, MAX_LOCATION_NAME_LENGTH } from '../limits';
import { findNearest, type Position } from '../places/geo';
import { idSchema, positionSchema } from './fieldSchemas';

export const MIN_RADIUS_METERS = 50;
export const MAX_RADIUS_METERS = 500;
export const DEFAULT_RADIUS_METERS = 150;

export const namedLocationSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MAX_LOCATION_NAME_LENGTH),
  /** Empty for a location that was saved from a position alone. */
  address: z.string().trim().max(MAX_LABEL_LENGTH),
  position: positionSchema,
  radiusMeters: z.int().min(MIN_RADIUS_METERS).max(MAX_RADIUS_METERS),
  defaultStatus: z.enum(['business', 'personal']).nullable(),
  defaultPurposeId: idSchema.nullable(),
  /** A direct trip between `home` and `office` is a commute. */
  role: z.enum(['home', 'office']).nullable(),
});

export type NamedLocation = z.infer<typeof namedLocationSchema>;

/** Returns the location whose circle contains `position`; among several, the nearest center. */
export function findNamedLocation(
  locations: readonly NamedLocation[],
  position: Position,
): NamedLocation | null {
  return findNearest(locations, position, (location) => location.radiusMeters);
}
