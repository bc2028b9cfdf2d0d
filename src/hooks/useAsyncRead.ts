import { useMemo } from 'react';
import { defer } from 'rxjs';
import { type ReadState, useObservable } from './useObservable';

/** Runs `read`, which must be memoized, once for each identity that it has. */
export function useAsyncRead<Value>(read: () => Promise<Value>): ReadState<Value> {
  return useObservable(useMemo(() => defer(read), [read]));
}
