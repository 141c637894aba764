import * as Notifications from 'expo-notifications';

import { createDeviceReminders } from './createDeviceReminders';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const TAP = { notification: { request: { identifier: 'daily-reminder' } } } as Notifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());

test('reading the permission shows no prompt', async () => {
  await createDeviceReminders().hasPermission();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a denied prompt is reported as no permission', async () => {
  expect(await createDeviceReminders().requestPermission()).toBe(false);
});

test('the Android channel is created before the prompt', async () => {
  await createDeviceReminders().requestPermission();
  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('the reminder has a daily trigger at the chosen time', async () => {
  await createDeviceReminders().scheduleDaily('07:05');
  const [{ trigger }] = notifications.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({ type: 'daily', channelId: 'daily-reminder', hour: 7, minute: 5 });
});

test('rescheduling reuses the identifier, which replaces the earlier reminder', async () => {
  const reminders = createDeviceReminders();
  await reminders.scheduleDaily('07:05');
  await reminders.scheduleDaily('21:30');
  const identifiers = notifications.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
  expect(identifiers).toEqual(['daily-reminder', 'daily-reminder']);
});

test('cancelling removes the scheduled reminder', async () => {
  await createDeviceReminders().cancel();
  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test('a tap is reported while the app runs', () => {
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);
  notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a tap that launched the app is reported and cleared', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP);
  const listener = jest.fn();
  createDeviceReminders().subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
