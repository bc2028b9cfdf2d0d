import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import type { BreakdownSelection } from '../domain/breakdown';
import type { Report } from '../domain/report';
import type { ReportCriteria } from '../domain/reportCriteria';
import { loadReport } from '../operations/loadReport';
import { type FocusedRead, useFocusedTripRead } from './useFocusedTripRead';

/** `criteria` and `selection` must keep their identity between renders. */
export function useReport(
  criteria: ReportCriteria,
  selection?: BreakdownSelection,
): FocusedRead<Report> {
  const core = useCore();
  return useFocusedTripRead(
    useCallback(() => loadReport(core, criteria, selection), [core, criteria, selection]),
  );
}
