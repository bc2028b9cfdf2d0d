// Schemas of stored values. `formFields.ts` converts typed text to these.
import { z } from 'zod';
import { MAX_LABEL_LENGTH } from '../limits';

export const idSchema = z.string().min(1).max(100);

/** A UTC instant with milliseconds, so that string order equals time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const localDateSchema = z.iso.date();

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Miles, dollars or cents per mile: not negative, with at most two decimal places. */
export const decimalSchema = z.string().regex(/^\d+(\.\d{1,2})?$/, { abort: true });

export const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
