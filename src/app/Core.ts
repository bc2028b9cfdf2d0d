import type { Database } from '../database/Database';
import type { CoreServices } from '../services/Services';
import type { DeviceStore } from '../stores/DeviceStore';
import type { SettingsStore } from '../stores/SettingsStore';
import type { TrackerStore } from '../stores/TrackerStore';
import type { Tracker } from '../tracking/Tracker';

/** The app without its screens. Background tasks, screens, scripts and tests all run on it. */
export interface Core {
  services: CoreServices;
  database: Database;
  tracker: Tracker;
  settingsStore: SettingsStore;
  trackerStore: TrackerStore;
  deviceStore: DeviceStore;
  close(): Promise<void>;
}
