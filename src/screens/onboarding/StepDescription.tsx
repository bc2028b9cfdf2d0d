import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText';
import { IconTile } from '../../components/content/IconTile';
import { SlideInView } from '../../components/layout/SlideInView';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import type { OnboardingStep } from './onboardingSteps';

export function StepDescription({ step }: { step: OnboardingStep }) {
  // The title's own line break fits only a regular phone at a regular text size.
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <SlideInView distance={SPACING.md} style={styles.description}>
      <AppText role="heading" variant="title">
        {isLargeText || isNarrowScreen ? step.title.replace('\n', ' ') : step.title}
      </AppText>
      {step.points.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.point}>
          <IconTile icon={icon} />
          <View style={styles.pointText}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  description: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
  point: { flexDirection: 'row', gap: SPACING.md },
  pointText: { flex: 1, gap: 2 },
});
