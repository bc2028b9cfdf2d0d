/** Returns `items.at(index)`, and throws where that would be undefined. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

/** Groups `items` by key in order of first occurrence. Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the `sort` value that puts a new item after all of `items`. */
export function getNextSort(items: readonly { sort: number }[]): number {
  return items.reduce((nextSort, item) => Math.max(nextSort, item.sort + 1), 0);
}
