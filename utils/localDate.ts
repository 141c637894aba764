import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date as `yyyy-MM-dd`, without a time zone. String order is date order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}
