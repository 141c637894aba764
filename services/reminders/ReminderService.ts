import type { ReminderTime } from './reminderTime';

export const REMINDER_CONTENT = {
  title: 'Time for your Daily Drill',
  body: 'A few reactions today keep them fresh for the exam.',
};

/** The one daily local notification. */
export interface ReminderService {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleDaily(time: ReminderTime): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap on the reminder once, including a tap that launched the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}
