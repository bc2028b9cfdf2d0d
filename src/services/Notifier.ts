import type { Classification } from '../domain/records/trip';

export interface LocalNotification {
  /** Scheduling an `id` again replaces the pending notification. */
  id: string;
  title: string;
  body: string;
  delayMs: number;
  /** A notification with a `tripId` has Business and Personal buttons. */
  tripId: string | null;
}

export interface NotificationHandlers {
  /** The user tapped the notification. `tripId` is null for the tracking warning. */
  handleOpen(tripId: string | null): Promise<void>;
  /** The user tapped a button. Android can deliver one tap twice. */
  handleClassify(tripId: string, classification: Classification): Promise<void>;
}

/** Local notifications only. Without permission, scheduling succeeds and shows nothing. */
export interface Notifier {
  /** Call it once, synchronously, from the entry module. It also delivers the launching tap. */
  setHandlers(handlers: NotificationHandlers): void;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is pending, and dismisses it if it is shown. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
}
