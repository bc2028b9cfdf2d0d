import type { Core } from '../../app/Core';
import type { Settings } from '../../domain/records/settings';

/** Stores `changes`, and passes those that affect location updates on to the tracker. */
export async function updateSettings(core: Core, changes: Partial<Settings>): Promise<void> {
  await core.database.settings.updateSettings(changes);
  if ('autoTracking' in changes || 'batterySaver' in changes) await core.tracker.synchronize();
}
