import { z } from 'zod';
import { idSchema, labelSchema } from './fieldSchemas';

export const purposeSchema = z.object({
  id: idSchema,
  label: labelSchema,
  builtIn: z.boolean(),
  /** True if the user deleted the purpose while trips had it. Pickers no longer offer it. */
  isArchived: z.boolean(),
  sort: z.int(),
});

export type Purpose = z.infer<typeof purposeSchema>;

export const SHOWING_PURPOSE_ID = 'showing';
export const SECOND_SHOWING_PURPOSE_ID = 'second-showing';

export const BUILT_IN_PURPOSES: readonly Purpose[] = [
  { id: SHOWING_PURPOSE_ID, label: 'Showing' },
  { id: SECOND_SHOWING_PURPOSE_ID, label: 'Second Showing' },
  { id: 'inspection', label: 'Inspection' },
  { id: 'walk-through', label: 'Walk Through' },
  { id: 'listing-set-up', label: 'Listing Set Up' },
  { id: 'client-meeting', label: 'Client Meeting' },
  { id: 'property-preview', label: 'Property Preview' },
  { id: 'open-house', label: 'Open House' },
  { id: 'supply-run', label: 'Supply Run' },
  { id: 'office-meeting', label: 'Office Meeting' },
].map((purpose, sort) => ({ ...purpose, builtIn: true, isArchived: false, sort }));

const labelsByList = new WeakMap<readonly Purpose[], Map<string | null, string>>();

/** An import can add a purpose for each of its rows, so each list of `purposes` is indexed once. */
export function findPurposeLabel(purposes: readonly Purpose[], id: string | null): string | null {
  let labelsById = labelsByList.get(purposes);
  if (!labelsById) {
    labelsById = new Map(purposes.map((purpose) => [purpose.id, purpose.label]));
    labelsByList.set(purposes, labelsById);
  }
  return labelsById.get(id) ?? null;
}
