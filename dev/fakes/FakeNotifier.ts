import type { Clock } from '../../src/services/Clock';
import type {
  LocalNotification,
  NotificationHandlers,
  Notifier,
} from '../../src/services/Notifier';

type ScheduledNotification = LocalNotification & { firesAt: number };

export class FakeNotifier implements Notifier {
  readonly notificationsById = new Map<string, ScheduledNotification>();
  private handlers: NotificationHandlers | null = null;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  setHandlers(handlers: NotificationHandlers): void {
    this.handlers = handlers;
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    const firesAt = this.clock.getTimestamp() + notification.delayMs;
    this.notificationsById.set(notification.id, { ...notification, firesAt });
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.notificationsById.delete(id);
    return Promise.resolve();
  }

  cancelAllNotifications(): Promise<void> {
    this.notificationsById.clear();
    return Promise.resolve();
  }

  getShownNotifications(): ScheduledNotification[] {
    const timestamp = this.clock.getTimestamp();
    return [...this.notificationsById.values()].filter(({ firesAt }) => firesAt <= timestamp);
  }

  /** Returns the handlers that a tap on a notification would call. */
  getHandlers(): NotificationHandlers {
    if (!this.handlers) throw new Error('setHandlers has not been called');
    return this.handlers;
  }
}
