import { useCore } from '../../app/AppContext';
import { useSnackbar } from '../../components/feedback/SnackbarProvider';
import { PROBLEM_MESSAGES } from '../../components/settings/trackingProblemText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirm } from '../../hooks/useConfirm';
import { requestPermission } from '../../operations/location/requestPermission';
import type { PermissionSnapshot, SystemSettingsPage } from '../../services/Permissions';

/** Returns the handlers of Start now and Stop. Recording one drive does not need Always. */
export function useRecordingControls() {
  const core = useCore();
  const { deviceStore, settingsStore, services, tracker } = core;
  const confirm = useConfirm();
  const { showSnackbar } = useSnackbar();

  async function startRecording(): Promise<void> {
    await deviceStore.refreshState();
    if (deviceStore.permissions.foregroundLocation === 'undetermined') {
      const isAccepted = await confirm({
        title: 'Record this drive?',
        message: 'The app uses your location to measure the miles. The trip stays on this phone.',
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      });
      if (!isAccepted || !(await requestPermission(core, 'foregroundLocation'))) return;
    }
    const requiredSetting = findRequiredSetting(deviceStore.permissions);
    if (!requiredSetting) return tracker.startRecording();
    const isAccepted = await confirm({
      title: 'Can’t record this drive yet',
      message: requiredSetting.message,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await services.permissions.openSystemSettings(requiredSetting.page);
  }

  async function stopRecording(): Promise<void> {
    const isSaved = await tracker.stopRecording();
    const { minTripMiles } = settingsStore.settings;
    showSnackbar(isSaved ? 'Trip saved' : `Too short to save. The minimum is ${minTripMiles} mi.`);
  }

  return {
    startRecording: useAsyncAction(startRecording, 'Couldn’t start recording').run,
    stopRecording: useAsyncAction(stopRecording, 'Couldn’t save this trip').run,
  };
}

function findRequiredSetting(
  permissions: PermissionSnapshot,
): { page: SystemSettingsPage; message: string } | null {
  if (!permissions.isLocationServiceEnabled) {
    return { page: 'locationServices', message: PROBLEM_MESSAGES.locationServicesOff };
  }
  if (permissions.foregroundLocation !== 'granted') {
    return { page: 'app', message: 'Allow location access so the miles can be measured.' };
  }
  if (!permissions.isLocationPrecise) {
    return { page: 'app', message: PROBLEM_MESSAGES.locationApproximate };
  }
  return null;
}
