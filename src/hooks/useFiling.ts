import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import type { Filing } from '../domain/filing/filing';
import { loadFiling } from '../operations/reports/loadReport';
import { type FocusedRead, useFocusedTripRead } from './useFocusedTripRead';

export function useFiling(year: number): FocusedRead<Filing> {
  const core = useCore();
  return useFocusedTripRead(useCallback(() => loadFiling(core, year), [core, year]));
}
