import { findReaction, getReaction, REACTIONS } from '../../data/reactions';
import { type Database, EMPTY_DRILL_DAY } from '../../database/openDatabase';
import { DAILY_DRILL_LIMIT, type DrillDay, type DrillItem, type Exam } from '../../database/schemas';
import { sortBy } from '../../utils/collections';
import type { LocalDate } from '../../utils/localDate';
import { type RandomSource, shuffle } from '../../utils/random';

const EXTRA_PRACTICE_COUNT = 5;

export interface DrillState {
  drillItems: readonly DrillItem[];
  drillDay: DrillDay;
  examType: Exam['type'];
  today: LocalDate;
}

export interface SessionEntry {
  reactionId: string;
  exampleIndex: number;
  /** Only a `scheduled` entry can promote its item. A `repeat` is the one return of a missed entry. */
  kind: 'scheduled' | 'extra' | 'repeat';
}

export interface DrillSummary {
  /** What remains today: due items, the unseen fill and pending repeats. */
  dueCount: number;
  /** The part of `dueCount` whose last answer was wrong. */
  missedCount: number;
  doneCount: number;
  totalCount: number;
}

export function readDrillState(database: Database, today: LocalDate): DrillState {
  return {
    drillItems: database.drillItems.getAll(),
    drillDay: database.drillDay.get(),
    examType: database.exam.get().type,
    today,
  };
}

/** Progress that was stored on another date does not count. */
export function getTodayProgress(drillDay: DrillDay, today: LocalDate): DrillDay {
  return drillDay.date === today ? drillDay : { ...EMPTY_DRILL_DAY, date: today };
}

export function getNextExampleIndex(reactionId: string, lastExampleIndex: number | undefined): number {
  return lastExampleIndex === undefined ? 0 : (lastExampleIndex + 1) % getReaction(reactionId).examples.length;
}

function findItem({ drillItems }: DrillState, reactionId: string): DrillItem | undefined {
  return drillItems.find((item) => item.reactionId === reactionId);
}

function createEntry(state: DrillState, reactionId: string, kind: SessionEntry['kind']): SessionEntry {
  const exampleIndex = getNextExampleIndex(reactionId, findItem(state, reactionId)?.lastExampleIndex);
  return { reactionId, exampleIndex, kind };
}

function isKnownReaction(reactionId: string): boolean {
  return findReaction(reactionId) !== undefined;
}

function getDueReactionIds({ drillItems, today }: DrillState): string[] {
  return drillItems
    .filter(({ reactionId, dueDate }) => dueDate <= today && isKnownReaction(reactionId))
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate) || first.box - second.box)
    .map(({ reactionId }) => reactionId);
}

function getUnseenReactionIds({ drillItems, examType }: DrillState): string[] {
  const seenIds = new Set(drillItems.map(({ reactionId }) => reactionId));
  const unseenReactions = REACTIONS.filter(({ id }) => !seenIds.has(id));
  return sortBy(unseenReactions, ({ isOnMcatOutline }) => Number(examType === 'mcat' && !isOnMcatOutline)).map(
    ({ id }) => id,
  );
}

/** Returns what remains of today's drill: due items, then unseen reactions up to the daily limit, then repeats. */
export function planDailySession(state: DrillState): SessionEntry[] {
  const { answeredReactionIds, repeatReactionIds } = getTodayProgress(state.drillDay, state.today);
  const scheduledIds = [...getDueReactionIds(state), ...getUnseenReactionIds(state)]
    .filter((reactionId) => !answeredReactionIds.includes(reactionId))
    .slice(0, DAILY_DRILL_LIMIT - answeredReactionIds.length);
  return [
    ...scheduledIds.map((reactionId) => createEntry(state, reactionId, 'scheduled')),
    ...repeatReactionIds.filter(isKnownReaction).map((reactionId) => createEntry(state, reactionId, 'repeat')),
  ];
}

export function planExtraSession(random: RandomSource): SessionEntry[] {
  return shuffle(REACTIONS, random)
    .slice(0, EXTRA_PRACTICE_COUNT)
    .map(({ id, examples }) => ({
      reactionId: id,
      exampleIndex: Math.floor(random() * examples.length),
      kind: 'extra',
    }));
}

export function summarizeDrill(state: DrillState): DrillSummary {
  const entries = planDailySession(state);
  const { answeredReactionIds, repeatReactionIds } = getTodayProgress(state.drillDay, state.today);
  const doneCount = answeredReactionIds.length - repeatReactionIds.length;
  return {
    dueCount: entries.length,
    missedCount: entries.filter(({ reactionId }) => findItem(state, reactionId)?.box === 0).length,
    doneCount,
    totalCount: doneCount + entries.length,
  };
}
