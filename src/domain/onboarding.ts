import type { PermissionKind, PermissionSnapshot } from '../services/Permissions';

/** A step that asks for a permission has the id of its `PermissionKind`. */
export const ONBOARDING_STEP_IDS = [
  'welcome',
  'privacy',
  'foregroundLocation',
  'backgroundLocation',
  'motion',
  'notifications',
  'stopNames',
] as const;

export type OnboardingStepId = (typeof ONBOARDING_STEP_IDS)[number];

export function isPermissionStep(stepId: OnboardingStepId): stepId is PermissionKind {
  return stepId !== 'welcome' && stepId !== 'privacy' && stepId !== 'stopNames';
}

/** Returns the step after `stepId`, or before it if `direction` is -1. Returns null at either end. */
export function findAdjacentStep(
  stepId: OnboardingStepId,
  direction: 1 | -1,
  permissions: PermissionSnapshot,
): OnboardingStepId | null {
  const adjacentId = ONBOARDING_STEP_IDS[ONBOARDING_STEP_IDS.indexOf(stepId) + direction] ?? null;
  // Both platforms grant background location only after foreground location.
  const isUnavailable =
    adjacentId === 'backgroundLocation' && permissions.foregroundLocation !== 'granted';
  return isUnavailable ? findAdjacentStep(adjacentId, direction, permissions) : adjacentId;
}
