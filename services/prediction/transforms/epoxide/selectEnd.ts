import { getElement, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { isInBridgedRing } from '../../../chemistry/rings';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { getCarbonDegree } from '../../naming';
import { describeCation } from '../../selectivity/intermediateStability';
import { findTertButylLock, isAxial } from '../../selectivity/lockedChair';
import { rankCandidates } from '../../selectivity/rankCandidates';
import { getSubstituentBulk } from '../../selectivity/sterics';
import { findCisFusedRing } from './fusedEpoxide';
import type { EpoxideEnd } from './ringOpening';

/** The value of `getSubstituentBulk` for an isopropyl group. Smaller groups differ too little to decide. */
const BRANCHED_BULK = 4;

export type EndFeature = 'charge' | 'degree' | 'axial' | 'branching';

export interface EndChoice {
  /** Both ends for a tie. */
  favored: EpoxideEnd[];
  rival?: { candidate: EpoxideEnd; feature: EndFeature };
}

/** Only a tertiary or resonance-stabilized carbon holds enough positive charge to outweigh its crowding. */
function getChargeStabilization(molecule: Molecule, { carbon, oxygen }: EpoxideEnd): number {
  const { degree, resonance, score } = describeCation(molecule, carbon, oxygen);
  return degree === 3 || resonance ? score : 0;
}

function countBranchedGroups(molecule: Molecule, { carbon, otherCarbon }: EpoxideEnd): number {
  return getNeighborIds(molecule, carbon, 'C').filter(
    (atomId) => atomId !== otherCarbon && getSubstituentBulk(molecule, [carbon, atomId]) >= BRANCHED_BULK,
  ).length;
}

/** The oxygen stays on the other carbon, and both groups are axial if it is. */
function opensDiaxially(molecule: Molecule, { carbon, otherCarbon, oxygen }: EpoxideEnd): boolean {
  const chair = findTertButylLock(molecule, [carbon, otherCarbon]);
  return chair !== undefined && isAxial(molecule, chair, [otherCarbon, oxygen]) === true;
}

/** Returns the carbon that the nucleophile attacks, or undefined when the rules do not settle it. */
export function selectEnd(molecule: Molecule, ends: readonly EpoxideEnd[], isAcidic: boolean): EndChoice | undefined {
  const { favored, disfavored } = rankCandidates<EpoxideEnd, EndFeature>(ends, [
    { feature: 'charge', getScore: (end) => (isAcidic ? getChargeStabilization(molecule, end) : 0) },
    { feature: 'degree', getScore: ({ carbon }) => -getCarbonDegree(molecule, carbon) },
    { feature: 'axial', getScore: (end) => Number(opensDiaxially(molecule, end)) },
    { feature: 'branching', getScore: (end) => -countBranchedGroups(molecule, end) },
  ]);
  const [end] = favored;
  const cations = ends.map(({ carbon, oxygen }) => describeCation(molecule, carbon, oxygen));
  const isSymmetric = areEquivalentAtoms(molecule, end.carbon, end.otherCarbon);
  const isDecided = ['charge', 'degree', 'axial'].includes(disfavored[0]?.feature);
  // Between two equally substituted carbons, a ring's conformation or a neighboring π system decides instead.
  const hasSubtleChoice =
    !isSymmetric &&
    !isDecided &&
    (findCisFusedRing(molecule, end) !== undefined || cations.some(({ resonance }) => resonance));
  const isBlocked = !isAcidic && getCarbonDegree(molecule, end.carbon) === 3;
  const isUnusual = ends.some(
    ({ carbon, oxygen }) =>
      isInBridgedRing(molecule, carbon) ||
      getNeighborIds(molecule, carbon).some((id) => id !== oxygen && !['C', 'H'].includes(getElement(molecule, id))),
  );
  return hasSubtleChoice || isBlocked || isUnusual ? undefined : { favored, rival: disfavored[0] };
}
