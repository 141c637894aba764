import type { Database } from '../../database/openDatabase';
import { type Attempt, DAILY_DRILL_LIMIT, type DrillDay } from '../../database/schemas';
import { type LocalDate, toLocalDate } from '../../utils/localDate';
import { getTodayProgress, type SessionEntry } from './planSession';
import { createDrillItem, type DrillResult, getDrillResult, scheduleDrillItem } from './schedule';

export interface Answer {
  entry: SessionEntry;
  result: DrillResult;
  today: LocalDate;
}

type GradedAttempt = Required<Pick<Attempt, 'id' | 'productCorrect' | 'orderCorrect' | 'wrongPositions'>> & {
  now: Date;
};

function advanceProgress(progress: DrillDay, { entry: { reactionId }, result }: Answer): DrillDay {
  return {
    ...progress,
    answeredReactionIds: [...progress.answeredReactionIds, reactionId],
    repeatReactionIds: result === 'correct' ? progress.repeatReactionIds : [...progress.repeatReactionIds, reactionId],
  };
}

/**
 * Stores an answer's effect on its item and on today's progress. Only a reaction's first scheduled answer of the day
 * counts toward the limit or promotes, so a miss can be stored when the product is picked and again with the mechanism.
 */
export function recordAnswer({ drillItems, drillDay }: Database, answer: Answer): void {
  const { entry, result, today } = answer;
  const { reactionId, exampleIndex, kind } = entry;
  const progress = getTodayProgress(drillDay.get(), today);
  const isCounted =
    kind === 'scheduled' &&
    !progress.answeredReactionIds.includes(reactionId) &&
    progress.answeredReactionIds.length < DAILY_DRILL_LIMIT;

  if (isCounted || result !== 'correct') {
    const item = drillItems.find(reactionId) ?? createDrillItem(reactionId, today);
    drillItems.put({ ...scheduleDrillItem(item, result, today), lastExampleIndex: exampleIndex });
  }
  if (isCounted) drillDay.set(advanceProgress(progress, answer));
  if (kind === 'repeat') {
    drillDay.set({ ...progress, repeatReactionIds: progress.repeatReactionIds.filter((id) => id !== reactionId) });
  }
}

/** Stores both parts of an answer as an attempt, and reschedules the item. */
export function recordAttempt(
  database: Database,
  entry: SessionEntry,
  { now, ...attempt }: GradedAttempt,
): DrillResult {
  const result = getDrillResult(attempt.productCorrect, attempt.orderCorrect);
  recordAnswer(database, { entry, result, today: toLocalDate(now) });
  database.attempts.put({ ...attempt, reactionId: entry.reactionId, mode: 'drill', at: now.toISOString() });
  return result;
}
