import { getNextSort } from '../domain/arrays';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '../domain/limits';
import type { Purpose } from '../domain/purpose';
import { getTextKey } from '../domain/textKey';
import type { Trip } from '../domain/trip';
import { findNewNames } from './findNewNames';
import type { RowDetails } from './readRowDetails';

interface PurposePlan {
  newPurposes: Purpose[];
  /** How many trips have their purpose in their notes, under `OVERFLOW_PURPOSE_LABEL`. */
  overflowTripCount: number;
  getPurposeFields: (details: RowDetails) => Pick<Trip, 'purposeId' | 'notes'>;
}

/** A spreadsheet can word every trip's purpose differently, which would flood the picker. */
const MAX_NEW_PURPOSE_COUNT = 30;
export const OVERFLOW_PURPOSE_LABEL = 'See Notes';

/** Matches the purposes that `rows` name to `purposes`, and creates the rest. */
export function planPurposes(
  rows: readonly RowDetails[],
  purposes: readonly Purpose[],
  createId: () => string,
): PurposePlan {
  const knownLabels = purposes.map(({ label }) => label);
  const rareKeys = new Set(
    findNewNames(
      rows.map((row) => row.purposeLabel),
      knownLabels,
    )
      .slice(MAX_NEW_PURPOSE_COUNT)
      .map(getTextKey),
  );
  const isOverflow = ({ purposeLabel, notes, exportedTripId }: RowDetails) =>
    exportedTripId === null &&
    rareKeys.has(getTextKey(purposeLabel ?? '')) &&
    (notes?.length ?? 0) < MAX_NOTES_LENGTH - MAX_LABEL_LENGTH;
  const getLabel = (row: RowDetails) =>
    isOverflow(row) ? OVERFLOW_PURPOSE_LABEL : row.purposeLabel;

  const firstSort = getNextSort(purposes);
  const newPurposes = findNewNames(rows.map(getLabel), knownLabels).map((label, index) => ({
    id: createId(),
    label,
    builtIn: false,
    isArchived: false,
    sort: firstSort + index,
  }));
  const idsByKey = new Map(
    [...purposes, ...newPurposes].map(({ id, label }) => [getTextKey(label), id]),
  );
  return {
    newPurposes,
    overflowTripCount: rows.filter(isOverflow).length,
    getPurposeFields: (row) => ({
      purposeId: idsByKey.get(getTextKey(getLabel(row) ?? '')) ?? null,
      notes: isOverflow(row) ? [row.purposeLabel, row.notes].join('\n').trim() : row.notes,
    }),
  };
}
