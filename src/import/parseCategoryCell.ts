import { normalizeKeyword } from './cellText';

/** A trip's classification, with a commute as its own kind of personal trip. */
export type Category = 'business' | 'personal' | 'commute' | 'unclassified';

const CATEGORIES_BY_KEYWORD = new Map<string, Category>([
  ['business', 'business'],
  ['b', 'business'],
  ['work', 'business'],
  ['personal', 'personal'],
  ['p', 'personal'],
  ['private', 'personal'],
  ['personal other', 'personal'],
  // These three have their own IRS rates, and none is a Schedule C deduction.
  ['medical', 'personal'],
  ['charity', 'personal'],
  ['moving', 'personal'],
  ['commute', 'commute'],
  ['commuting', 'commute'],
  ['unclassified', 'unclassified'],
  ['uncategorized', 'unclassified'],
  ['unreviewed', 'unclassified'],
]);

export function parseCategoryCell(cell: string): Category | null {
  return CATEGORIES_BY_KEYWORD.get(normalizeKeyword(cell)) ?? null;
}

export function parseBooleanCell(cell: string): boolean | null {
  const keyword = normalizeKeyword(cell);
  if (['yes', 'y', 'true', 'x'].includes(keyword)) return true;
  return ['no', 'n', 'false'].includes(keyword) ? false : null;
}
