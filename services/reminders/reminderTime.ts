import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

/** A local time of day as `HH:mm`. */
export type ReminderTime = string;

const TIME_PATTERN = 'HH:mm';
/** A date without a daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2027, 0, 15);

export function parseReminderTime(time: ReminderTime): Date {
  return parse(time, TIME_PATTERN, REFERENCE_DATE);
}

export function toReminderTime(instant: Date): ReminderTime {
  return lightFormat(instant, TIME_PATTERN);
}

export function formatReminderTime(time: ReminderTime): string {
  return parseReminderTime(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
