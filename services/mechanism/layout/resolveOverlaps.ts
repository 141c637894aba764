import { maxBy, minBy, sumBy } from '../../../utils/collections';
import { getDistance, type Point } from '../../../utils/geometry';
import { type AtomId, type AtomPair, getAtom, getBondOrder, getHydrogenIds } from '../../chemistry/molecule';
import { findShortestPath } from '../../chemistry/rings';
import type { PositionedMolecule } from '../../depiction/depiction';
import { isLinearAtom } from '../../depiction/layout/bondAngles';
import { flipBranch, getPathBonds, orientBond, swingBranch } from './conformation';

/** The room that an atom needs around it. */
const RADII = { vertex: 0.43, symbol: 0.48, symbolWithHydrogens: 0.6 };
/** The two ends of a bond that has broken stand at least this far apart. */
const BROKEN_BOND_DISTANCE = 1.6;
const SWING_ANGLES = [15, -15, 30, -30].map((angle) => (angle * Math.PI) / 180);
const MAX_MOVE_COUNT = 5;
/** Only the bonds nearest to either end of a long path are tried. */
const MAX_BONDS_PER_END = 4;
const NEGLIGIBLE_OVERLAP = 0.04;

interface OverlapOptions {
  /** Pairs that were bonded before the step. */
  brokenBonds?: readonly AtomPair[];
  /** A bond between two of these atoms keeps its direction, and is not rotated about. */
  rigidAtomIds?: readonly AtomId[];
}

interface Overlap {
  atomIds: AtomPair;
  depth: number;
}

function getRadius({ molecule, coordinates }: PositionedMolecule, atomId: AtomId): number {
  const { element } = getAtom(molecule, atomId);
  if (element === 'C') return RADII.vertex;
  const hasWrittenHydrogens = getHydrogenIds(molecule, atomId).some((hydrogenId) => !coordinates.has(hydrogenId));
  return hasWrittenHydrogens || element.length > 1 ? RADII.symbolWithHydrogens : RADII.symbol;
}

/** Returns a function that lists the unbonded pairs that are too close in any conformation of `positioned`. */
function createOverlapFinder(
  positioned: PositionedMolecule,
  brokenBonds: readonly AtomPair[],
): (conformer: PositionedMolecule) => Overlap[] {
  const atomIds = Array.from(positioned.coordinates.keys());
  const radii = atomIds.map((atomId) => getRadius(positioned, atomId));
  const ownBrokenBonds = brokenBonds.filter((bond) => bond.every((atomId) => positioned.coordinates.has(atomId)));
  return ({ molecule, coordinates }) => {
    const points = atomIds.map((atomId) => coordinates.get(atomId) as Point);
    const overlaps: Overlap[] = ownBrokenBonds.map((bond) => ({
      atomIds: bond,
      depth: BROKEN_BOND_DISTANCE - getDistance(coordinates.get(bond[0]) as Point, coordinates.get(bond[1]) as Point),
    }));
    for (let first = 0; first < points.length; first++) {
      for (let second = first + 1; second < points.length; second++) {
        const room = radii[first] + radii[second];
        if (Math.abs(points[first].x - points[second].x) > room) continue;
        const depth = room - getDistance(points[first], points[second]);
        if (depth > 0 && getBondOrder(molecule, atomIds[first], atomIds[second]) === 0)
          overlaps.push({ atomIds: [atomIds[first], atomIds[second]], depth });
      }
    }
    return overlaps.filter(({ depth }) => depth > NEGLIGIBLE_OVERLAP);
  };
}

/** Returns the conformers that are one flip or one swing away, along the path between two atoms. */
function listMoves(
  positioned: PositionedMolecule,
  ends: AtomPair,
  rigidAtomIds: readonly AtomId[],
): { conformer: PositionedMolecule; cost: number }[] {
  const { molecule } = positioned;
  return getPathBonds(positioned, findShortestPath(molecule, ends) as AtomId[])
    .filter((_, index, bonds) => index < MAX_BONDS_PER_END || index >= bonds.length - MAX_BONDS_PER_END)
    .filter((bond) => !bond.every((atomId) => rigidAtomIds.includes(atomId)))
    .map((bond) => orientBond(molecule, bond))
    .flatMap((bond) => {
      const swingAngles = isLinearAtom(molecule, bond[0]) ? [] : SWING_ANGLES;
      return [
        ...(getBondOrder(molecule, ...bond) === 1 ? [{ conformer: flipBranch(positioned, bond), cost: 0.02 }] : []),
        ...swingAngles.map((angle) => ({
          conformer: swingBranch(positioned, bond, angle),
          cost: 0.12 * Math.abs(angle),
        })),
      ];
    });
}

/** Rotates about single bonds, and bends them a little, until no two atoms or labels are on top of one another. */
export function resolveOverlaps(
  positioned: PositionedMolecule,
  { brokenBonds = [], rigidAtomIds = [] }: OverlapOptions = {},
): PositionedMolecule {
  const findOverlaps = createOverlapFinder(positioned, brokenBonds);
  const getTotalDepth = (overlaps: readonly Overlap[]): number => sumBy(overlaps, ({ depth }) => depth);
  let current = positioned;
  let overlaps = findOverlaps(current);
  const stuckKeys: string[] = [];
  for (let count = 0; count < MAX_MOVE_COUNT; count++) {
    const openOverlaps = overlaps.filter(({ atomIds }) => !stuckKeys.includes(atomIds.join()));
    if (openOverlaps.length === 0) break;
    const { atomIds } = maxBy(openOverlaps, ({ depth }) => depth);
    const moves = listMoves(current, atomIds, rigidAtomIds).map((move) => ({
      ...move,
      overlaps: findOverlaps(move.conformer),
    }));
    const best = minBy(
      [{ conformer: current, cost: 0, overlaps }, ...moves],
      (move) => move.cost + getTotalDepth(move.overlaps),
    );
    if (best.conformer === current) stuckKeys.push(atomIds.join());
    current = best.conformer;
    overlaps = best.overlaps;
  }
  return current;
}
