import * as Notifications from 'expo-notifications';
import type { Logger } from '../../services/Logger';
import type { LocalNotification, NotificationHandlers, Notifier } from '../../services/Notifier';
import { listenForResponses } from './listenForResponses';
import {
  createChannels,
  registerReminderActions,
  REMINDER_CATEGORY_ID,
  REMINDER_CHANNEL_ID,
  WARNING_CHANNEL_ID,
} from './notificationSetup';

/** iOS rejects an interval trigger of 0 s. */
const MIN_DELAY_SECONDS = 1;

export class DeviceNotifier implements Notifier {
  private isSetUp = false;
  private readonly logger: Logger;

  constructor(logger: Logger) {
    this.logger = logger;
  }

  setHandlers(handlers: NotificationHandlers): void {
    Notifications.setNotificationHandler({
      // Applies in the foreground only.
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
    });
    listenForResponses(handlers, this.logger);
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    const { id, title, body, delayMs, tripId } = notification;
    // Deferred until needed, because Android can start a new runtime for each location event.
    if (!this.isSetUp) {
      await Promise.all([createChannels(), registerReminderActions()]);
      this.isSetUp = true;
    }
    const tripContent =
      tripId === null ? {} : { data: { tripId }, categoryIdentifier: REMINDER_CATEGORY_ID };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, ...tripContent },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(MIN_DELAY_SECONDS, Math.ceil(delayMs / 1_000)),
        channelId: tripId === null ? WARNING_CHANNEL_ID : REMINDER_CHANNEL_ID,
      },
    });
  }

  async cancelNotification(id: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  }

  async cancelAllNotifications(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  }
}
