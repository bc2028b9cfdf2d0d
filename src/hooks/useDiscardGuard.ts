import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAsyncAction } from './useAsyncAction';
import { useConfirm } from './useConfirm';

const DISCARD_PROMPT = {
  title: 'Discard your changes?',
  message: 'They haven’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a function that runs `close`, after asking if `isDirty`. */
export function useConfirmedClose(isDirty: boolean, close: () => void): () => void {
  const confirm = useConfirm();
  return useAsyncAction(async () => {
    if (!isDirty || (await confirm(DISCARD_PROMPT))) close();
  }).run;
}

/** Asks before the screen is removed while `isDirty`. Call `allowLeave` after a save or delete. */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  async function dispatchIfAllowed(action: NavigationAction): Promise<void> {
    if (isLeaveAllowedRef.current || (await confirm(DISCARD_PROMPT))) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void dispatchIfAllowed(data.action));

  return {
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
}
