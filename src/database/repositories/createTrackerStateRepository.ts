import type { TrackerState } from '../../domain/records/trackerState';
import { SINGLETON_ID } from '../collections';
import type { TrackerStateRepository } from '../Database';
import type { RecordStore } from '../RecordStore';

export function createTrackerStateRepository(
  store: RecordStore<TrackerState>,
): TrackerStateRepository {
  return {
    getState: async () => (await store.findByIds([SINGLETON_ID]))[0] ?? null,
    saveState: (state) => store.saveRecords([state]),
  };
}
