import { buildFix } from '../../dev/fakes/buildTrack';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { updateSettings } from '../../src/operations/settings/updateSettings';
import { readTrips } from '../helpers/storedData';
import { driveTo, getRoadPosition, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  getLegMiles,
  openAppAfterMinutes,
} from './trackerHelpers';

test.each([
  [true, 'armed'],
  [false, 'off'],
])(
  'Start now and Stop record one drive with autoTracking %s',
  async (autoTracking, expectedMode) => {
    const { core, services } = await createTrackingCore({ autoTracking });
    await core.tracker.startRecording();
    await deliverSteps(core, [stopForMinutes(12), driveTo(3_000)]);

    const isSaved = await core.tracker.stopRecording();

    expect(isSaved).toBe(true);
    expect(getLegMiles(await readTrips(core))).toEqual([['1.86']]);
    expect(services.location.configuration.mode).toBe(expectedMode);
  },
);

test('Start now turns GPS on and shows the recording without Always permission', async () => {
  const { core, services } = await createTrackingCore({ autoTracking: false });
  services.permissions.updateSnapshot({ backgroundLocation: 'denied' });
  await services.lifecycle.enterForeground();

  await core.tracker.startRecording();

  expect(services.location.configuration.mode).toBe('gps');
  expect(core.trackerStore.recording).toEqual({
    startedAt: services.clock.getTimestamp(),
    miles: 0,
  });
});

test('Start now records a drive below the start speed and does not flag it', async () => {
  const { core } = await createTrackingCore({ autoTracking: false });
  await core.tracker.startRecording();

  await deliverSteps(core, [driveTo(600, 3)]);

  expect(await openAppAfterMinutes(core)).toMatchObject([
    { distanceMiles: '0.37', isLowSpeed: false },
  ]);
});

test('Start now ignores a cached position from before it', async () => {
  const { core, services } = await createTrackingCore({ autoTracking: false });
  await core.tracker.startRecording();

  await core.tracker.handleFixes([
    buildFix(services.clock.getTimestamp() - 60 * MINUTE_MS, getRoadPosition(-2_000)),
  ]);
  await deliverSteps(core, [driveTo(3_000)]);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86']]);
});

test('Start now without Stop ends with the trip and records no later drive', async () => {
  const { core, services } = await createTrackingCore({ autoTracking: false });
  await core.tracker.startRecording();

  await deliverSteps(core, [driveTo(3_000), stopForMinutes(11), driveTo(6_000)]);

  expect(services.location.configuration.mode).toBe('off');
  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86']]);
});

test('Stop reports a drive that is too short to save', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(300)]);

  expect(await core.tracker.stopRecording()).toBe(false);
  expect(await readTrips(core)).toEqual([]);
});

test('a drive soon after Stop is a new trip', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);
  await core.tracker.stopRecording();

  await deliverSteps(core, [stopForMinutes(1), driveTo(5_000)], 3_000);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86'], ['1.24']]);
});

test('turning auto-tracking off saves the drive so far and ignores the rest', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);

  await updateSettings(core, { autoTracking: false });
  await deliverSteps(core, [driveTo(6_000)], 3_000);

  expect(core.trackerStore.recording).toBeNull();
  expect(getLegMiles(await readTrips(core))).toEqual([['1.86']]);
});

test('turning auto-tracking off does not stop a drive from Start now', async () => {
  const { core } = await createTrackingCore();
  await core.tracker.startRecording();
  await deliverSteps(core, [driveTo(3_000)]);

  await updateSettings(core, { autoTracking: false });
  await deliverSteps(core, [driveTo(6_000)], 3_000);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['3.73']]);
});

test('does not start at the parked position after auto-tracking was off', async () => {
  const { core } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000)]);
  await updateSettings(core, { autoTracking: false });
  await openAppAfterMinutes(core);
  await updateSettings(core, { autoTracking: true });

  await deliverSteps(core, [driveTo(6_000)], 4_000);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['1.86'], ['1.24']]);
});
