import type { Core } from '../app/Core';
import { ALL_COLLECTIONS, COLLECTIONS } from '../database/collections';
import { BUNDLED_RATE_PERIODS } from '../domain/money/bundledRates';
import { BUILT_IN_PURPOSES } from '../domain/records/purpose';
import { replaceData } from './replaceData';

/** Returns the app to its state at installation. The default settings turn tracking off. */
export async function deleteAllData(core: Core): Promise<void> {
  const {
    database: { files },
    services,
  } = core;
  await replaceData(core, async () => {
    // First, because no later launch would delete the files if the process were killed.
    await services.files.deleteAllFiles();
    await files.runTransaction(async () => {
      for (const collection of ALL_COLLECTIONS) await files.mainTables.deleteAllRows(collection);
      await files.mainTables.saveRecords(COLLECTIONS.purposes, BUILT_IN_PURPOSES);
      await files.mainTables.saveRecords(COLLECTIONS.ratePeriods, BUNDLED_RATE_PERIODS);
    });
  });
  // After the tracker has loaded its empty state, so that a failure here cannot leave it running.
  await files.runExclusive(() =>
    Promise.all([
      files.compactDatabase(),
      files.deleteAllSnapshots(),
      services.notifier.cancelAllNotifications(),
    ]),
  );
}
