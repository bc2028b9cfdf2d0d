import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../app/routes';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TextButton } from '../../components/TextButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { OnboardingHero } from './OnboardingHero';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { StepDescription } from './StepDescription';
import { StepIndicator } from './StepIndicator';
import { useOnboardingFlow } from './useOnboardingFlow';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { stepId, completeStep, showPreviousStep } = useOnboardingFlow();
  const step = ONBOARDING_STEPS[stepId];
  const isFirstStep = stepId === 'welcome';
  return (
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
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        {!isFirstStep && <StepIndicator stepId={stepId} />}
        <Button
          label={step.acceptLabel ?? 'Continue'}
          onPress={() => {
            completeStep(true);
          }}
        />
        <View style={styles.secondaryAction}>
          {isFirstStep && (
            <TextButton
              label="Restore from a backup"
              onPress={() => {
                navigation.navigate('Restore');
              }}
            />
          )}
          {step.isOptional && (
            <TextButton
              label="Not now"
              onPress={() => {
                completeStep(false);
              }}
            />
          )}
        </View>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
  backButton: { position: 'absolute', top: SPACING.xs, left: SPACING.lg },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  // Keeps the primary button at one position on every step.
  secondaryAction: { minHeight: MIN_TOUCH_SIZE },
}));
