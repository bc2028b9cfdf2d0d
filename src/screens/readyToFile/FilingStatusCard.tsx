import { View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Card } from '../../components/layout/Card';
import type { Filing } from '../../domain/filing/filing';
import { formatCount, formatInteger } from '../../domain/numbers/formatNumber';

function formatCompletion({ completeTripCount, report, year }: Filing): string {
  const { tripCount } = report.totals;
  if (tripCount === 0) return `No business trips in ${year} yet.`;
  const share = `${formatInteger(completeTripCount)} of ${formatCount(tripCount, 'business trip')}`;
  const verb = completeTripCount === 1 || tripCount === 1 ? 'is' : 'are';
  return `${share} in ${year} ${verb} complete.`;
}

export function FilingStatusCard({ filing }: { filing: Filing }) {
  const { problems, completeTripCount } = filing;
  const { tripCount } = filing.report.totals;
  return (
    <Card>
      <View>
        <AppText role="heading" variant="title">
          {problems.length > 0
            ? `${formatCount(problems.length, 'thing')} to fix`
            : 'Nothing to fix'}
        </AppText>
        <AppText color="textMuted">{formatCompletion(filing)}</AppText>
      </View>
      {tripCount > 0 && (
        <ProgressBar label="Complete trips" fraction={completeTripCount / tripCount} />
      )}
    </Card>
  );
}
