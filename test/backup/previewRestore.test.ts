import { restoreBackup } from '../../src/backup/restoreBackup';
import { getYearRange } from '../../src/domain/dates/localDate';
import { createReportCriteria } from '../../src/domain/reports/reportCriteria';
import { loadReport } from '../../src/operations/reports/loadReport';
import { renderCsv } from '../../src/reports/renderCsv';
import { buildTrip } from '../helpers/buildTrip';
import { createCoreWithData } from '../helpers/createTestCore';
import { readTrips } from '../helpers/storedData';
import { importCsv } from '../import/importHelpers';
import {
  BACKUP_TRIP,
  createBackupFile,
  EARLIER_TRIP,
  LATER_DATE,
  LATER_TRIP,
  previewFile,
  restoreFile,
  saveBackup,
} from './backupHelpers';

test('previews the date of the backup and what happens to each trip of this phone', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP, buildTrip(), buildTrip()] });
  const { core } = await createCoreWithData({ trips: [BACKUP_TRIP, EARLIER_TRIP, LATER_TRIP] });

  expect(await previewFile(core, path)).toMatchObject({
    backup: { manifest: { createdAt: '2026-03-10T21:00:00.000Z' }, trips: { length: 3 } },
    replacedTripCount: 2,
    removedTripCount: 1,
    retainedTripCount: 1,
    copiedTripCount: 3,
  });
});

test('warns of exactly the trips that were typed or imported since, for an earlier time', async () => {
  const { core } = await createCoreWithData({ trips: [BACKUP_TRIP] });
  const path = await saveBackup(core);
  await core.database.trips.insertTrips([buildTrip({ source: 'manual', date: '2026-03-01' })]);
  await importCsv(core, `Date,Miles\n2026-01-05,4\n${LATER_DATE},6`);

  const preview = await previewFile(core, path);
  await restoreBackup(core, preview);

  expect(preview).toMatchObject({
    replacedTripCount: 3,
    removedTripCount: 2,
    removedRange: { startDate: '2026-01-05', endDate: '2026-03-01' },
  });
  expect(await readTrips(core)).toHaveLength(preview.retainedTripCount + preview.copiedTripCount);
});

test('a CSV from before the restore brings back only the removed trips', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP] });
  const { core } = await createCoreWithData({ trips: [BACKUP_TRIP, EARLIER_TRIP, LATER_TRIP] });
  const criteria = { ...createReportCriteria(getYearRange(2026)), classification: 'all' };
  const csvText = await renderCsv(await loadReport(core, criteria));
  await restoreFile(core, path);

  expect((await importCsv(core, csvText)).tripIds).toEqual(['earlier']);
});

test.each([
  ['recorded too', { id: 'second-recording' }],
  ['imported from an export', { id: 'backup', source: 'import', legs: EARLIER_TRIP.legs }],
])('does not warn of a trip of the backup that this phone %s', async (_name, fields) => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP] });
  const { core } = await createCoreWithData({
    trips: [buildTrip({ date: '2026-03-01', ...fields })],
  });

  expect(await previewFile(core, path)).toMatchObject({
    replacedTripCount: 1,
    removedTripCount: 0,
  });
});
