import type { Core } from '../app/Core';

/**
 * Runs `task`, which replaces stored data, with no tracker event or other write in between. The
 * settings store holds the new values before the tracker resumes.
 */
export function replaceData({ database, tracker }: Core, task: () => Promise<void>): Promise<void> {
  const { files, settings, purposes, ratePeriods, namedLocations, vehicles } = database;
  return files.runExclusive(() =>
    tracker.runExclusive(async () => {
      await files.blockWrites(task);
      // Each read resolves after the observers of its collection have received the same result.
      await Promise.all([
        settings.getSettings(),
        ...[purposes, ratePeriods, namedLocations, vehicles].map((list) => list.findAll()),
      ]);
    }),
  );
}
