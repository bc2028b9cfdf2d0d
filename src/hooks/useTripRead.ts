import { useMemo } from 'react';
import { useCore } from '../app/AppContext';
import { type ReadState, useObservable } from './useObservable';

/** Runs `read`, which must be memoized, now and after each change to any trip. */
export function useTripRead<Value>(read: () => Promise<Value>): ReadState<Value> {
  const { trips } = useCore().database;
  return useObservable(useMemo(() => trips.observeRead(read), [trips, read]));
}
