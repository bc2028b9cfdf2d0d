import type { SkippedRow } from './readTripRecords';

interface RowRange {
  firstRowNumber: number;
  lastRowNumber: number;
  reason: string;
}

/** Joins adjacent `rows` that have the same reason. `rows` must be in ascending order. */
export function groupRowRanges(rows: readonly SkippedRow[]): RowRange[] {
  const ranges: RowRange[] = [];
  for (const { rowNumber, reason } of rows) {
    const range = ranges.at(-1);
    if (range?.reason === reason && rowNumber <= range.lastRowNumber + 1)
      range.lastRowNumber = rowNumber;
    else ranges.push({ firstRowNumber: rowNumber, lastRowNumber: rowNumber, reason });
  }
  return ranges;
}
