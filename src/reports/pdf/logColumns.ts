import type Big from 'big.js';
import { formatDate } from '../../domain/dates/formatDate';
import { type DateRange, getYear, type LocalDate } from '../../domain/dates/localDate';
import { getParkingAndTolls, type TripTotals } from '../../domain/money/tripTotals';
import { sumDecimals } from '../../domain/numbers/decimal';
import { formatDecimal, formatDollars, formatRate } from '../../domain/numbers/formatNumber';
import { getEstimatedMiles, isCommuteTrip } from '../../domain/records/trip';
import { getVehicleNames, type Report } from '../../domain/reports/report';
import { includesBusinessTrips } from '../../domain/reports/reportCriteria';
import type { ExportRow } from '../exportRow';

export type LogVariant = 'standard' | 'accountant';

export interface LogColumn {
  title: string;
  formatCell: (row: ExportRow) => string;
  /** Set on the numeric columns, which come last. */
  formatTotal?: (totals: TripTotals) => string;
  /** The column's share of the width that is left once every column has its minimum. */
  flex?: number;
  /** Cell texts that the column's minimum width fits on one line. */
  widestTexts?: string[];
}

/** Nearly every drive has a smaller correction, for the way from the parking space to its first fix. */
const MIN_MARKED_ESTIMATED_MILES = '0.2';

export const SOURCE_LEGEND = `Source: recorded by the phone, entered by hand, or imported from a file. * Miles changed by hand. † ${MIN_MARKED_ESTIMATED_MILES} mile or more estimated across gaps in the recording.`;

function createDateColumn({ startDate, endDate }: DateRange): LogColumn {
  const pattern = getYear(startDate) === getYear(endDate) ? 'MMM d' : 'MMM d, yyyy';
  // Rows share dates, and formatting one costs more than the rest of the row.
  const textByDate = new Map<LocalDate, string>();
  return {
    title: 'Date',
    widestTexts: [formatDate('2000-05-30', pattern)],
    formatCell: ({ trip: { localDate } }) => {
      const text = textByDate.get(localDate) ?? formatDate(localDate, pattern);
      textByDate.set(localDate, text);
      return text;
    },
  };
}

/** The cell is blank for a trip that is not business, and where `getAmount` returns null. */
function createDollarColumn(
  title: string,
  getAmount: (row: ExportRow) => Big | string | null,
  getTotal: (totals: TripTotals) => Big,
): LogColumn {
  return {
    title,
    formatCell: (row) => {
      const amount = row.trip.status === 'business' ? getAmount(row) : null;
      return amount === null ? '' : formatDollars(amount);
    },
    formatTotal: (totals) => formatDollars(getTotal(totals)),
  };
}

function formatSource({ trip, text }: ExportRow): string {
  if (trip.milesOverride !== null) return `${text.source}*`;
  return getEstimatedMiles(trip).gte(MIN_MARKED_ESTIMATED_MILES) ? `${text.source}†` : text.source;
}

function sumParkingAndTolls({ trip }: ExportRow): Big | null {
  const amounts = [trip.parkingAmount, trip.tollsAmount].filter((amount) => amount !== null);
  return amounts.length === 0 ? null : sumDecimals(amounts);
}

const COLUMNS = {
  route: { title: 'Route', flex: 15, formatCell: ({ text }) => text.stops.join(' → ') },
  type: {
    title: 'Type',
    widestTexts: ['Unclassified'],
    formatCell: ({ trip, text }) => (isCommuteTrip(trip) ? 'Commute' : text.classification),
  },
  purpose: { title: 'Purpose', flex: 4, formatCell: ({ text }) => text.purpose },
  client: { title: 'Client', flex: 5, formatCell: ({ text }) => text.client },
  property: { title: 'Property', flex: 6, formatCell: ({ text }) => text.property },
  vehicle: { title: 'Vehicle', formatCell: ({ text }) => text.vehicle },
  source: { title: 'Source', widestTexts: ['Recorded†'], formatCell: formatSource },
  miles: {
    title: 'Miles',
    formatCell: ({ amounts }) => formatDecimal(amounts.miles, 2),
    formatTotal: (totals) => formatDecimal(totals.miles, 2),
  },
  businessMiles: {
    title: 'Business miles',
    formatCell: ({ trip, amounts }) =>
      trip.status === 'business' ? formatDecimal(amounts.miles, 2) : '',
    formatTotal: (totals) => formatDecimal(totals.businessMiles, 2),
  },
  rate: {
    title: 'Rate',
    formatCell: ({ trip, amounts }) =>
      trip.status === 'business' ? formatRate(amounts.rate.period.centsPerMile) : '',
    formatTotal: () => '',
  },
  deduction: createDollarColumn(
    'Deduction',
    ({ amounts }) => amounts.deduction,
    (totals) => totals.deduction,
  ),
  parkingAndTolls: createDollarColumn('Parking, tolls', sumParkingAndTolls, getParkingAndTolls),
  reimbursed: createDollarColumn(
    'Reimbursed',
    ({ trip }) => trip.reimbursedAmount,
    (totals) => totals.reimbursed,
  ),
  outstanding: createDollarColumn(
    'Outstanding',
    ({ amounts }) => amounts.outstanding,
    (totals) => totals.outstanding,
  ),
} satisfies Record<string, LogColumn>;

export function selectLogColumns(report: Report, variant: LogVariant): LogColumn[] {
  const { criteria, totals } = report;
  const hasBusinessTrips = includesBusinessTrips(criteria);
  const hasReimbursements = hasBusinessTrips && criteria.includesReimbursements;
  const isForAccountant = variant === 'accountant';
  const vehicleNames = getVehicleNames(report);
  const rateTexts = report.rateSubtotals.map(({ rate }) => formatRate(rate.period.centsPerMile));
  return [
    createDateColumn(criteria.range),
    COLUMNS.route,
    criteria.classification !== 'business' && COLUMNS.type,
    hasBusinessTrips && COLUMNS.purpose,
    hasBusinessTrips && criteria.includesClientNames && COLUMNS.client,
    hasBusinessTrips && COLUMNS.property,
    vehicleNames.length > 1 && { ...COLUMNS.vehicle, widestTexts: vehicleNames },
    isForAccountant && COLUMNS.source,
    COLUMNS.miles,
    criteria.classification === 'all' && COLUMNS.businessMiles,
    hasBusinessTrips && { ...COLUMNS.rate, widestTexts: rateTexts },
    hasBusinessTrips && COLUMNS.deduction,
    getParkingAndTolls(totals).gt(0) && COLUMNS.parkingAndTolls,
    (hasReimbursements || (isForAccountant && totals.reimbursed.gt(0))) && COLUMNS.reimbursed,
    hasReimbursements && COLUMNS.outstanding,
  ].filter((column) => column !== false);
}
