import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/reduction.json';
import TEXT from '../../../../data/text/reductionCarbonyl.json';
import { fillText, formatSubscript } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getBondOrder, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, protonate } from '../../mechanism/protonTransfers';
import { isAldehydeOrKetone } from '../../selectivity/acidity';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { findAlphaSites } from '../enolate/alphaSites';
import { buildRewriteTrap, getProducts } from '../oxidation/outcomes';
import { findQuinoneRing } from '../oxidation/quinones';
import { findRingReductionTraps } from './overreduction';
import { deliverHydrogens, saturateBond } from './reductionSteps';

const REACTION_IDS = {
  wolffKishner: 'wolff_kishner_reduction',
  clemmensen: 'clemmensen_reduction',
  hydrogenolysis: 'aryl_ketone_hydrogenolysis',
} as const;

interface Deoxygenation {
  method: keyof typeof REACTION_IDS;
  site: FunctionalGroup;
  mechanism: Mechanism;
}

function findDeoxygenationTraps(
  context: TransformContext,
  { method, site, mechanism }: Deoxygenation,
): TrapCandidate[] {
  const { molecule, groups } = context;
  const [carbonId, oxygenId] = site.atomIds;
  const products = getProducts(mechanism, molecule);
  const alcohol = buildRewriteTrap(TEXT[method].alcoholTrap, [molecule], { bonds: [[carbonId, oxygenId, 1]] });
  const traps: TrapCandidate[] = [{ ...alcohol, alternativeReagentId: 'nabh4' }];
  const acidBonds = filterGroups(groups, 'carboxylicAcid').flatMap(({ atomIds: [acylId, ...oxygenIds] }) =>
    oxygenIds.map((id) => [acylId, id, 0] as const),
  );
  const acylBonds = [
    ...acidBonds,
    ...filterGroups(groups, 'ester', 'amide').map(({ atomIds }) => [atomIds[0], atomIds[1], 0] as const),
  ];
  traps.push(
    buildRewriteTrap(TEXT.acylTrap, products, { bonds: acylBonds, discardedAtomIds: acylBonds.map(([, id]) => id) }),
  );
  if (method === 'wolffKishner') {
    traps.push(
      buildRewriteTrap(TEXT.wolffKishner.hydrazoneTrap, [molecule], {
        bonds: [[carbonId, oxygenId, 0]],
        substituents: [[carbonId, 'NN', 2]],
        discardedAtomIds: [oxygenId],
      }),
    );
  }
  if (method === 'clemmensen')
    traps.push(buildRewriteTrap(TEXT.clemmensen.chlorideTrap, products, { substituents: [[carbonId, 'Cl']] }));
  return method === 'hydrogenolysis' ? [...traps, ...findRingReductionTraps(products)] : traps;
}

/** True where a leaving group on an α carbon is removed along with the oxygen, or the ring is a quinone. */
function hasSideReaction(context: TransformContext, site: FunctionalGroup): boolean {
  const { molecule, groups } = context;
  const hasAlphaLeavingGroup = filterGroups(groups, 'alkylHalide', 'alcohol').some(
    ({ atomIds }) => getBondOrder(molecule, atomIds[0], site.atomIds[0]) > 0,
  );
  return hasAlphaLeavingGroup || findQuinoneRing(context) !== undefined;
}

function buildResult(context: TransformContext, deoxygenation: Deoxygenation): TransformResult {
  const { method, site, mechanism } = deoxygenation;
  if (hasSideReaction(context, site)) return { status: 'unsupported' };
  const text = TEXT[method];
  const hydrogenCount = getHydrogenIds(context.molecule, site.atomIds[0]).length;
  const values = { group: site.kind, product: `CH${formatSubscript(hydrogenCount + 2)}` };
  return {
    status: 'reacted',
    reactionId: REACTION_IDS[method],
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => {
      const factors = [buildFactor(text.factor, values, buildMoleculeFigure(context.molecule, site.atomIds))];
      const explanation = { summary: fillText(text.summary, values), factors, labelIds: [method] };
      return addSparedGroups(explanation, context, { reasons: text.spared });
    },
    findTraps: () => findDeoxygenationTraps(context, deoxygenation),
  };
}

export const applyWolffKishner: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  // Hydrazine closes a pyrazole ring with a 1,3-dicarbonyl compound.
  if (findAlphaSites(molecule).some(({ groups }) => groups.filter(isAldehydeOrKetone).length > 1))
    return { status: 'unsupported' };
  const site = selectNextSite(molecule, sites);
  const [carbon, oxygen] = site.atomIds;
  const base = getSpecies(reagent, 'base');
  const solvent = getSpecies(reagent, 'solvent');
  const mechanism = new Mechanism(molecule);
  const getFirstHydrogenId = (atomId: AtomId): AtomId => getHydrogenIds(mechanism.molecule, atomId)[0];
  const [inner, outer] = mechanism.addSpecies(getSpecies(reagent, 'nucleophile').smiles);
  const [firstHydrogen, secondHydrogen] = getHydrogenIds(mechanism.molecule, inner);
  mechanism.applyStep(STEPS.hydrazoneFormation, { carbon, oxygen, inner, firstHydrogen, secondHydrogen });
  deprotonate(mechanism, outer, { base, ...TEXT.wolffKishner.hydrazoneStep });
  const [acid] = mechanism.addSpecies(solvent.smiles);
  mechanism.applyStep(STEPS.hydrazoneAnionProtonation, {
    carbon,
    inner,
    outer,
    acid,
    hydrogen: getFirstHydrogenId(acid),
  });
  const roles = {
    carbon,
    inner,
    outer,
    hydrogen: getFirstHydrogenId(outer),
    base: mechanism.addSpecies(base.smiles)[0],
  };
  mechanism.applyStep(STEPS.dinitrogenLoss, roles);
  protonate(mechanism, carbon, { acid: solvent, ...TEXT.wolffKishner.carbanionStep });
  return buildResult(context, { method: 'wolffKishner', site, mechanism });
};

export const applyClemmensen: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const site = selectNextSite(molecule, sites);
  const [carbon, oxygen] = site.atomIds;
  const mechanism = new Mechanism(molecule);
  const [zinc] = mechanism.addSpecies(getSpecies(reagent, 'nucleophile').smiles);
  deliverHydrogens(mechanism, STEPS.zincCarbenoidFormation, { reagent, roles: { carbon, oxygen, zinc } });
  const [firstAnion, secondAnion] = [0, 1].map(() => mechanism.addSpecies(getSpecies(reagent, 'acid').smiles)[0]);
  const [firstHydrogen, secondHydrogen] = [firstAnion, secondAnion].map(
    (id) => getHydrogenIds(mechanism.molecule, id)[0],
  );
  mechanism.applyStep(STEPS.zincCarbenoidProtonation, {
    carbon,
    zinc,
    firstAnion,
    secondAnion,
    firstHydrogen,
    secondHydrogen,
  });
  return buildResult(context, { method: 'clemmensen', site, mechanism });
};

export const applyArylKetoneHydrogenolysis: Transform = (context) => {
  const { molecule, reagent, sites, groups } = context;
  const arylSites = sites.filter(({ atomIds }) =>
    getNeighborIds(molecule, atomIds[0]).some((id) => isAromatic(molecule, id)),
  );
  if (arylSites.length === 0) return { status: 'not_applicable' };
  // A C=C or triple bond is reduced much faster, and courses differ on whether the ketone follows it.
  const hasPiBond =
    filterGroups(groups, 'alkene', 'conjugatedAlkene', 'michaelAcceptor', 'internalAlkyne', 'terminalAlkyne').length >
    0;
  if (hasPiBond || filterGroups(arylSites, 'aldehyde').length > 0) return { status: 'unsupported' };
  const site = selectNextSite(molecule, arylSites);
  const [first, second] = site.atomIds;
  const mechanism = new Mechanism(molecule);
  saturateBond(mechanism, site.atomIds, { reagent, ...TEXT.hydrogenolysis.carbonylStep });
  deliverHydrogens(mechanism, STEPS.hydrogenolysis, {
    reagent,
    roles: { first, second },
    values: TEXT.hydrogenolysis.alcoholStep,
  });
  return buildResult(context, { method: 'hydrogenolysis', site, mechanism });
};
