import { screen } from '@testing-library/react-native';
import { pressButton } from './formControls';
import { createServicesWithPermissions } from './permissions';

/** Waits for the onboarding step whose title matches `titlePattern`, and presses `buttonName`. */
export async function answerOnboardingStep(user, titlePattern, buttonName) {
  await screen.findByRole('heading', { name: titlePattern });
  await pressButton(user, buttonName);
}

/** Declines every request. Location must not be granted, or there is one more step. */
export async function skipOnboarding(user) {
  await answerOnboardingStep(user, /Every showing/, 'Get started');
  await answerOnboardingStep(user, /Your log stays/, 'Continue');
  await answerOnboardingStep(user, /Your location/, 'Not now');
  await answerOnboardingStep(user, /Catch the start/, 'Not now');
  await answerOnboardingStep(user, /Sort each trip/, 'Not now');
  await answerOnboardingStep(user, /Fill in the address/, 'Not now');
}

/** Returns services on which no permission has been requested yet. */
export function createFreshInstallServices() {
  return createServicesWithPermissions({
    foregroundLocation: 'undetermined',
    backgroundLocation: 'undetermined',
    motion: 'undetermined',
    notifications: 'undetermined',
  });
}
