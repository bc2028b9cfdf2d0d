import { getCombinedTotal, getParkingAndTolls } from '../../domain/money/tripTotals';
import {
  formatDecimal,
  formatDollars,
  formatInteger,
  formatRate,
} from '../../domain/numbers/formatNumber';
import { getAppliedSubtotals, type Report } from '../../domain/reports/report';
import { includesBusinessTrips } from '../../domain/reports/reportCriteria';
import type { Block } from './blocks';
import { FIGURES_HEIGHT_PX } from './stylesheet';

const MAX_LARGE_FIGURE_COUNT = 5;

interface Figure {
  label: string;
  value: string;
  isAccented?: boolean;
}

function getRateFigures(report: Report): Figure[] {
  const rates = getAppliedSubtotals(report).map(({ rate }) => rate);
  const values = [...new Set(rates.map(({ period }) => Number(period.centsPerMile)))];
  if (values.length === 0) return [];
  const isPublished = rates.every((rate) => rate.isConfirmed && !rate.period.isUserEdited);
  const label = isPublished ? 'IRS rate' : 'Rate';
  const value =
    values.length <= 2
      ? values.map(formatRate).join(', ')
      : `${formatRate(Math.min(...values))}–${formatRate(Math.max(...values))}`;
  return [{ label: values.length === 1 ? label : `${label}s`, value }];
}

function getFigures(report: Report): Figure[] {
  const { totals, criteria } = report;
  const hasBusinessTrips = includesBusinessTrips(criteria);
  const figures: Figure[] = [
    { label: 'Trips', value: formatInteger(totals.tripCount) },
    hasBusinessTrips
      ? { label: 'Business miles', value: formatDecimal(totals.businessMiles, 2) }
      : { label: 'Miles', value: formatDecimal(totals.miles, 2) },
  ];
  if (totals.commuteMiles.gt(0)) {
    figures.push({ label: 'Commuting miles', value: formatDecimal(totals.commuteMiles, 2) });
  }
  if (!hasBusinessTrips) return figures;
  figures.push(...getRateFigures(report));
  figures.push({ label: 'Deduction', value: formatDollars(totals.deduction), isAccented: true });
  if (getParkingAndTolls(totals).gt(0)) {
    figures.push({ label: 'Parking and tolls', value: formatDollars(getParkingAndTolls(totals)) });
    figures.push({ label: 'Combined total', value: formatDollars(getCombinedTotal(totals)) });
  }
  if (criteria.includesReimbursements) {
    figures.push({ label: 'Outstanding', value: formatDollars(totals.outstanding) });
  }
  return figures;
}

/** Returns the strip of headline figures on the log's first page. */
export function renderLogFigures(report: Report): Block {
  const figures = getFigures(report).map(
    ({ label, value, isAccented }) =>
      `<div${isAccented ? ' class="accent"' : ''}><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  const className = figures.length > MAX_LARGE_FIGURE_COUNT ? 'figures compact' : 'figures';
  return { html: `<dl class="${className}">${figures.join('')}</dl>`, heightPx: FIGURES_HEIGHT_PX };
}
