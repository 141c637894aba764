import type { Drawing, DrawingAtom, DrawingBond } from '../../database/schemas';
import { sortBy } from '../../utils/collections';
import { getDistance, getDistanceToSegment, interpolatePoints, type Point } from '../../utils/geometry';
import { getDrawnAtom } from './drawingGraph';

/** Atoms are tapped more often than bonds, so a bond's distance counts for more. */
const BOND_DISTANCE_WEIGHT = 1.3;
/** The length at each end of a bond that does not count as the bond. */
const BOND_END_LENGTH = 0.5;

export type Target = { kind: 'atom'; atom: DrawingAtom } | { kind: 'bond'; bond: DrawingBond } | { kind: 'canvas' };

function findNearest<Item>(
  items: readonly Item[],
  getItemDistance: (item: Item) => number,
  radius: number,
): Item | undefined {
  return sortBy(
    items.filter((item) => getItemDistance(item) <= radius),
    getItemDistance,
  )[0];
}

function getDistanceToBond(drawing: Drawing, { a, b }: DrawingBond, point: Point): number {
  const [from, to] = [getDrawnAtom(drawing, a), getDrawnAtom(drawing, b)];
  const endFraction = Math.min(0.5, BOND_END_LENGTH / getDistance(from, to));
  return getDistanceToSegment(
    point,
    interpolatePoints(from, to, endFraction),
    interpolatePoints(to, from, endFraction),
  );
}

export function findAtomNear({ atoms }: Drawing, point: Point, radius: number): DrawingAtom | undefined {
  return findNearest(atoms, (atom) => getDistance(atom, point), radius);
}

/** Returns the nearest atom or bond within `radius` of `point`. */
export function findTarget(drawing: Drawing, point: Point, radius: number): Target {
  const atom = findAtomNear(drawing, point, radius);
  const bond = findNearest(drawing.bonds, (candidate) => getDistanceToBond(drawing, candidate, point), radius);
  if (bond && (!atom || BOND_DISTANCE_WEIGHT * getDistanceToBond(drawing, bond, point) < getDistance(atom, point))) {
    return { kind: 'bond', bond };
  }
  return atom ? { kind: 'atom', atom } : { kind: 'canvas' };
}
