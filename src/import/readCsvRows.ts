import { parse, type ParseResult, type Parser } from 'papaparse';
import { formatInteger } from '../domain/numbers/formatNumber';
import { UserError } from '../domain/UserError';
import { assertRowCount, MAX_TITLE_ROW_COUNT } from './importLimits';
import { isColumnName } from './normalizeColumnName';
import { isDateCell } from './parseDateCell';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, with blank rows counted and a multiline row as one. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 128 * 1024;

/** Resolves to the rows of the CSV file in `bytes` that are not blank. */
export async function readCsvRows(bytes: Uint8Array): Promise<CsvRow[]> {
  // papaparse accepts one line ending per file, and an edited file can mix them.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  await parseInChunks(text, detectDelimiter(text), ({ data, errors }) => {
    // A misplaced quote joins the rows after it into one cell, so none of them can be trusted.
    // A chunk that completes no row is inside such a cell.
    const errorIndex = data.length === 0 ? 0 : errors.find(({ row = 0 }) => row < data.length)?.row;
    if (errorIndex !== undefined) throw createQuoteError(rowNumber + errorIndex + 1);
    const internedCells = new Map<string, string>();
    for (const rawCells of data) {
      rowNumber += 1;
      const cells = rawCells.map((cell) => internString(internedCells, cell.trim()));
      if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
    }
    // Stops early on a file far past the limit. The exact count needs the header's index.
    assertRowCount(rows.length - MAX_TITLE_ROW_COUNT);
  });
  return rows;
}

/** Most cells of a log repeat, and equal cells that share one string take less of the heap. */
function internString(pool: Map<string, string>, text: string): string {
  const pooledText = pool.get(text);
  if (pooledText === undefined) pool.set(text, text);
  return pooledText ?? text;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserError(
      'This is an Excel workbook or another file that isn’t CSV UTF-8. Open it in Excel, choose File > Save As > CSV UTF-8, and import that copy.',
      { cause: error },
    );
  }
}

function createQuoteError(rowNumber: number): UserError {
  return new UserError(
    `Row ${formatInteger(rowNumber)} has a quotation mark (") that isn’t closed. Remove it or export the file again.`,
  );
}

/**
 * Returns the delimiter that isolates the most column names and dates. papaparse's own guess needs
 * equal cell counts in the first ten rows, which title rows and decimal commas defeat.
 */
function detectDelimiter(text: string): string {
  const sampleText = text.slice(0, CHUNK_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const config = { delimiter, newline: '\n', preview: MAX_TITLE_ROW_COUNT } as const;
    const cells = parse<string[]>(sampleText, config).data.filter((row) => row.length > 1);
    return cells.flat().filter((cell) => isColumnName(cell) || isDateCell(cell.trim())).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Passes the complete rows of each chunk of `text` to `onChunk`, and yields to the UI between. */
function parseInChunks(
  text: string,
  delimiter: string,
  onChunk: (result: ParseResult<string[]>) => void,
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    // The added line ending gives an empty `text` one blank row.
    parse<string[]>(`${text}\n`, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: ParseResult<string[]>, parser: Parser) => {
        parser.pause();
        Promise.resolve(result)
          .then(onChunk)
          .then(
            () =>
              setTimeout(() => {
                parser.resume();
              }, 0),
            reject,
          );
      },
      complete: resolve,
    });
  });
}
