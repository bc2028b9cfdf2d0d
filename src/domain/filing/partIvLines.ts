import { formatDate } from '../dates/formatDate';
import { formatInteger } from '../numbers/formatNumber';
import type { VehicleUsage } from './vehicleUsage';

export interface PartIvLine {
  lineNumber: string;
  label: string;
  /** Returns null for a value that the user has not entered. */
  formatValue: (usage: VehicleUsage) => string | null;
  getNote?: (usage: VehicleUsage) => string | null;
}

function formatAnswer(answer: boolean | null = null): string | null {
  if (answer === null) return null;
  return answer ? 'Yes' : 'No';
}

/** The lines of Schedule C Part IV, for the screen and the PDF. */
export const PART_IV_LINES: readonly PartIvLine[] = [
  {
    lineNumber: '43',
    label: 'Placed in service',
    formatValue: ({ vehicle }) =>
      vehicle?.placedInServiceDate ? formatDate(vehicle.placedInServiceDate) : null,
  },
  {
    lineNumber: '44a',
    label: 'Business miles',
    formatValue: (usage) => formatInteger(usage.businessMiles),
  },
  {
    lineNumber: '44b',
    label: 'Commuting miles',
    formatValue: (usage) => formatInteger(usage.commutingMiles),
  },
  {
    lineNumber: '44c',
    label: 'Other miles',
    formatValue: (usage) => formatInteger(usage.otherMiles),
    getNote: (usage) => (usage.otherMilesSource === 'log' ? 'logged personal miles' : null),
  },
  {
    lineNumber: '45',
    label: 'Available for personal use off duty',
    formatValue: ({ vehicleYear }) => formatAnswer(vehicleYear?.isAvailableOffDuty),
  },
  {
    lineNumber: '46',
    label: 'Another vehicle available',
    formatValue: ({ vehicleYear }) => formatAnswer(vehicleYear?.hasOtherVehicle),
  },
  {
    lineNumber: '47a',
    label: 'Evidence for the deduction',
    formatValue: ({ vehicleYear }) => formatAnswer(vehicleYear?.hasEvidence),
  },
  {
    lineNumber: '47b',
    label: 'Evidence is written',
    formatValue: ({ vehicleYear }) => formatAnswer(vehicleYear?.isEvidenceWritten),
  },
];
