import { minBy, sortBy, sumBy } from '../../../utils/collections';
import { FULL_TURN, getAngleDifference } from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getBondOrder,
  getNeighborIds,
  hasAtom,
  type Molecule,
} from '../../chemistry/molecule';
import { findSmallestRing } from '../../chemistry/rings';
import type { PositionedMolecule } from '../../depiction/depiction';
import type { Arrow } from '../../prediction/mechanism/applyArrows';
import { getBondAngle, getBranchSize, swingBranch } from './conformation';

// These functions rearrange the bonds around one atom. Wedges are assigned afterward, so the configuration is kept.

const HOOK_GAP_ANGLE = (105 * Math.PI) / 180;
const MIN_GAP_ANGLE = Math.PI / 3;

/** Returns the clockwise angle from one bond of an atom to another. */
function getTurn(positioned: PositionedMolecule, from: AtomPair, to: AtomPair): number {
  return (getBondAngle(positioned, to) - getBondAngle(positioned, from) + FULL_TURN) % FULL_TURN;
}

/** Returns the other drawn bonds of the first atom of `bond`, clockwise from `bond`. */
export function listOtherBonds(positioned: PositionedMolecule, bond: AtomPair): AtomPair[] {
  const bonds = getNeighborIds(positioned.molecule, bond[0])
    .filter((atomId) => atomId !== bond[1] && positioned.coordinates.has(atomId))
    .map((atomId): AtomPair => [bond[0], atomId]);
  return sortBy(bonds, (other) => getTurn(positioned, bond, other));
}

/** Measures how much of the drawing moves with `bond`. A ring bond cannot move. */
function getBranchWeight(molecule: Molecule, bond: AtomPair): number {
  return findSmallestRing(molecule, bond) ? Infinity : getBranchSize(molecule, bond);
}

export function exchangeBranches(
  positioned: PositionedMolecule,
  [first, second]: readonly AtomPair[],
): PositionedMolecule {
  const turn = getBondAngle(positioned, second) - getBondAngle(positioned, first);
  return swingBranch(swingBranch(positioned, first, turn), second, -turn);
}

/** Exchanges two branches of a four-bonded atom, if that is needed to bring its bonds to the outer two atoms side by side. */
export function makeBondsAdjacent(
  positioned: PositionedMolecule,
  [firstId, centerId, secondId]: readonly AtomId[],
): PositionedMolecule {
  const firstBond: AtomPair = [centerId, firstId];
  const otherBonds = listOtherBonds(positioned, firstBond);
  if (otherBonds.length !== 3 || otherBonds[1][1] !== secondId) return positioned;
  const [next, secondBond, previous] = otherBonds;
  const getWeight = (bonds: readonly AtomPair[]): number =>
    sumBy(bonds, (bond) => getBranchWeight(positioned.molecule, bond));
  const exchange = minBy(
    [firstBond, secondBond].flatMap((bond) => [
      [bond, next],
      [bond, previous],
    ]),
    getWeight,
  );
  return getWeight(exchange) < Infinity ? exchangeBranches(positioned, exchange) : positioned;
}

/** Returns three bonded atoms for each arrow that leads from one bond of an atom to another, or to that bond's far end. */
export function findArrowCorners(molecule: Molecule, arrows: readonly Arrow[]): AtomId[][] {
  return arrows.flatMap(({ from, to }) => {
    const targetId = to.find((atomId) => !from.includes(atomId));
    if (from.length < 2 || targetId === undefined || ![...from, targetId].every((atomId) => hasAtom(molecule, atomId)))
      return [];
    return [from, [from[1], from[0]]]
      .filter(([firstId, centerId]) =>
        [firstId, targetId].every((atomId) => getBondOrder(molecule, centerId, atomId) > 0),
      )
      .map((bond) => [...bond, targetId]);
  });
}

/** Gives `bond` and its smaller neighbor equal shares of their side of a four-bonded atom, so that arrows fit between. */
export function fanOutBranches(positioned: PositionedMolecule, bond: AtomPair): PositionedMolecule {
  const otherBonds = listOtherBonds(positioned, bond);
  if (otherBonds.length !== 3) return positioned;
  const [next, opposite, previous] = otherBonds;
  const getWeight = (other: AtomPair): number => getBranchWeight(positioned.molecule, other);
  const [first, second, startBond, endBond] =
    getWeight(next) <= getWeight(previous) ? [bond, next, previous, opposite] : [previous, bond, opposite, next];
  const width = getTurn(positioned, startBond, endBond);
  if (width < Math.PI || [first, second].some((moved) => getWeight(moved) > positioned.molecule.atoms.length / 2))
    return positioned;
  return [first, second].reduce(
    (current, moved, index) =>
      swingBranch(current, moved, ((index + 1) * width) / 3 - getTurn(positioned, startBond, moved)),
    positioned,
  );
}

/** Opens one gap beside `bond` for the hook that carries its electrons onto its own four-bonded atom. */
export function widenGap(positioned: PositionedMolecule, bond: AtomPair): PositionedMolecule {
  const otherBonds = listOtherBonds(positioned, bond);
  if (otherBonds.length !== 3) return positioned;
  const [next, opposite, previous] = otherBonds;
  const getWeight = (other: AtomPair): number => getBranchWeight(positioned.molecule, other);
  const [neighbor, direction] =
    getWeight(next) <= getWeight(previous) ? ([next, 1] as const) : ([previous, -1] as const);
  const getGap = (first: AtomPair, second: AtomPair): number =>
    getAngleDifference(getBondAngle(positioned, first), getBondAngle(positioned, second));
  const turn = Math.min(HOOK_GAP_ANGLE - getGap(bond, neighbor), getGap(neighbor, opposite) - MIN_GAP_ANGLE);
  return turn > 0 && getWeight(neighbor) < Infinity ? swingBranch(positioned, neighbor, direction * turn) : positioned;
}
