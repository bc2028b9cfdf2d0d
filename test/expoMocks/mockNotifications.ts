// Follows expo-notifications' native delegates. It has no push token function, so a call throws.
import { AppState } from 'react-native';
import { addListener, getPermission, isAndroid, phone, promptForPermission } from './mockPhone';
import { executeTask, registerTask } from './mockTaskManager';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const notificationsModule = {
  DEFAULT_ACTION_IDENTIFIER,
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },

  getPermissionsAsync: () => getPermission('notifications'),
  requestPermissionsAsync: () =>
    isAndroid && phone.channelIds.size === 0
      ? getPermission('notifications')
      : promptForPermission('notifications'),

  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id) => phone.channelIds.add(id),
  setNotificationCategoryAsync: async (id, actions) => phone.actionsByCategory.set(id, actions),
  async registerTaskAsync(taskName) {
    if (!isAndroid) throw new Error('registerTaskAsync requires remote notifications on iOS');
    registerTask(taskName, {});
  },

  async scheduleNotificationAsync(request) {
    const { seconds, channelId } = request.trigger;
    if (!(seconds >= 1)) throw new Error(`seconds ${seconds} is below 1`);
    if (isAndroid && !phone.channelIds.has(channelId)) {
      throw new Error(`channel ${channelId} does not exist`);
    }
    phone.scheduledNotifications.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id) => phone.scheduledNotifications.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduledNotifications.clear(),
  dismissNotificationAsync: async (id) => phone.shownNotifications.delete(id),
  dismissAllNotificationsAsync: async () => phone.shownNotifications.clear(),

  addNotificationResponseReceivedListener: (listener) =>
    addListener(phone.responseListeners, listener),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse() {
    phone.lastResponse = null;
  },
};

/** Fires the scheduled notification `id`, and returns its buttons. */
export function showNotification(id) {
  const request = phone.scheduledNotifications.get(id);
  phone.scheduledNotifications.delete(id);
  phone.shownNotifications.set(id, request);
  return phone.actionsByCategory.get(request.content.categoryIdentifier) ?? [];
}

/** Fires `id`, and taps its body or `buttonTitle`. `startRuntime` launches an app that was killed. */
export async function tapNotification(id, { buttonTitle, startRuntime } = {}) {
  const action = showNotification(id).find((button) => button.buttonTitle === buttonTitle);
  const { data } = phone.shownNotifications.get(id).content;
  const createResponse = (content) => ({
    actionIdentifier: buttonTitle ? action.identifier : DEFAULT_ACTION_IDENTIFIER,
    notification: { date: 1, request: { identifier: id, content } },
  });
  if (!isAndroid && startRuntime && action?.options.opensAppToForeground === false) return;

  phone.lastResponse = createResponse({ data });
  for (const listener of phone.responseListeners) listener(createResponse({ data }));
  startRuntime?.();
  if (isAndroid && action && AppState.currentState !== 'active') {
    const [taskName] = phone.registeredTasks.keys();
    await executeTask(taskName, { data: createResponse({ dataString: JSON.stringify(data) }) });
  }
}
