import { openDatabase } from '../database/openDatabase';
import type { Storage } from '../database/RxClient';
import type { CoreServices } from '../services/Services';
import { DeviceStore } from '../stores/DeviceStore';
import { SettingsStore } from '../stores/SettingsStore';
import { TrackerStore } from '../stores/TrackerStore';
import { createTracker } from '../tracking/createTracker';
import type { Core } from './Core';

/**
 * Opens the database and recovers the tracker. It imports no React Native or Expo module.
 * `storage` replaces the indexed SQLite storage, for a benchmark.
 */
export async function createCore(services: CoreServices, storage?: Storage): Promise<Core> {
  const deviceStore = new DeviceStore(services, await services.permissions.getSnapshot());
  const settingsStore = new SettingsStore();
  const trackerStore = new TrackerStore();
  const database = await openDatabase(services, storage);
  const tracker = createTracker({ services, database, settingsStore, trackerStore, deviceStore });
  const removeForegroundListener = services.lifecycle.addForegroundListener(async () => {
    await deviceStore.refreshState();
    await tracker.synchronize();
  });

  async function closeCore(): Promise<void> {
    removeForegroundListener();
    await tracker.dispose();
    settingsStore.dispose();
    await database.close();
  }

  try {
    // Inside `runExclusive`, so that a foreground event cannot reach the tracker before the settings.
    await tracker.runExclusive(() => settingsStore.connectDatabase(database, services.logger));
  } catch (error) {
    await closeCore();
    throw error;
  }
  return {
    services,
    database,
    tracker,
    settingsStore,
    trackerStore,
    deviceStore,
    close: closeCore,
  };
}
