import { View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { Card } from '../../components/layout/Card';
import type { TripProblem, TripProblemKind } from '../../domain/filing/filingProblem';
import { formatProblemDetail, formatProblemTitle } from '../../domain/filing/formatFilingProblem';

const INSTRUCTIONS: Record<TripProblemKind, string> = {
  unclassified: 'Only business trips are deducted. Open a trip, or tap Select to classify several.',
  missingPurpose:
    'The IRS expects a business purpose for each trip. Open a trip, or tap Select, then More, to set several.',
  missingDestination:
    'The IRS expects a destination for each trip. Open a trip, then name its last stop or add the property.',
  overlapping:
    'A drive may be in your log twice. Delete the copy, or correct the times of a trip you entered.',
};

export function ProblemSummaryCard({ problem }: { problem: TripProblem }) {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="figure">
          {formatProblemTitle(problem)}
        </AppText>
        <AppText variant="bodyStrong" color="accent">
          {formatProblemDetail(problem)}
        </AppText>
      </View>
      <AppText color="textMuted">{INSTRUCTIONS[problem.kind]}</AppText>
    </Card>
  );
}
