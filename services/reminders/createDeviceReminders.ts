import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';

import { REMINDER_CONTENT, type ReminderService } from './ReminderService';
import { parseReminderTime } from './reminderTime';

/** Scheduling a request with an existing identifier replaces that request. */
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Android 13 shows the permission prompt only once a channel exists. On iOS this call has no effect. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function subscribeToTaps(listener: () => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (response?.notification.request.identifier !== REMINDER_ID) return;
    // The last response persists until it is cleared, and would be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener();
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceReminders(): ReminderService {
  // Without a handler, a reminder that fires while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },
    async scheduleDaily(time) {
      const instant = parseReminderTime(time);
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { ...REMINDER_CONTENT, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour: instant.getHours(),
          minute: instant.getMinutes(),
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    openSystemSettings: openSettings,
    subscribeToTaps,
  };
}
