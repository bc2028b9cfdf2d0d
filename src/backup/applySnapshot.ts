import { COLLECTIONS } from '../database/collections';
import type { Database } from '../database/Database';
import { compareBySort } from '../database/repositories/createRepositories';
import type { Snapshot } from '../database/snapshots/Snapshot';
import { BUNDLED_RATE_PERIODS, selectRateUpdates } from '../domain/money/bundledRates';
import { processInBatches, type ProgressListener } from '../domain/processInBatches';
import { DEFAULT_SETTINGS, type Settings } from '../domain/records/settings';
import { mergeReferences } from './mergeReferences';
import type { TripSelection } from './selectTrips';
import { collectLegIds } from './tripSummary';

interface ApplyOptions extends TripSelection {
  settingsChanges?: Partial<Settings>;
  onProgress?: ProgressListener;
}

/** Returns the records that depend on both this phone's data and `snapshot`. */
async function mergeRecords(
  database: Database,
  snapshot: Snapshot,
  { retainedTrips, settingsChanges }: ApplyOptions,
) {
  const [snapshotSettings = DEFAULT_SETTINGS] = await snapshot.readRecords(COLLECTIONS.settings);
  // These follow the permissions and the consent that the user gave on this phone.
  const { onboarded, autoTracking, autoNameStops } = await database.settings.getSettings();
  const settings = {
    ...snapshotSettings,
    onboarded,
    autoTracking,
    autoNameStops,
    ...settingsChanges,
  };

  const { purposes, vehicles, changedReferences } = mergeReferences(
    retainedTrips,
    { purposes: await database.purposes.findAll(), vehicles: await database.vehicles.findAll() },
    {
      purposes: (await snapshot.readRecords(COLLECTIONS.purposes)).sort(compareBySort),
      vehicles: (await snapshot.readRecords(COLLECTIONS.vehicles)).sort(compareBySort),
      defaultVehicleId: settings.defaultVehicleId,
    },
  );
  const referencesById = new Map(
    changedReferences.map((references) => [references.id, references]),
  );
  const trips = await database.trips.findByIds([...referencesById.keys()]);
  const changedTrips = trips.map((trip) => ({ ...trip, ...referencesById.get(trip.id) }));
  return { settings, purposes, vehicles, changedTrips };
}

/**
 * Replaces this phone's data with that of `snapshot` in one transaction, except for the tracker
 * state and `retainedTrips`. Call it inside `blockWrites`.
 */
export async function applySnapshot(
  database: Database,
  snapshot: Snapshot,
  options: ApplyOptions,
): Promise<void> {
  const { retainedTrips, copiedTrips, onProgress } = options;
  const { mainTables } = database.files;
  const merged = await mergeRecords(database, snapshot, options);
  const namedLocations = await snapshot.readRecords(COLLECTIONS.namedLocations);
  const spotLabels = await snapshot.readRecords(COLLECTIONS.spotLabels);
  const ratePeriods = await snapshot.readRecords(COLLECTIONS.ratePeriods);
  const rateUpdates = selectRateUpdates(ratePeriods, BUNDLED_RATE_PERIODS);

  await database.files.runTransaction(async () => {
    await mainTables.replaceAllRecords(COLLECTIONS.settings, [merged.settings]);
    await mainTables.replaceAllRecords(COLLECTIONS.purposes, merged.purposes);
    await mainTables.replaceAllRecords(COLLECTIONS.vehicles, merged.vehicles);
    await mainTables.replaceAllRecords(COLLECTIONS.namedLocations, namedLocations);
    await mainTables.replaceAllRecords(COLLECTIONS.spotLabels, spotLabels);
    await mainTables.replaceAllRecords(COLLECTIONS.ratePeriods, ratePeriods);
    await mainTables.saveRecords(COLLECTIONS.ratePeriods, rateUpdates);

    const retainedIds = retainedTrips.map(({ id }) => id);
    await mainTables.deleteRowsExcept(COLLECTIONS.trips, retainedIds);
    await mainTables.deleteRowsExcept(COLLECTIONS.routes, collectLegIds(retainedTrips));
    await mainTables.saveRecords(COLLECTIONS.trips, merged.changedTrips);
    await processInBatches(
      copiedTrips,
      async (trips) => {
        const tripIds = trips.map(({ id }) => id);
        await mainTables.copyRows(COLLECTIONS.trips, snapshot, tripIds);
        await mainTables.copyRows(COLLECTIONS.routes, snapshot, collectLegIds(trips));
      },
      onProgress,
    );
  });
}
