import { getItemAt, groupItems } from './arrays';

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/**
 * Returns a key that is equal for names that differ only in letter case, spacing or apostrophe.
 * The iOS keyboard types a curly apostrophe, while Android and imported files have a straight one.
 */
export function getTextKey(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

/** Omits nulls, and keeps the first spelling of each text key. */
export function getDistinctTexts(texts: readonly (string | null)[]): string[] {
  const presentTexts = texts.filter((text) => text !== null);
  return [...groupItems(presentTexts, getTextKey).values()].map((group) => getItemAt(group, 0));
}
