import { filter, firstValueFrom } from 'rxjs';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { mergeTrips } from '../../src/operations/trips/mergeTrips';
import { splitTrip } from '../../src/operations/trips/splitTrip';
import { buildMultiLegTrip } from '../helpers/buildMultiLegTrip';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { createCoreWithData, createTestCore } from '../helpers/createTestCore';
import { readAllData, readTrips } from '../helpers/storedData';
import {
  BACKUP_TRIP,
  buildRoute,
  createBackupFile,
  EARLIER_TRIP,
  LATER_TRIP,
  previewFile,
  restoreFile,
  saveBackup,
} from './backupHelpers';

test('replaces earlier trips and keeps later ones, each with its route', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP], routes: [buildRoute(BACKUP_TRIP)] });
  const trips = [EARLIER_TRIP, LATER_TRIP];
  const { core } = await createCoreWithData({ trips, routes: trips.map(buildRoute) });

  await restoreFile(core, path);

  expect(await readTrips(core)).toEqual([BACKUP_TRIP, LATER_TRIP]);
  expect(await core.database.routes.findByIds(['backup-leg', 'earlier-leg', 'later-leg'])).toEqual(
    [BACKUP_TRIP, LATER_TRIP].map(buildRoute),
  );
});

test('keeps the purpose and the vehicle of a later trip', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP], vehicles: [buildVehicle()] });
  const purpose = { id: 'closing', label: 'Closing', builtIn: false, isArchived: false, sort: 10 };
  const { core } = await createCoreWithData({
    trips: [{ ...LATER_TRIP, purposeId: 'closing' }],
    purposes: [purpose],
    vehicles: [buildVehicle({ id: 'pickup', name: 'Pickup' })],
  });

  await restoreFile(core, path);

  const { trips, purposes, vehicles } = await readAllData(core);
  expect(trips).toMatchObject([{ vehicleId: null }, { purposeId: 'closing', vehicleId: 'pickup' }]);
  expect(purposes).toContainEqual(purpose);
  expect(vehicles).toMatchObject([{ id: 'sedan' }, { id: 'pickup' }]);
});

test('keeps a trip that was stored between the preview and the confirmation', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP] });
  const { core } = await createTestCore();
  const preview = await previewFile(core, path);
  await core.database.trips.insertTrips([LATER_TRIP]);

  await restoreBackup(core, preview);

  expect(await readTrips(core)).toEqual([BACKUP_TRIP, LATER_TRIP]);
});

test('keeps a trip that is stored during the restore', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP] });
  const { core } = await createTestCore();
  let write;

  await restoreBackup(core, await previewFile(core, path), () => {
    write ??= core.database.trips.insertTrips([LATER_TRIP]);
  });
  await write;

  expect(await readTrips(core)).toEqual([BACKUP_TRIP, LATER_TRIP]);
});

test('counts a trip once after it was merged with a later one', async () => {
  const { core } = await createCoreWithData({
    trips: [buildTrip({ id: 'a', startTime: '14:00' })],
  });
  const path = await saveBackup(core);
  await core.database.trips.insertTrips([buildTrip({ id: 'b', startTime: '15:30', miles: '7' })]);
  await mergeTrips(core, ['a', 'b'], {});

  await restoreFile(core, path);

  expect(await readTrips(core)).toMatchObject([{ distanceMiles: '12' }]);
});

test('counts a trip once after it was split', async () => {
  const trip = buildMultiLegTrip();
  const { core } = await createCoreWithData({ trips: [trip] });
  const path = await saveBackup(core);
  await splitTrip(core, trip.id, 1);

  await restoreFile(core, path);

  expect(await readTrips(core)).toEqual([trip]);
});

test('restores a trip that was recording on another phone as unclassified', async () => {
  const path = await createBackupFile({ trips: [{ ...BACKUP_TRIP, status: 'recording' }] });
  const { core } = await createTestCore();

  await restoreFile(core, path);

  expect(await readTrips(core)).toEqual([BACKUP_TRIP]);
});

test('restores the settings, except those that need permission or consent on this phone', async () => {
  const settings = {
    agentName: 'Sample Agent',
    onboarded: true,
    autoTracking: true,
    autoNameStops: true,
  };
  const path = await createBackupFile({ settings });
  const { core } = await createTestCore();

  await restoreFile(core, path);

  expect(core.settingsStore.settings).toMatchObject({
    agentName: 'Sample Agent',
    lastBackupAt: '2026-03-10T21:00:00.000Z',
    onboarded: false,
    autoTracking: false,
    autoNameStops: false,
  });
});

test('restores spot labels', async () => {
  const { core } = await createTestCore();
  const position = { lat: 33.15, lng: -96.82 };
  await core.database.spotLabels.saveLabel(position, 'Sign shop');
  const path = await saveBackup(core);
  await core.database.spotLabels.saveLabel(position, null);

  await restoreFile(core, path);

  expect(await core.database.spotLabels.findLabel(position)).toBe('Sign shop');
});

test('replaces an outdated rate of the backup with the bundled one', async () => {
  const path = await createBackupFile({
    ratePeriods: [{ ...BUNDLED_RATE_PERIODS[0], centsPerMile: '40' }],
  });
  const { core } = await createTestCore();

  await restoreFile(core, path);

  expect(core.settingsStore.ratePeriods).toEqual(BUNDLED_RATE_PERIODS);
});

test('a subscription from before the restore follows later edits', async () => {
  const path = await createBackupFile({ trips: [BACKUP_TRIP] });
  const { core } = await createTestCore();
  const businessTrips = core.database.trips.observeTrips({
    statuses: ['business'],
    order: 'newestFirst',
  });
  const firstResult = firstValueFrom(businessTrips.pipe(filter((trips) => trips.length > 0)));

  await restoreFile(core, path);
  await classifyTrips(core, ['backup'], 'business');

  expect(await firstResult).toMatchObject([{ id: 'backup' }]);
});

test('refuses a preview whose file has been replaced', async () => {
  const firstPath = await createBackupFile({ trips: [BACKUP_TRIP] });
  const secondPath = await createBackupFile({ trips: [EARLIER_TRIP] });
  const { core } = await createTestCore();
  const firstPreview = await previewFile(core, firstPath);
  await previewFile(core, secondPath);

  await expect(restoreBackup(core, firstPreview)).rejects.toThrow('Choose the file again');
});
