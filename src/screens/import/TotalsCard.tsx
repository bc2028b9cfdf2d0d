import { StyleSheet, View } from 'react-native';
import { FigureRow } from '../../components/content/FigureRow';
import { Headline } from '../../components/content/Headline';
import { Card, Separator } from '../../components/layout/Card';
import { formatDateRange } from '../../domain/dates/formatDate';
import type { DateRange } from '../../domain/dates/localDate';
import { formatCount, formatDollars, formatMiles } from '../../domain/numbers/formatNumber';
import { type ImportTotals, sumCategoryTotals } from '../../import/summarizeImport';
import { SPACING } from '../../theme/metrics';

const CATEGORY_ROWS = [
  { category: 'business', label: 'Business' },
  { category: 'personal', label: 'Personal' },
  { category: 'commute', label: 'Commute' },
  { category: 'unclassified', label: 'Unclassified' },
] as const;

interface TotalsCardProps {
  caption: string;
  totals: ImportTotals;
  range: DateRange;
}

export function TotalsCard({ caption, totals, range }: TotalsCardProps) {
  const { tripCount, miles } = sumCategoryTotals(Object.values(totals));
  return (
    <Card>
      <Headline
        role="heading"
        caption={caption}
        figure={formatCount(tripCount, 'trip')}
        detail={`${formatMiles(miles)} mi · ${formatDateRange(range)}`}
      />
      <View style={styles.separator}>
        <Separator />
      </View>
      {CATEGORY_ROWS.filter(({ category }) => totals[category].tripCount > 0).map(
        ({ category, label }) => (
          <FigureRow
            key={category}
            label={`${label} · ${formatCount(totals[category].tripCount, 'trip')}`}
            value={`${formatMiles(totals[category].miles)} mi`}
          />
        ),
      )}
      <FigureRow
        label="Deduction"
        value={formatDollars(totals.business.potentialDeduction)}
        isTotal
      />
    </Card>
  );
}

const styles = StyleSheet.create({ separator: { paddingVertical: SPACING.xs } });
