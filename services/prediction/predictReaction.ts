import { getReagent, getSpecies, hasTrait } from '../../data/reagents';
import ANION_TEXT from '../../data/text/anion.json';
import { uniqueBy } from '../../utils/collections';
import { fillText } from '../../utils/text';
import { hasLegalValence } from '../chemistry/elements';
import { getHeavyAtoms, isCarbonylCarbon, type Molecule, splitFragments } from '../chemistry/molecule';
import { explainPasses, explainWorkup } from './explainStage';
import { MAX_HEAVY_ATOM_COUNT, MAX_REAGENT_COUNT } from './limits';
import { separateProducts } from './products';
import { type Branch, predictProducts, type ReagentUse, runReagentOnAll } from './runReagent';
import { getReagentReactions } from './selectReaction';
import { getStereoLabelIds } from './stereoLabels';
import { findSequenceTraps, findStageTraps } from './traps';
import type { PredictionResult, Stage, UnsupportedCause } from './types';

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

/** Whether `use` needs an anion and follows a base that has no workup of its own. */
function followsRemainingBase(use: ReagentUse, previousUse: ReagentUse): boolean {
  const { role, scheme } = getReagent(previousUse.reagentId);
  const needsAnion = getReagentReactions(use.reagentId).some(({ reactantPattern }) =>
    reactantPattern.includes('enolate'),
  );
  return (
    role === 'base' &&
    !scheme.some((line) => line.startsWith('2.')) &&
    getReagent(use.reagentId).role === 'electrophile' &&
    needsAnion
  );
}

function runStage(reactants: readonly Molecule[], use: ReagentUse): Stage | UnsupportedCause {
  const run = runReagentOnAll(reactants, use);
  return run.status === 'reacted' ? buildStage(reactants, use.reagentId, run.branches) : run.cause;
}

/**
 * A condensation or a hydrolysis in base is shown after workup. Where the next reagent comes without one, it meets the
 * anion instead of the neutral product.
 */
function runStageAfter(previous: Stage, [previousUse, use]: readonly ReagentUse[]): Stage | UnsupportedCause {
  const outcome = runStage(previous.products, use);
  if (!('kind' in outcome) || outcome.kind !== 'no_reaction' || !followsRemainingBase(use, previousUse)) return outcome;
  const isCarbonyl = previous.products.some((product) => product.atoms.some(({ id }) => isCarbonylCarbon(product, id)));
  if (!isCarbonyl) return outcome;
  const anions = predictProducts(previous.products, previousUse);
  const retried = anions && runStage(anions, use);
  if (!retried || 'kind' in retried) return { kind: 'outside_rules' };
  const base = getSpecies(getReagent(previousUse.reagentId), 'base').name;
  return { ...retried, summary: `${fillText(ANION_TEXT.remainingBase, { base })} ${retried.summary}` };
}

/** Applies the reagents in order. Throws a RangeError for invalid input; chemistry outside the rules is `unsupported`. */
export function predictReaction(reactant: Molecule, reagentIds: readonly string[]): PredictionResult {
  assertValidInput(reactant, reagentIds);
  const uses = getReagentUses(reagentIds);
  const stages: Stage[] = [];
  for (const [reagentIndex, use] of uses.entries()) {
    const outcome =
      reagentIndex === 0
        ? runStage([reactant], use)
        : runStageAfter(stages[reagentIndex - 1], [uses[reagentIndex - 1], use]);
    if ('kind' in outcome) return { status: 'unsupported', reagentIndex, cause: outcome };
    stages.push(outcome);
  }
  const lastStage = { ...stages[stages.length - 1], traps: findSequenceTraps(stages, uses) };
  return { status: 'matched', stages: [...stages.slice(0, -1), lastStage] };
}
