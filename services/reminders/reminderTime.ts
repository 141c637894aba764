import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local time of day as `HH:mm`. */
export type ReminderTime = string;

/** A date without a daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = '2027-01-15';

export function parseReminderTime(time: ReminderTime): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

export function toReminderTime(instant: Date): ReminderTime {
  return lightFormat(instant, 'HH:mm');
}

export function formatReminderTime(time: ReminderTime): string {
  return parseReminderTime(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
