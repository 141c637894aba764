import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationBenzylic.json';
import { sortBy } from '../../../../utils/collections';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  type AtomPair,
  getConnectedAtomIds,
  getHeavyAtoms,
  getHeavyNeighborIds,
  getHydrogenIds,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import type { Rewrite } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing, getAromaticRings, isAromatic } from '../../../chemistry/rings';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { addSparedGroups } from '../../selectivity/chemoselectivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { buildRewriteTrap } from './outcomes';
import { addOxygenAtom, applyStageAtEach, cleaveAcylBonds, oxidizeAldehydes } from './oxidationSteps';

interface SideChains {
  /** The benzylic carbons that become COOH. */
  reactiveIds: readonly AtomId[];
  /** The sp³ benzylic carbons that have no hydrogen. */
  blockedIds: readonly AtomId[];
}

function getChainNeighborIds(molecule: Molecule, carbonId: AtomId): AtomId[] {
  return getNeighborIds(molecule, carbonId, 'C').filter((atomId) => !isAromatic(molecule, atomId));
}

/** Leaves benzyl and benzhydryl alcohols to the alcohol oxidation, and a diaryl ketone unchanged. */
function findSideChains({ molecule, groups }: TransformContext): SideChains {
  const classes = getSymmetryClasses(molecule);
  const benzylicIds = sortBy(
    filterGroups(groups, 'arene')
      .flatMap((arene) => arene.atomIds)
      .flatMap((atomId) => getChainNeighborIds(molecule, atomId)),
    (atomId) => classes[atomId],
  );
  const isCarbonOf = (kind: 'alcohol' | 'ketone', carbonId: AtomId): boolean =>
    filterGroups(groups, kind).some((group) => group.atomIds[0] === carbonId);
  const isReactive = (carbonId: AtomId): boolean => {
    const hasChain = getChainNeighborIds(molecule, carbonId).length > 0;
    if (!isSp3Carbon(molecule, carbonId)) return hasChain && isCarbonOf('ketone', carbonId);
    return getHydrogenIds(molecule, carbonId).length > 0 && (hasChain || !isCarbonOf('alcohol', carbonId));
  };
  return {
    reactiveIds: benzylicIds.filter(isReactive),
    blockedIds: benzylicIds.filter((id) => isSp3Carbon(molecule, id) && getHydrogenIds(molecule, id).length === 0),
  };
}

/** False for a carbon between two rings or next to another site, and for a benzylic halide, ether, ester or amine. */
function isCovered({ molecule, groups }: TransformContext, carbonId: AtomId, reactiveIds: readonly AtomId[]): boolean {
  const oxygenIds = filterGroups(groups, 'alcohol', 'ketone').map((group) => group.atomIds[1]);
  const chainIds = getChainNeighborIds(molecule, carbonId);
  const otherIds = getHeavyNeighborIds(molecule, carbonId).filter(
    (id) => !chainIds.includes(id) && !oxygenIds.includes(id),
  );
  return otherIds.length === 1 && !chainIds.some((id) => reactiveIds.includes(id));
}

function hasFusedArenes(molecule: Molecule): boolean {
  const atomIds = getAromaticRings(molecule).flat();
  return new Set(atomIds).size < atomIds.length;
}

function hydroxylate(mechanism: Mechanism, carbonIds: readonly AtomId[], reagent: Reagent): void {
  const roleSets = carbonIds
    .filter((carbon) => getNeighborIds(mechanism.molecule, carbon, 'O').length === 0)
    .map((carbon) => {
      const [center, oxygen] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
      return { carbon, center, oxygen, hydrogen: getHydrogenIds(mechanism.molecule, carbon)[0] };
    });
  applyStageAtEach(mechanism, STEPS.benzylicAbstraction, { roleSets });
  applyStageAtEach(mechanism, STEPS.benzylicHydroxylation, { roleSets });
}

function oxidizeSideChains({ molecule, reagent }: TransformContext, carbonIds: readonly AtomId[]): Mechanism {
  const mechanism = new Mechanism(molecule);
  hydroxylate(mechanism, carbonIds, reagent);
  const roleSets = carbonIds
    .filter((carbon) => isSp3Carbon(mechanism.molecule, carbon))
    .map((carbon) => {
      const current = mechanism.molecule;
      const [oxygen] = getNeighborIds(current, carbon, 'O');
      const [departing] = [...getHydrogenIds(current, carbon), ...getChainNeighborIds(current, carbon)];
      const [hydroxylHydrogen] = getHydrogenIds(current, oxygen);
      return { carbon, oxygen, departing, hydroxylHydrogen, oxidant: addOxygenAtom(mechanism) };
    });
  applyStageAtEach(mechanism, STEPS.carbonylFormation, { roleSets, values: { substrate: 'benzylic alcohol' } });
  const acylBonds = carbonIds.flatMap((carbonId) =>
    getChainNeighborIds(mechanism.molecule, carbonId).map((neighborId): AtomPair => [carbonId, neighborId]),
  );
  oxidizeAldehydes(mechanism, carbonIds);
  cleaveAcylBonds(mechanism, acylBonds, TEXT.cleavageOutcome);
  return mechanism;
}

function explainOxidation(context: TransformContext, { reactiveIds, blockedIds }: SideChains): Explanation {
  const { molecule } = context;
  const lostIds = reactiveIds.flatMap((carbonId) => getChainNeighborIds(molecule, carbonId));
  const hasBenzylicHydrogen = reactiveIds.some((carbonId) => isSp3Carbon(molecule, carbonId));
  const siteFactor = hasBenzylicHydrogen ? TEXT.siteFactor : TEXT.ketoneFactor;
  const factors = [buildFactor(siteFactor, {}, buildMoleculeFigure(molecule, reactiveIds))];
  if (reactiveIds.length > 1)
    factors.push(buildFactor(TEXT.countFactor, {}, buildMoleculeFigure(molecule, reactiveIds)));
  if (blockedIds.length > 0)
    factors.push(buildFactor(TEXT.blockedFactor, {}, buildMoleculeFigure(molecule, blockedIds)));
  if (lostIds.length > 0) factors.push(buildFactor(TEXT.lengthFactor, {}, buildMoleculeFigure(molecule, lostIds)));
  const summary = reactiveIds.length > 1 ? TEXT.pluralSummary : TEXT.summary;
  return addSparedGroups({ summary, factors, labelIds: ['benzylicOxidation'] }, context, { reasons: TEXT.spared });
}

/** Turns each of `carbonIds` into COOH and drops the rest of its chain. */
function getAcidRewrite(molecule: Molecule, carbonIds: readonly AtomId[]): Rewrite {
  const bonds = carbonIds.flatMap((carbonId) =>
    getHeavyNeighborIds(molecule, carbonId)
      .filter((atomId) => !isAromatic(molecule, atomId))
      .map((atomId) => [carbonId, atomId, 0] as const),
  );
  return {
    bonds,
    substituents: carbonIds.flatMap((carbonId) => [[carbonId, 'O', 2] as const, [carbonId, 'O'] as const]),
    discardedAtomIds: bonds.map(([, atomId]) => atomId),
  };
}

function findOxidationTraps({ molecule }: TransformContext, { reactiveIds, blockedIds }: SideChains): TrapCandidate[] {
  const traps: TrapCandidate[] = [];
  const addTrap = (text: keyof typeof TEXT.traps, rewrite: Rewrite): number =>
    traps.push(buildRewriteTrap(TEXT.traps[text], [molecule], rewrite));
  const isAcyclic = (carbonId: AtomId): boolean => !findSmallestRing(molecule, [carbonId]);
  const [firstId] = reactiveIds;
  if (
    blockedIds.length > 0 &&
    blockedIds.every((id) => isAcyclic(id) && getChainNeighborIds(molecule, id).length === 3)
  )
    addTrap('blocked', getAcidRewrite(molecule, [...reactiveIds, ...blockedIds]));
  if (reactiveIds.length > 1 && isAcyclic(firstId)) addTrap('oneChain', getAcidRewrite(molecule, [firstId]));
  const endId = getChainNeighborIds(molecule, firstId)
    .flatMap((atomId) => (isAcyclic(firstId) ? getConnectedAtomIds(molecule, atomId, firstId) : []))
    .filter((atomId) => getHydrogenIds(molecule, atomId).length === 3)
    .pop();
  if (endId !== undefined)
    addTrap('chainEnd', {
      substituents: [
        [endId, 'O', 2],
        [endId, 'O'],
      ],
    });
  const carbonylIds = reactiveIds.filter((carbonId) => getHydrogenIds(molecule, carbonId).length >= 2);
  if (carbonylIds.length > 0) addTrap('carbonyl', { substituents: carbonylIds.map((id) => [id, 'O', 2]) });
  const [oxygenId] = getNeighborIds(molecule, firstId, 'O');
  if (oxygenId === undefined) addTrap('alcohol', { substituents: [[firstId, 'O']] });
  else if (isSp3Carbon(molecule, firstId)) addTrap('carbonyl', { bonds: [[firstId, oxygenId, 2]] });
  else addTrap('ketone', {});
  return traps;
}

export const applyBenzylicOxidation: Transform = (context) => {
  const { molecule } = context;
  if (hasFusedArenes(molecule)) return { status: 'unsupported' };
  const sideChains = findSideChains(context);
  const { reactiveIds, blockedIds } = sideChains;
  if (reactiveIds.length === 0)
    return blockedIds.length > 0 ? { status: 'inert', reason: TEXT.blockedReason } : { status: 'not_applicable' };
  if (!reactiveIds.every((carbonId) => isCovered(context, carbonId, reactiveIds))) return { status: 'unsupported' };

  const mechanism = oxidizeSideChains(context, reactiveIds);
  const discardedAtomIds = reactiveIds.flatMap((carbonId) => getChainNeighborIds(molecule, carbonId));
  const lostIds = discardedAtomIds.flatMap((atomId) => getConnectedAtomIds(mechanism.molecule, atomId));
  if (getHeavyAtoms(molecule).some(({ id }) => lostIds.includes(id) && isAromatic(molecule, id)))
    return { status: 'unsupported' };
  return {
    status: 'reacted',
    reactionId: 'benzylic_oxidation',
    mechanisms: [mechanism],
    discardedAtomIds,
    extent: 'everyGroup',
    explain: () => explainOxidation(context, sideChains),
    findTraps: () => findOxidationTraps(context, sideChains),
  };
};
