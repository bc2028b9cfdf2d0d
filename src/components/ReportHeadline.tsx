import { View } from 'react-native';
import { formatDateRange } from '../domain/formatDate';
import { formatCount, formatDollars, formatMiles } from '../domain/formatNumber';
import type { Report } from '../domain/report';
import { AppText } from './AppText';

/** A longer amount already fills the width of a small phone. */
const MAX_SCALED_LENGTH = '$9,999.99'.length;

export function ReportHeadline({ report: { criteria, totals } }: { report: Report }) {
  const deduction = formatDollars(totals.deduction);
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
        allowFontScaling={deduction.length <= MAX_SCALED_LENGTH}
        aria-label={`Deduction, ${deduction}`}
      >
        {deduction}
      </AppText>
      <AppText color="textMuted">
        {formatMiles(totals.businessMiles)} business miles · {formatCount(totals.tripCount, 'trip')}
      </AppText>
    </View>
  );
}
