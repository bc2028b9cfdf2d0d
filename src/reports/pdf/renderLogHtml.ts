import { formatDate, formatDateRange } from '../../domain/dates/formatDate';
import { type DateRange, getYearMonth } from '../../domain/dates/localDate';
import type { ProgressListener } from '../../domain/processInBatches';
import { getRateNotice, getVehicleNames, type Report } from '../../domain/reports/report';
import { CLASSIFICATION_LABELS } from '../../domain/reports/reportCriteria';
import { GAP_BLOCK, renderParagraph } from './blocks';
import { type LogVariant, SOURCE_LEGEND } from './logColumns';
import { renderLogFigures } from './logFigures';
import { renderLogRows } from './logTable';
import { joinLabels, type PdfMetadata, renderRunningHeader, renderTitleHeader } from './pageHeader';
import { type Page, paginateBlocks, renderDocument } from './pagination';

const LOG_TITLE = 'Mileage Log';

/** Returns `November 1 – 30, 2026` for days of one month. */
function formatLogRange(range: DateRange): string {
  const { startDate, endDate } = range;
  return startDate !== endDate && getYearMonth(startDate) === getYearMonth(endDate)
    ? `${formatDate(startDate, 'MMMM d')} – ${formatDate(endDate, 'd, yyyy')}`
    : formatDateRange(range);
}

export function formatPreparedLine({ preparedDate }: PdfMetadata): string {
  const date = formatDate(preparedDate, 'MMMM d, yyyy');
  return `Prepared ${date}. Each trip’s deduction is rounded to the cent.`;
}

export async function renderLogPages(
  report: Report,
  metadata: PdfMetadata,
  variant: LogVariant,
  onProgress?: ProgressListener,
): Promise<Page[]> {
  const { range, classification } = report.criteria;
  const tripsLabel = `${CLASSIFICATION_LABELS[classification]} trips`;
  const vehicleNames = getVehicleNames(report);
  const heading = {
    title: LOG_TITLE,
    subtitle: joinLabels([formatLogRange(range), tripsLabel, report.group?.label ?? null]),
    // Two or more vehicles get a column instead.
    vehicleName: vehicleNames.length === 1 ? vehicleNames[0] : undefined,
  };
  const rateNotice = getRateNotice(report);
  const blocks = [
    renderTitleHeader(heading, metadata),
    renderLogFigures(report),
    GAP_BLOCK,
    ...(rateNotice ? [renderParagraph(rateNotice, 'notice'), GAP_BLOCK] : []),
    ...(await renderLogRows(report, variant, onProgress)),
  ];
  const legendLines = variant === 'accountant' ? [SOURCE_LEGEND] : [];
  const footerLines = [...legendLines, formatPreparedLine(metadata)];
  return paginateBlocks(blocks, renderRunningHeader(heading, metadata), footerLines);
}

/** Returns the mileage log as an HTML document of printable pages. */
export async function renderLogHtml(
  report: Report,
  metadata: PdfMetadata,
  onProgress?: ProgressListener,
): Promise<string> {
  return renderDocument(LOG_TITLE, await renderLogPages(report, metadata, 'standard', onProgress));
}
