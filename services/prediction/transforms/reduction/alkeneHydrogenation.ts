import TEXT from '../../../../data/text/reductionHydrogenation.json';
import { maxBy, sortBy } from '../../../../utils/collections';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getCarbonDegree } from '../../naming';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { buildReagentTrap, buildRewriteTrap, getProducts } from '../oxidation/outcomes';
import { explainSynAddition, findStereoTraps, retainSynAddition, type SynAddition } from '../oxidation/synAddition';
import { findOverreductionTraps, findRingReductionTraps } from './overreduction';
import { saturateBond } from './reductionSteps';

function explainHydrogenation(context: TransformContext, site: FunctionalGroup, addition: SynAddition): Explanation {
  const text = TEXT.alkene;
  const explanation: Explanation = {
    summary: text.summary,
    factors: [
      buildFactor(text.pathwayFactor, {}, buildMoleculeFigure(context.molecule, getPiBond(site))),
      ...explainSynAddition(addition, text.synFactor),
    ],
    labelIds: ['hydrogenation', 'syn'],
  };
  return addSparedGroups(explanation, context, { reasons: TEXT.spared });
}

function buildHydrationTrap({ molecule }: TransformContext, site: FunctionalGroup): TrapCandidate {
  const bond = getPiBond(site);
  const classes = getSymmetryClasses(molecule);
  const carbonId = maxBy(
    sortBy(bond, (id) => classes[id]),
    (id) => getCarbonDegree(molecule, id),
  );
  const trap = buildRewriteTrap(TEXT.alkene.traps.hydration, [molecule], {
    bonds: [[...bond, 1]],
    substituents: [[carbonId, 'O']],
  });
  return { ...trap, alternativeReagentId: 'h3o' };
}

function findHydrogenationTraps(
  context: TransformContext,
  site: FunctionalGroup,
  addition: SynAddition,
): TrapCandidate[] {
  const products = getProducts(addition.mechanism, context.molecule);
  const hasCarbonyl = filterGroups(context.groups, 'aldehyde', 'ketone').length > 0;
  return [
    ...findStereoTraps(addition, TEXT.alkene.traps.anti),
    ...findOverreductionTraps(products),
    ...findRingReductionTraps(products),
    hasCarbonyl ? buildReagentTrap(context, TEXT.alkene.traps.hydride, 'nabh4') : buildHydrationTrap(context, site),
  ];
}

export const applyAlkeneHydrogenation: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const site = selectNextSite(molecule, sites);
  const [firstId, secondId] = getPiBond(site);
  const mechanism = new Mechanism(molecule);
  const [firstHydrogenId, secondHydrogenId] = saturateBond(mechanism, site.atomIds, { reagent, ...TEXT.alkene.step });
  const addition = retainSynAddition(mechanism, molecule, [
    [firstId, firstHydrogenId],
    [secondId, secondHydrogenId],
  ]);
  if (!addition) return { status: 'unsupported' };
  // A fused enone gives mostly the cis ring junction, against the rule for an angular methyl group.
  if (
    site.kind === 'michaelAcceptor' &&
    addition.face.kind === 'shielded' &&
    addition.face.shieldKind === 'angularMethyl'
  )
    return { status: 'unsupported' };
  return {
    status: 'reacted',
    reactionId: 'alkene_hydrogenation',
    mechanisms: [mechanism],
    extent: 'exhaustive',
    explain: () => explainHydrogenation(context, site, addition),
    findTraps: () => findHydrogenationTraps(context, site, addition),
  };
};
