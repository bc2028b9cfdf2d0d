import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../domain/limits';
import { formatInteger } from '../domain/numbers/formatNumber';
import { UserError } from '../domain/UserError';

/** The header is among this many leading rows. Everlance's is near row 35. */
export const MAX_TITLE_ROW_COUNT = 200;

const BYTES_PER_MEGABYTE = 1_000_000;
const SPLIT_ADVICE = 'Split it into one file for each year, and import them one at a time.';

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  const limit = `${MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE} MB`;
  throw new UserError(`This file is over the ${limit} limit. ${SPLIT_ADVICE}`);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
  const limit = `${formatInteger(MAX_IMPORT_ROW_COUNT)} rows`;
  throw new UserError(`This file is over the limit of ${limit}. ${SPLIT_ADVICE}`);
}
