import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Two channels, so that muting the reminders does not mute the warning that tracking has stopped.
export const REMINDER_CHANNEL_ID = 'trip-reminders';
export const WARNING_CHANNEL_ID = 'tracking-warnings';
/** A category identifier must not contain `:` or `-`. */
export const REMINDER_CATEGORY_ID = 'tripReminder';
export const RESPONSE_TASK_NAME = 'notification-response';

export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Trips to classify',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(WARNING_CHANNEL_ID, {
    name: 'Tracking problems',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Registers the Business and Personal buttons. Each action identifier is a `Classification`. */
export async function registerReminderActions(): Promise<void> {
  // A killed iOS app receives a button only if it opens the app. Android runs a task instead.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    { identifier: 'business', buttonTitle: 'Business', options },
    { identifier: 'personal', buttonTitle: 'Personal', options },
  ]);
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}
