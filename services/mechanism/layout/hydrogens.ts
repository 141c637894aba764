import { minBy } from '../../../utils/collections';
import {
  FULL_TURN,
  getAngle,
  getAngleDifference,
  getAngularGaps,
  getCentroid,
  getDistance,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import {
  type AtomId,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  getNeighborIds,
  hasAtom,
  isCarbonylCarbon,
  type Molecule,
} from '../../chemistry/molecule';
import { findSmallestRing } from '../../chemistry/rings';
import type { PositionedMolecule } from '../../depiction/depiction';
import { isLinearAtom } from '../../depiction/layout/bondAngles';
import { getPoint } from './conformation';
import { getCrowding } from './crowding';
import { getLabelledBondLength } from './spreadLabels';

/** Longer than in a structure, because an arrow must fit beside the bond. */
export const HYDROGEN_BOND_LENGTH = 1.1;
const ALDEHYDE_BOND_LENGTH = 0.9;
const TRIGONAL_ANGLE = FULL_TURN / 3;
const FREE_DIRECTION_COUNT = 12;
const MIN_GAP_ANGLE = Math.PI / 2 - 0.01;

/** Returns the active hydrogens, any that shares an oxygen of the substrate with one, and those of aldehydes. */
export function getDrawnHydrogenIds(molecule: Molecule, activeAtomIds: readonly AtomId[]): AtomId[] {
  const activeIds = activeAtomIds.filter((atomId) => hasAtom(molecule, atomId) && getElement(molecule, atomId) === 'H');
  const parentIds = [
    ...activeIds
      .flatMap((hydrogenId) => getNeighborIds(molecule, hydrogenId, 'O'))
      .filter((oxygenId) => getHeavyNeighborIds(molecule, oxygenId).length > 0),
    ...molecule.atoms.map(({ id }) => id).filter((atomId) => isCarbonylCarbon(molecule, atomId)),
  ];
  return [...activeIds, ...parentIds.flatMap((parentId) => getHydrogenIds(molecule, parentId))];
}

function getCandidateAngles({ molecule, coordinates }: PositionedMolecule, parentId: AtomId): number[] {
  const bondAngles = getNeighborIds(molecule, parentId)
    .filter((atomId) => coordinates.has(atomId))
    .map((atomId) => getAngle(getPoint(coordinates, parentId), getPoint(coordinates, atomId)));
  if (bondAngles.length === 0)
    return Array.from({ length: FREE_DIRECTION_COUNT }, (_, index) => (index * FULL_TURN) / FREE_DIRECTION_COUNT);
  if (bondAngles.length === 1) {
    const isLinear = isLinearAtom(molecule, parentId);
    return (isLinear ? [Math.PI] : [TRIGONAL_ANGLE, -TRIGONAL_ANGLE]).map((angle) => bondAngles[0] + angle);
  }
  const ring = findSmallestRing(molecule, [parentId]);
  const ringCenter = ring && getCentroid(ring.map((atomId) => getPoint(coordinates, atomId)));
  const isOutsideRing = (angle: number): boolean =>
    !ringCenter || getAngleDifference(angle, getAngle(getPoint(coordinates, parentId), ringCenter)) > Math.PI / 6;
  const angles = getAngularGaps(bondAngles)
    .filter(({ width }, index) => index === 0 || (bondAngles.length > 2 && width > MIN_GAP_ANGLE))
    .map(({ startAngle, width }) => startAngle + width / 2);
  return angles.some(isOutsideRing) ? angles.filter(isOutsideRing) : angles;
}

interface HydrogenGoals {
  /** Points that the hydrogen should be near, such as the atom that it moves to. */
  near?: readonly Point[];
  /** Points that it should be far from, such as the leaving group of an anti elimination. */
  far?: readonly Point[];
}

/** Gives `hydrogenId` coordinates, unless it has them, in a free direction that suits `goals`. */
export function positionHydrogen(
  positioned: PositionedMolecule,
  hydrogenId: AtomId,
  { near = [], far = [] }: HydrogenGoals = {},
): PositionedMolecule {
  const { molecule, coordinates } = positioned;
  if (coordinates.has(hydrogenId)) return positioned;
  const [parentId] = getNeighborIds(molecule, hydrogenId);
  const carbonBondLength = isCarbonylCarbon(molecule, parentId) ? ALDEHYDE_BOND_LENGTH : HYDROGEN_BOND_LENGTH;
  const length = getLabelledBondLength(molecule, [parentId, hydrogenId]) ?? carbonBondLength;
  const points = Array.from(coordinates.values());
  const getTotalDistance = (point: Point, others: readonly Point[]): number =>
    others.reduce((total, other) => total + getDistance(point, other), 0);
  const point = minBy(
    getCandidateAngles(positioned, parentId).map((angle) => movePoint(getPoint(coordinates, parentId), angle, length)),
    (candidate) =>
      getCrowding(candidate, points) + 1.5 * (getTotalDistance(candidate, near) - getTotalDistance(candidate, far)),
  );
  return { molecule, coordinates: new Map(coordinates).set(hydrogenId, point) };
}
