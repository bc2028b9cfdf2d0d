import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import { formatCount } from '../domain/numbers/formatNumber';
import { useTripRead } from './useTripRead';

/** Returns `2,500 trips` for the whole log, or `Your trips` until they are counted. */
export function useTripCountLabel(): string {
  const { trips } = useCore().database;
  const tripCount = useTripRead(useCallback(() => trips.countTrips({}), [trips])).value;
  return tripCount === undefined ? 'Your trips' : formatCount(tripCount, 'trip');
}
