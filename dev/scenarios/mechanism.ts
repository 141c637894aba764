import { drawSmiles, type Scenario } from './scenario';

function createPredictionScenario(smiles: string, reagentIds: string[]): Scenario {
  return {
    isPro: true,
    seed: (database, now) =>
      database.predictions.put({
        id: 'own',
        reactant: drawSmiles(smiles),
        reagentIds,
        status: 'matched',
        saved: false,
        createdAt: now.toISOString(),
      }),
  };
}

/** Each holds a prediction for `/mechanism?predictionId=own`. */
export const MECHANISM_SCENARIOS: Record<string, Scenario> = {
  mechanism_sequence: createPredictionScenario('C#CC1CCCCC1', ['nanh2', 'mei']),
  mechanism_stage: createPredictionScenario('CC1=C(C)CCCC1', ['h2_pdc']),
};
