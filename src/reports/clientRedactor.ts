import { foldText } from '../domain/textKey';

const REDACTION_TEXT = '[client]';
const ADJACENT_REDACTIONS_PATTERN = /\[client\](\s*\[client\])+/g;

/** CJK text has no spaces, so each of its characters is a word. */
const WORD_PATTERN = /[\u3040-\ud7af]|[\p{L}\p{M}]+/gu;
/** Initials, and words of client names such as `The Home Team` that identify nobody. */
const GENERIC_WORD_PATTERN = /^([a-z]|and|at|client|family|for|home|house|of|office|the)$/;

const STREET_TYPES =
  'avenue|ave|bend|boulevard|blvd|circle|cir|court|ct|cove|drive|dr|highway|hwy|lane|ln|loop|parkway|pkwy|place|pl|road|rd|street|st|terrace|trail|trl|way';
/** `72 Birch Lane`. */
const STREET = String.raw`\d+ (?:[\w.'’]+ ){1,4}?(?:${STREET_TYPES})\b`;
/** `, Frisco, TX`, before a ZIP code or at the end of the text. */
const CITY_AND_STATE = String.raw`\.?,[a-z. ]+, [a-z]{2}(?= \d{5}|$)`;
const ADDRESS_PATTERN = new RegExp(`(${STREET}(?:${CITY_AND_STATE})?)`, 'i');

/**
 * Returns a function that replaces each word of `clientNames`, and its plural, with `[client]`.
 * It keeps street addresses, because many streets and towns have a person's name.
 */
export function createClientRedactor(clientNames: readonly string[]): (text: string) => string {
  const nameWords = new Set(
    clientNames
      .flatMap((name) => name.match(WORD_PATTERN) ?? [])
      .map(foldText)
      .filter((word) => !GENERIC_WORD_PATTERN.test(word))
      .flatMap((word) => [word, `${word}s`, `${word}es`]),
  );

  function redactWords(text: string): string {
    return text
      .replace(WORD_PATTERN, (word) => (nameWords.has(foldText(word)) ? REDACTION_TEXT : word))
      .replace(ADJACENT_REDACTIONS_PATTERN, REDACTION_TEXT);
  }

  // `split` puts the captured addresses at the odd indexes.
  return (text) =>
    text
      .split(ADDRESS_PATTERN)
      .map((part, index) => (index % 2 === 1 ? part : redactWords(part)))
      .join('');
}
