const BULLET_PATTERN = /^[-–—*•·◦▪●‣⁃>]+\s*/;
/** `1.`, `1)`, `(1)`, `1: `, `Stop 1:`, or a number in its own spreadsheet column. */
const ORDINAL_PATTERN = /^(stop\s*|[#(])?\d{1,2}([.)]|:\s|\t(?=\d))\s*/i;

function removeListMarker(line: string, index: number): string {
  // `2 - ` and `#2 ` can be a unit number, so they count as a marker only on line 2.
  const ambiguousOrdinalPattern = new RegExp(`^(#?${index + 1}\\s+[-–—]|#${index + 1})\\s+`);
  const pattern = ORDINAL_PATTERN.test(line) ? ORDINAL_PATTERN : ambiguousOrdinalPattern;
  return line.replace(pattern, '');
}

/** Returns one address per line of `text`, without list markers, blank lines and headings. */
export function parseAddressList(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(BULLET_PATTERN, ''))
    .filter((line) => line !== '' && !line.endsWith(':'))
    .map((line, index) => removeListMarker(line, index).replace(/\s+/g, ' '))
    .filter((address) => address !== '');
}
