import * as Battery from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  PermissionKind,
  Permissions,
  PermissionSnapshot,
  PermissionStatus,
  SystemSettingsPage,
} from '../services/Permissions';
import { createChannels } from './notifications/notificationSetup';

type PermissionResponse = Location.PermissionResponse;

const PERMISSION_REQUESTS: Record<PermissionKind, () => Promise<PermissionResponse>> = {
  foregroundLocation: () => Location.requestForegroundPermissionsAsync(),
  backgroundLocation: () => Location.requestBackgroundPermissionsAsync(),
  motion: () => Location.requestMotionActivityPermissionsAsync(),
  notifications: async () => {
    // Android 13 shows its prompt only for an app that has a channel.
    await createChannels();
    return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
};

const ANDROID_SETTINGS_ACTIONS = {
  locationServices: ActivityAction.LOCATION_SOURCE_SETTINGS,
  batteryOptimization: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

export class DevicePermissions implements Permissions {
  /** `canAskAgain` can stay true where no prompt appears, so a refused request counts as denied. */
  private readonly refusedKinds = new Set<PermissionKind>();

  async getSnapshot(): Promise<PermissionSnapshot> {
    const [foreground, background, motion, notifications, isServiceEnabled, isBatteryOptimized] =
      await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.getMotionActivityPermissionsAsync(),
        Notifications.getPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
        Platform.OS === 'android' ? Battery.isBatteryOptimizationEnabledAsync() : null,
      ]);
    return {
      foregroundLocation: this.getStatus('foregroundLocation', foreground),
      backgroundLocation: this.getStatus('backgroundLocation', background),
      motion: this.getStatus('motion', motion),
      notifications: this.getStatus('notifications', notifications),
      isLocationServiceEnabled: isServiceEnabled,
      // Approximate location also has the status `granted`.
      isLocationPrecise:
        foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isBatteryOptimized,
    };
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    if (!isGranted(await PERMISSION_REQUESTS[kind]())) this.refusedKinds.add(kind);
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    // iOS has a public link only to the app's own page.
    if (Platform.OS === 'ios' || page === 'app') await Linking.openSettings();
    else await startActivityAsync(ANDROID_SETTINGS_ACTIONS[page]);
  }

  private getStatus(kind: PermissionKind, response: PermissionResponse): PermissionStatus {
    if (isGranted(response)) return 'granted';
    // Android 13 reports notifications as `denied` before the first request, with `canAskAgain`.
    return response.canAskAgain && !this.refusedKinds.has(kind) ? 'undetermined' : 'denied';
  }
}

/** Reads `status`, because Android leaves `granted` true for notifications that are turned off. */
function isGranted(response: PermissionResponse): boolean {
  return response.status === Location.PermissionStatus.GRANTED;
}
