import { formatDateRange } from '../../domain/dates/formatDate';
import type { TripTotals, TripWithAmounts } from '../../domain/money/tripTotals';
import { formatRate } from '../../domain/numbers/formatNumber';
import { processInBatches, type ProgressListener } from '../../domain/processInBatches';
import type { RateSubtotal } from '../../domain/reports/rateSubtotal';
import type { Report } from '../../domain/reports/report';
import { includesBusinessTrips } from '../../domain/reports/reportCriteria';
import { buildExportRow } from '../exportRow';
import { type Block, joinBlocks } from './blocks';
import { type LogColumn, type LogVariant, selectLogColumns } from './logColumns';
import { CELL_PADDING_PX, CONTENT_WIDTH_PX } from './stylesheet';
import { createTable, renderRow, type RowKind, type Table } from './table';
import { BOLD_WIDTH_FACTOR, estimateWidthEm } from './textLayout';

/** About 20 letters. A longer vehicle name wraps, so that the route keeps its width. */
const MAX_UNWRAPPED_WIDTH_EM = 11;

function selectFontSizePx(columnCount: number): number {
  if (columnCount <= 9) return 11;
  return columnCount <= 11 ? 10 : 9;
}

/** Returns the width that fits each title word, `widestTexts` and the total, the largest amount. */
function computeMinWidthPx(column: LogColumn, totals: TripTotals, fontSizePx: number): number {
  const boldTexts = [...column.title.split(' '), column.formatTotal?.(totals) ?? ''];
  const widthEm = Math.max(
    ...(column.widestTexts ?? []).map((text) =>
      Math.min(estimateWidthEm(text), MAX_UNWRAPPED_WIDTH_EM),
    ),
    ...boldTexts.map((text) => estimateWidthEm(text) * BOLD_WIDTH_FACTOR),
  );
  return Math.floor(widthEm * fontSizePx) + 1 + 2 * CELL_PADDING_PX;
}

function createLogTable(columns: readonly LogColumn[], totals: TripTotals): Table {
  const fontSizePx = selectFontSizePx(columns.length);
  const sizedColumns = columns.map((column) => ({
    title: column.title,
    isRightAligned: column.formatTotal !== undefined,
    flex: column.flex ?? 0,
    widthPx: computeMinWidthPx(column, totals, fontSizePx),
  }));
  const freeWidthPx = sizedColumns.reduce((rest, { widthPx }) => rest - widthPx, CONTENT_WIDTH_PX);
  const flexSum = sizedColumns.reduce((sum, { flex }) => sum + flex, 0);
  const tableColumns = sizedColumns.map(({ flex, widthPx, ...column }) => ({
    ...column,
    widthPx: widthPx + Math.floor((freeWidthPx * flex) / flexSum),
  }));
  return createTable(tableColumns, fontSizePx);
}

function formatSubtotalLabel({ range, rate }: RateSubtotal): string {
  return `Subtotal at ${formatRate(rate.period.centsPerMile)} · ${formatDateRange(range)}`;
}

/** Returns a row for each trip, a subtotal after each of two or more rates, and the total. */
export async function renderLogRows(
  report: Report,
  variant: LogVariant,
  onProgress?: ProgressListener,
): Promise<Block[]> {
  const columns = selectLogColumns(report, variant);
  const table = createLogTable(columns, report.totals);
  const hasSubtotals = report.rateSubtotals.length > 1 && includesBusinessTrips(report.criteria);
  const subtotalsByLastTripId = new Map(
    report.rateSubtotals.map((subtotal) => [subtotal.rows.at(-1)?.trip.id, subtotal]),
  );
  const blocks: Block[] = [];

  /** Joins the row to the one above it, so that no page has a total alone. */
  function appendTotalRow(label: string, totals: TripTotals, kind: RowKind): void {
    const figures = columns.flatMap((column) => column.formatTotal?.(totals) ?? []);
    blocks.push(joinBlocks([...blocks.splice(-1), ...renderRow(table, [label, ...figures], kind)]));
  }

  function appendTripRows(rows: readonly TripWithAmounts[]): void {
    for (const row of rows) {
      const exportRow = buildExportRow(row, report.lookups);
      const texts = columns.map((column) => column.formatCell(exportRow));
      blocks.push(...renderRow(table, texts, 'trip'));
      const subtotal = hasSubtotals && subtotalsByLastTripId.get(row.trip.id);
      if (subtotal) appendTotalRow(formatSubtotalLabel(subtotal), subtotal.totals, 'subtotal');
    }
  }

  await processInBatches(report.rows, appendTripRows, onProgress);
  appendTotalRow('Total', report.totals, 'total');
  return blocks;
}
