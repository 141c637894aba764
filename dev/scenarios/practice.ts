import { recordPractice } from '../../services/practice/recordPractice';
import type { Scenario } from './scenario';

const WRONG_POSITIONS_BY_REACTION_ID = { sn2: [], sn1: [0, 1], alcohol_hx: [], e2_zaitsev: [0] };

const seedAttempts: Scenario['seed'] = (database, now) =>
  Object.entries(WRONG_POSITIONS_BY_REACTION_ID).forEach(([reactionId, wrongPositions]) =>
    recordPractice(database, {
      attemptId: `attempt-${reactionId}`,
      reactionId,
      grade: { orderCorrect: wrongPositions.length === 0, wrongPositions },
      now,
    }),
  );

/** Each holds last results for the list at `/practice`. */
export const PRACTICE_SCENARIOS: Record<string, Scenario> = {
  practice_results: { isPro: true, seed: seedAttempts },
  practice_results_free: { seed: seedAttempts },
};
