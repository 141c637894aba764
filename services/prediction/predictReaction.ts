import { getReagent, hasTrait } from '../../data/reagents';
import { uniqueBy } from '../../utils/collections';
import { hasLegalValence } from '../chemistry/elements';
import { getHeavyAtoms, type Molecule, splitFragments } from '../chemistry/molecule';
import { explainPasses, explainWorkup } from './explainStage';
import { MAX_HEAVY_ATOM_COUNT, MAX_REAGENT_COUNT } from './limits';
import { separateProducts } from './products';
import { type Branch, type ReagentUse, runReagentOnAll } from './runReagent';
import { getStereoLabelIds } from './stereoLabels';
import { findSequenceTraps, findStageTraps } from './traps';
import type { PredictionResult, Stage } from './types';

function assertValidInput(reactant: Molecule, reagentIds: readonly string[]): void {
  const heavyAtomCount = getHeavyAtoms(reactant).length;
  if (heavyAtomCount < 1 || heavyAtomCount > MAX_HEAVY_ATOM_COUNT) {
    throw new RangeError(`reactant must have 1 to ${MAX_HEAVY_ATOM_COUNT} heavy atoms, received ${heavyAtomCount}`);
  }
  const invalidAtom = reactant.atoms.find((atom) => !hasLegalValence(atom));
  if (invalidAtom)
    throw new RangeError(`reactant atom ${invalidAtom.id} (${invalidAtom.element}) has an illegal valence`);
  const fragmentCount = splitFragments(reactant).length;
  if (fragmentCount > 1)
    throw new RangeError(`reactant must be one connected molecule, received ${fragmentCount} fragments`);
  if (reagentIds.length < 1 || reagentIds.length > MAX_REAGENT_COUNT) {
    throw new RangeError(`reagentIds.length must be 1 to ${MAX_REAGENT_COUNT}, received ${reagentIds.length}`);
  }
}

export function getReagentUses(reagentIds: readonly string[]): ReagentUse[] {
  const reagents = reagentIds.map(getReagent);
  return reagents.map((reagent, index) => ({
    reagentId: reagent.id,
    isWorkup: index > 0 && hasTrait(reagent, 'workup') && hasTrait(reagents[index - 1], 'needsWorkup'),
  }));
}

function buildStage(reactants: readonly Molecule[], reagentId: string, branches: readonly Branch[]): Stage {
  const { products, byproducts } = separateProducts(branches.map((branch) => branch.molecule));
  const passes = branches.find((branch) => branch.passes.length > 0)?.passes ?? [];
  const explanation = passes.length > 0 ? explainPasses(passes) : explainWorkup(reactants[0], reagentId);
  return {
    ...explanation,
    labelIds: uniqueBy([...explanation.labelIds, ...getStereoLabelIds(products)], String),
    reagentId,
    reactionIds: uniqueBy(
      passes.map(({ result }) => result.reactionId),
      String,
    ),
    reactants,
    products,
    byproducts,
    steps: passes.flatMap(({ result }) => result.mechanisms[0].steps),
    traps: findStageTraps(branches, { reactants, products }),
  };
}

/** Applies the reagents in order. Throws a RangeError for invalid input; chemistry outside the rules is `unsupported`. */
export function predictReaction(reactant: Molecule, reagentIds: readonly string[]): PredictionResult {
  assertValidInput(reactant, reagentIds);
  const uses = getReagentUses(reagentIds);
  const stages: Stage[] = [];
  for (const [reagentIndex, use] of uses.entries()) {
    const reactants = reagentIndex === 0 ? [reactant] : stages[reagentIndex - 1].products;
    const run = runReagentOnAll(reactants, use);
    if (run.status === 'unsupported') return { status: 'unsupported', reagentIndex, cause: run.cause };
    stages.push(buildStage(reactants, use.reagentId, run.branches));
  }
  const lastStage = { ...stages[stages.length - 1], traps: findSequenceTraps(stages, uses) };
  return { status: 'matched', stages: [...stages.slice(0, -1), lastStage] };
}
