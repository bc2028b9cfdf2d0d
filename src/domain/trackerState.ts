import { z } from 'zod';
import { idSchema } from './fieldSchemas';

export const trackerStateSchema = z.object({
  phase: z.enum(['idle', 'armed', 'driving', 'stopped']),
});

export const pointChunkSchema = z.object({
  legId: idSchema,
  chunkIndex: z.int().min(0),
});

export type TrackerState = z.infer<typeof trackerStateSchema>;
export type PointChunk = z.infer<typeof pointChunkSchema>;
