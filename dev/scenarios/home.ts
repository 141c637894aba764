import { REACTIONS } from '../../data/reactions';
import type { Database } from '../../database/openDatabase';
import { DAILY_DRILL_LIMIT } from '../../database/schemas';
import { planDailySession, readDrillState } from '../../services/drill/planSession';
import { recordAnswer } from '../../services/drill/recordAnswer';
import { addLocalDays, toLocalDate } from '../../utils/localDate';
import { EDITOR_SCENARIOS } from './editor';
import type { Scenario } from './scenario';

const MISSED_REACTION_IDS = ['sn1', 'e2_zaitsev', 'hydroboration_oxidation'];
const REVIEW_REACTION_COUNT = 7;

function seedExam(dayCount: number): NonNullable<Scenario['seed']> {
  return ({ exam }, now) => exam.update({ date: addLocalDays(toLocalDate(now), dayCount) });
}

function seedDueItems({ drillItems }: Database, now: Date): void {
  const today = toLocalDate(now);
  MISSED_REACTION_IDS.forEach((reactionId) =>
    drillItems.put({ reactionId, box: 0, dueDate: today, lastResult: 'product_wrong', streak: 0 }),
  );
  REACTIONS.filter(({ id }) => !MISSED_REACTION_IDS.includes(id))
    .slice(0, REVIEW_REACTION_COUNT)
    .forEach(({ id }, index) =>
      drillItems.put({
        reactionId: id,
        box: 2,
        dueDate: addLocalDays(today, index < 3 ? -1 : 0),
        lastResult: 'correct',
        streak: 2,
      }),
    );
}

/** Seeds an exam in 30 days, saved records and a full day of due items, of which `doneCount` are answered. */
function seedHistory(doneCount: number): Scenario['seed'] {
  return (database, now) => {
    const today = toLocalDate(now);
    seedExam(30)(database, now);
    EDITOR_SCENARIOS.saved_items.seed?.(database, now);
    seedDueItems(database, now);
    planDailySession(readDrillState(database, today))
      .slice(0, doneCount)
      .forEach((entry) => recordAnswer(database, { entry, result: 'correct', today }));
  };
}

function seedReminderOn({ settings }: Database): void {
  settings.update({ reminderOn: true });
}

export const HOME_SCENARIOS: Record<string, Scenario> = {
  pro_with_history: { isPro: true, seed: seedHistory(3) },
  home_caught_up: { isPro: true, seed: seedHistory(DAILY_DRILL_LIMIT) },
  exam_tomorrow: { isPro: true, seed: seedExam(1) },
  exam_today: { isPro: true, seed: seedExam(0) },
  exam_passed: { isPro: true, seed: seedExam(-1) },
  exam_in_two_years: { isPro: true, seed: seedExam(730) },
  reminder_on: { isPro: true, reminders: { permission: 'granted' }, seed: seedReminderOn },
  reminder_denied: { reminders: { permission: 'denied' } },
  reminder_revoked: { reminders: { permission: 'denied' }, seed: seedReminderOn },
  reminder_failing: { reminders: { isSchedulingRejected: true } },
  reminder_tapped: { isPro: true, reminders: { permission: 'granted', isLaunchedByTap: true }, seed: seedReminderOn },
  first_launch_reminder_denied: { isFirstLaunch: true, reminders: { permission: 'denied' } },
};
