import { maxBy, uniqueBy } from '../../../../utils/collections';
import { applyChange } from '../../../chemistry/bondChanges';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { isAcceptorAtom } from '../../../chemistry/groups/unsaturatedGroups';
import {
  type AtomId,
  type AtomPair,
  findPiPartnerId,
  getBondOrder,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { getPiBond, removeEquivalentPiBonds } from '../../selectivity/alkeneReactivity';
import { describeCation, describeRadical, type IntermediateDescription } from '../../selectivity/intermediateStability';
import { rankCandidates } from '../../selectivity/rankCandidates';

/** One direction of addition across a π bond. */
export interface Orientation {
  site: FunctionalGroup;
  /** The carbon that bonds to the electrophile or radical. */
  attackedId: AtomId;
  /** The carbon that is left with the charge or the unpaired electron. */
  centerId: AtomId;
}

export interface Choice {
  /** Equivalent orientations are all kept, because they can give different stereoisomers. */
  favored: readonly Orientation[];
  /** Whether `favored` gives more than one constitution. */
  isMixture: boolean;
  /** The direction that lost across the same π bond. */
  reversed?: Orientation;
  /** The best orientation of the closest π bond that lost. */
  rival?: Orientation;
}

interface Scoring {
  getScore: (orientation: Orientation) => number;
  /** Defaults to the score of the site's better orientation. */
  getSiteScore?: (site: FunctionalGroup) => number;
}

export function isAlkyne({ kind }: FunctionalGroup): boolean {
  return kind === 'terminalAlkyne' || kind === 'internalAlkyne';
}

export function getOrientations(site: FunctionalGroup): Orientation[] {
  const [firstId, secondId] = getPiBond(site);
  return [
    { site, attackedId: firstId, centerId: secondId },
    { site, attackedId: secondId, centerId: firstId },
  ];
}

/** Returns the heavy atoms attached to the first carbon of `piBond`, besides the second. */
export function getOuterIds(molecule: Molecule, [atomId, partnerId]: AtomPair): AtomId[] {
  return getHeavyNeighborIds(molecule, atomId).filter((neighborId) => neighborId !== partnerId);
}

export function getSiteSubstituentIds(molecule: Molecule, site: FunctionalGroup): AtomId[] {
  return getOrientations(site).flatMap(({ attackedId, centerId }) => getOuterIds(molecule, [attackedId, centerId]));
}

/** Reduces the π bond to a single bond, so that its other carbon counts as an alkyl substituent. */
function removePiBond(molecule: Molecule, { attackedId, centerId }: Orientation): Molecule {
  const delta = 1 - getBondOrder(molecule, attackedId, centerId);
  return applyChange(molecule, { bondChanges: [{ atomIds: [attackedId, centerId], delta }], chargeChanges: [] });
}

export function describeAdductCation(molecule: Molecule, orientation: Orientation): IntermediateDescription {
  return describeCation(removePiBond(molecule, orientation), orientation.centerId);
}

export function describeAdductRadical(molecule: Molecule, orientation: Orientation): IntermediateDescription {
  return describeRadical(removePiBond(molecule, orientation), orientation.centerId);
}

/** Whether the nucleophile ends up on the carbon with fewer hydrogens. */
export function isCenterMoreSubstituted(molecule: Molecule, { attackedId, centerId }: Orientation): boolean {
  return getHydrogenIds(molecule, centerId).length < getHydrogenIds(molecule, attackedId).length;
}

/** Whether the site is conjugated with another C=C or triple bond, so that the two do not react separately. */
export function isConjugated(molecule: Molecule, site: FunctionalGroup): boolean {
  return getSiteSubstituentIds(molecule, site).some(
    (atomId) =>
      findPiPartnerId(molecule, atomId) !== undefined &&
      !isAromatic(molecule, atomId) &&
      !isAcceptorAtom(molecule, atomId),
  );
}

/** Whether every substituent is an alkyl group with no heteroatom or π bond on its first carbon. */
function hasOnlyPlainAlkylGroups(molecule: Molecule, site: FunctionalGroup): boolean {
  return getSiteSubstituentIds(molecule, site).every(
    (atomId) =>
      findPiPartnerId(molecule, atomId) === undefined &&
      [atomId, ...getHeavyNeighborIds(molecule, atomId)].every((otherId) => getElement(molecule, otherId) === 'C'),
  );
}

/** Picks the π bond, a C=C ahead of a triple bond, and then the direction. Undefined when different π bonds tie. */
export function rankOrientations(
  molecule: Molecule,
  sites: readonly FunctionalGroup[],
  { getScore, getSiteScore = (site) => Math.max(...getOrientations(site).map(getScore)) }: Scoring,
): Choice | undefined {
  const siteRanking = rankCandidates(sites, [
    { feature: 'bondOrder', getScore: (site) => Number(!isAlkyne(site)) },
    { feature: 'reactivity', getScore: getSiteScore },
  ]);
  if (removeEquivalentPiBonds(molecule, siteRanking.favored).length > 1) return undefined;
  const { favored, disfavored } = rankCandidates(siteRanking.favored.flatMap(getOrientations), [
    { feature: 'direction', getScore },
  ]);
  const rivalSite = siteRanking.disfavored[0]?.candidate;
  return {
    favored,
    isMixture: uniqueBy(favored, ({ centerId }) => getSymmetryKey(molecule, [centerId])).length > 1,
    reversed: disfavored.find(({ candidate }) => candidate.site === favored[0].site)?.candidate,
    rival: rivalSite && maxBy(getOrientations(rivalSite), getScore),
  };
}

/**
 * Ranks the orientations of isolated π bonds. A tie is a mixture only between plain alkyl groups: next to a ring or a
 * heteroatom it is broken by electronic effects that the scores do not hold, so the result is undefined.
 */
export function chooseOrientation(
  molecule: Molecule,
  sites: readonly FunctionalGroup[],
  scoring: Scoring,
): Choice | undefined {
  if (sites.some((site) => isConjugated(molecule, site))) return undefined;
  const choice = rankOrientations(molecule, sites, scoring);
  return choice?.isMixture && !hasOnlyPlainAlkylGroups(molecule, choice.favored[0].site) ? undefined : choice;
}

/** Whether the site carries an atom other than carbon and hydrogen, or an electron-withdrawing carbon group. */
export function hasPolarSubstituent(molecule: Molecule, site: FunctionalGroup): boolean {
  return getSiteSubstituentIds(molecule, site).some(
    (atomId) => getElement(molecule, atomId) !== 'C' || isAcceptorAtom(molecule, atomId),
  );
}
