import '../../test/expoMocks/mockExpoModules';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking } from 'react-native';
import { isAndroid, phone } from '../../test/expoMocks/mockPhone';
import { DevicePermissions } from './DevicePermissions';

const KINDS = ['foregroundLocation', 'backgroundLocation', 'motion', 'notifications'];

test('reports battery optimization only on Android', async () => {
  const { isBatteryOptimized } = await new DevicePermissions().getSnapshot();

  expect(isBatteryOptimized).toBe(isAndroid ? true : null);
});

test.each(['isLocationPrecise', 'isLocationServiceEnabled'])(
  'reports %s as false while location is granted',
  async (fieldName) => {
    phone[fieldName] = false;

    const snapshot = await new DevicePermissions().getSnapshot();

    expect(snapshot).toMatchObject({ foregroundLocation: 'granted', [fieldName]: false });
  },
);

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: false }, 'denied'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  phone.responseOverrides.notifications = response;

  expect((await new DevicePermissions().getSnapshot()).notifications).toBe(expectedStatus);
});

test.each(KINDS)('an accepted request grants only %s', async (kind) => {
  phone.grantedKinds.clear();
  const permissions = new DevicePermissions();

  await permissions.requestPermission(kind);

  const snapshot = await permissions.getSnapshot();
  expect(KINDS.filter((item) => snapshot[item] === 'granted')).toEqual([kind]);
});

test('a refused request counts as denied although canAskAgain stays true', async () => {
  phone.grantedKinds.clear();
  phone.isPromptAccepted = false;
  const permissions = new DevicePermissions();

  await permissions.requestPermission('motion');

  expect((await permissions.getSnapshot()).motion).toBe('denied');
});

test('a grant in system settings replaces a refusal', async () => {
  phone.grantedKinds.clear();
  phone.isPromptAccepted = false;
  const permissions = new DevicePermissions();
  await permissions.requestPermission('motion');

  phone.grantedKinds.add('motion');

  expect((await permissions.getSnapshot()).motion).toBe('granted');
});

test.each([
  ['app', null],
  ['locationServices', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['batteryOptimization', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
])('opens the %s page, or the app page where there is none', async (page, androidAction) => {
  const expectedCalls = isAndroid && androidAction ? [[androidAction]] : [];

  await new DevicePermissions().openSystemSettings(page);

  expect(startActivityAsync.mock.calls).toEqual(expectedCalls);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1 - expectedCalls.length);
});
