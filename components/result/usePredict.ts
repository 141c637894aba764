import { router } from 'expo-router';

import type { Drawing } from '../../database/schemas';
import { spendAllowance } from '../../services/billing/access';
import { readDrawing } from '../../services/depiction/readDrawing';
import { getPredictionKey } from '../../services/result/predictionKey';
import { presentPrediction } from '../../services/result/presentPrediction';
import { useAccess } from '../access/useAccess';
import { useServices } from '../app/AppServices';
import { useErrorRelay } from '../app/useErrorRelay';

/** Returns a function that predicts, spends the free allowance on a matched result, and opens Result. */
export function usePredict(): (reactant: Drawing, reagentIds: readonly string[]) => void {
  const { database, createId, getNow } = useServices();
  const { requireAccess } = useAccess();
  const relayErrors = useErrorRelay();

  const predict = (reactant: Drawing, reagentIds: readonly string[]): void => {
    const drawn = readDrawing(reactant);
    const view = presentPrediction(drawn, reagentIds);
    const openResult = (): void => {
      const id = createId();
      const reactionId =
        view.status === 'matched' ? view.stages.flatMap((stage) => stage.reactionIds).pop() : undefined;
      database.predictions.put({
        id,
        reactant,
        reagentIds: [...reagentIds],
        reactionId,
        status: view.status,
        saved: false,
        createdAt: getNow().toISOString(),
      });
      router.push({ pathname: '/result', params: { predictionId: id } });
    };
    if (view.status === 'unsupported') return openResult();

    const predictionKey = getPredictionKey(drawn.molecule, reagentIds);
    requireAccess({ kind: 'prediction', predictionKey }, () => {
      database.allowance.set(
        spendAllowance(predictionKey, {
          allowance: database.allowance.get(),
          entitlement: database.entitlement.get(),
          now: getNow(),
        }),
      );
      openResult();
    });
  };
  return (reactant, reagentIds) => relayErrors(() => predict(reactant, reagentIds));
}
