import { useState } from 'react';
import { useCore } from '../../app/AppContext';
import { findAdjacentStep, type OnboardingStepId } from '../../domain/onboarding';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { completeOnboardingStep } from '../../operations/completeOnboardingStep';
import { ONBOARDING_STEPS } from './onboardingSteps';

export function useOnboardingFlow() {
  const core = useCore();
  const [stepId, setStepId] = useState<OnboardingStepId>('welcome');

  function showPreviousStep(): void {
    setStepId(findAdjacentStep(stepId, -1, core.deviceStore.permissions) ?? stepId);
  }

  const { run: completeStep } = useAsyncAction(async (isAccepted: boolean) => {
    setStepId((await completeOnboardingStep(core, stepId, isAccepted)) ?? stepId);
  }, 'That didn’t work');

  useAnnouncement(ONBOARDING_STEPS[stepId].title);
  useBackButton(stepId !== 'welcome', showPreviousStep);

  return { stepId, completeStep, showPreviousStep };
}
