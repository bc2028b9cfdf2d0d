import { formatDateRange } from '../../domain/dates/formatDate';
import { formatCount, formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import type { Report } from '../../domain/reports/report';
import { Headline } from '../content/Headline';

export function ReportHeadline({ report: { criteria, totals } }: { report: Report }) {
  const rangeText = formatDateRange(criteria.range);
  const tripCountText = formatCount(totals.tripCount, 'trip');
  if (criteria.classification === 'personal' || criteria.classification === 'unclassified') {
    return (
      <Headline
        caption={`Not deducted · ${rangeText}`}
        figure={`${formatMiles(totals.miles)} mi`}
        color="personal"
        detail={tripCountText}
      />
    );
  }
  const deduction = formatDollars(totals.deduction);
  return (
    <Headline
      caption={`Deduction · ${rangeText}`}
      figure={deduction}
      aria-label={`Deduction, ${deduction}`}
      detail={`${formatMiles(totals.businessMiles)} business miles · ${tripCountText}`}
    />
  );
}
