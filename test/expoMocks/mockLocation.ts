// Rejects the calls that expo-location's LocationModule.swift and LocationModule.kt reject.
import { AppState } from 'react-native';
import {
  addListener,
  assertPermission,
  getPermission,
  isAndroid,
  phone,
  promptForPermission,
} from './mockPhone';
import { registerTask, taskManagerModule } from './mockTaskManager';

function assertAndroidRules(options) {
  if (!options.foregroundService) assertPermission('backgroundLocation');
  else if (AppState.currentState !== 'active') {
    throw new Error('foregroundService cannot start in the background');
  }
}

function assertIosRules(options) {
  if (!phone.isLocationServiceEnabled) throw new Error('location services are disabled');
  // A phone accepts this option, and then suspends the app.
  if ('distanceInterval' in options) throw new Error('distanceInterval must be omitted on iOS');
}

export const locationModule = {
  ...jest.requireActual('expo-location'),

  async startLocationUpdatesAsync(taskName, options) {
    assertPermission('foregroundLocation');
    if (isAndroid) assertAndroidRules(options);
    else assertIosRules(options);
    registerTask(taskName, options);
  },
  async startGeofencingAsync(taskName, regions) {
    assertPermission('backgroundLocation');
    registerTask(taskName, { regions });
  },
  async stopGeofencingAsync(taskName) {
    if (isAndroid) assertPermission('backgroundLocation');
    await taskManagerModule.unregisterTaskAsync(taskName);
  },
  async watchMotionActivityAsync(listener) {
    if (!isAndroid && !phone.grantedKinds.has('motion')) await promptForPermission('motion');
    assertPermission('motion');
    return addListener(phone.activityListeners, listener);
  },

  hasServicesEnabledAsync: async () => phone.isLocationServiceEnabled,
  getForegroundPermissionsAsync: async () => ({
    ...(await getPermission('foregroundLocation')),
    ...(isAndroid
      ? { android: { accuracy: phone.isLocationPrecise ? 'fine' : 'coarse' } }
      : { ios: { accuracy: phone.isLocationPrecise ? 'full' : 'reduced' } }),
  }),
  getBackgroundPermissionsAsync: () => getPermission('backgroundLocation'),
  getMotionActivityPermissionsAsync: () => getPermission('motion'),
  requestForegroundPermissionsAsync: () => promptForPermission('foregroundLocation'),
  requestBackgroundPermissionsAsync: () => promptForPermission('backgroundLocation'),
  requestMotionActivityPermissionsAsync: () => promptForPermission('motion'),

  getCurrentPositionAsync: jest.fn(),
  geocodeAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
};
