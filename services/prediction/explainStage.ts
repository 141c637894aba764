import { getReagent } from '../../data/reagents';
import TEXT from '../../data/text/sequence.json';
import { uniqueBy } from '../../utils/collections';
import { fillText } from '../../utils/text';
import { hasSameConstitution } from '../chemistry/isomorphism';
import { getHeavyAtoms, hasAtom, type Molecule } from '../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from './explanation';
import type { Pass } from './runReagent';
import type { Explanation, Factor } from './types';

export function explainWorkup(reactant: Molecule, reagentId: string): Explanation {
  const values = { reagent: getReagent(reagentId).scheme[0] };
  const heteroatomIds = getHeavyAtoms(reactant)
    .filter((atom) => atom.element !== 'C')
    .map((atom) => atom.id);
  return {
    summary: fillText(TEXT.workup.summary, values),
    factors: [buildFactor(TEXT.workup.factor, values, buildMoleculeFigure(reactant, heteroatomIds))],
    labelIds: ['workup'],
  };
}

function explainRepetition([firstPass]: readonly Pass[], repeatedPasses: readonly Pass[]): Factor {
  const atomIds = repeatedPasses.flatMap(({ sites }) => sites.flatMap((site) => site.atomIds));
  return buildFactor(
    TEXT.repeatedReaction,
    {},
    buildMoleculeFigure(
      firstPass.reactant,
      atomIds.filter((atomId) => hasAtom(firstPass.reactant, atomId)),
    ),
  );
}

function isMixture({ result: { mechanisms } }: Pass): boolean {
  return mechanisms.some((mechanism) => !hasSameConstitution(mechanism.molecule, mechanisms[0].molecule));
}

/** Explains each distinct reaction among the passes of one reagent once. */
export function explainPasses(passes: readonly Pass[]): Explanation {
  const distinctPasses = uniqueBy(passes, (pass) => pass.result.reactionId);
  const explanations = distinctPasses.map((pass) => pass.result.explain());
  const repeatedPasses = passes.filter((pass) =>
    passes.some((other) => other !== pass && other.result.reactionId === pass.result.reactionId),
  );
  return {
    summary: uniqueBy(
      explanations.map(({ summary }) => summary),
      String,
    ).join(' '),
    factors: [
      ...(repeatedPasses.length > 0 ? [explainRepetition(passes, repeatedPasses)] : []),
      ...uniqueBy(
        explanations.flatMap(({ factors }) => factors),
        (factor) => factor.reason,
      ),
    ],
    labelIds: [
      ...explanations.flatMap(({ labelIds }) => labelIds),
      ...(passes.some(isMixture) ? (['mixture'] as const) : []),
    ],
  };
}
