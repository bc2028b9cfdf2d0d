import { MAX_LABEL_LENGTH } from '../domain/limits';
import { formatInteger } from '../domain/numbers/formatNumber';
import { UserError } from '../domain/UserError';
import { unescapeFormula } from '../reports/csvColumns';
import { decodeHtmlEntities, isPlaceholderCell, truncateText } from './cellText';
import type { ImportField } from './columnNames';
import type { FileFormat } from './detectFileFormat';
import { FIELD_LABELS } from './fieldLabels';

const MAX_QUOTED_LENGTH = 30;

/** Reads one row's cells by field. A `UserError` from it is the reason to skip the row. */
export class RowReader {
  readonly format: FileFormat;
  private readonly cells: readonly string[];

  constructor(cells: readonly string[], format: FileFormat) {
    this.cells = cells;
    this.format = format;
  }

  /** Returns an empty string if `field` has no column. */
  getCell(field: ImportField): string {
    const columnIndex = this.format.columnIndexes[field];
    return columnIndex === undefined ? '' : (this.cells[columnIndex] ?? '');
  }

  /** Returns null for no value, and throws if `parseCell` rejects one. `valueName` is `a date`. */
  readValue<Value>(
    field: ImportField,
    valueName: string,
    parseCell: (cell: string) => Value | null,
  ): Value | null {
    const cell = this.getCell(field);
    if (cell === '' || isPlaceholderCell(cell)) return null;
    const value = parseCell(cell);
    if (value !== null) return value;
    const excerpt = truncateText(cell, MAX_QUOTED_LENGTH);
    throw new UserError(`${FIELD_LABELS[field]}: “${excerpt}” isn’t ${valueName}.`);
  }

  readText(field: ImportField, maxLength = MAX_LABEL_LENGTH): string | null {
    const cell = this.getCell(field);
    if (cell === '') return null;
    const text = this.format.isOwnExport ? unescapeFormula(cell) : decodeHtmlEntities(cell);
    return validateText(field, text, maxLength);
  }
}

/** Returns `text` trimmed, or null if it is blank. Throws if it is longer than `maxLength`. */
export function validateText(field: ImportField, text: string, maxLength: number): string | null {
  const trimmedText = text.trim();
  if (trimmedText.length <= maxLength) return trimmedText || null;
  throw new UserError(
    `${FIELD_LABELS[field]}: over the limit of ${formatInteger(maxLength)} characters.`,
  );
}
