import type { Core } from '../../app/Core';
import type { Filing } from '../../domain/filing/filing';
import { MAX_PDF_TRIP_COUNT } from '../../domain/limits';
import { formatInteger } from '../../domain/numbers/formatNumber';
import type { ProgressListener } from '../../domain/processInBatches';
import type { Report } from '../../domain/reports/report';
import { UserError } from '../../domain/UserError';
import { getAccountantFileName, getReportFileName } from '../../reports/exportFileName';
import type { PdfMetadata } from '../../reports/pdf/pageHeader';
import { renderAccountantHtml } from '../../reports/pdf/renderAccountantHtml';
import { renderLogHtml } from '../../reports/pdf/renderLogHtml';
import { PAGE_SIZE } from '../../reports/pdf/stylesheet';
import { renderCsv } from '../../reports/renderCsv';
import { getToday } from '../currentTime';
import { applyClientNameOption } from './applyClientNameOption';

function assertWithinPdfLimit({ rows }: Report): void {
  if (rows.length <= MAX_PDF_TRIP_COUNT) return;
  throw new UserError(
    `One PDF holds up to ${formatInteger(MAX_PDF_TRIP_COUNT)} trips, and this has ${formatInteger(rows.length)}. In Reports, choose a shorter range or export a CSV.`,
  );
}

function getPdfMetadata({ settingsStore, services }: Core): PdfMetadata {
  const { agentName, brokerageName } = settingsStore.settings;
  return { agentName, brokerageName, preparedDate: getToday(services.clock) };
}

async function sharePdf({ services }: Core, html: string, fileName: string): Promise<void> {
  const printedUri = await services.printer.printToFile({ html, ...PAGE_SIZE });
  await services.sharer.shareFile(await services.files.moveFile(printedUri, fileName), 'pdf');
}

export async function exportPdf(
  core: Core,
  report: Report,
  onProgress?: ProgressListener,
): Promise<void> {
  assertWithinPdfLimit(report);
  const exportedReport = await applyClientNameOption(core, report);
  const html = await renderLogHtml(exportedReport, getPdfMetadata(core), onProgress);
  await sharePdf(core, html, getReportFileName(exportedReport, 'pdf'));
}

export async function exportAccountantPdf(
  core: Core,
  filing: Filing,
  onProgress?: ProgressListener,
): Promise<void> {
  assertWithinPdfLimit(filing.report);
  const html = await renderAccountantHtml(filing, getPdfMetadata(core), onProgress);
  await sharePdf(core, html, getAccountantFileName(filing.year));
}

export async function exportCsv(
  core: Core,
  report: Report,
  onProgress?: ProgressListener,
): Promise<void> {
  const { services } = core;
  const exportedReport = await applyClientNameOption(core, report);
  const text = await renderCsv(exportedReport, onProgress);
  const uri = await services.files.writeTextFile(getReportFileName(exportedReport, 'csv'), text);
  await services.sharer.shareFile(uri, 'csv');
}
