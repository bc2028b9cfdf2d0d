import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import type { Filing } from '../../domain/filing';
import { formatCount, formatInteger } from '../../domain/formatNumber';

export function FilingStatusCard({ filing }: { filing: Filing }) {
  const { problems, completeTripCount, year } = filing;
  const { tripCount } = filing.report.totals;
  return (
    <Card>
      <View>
        <AppText role="heading" variant="title">
          {problems.length > 0
            ? `${formatCount(problems.length, 'thing')} to fix`
            : 'Nothing to fix'}
        </AppText>
        <AppText color="textMuted">
          {tripCount === 0
            ? `No business trips in ${year} yet.`
            : `${formatInteger(completeTripCount)} of ${formatCount(tripCount, 'business trip')} in ${year} ${completeTripCount === 1 || tripCount === 1 ? 'is' : 'are'} complete.`}
        </AppText>
      </View>
      {tripCount > 0 && (
        <ProgressBar label="Complete trips" fraction={completeTripCount / tripCount} />
      )}
    </Card>
  );
}
