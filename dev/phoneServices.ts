import type { AppServices } from '../components/app/AppServices';
import { DeviceDateTimePicker } from '../components/settings/DeviceDateTimePicker';
import { createDeviceReminders } from '../services/reminders/createDeviceReminders';

/** The real services that a phone keeps in development. Importing expo-notifications in a browser logs a warning. */
export function createPhoneServices(): Pick<AppServices, 'reminders' | 'DateTimePicker'> {
  return { reminders: createDeviceReminders(), DateTimePicker: DeviceDateTimePicker };
}
