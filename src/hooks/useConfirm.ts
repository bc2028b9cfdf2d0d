import { useServices } from '../app/AppContext';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks in a native alert, and resolves to true if the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ confirmLabel, isDestructive, ...dialogOptions }) => {
    const actions = [{ label: confirmLabel, value: true, isDestructive }];
    return (await dialogs.showDialog({ ...dialogOptions, actions })) ?? false;
  };
}
