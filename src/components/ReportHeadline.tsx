import { formatDateRange } from '../domain/formatDate';
import { formatCount, formatDollars, formatMiles } from '../domain/formatNumber';
import type { Report } from '../domain/report';
import { Headline } from './Headline';

export function ReportHeadline({ report: { criteria, totals } }: { report: Report }) {
  const deduction = formatDollars(totals.deduction);
  return (
    <Headline
      caption={`Deduction · ${formatDateRange(criteria.range)}`}
      figure={deduction}
      aria-label={`Deduction, ${deduction}`}
      detail={`${formatMiles(totals.businessMiles)} business miles · ${formatCount(totals.tripCount, 'trip')}`}
    />
  );
}
