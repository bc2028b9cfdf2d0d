import { useSnackbar } from '../components/feedback/SnackbarProvider';
import { useErrorDialog } from './useErrorDialog';

/** Returns a function that shows `message` with an Undo button. A failed `undo` shows an alert. */
export function useUndoSnackbar(): (message: string, undo: () => Promise<unknown>) => void {
  const { showSnackbar } = useSnackbar();
  const showError = useErrorDialog();
  return (message, undo) => {
    showSnackbar(message, {
      label: 'Undo',
      onPress: () => {
        undo().catch((error: unknown) => {
          showError('Couldn’t undo', error);
        });
      },
    });
  };
}
