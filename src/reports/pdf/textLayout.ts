// The printer's font is unknown, so the stylesheet scales it until its digits are as wide as
// Helvetica's. Each width here is an upper bound for the common sans-serif fonts at that scale.

const WIDTH_CLASSES: readonly [characters: string, widthEm: number][] = [
  [" ',.:;Iijl|’·", 0.31],
  ['!()-[]frt', 0.39],
  ['*/cksvxyz', 0.53],
  ['0123456789$¢†abdeghnopqu', 0.58],
  ['FJLTZ', 0.62],
  ['&–ABEKPSVXY', 0.69],
  ['wCDGHNOQRU', 0.78],
  ['mM', 0.9],
  ['W→', 1],
];
const CHARACTER_WIDTHS_EM = new Map(
  WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    Array.from(characters, (character) => [character, widthEm] as const),
  ),
);
const LAST_ALPHABETIC_CHARACTER = '\u052f';
/** The other Latin, Greek and Cyrillic letters. */
const WIDE_LETTER_WIDTH_EM = 1.1;
/** CJK characters, emoji and symbols. */
const MAX_CHARACTER_WIDTH_EM = 1.4;
export const BOLD_WIDTH_FACTOR = 1.13;

function getCharacterWidthEm(character: string): number {
  return (
    CHARACTER_WIDTHS_EM.get(character) ??
    (character <= LAST_ALPHABETIC_CHARACTER ? WIDE_LETTER_WIDTH_EM : MAX_CHARACTER_WIDTH_EM)
  );
}

export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm;
}

/**
 * Breaks `text` as `overflow-wrap: anywhere` does: between words, and within a word that is wider
 * than `maxWidthEm`. The lines concatenate to `text`.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  if (text.length * MAX_CHARACTER_WIDTH_EM <= maxWidthEm) return [text];
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;

  function reserveWidth(widthEm: number): void {
    if (line === '' || lineWidthEm + widthEm <= maxWidthEm) return;
    lines.push(line);
    line = '';
    lineWidthEm = 0;
  }

  function appendText(segment: string, widthEm: number): void {
    line += segment;
    lineWidthEm += widthEm;
  }

  text.split(' ').forEach((word, wordIndex) => {
    if (wordIndex > 0) appendText(' ', getCharacterWidthEm(' '));
    const wordWidthEm = estimateWidthEm(word);
    reserveWidth(wordWidthEm);
    if (wordWidthEm <= maxWidthEm) {
      appendText(word, wordWidthEm);
      return;
    }
    for (const character of word) {
      reserveWidth(getCharacterWidthEm(character));
      appendText(character, getCharacterWidthEm(character));
    }
  });
  return [...lines, line];
}
