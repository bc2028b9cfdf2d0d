import { useEffect, useState } from 'react';
import { useCore, useServices } from '../../app/AppContext';
import { InvalidBackupError } from '../../backup/InvalidBackupError';
import { discardPreview, previewRestore, type RestorePreview } from '../../backup/previewRestore';
import { canUndoRestore, restoreBackup, undoRestore } from '../../backup/restoreBackup';
import type { Progress } from '../../components/feedback/ProgressScreen';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import type { ProgressListener } from '../../domain/processInBatches';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';

type RestoreStep =
  | { name: 'start' }
  | { name: 'rejected'; message: string }
  | { name: 'preview'; preview: RestorePreview }
  | { name: 'restored' };

/** Holds the state of the Restore screen. After a failed action the step is unchanged. */
export function useRestoreFlow() {
  const core = useCore();
  const { files, haptics, logger } = useServices();
  const confirm = useConfirm();
  const { showSnackbar } = useSnackbar();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [progress, setProgress] = useState<Progress | null>(null);

  useEffect(
    () => () => {
      discardPreview(core).catch((error: unknown) => {
        logger.logError('discardPreview failed', error);
      });
    },
    [core, logger],
  );

  async function runStep(
    label: string,
    task: (onProgress: ProgressListener) => Promise<RestoreStep>,
  ) {
    const onProgress = (fraction: number) => {
      setProgress({ label, fraction });
    };
    onProgress(0);
    try {
      setStep(await task(onProgress));
    } catch (error) {
      if (!(error instanceof InvalidBackupError)) throw error;
      setStep({ name: 'rejected', message: error.message });
    } finally {
      setProgress(null);
    }
  }

  const choice = useAsyncAction(async () => {
    const file = await files.pickFile();
    if (!file) return;
    await runStep('Checking the backup…', async (onProgress) => ({
      name: 'preview',
      preview: await previewRestore(core, file, onProgress),
    }));
  }, 'Couldn’t open the file');

  const restore = useAsyncAction(async (preview: RestorePreview) => {
    await runStep('Restoring your log…', async (onProgress) => {
      await restoreBackup(core, preview, onProgress);
      return { name: 'restored' };
    });
    haptics.playSuccess();
  }, 'Couldn’t restore');

  const undo = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Undo the restore?',
      message:
        'Your log and settings go back to how they were before it. Trips added since then are kept.',
      confirmLabel: 'Undo restore',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runStep('Undoing the restore…', async (onProgress) => {
      await undoRestore(core, onProgress);
      return { name: 'start' };
    });
    showSnackbar('Restore undone');
  }, 'Couldn’t undo the restore');

  return {
    step,
    progress,
    canUndo: canUndoRestore(core),
    chooseFile: choice.run,
    confirmRestore: restore.run,
    requestUndo: undo.run,
  };
}
