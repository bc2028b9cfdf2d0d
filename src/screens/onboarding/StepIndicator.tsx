import { View } from 'react-native';
import { ONBOARDING_STEP_IDS, type OnboardingStepId } from '../../domain/onboarding';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';

const NUMBERED_STEP_IDS = ONBOARDING_STEP_IDS.slice(1);

export function StepIndicator({ stepId }: { stepId: OnboardingStepId }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${NUMBERED_STEP_IDS.indexOf(stepId) + 1} of ${NUMBERED_STEP_IDS.length}`}
      style={styles.indicator}
    >
      {NUMBERED_STEP_IDS.map((id) => (
        <View key={id} style={[styles.dot, id === stepId && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: { flexDirection: 'row', alignSelf: 'center', gap: 6, marginBottom: SPACING.sm },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round, backgroundColor: colors.switchOff },
  currentDot: { width: 18, backgroundColor: colors.accent },
}));
