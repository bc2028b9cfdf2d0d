import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { Icon } from '../../components/content/Icon';
import { IconTile } from '../../components/content/IconTile';
import { ListRow } from '../../components/content/ListRow';
import { Button } from '../../components/controls/Button';
import { PROBLEM_MESSAGES } from '../../components/settings/trackingProblemText';
import type { TrackingProblem } from '../../domain/trackingHealth';
import { useTrackingRemedy } from '../../hooks/useTrackingRemedy';
import { SPACING } from '../../theme/metrics';
import { type PassedCheck, PROBLEM_HEADINGS } from './trackingChecks';

interface ProblemRowProps {
  problem: TrackingProblem;
  isMostUrgent: boolean;
}

export const ProblemRow = observer(function ProblemRow({ problem, isMostUrgent }: ProblemRowProps) {
  const { icon, title } = PROBLEM_HEADINGS[problem];
  const remedy = useTrackingRemedy(problem);
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone="warning" />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {PROBLEM_MESSAGES[problem]}
        </AppText>
        <Button
          {...remedy}
          variant={isMostUrgent ? 'primary' : 'soft'}
          size="regular"
          style={styles.button}
        />
      </View>
    </View>
  );
});

export function PassedRow({ check }: { check: PassedCheck }) {
  return (
    <ListRow
      icon={PROBLEM_HEADINGS[check.problem].icon}
      title={check.title}
      trailing={<Icon icon={Check} color="accent" size={20} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg },
  content: { flex: 1, gap: 2 },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
});
