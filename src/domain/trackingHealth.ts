import type { PermissionSnapshot } from '../services/Permissions';

/** With auto-tracking on, this long without a location event means that tracking has stopped. */
export const SILENCE_TIMEOUT_DAYS = 3;

/** A problem that loses drives. The Inbox shows the first one. */
export type BlockingProblem =
  | 'locationServicesOff'
  | 'locationNotAlways'
  | 'locationApproximate'
  | 'storageFailure'
  | 'registrationFailure';

export type TrackingProblem =
  | BlockingProblem
  | 'autoTrackingOff'
  | 'noSignal'
  | 'batteryOptimized'
  | 'motionOff'
  | 'notificationsOff'
  | 'notificationFailure';

export interface TrackingConditions {
  permissions: PermissionSnapshot;
  autoTracking: boolean;
  isLocationBannerDismissed: boolean;
  isRecording: boolean;
  failure: 'storage' | 'registration' | 'notification' | null;
  /** Calendar days since the last location event, or null if none has arrived. */
  signalAgeDays: number | null;
}

export function hasAlwaysAccess(permissions: PermissionSnapshot): boolean {
  return (
    permissions.foregroundLocation === 'granted' && permissions.backgroundLocation === 'granted'
  );
}

/** `paused` means that the toggle is on, but a blocking problem prevents recording. */
export type AutoTrackingStatus = 'on' | 'paused' | 'off';

export function getAutoTrackingStatus(conditions: TrackingConditions): AutoTrackingStatus {
  // The setting stays true after a revocation, so that tracking resumes with the permission.
  if (!conditions.autoTracking || !hasAlwaysAccess(conditions.permissions)) return 'off';
  return findBlockingProblems(conditions).length > 0 ? 'paused' : 'on';
}

/** Returns the problems in order of urgency. */
function findBlockingProblems(conditions: TrackingConditions): BlockingProblem[] {
  const { permissions, failure } = conditions;
  const problems: BlockingProblem[] = [];
  if (!permissions.isLocationServiceEnabled) problems.push('locationServicesOff');
  if (!hasAlwaysAccess(permissions)) problems.push('locationNotAlways');
  if (permissions.foregroundLocation === 'granted' && !permissions.isLocationPrecise) {
    problems.push('locationApproximate');
  }
  if (failure === 'storage') problems.push('storageFailure');
  if (failure === 'registration') problems.push('registrationFailure');
  return problems;
}

/** Returns every problem that the Tracking check lists, in order of urgency. */
export function findTrackingProblems(conditions: TrackingConditions): TrackingProblem[] {
  const { permissions, autoTracking, signalAgeDays } = conditions;
  const problems: TrackingProblem[] = findBlockingProblems(conditions);
  // A blocking problem already explains a missing signal.
  if (autoTracking && problems.length === 0 && (signalAgeDays ?? 0) >= SILENCE_TIMEOUT_DAYS) {
    problems.push('noSignal');
  }
  // Granting Always also turns auto-tracking on, so the two are one problem.
  if (!autoTracking && hasAlwaysAccess(permissions)) problems.push('autoTrackingOff');
  if (permissions.isBatteryOptimized) problems.push('batteryOptimized');
  if (permissions.motion !== 'granted') problems.push('motionOff');
  if (permissions.notifications !== 'granted') problems.push('notificationsOff');
  else if (conditions.failure === 'notification') problems.push('notificationFailure');
  return problems;
}

export function findBannerProblem(conditions: TrackingConditions): BlockingProblem | null {
  const { permissions, autoTracking, isRecording, isLocationBannerDismissed, failure } = conditions;
  const isSetupPending = !hasAlwaysAccess(permissions) && !isLocationBannerDismissed;
  // A user who enters trips by hand needs no location.
  if (!autoTracking && !isRecording && !isSetupPending) {
    return failure === 'storage' ? 'storageFailure' : null;
  }
  // Start now records without Always.
  const isRelevant = (problem: BlockingProblem) => !isRecording || problem !== 'locationNotAlways';
  return findBlockingProblems(conditions).find(isRelevant) ?? null;
}

/** What dismissing the banner stores: the user does without auto-tracking. */
export const MANUAL_TRACKING_SETTINGS = { autoTracking: false, isLocationBannerDismissed: true };

export function canDismissBanner(conditions: TrackingConditions): boolean {
  if (getAutoTrackingStatus(conditions) !== 'off') return false;
  return findBannerProblem({ ...conditions, ...MANUAL_TRACKING_SETTINGS }) === null;
}

/** Returns whether system prompts can still grant Always. Otherwise only system settings can. */
export function canPromptForAlways({ permissions, autoTracking }: TrackingConditions): boolean {
  // iOS shows its Always prompt once, but reports `undetermined` again after a downgrade.
  if (autoTracking && permissions.foregroundLocation === 'granted') return false;
  return permissions.foregroundLocation !== 'denied' && permissions.backgroundLocation !== 'denied';
}
