import { REACTIONS } from '../../data/reactions';
import type { DrillItem } from '../../database/schemas';
import { addLocalDays, toLocalDate } from '../../utils/localDate';
import type { Scenario } from './scenario';

/** A Pro user for whom exactly `dueItems` are due: every other reaction is learned, so nothing fills the drill. */
export function createDrillScenario(dueItems: readonly (Partial<DrillItem> & { reactionId: string })[]): Scenario {
  return {
    isPro: true,
    seed: (database, now) => {
      const today = toLocalDate(now);
      REACTIONS.forEach(({ id }) =>
        database.drillItems.put({ reactionId: id, box: 5, dueDate: addLocalDays(today, 16), streak: 5 }),
      );
      dueItems.forEach((item) => database.drillItems.put({ box: 2, dueDate: today, streak: 2, ...item }));
    },
  };
}

export const STUDY_SCENARIOS: Record<string, Scenario> = {
  drill_one_due: createDrillScenario([{ reactionId: 'sn1' }]),
  drill_one_step: createDrillScenario([{ reactionId: 'sn2' }]),
  drill_stereochemistry: createDrillScenario([{ reactionId: 'halogen_addition' }]),
  drill_large_molecules: createDrillScenario([{ reactionId: 'benzyl_hydrogenolysis' }]),
  drill_sequence: createDrillScenario([{ reactionId: 'malonic_ester_alkylation' }]),
  drill_caught_up: createDrillScenario([]),
};
