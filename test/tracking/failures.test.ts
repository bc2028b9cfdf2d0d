import { when } from 'mobx';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { UserError } from '../../src/domain/UserError';
import { restartTracking } from '../../src/operations/location/restartTracking';
import { mockErrorLog } from '../helpers/expectedErrors';
import { simulateFullDisk } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';
import { driveTo, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  getLegMiles,
  openAppAfterMinutes,
} from './trackerHelpers';

async function createCoreWithSilentLogger() {
  const { core, services } = await createTrackingCore();
  mockErrorLog(services);
  return { core, services };
}

describe.each([
  ['registration', 'location', 'applyConfiguration'],
  ['notification', 'notifier', 'scheduleNotification'],
])('a %s failure', (failure, serviceName, methodName) => {
  async function driveWithFailure() {
    const { core, services } = await createCoreWithSilentLogger();
    const spy = jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValue(new Error('rejected'));
    await deliverSteps(core, [driveTo(3_000)]);
    return { core, spy };
  }

  test('loses no fix', async () => {
    const { core } = await driveWithFailure();

    expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86']]);
  });

  test('is published until the next event retries successfully', async () => {
    const { core, spy } = await driveWithFailure();
    expect(core.trackerStore.failure).toBe(failure);
    spy.mockRestore();

    await deliverSteps(core, [stopForMinutes(0.1)], 3_000);

    expect(core.trackerStore.failure).toBeNull();
  });
});

test('drives that are recorded on a full disk are saved once it has space', async () => {
  const { core, services } = await createCoreWithSilentLogger();
  simulateFullDisk(services);
  await deliverSteps(core, [driveTo(3_000), stopForMinutes(11), driveTo(5_000)]);
  expect(core.trackerStore.failure).toBe('storage');

  services.sqlite.onStatement = null;

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86'], ['1.24']]);
});

test('restarting tracking on a full disk keeps the unsaved drive', async () => {
  const { core, services } = await createCoreWithSilentLogger();
  simulateFullDisk(services);
  await deliverSteps(core, [driveTo(3_000)]);

  await restartTracking(core);
  services.sqlite.onStatement = null;

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86']]);
});

test('Stop rejects on a full disk, and a timer saves the drive later', async () => {
  const { core, services } = await createCoreWithSilentLogger();
  await deliverSteps(core, [driveTo(3_000)]);
  simulateFullDisk(services);
  await expect(core.tracker.stopRecording()).rejects.toThrow(UserError);
  services.sqlite.onStatement = null;

  services.clock.advanceTime(MINUTE_MS);
  await when(() => core.trackerStore.failure === null);

  expect(getLegMiles(await readTrips(core))).toEqual([['1.86']]);
});
