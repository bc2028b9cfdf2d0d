/** Returns a key that is equal for names that differ only in letter case or spacing. */
export function getTextKey(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}
