import { normalizeKeyword } from './cellText';
import { COLUMN_DEFINITIONS, type ColumnDefinition } from './columnNames';

const MAX_NAME_LENGTH = 60;
const UNIT_SUFFIX_PATTERN =
  /^(.*(?:distance|odometer).*?) ?(?:in )?(?:mi|miles|kms?|kilomet(?:er|re)s)$/;
const YES_NO_SUFFIX_PATTERN = / (y n|yes no)$/;

function buildNameKey(name: string): string {
  return normalizeKeyword(name)
    .replace(UNIT_SUFFIX_PATTERN, '$1')
    .replace(YES_NO_SUFFIX_PATTERN, '')
    .replaceAll(' ', '');
}

const KNOWN_KEYS = new Set(
  Object.values<ColumnDefinition>(COLUMN_DEFINITIONS)
    .flatMap(({ names, ambiguous }) => [...names, ...(ambiguous?.names ?? [])])
    .map(buildNameKey),
);

/**
 * Removes case, spaces, punctuation and a trailing unit from `name`. It also removes a note in
 * brackets, unless the note is part of a known name, as in `Mileage (start)`.
 */
export function normalizeColumnName(name: string): string {
  const text = name.slice(0, MAX_NAME_LENGTH).normalize('NFKC');
  const key = buildNameKey(text);
  return KNOWN_KEYS.has(key) ? key : buildNameKey(text.replace(/[([].*/s, ''));
}

export function isColumnName(cell: string): boolean {
  return KNOWN_KEYS.has(normalizeColumnName(cell));
}
