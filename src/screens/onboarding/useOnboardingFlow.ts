import { useCore } from '../../app/AppContext';
import type { ScreenProps } from '../../app/routes';
import { findAdjacentStep, type OnboardingStepId } from '../../domain/onboarding';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { completeOnboardingStep } from '../../operations/settings/completeOnboardingStep';
import { ONBOARDING_STEPS } from './onboardingSteps';

export function useOnboardingFlow({ navigation, route }: ScreenProps<'Onboarding'>) {
  const core = useCore();
  const stepId = route.params?.stepId ?? 'welcome';

  function showStep(nextStepId: OnboardingStepId | null): void {
    if (nextStepId !== null) navigation.setParams({ stepId: nextStepId });
  }

  function showPreviousStep(): void {
    showStep(findAdjacentStep(stepId, -1, core.deviceStore.permissions));
  }

  const { run: completeStep } = useAsyncAction(async (isAccepted: boolean) => {
    showStep(await completeOnboardingStep(core, stepId, isAccepted));
  }, 'That didn’t work');

  useAnnouncement(ONBOARDING_STEPS[stepId].title);
  useBackButton(stepId !== 'welcome', showPreviousStep);

  return { stepId, completeStep, showPreviousStep };
}
