import { CONTENT_WIDTH_PX, SECTION_GAP_PX, TEXT_STYLES } from './stylesheet';
import { BOLD_WIDTH_FACTOR, wrapText } from './textLayout';

/** HTML that is never split between pages. */
export interface Block {
  html: string;
  /** An upper bound. */
  heightPx: number;
  /** Set on table rows: the block that opens their table, which each page repeats. */
  tableHead?: Block;
}

export const GAP_BLOCK: Block = { html: '<div class="gap"></div>', heightPx: SECTION_GAP_PX };

/** Escapes `text` for an element's content. User text is never put in an attribute. */
export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

export function renderParagraph(
  text: string,
  styleName: keyof typeof TEXT_STYLES,
  widthPx = CONTENT_WIDTH_PX,
): Block {
  const { fontSizePx, lineHeightPx } = TEXT_STYLES[styleName];
  return {
    html: `<p class="${styleName}">${escapeHtml(text)}</p>`,
    heightPx: wrapText(text, widthPx / fontSizePx / BOLD_WIDTH_FACTOR).length * lineHeightPx,
  };
}

/** Stacks `blocks` into one, which keeps them on the same page. */
export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map((block) => block.html).join(''),
    heightPx: blocks.reduce((sum, block) => sum + block.heightPx, 0),
    tableHead: blocks[0]?.tableHead,
  };
}
