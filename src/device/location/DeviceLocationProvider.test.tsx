import '../../../test/expoMocks/mockExpoModules';
import { Accuracy, ActivityType } from 'expo-location';
import { isAndroid, killRuntime, phone, setAppState } from '../../../test/expoMocks/mockPhone';
import { DeviceAppLifecycle } from '../DeviceAppLifecycle';
import { DeviceLocationProvider } from './DeviceLocationProvider';
import { GEOFENCE_TASK_NAME, PRIMARY_TASK_NAME } from './locationTasks';

const ARMED = { mode: 'armed', batterySaver: false, geofenceCenter: { lat: 33.1, lng: -96.7 } };
const GPS = { ...ARMED, mode: 'gps' };
const OFF = { mode: 'off', batterySaver: false, geofenceCenter: null };

function createProvider() {
  const logger = { logError: console.error };
  return new DeviceLocationProvider(new DeviceAppLifecycle(logger), logger);
}

async function createConfiguredProvider(configuration) {
  const provider = createProvider();
  await provider.applyConfiguration(configuration);
  phone.registrationCount = 0;
  return provider;
}

function findGpsOptions() {
  return [...phone.registeredTasks.values()].find(({ accuracy }) => accuracy === Accuracy.High);
}

test('armed mode registers coarse updates and no GPS', async () => {
  await createConfiguredProvider(ARMED);

  expect(phone.registeredTasks.get(PRIMARY_TASK_NAME).accuracy).toBe(Accuracy.Balanced);
  expect(findGpsOptions()).toBeUndefined();
});

test('registers a 150 m geofence around the parked position', async () => {
  await createConfiguredProvider(ARMED);

  expect(phone.registeredTasks.get(GEOFENCE_TASK_NAME).regions).toMatchObject([
    { latitude: 33.1, longitude: -96.7, radius: 150, notifyOnExit: true },
  ]);
});

test.each([
  [false, 5_000],
  [true, 30_000],
])(
  'starts GPS in the background with batterySaver %s at %d ms',
  async (batterySaver, intervalMs) => {
    const provider = await createConfiguredProvider({ ...ARMED, batterySaver });
    setAppState('background');

    await provider.applyConfiguration({ ...GPS, batterySaver });

    expect(findGpsOptions()).toMatchObject(
      isAndroid
        ? { timeInterval: intervalMs, distanceInterval: 0 }
        : { deferredUpdatesInterval: intervalMs, activityType: ActivityType.AutomotiveNavigation },
    );
  },
);

test('a new background runtime stops the GPS that an earlier one started', async () => {
  await createConfiguredProvider(GPS);
  killRuntime();

  await createProvider().applyConfiguration(ARMED);

  expect(findGpsOptions()).toBeUndefined();
  expect(phone.registeredTasks.has(PRIMARY_TASK_NAME)).toBe(true);
});

test('repeating a configuration registers nothing', async () => {
  const provider = await createConfiguredProvider(GPS);

  await provider.applyConfiguration(GPS);

  expect(phone.registrationCount).toBe(0);
});

test('a new background runtime keeps an unchanged geofence', async () => {
  await createConfiguredProvider(ARMED);
  const geofenceOptions = phone.registeredTasks.get(GEOFENCE_TASK_NAME);
  killRuntime();

  await createProvider().applyConfiguration(ARMED);

  expect(phone.registeredTasks.get(GEOFENCE_TASK_NAME)).toBe(geofenceOptions);
});

test('moves the geofence in the background', async () => {
  const provider = await createConfiguredProvider(ARMED);
  setAppState('background');

  await provider.applyConfiguration({ ...ARMED, geofenceCenter: { lat: 34, lng: -97 } });

  expect(phone.registeredTasks.get(GEOFENCE_TASK_NAME).regions).toMatchObject([{ latitude: 34 }]);
});

test('registers every task again after a return to the foreground', async () => {
  const provider = await createConfiguredProvider(GPS);
  setAppState('background');
  setAppState('active');

  await provider.applyConfiguration(GPS);

  expect(phone.registrationCount).toBe(phone.registeredTasks.size);
});

test('starts GPS with only foreground permission, for Start now', async () => {
  phone.grantedKinds.delete('backgroundLocation');
  const provider = await createConfiguredProvider(GPS);
  setAppState('background');

  await provider.applyConfiguration(GPS);

  expect([...phone.registeredTasks.values()]).toMatchObject([{ accuracy: Accuracy.High }]);
});

test('stops every task after the permissions are revoked', async () => {
  const provider = await createConfiguredProvider(GPS);
  phone.grantedKinds.clear();

  await provider.applyConfiguration(OFF);

  expect(phone.registeredTasks.size).toBe(0);
});

test('stopping resolves when no task is registered', async () => {
  await expect(createProvider().applyConfiguration(OFF)).resolves.toBeUndefined();
});

test('registers again after being stopped', async () => {
  const provider = await createConfiguredProvider(GPS);
  await provider.applyConfiguration(OFF);

  await provider.applyConfiguration(GPS);

  expect(findGpsOptions()).toBeDefined();
});

test('retries a registration that failed', async () => {
  const provider = createProvider();
  phone.grantedKinds.delete('foregroundLocation');
  await expect(provider.applyConfiguration(ARMED)).rejects.toThrow('foregroundLocation');
  phone.grantedKinds.add('foregroundLocation');

  await provider.applyConfiguration(ARMED);

  expect(phone.registeredTasks.has(PRIMARY_TASK_NAME)).toBe(true);
});

test('only Android has a foreground service, which survives background changes', async () => {
  await createConfiguredProvider(ARMED);
  killRuntime();

  await createProvider().applyConfiguration(GPS);

  expect('foregroundService' in phone.registeredTasks.get(PRIMARY_TASK_NAME)).toBe(isAndroid);
});

test('a task armed in the background gains its Android service at the next foreground', async () => {
  setAppState('background');
  const provider = await createConfiguredProvider(ARMED);
  setAppState('active');

  await provider.applyConfiguration(ARMED);

  expect('foregroundService' in phone.registeredTasks.get(PRIMARY_TASK_NAME)).toBe(isAndroid);
});
