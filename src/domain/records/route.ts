import { z } from 'zod';
import { idSchema } from './fieldSchemas';

function isCoordinatePair(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
}

/** The simplified path of one closed leg, for drawing. Distance is never computed from it. */
export const routeSchema = z.object({
  /** The id of the leg. */
  id: idSchema,
  /** `[lat, lng]` pairs. A restore checks over a million, and `z.tuple` would copy each of them. */
  points: z.custom<[number, number][]>(
    (points) => Array.isArray(points) && points.every(isCoordinatePair),
    'points must be an array of [lat, lng] pairs',
  ),
});

export type Route = z.infer<typeof routeSchema>;
