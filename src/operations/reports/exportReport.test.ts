import { buildReport, buildShowing } from '../../../test/helpers/buildReport';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { parsePdfRows, readSharedFile } from '../../../test/helpers/readExports';
import { MAX_PDF_TRIP_COUNT } from '../../domain/limits';
import { exportPdf } from './exportReport';

const buildReportOfSize = (tripCount) => buildReport(Array(tripCount).fill(buildShowing()));

test('prints on landscape letter pages', async () => {
  const { core, services } = await createTestCore();

  await exportPdf(core, buildReportOfSize(1));

  expect(services.printer.jobs).toMatchObject([{ pageWidthPoints: 792, pageHeightPoints: 612 }]);
});

test('exports a PDF of exactly the limit', async () => {
  const { core, services } = await createTestCore();

  await exportPdf(core, buildReportOfSize(MAX_PDF_TRIP_COUNT));

  expect(parsePdfRows(readSharedFile(services).text, 'trip')).toHaveLength(MAX_PDF_TRIP_COUNT);
});

test('refuses one trip over the limit before rendering a row', async () => {
  const { core } = await createTestCore();
  const onProgress = jest.fn();

  const result = exportPdf(core, buildReportOfSize(MAX_PDF_TRIP_COUNT + 1), onProgress);

  await expect(result).rejects.toThrow('One PDF holds up to 10,000 trips, and this has 10,001.');
  expect(onProgress).not.toHaveBeenCalled();
});
