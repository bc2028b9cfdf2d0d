import { map } from 'rxjs';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/records/settings';
import { SINGLETON_ID } from '../collections';
import type { SettingsRepository } from '../Database';
import type { RecordStore } from '../RecordStore';

/** The collection is empty until the first update. */
function selectSettings(records: Settings[]): Settings {
  return records[0] ?? DEFAULT_SETTINGS;
}

export function createSettingsRepository(store: RecordStore<Settings>): SettingsRepository {
  return {
    getSettings: async () => selectSettings(await store.findAll()),
    observeSettings: () => store.observeAll().pipe(map(selectSettings)),

    async updateSettings(changes) {
      await store.replaceRecords([SINGLETON_ID], (records) => [
        { ...selectSettings(records), ...changes },
      ]);
      await store.findAll();
    },
  };
}
