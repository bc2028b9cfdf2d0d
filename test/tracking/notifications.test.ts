import { updateSettings } from '../../src/operations/settings/updateSettings';
import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { buildRoadTrack, driveTo, getRoadPosition, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  deliverSteps,
  openAppAfterMinutes,
  restartCore,
  suspendForMinutes,
} from './trackerHelpers';

const THREE_DAYS_MINUTES = 3 * 24 * 60;
const SILENCE_TITLE = 'Your drives may not be recording';

function getTitlesAfterMinutes(core, minutes) {
  suspendForMinutes(core, minutes);
  return core.services.notifier.getShownNotifications().map(({ title }) => title);
}

describe('reminder', () => {
  test.each([
    [9.9, []],
    [10, ['New trip: 1.9 mi — classify it']],
  ])(
    '%d minutes after the last movement, with no code run, shows %j',
    async (minutes, expected) => {
      const { core } = await createTrackingCore();

      await deliverSteps(core, [driveTo(3_000)]);

      expect(getTitlesAfterMinutes(core, minutes)).toEqual(expected);
    },
  );

  test('carries the id of the saved trip', async () => {
    const { core, services } = await createTrackingCore();
    await deliverSteps(core, [driveTo(3_000)]);

    const [trip] = await openAppAfterMinutes(core);

    expect(services.notifier.getShownNotifications()).toMatchObject([{ tripId: trip.id }]);
  });

  test('is sent for a trip that starts and ends within one late batch', async () => {
    const { core, services } = await createTrackingCore();
    const fixes = buildRoadTrack([driveTo(3_000), stopForMinutes(15)]);
    services.clock.setTimestamp(fixes.at(-1).timestamp);

    await core.tracker.handleFixes(fixes);

    expect(getTitlesAfterMinutes(core, 1)).toEqual(['New trip: 1.9 mi — classify it']);
  });

  test('covers both legs of a resumed trip, once', async () => {
    const { core } = await createTrackingCore();

    await deliverSteps(core, [driveTo(3_000), stopForMinutes(6), driveTo(6_000)]);

    expect(getTitlesAfterMinutes(core, 5)).toEqual([]);
    expect(getTitlesAfterMinutes(core, 5)).toEqual(['New trip: 3.7 mi — classify it']);
  });

  test.each([
    ['will be discarded', driveTo(300), {}],
    ['is low-speed', driveTo(1_000, 6), {}],
    ['starts in work hours', driveTo(3_000), { autoClassify: true }],
  ])('is not sent for a trip that %s', async (_, step, settings) => {
    const { core } = await createTrackingCore(settings);

    await deliverSteps(core, [step]);

    expect(getTitlesAfterMinutes(core, 60)).toEqual([]);
  });

  test('is cancelled when the car reaches a location that will classify the trip', async () => {
    const { core } = await createTrackingCore({ autoClassify: true });
    await core.database.namedLocations.saveItems([
      buildNamedLocation({ position: getRoadPosition(3_000), defaultStatus: 'personal' }),
    ]);
    suspendForMinutes(core, 4 * 60);

    await deliverSteps(core, [driveTo(3_000)]);

    expect(getTitlesAfterMinutes(core, 60)).toEqual([]);
  });

  test('is not scheduled again by a launch after the user has classified the trip', async () => {
    const { core } = await createTrackingCore();
    await deliverSteps(core, [driveTo(3_000)]);
    const [trip] = await openAppAfterMinutes(core, 4);
    await classifyTrips(core, [trip.id], 'business');

    const restartedCore = await restartCore(core);

    expect(getTitlesAfterMinutes(restartedCore, 60)).toEqual([]);
  });
});

describe('silence warning', () => {
  test.each([
    [THREE_DAYS_MINUTES - 1, []],
    [THREE_DAYS_MINUTES, [SILENCE_TITLE]],
  ])('after %d minutes without a fix, shows %j', async (minutes, expected) => {
    const { core } = await createTrackingCore();

    expect(getTitlesAfterMinutes(core, minutes)).toEqual(expected);
  });

  test('is postponed by a fix', async () => {
    const { core } = await createTrackingCore();
    suspendForMinutes(core, THREE_DAYS_MINUTES - 1);

    await deliverSteps(core, []);

    expect(getTitlesAfterMinutes(core, THREE_DAYS_MINUTES - 1)).toEqual([]);
  });

  test('is not postponed by opening the app', async () => {
    const { core } = await createTrackingCore();

    await openAppAfterMinutes(core, THREE_DAYS_MINUTES - 1);

    expect(getTitlesAfterMinutes(core, 1)).toEqual([SILENCE_TITLE]);
  });

  test('is cancelled when auto-tracking is turned off', async () => {
    const { core } = await createTrackingCore();

    await updateSettings(core, { autoTracking: false });

    expect(getTitlesAfterMinutes(core, THREE_DAYS_MINUTES)).toEqual([]);
  });
});
