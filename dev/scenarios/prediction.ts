import type { Database } from '../../database/openDatabase';
import { drawSmiles, type Scenario } from './scenario';

/** Each opens at `/result?predictionId=<key>`. */
const PROBLEMS: Record<string, [reactant: string, ...reagentIds: string[]]> = {
  e2: ['CCC(C)(C)Br', 'naoet_etoh_heat'],
  racemic: ['CC1=CCCCC1', 'hydroboration'],
  chair: ['C[C@@H]1CCCC[C@H]1Br', 'naoet_etoh_heat'],
  newman: ['CC[C@@H](C)[C@H](C)Br', 'koh_etoh_heat'],
  rearrangement: ['C=CC(C)C', 'hbr'],
  resonance: ['Cc1ccc([N+](=O)[O-])cc1', 'br2_febr3'],
  bicyclic: ['C1=CCC=C1', 'maleic_anhydride'],
  large: ['CCCCCCCCCCCC(=O)O[C@H]1CC[C@]2(C)[C@H]3CC[C@]4(C)[C@@H](C(C)=O)CC[C@H]4[C@@H]3CC=C2C1', 'nabh4'],
  byproduct: ['CC(=O)OCCC', 'naoh_heat'],
  sequence: ['C#CCCC', 'nanh2', 'etbr', 'h2_lindlar'],
  noReaction: ['c1ccccc1', 'h2_pdc'],
  unsupportedStep: ['CSCCCC=O', 'wittig_methylene', 'mcpba'],
};

function createDraftScenario(reagentIds: string[]): Scenario['seed'] {
  return (database) => database.draft.set({ drawing: drawSmiles('CCC(C)(C)Br'), reagentIds });
}

function seedPredictions(database: Database, now: Date): void {
  Object.entries(PROBLEMS).forEach(([id, [reactant, ...reagentIds]]) =>
    database.predictions.put({
      id,
      reactant: drawSmiles(reactant),
      reagentIds,
      status: 'matched',
      saved: false,
      createdAt: now.toISOString(),
    }),
  );
}

export const PREDICTION_SCENARIOS: Record<string, Scenario> = {
  reactant_drawn: { isPro: true, seed: createDraftScenario([]) },
  reagent_chosen_free: { seed: createDraftScenario(['naoet_etoh_heat']) },
  reagents_full: { isPro: true, seed: createDraftScenario(['kotbu', 'hydroboration', 'pcc']) },
  results: { isPro: true, seed: seedPredictions },
  results_storage_full: { isPro: true, isStorageFull: true, seed: seedPredictions },
};
