import { useState } from 'react';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns the props of a switch that shows the user's choice until `saveValue` settles. A native
 * switch moves back at once if its `value` has not changed by the next render.
 */
export function useAsyncSwitch(storedValue: boolean, saveValue: (value: boolean) => Promise<void>) {
  const [pendingValue, setPendingValue] = useState(storedValue);
  const { run, isPending } = useAsyncAction((value: boolean) => {
    setPendingValue(value);
    return saveValue(value);
  });
  return { value: isPending ? pendingValue : storedValue, onChange: run };
}
