import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationAlkene.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getHydrogenIds } from '../../../chemistry/molecule';
import { findGeometryFixingRing } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { addSparedGroups } from '../../selectivity/chemoselectivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { type AlkeneSelection, explainAlkeneSelection, findRivalAlkeneTraps, selectAlkene } from './alkeneSelection';
import { insertOxygenAtBestSite } from './baeyerVilliger';
import { buildReagentTrap, getProducts } from './outcomes';
import { explainSynAddition, findStereoTraps, retainSynAddition, type SynAddition } from './synAddition';

function epoxidize({ molecule, reagent }: TransformContext, site: FunctionalGroup): SynAddition | undefined {
  const [first, second] = getPiBond(site);
  const mechanism = new Mechanism(molecule);
  const [oxygen, innerOxygen, acyl, acylOxygen] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  const [hydrogen] = getHydrogenIds(mechanism.molecule, oxygen);
  mechanism.applyStep(STEPS.epoxidation, { first, second, oxygen, innerOxygen, acyl, acylOxygen, hydrogen });
  return retainSynAddition(mechanism, molecule, [
    [first, oxygen],
    [second, oxygen],
  ]);
}

function explainEpoxidation(context: TransformContext, selection: AlkeneSelection): Explanation {
  const text = TEXT.epoxidation;
  const explanation: Explanation = {
    summary: text.summary,
    factors: [
      ...explainAlkeneSelection(context, selection, { oxidant: 'mCPBA' }),
      buildFactor(text.pathwayFactor, {}, buildMoleculeFigure(context.molecule, getPiBond(selection.site))),
      ...explainSynAddition(selection.additions[0], text.synFactor),
    ],
    labelIds: ['epoxidation', 'syn'],
  };
  return addSparedGroups(explanation, context, { reasons: text.spared });
}

function findEpoxidationTraps(context: TransformContext, selection: AlkeneSelection): TrapCandidate[] {
  const { molecule, groups, predictWith } = context;
  const { traps } = TEXT.epoxidation;
  const [addition] = selection.additions;
  const antiText = findGeometryFixingRing(molecule, getPiBond(selection.site)) ? undefined : traps.anti;
  const insertion = insertOxygenAtBestSite(context, filterGroups(groups, 'ketone'));
  const openedDiols = getProducts(addition.mechanism, molecule).flatMap((epoxide) => predictWith('h3o', epoxide));
  return [
    ...findRivalAlkeneTraps(selection),
    ...(insertion ? [buildTrap(traps.baeyerVilliger, {}, { source: insertion, occurrence: 'minor' })] : []),
    ...findStereoTraps(addition, antiText),
    buildTrap(traps.openedDiol, {}, { source: openedDiols, occurrence: 'not_formed' }),
    buildReagentTrap(context, traps.synDiol, 'oso4'),
    buildReagentTrap(context, traps.cleavage, 'ozone_dms'),
  ];
}

export const applyEpoxidation: Transform = (context) => {
  const { sites, groups } = context;
  const selection = selectAlkene(context, sites, (site) => epoxidize(context, site));
  const ketones = filterGroups(groups, 'ketone');
  // An electron-poor C=C is slow enough for the Baeyer–Villiger reaction of a ketone to compete.
  if (!selection || (selection.site.kind === 'michaelAcceptor' && ketones.length > 0)) return { status: 'unsupported' };
  return {
    status: 'reacted',
    reactionId: 'alkene_epoxidation',
    mechanisms: selection.additions.map((addition) => addition.mechanism),
    claimedGroups: ketones,
    explain: () => explainEpoxidation(context, selection),
    findTraps: () => findEpoxidationTraps(context, selection),
  };
};
