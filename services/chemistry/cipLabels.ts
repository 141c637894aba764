import { memoizeByIdentity } from '../../utils/memoize';
import { rankSubstituents } from './cipPriority';
import { type AtomId, type AtomPair, getNeighborIds, getSubstituentIds, type Molecule } from './molecule';
import { areCis, getConfiguredCenterIds, getConfiguredDoubleBonds, isClockwise } from './stereo';
import { isChiralityCenter, isStereogenicDoubleBond } from './stereogenicity';

export interface CipLabel {
  /** One atom for R and S; two for E and Z. */
  atomIds: readonly AtomId[];
  text: string;
}

function labelCenter(molecule: Molecule, centerId: AtomId): CipLabel[] {
  const rankedIds = rankSubstituents(molecule, centerId, getNeighborIds(molecule, centerId));
  if (!rankedIds) return [];
  // Clockwise with the lowest group pointing away is counterclockwise as seen from that group.
  const isClockwiseFromLowest = isClockwise(molecule, centerId, [rankedIds[3], ...rankedIds.slice(0, 3)]);
  return [{ atomIds: [centerId], text: isClockwiseFromLowest ? 'S' : 'R' }];
}

function labelDoubleBond(molecule: Molecule, [firstId, secondId]: AtomPair): CipLabel[] {
  const firstRankedIds = rankSubstituents(molecule, firstId, getSubstituentIds(molecule, firstId, secondId));
  const secondRankedIds = rankSubstituents(molecule, secondId, getSubstituentIds(molecule, secondId, firstId));
  if (!firstRankedIds || !secondRankedIds) return [];
  return [
    {
      atomIds: [firstId, secondId],
      text: areCis(molecule, [firstRankedIds[0], firstId, secondId, secondRankedIds[0]]) ? 'Z' : 'E',
    },
  ];
}

/** A center whose substituents differ only in their own stereochemistry gets no letter. */
export const getCipLabels = memoizeByIdentity((molecule: Molecule): CipLabel[] => [
  ...getConfiguredCenterIds(molecule)
    .filter((centerId) => isChiralityCenter(molecule, centerId))
    .flatMap((centerId) => labelCenter(molecule, centerId)),
  ...getConfiguredDoubleBonds(molecule)
    .filter((doubleBond) => isStereogenicDoubleBond(molecule, doubleBond))
    .flatMap((doubleBond) => labelDoubleBond(molecule, doubleBond)),
]);
