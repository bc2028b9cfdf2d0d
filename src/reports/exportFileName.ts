import { isSameDateRange } from '../domain/dates/dateRangePresets';
import { formatDate } from '../domain/dates/formatDate';
import {
  type DateRange,
  getMonthRange,
  getYear,
  getYearMonth,
  getYearRange,
} from '../domain/dates/localDate';
import { getVehicleNames, type Report } from '../domain/reports/report';

/** At up to 4 bytes a character, the name stays within a file system's limit of 255 bytes. */
const MAX_SCOPE_LENGTH = 48;

function formatRange(range: DateRange): string {
  const { startDate, endDate } = range;
  if (isSameDateRange(range, getYearRange(getYear(startDate)))) {
    return formatDate(startDate, 'yyyy');
  }
  if (isSameDateRange(range, getMonthRange(getYearMonth(startDate)))) {
    return formatDate(startDate, 'MMMM yyyy');
  }
  return startDate === endDate ? startDate : `${startDate} to ${endDate}`;
}

/** Keeps only letters, digits and hyphens, which mean nothing special in a path or a URI. */
function sanitizeText(text: string): string {
  const safeText = text.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return Array.from(safeText).slice(0, MAX_SCOPE_LENGTH).join('').trim();
}

/** Returns `Mileage Log 2026.pdf`, or `Mileage Log March 2026 - Sedan.csv` for a filtered report. */
export function getReportFileName(report: Report, extension: 'pdf' | 'csv'): string {
  const vehicleNames = report.criteria.vehicleId === null ? [] : getVehicleNames(report);
  const scope = sanitizeText([report.group?.label ?? '', ...vehicleNames].join(' '));
  const suffix = scope === '' ? '' : ` - ${scope}`;
  return `Mileage Log ${formatRange(report.criteria.range)}${suffix}.${extension}`;
}

export function getAccountantFileName(year: number): string {
  return `Mileage Summary and Log ${year}.pdf`;
}
