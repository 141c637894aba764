import { minBy, sortBy, sumBy } from '../../../utils/collections';
import {
  addPoints,
  FULL_TURN,
  getAngle,
  getCrossProduct,
  getDistance,
  movePoint,
  type Point,
  rotatePoint,
  subtractPoints,
} from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getBondOrder,
  getConnectedAtomIds,
  getNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { findShortestPath, findSmallestRing } from '../../chemistry/rings';
import type { PlacedMolecule } from '../../depiction/depiction';
import { getCrowding } from './crowding';

/** Two atoms that are about to bond stand this far apart, which leaves room for an arrow. */
export const CONTACT_DISTANCE = 1.7;
const MAX_ROTATABLE_BOND_COUNT = 5;
const OPENING_ANGLE = Math.PI / 36;
const MAX_OPENING_COUNT = 4;

export function getPoint(coordinates: Coordinates, atomId: AtomId): Point {
  const point = coordinates.get(atomId);
  if (!point) throw new RangeError(`atomId ${atomId} has no coordinates`);
  return point;
}

export function reflectPoint(point: Point, from: Point, to: Point): Point {
  return addPoints(from, rotatePoint(subtractPoints(point, from), 2 * (getAngle(from, to) - getAngle(from, point))));
}

/** Applies `mapPoint` to the second atom of an acyclic bond and to everything beyond it. */
function moveBranch(
  { molecule, coordinates }: PlacedMolecule,
  [parentId, rootId]: AtomPair,
  mapPoint: (point: Point) => Point,
): PlacedMolecule {
  const moved = new Map(coordinates);
  getConnectedAtomIds(molecule, rootId, parentId).forEach((atomId) => {
    const point = coordinates.get(atomId);
    if (point) moved.set(atomId, mapPoint(point));
  });
  return { molecule, coordinates: moved };
}

/** Rotates the branch beyond an acyclic single bond by half a turn about that bond. */
export function flipBranch(placed: PlacedMolecule, bond: AtomPair): PlacedMolecule {
  const [from, to] = bond.map((atomId) => getPoint(placed.coordinates, atomId));
  return moveBranch(placed, bond, (point) => reflectPoint(point, from, to));
}

/** Swings the branch beyond an acyclic bond about the bond's first atom. */
export function swingBranch(placed: PlacedMolecule, bond: AtomPair, angle: number): PlacedMolecule {
  const pivot = getPoint(placed.coordinates, bond[0]);
  return moveBranch(placed, bond, (point) => addPoints(pivot, rotatePoint(subtractPoints(point, pivot), angle)));
}

function getSelfCrowding({ coordinates }: PlacedMolecule, [firstId, secondId]: AtomPair): number {
  const getPoints = (excludedId: AtomId): Point[] =>
    Array.from(coordinates).flatMap(([atomId, point]) => (atomId === excludedId ? [] : [point]));
  // Each end is left out in turn, because the two ends are meant to be close.
  return sumBy([getPoints(firstId), getPoints(secondId)], (points) =>
    sumBy(points, (point) => getCrowding(point, points.slice(points.indexOf(point) + 1))),
  );
}

/** Returns the acyclic bonds along `path`, in its direction. */
export function getPathBonds({ molecule }: PlacedMolecule, path: readonly AtomId[]): AtomPair[] {
  return path
    .slice(1)
    .map((atomId, index): AtomPair => [path[index], atomId])
    .filter((bond) => !findSmallestRing(molecule, bond));
}

/** Widens the angles along `path` until its ends are far enough apart for an arrow. */
function openPath(placed: PlacedMolecule, path: readonly AtomId[]): PlacedMolecule {
  let opened = placed;
  const getGap = (): number =>
    getDistance(getPoint(opened.coordinates, path[0]), getPoint(opened.coordinates, path[path.length - 1]));
  for (let count = 0; count < MAX_OPENING_COUNT && getGap() < 0.9 * CONTACT_DISTANCE; count++) {
    opened = getPathBonds(placed, path.slice(1)).reduce((current, bond) => {
      const [previous, pivot, next] = [path[path.indexOf(bond[0]) - 1], ...bond].map((atomId) =>
        getPoint(current.coordinates, atomId),
      );
      return swingBranch(current, bond, -Math.sign(getCrossProduct(previous, pivot, next)) * OPENING_ANGLE);
    }, opened);
  }
  return opened;
}

/** Rotates about single bonds to bring two atoms together, as for a ring closure or an s-cis diene. */
export function foldChain(placed: PlacedMolecule, ends: AtomPair): PlacedMolecule {
  const { molecule } = placed;
  const path = findShortestPath(molecule, ends) as AtomId[];
  const rotatableBonds = getPathBonds(placed, path.slice(1, -1))
    .filter((bond) => getBondOrder(molecule, ...bond) === 1)
    .slice(0, MAX_ROTATABLE_BOND_COUNT)
    .map((bond) => orientBond(molecule, bond));
  const conformers = rotatableBonds.reduce(
    (current, bond) => current.flatMap((conformer) => [conformer, flipBranch(conformer, bond)]),
    [placed],
  );
  return minBy(
    conformers.map((conformer) => openPath(conformer, path)),
    (conformer) =>
      getDistance(getPoint(conformer.coordinates, ends[0]), getPoint(conformer.coordinates, ends[1])) +
      0.08 * getSelfCrowding(conformer, ends),
  );
}

/** Moves the branch beyond an acyclic bond along that bond, until the bond has `length`. */
export function setBondLength(placed: PlacedMolecule, bond: AtomPair, length: number): PlacedMolecule {
  const [from, to] = bond.map((atomId) => getPoint(placed.coordinates, atomId));
  const offset = subtractPoints(movePoint(from, getAngle(from, to), length), to);
  return moveBranch(placed, bond, (point) => addPoints(point, offset));
}

export function getBondAngle({ coordinates }: PlacedMolecule, [fromId, toId]: AtomPair): number {
  return getAngle(getPoint(coordinates, fromId), getPoint(coordinates, toId));
}

export function getBranchSize(molecule: Molecule, [parentId, rootId]: AtomPair): number {
  return getConnectedAtomIds(molecule, rootId, parentId).length;
}

/** Returns an acyclic bond with the root of its smaller branch second. */
export function orientBond(molecule: Molecule, [firstId, secondId]: AtomPair): AtomPair {
  return minBy<AtomPair>(
    [
      [firstId, secondId],
      [secondId, firstId],
    ],
    (bond) => getBranchSize(molecule, bond),
  );
}

/** Gives `bond` and its smaller neighbor equal shares of their side of a four-bonded atom, so that arrows fit between. */
export function fanOutBranches(placed: PlacedMolecule, bond: AtomPair): PlacedMolecule {
  const { molecule, coordinates } = placed;
  const [centerId] = bond;
  const getTurn = (startAngle: number, other: AtomPair): number =>
    (getBondAngle(placed, other) - startAngle + 2 * FULL_TURN) % FULL_TURN;
  const otherBonds = sortBy(
    getNeighborIds(molecule, centerId)
      .filter((atomId) => atomId !== bond[1] && coordinates.has(atomId))
      .map((atomId): AtomPair => [centerId, atomId]),
    (other) => getTurn(getBondAngle(placed, bond), other),
  );
  if (otherBonds.length !== 3) return placed;
  const [next, opposite, previous] = otherBonds;
  const getWeight = (other: AtomPair): number =>
    findSmallestRing(molecule, other) ? Infinity : getBranchSize(molecule, other);
  const [first, second, startBond, endBond] =
    getWeight(next) <= getWeight(previous) ? [bond, next, previous, opposite] : [previous, bond, opposite, next];
  const startAngle = getBondAngle(placed, startBond);
  const width = getTurn(startAngle, endBond);
  if (width < Math.PI || [first, second].some((moved) => getWeight(moved) > molecule.atoms.length / 2)) return placed;
  return [first, second].reduce(
    (current, moved, index) => swingBranch(current, moved, ((index + 1) * width) / 3 - getTurn(startAngle, moved)),
    placed,
  );
}
