import type { DateRange } from '../dates/localDate';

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

/** Returns the default criteria: the business trips of every vehicle in `range`. */
export function createReportCriteria(range: DateRange): ReportCriteria {
  return {
    range,
    classification: 'business',
    vehicleId: null,
    includesReimbursements: false,
    includesClientNames: true,
  };
}

export function includesBusinessTrips({ classification }: ReportCriteria): boolean {
  return classification === 'business' || classification === 'all';
}

export const CLASSIFICATION_LABELS: Record<ReportCriteria['classification'], string> = {
  business: 'Business',
  personal: 'Personal',
  unclassified: 'Unclassified',
  all: 'All',
};
