import type { Repositories } from './Database';

/** Resolves once the observers of the settings and of each list have the result of a transaction. */
export async function waitForObservers(repositories: Repositories): Promise<void> {
  const { settings, purposes, ratePeriods, namedLocations, vehicles } = repositories;
  // Each read shares its `RxQuery` with the observers of its collection.
  await Promise.all([
    settings.getSettings(),
    ...[purposes, ratePeriods, namedLocations, vehicles].map((list) => list.findAll()),
  ]);
}
