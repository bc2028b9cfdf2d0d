import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Position } from '../../domain/places/geo';
import type { AppLifecycle } from '../../services/AppLifecycle';
import type {
  LocationConfiguration,
  LocationEventHandlers,
  LocationProvider,
} from '../../services/LocationProvider';
import type { Logger } from '../../services/Logger';
import { getCurrentPosition } from './getCurrentPosition';
import {
  ANDROID_FOREGROUND_SERVICE,
  createParkedRegion,
  getAndroidArmedOptions,
  getAndroidGpsOptions,
  getIosGpsOptions,
  IOS_ARMED_OPTIONS,
} from './locationOptions';
import {
  defineLocationTasks,
  DRIVING_TASK_NAME,
  GEOFENCE_TASK_NAME,
  PRIMARY_TASK_NAME,
  stopTask,
} from './locationTasks';

export class DeviceLocationProvider implements LocationProvider {
  readonly getCurrentPosition = getCurrentPosition;
  /** The serialized options that each task has received since the last return to the foreground. */
  private readonly appliedOptionsByTask = new Map<string, string>();
  private readonly lifecycle: AppLifecycle;
  private readonly logger: Logger;

  constructor(lifecycle: AppLifecycle, logger: Logger) {
    this.lifecycle = lifecycle;
    this.logger = logger;
    // A task stays registered but inactive after location was off, so each return registers again.
    lifecycle.addForegroundListener(() => {
      this.appliedOptionsByTask.clear();
      return Promise.resolve();
    });
  }

  defineTasks(handlers: LocationEventHandlers): void {
    defineLocationTasks(handlers, this.logger);
  }

  async applyConfiguration(configuration: LocationConfiguration): Promise<void> {
    const { mode, batterySaver, geofenceCenter } = configuration;
    if (mode === 'off') {
      await this.stopTasks(DRIVING_TASK_NAME, PRIMARY_TASK_NAME, GEOFENCE_TASK_NAME);
      return;
    }
    const { granted: hasBackgroundPermission } = await Location.getBackgroundPermissionsAsync();
    if (Platform.OS === 'android') {
      await this.startAndroidUpdates(configuration, hasBackgroundPermission);
    } else {
      const options = mode === 'gps' ? getIosGpsOptions(batterySaver) : IOS_ARMED_OPTIONS;
      await this.startUpdates(PRIMARY_TASK_NAME, options);
    }
    if (geofenceCenter && hasBackgroundPermission) await this.startGeofence(geofenceCenter);
    else await this.stopTasks(GEOFENCE_TASK_NAME);
  }

  private async startAndroidUpdates(
    { mode, batterySaver }: LocationConfiguration,
    hasBackgroundPermission: boolean,
  ): Promise<void> {
    const gpsOptions = getAndroidGpsOptions(batterySaver);
    if (mode === 'gps' && !hasBackgroundPermission) {
      // "While using the app" permits updates only in a task that has a foreground service.
      await this.stopTasks(DRIVING_TASK_NAME);
      await this.startAndroidPrimaryTask(gpsOptions);
      return;
    }
    await this.startAndroidPrimaryTask(getAndroidArmedOptions(batterySaver));
    if (mode !== 'gps') await this.stopTasks(DRIVING_TASK_NAME);
    else if (this.lifecycle.isForeground()) await this.startUpdates(DRIVING_TASK_NAME, gpsOptions);
    else await this.startMissingUpdates(DRIVING_TASK_NAME, gpsOptions);
  }

  /** Android rejects `foregroundService` in the background. The next foreground call adds it. */
  private async startAndroidPrimaryTask(options: Location.LocationTaskOptions): Promise<void> {
    if (this.lifecycle.isForeground()) {
      const serviceOptions = { ...options, foregroundService: ANDROID_FOREGROUND_SERVICE };
      await this.startUpdates(PRIMARY_TASK_NAME, serviceOptions);
    } else {
      await this.startMissingUpdates(PRIMARY_TASK_NAME, options);
    }
  }

  /** Android can start a new runtime for each fix, and registering again would restart GPS. */
  private async startMissingUpdates(
    taskName: string,
    options: Location.LocationTaskOptions,
  ): Promise<void> {
    if (await TaskManager.isTaskRegisteredAsync(taskName)) return;
    await this.startUpdates(taskName, options);
  }

  private startUpdates(taskName: string, options: Location.LocationTaskOptions): Promise<void> {
    return this.registerTask(taskName, options, () =>
      Location.startLocationUpdatesAsync(taskName, options),
    );
  }

  /** Each registration reports the region's state, so repeating one could wake the app in a loop. */
  private async startGeofence(center: Position): Promise<void> {
    const region = createParkedRegion(center);
    if (!this.lifecycle.isForeground() && (await getRegisteredRegionId()) === region.identifier) {
      return;
    }
    await this.registerTask(GEOFENCE_TASK_NAME, region, () =>
      Location.startGeofencingAsync(GEOFENCE_TASK_NAME, [region]),
    );
  }

  private async registerTask(
    taskName: string,
    options: object,
    startTask: () => Promise<void>,
  ): Promise<void> {
    const serializedOptions = JSON.stringify(options);
    if (this.appliedOptionsByTask.get(taskName) === serializedOptions) return;
    await startTask();
    this.appliedOptionsByTask.set(taskName, serializedOptions);
  }

  private async stopTasks(...taskNames: string[]): Promise<void> {
    for (const taskName of taskNames) {
      this.appliedOptionsByTask.delete(taskName);
      await stopTask(taskName);
    }
  }
}

async function getRegisteredRegionId(): Promise<string | undefined> {
  const options = await TaskManager.getTaskOptionsAsync<{
    regions?: Location.LocationRegion[];
  } | null>(GEOFENCE_TASK_NAME);
  return options?.regions?.[0]?.identifier;
}
