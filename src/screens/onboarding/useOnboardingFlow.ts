import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { useCore } from '../../app/AppContext';
import { findAdjacentStep, type OnboardingStepId } from '../../domain/onboarding';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { completeOnboardingStep } from '../../operations/completeOnboardingStep';
import { ONBOARDING_STEPS } from './onboardingSteps';

export function useOnboardingFlow() {
  const core = useCore();
  const [stepId, setStepId] = useState<OnboardingStepId>('welcome');

  const showStep = useCallback((nextStepId: OnboardingStepId | null) => {
    if (nextStepId === null) return false;
    setStepId(nextStepId);
    AccessibilityInfo.announceForAccessibility(ONBOARDING_STEPS[nextStepId].title);
    return true;
  }, []);

  /** Returns false on the first step, where Android's back button leaves the app. */
  const showPreviousStep = useCallback(
    () => showStep(findAdjacentStep(stepId, -1, core.deviceStore.permissions)),
    [core, showStep, stepId],
  );

  const { run: completeStep } = useAsyncAction(
    async (isAccepted: boolean) => showStep(await completeOnboardingStep(core, stepId, isAccepted)),
    'That didn’t work',
  );

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', showPreviousStep);
      return () => {
        subscription.remove();
      };
    }, [showPreviousStep]),
  );

  return { stepId, completeStep, showPreviousStep };
}
