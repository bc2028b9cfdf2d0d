import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../app/routes';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { OnboardingHero } from './OnboardingHero';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { StepButtons } from './StepButtons';
import { StepDescription } from './StepDescription';
import { StepIndicator } from './StepIndicator';
import { useOnboardingFlow } from './useOnboardingFlow';

export function OnboardingScreen(props: ScreenProps<'Onboarding'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { stepId, completeStep, showPreviousStep } = useOnboardingFlow(props);
  const step = ONBOARDING_STEPS[stepId];
  const isFirstStep = stepId === 'welcome';
  // At large text sizes a fixed footer would cover the explanation, so it scrolls instead.
  const isLargeText = useIsLargeText();
  const footer = (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {!isFirstStep && <StepIndicator stepId={stepId} />}
      <StepButtons
        stepId={stepId}
        onAccept={() => {
          completeStep(true);
        }}
        onDecline={() => {
          completeStep(false);
        }}
      />
    </View>
  );
  return (
    <>
      <ScreenFrame>
        <View style={[styles.statusBar, { height: insets.top }]} />
        <ScrollView key={stepId} bounces={false}>
          <OnboardingHero>
            <step.Illustration />
          </OnboardingHero>
          {!isFirstStep && (
            <View style={styles.backButton}>
              <IconButton
                icon={ChevronLeft}
                label="Back"
                color="headerText"
                background="headerRaised"
                onPress={showPreviousStep}
              />
            </View>
          )}
          <StepDescription step={step} />
          {isLargeText && footer}
        </ScrollView>
      </ScreenFrame>
      {/* Outside the frame, so that a snackbar appears above the buttons. */}
      {!isLargeText && footer}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
  backButton: { position: 'absolute', top: SPACING.xs, left: SPACING.lg },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
