import { useState } from 'react';
import { useCore, useServices } from '../app/AppContext';
import type { Core } from '../app/Core';
import { getErrorMessage } from '../domain/errorMessage';
import type { ProgressListener } from '../domain/processInBatches';
import { UserError } from '../domain/UserError';
import { useAsyncAction } from './useAsyncAction';
import type { FocusedRead } from './useFocusedTripRead';

const ERROR_TITLE = 'Couldn’t export';

type ExportOperation<Value> = (
  core: Core,
  value: Value,
  onProgress: ProgressListener,
) => Promise<void>;

interface ExportState<Value> {
  /** Does nothing while another export runs: Android rejects a second share sheet. */
  startExport: (operation: ExportOperation<Value>) => void;
  /** Null unless an export is running. */
  progressFraction: number | null;
}

/** Runs export operations on the value of `read`, and offers a retry after a failure. */
export function useExport<Value>(read: FocusedRead<Value>): ExportState<Value> {
  const core = useCore();
  const { dialogs, logger } = useServices();
  const [progressFraction, setProgressFraction] = useState<number | null>(null);

  async function runWithProgress(operation: ExportOperation<Value>): Promise<void> {
    setProgressFraction(0);
    try {
      await operation(core, await read.loadCurrentValue(), setProgressFraction);
    } finally {
      setProgressFraction(null);
    }
  }

  async function runWithRetry(operation: ExportOperation<Value>): Promise<void> {
    try {
      await runWithProgress(operation);
    } catch (error) {
      // A `UserError` is a refusal, which a retry would only repeat.
      if (error instanceof UserError) throw error;
      logger.logError('export failed', error);
      const shouldRetry = await dialogs.showDialog({
        title: ERROR_TITLE,
        message: getErrorMessage(error),
        actions: [{ label: 'Try again', value: true }],
      });
      if (shouldRetry) await runWithRetry(operation);
    }
  }

  return { startExport: useAsyncAction(runWithRetry, ERROR_TITLE).run, progressFraction };
}
