import { useState } from 'react';
import { useCore, useServices } from '../../app/AppContext';
import { getErrorMessage } from '../../domain/errorMessage';
import { UserError } from '../../domain/UserError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ReadOptions } from '../../import/detectFileFormat';
import { describeMissingColumns, matchColumns } from '../../import/matchColumns';
import type { CsvTable } from '../../import/readCsvTable';
import type { ImportResult } from '../../operations/import/importTrips';
import { type ImportPreview, previewImport } from '../../operations/import/previewImport';
import { readImportFile } from '../../operations/import/readImportFile';

/** A picked file and how it is to be read. */
export interface ImportSource {
  fileName: string;
  table: CsvTable;
  options: ReadOptions;
}

type ImportStep =
  | { name: 'intro' }
  | { name: 'reading'; fraction: number }
  | { name: 'refused'; fileName: string; message: string }
  | { name: 'mapping'; source: ImportSource }
  | { name: 'question'; source: ImportSource; optionName: 'year' | 'milesScope' }
  | { name: 'preview'; source: ImportSource; preview: ImportPreview }
  | { name: 'result'; result: ImportResult };

export function useImportFlow() {
  const core = useCore();
  const { files, logger } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'intro' });

  /** Shows progress while `loadStep` runs, and then its step or its refusal. */
  async function showLoadedStep(fileName: string, loadStep: () => Promise<ImportStep>) {
    setStep({ name: 'reading', fraction: 0 });
    try {
      setStep(await loadStep());
    } catch (error) {
      if (!(error instanceof UserError)) logger.logError('import preview failed', error);
      setStep({ name: 'refused', fileName, message: getErrorMessage(error) });
    }
  }

  async function loadPreviewStep(source: ImportSource): Promise<ImportStep> {
    const { table, options } = source;
    if (describeMissingColumns(options.mapping.columnIndexes)) return { name: 'mapping', source };
    const preview = await previewImport(core, table, options, (fraction) => {
      setStep({ name: 'reading', fraction });
    });
    if (preview.needsYear && options.year === undefined) {
      return { name: 'question', source, optionName: 'year' };
    }
    if (preview.needsMilesScope && options.milesScope === undefined) {
      return { name: 'question', source, optionName: 'milesScope' };
    }
    return { name: 'preview', source, preview };
  }

  const { run: chooseFile } = useAsyncAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    await showLoadedStep(file.name, async () => {
      const table = await readImportFile(core, file);
      const options = { mapping: matchColumns(table.columns) };
      return loadPreviewStep({ fileName: file.name, table, options });
    });
  }, 'Couldn’t open the file');

  const { run: changeOptions } = useAsyncAction(
    (source: ImportSource, changes: Partial<ReadOptions>) =>
      showLoadedStep(source.fileName, () =>
        loadPreviewStep({ ...source, options: { ...source.options, ...changes } }),
      ),
  );

  return { step, setStep, chooseFile, changeOptions };
}
