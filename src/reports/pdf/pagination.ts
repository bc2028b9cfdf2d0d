import { type Block, escapeHtml } from './blocks';
import { CONTENT_HEIGHT_PX, STYLESHEET } from './stylesheet';

export interface Page {
  html: string;
  /** At most two lines of fixed text. */
  footerLines: readonly string[];
}

function renderBlocks(blocks: readonly Block[]): string {
  return blocks
    .map(({ html, tableHead }, index) => {
      if (!tableHead) return html;
      const opening = blocks[index - 1]?.tableHead === tableHead ? '' : tableHead.html;
      const closing = blocks[index + 1]?.tableHead === tableHead ? '' : '</table>';
      return opening + html + closing;
    })
    .join('\n');
}

/**
 * Returns the pages that `blocks` fill. Each page after the first starts with
 * `runningHeader`. WebKit does not repeat table headers or count pages reliably by itself.
 */
export function paginateBlocks(
  blocks: readonly Block[],
  runningHeader: Block,
  footerLines: readonly string[],
): Page[] {
  let pageBlocks: Block[] = [];
  const pages = [pageBlocks];
  let usedHeightPx = 0;

  function getAddedHeightPx({ heightPx, tableHead }: Block): number {
    const opensTable = tableHead && tableHead !== pageBlocks.at(-1)?.tableHead;
    return opensTable ? heightPx + tableHead.heightPx : heightPx;
  }

  for (const block of blocks) {
    if (pageBlocks.length > 0 && usedHeightPx + getAddedHeightPx(block) > CONTENT_HEIGHT_PX) {
      pageBlocks = [runningHeader];
      pages.push(pageBlocks);
      usedHeightPx = runningHeader.heightPx;
    }
    usedHeightPx += getAddedHeightPx(block);
    pageBlocks.push(block);
  }
  return pages.map((page) => ({ html: renderBlocks(page), footerLines }));
}

export function renderDocument(title: string, pages: readonly Page[]): string {
  const sections = pages.map(({ html, footerLines }, pageIndex) => {
    const notes = `<p>${footerLines.map(escapeHtml).join('<br>')}</p>`;
    const pageNumber = `<p>Page ${pageIndex + 1} of ${pages.length}</p>`;
    return `<section class="page">${html}<footer>${notes}${pageNumber}</footer></section>`;
  });
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLESHEET}</style></head>
<body>${sections.join('\n')}</body>
</html>`;
}
