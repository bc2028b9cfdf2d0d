import { normalizeKeyword } from './cellText';

/** A trip's classification, with a commute as its own kind of personal trip. */
export type Category = 'business' | 'personal' | 'commute' | 'unclassified';

const CATEGORIES_BY_KEYWORD = new Map<string, Category>([
  ['business', 'business'],
  ['b', 'business'],
  ['bus', 'business'],
  ['biz', 'business'],
  ['work', 'business'],
  ['personal', 'personal'],
  ['p', 'personal'],
  ['pers', 'personal'],
  ['private', 'personal'],
  ['personal other', 'personal'],
  ['commute', 'commute'],
  ['commuting', 'commute'],
  ['unclassified', 'unclassified'],
  ['uncategorized', 'unclassified'],
  ['unreviewed', 'unclassified'],
]);

/** Medical, charity and moving miles have their own IRS rates, and are not on Schedule C. */
const PERSONAL_PURPOSE_PATTERN = /^(medical|charity|moving|personal (?!property|showing|tour).*)$/;
const BUSINESS_PURPOSE_PATTERN = /^business (?!.*personal)/;

/** True if `cell` names a category and says nothing more, unlike `Medical` or `Business errand`. */
export function isCategoryKeyword(cell: string): boolean {
  return CATEGORIES_BY_KEYWORD.has(normalizeKeyword(cell));
}

export function parseCategoryCell(cell: string): Category | null {
  const keyword = normalizeKeyword(cell);
  if (PERSONAL_PURPOSE_PATTERN.test(keyword)) return 'personal';
  if (BUSINESS_PURPOSE_PATTERN.test(keyword)) return 'business';
  return CATEGORIES_BY_KEYWORD.get(keyword) ?? null;
}

export function parseRoundTripCell(cell: string): boolean | null {
  const keyword = normalizeKeyword(cell).replaceAll(' ', '');
  if (['rt', 'roundtrip'].includes(keyword)) return true;
  return ['ow', 'oneway'].includes(keyword) ? false : parseBooleanCell(cell);
}

export function parseBooleanCell(cell: string): boolean | null {
  const keyword = normalizeKeyword(cell);
  if (['yes', 'y', 'true', 'x', '1'].includes(keyword)) return true;
  return ['no', 'n', 'false', '0'].includes(keyword) ? false : null;
}
