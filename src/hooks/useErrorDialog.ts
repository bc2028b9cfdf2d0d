import { useCallback } from 'react';
import { useServices } from '../app/AppContext';
import { getErrorMessage } from '../domain/errorMessage';
import { UserError } from '../domain/UserError';

/** Returns a function that shows `error` in an alert, and logs it unless it is a `UserError`. */
export function useErrorDialog(): (title: string, error: unknown) => void {
  const { dialogs, logger } = useServices();
  return useCallback(
    (title, error) => {
      if (!(error instanceof UserError)) logger.logError(`action failed: ${title}`, error);
      const message = getErrorMessage(error);
      void dialogs.showDialog({ title, message, actions: [], cancelLabel: 'OK' });
    },
    [dialogs, logger],
  );
}
