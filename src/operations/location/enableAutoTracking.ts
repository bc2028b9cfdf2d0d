import type { Core } from '../../app/Core';
import { hasAlwaysAccess } from '../../domain/trackingHealth';
import { updateSettings } from '../settings/updateSettings';

/** Turns auto-tracking on if location access is Always. Resolves to whether it did. */
export async function enableAutoTracking(core: Core): Promise<boolean> {
  await core.deviceStore.refreshState();
  if (!hasAlwaysAccess(core.deviceStore.permissions)) return false;
  await updateSettings(core, { autoTracking: true });
  return true;
}

/** Opens system settings, and turns auto-tracking on if the user returns with Always granted. */
export async function openSettingsForAlways(core: Core): Promise<void> {
  const { lifecycle, permissions } = core.services;
  const removeListener = lifecycle.addForegroundListener(async () => {
    removeListener();
    await enableAutoTracking(core);
  });
  await permissions.openSystemSettings('app');
}
