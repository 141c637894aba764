import { minBy, sumBy, uniqueBy } from '../../../utils/collections';
import {
  addPoints,
  getAngle,
  getCrossProduct,
  getDistance,
  getDistanceToSegment,
  movePoint,
  type Point,
  rotatePoint,
  subtractPoints,
} from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getAtom,
  getBondOrder,
  getConnectedAtomIds,
  getNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { findSmallestRing } from '../../chemistry/rings';
import type { PositionedMolecule } from '../../depiction/depiction';
import { getCrowding } from './crowding';

/** Two atoms that are about to bond stand this far apart, which leaves room for an arrow. */
export const CONTACT_DISTANCE = 1.7;
const MAX_ROTATABLE_BOND_COUNT = 6;
const OPENING_ANGLE = Math.PI / 36;
const MAX_OPENING_COUNT = 6;
const PASSAGE_HALF_WIDTH = 0.6;
const CROWDING_WEIGHT = 0.06;
/** Caps the cost of one collision, which a later bend can resolve. */
const MAX_ATOM_CROWDING = 12;

export function getPoint(coordinates: Coordinates, atomId: AtomId): Point {
  const point = coordinates.get(atomId);
  if (!point) throw new RangeError(`atomId ${atomId} has no coordinates`);
  return point;
}

/** Reflects `point` in the line through `from` and `to`. */
export function reflectPoint(point: Point, from: Point, to: Point): Point {
  return addPoints(from, rotatePoint(subtractPoints(point, from), 2 * (getAngle(from, to) - getAngle(from, point))));
}

/** Applies `mapPoint` to the second atom of an acyclic bond and to everything beyond it. */
function moveBranch(
  { molecule, coordinates }: PositionedMolecule,
  [parentId, rootId]: AtomPair,
  mapPoint: (point: Point) => Point,
): PositionedMolecule {
  const moved = new Map(coordinates);
  getConnectedAtomIds(molecule, rootId, parentId).forEach((atomId) => {
    const point = coordinates.get(atomId);
    if (point) moved.set(atomId, mapPoint(point));
  });
  return { molecule, coordinates: moved };
}

/** Rotates the branch beyond an acyclic single bond by half a turn about that bond. */
export function flipBranch(positioned: PositionedMolecule, bond: AtomPair): PositionedMolecule {
  const [from, to] = bond.map((atomId) => getPoint(positioned.coordinates, atomId));
  return moveBranch(positioned, bond, (point) => reflectPoint(point, from, to));
}

/** Swings the branch beyond an acyclic bond about the bond's first atom. */
export function swingBranch(positioned: PositionedMolecule, bond: AtomPair, angle: number): PositionedMolecule {
  const pivot = getPoint(positioned.coordinates, bond[0]);
  return moveBranch(positioned, bond, (point) => addPoints(pivot, rotatePoint(subtractPoints(point, pivot), angle)));
}

/** Measures how much the rest of the drawing crowds `atomIds`. */
function getSelfCrowding({ coordinates }: PositionedMolecule, atomIds: readonly AtomId[]): number {
  const points = Array.from(coordinates.values());
  return sumBy(atomIds, (atomId) => {
    const point = getPoint(coordinates, atomId);
    return Math.min(
      MAX_ATOM_CROWDING,
      getCrowding(
        point,
        points.filter((other) => other !== point),
      ),
    );
  });
}

/** Returns the acyclic bonds along `path`, in its direction. */
export function getPathBonds({ molecule }: PositionedMolecule, path: readonly AtomId[]): AtomPair[] {
  return path
    .slice(1)
    .map((atomId, index): AtomPair => [path[index], atomId])
    .filter((bond) => !findSmallestRing(molecule, bond));
}

function getEndDistance({ coordinates }: PositionedMolecule, path: readonly AtomId[]): number {
  return getDistance(getPoint(coordinates, path[0]), getPoint(coordinates, path[path.length - 1]));
}

/** Counts the atoms that stand in the way of an arrow between the ends of `path`. */
function countObstructions({ coordinates }: PositionedMolecule, path: readonly AtomId[]): number {
  const [from, to] = [path[0], path[path.length - 1]].map((atomId) => getPoint(coordinates, atomId));
  return Array.from(coordinates.values()).filter(
    (point) => point !== from && point !== to && getDistanceToSegment(point, from, to) < PASSAGE_HALF_WIDTH,
  ).length;
}

/** Widens the angles along `path` until its ends are far enough apart for an arrow. */
function openPath(positioned: PositionedMolecule, path: readonly AtomId[]): PositionedMolecule {
  let opened = positioned;
  for (let count = 0; count < MAX_OPENING_COUNT && getEndDistance(opened, path) < 0.9 * CONTACT_DISTANCE; count++) {
    opened = getPathBonds(positioned, path.slice(1)).reduce((current, bond) => {
      const [previous, pivot, next] = [path[path.indexOf(bond[0]) - 1], ...bond].map((atomId) =>
        getPoint(current.coordinates, atomId),
      );
      return swingBranch(current, bond, -Math.sign(getCrossProduct(previous, pivot, next)) * OPENING_ANGLE);
    }, opened);
  }
  return opened;
}

/** The double bond of an oxonium or iminium ion counts too, because its geometry is not tracked. */
function isRotatable(molecule: Molecule, bond: AtomPair): boolean {
  const isCationic = bond.some(
    (atomId) => getAtom(molecule, atomId).charge > 0 && getAtom(molecule, atomId).cisReferenceId === undefined,
  );
  return getBondOrder(molecule, ...bond) === 1 || isCationic;
}

/** Rotates about single bonds to bring the ends of each of `paths` together, as for a ring closure or an s-cis diene. */
export function foldChain(positioned: PositionedMolecule, paths: readonly (readonly AtomId[])[]): PositionedMolecule {
  const { molecule } = positioned;
  const getDrawnNeighborIds = (atomId: AtomId): AtomId[] =>
    getNeighborIds(molecule, atomId).filter((id) => positioned.coordinates.has(id));
  const rotatableBonds = uniqueBy(
    // The inner bonds come first. An end bond only turns the groups on its end atom out of the way.
    [...paths.map((path) => path.slice(1, -1)), ...paths]
      .flatMap((path) => getPathBonds(positioned, path))
      .map((bond) => orientBond(molecule, bond)),
    String,
  )
    .filter((bond) => isRotatable(molecule, bond) && getDrawnNeighborIds(bond[1]).length > 1)
    .slice(0, MAX_ROTATABLE_BOND_COUNT);
  const conformers = rotatableBonds.reduce(
    (current, bond) => current.flatMap((conformer) => [conformer, flipBranch(conformer, bond)]),
    [positioned],
  );
  const nearbyIds = uniqueBy(paths.flat().flatMap(getDrawnNeighborIds), Number);
  return minBy(
    conformers.map((conformer) => paths.reduce(openPath, conformer)),
    (conformer) =>
      sumBy(paths, (path) => getEndDistance(conformer, path) + countObstructions(conformer, path)) +
      CROWDING_WEIGHT * getSelfCrowding(conformer, nearbyIds),
  );
}

/** Moves the branch beyond an acyclic bond along that bond, until the bond has `length`. */
export function setBondLength(positioned: PositionedMolecule, bond: AtomPair, length: number): PositionedMolecule {
  const [from, to] = bond.map((atomId) => getPoint(positioned.coordinates, atomId));
  const offset = subtractPoints(movePoint(from, getAngle(from, to), length), to);
  return moveBranch(positioned, bond, (point) => addPoints(point, offset));
}

export function getBondAngle({ coordinates }: PositionedMolecule, [fromId, toId]: AtomPair): number {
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
