import type { Core } from '../app/Core';
import { waitForObservers } from '../database/waitForObservers';

/**
 * Runs `task`, which replaces stored data, with no tracker event or other write in between. The
 * settings store holds the new values before the tracker resumes.
 */
export function replaceData({ database, tracker }: Core, task: () => Promise<void>): Promise<void> {
  return database.files.runExclusive(() =>
    tracker.runExclusive(async () => {
      await database.files.blockWrites(task);
      await waitForObservers(database);
    }),
  );
}
