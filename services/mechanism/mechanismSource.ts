import { findReaction, getReaction } from '../../data/reactions';
import { findReagent } from '../../data/reagents';
import type { Reaction } from '../../data/schemas';
import type { Prediction } from '../../database/schemas';
import type { AccessRequest } from '../billing/access';
import { readDrawing } from '../depiction/readDrawing';
import { presentExample, presentPrediction, type StageView } from '../result/presentPrediction';

/** The route parameters of `/mechanism` and `/practice`: a library example, or a stored prediction. */
export type MechanismParams = { reactionId?: string; exampleIndex?: string; predictionId?: string };

export interface MechanismSource {
  /** One per reagent. A workup that changes nothing has no steps. */
  stages: readonly StageView[];
  /** The library reaction, or the last reaction of a prediction. */
  reaction: Reaction;
  /** The reaction's name, or a general one for a sequence of different reactions. */
  title: string;
  accessRequest: AccessRequest;
}

function findExampleSource(reactionId: string, exampleIndex: string): MechanismSource | undefined {
  const reaction = findReaction(reactionId);
  const example = reaction?.examples[Number(exampleIndex)];
  return (
    example && {
      stages: presentExample(example),
      reaction,
      title: reaction.name,
      accessRequest: { kind: 'reaction', reactionId },
    }
  );
}

function findPredictionSource({ reactant, reagentIds }: Prediction): MechanismSource | undefined {
  if (!reagentIds.every(findReagent)) return undefined;
  const view = presentPrediction(readDrawing(reactant), reagentIds);
  if (view.status !== 'matched') return undefined;
  const reactions = view.stages.flatMap(({ reactionIds }) => reactionIds).map(getReaction);
  const reaction = reactions[reactions.length - 1];
  // A sequence shows every one of its mechanisms, so one locked reaction locks it.
  const gatingReaction = reactions.find(({ free }) => !free) ?? reaction;
  const title = reactions.every((other) => other === reaction) ? reaction.name : 'Full mechanism';
  return { stages: view.stages, reaction, title, accessRequest: { kind: 'reaction', reactionId: gatingReaction.id } };
}

/** Returns undefined for missing or stale parameters, and for a prediction that has no mechanism. */
export function findMechanismSource(
  { reactionId, exampleIndex = '0' }: MechanismParams,
  prediction: Prediction | undefined,
): MechanismSource | undefined {
  if (prediction) return findPredictionSource(prediction);
  return reactionId === undefined ? undefined : findExampleSource(reactionId, exampleIndex);
}
