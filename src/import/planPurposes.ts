import { getNextSort } from '../domain/arrays';
import type { Purpose } from '../domain/records/purpose';
import { getTextKey } from '../domain/textKey';
import { findNewNames } from './findNewNames';
import type { RowDetails } from './readRowDetails';

interface PurposePlan {
  newPurposes: Purpose[];
  getPurposeId: (details: RowDetails) => string | null;
}

const MAX_LISTED_PURPOSE_COUNT = 30;

/**
 * Matches the purposes that `rows` name to `purposes`, and creates the rest. A spreadsheet can word
 * every trip's purpose differently. Past `MAX_LISTED_PURPOSE_COUNT`, all but the most repeated are
 * archived, so that reports print them and pickers do not list them.
 */
export function planPurposes(
  rows: readonly RowDetails[],
  purposes: readonly Purpose[],
  createId: () => string,
): PurposePlan {
  const newLabels = findNewNames(
    rows.map((row) => row.purposeLabel),
    purposes.map(({ label }) => label),
  );
  const minRowCount = newLabels.length > MAX_LISTED_PURPOSE_COUNT ? 2 : 1;
  const firstSort = getNextSort(purposes);
  const newPurposes = newLabels.map(({ name, rowCount }, index) => ({
    id: createId(),
    label: name,
    builtIn: false,
    isArchived: index >= MAX_LISTED_PURPOSE_COUNT || rowCount < minRowCount,
    sort: firstSort + index,
  }));
  const idsByKey = new Map(
    [...purposes, ...newPurposes].map(({ id, label }) => [getTextKey(label), id]),
  );
  return {
    newPurposes,
    getPurposeId: ({ purposeLabel }) => idsByKey.get(getTextKey(purposeLabel ?? '')) ?? null,
  };
}
