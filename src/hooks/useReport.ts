import { useCallback } from 'react';
import { useCore } from '../app/AppContext';
import type { BreakdownSelection } from '../domain/reports/breakdown';
import type { Report } from '../domain/reports/report';
import type { ReportCriteria } from '../domain/reports/reportCriteria';
import { loadReport } from '../operations/reports/loadReport';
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
