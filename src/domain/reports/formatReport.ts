import { formatDate } from '../dates/formatDate';
import { type DateRange, getMonthRange, getYear, getYearMonth } from '../dates/localDate';
import { getCombinedTotal, getParkingAndTolls } from '../money/tripTotals';
import { formatDollars, formatMiles, formatRate } from '../numbers/formatNumber';
import type { RateSubtotal } from './rateSubtotal';
import { getAppliedSubtotals, type Report } from './report';

interface ReportFigure {
  label: string;
  value: string;
  isTotal?: boolean;
}

const NON_BUSINESS_LABELS = {
  personal: 'Personal miles',
  unclassified: 'Unclassified miles',
  all: 'Personal and unclassified',
};

/** Returns `Jan–Jun` for whole months, and `Jun 15–Jun 30` otherwise. */
function formatShortRange({ startDate, endDate }: DateRange): string {
  const hasWholeMonths =
    startDate.endsWith('-01') && endDate === getMonthRange(getYearMonth(endDate)).endDate;
  const pattern = hasWholeMonths ? 'MMM' : 'MMM d';
  return [...new Set([formatDate(startDate, pattern), formatDate(endDate, pattern)])].join('–');
}

function formatSubtotalLabel(subtotal: RateSubtotal, reportRange: DateRange): string {
  const { range, year, totals, rate } = subtotal;
  const yearSuffix =
    getYear(reportRange.startDate) === getYear(reportRange.endDate) ? '' : ` ${year}`;
  const miles = `${formatMiles(totals.businessMiles)}\u00a0mi`;
  const rateText = `at\u00a0${formatRate(rate.period.centsPerMile)}`;
  return `${formatShortRange(range)}${yearSuffix} · ${miles} ${rateText}`;
}

function listMileageFigures(report: Report): ReportFigure[] {
  const { totals, criteria } = report;
  if (totals.businessTripCount === 0) return [];
  return [
    ...getAppliedSubtotals(report).map((subtotal) => ({
      label: formatSubtotalLabel(subtotal, criteria.range),
      value: formatDollars(subtotal.totals.deduction),
    })),
    { label: 'Reimbursed', value: formatDollars(totals.reimbursed) },
    { label: 'Outstanding', value: formatDollars(totals.outstanding), isTotal: true },
  ];
}

function listExpenseFigures({ totals }: Report): ReportFigure[] {
  if (getParkingAndTolls(totals).eq(0)) return [];
  return [
    { label: 'Parking and tolls', value: formatDollars(getParkingAndTolls(totals)) },
    {
      label: 'Mileage, parking and tolls',
      value: formatDollars(getCombinedTotal(totals)),
      isTotal: true,
    },
  ];
}

function listNonBusinessFigures({ totals, criteria, commuteMiles, group }: Report): ReportFigure[] {
  if (group) return [];
  const figures: ReportFigure[] = [];
  if (criteria.classification !== 'business') {
    const value = `${formatMiles(totals.miles.minus(totals.businessMiles))} mi`;
    figures.push({ label: NON_BUSINESS_LABELS[criteria.classification], value });
  }
  if (commuteMiles.gt(0)) {
    const label = totals.commuteMiles.gt(0) ? 'Of which commuting' : 'Commuting, not deducted';
    figures.push({ label, value: `${formatMiles(commuteMiles)} mi` });
  }
  return figures;
}

/** Returns the groups of lines that a screen shows under the deduction. */
export function listReportFigures(report: Report): ReportFigure[][] {
  return [
    listMileageFigures(report),
    listExpenseFigures(report),
    listNonBusinessFigures(report),
  ].filter((figures) => figures.length > 0);
}
