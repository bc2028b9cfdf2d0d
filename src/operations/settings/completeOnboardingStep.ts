import type { Core } from '../../app/Core';
import { findAdjacentStep, isPermissionStep, type OnboardingStepId } from '../../domain/onboarding';
import { enableAutoTracking } from '../location/enableAutoTracking';
import { requestPermission } from '../location/requestPermission';
import { updateSettings } from './updateSettings';

/** Applies the user's answer to `stepId`. Resolves to the next step, or to null after the last. */
export async function completeOnboardingStep(
  core: Core,
  stepId: OnboardingStepId,
  isAccepted: boolean,
): Promise<OnboardingStepId | null> {
  if (stepId === 'stopNames') {
    await updateSettings(core, { autoNameStops: isAccepted, onboarded: true });
  } else if (isAccepted && isPermissionStep(stepId)) {
    await requestPermission(core, stepId);
    if (stepId === 'backgroundLocation') await enableAutoTracking(core);
  }
  return findAdjacentStep(stepId, 1, core.deviceStore.permissions);
}
