import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { NEVER } from 'rxjs';
import { useCore } from '../app/AppContext';
import { type ReadState, useObservable } from './useObservable';

export interface FocusedRead<Value> extends ReadState<Value> {
  /** Resolves to `value`, or reads again while `value` is that of the previous arguments. */
  loadCurrentValue: () => Promise<Value>;
}

/**
 * Runs `read`, which must be memoized, whenever the screen gains focus and after each trip change
 * while it has focus. An edit on a screen above therefore recomputes no report.
 */
export function useFocusedTripRead<Value>(read: () => Promise<Value>): FocusedRead<Value> {
  const { trips } = useCore().database;
  const isFocused = useIsFocused();
  const state = useObservable<Value>(
    useMemo(() => (isFocused ? trips.observeRead(read) : NEVER), [trips, read, isFocused]),
  );
  const { isLoading, value } = state;
  return {
    ...state,
    loadCurrentValue: () => (isLoading || value === undefined ? read() : Promise.resolve(value)),
  };
}
