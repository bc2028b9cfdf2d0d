import { useCore } from '../app/AppContext';
import type { LabeledAction } from '../components/controls/LabeledAction';
import { canPromptForAlways, type TrackingProblem } from '../domain/trackingHealth';
import { openSettingsForAlways } from '../operations/location/enableAutoTracking';
import { requestPermission } from '../operations/location/requestPermission';
import { restartTracking } from '../operations/location/restartTracking';
import type { PermissionKind, SystemSettingsPage } from '../services/Permissions';
import { useAsyncAction } from './useAsyncAction';
import { useAutoTrackingSetup } from './useAutoTrackingSetup';
import { useTrackingSelector } from './useTrackingSelector';

interface Remedy {
  label: string;
  applyRemedy: () => Promise<unknown>;
}

/** Returns the one action that solves `problem`. The calling component must be an `observer`. */
export function useTrackingRemedy(problem: TrackingProblem): LabeledAction {
  const core = useCore();
  const setUpAutoTracking = useAutoTrackingSetup();
  const isAlwaysPromptAvailable = useTrackingSelector(canPromptForAlways);

  function createSettingsRemedy(page: SystemSettingsPage): Remedy {
    const applyRemedy = () => core.services.permissions.openSystemSettings(page);
    return { label: 'Open Settings', applyRemedy };
  }

  function createPermissionRemedy(kind: PermissionKind, label: string): Remedy {
    if (core.deviceStore.permissions[kind] === 'denied') return createSettingsRemedy('app');
    return { label, applyRemedy: () => requestPermission(core, kind) };
  }

  function selectRemedy(): Remedy {
    switch (problem) {
      case 'locationServicesOff':
        return createSettingsRemedy('locationServices');
      case 'locationNotAlways':
        return isAlwaysPromptAvailable
          ? { label: 'Allow location', applyRemedy: setUpAutoTracking }
          : { label: 'Open Settings', applyRemedy: () => openSettingsForAlways(core) };
      case 'locationApproximate':
        return createSettingsRemedy('app');
      case 'storageFailure':
      case 'registrationFailure':
      case 'notificationFailure':
        return { label: 'Try again', applyRemedy: () => core.tracker.synchronize() };
      case 'noSignal':
        return { label: 'Restart tracking', applyRemedy: () => restartTracking(core) };
      case 'autoTrackingOff':
        return { label: 'Turn on', applyRemedy: setUpAutoTracking };
      case 'batteryOptimized':
        return createSettingsRemedy('batteryOptimization');
      case 'motionOff':
        return createPermissionRemedy('motion', 'Allow motion');
      case 'notificationsOff':
        return createPermissionRemedy('notifications', 'Allow notifications');
    }
  }

  const { label, applyRemedy } = selectRemedy();
  return { label, onPress: useAsyncAction(applyRemedy, 'That didn’t work').run };
}
