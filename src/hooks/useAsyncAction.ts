import { useRef, useState } from 'react';
import { useErrorDialog } from './useErrorDialog';

interface AsyncAction<Arguments extends unknown[]> {
  /** Starts the action, unless it is already running. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
}

/** Adapts `action` to an event handler. A rejection is shown in an alert with `errorTitle`. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  errorTitle = 'Couldn’t save',
): AsyncAction<Arguments> {
  const showError = useErrorDialog();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that sets `isPending`.
  const isRunningRef = useRef(false);

  async function runAction(actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showError(errorTitle, error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...actionArguments) => void runAction(actionArguments), isPending };
}
