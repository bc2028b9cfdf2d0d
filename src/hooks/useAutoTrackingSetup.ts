import { useCore } from '../app/AppContext';
import { PROBLEM_MESSAGES, SYSTEM_LABELS } from '../components/settings/trackingProblemText';
import { canPromptForAlways } from '../domain/trackingHealth';
import {
  enableAutoTracking,
  openSettingsForAlways,
} from '../operations/location/enableAutoTracking';
import { getTrackingConditions } from '../operations/location/getTrackingConditions';
import { requestPermission } from '../operations/location/requestPermission';
import { updateSettings } from '../operations/settings/updateSettings';
import { useConfirm } from './useConfirm';

/** Returns a function that turns auto-tracking on, after asking for the access that it lacks. */
export function useAutoTrackingSetup(): () => Promise<void> {
  const core = useCore();
  const confirm = useConfirm();

  async function promptForAlways(): Promise<void> {
    if (core.deviceStore.permissions.foregroundLocation !== 'granted') {
      const isAccepted = await confirm({
        title: 'Record drives automatically?',
        message: `The app uses your location to log your miles, even when it’s closed. Trips stay on this phone. Next, choose ${SYSTEM_LABELS.whileUsing}.`,
        confirmLabel: 'Continue',
        cancelLabel: 'Not now',
      });
      if (!isAccepted || !(await requestPermission(core, 'foregroundLocation'))) return;
      // Android 9 and earlier have one location permission.
      if (await enableAutoTracking(core)) return;
    }
    const isAccepted = await confirm({
      title: 'Record while the app is closed?',
      message: `The app needs your location in the background to log drives from your pocket. Next, choose ${SYSTEM_LABELS.alwaysInPrompt}.`,
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
    await requestPermission(core, 'backgroundLocation');
    await enableAutoTracking(core);
  }

  async function offerSystemSettings(): Promise<void> {
    const isAccepted = await confirm({
      title: 'Auto-tracking needs your location',
      message: PROBLEM_MESSAGES.locationNotAlways,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await openSettingsForAlways(core);
  }

  return async function setUpAutoTracking() {
    if (await enableAutoTracking(core)) return;
    await updateSettings(core, { isLocationBannerDismissed: false });
    if (canPromptForAlways(getTrackingConditions(core))) await promptForAlways();
    else await offerSystemSettings();
  };
}
