import { View } from 'react-native';
import { formatDateRange } from '../domain/formatDate';
import { formatCount, formatDollars, formatMiles } from '../domain/formatNumber';
import type { Report } from '../domain/report';
import { AppText } from './AppText';

export function ReportHeadline({ report: { criteria, totals } }: { report: Report }) {
  return (
    <View>
      <AppText variant="captionStrong" color="textMuted">
        Deduction · {formatDateRange(criteria.range)}
      </AppText>
      <AppText
        variant="display"
        color="accent"
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-label={`Deduction, ${formatDollars(totals.deduction)}`}
      >
        {formatDollars(totals.deduction)}
      </AppText>
      <AppText color="textMuted">
        {formatMiles(totals.businessMiles)} business miles · {formatCount(totals.tripCount, 'trip')}
      </AppText>
    </View>
  );
}
