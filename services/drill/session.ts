import type { DrillItem } from '../../database/schemas';
import { uniqueBy } from '../../utils/collections';
import { countDaysBetween, type LocalDate } from '../../utils/localDate';
import { getNextExampleIndex, type SessionEntry } from './planSession';
import type { DrillResult } from './schedule';

export const RESULT_LABELS: Record<DrillResult, string> = {
  correct: 'Both right',
  product_wrong: 'Product missed',
  mechanism_wrong: 'Mechanism missed',
  both_wrong: 'Both missed',
};

export interface SessionOutcome extends SessionEntry {
  result: DrillResult;
}

export interface Session {
  /** The first one is being asked. Empty once the session has ended. */
  remainingEntries: readonly SessionEntry[];
  outcomes: readonly SessionOutcome[];
}

function needsRepeat({ kind }: SessionEntry, result: DrillResult): boolean {
  return result !== 'correct' && kind !== 'repeat';
}

/** Finishes the current entry. A miss comes back once at the end, on the reaction's next example. */
export function advanceSession({ remainingEntries, outcomes }: Session, result: DrillResult): Session {
  const [entry, ...laterEntries] = remainingEntries;
  const { reactionId, exampleIndex } = entry;
  const repeat: SessionEntry = {
    reactionId,
    exampleIndex: getNextExampleIndex(reactionId, exampleIndex),
    kind: 'repeat',
  };
  return {
    remainingEntries: needsRepeat(entry, result) ? [...laterEntries, repeat] : laterEntries,
    outcomes: [...outcomes, { ...entry, result }],
  };
}

/** Returns "today", "tomorrow" or "in N days". */
export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** Says what an answer means for the schedule. `item` is the reaction's item after the answer was recorded. */
export function describeOutcome(outcome: SessionOutcome, item: DrillItem | undefined, today: LocalDate): string {
  const verdict = RESULT_LABELS[outcome.result];
  if (needsRepeat(outcome, outcome.result)) return `${verdict}. Back at the end.`;
  if (!item || outcome.kind === 'extra') return `${verdict}.`;
  return `${verdict}. Next review ${formatDueDate(item.dueDate, today)}.`;
}

/** Returns each reaction's first outcome of the session. */
export function getFirstOutcomes({ outcomes }: Session): SessionOutcome[] {
  return uniqueBy(outcomes, ({ reactionId }) => reactionId);
}
