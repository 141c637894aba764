import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';

import type { Exam } from '../../database/schemas';
import { countDaysBetween, type LocalDate, parseLocalDate, toLocalDate } from '../../utils/localDate';

const MAX_YEARS_AHEAD = 2;

export const EXAM_TYPE_LABELS: Record<Exam['type'], string> = { midterm: 'Midterm', final: 'Final', mcat: 'MCAT' };

const EXAM_NAMES: Record<Exam['type'], string> = { midterm: 'Midterm', final: 'Final exam', mcat: 'MCAT' };

export interface Countdown {
  /** Present only while the exam is ahead. `text` then follows it, as in "30 days left". */
  dayCount?: number;
  text: string;
}

export function getCountdown(examDate: LocalDate | undefined, today: LocalDate): Countdown {
  if (examDate === undefined) return { text: 'Set your exam date' };
  const dayCount = countDaysBetween(today, examDate);
  if (dayCount < 0) return { text: 'Exam passed – set a new date' };
  if (dayCount === 0) return { text: 'Exam day' };
  return { dayCount, text: dayCount === 1 ? 'day left' : 'days left' };
}

/** Omits the year when it is the year of `today`. */
export function formatExamDate(date: LocalDate, today: LocalDate): string {
  const isThisYear = parseLocalDate(date).getFullYear() === parseLocalDate(today).getFullYear();
  return format(parseLocalDate(date), isThisYear ? 'EEE, MMM d' : 'EEE, MMM d, yyyy');
}

export function describeExam({ type, date }: Exam, today: LocalDate): string {
  return date === undefined ? EXAM_NAMES[type] : `${EXAM_NAMES[type]} · ${formatExamDate(date, today)}`;
}

export function getLatestExamDate(today: LocalDate): LocalDate {
  return toLocalDate(addYears(parseLocalDate(today), MAX_YEARS_AHEAD));
}

/** Returns the date nearest to `date` between `today` and the latest exam date. */
export function clampExamDate(date: LocalDate, today: LocalDate): LocalDate {
  const latestDate = getLatestExamDate(today);
  if (date < today) return today;
  return date > latestDate ? latestDate : date;
}
