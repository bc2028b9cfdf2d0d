import { getItemAt, groupItems } from '../domain/arrays';
import { getTextKey } from '../domain/textKey';

/** Returns the distinct `names` that match none of `knownNames`, the most frequent first. */
export function findNewNames(
  names: readonly (string | null)[],
  knownNames: readonly string[],
): string[] {
  const groups = groupItems(
    names.filter((name) => name !== null),
    getTextKey,
  );
  for (const name of knownNames) groups.delete(getTextKey(name));
  return [...groups.values()]
    .sort((first, second) => second.length - first.length)
    .map((group) => getItemAt(group, 0));
}
