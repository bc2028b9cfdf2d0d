const PLACEHOLDER_PATTERN = /^(\$?\s*[-–—]*|n\/?a|none|null)$/i;

const HTML_ENTITIES = new Map([
  ['&amp;', '&'],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&quot;', '"'],
  ['&#39;', "'"],
  ['&#x27;', "'"],
]);

/** Reduces a column name or keyword to lowercase words: `START_DATE*` gives `start date`. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** True for a blank cell and for what people type to mean no value, such as `-` or `n/a`. */
export function isPlaceholderCell(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Reverses the HTML escaping that Everlance applies to text. */
export function decodeHtmlEntities(cell: string): string {
  return cell.replace(/&#?\w{2,4};/g, (entity) => HTML_ENTITIES.get(entity) ?? entity);
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}
