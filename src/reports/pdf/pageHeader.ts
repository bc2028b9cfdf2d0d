import type { LocalDate } from '../../domain/dates/localDate';
import { type Block, GAP_BLOCK, joinBlocks, renderParagraph } from './blocks';
import { AGENT_WIDTH_PX, TITLE_WIDTH_PX } from './stylesheet';

export interface PdfMetadata {
  agentName: string | null;
  brokerageName: string | null;
  preparedDate: LocalDate;
}

export interface Heading {
  title: string;
  subtitle: string;
  vehicleName?: string;
}

export function joinLabels(labels: readonly (string | null)[]): string {
  return labels.filter(Boolean).join(' · ');
}

function renderHeaderColumns(left: Block, right: Block): Block {
  const header = {
    html: `<header><div>${left.html}</div><div>${right.html}</div></header>`,
    heightPx: Math.max(left.heightPx, right.heightPx),
  };
  return joinBlocks([header, GAP_BLOCK]);
}

export function renderTitleHeader(heading: Heading, metadata: PdfMetadata): Block {
  const details = joinLabels([metadata.brokerageName, heading.vehicleName ?? null]);
  return renderHeaderColumns(
    joinBlocks([
      renderParagraph(heading.title, 'title', TITLE_WIDTH_PX),
      renderParagraph(heading.subtitle, 'subtitle', TITLE_WIDTH_PX),
    ]),
    joinBlocks([
      renderParagraph(metadata.agentName ?? '', 'agent', AGENT_WIDTH_PX),
      renderParagraph(details, 'note', AGENT_WIDTH_PX),
    ]),
  );
}

/** Identifies a page that has been separated from the first one. */
export function renderRunningHeader(heading: Heading, metadata: PdfMetadata): Block {
  return renderHeaderColumns(
    renderParagraph(joinLabels([heading.title, heading.subtitle]), 'note', TITLE_WIDTH_PX),
    renderParagraph(metadata.agentName ?? '', 'note', AGENT_WIDTH_PX),
  );
}
