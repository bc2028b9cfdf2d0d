import { GeofencingEventType, type LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { LocationEventHandlers } from '../../services/LocationProvider';
import type { Logger } from '../../services/Logger';

// The platform stores registrations by task name, so renaming a task stops it at the next update.

/** The only updates task on iOS. On Android it owns the foreground service. */
export const PRIMARY_TASK_NAME = 'location-primary';
/** Android's GPS task. It has no service option, so it can start in the background. */
export const DRIVING_TASK_NAME = 'location-driving';
export const GEOFENCE_TASK_NAME = 'location-geofence';

export function defineLocationTasks(handlers: LocationEventHandlers, logger: Logger): void {
  for (const taskName of [PRIMARY_TASK_NAME, DRIVING_TASK_NAME]) {
    TaskManager.defineTask<{ locations: LocationObject[] }>(taskName, async ({ data, error }) => {
      // An event with an `error` has an empty `data`.
      if (error) logger.logError(`task ${taskName} received an error`, error);
      else await handlers.handleFixes(data.locations);
    });
  }
  TaskManager.defineTask<{ eventType: GeofencingEventType }>(
    GEOFENCE_TASK_NAME,
    async ({ data, error }) => {
      if (error) logger.logError(`task ${GEOFENCE_TASK_NAME} received an error`, error);
      // iOS reports `Enter` at registration, even with `notifyOnEnter: false`.
      else if (data.eventType === GeofencingEventType.Exit) await handlers.handleGeofenceExit();
    },
  );
}

/** Unlike `stopGeofencingAsync`, this also works on Android after a permission is revoked. */
export async function stopTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}
