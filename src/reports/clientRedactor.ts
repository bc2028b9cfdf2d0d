import type { Report } from '../domain/report';

const REDACTION_TEXT = '[client]';
const MIN_NAME_PART_LENGTH = 3;
// CJK text has no spaces, so each of its characters is a word.
const WORD_PATTERN = /([\u3040-\ud7af]|(?:(?![\u3040-\ud7af])[\p{L}\p{M}\p{N}])+)/u;
/** A house number and its street, up to the first punctuation mark that could start a remark. */
const STREET_ADDRESS_PATTERN = /^\d+\s[^(/:–—-]*/;
/** Words that occur in client names such as `The Home Team` and identify nobody. */
const GENERIC_WORDS = new Set(['and', 'the', 'for', 'client', 'family', 'home', 'house', 'office']);

export interface ClientRedactor {
  /** Replaces each full client name in `text`. */
  redactText: (text: string) => string;
  /** Also replaces a first or last name alone (`Smith house`), except in a street address. */
  redactPlace: (text: string) => string;
}

function normalizeWord(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `tokens` alternates separators and words, so word `index` is token `2 * index + 1`. */
function tokenizeText(text: string): { tokens: string[]; words: string[] } {
  const tokens = text.split(WORD_PATTERN);
  return { tokens, words: tokens.filter((_, index) => index % 2 === 1).map(normalizeWord) };
}

/** Returns a function that replaces `phrases`, in time that does not grow with their number. */
function createPhraseRedactor(phrases: readonly string[][]): (text: string) => string {
  const phraseKeys = new Set(phrases.map((words) => words.join(' ')));
  const wordCounts = [...new Set(phrases.map((words) => words.length))];
  wordCounts.sort((first, second) => second - first);
  return (text) => {
    const { tokens, words } = tokenizeText(text);
    for (let index = 0; index < words.length; index += 1) {
      const matchLength = wordCounts.find(
        (wordCount) =>
          index + wordCount <= words.length &&
          phraseKeys.has(words.slice(index, index + wordCount).join(' ')),
      );
      if (!matchLength) continue;
      tokens.fill('', 2 * index + 1, 2 * (index + matchLength));
      tokens[2 * index + 1] = REDACTION_TEXT;
      index += matchLength - 1;
    }
    return tokens.join('');
  };
}

/** Returns a redactor of `clientNames`. It changes nothing if names are included. */
export function createClientRedactor({ criteria, clientNames }: Report): ClientRedactor {
  if (criteria.includesClientNames) {
    return { redactText: (text) => text, redactPlace: (text) => text };
  }
  const fullNames = clientNames.map((name) => tokenizeText(name).words);
  const nameParts = fullNames
    .flat()
    .filter((word) => word.length >= MIN_NAME_PART_LENGTH && !GENERIC_WORDS.has(word))
    .flatMap((word) => [[word], [`${word}s`]]);
  const redactText = createPhraseRedactor(fullNames);
  const redactNameParts = createPhraseRedactor(nameParts);
  return {
    redactText,
    redactPlace: (text) => {
      const redactedText = redactText(text);
      const address = STREET_ADDRESS_PATTERN.exec(redactedText)?.[0] ?? '';
      return address + redactNameParts(redactedText.slice(address.length));
    },
  };
}
