import type { Core } from '../../app/Core';
import { updateSettings } from './updateSettings';

export async function dismissSwipeHint(core: Core): Promise<void> {
  if (core.settingsStore.settings.hasSeenSwipeHint) return;
  try {
    await updateSettings(core, { hasSeenSwipeHint: true });
  } catch (error) {
    // The classification is already stored, so the caller must not report a failed save.
    core.services.logger.logError('write of hasSeenSwipeHint failed', error);
  }
}
