import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { z } from 'zod';
import type { Logger } from '../../services/Logger';
import type { NotificationHandlers } from '../../services/Notifier';
import { RESPONSE_TASK_NAME } from './notificationSetup';

type NotificationResponse = Notifications.NotificationResponse;

const notificationDataSchema = z.object({ tripId: z.string().optional() });

/**
 * Passes each tap to `handlers` once. One tap can arrive from up to three sources: the listener,
 * the last response of a cold start, and Android's background task.
 */
export function listenForResponses(handlers: NotificationHandlers, logger: Logger): void {
  const deliveriesByKey = new Map<string, Promise<void>>();

  /** A duplicate receives the first delivery's promise, so the task still awaits the write. */
  function deliverResponse(response: NotificationResponse): Promise<void> {
    const { actionIdentifier, notification } = response;
    const key = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
    const delivery =
      deliveriesByKey.get(key) ??
      dispatchResponse(response, handlers).catch((error: unknown) => {
        deliveriesByKey.delete(key);
        logger.logError(`notification action ${actionIdentifier} failed`, error);
      });
    deliveriesByKey.set(key, delivery);
    return delivery;
  }

  TaskManager.defineTask<Notifications.NotificationTaskPayload>(
    RESPONSE_TASK_NAME,
    async ({ data, error }) => {
      if (error) logger.logError(`task ${RESPONSE_TASK_NAME} received an error`, error);
      else if ('actionIdentifier' in data) await deliverResponse(data);
    },
  );
  Notifications.addNotificationResponseReceivedListener((response) => {
    void deliverResponse(response);
  });
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) void deliverResponse(launchResponse);
}

async function dispatchResponse(
  { actionIdentifier, notification: { request } }: NotificationResponse,
  handlers: NotificationHandlers,
): Promise<void> {
  Notifications.clearLastNotificationResponse();
  const tripId = readTripId(request.content);
  if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
    await handlers.handleOpen(tripId);
  } else if (tripId && (actionIdentifier === 'business' || actionIdentifier === 'personal')) {
    await handlers.handleClassify(tripId, actionIdentifier);
    // Android keeps showing a notification after one of its buttons is tapped.
    await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Android's task receives the native payload, which has `dataString` in place of `data`. */
function readTripId(content: { data?: unknown; dataString?: string }): string | null {
  const data: unknown = content.data ?? JSON.parse(content.dataString ?? '{}');
  return notificationDataSchema.parse(data).tripId ?? null;
}
