import { getSpecies } from '../../../../data/reagents';
import DIENE_TEXT from '../../../../data/text/additionDiene.json';
import { isAcceptorAtom } from '../../../chemistry/groups/unsaturatedGroups';
import { type AtomId, type AtomPair, getElement, type Molecule } from '../../../chemistry/molecule';
import { findSmallestRing, isInBridgedRing } from '../../../chemistry/rings';
import { SMALLEST_TRANS_RING_SIZE } from '../../../chemistry/stereo';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { Mechanism } from '../../mechanism/Mechanism';
import { getElectronRichness, getPiBond, removeEquivalentPiBonds } from '../../selectivity/alkeneReactivity';
import { rankCandidates } from '../../selectivity/rankCandidates';
import { getSubstituentBulk, TERTIARY_BULK } from '../../selectivity/sterics';
import type { ReactedResult, Transform } from '../../types';
import { type Cycloaddition, findSubstituentId, runCycloaddition } from './cycloaddition';
import { type DielsAlder, explainDielsAlder, findDielsAlderTraps } from './dielsAlderExplanation';
import { type Diene, findDienes, getAllylicCationScore, getFarEndScore, isSymmetricDiene } from './diene';
import { getOrientations, getOuterIds, getSiteSubstituentIds } from './orientation';
import { getAdducts } from './stereoOutcome';

const TEXT = DIENE_TEXT.dielsAlder;

/** Returns why the diene cannot adopt the s-cis conformation, or undefined when it can. */
function findConformationObstacle(molecule: Molecule, { atomIds }: Diene): string | undefined {
  const [startId, secondId, thirdId, endId] = atomIds;
  const ring = findSmallestRing(molecule, [secondId, thirdId]);
  if (ring && ring.includes(startId) !== ring.includes(endId)) return TEXT.lockedReason;
  if (ring?.includes(startId)) return undefined;
  const inwardIds = [
    findSubstituentId(molecule, [startId, secondId], { referenceId: thirdId, relation: 'cis' }),
    findSubstituentId(molecule, [endId, thirdId], { referenceId: secondId, relation: 'cis' }),
  ];
  const hasTertButyl = (piBond: AtomPair): boolean =>
    getOuterIds(molecule, piBond).some((atomId) => getSubstituentBulk(molecule, [piBond[0], atomId]) >= TERTIARY_BULK);
  const isCrowded =
    inwardIds.every((atomId) => atomId !== undefined && getElement(molecule, atomId) !== 'H') ||
    (!ring && hasTertButyl([secondId, startId]) && hasTertButyl([thirdId, endId]));
  return isCrowded ? TEXT.crowdedReason : undefined;
}

/** A large ring twists the diene out of plane, and a bridged one makes its faces differ. */
function isOutsideRules(molecule: Molecule, atomIds: readonly AtomId[]): boolean {
  const ring = findSmallestRing(molecule, atomIds);
  return (ring?.length ?? 0) >= SMALLEST_TRANS_RING_SIZE || atomIds.some((atomId) => isInBridgedRing(molecule, atomId));
}

function buildResult(
  reactionId: string,
  cycloadditions: readonly Cycloaddition[],
  details: Omit<DielsAlder, 'cycloaddition' | 'adducts'>,
): ReactedResult {
  const [cycloaddition] = cycloadditions;
  const mechanisms = cycloadditions.map(runCycloaddition);
  const describeReaction = (): DielsAlder => ({
    ...details,
    cycloaddition,
    adducts: getAdducts(mechanisms, cycloaddition.dieneIds[0]),
  });
  return {
    status: 'reacted',
    reactionId,
    mechanisms,
    explain: () => explainDielsAlder(describeReaction()),
    findTraps: () => findDielsAlderTraps(describeReaction()),
  };
}

/** Adds the reagent's dienophile to the reactant's diene. The dienophile's SMILES starts with its β and α carbons. */
export const applyDielsAlderToDiene: Transform = ({ molecule, reagent, groups }) => {
  const alkenes = groups.filter(({ kind }) => ['conjugatedAlkene', 'enolEther', 'michaelAcceptor'].includes(kind));
  const dienes = findDienes(molecule, alkenes);
  if (dienes.length !== 2 || isOutsideRules(molecule, dienes[0].atomIds)) return { status: 'unsupported' };
  const [{ sites }] = dienes;
  const reason = findConformationObstacle(molecule, dienes[0]);
  if (reason) return { status: 'inert', reason };

  const dienophile = getSpecies(reagent, 'electrophile');
  const partners = new Mechanism(molecule);
  const [betaId, alphaId] = partners.addSpecies(dienophile.smiles);
  const join = ({ atomIds }: Diene): Cycloaddition => ({
    partners,
    dieneIds: atomIds,
    dienophileIds: [alphaId, betaId],
  });
  const details = { reactant: molecule, dienophileName: dienophile.name };
  if (areEquivalentAtoms(partners.molecule, alphaId, betaId) || isSymmetricDiene(molecule, dienes[0]))
    return { ...buildResult('diels_alder', dienes.map(join), details), claimedGroups: sites };

  // Where a group on an end carbon and an equal one on a middle carbon disagree, the end carbon's group directs.
  const { favored, disfavored } = rankCandidates(dienes, [
    { feature: 'donation', getScore: (diene) => getAllylicCationScore(molecule, diene) },
    { feature: 'endSubstituent', getScore: (diene) => getFarEndScore(molecule, diene) },
  ]);
  if (favored.length > 1 || sites.some(({ kind }) => kind === 'michaelAcceptor')) return { status: 'unsupported' };
  const other = disfavored[0].candidate;
  const relation = getFarEndScore(molecule, favored[0]) > getFarEndScore(molecule, other) ? 'ortho' : 'para';
  return {
    ...buildResult('diels_alder', favored.map(join), { ...details, relation, reversed: join(other) }),
    claimedGroups: sites,
  };
};

/** Adds the reagent's symmetric diene to the reactant's most electron-poor π bond. */
export const applyDielsAlderToDienophile: Transform = ({ molecule, reagent, sites, groups }) => {
  const isAcceptor = (atomId: AtomId): boolean => isAcceptorAtom(molecule, atomId);
  const { favored } = rankCandidates(
    sites.filter((site) => getSiteSubstituentIds(molecule, site).some(isAcceptor)),
    [{ feature: 'electronRichness', getScore: (site) => -getElectronRichness(molecule, getPiBond(site)) }],
  );
  if (removeEquivalentPiBonds(molecule, favored).length !== 1 || isOutsideRules(molecule, getPiBond(favored[0])))
    return { status: 'unsupported' };
  const partners = new Mechanism(molecule);
  const [startId, secondId, thirdId, endId] = partners.addSpecies(getSpecies(reagent, 'nucleophile').smiles);
  const cycloadditions = favored
    .flatMap(getOrientations)
    .filter(({ attackedId, centerId }) => getOuterIds(molecule, [centerId, attackedId]).some(isAcceptor))
    .map(({ attackedId, centerId }): Cycloaddition => ({
      partners,
      dieneIds: [startId, secondId, thirdId, endId],
      dienophileIds: [centerId, attackedId],
    }));
  return buildResult('diels_alder_dienophile', cycloadditions, {
    reactant: molecule,
    dienophileName: TEXT.drawnDienophile,
    hasSparedPiBond: sites.length > favored.length || groups.some(({ kind }) => kind === 'alkene'),
  });
};
