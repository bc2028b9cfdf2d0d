import { updateSettings } from '../../src/operations/settings/updateSettings';
import { deliverFixes } from '../helpers/deliverFixes';
import { buildRoadFix, driveTo, getRoadPosition, stopForMinutes } from '../helpers/trackSteps';
import { createTrackingCore, deliverSteps } from './trackerHelpers';

test('keeps GPS on while the trip can resume', async () => {
  const { core, services } = await createTrackingCore();

  await deliverSteps(core, [driveTo(3_000), stopForMinutes(9.9)]);

  expect(services.location.configuration.mode).toBe('gps');
});

test('turns GPS off and moves the geofence to the parked position when the trip ends', async () => {
  const { core, services } = await createTrackingCore();

  await deliverSteps(core, [driveTo(3_000), stopForMinutes(10)]);

  expect(services.location.configuration).toEqual({
    mode: 'armed',
    batterySaver: false,
    geofenceCenter: getRoadPosition(3_000),
  });
});

test('turns GPS on at a geofence exit', async () => {
  const { core, services } = await createTrackingCore();

  await core.tracker.handleGeofenceExit();

  expect(services.location.configuration.mode).toBe('gps');
});

test('passes a change of battery saver on', async () => {
  const { core, services } = await createTrackingCore();

  await updateSettings(core, { batterySaver: true });

  expect(services.location.configuration.batterySaver).toBe(true);
});

test('registers an unchanged configuration again at each return to the foreground', async () => {
  const { services } = await createTrackingCore();
  const applyConfiguration = jest.spyOn(services.location, 'applyConfiguration');

  await services.lifecycle.enterForeground();

  expect(applyConfiguration.mock.calls).toMatchObject([[{ mode: 'armed' }]]);
});

test('turns location off when Always permission is revoked', async () => {
  const { services } = await createTrackingCore();
  services.permissions.updateSnapshot({ backgroundLocation: 'denied' });

  await services.lifecycle.enterForeground();

  expect(services.location.configuration.mode).toBe('off');
});

test.each([
  ['granted', 'gps'],
  ['denied', 'armed'],
])(
  'with motion permission %s, automotive activity leaves the mode at %s',
  async (motion, expectedMode) => {
    const { services } = await createTrackingCore();
    services.permissions.updateSnapshot({ motion });
    await services.lifecycle.enterForeground();

    await services.motion.reportAutomotiveActivity();

    expect(services.location.configuration.mode).toBe(expectedMode);
  },
);

test.each([
  { batterySaver: true, meters: 76, isMoving: true, expected: { sampleCount: 1, mode: 'gps' } },
  { batterySaver: true, meters: 76, isMoving: false, expected: { sampleCount: 1, mode: 'armed' } },
  { batterySaver: true, meters: 74, isMoving: true, expected: { sampleCount: 0, mode: 'armed' } },
  { batterySaver: false, meters: 76, isMoving: true, expected: { sampleCount: 0, mode: 'armed' } },
])(
  'accelerometer hint for coarse fixes: %j',
  async ({ batterySaver, meters, isMoving, expected }) => {
    const { core, services } = await createTrackingCore({ batterySaver });
    services.motion.isMoving = isMoving;

    await deliverFixes(core, [
      buildRoadFix(0, 0),
      buildRoadFix(60, meters, null, 100),
      buildRoadFix(61, meters, null, 100),
    ]);

    expect({
      sampleCount: services.motion.sampleCount,
      mode: services.location.configuration.mode,
    }).toEqual(expected);
  },
);
