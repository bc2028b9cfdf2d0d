import { z } from 'zod';
import { idSchema, labelSchema, positionSchema } from './fieldSchemas';

const UNKNOWN_PLACE_LABEL = 'Unknown place';

/** One end of a leg. */
export const stopSchema = z.object({
  /** Null until a named location, the user or the geocoder names the stop. */
  label: labelSchema.nullable(),
  /** Null for a stop that was typed or imported as text. */
  position: positionSchema.nullable(),
  /** The named location that contained the stop. It may have been deleted since. */
  locationId: idSchema.nullable(),
  /** `Frisco, TX`, from the bundled table. */
  nearestTown: labelSchema.nullable(),
});

export type Stop = z.infer<typeof stopSchema>;

export function createStop(fields: Partial<Stop>): Stop {
  return { label: null, position: null, locationId: null, nearestTown: null, ...fields };
}

export function getStopLabel(stop: Stop): string {
  return stop.label ?? UNKNOWN_PLACE_LABEL;
}

/** Returns `Near Frisco, TX` for a stop with no label and a known town, and null otherwise. */
export function getNearestTownLabel(stop: Stop): string | null {
  return stop.label === null && stop.nearestTown !== null ? `Near ${stop.nearestTown}` : null;
}

/** Returns the label for a PDF or CSV, where the nearest town replaces `Unknown place`. */
export function getExportLabel(stop: Stop): string {
  return getNearestTownLabel(stop) ?? getStopLabel(stop);
}
