import type { Database } from '../../database/openDatabase';
import { toLocalDate } from '../../utils/localDate';
import { recordMiss } from '../drill/recordMiss';
import type { Grade } from './exercise';

interface PracticeResult {
  attemptId: string;
  reactionId: string;
  grade: Grade;
  now: Date;
}

/** Stores the Attempt. A miss also puts the reaction in the drill; a right answer promotes nothing. */
export function recordPractice(database: Database, { attemptId, reactionId, grade, now }: PracticeResult): void {
  database.attempts.put({ id: attemptId, reactionId, mode: 'practice', ...grade, at: now.toISOString() });
  if (!grade.orderCorrect) recordMiss(database, { reactionId, result: 'mechanism_wrong', today: toLocalDate(now) });
}
