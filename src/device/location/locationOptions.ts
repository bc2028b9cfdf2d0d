import {
  Accuracy,
  ActivityType,
  type LocationRegion,
  type LocationTaskOptions,
  type LocationTaskServiceOptions,
} from 'expo-location';
import type { Position } from '../../domain/places/geo';

const GEOFENCE_RADIUS_METERS = 150;
const ANDROID_ARMED_DISTANCE_METERS = 75;

function getGpsIntervalMs(batterySaver: boolean): number {
  return batterySaver ? 30_000 : 5_000;
}

// No iOS option set has a `distanceInterval`: with one, iOS 16.4 and later may suspend the app.

export const IOS_ARMED_OPTIONS: LocationTaskOptions = {
  accuracy: Accuracy.Balanced,
  pausesUpdatesAutomatically: false,
};

export function getIosGpsOptions(batterySaver: boolean): LocationTaskOptions {
  return {
    accuracy: Accuracy.High,
    activityType: ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // iOS ignores `timeInterval`. This option batches the fixes instead.
    deferredUpdatesInterval: getGpsIntervalMs(batterySaver),
  };
}

export function getAndroidArmedOptions(batterySaver: boolean): LocationTaskOptions {
  return {
    accuracy: Accuracy.Balanced,
    timeInterval: batterySaver ? 60_000 : 30_000,
    distanceInterval: ANDROID_ARMED_DISTANCE_METERS,
  };
}

export function getAndroidGpsOptions(batterySaver: boolean): LocationTaskOptions {
  return {
    accuracy: Accuracy.High,
    timeInterval: getGpsIntervalMs(batterySaver),
    // With the default of 50 m, a parked car would send no fix to end its trip.
    distanceInterval: 0,
  };
}

/** The text cannot change in the background, so it describes both parking and driving. */
export const ANDROID_FOREGROUND_SERVICE: LocationTaskServiceOptions = {
  notificationTitle: 'Mileage tracking is on',
  notificationBody: 'Your drives are logged on this phone.',
  killServiceOnDestroy: false,
};

/** Two regions have the same `identifier` only if they have the same `center`. */
export function createParkedRegion(center: Position): LocationRegion {
  return {
    identifier: `parked:${center.lat},${center.lng}`,
    latitude: center.lat,
    longitude: center.lng,
    radius: GEOFENCE_RADIUS_METERS,
    notifyOnEnter: false,
    notifyOnExit: true,
  };
}
