const SHOWN_NAME_COUNT = 2;

/** Returns `Home, Office and 4 more`, or undefined if `items` is empty. */
export function formatNameList(items: readonly { name: string }[]): string | undefined {
  if (items.length === 0) return undefined;
  const shownNames = items
    .slice(0, SHOWN_NAME_COUNT)
    .map((item) => item.name)
    .join(', ');
  const hiddenCount = items.length - SHOWN_NAME_COUNT;
  return hiddenCount > 0 ? `${shownNames} and ${hiddenCount} more` : shownNames;
}
