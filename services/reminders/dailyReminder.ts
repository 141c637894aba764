import type { Database } from '../../database/openDatabase';
import type { ReminderService } from './ReminderService';
import type { ReminderTime } from './reminderTime';

/** Each change reaches the system first and the settings second, so a rejected call leaves the settings unchanged. */
export interface ReminderContext {
  database: Database;
  reminders: ReminderService;
}

/** The only caller of `requestPermission`. */
export async function turnOnReminder({ database, reminders }: ReminderContext): Promise<'scheduled' | 'denied'> {
  if (!(await reminders.requestPermission())) return 'denied';
  await reminders.scheduleDaily(database.settings.get().reminderTime);
  database.settings.update({ reminderOn: true });
  return 'scheduled';
}

export async function turnOffReminder({ database, reminders }: ReminderContext): Promise<void> {
  await reminders.cancel();
  database.settings.update({ reminderOn: false });
}

export async function changeReminderTime(
  { database, reminders }: ReminderContext,
  reminderTime: ReminderTime,
): Promise<void> {
  if (database.settings.get().reminderOn) await reminders.scheduleDaily(reminderTime);
  database.settings.update({ reminderTime });
}

/** Schedules a reminder that is on again, since a force stop, a restored backup or a new time zone loses or shifts it. */
export async function refreshReminder({ database, reminders }: ReminderContext): Promise<void> {
  const hasPermission = await reminders.hasPermission();
  const { reminderOn, reminderTime } = database.settings.get();
  if (hasPermission && reminderOn) await reminders.scheduleDaily(reminderTime);
}
