import { sortBy } from '../../../utils/collections';
import { getAngle, movePoint, type Point } from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getAtom,
  getElement,
  getNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import type { Ring } from '../../chemistry/rings';
import { getRingFace } from '../../chemistry/stereo';
import type { Picture } from '../picture';
import { buildProjectionScene, getSubstituentLabel, type Spoke } from './projectionScene';

/**
 * The corners run counterclockwise as seen from above, from the right tip along the back edge. Even
 * corners have their axial bond up.
 */
const CORNERS: readonly Point[] = [
  { x: 2.1, y: -0.62 },
  { x: 0.5, y: -0.2 },
  { x: -1.25, y: -0.72 },
  { x: -2.1, y: 0.62 },
  { x: -0.5, y: 0.2 },
  { x: 1.25, y: 0.72 },
];
/** Each equatorial bond is parallel to the ring bond that runs between these two corners. */
const EQUATORIAL_PARALLELS = [
  [4, 5],
  [3, 2],
  [0, 1],
  [5, 4],
  [2, 3],
  [3, 4],
];
/** From this corner, neither neighbor's substituents run into the leaving group. */
const LEAVING_CORNER_INDEX = 2;
const AXIAL_LENGTH = 1;
/** The axial bonds of the two middle corners cross the ring, so their labels must clear its far edge. */
const CROSSING_AXIAL_LENGTH = 1.3;
const EQUATORIAL_LENGTH = 0.95;

/** Returns the ring atoms by corner, in the direction that puts the leaving group on the top face. */
function orderRing(molecule: Molecule, ring: Ring, leavingBond: AtomPair): AtomId[] {
  const directedRing = getRingFace(molecule, ring, leavingBond) === 'bottom' ? [...ring].reverse() : ring;
  const offset = directedRing.indexOf(leavingBond[0]) - LEAVING_CORNER_INDEX + ring.length;
  return directedRing.map((_, index) => directedRing[(index + offset) % ring.length]);
}

/** Returns the axial and then the equatorial substituent. Without a configuration, hydrogen takes the axial position. */
function orderSubstituents(molecule: Molecule, ring: Ring, cornerIndex: number): AtomId[] {
  const carbonId = ring[cornerIndex];
  const substituentIds = getNeighborIds(molecule, carbonId).filter((atomId) => !ring.includes(atomId));
  const axialFace = cornerIndex % 2 === 0 ? 'top' : 'bottom';
  const isAxial = (atomId: AtomId): boolean =>
    getAtom(molecule, carbonId).configuration
      ? getRingFace(molecule, ring, [carbonId, atomId]) === axialFace
      : getElement(molecule, atomId) === 'H';
  return sortBy(substituentIds, (atomId) => Number(!isAxial(atomId)));
}

/** Draws the chair in which the leaving group is axial, with the axial hydrogens that are anti to it highlighted. */
export function buildChairPicture(molecule: Molecule, unorderedRing: Ring, leavingBond: AtomPair): Picture {
  const ring = orderRing(molecule, unorderedRing, leavingBond);
  const spokes = ring.flatMap((carbonId, index) => {
    const isBeta = Math.abs(index - LEAVING_CORNER_INDEX) === 1;
    const substituentIds = sortBy(orderSubstituents(molecule, ring, index), (atomId) =>
      Number(atomId !== leavingBond[1]),
    );
    const hasSubstituent = substituentIds.some((atomId) => getElement(molecule, atomId) !== 'H');
    return substituentIds.flatMap((atomId, positionIndex): Spoke[] => {
      const isAxial = positionIndex === 0;
      const isHydrogen = getElement(molecule, atomId) === 'H';
      if (isHydrogen && !(isBeta && (isAxial || hasSubstituent))) return [];
      const axialLength = index % 3 === 1 ? CROSSING_AXIAL_LENGTH : AXIAL_LENGTH;
      const [fromIndex, toIndex] = EQUATORIAL_PARALLELS[index];
      const angle = isAxial
        ? ((index % 2 === 0 ? -1 : 1) * Math.PI) / 2
        : getAngle(CORNERS[fromIndex], CORNERS[toIndex]);
      const to = movePoint(CORNERS[index], angle, isAxial ? axialLength : EQUATORIAL_LENGTH);
      return [
        {
          bond: [carbonId, atomId],
          from: CORNERS[index],
          to,
          isHighlighted: atomId === leavingBond[1] || (isBeta && isAxial && isHydrogen),
        },
      ];
    });
  });
  const bonds = ring.map((a, index) => ({
    a,
    b: ring[(index + 1) % 6],
    segments: [{ from: CORNERS[index], to: CORNERS[(index + 1) % 6] }],
  }));
  const antiHydrogenCount = spokes.filter(({ isHighlighted }) => isHighlighted).length - 1;
  return {
    scene: buildProjectionScene(molecule, spokes, { bonds }),
    description: `Chair with ${getSubstituentLabel(molecule, leavingBond)} axial. Axial hydrogens next to it: ${antiHydrogenCount}.`,
  };
}
