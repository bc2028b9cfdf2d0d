import { reaction, untracked } from 'mobx';
import { useCallback, useSyncExternalStore } from 'react';
import { useCore } from '../app/AppContext';
import type { TrackingConditions } from '../domain/trackingHealth';
import { getTrackingConditions } from '../operations/location/getTrackingConditions';

/**
 * Returns the result of `selectValue`, which must be a stable function. Unlike an `observer` of the
 * conditions, the component does not render again at each location fix.
 */
export function useTrackingSelector<Value extends string | number | boolean | null>(
  selectValue: (conditions: TrackingConditions) => Value,
): Value {
  const core = useCore();
  const getValue = useCallback(() => selectValue(getTrackingConditions(core)), [core, selectValue]);
  const subscribe = useCallback((onChange: () => void) => reaction(getValue, onChange), [getValue]);
  return useSyncExternalStore(subscribe, () => untracked(getValue));
}
