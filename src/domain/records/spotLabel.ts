import { z } from 'zod';
import { idSchema, labelSchema, positionSchema } from './fieldSchemas';

/** The label that the user gave a stop. Later stops at the same spot receive it. */
export const spotLabelSchema = z.object({
  id: idSchema,
  position: positionSchema,
  label: labelSchema,
});

export type SpotLabel = z.infer<typeof spotLabelSchema>;
