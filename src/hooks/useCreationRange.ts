import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import { type CreationRange, findCreationRange } from '../backup/backupReminder';
import { useTripRead } from './useTripRead';

/** Returns when the first and the last trip were added. Null for an empty log, and until it is read. */
export function useCreationRange(): CreationRange | null {
  const { trips } = useCore().database;
  const readRange = useCallback(() => findCreationRange(trips), [trips]);
  return useTripRead(readRange).value ?? null;
}
