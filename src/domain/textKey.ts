import { getItemAt, groupItems } from './arrays';

/** Returns a key that is equal for names that differ only in letter case or spacing. */
export function getTextKey(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Omits nulls, and keeps the first spelling of each text key. */
export function getDistinctTexts(texts: readonly (string | null)[]): string[] {
  const presentTexts = texts.filter((text) => text !== null);
  return [...groupItems(presentTexts, getTextKey).values()].map((group) => getItemAt(group, 0));
}
