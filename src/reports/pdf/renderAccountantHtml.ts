import type { Filing } from '../../domain/filing/filing';
import type { FilingProblem } from '../../domain/filing/filingProblem';
import { formatProblemTitle } from '../../domain/filing/formatFilingProblem';
import type { ProgressListener } from '../../domain/processInBatches';
import { type Block, GAP_BLOCK, renderParagraph } from './blocks';
import { type PdfMetadata, renderRunningHeader, renderTitleHeader } from './pageHeader';
import { type Page, paginateBlocks, renderDocument } from './pagination';
import { formatPreparedLine, renderLogPages } from './renderLogHtml';
import { renderDeductionTable, renderPartIvTables } from './summaryTables';

const DISCLAIMER = 'This app keeps records and gives no tax advice.';

function renderOpenProblems(problems: readonly FilingProblem[]): Block[] {
  if (problems.length === 0) return [];
  const titles = problems.map((problem) => {
    const title = formatProblemTitle(problem);
    return 'vehicle' in problem ? `${title} (${problem.vehicle.name})` : title;
  });
  return [renderParagraph(`Open items: ${titles.join('. ')}.`, 'notice')];
}

function renderSummaryPages(filing: Filing, metadata: PdfMetadata): Page[] {
  const subtitle = `Tax year ${filing.year} · The trip log follows`;
  const heading = { title: 'Mileage Summary', subtitle };
  const blocks = [
    renderTitleHeader(heading, metadata),
    ...renderDeductionTable(filing.report),
    GAP_BLOCK,
    GAP_BLOCK,
    ...renderPartIvTables(filing),
    ...renderOpenProblems(filing.problems),
  ];
  const footerLines = [DISCLAIMER, formatPreparedLine(metadata)];
  return paginateBlocks(blocks, renderRunningHeader(heading, metadata), footerLines);
}

/** Returns the summary page, followed by the year's log with the source of each trip. */
export async function renderAccountantHtml(
  filing: Filing,
  metadata: PdfMetadata,
  onProgress?: ProgressListener,
): Promise<string> {
  return renderDocument(`Mileage Summary and Log ${filing.year}`, [
    ...renderSummaryPages(filing, metadata),
    ...(await renderLogPages(filing.report, metadata, 'accountant', onProgress)),
  ]);
}
