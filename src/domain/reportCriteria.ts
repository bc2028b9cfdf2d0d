import type { DateRange } from './localDate';

export type BreakdownKind = 'client' | 'property' | 'purpose';

/** Which trips a report has, and how they are exported. */
export interface ReportCriteria {
  range: DateRange;
  classification: 'business' | 'personal' | 'unclassified' | 'all';
  /** Null for all vehicles. */
  vehicleId: string | null;
  includesReimbursements: boolean;
  includesClientNames: boolean;
}
