import { useMemo } from 'react';
import { firstValueFrom, map, shareReplay, switchAll } from 'rxjs';
import { useFocusedLogChanges } from './useFocusedLogChanges';
import { type ReadState, useObservable } from './useObservable';

export interface FocusedRead<Value> extends ReadState<Value> {
  /** Resolves to the result of the latest read. Until that read ends, `value` is out of date. */
  loadCurrentValue: () => Promise<Value>;
}

/**
 * Runs `read`, which must be memoized, now and after each change to the log. While the screen is
 * covered it reads nothing, and on return it reads only if something has changed.
 */
export function useFocusedTripRead<Value>(read: () => Promise<Value>): FocusedRead<Value> {
  const logChanges = useFocusedLogChanges();
  const values = useMemo(
    () =>
      logChanges.pipe(
        map(() => read()),
        // Replays the latest promise, so that a new subscriber never receives an earlier result.
        shareReplay({ bufferSize: 1, refCount: true }),
        switchAll(),
      ),
    [logChanges, read],
  );
  return { ...useObservable(values), loadCurrentValue: () => firstValueFrom(values) };
}
