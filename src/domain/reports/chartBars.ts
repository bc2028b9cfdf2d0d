import { formatDate } from '../dates/formatDate';
import { formatDollars, formatMiles } from '../numbers/formatNumber';
import type { Report } from './report';
import type { TimelineUnit } from './timeline';

export interface ChartBar {
  /** `June 2026`. */
  label: string;
  /** Empty where the axis has no room for it. */
  axisLabel: string;
  valueText: string;
  /** The bar's height relative to the tallest, from 0 to 1. */
  fraction: number;
}

const MAX_MONTH_INITIAL_COUNT = 12;
const MAX_WIDE_LABEL_COUNT = 6;
const PATTERNS: Record<TimelineUnit, { label: string; axis: string }> = {
  day: { label: 'MMM d', axis: 'd' },
  month: { label: 'MMMM yyyy', axis: 'MMM' },
  year: { label: 'yyyy', axis: 'yyyy' },
};

/** Returns bars of the deduction, or of the miles if `report` has no business trip. */
export function buildChartBars({ timeline: { unit, buckets }, totals }: Report): ChartBar[] {
  const showsDeduction = totals.businessTripCount > 0;
  const field = showsDeduction ? 'deduction' : 'miles';
  const maxValue = Math.max(...buckets.map((bucket) => bucket.totals[field].toNumber()));
  const usesInitials =
    unit === 'month' &&
    buckets.length > MAX_WIDE_LABEL_COUNT &&
    buckets.length <= MAX_MONTH_INITIAL_COUNT;
  const axisPattern = usesInitials ? 'MMMMM' : PATTERNS[unit].axis;
  const labelInterval = usesInitials ? 1 : Math.ceil(buckets.length / MAX_WIDE_LABEL_COUNT);
  return buckets.map(({ date, totals: { [field]: value } }, index) => ({
    label: formatDate(date, PATTERNS[unit].label),
    axisLabel: index % labelInterval === 0 ? formatDate(date, axisPattern) : '',
    valueText: showsDeduction ? formatDollars(value) : `${formatMiles(value)} mi`,
    fraction: maxValue === 0 ? 0 : value.toNumber() / maxValue,
  }));
}
