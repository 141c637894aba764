import { minBy, sumBy } from '../../../utils/collections';
import { addPoints, getAngle, getDistance, type Point, rotatePoint, subtractPoints } from '../../../utils/geometry';
import { type AtomId, type AtomPair, getBondOrder, getConnectedAtomIds } from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { findShortestPath, findSmallestRing } from '../../chemistry/rings';
import type { PositionedMolecule } from '../depiction';
import { GRID_ANGLE, isLinearAtom } from './bondAngles';
import { findOverlaps, MIN_ATOM_DISTANCE } from './layoutDefects';

const MAX_MOVE_COUNT = 8;
const MAX_OVERLAPS_PER_MOVE = 2;
const BEND_ANGLES = [0.5, -0.5, 1, -1, 2, -2].map((fraction) => fraction * GRID_ANGLE);

/** Returns the layouts in which the branch beyond the bond is flipped about it, or bent at its first atom. */
function getBranchMoves({ molecule, coordinates }: PositionedMolecule, [pivotId, rootId]: AtomPair): Coordinates[] {
  const pivot = coordinates.get(pivotId) as Point;
  const axisAngle = getAngle(pivot, coordinates.get(rootId) as Point);
  const branchIds = new Set<AtomId>(getConnectedAtomIds(molecule, rootId, pivotId));
  const flipOffset = (offset: Point): Point => {
    const { x, y } = rotatePoint(offset, -axisAngle);
    return rotatePoint({ x, y: -y }, axisAngle);
  };
  const bends = isLinearAtom(molecule, pivotId)
    ? []
    : BEND_ANGLES.map((angle) => (offset: Point) => rotatePoint(offset, angle));
  return [flipOffset, ...bends].map(
    (moveOffset) =>
      new Map(
        Array.from(coordinates, ([atomId, point]) => [
          atomId,
          branchIds.has(atomId) ? addPoints(pivot, moveOffset(subtractPoints(point, pivot))) : point,
        ]),
      ),
  );
}

function getOverlapDepth(positioned: PositionedMolecule): number {
  const getPoint = (atomId: AtomId): Point => positioned.coordinates.get(atomId) as Point;
  return sumBy(
    findOverlaps(positioned),
    ([firstId, secondId]) => MIN_ATOM_DISTANCE - getDistance(getPoint(firstId), getPoint(secondId)),
  );
}

/** Flips or bends the single bonds between overlapping atoms for as long as that helps. */
export function resolveOverlaps({ molecule, coordinates: initialCoordinates }: PositionedMolecule): Coordinates {
  let coordinates = initialCoordinates;
  for (let moveCount = 0; moveCount < MAX_MOVE_COUNT; moveCount++) {
    const positioned = { molecule, coordinates };
    const moves = findOverlaps(positioned)
      .slice(0, MAX_OVERLAPS_PER_MOVE)
      .map((overlap) => findShortestPath(molecule, overlap) as AtomId[])
      .flatMap((path) => path.slice(1).map((atomId, index): AtomPair => [path[index], atomId]))
      .filter((bond) => getBondOrder(molecule, ...bond) === 1 && !findSmallestRing(molecule, bond))
      .flatMap(([firstId, secondId]) => [
        ...getBranchMoves(positioned, [firstId, secondId]),
        ...getBranchMoves(positioned, [secondId, firstId]),
      ]);
    const best =
      moves.length > 0
        ? minBy([coordinates, ...moves], (move) => getOverlapDepth({ molecule, coordinates: move }))
        : coordinates;
    if (best === coordinates) break;
    coordinates = best;
  }
  return coordinates;
}
