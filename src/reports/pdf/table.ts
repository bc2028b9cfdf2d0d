import { getItemAt } from '../../domain/arrays';
import { type Block, escapeHtml } from './blocks';
import { CELL_BORDER_PX, CELL_LINE_HEIGHT_PX, CELL_PADDING_PX } from './stylesheet';
import { BOLD_WIDTH_FACTOR, wrapText } from './textLayout';

/** A taller row continues in further rows, so that it can span pages. */
const MAX_ROW_LINE_COUNT = 20;

export interface TableColumn {
  title: string;
  widthPx: number;
  isRightAligned: boolean;
}

export interface Table {
  columns: readonly TableColumn[];
  fontSizePx: number;
  head: Block;
}

export type RowKind = 'plain' | 'trip' | 'subtotal' | 'total';

function wrapCell(text: string, widthPx: number, emPx: number): string[] {
  return wrapText(text, (widthPx - 2 * CELL_PADDING_PX) / emPx);
}

function computeRowHeightPx(lineCount: number): number {
  return lineCount * CELL_LINE_HEIGHT_PX + 2 * CELL_PADDING_PX + CELL_BORDER_PX;
}

function getAlignmentAttribute(column: TableColumn): string {
  return column.isRightAligned ? ' class="right"' : '';
}

export function createTable(columns: readonly TableColumn[], fontSizePx: number): Table {
  const cells = columns.map(
    (column) =>
      `<th${getAlignmentAttribute(column)} style="width:${column.widthPx}px">${escapeHtml(column.title)}</th>`,
  );
  const lineCounts = columns.map(
    ({ title, widthPx }) => wrapCell(title, widthPx, fontSizePx * BOLD_WIDTH_FACTOR).length,
  );
  const head = {
    html: `<table style="font-size:${fontSizePx}px"><thead><tr>${cells.join('')}</tr></thead>`,
    heightPx: computeRowHeightPx(Math.max(...lineCounts)),
  };
  return { columns, fontSizePx, head };
}

/**
 * Returns the row with `texts`, followed by any continuation rows. With fewer texts than columns,
 * the first text spans the extra columns.
 */
export function renderRow(
  table: Table,
  texts: readonly string[],
  kind: RowKind = 'plain',
): Block[] {
  const { columns, fontSizePx } = table;
  const spanCount = columns.length - texts.length + 1;
  const spanWidthPx = columns.slice(0, spanCount).reduce((sum, { widthPx }) => sum + widthPx, 0);
  const isBold = kind === 'subtotal' || kind === 'total';
  const emPx = isBold ? fontSizePx * BOLD_WIDTH_FACTOR : fontSizePx;
  const cells = texts.map((text, index) => {
    if (index === 0 && spanCount > 1) {
      return { attributes: ` colspan="${spanCount}"`, lines: wrapCell(text, spanWidthPx, emPx) };
    }
    const column = getItemAt(columns, index + spanCount - 1);
    const lines = wrapCell(text, column.widthPx, emPx);
    return { attributes: getAlignmentAttribute(column), lines };
  });

  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
  const blocks: Block[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_ROW_LINE_COUNT) {
    const endIndex = Math.min(lineCount, startIndex + MAX_ROW_LINE_COUNT);
    const cellsHtml = cells.map(
      ({ attributes, lines }) =>
        `<td${attributes}>${escapeHtml(lines.slice(startIndex, endIndex).join(''))}</td>`,
    );
    blocks.push({
      html: `<tr class="${startIndex === 0 ? kind : 'continuation'}">${cellsHtml.join('')}</tr>`,
      heightPx: computeRowHeightPx(endIndex - startIndex),
      tableHead: table.head,
    });
  }
  return blocks;
}
