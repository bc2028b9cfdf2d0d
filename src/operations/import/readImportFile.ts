import type { Core } from '../../app/Core';
import { assertFileSize } from '../../import/importLimits';
import { type CsvTable, readCsvTable } from '../../import/readCsvTable';
import type { PickedFile } from '../../services/FileStore';

/** Refuses an oversized `file` before any of it is read into memory. */
export async function readImportFile({ services }: Core, file: PickedFile): Promise<CsvTable> {
  assertFileSize(file.sizeBytes);
  return readCsvTable(await services.files.readBytes(file.uri));
}
