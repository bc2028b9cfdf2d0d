import { getTextKey } from '../domain/textKey';

interface NameCount {
  /** The first spelling. */
  name: string;
  rowCount: number;
}

/** Returns the distinct `names` that match none of `knownNames`, the most frequent first. */
export function findNewNames(
  names: readonly (string | null)[],
  knownNames: readonly string[],
): NameCount[] {
  // Counting exact spellings first calls `getTextKey` once for each spelling, not for each row.
  const countsBySpelling = new Map<string, number>();
  for (const name of names) {
    if (name !== null) countsBySpelling.set(name, (countsBySpelling.get(name) ?? 0) + 1);
  }
  const countsByKey = new Map<string, NameCount>();
  for (const [name, rowCount] of countsBySpelling) {
    const count = countsByKey.get(getTextKey(name));
    if (count) count.rowCount += rowCount;
    else countsByKey.set(getTextKey(name), { name, rowCount });
  }
  for (const name of knownNames) countsByKey.delete(getTextKey(name));
  return [...countsByKey.values()].sort((first, second) => second.rowCount - first.rowCount);
}
