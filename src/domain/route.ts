import { z } from 'zod';
import { idSchema } from './fieldSchemas';

/** The simplified path of one closed leg, for drawing. Distance is never computed from it. */
export const routeSchema = z.object({
  /** The id of the leg. */
  id: idSchema,
  /** `[lat, lng]` pairs. */
  points: z.array(z.tuple([z.number(), z.number()])),
});

export type Route = z.infer<typeof routeSchema>;
