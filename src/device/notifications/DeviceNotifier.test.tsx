import '../../../test/expoMocks/mockExpoModules';
import { waitFor } from '@testing-library/react-native';
import { showNotification, tapNotification } from '../../../test/expoMocks/mockNotifications';
import { killRuntime, phone, setAppState } from '../../../test/expoMocks/mockPhone';
import { DeviceNotifier } from './DeviceNotifier';
import { RESPONSE_TASK_NAME } from './notificationSetup';

const REMINDER = { id: 'trip-a', title: 'New trip', body: '5.0 mi', delayMs: 60_000, tripId: 'a' };
const WARNING = { ...REMINDER, id: 'warning', tripId: null };
const handlers = { handleOpen: jest.fn(), handleClassify: jest.fn() };
const logger = { logError: jest.fn() };

function startRuntime() {
  const notifier = new DeviceNotifier(logger);
  notifier.setHandlers(handlers);
  return notifier;
}

test.each([
  ['reminder', REMINDER, ['Business', 'Personal']],
  ['warning', WARNING, []],
])('a %s has its buttons', async (_name, notification, expectedTitles) => {
  await startRuntime().scheduleNotification(notification);

  const buttons = showNotification(notification.id);

  expect(buttons.map((button) => button.buttonTitle)).toEqual(expectedTitles);
});

test('the warning and the reminder use different channels', async () => {
  const notifier = startRuntime();
  await notifier.scheduleNotification(REMINDER);
  await notifier.scheduleNotification(WARNING);

  const [reminder, warning] = phone.scheduledNotifications.values();

  expect(reminder.trigger.channelId).not.toBe(warning.trigger.channelId);
});

test.each([
  [-5_000, 1],
  [0, 1],
  [60_001, 61],
])('schedules a delay of %d ms as %d s', async (delayMs, seconds) => {
  await startRuntime().scheduleNotification({ ...REMINDER, delayMs });

  expect(phone.scheduledNotifications.get(REMINDER.id).trigger.seconds).toBe(seconds);
});

test.each(['cancelNotification', 'cancelAllNotifications'])(
  '%s removes pending and shown notifications',
  async (methodName) => {
    const notifier = startRuntime();
    await notifier.scheduleNotification(REMINDER);
    showNotification(REMINDER.id);
    await notifier.scheduleNotification(REMINDER);

    await notifier[methodName](REMINDER.id);

    expect(phone.scheduledNotifications.size + phone.shownNotifications.size).toBe(0);
  },
);

test.each([REMINDER, WARNING])('a tap on $id opens trip $tripId', async (notification) => {
  await startRuntime().scheduleNotification(notification);

  await tapNotification(notification.id);

  expect(handlers.handleOpen.mock.calls).toEqual([[notification.tripId]]);
});

test('the tap that launched the app is delivered once, even after a reload', async () => {
  await startRuntime().scheduleNotification(REMINDER);
  killRuntime();

  await tapNotification(REMINDER.id, { startRuntime });
  killRuntime();
  startRuntime();

  expect(handlers.handleOpen.mock.calls).toEqual([['a']]);
});

test('a button classifies once while the app is in the background', async () => {
  await startRuntime().scheduleNotification(REMINDER);
  setAppState('background');

  await tapNotification(REMINDER.id, { buttonTitle: 'Personal' });

  expect(handlers.handleClassify.mock.calls).toEqual([['a', 'personal']]);
});

test('a button classifies once after the app was killed', async () => {
  await startRuntime().scheduleNotification(REMINDER);
  killRuntime();

  await tapNotification(REMINDER.id, { buttonTitle: 'Business', startRuntime });

  expect(handlers.handleClassify.mock.calls).toEqual([['a', 'business']]);
});

test('the task reads the trip from a native payload', async () => {
  startRuntime();
  const request = { identifier: 'trip-a', content: { dataString: '{"tripId":"a"}' } };
  const data = { actionIdentifier: 'business', notification: { date: 1, request } };

  await phone.taskExecutors.get(RESPONSE_TASK_NAME)({ data, error: null });

  expect(handlers.handleClassify).toHaveBeenCalledWith('a', 'business');
});

test('a button dismisses its notification', async () => {
  await startRuntime().scheduleNotification(REMINDER);

  await tapNotification(REMINDER.id, { buttonTitle: 'Business' });

  await waitFor(() => expect(phone.shownNotifications.size).toBe(0));
});

test('a failed classification is logged and keeps its notification', async () => {
  handlers.handleClassify.mockRejectedValueOnce(new Error('disk is full'));
  await startRuntime().scheduleNotification(REMINDER);

  await tapNotification(REMINDER.id, { buttonTitle: 'Business' });

  await waitFor(() => expect(logger.logError).toHaveBeenCalled());
  expect(phone.shownNotifications.size).toBe(1);
});
