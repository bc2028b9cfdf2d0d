import { z } from 'zod';
import { workHoursSchema } from '../../domain/records/settings';

export const workHoursFormSchema = z.object({
  workHours: z.array(
    workHoursSchema.refine(
      (day) => !day.enabled || day.start !== day.end,
      'The start and end can’t be the same time.',
    ),
  ),
});

export type WorkHoursFormValues = z.infer<typeof workHoursFormSchema>;
