import type { Drawing, DrawingAtom, DrawingBond } from '../../database/schemas';
import { minBy, sumBy } from '../../utils/collections';
import {
  addPoints,
  getAngle,
  getAngleDifference,
  getAngularGaps,
  getDistance,
  movePoint,
  type Point,
  rotatePoint,
  subtractPoints,
} from '../../utils/geometry';
import { type AtomId, getConnectedAtomIds } from '../chemistry/molecule';
import { buildDrawnGraph, getBondsAt, getDrawnAtom, getNeighborAtoms, moveAtoms } from './drawingGraph';

export const ANGLE_STEP = Math.PI / 6;
const TRIGONAL_ANGLE = (2 * Math.PI) / 3;
const ANGLE_TOLERANCE = 0.05;
/** Settles a tie between two directions in favor of the more horizontal one. */
const VERTICAL_PENALTY = 0.01;

export function snapAngle(angle: number): number {
  return Math.round(angle / ANGLE_STEP) * ANGLE_STEP;
}

/** Grows with the number and nearness of `atoms` around `point`. */
export function getCrowding(atoms: readonly Point[], point: Point): number {
  return sumBy(atoms, (atom) => 1 / (getDistance(atom, point) ** 2 + 0.01));
}

/** True for the two bonds of an alkyne, nitrile or allene carbon. */
function isLinear(bonds: readonly { order: number }[]): boolean {
  return bonds.length === 2 && bonds[0].order + bonds[1].order >= 4;
}

function getCandidateAngles(drawing: Drawing, atom: DrawingAtom, order: DrawingBond['order']): number[] {
  const bonds = getBondsAt(drawing, atom.id);
  const angles = getNeighborAtoms(drawing, atom.id).map((neighbor) => getAngle(atom, neighbor));
  if (bonds.length === 0) return [-ANGLE_STEP];
  if (isLinear([...bonds, { order }])) return [angles[0] + Math.PI];
  if (bonds.length === 1) return [angles[0] + TRIGONAL_ANGLE, angles[0] - TRIGONAL_ANGLE];

  // The undrawn hydrogen of a stereocenter lies beside its wedge, so a bond there keeps the configuration.
  const wedgeAngle = angles.find((_angle, index) => bonds[index].a === atom.id && bonds[index].stereo !== 'none');
  const gaps = getAngularGaps(angles).filter(
    ({ startAngle, width }) =>
      wedgeAngle === undefined ||
      [startAngle, startAngle + width].some((edge) => getAngleDifference(edge, wedgeAngle) < ANGLE_TOLERANCE),
  );
  return gaps.filter(({ width }) => width > gaps[0].width / 2).map(({ startAngle, width }) => startAngle + width / 2);
}

/** Returns the direction for a new bond of `order`: a zigzag along a chain, otherwise the emptiest gap. */
export function chooseBondAngle(drawing: Drawing, atom: DrawingAtom, order: DrawingBond['order']): number {
  return minBy(
    getCandidateAngles(drawing, atom, order),
    (angle) => getCrowding(drawing.atoms, movePoint(atom, angle, 1)) + VERTICAL_PENALTY * Math.abs(Math.sin(angle)),
  );
}

function rotateAtoms(
  drawing: Drawing,
  atomIds: readonly AtomId[],
  { center, angle }: { center: Point; angle: number },
): Drawing {
  return moveAtoms(drawing, atomIds, (point) => addPoints(center, rotatePoint(subtractPoints(point, center), angle)));
}

/** Turns the fourth bond of an atom and a terminal bond beside it into the symmetric pair that textbooks draw. */
export function centerBondPair(drawing: Drawing, centerId: AtomId, addedId: AtomId): Drawing {
  const center = getDrawnAtom(drawing, centerId);
  const neighbors = getNeighborAtoms(drawing, centerId);
  const addedAngle = getAngle(center, getDrawnAtom(drawing, addedId));
  const partner = neighbors.find(
    (neighbor) =>
      getBondsAt(drawing, neighbor.id).length === 1 &&
      Math.abs(getAngleDifference(getAngle(center, neighbor), addedAngle) - 2 * ANGLE_STEP) < ANGLE_TOLERANCE,
  );
  if (neighbors.length !== 4 || !partner) return drawing;
  const angle = Math.sign(Math.sin(getAngle(center, partner) - addedAngle)) * ANGLE_STEP;
  return rotateAtoms(drawing, [partner.id, addedId], { center, angle });
}

/** Rotates the smaller branch of an atom with two bonds to the less crowded side. An atom in a ring keeps its angle. */
function setBondAngle(drawing: Drawing, atomId: AtomId, bondAngle: number): Drawing {
  const center = getDrawnAtom(drawing, atomId);
  const [fixed, moved] = getNeighborAtoms(drawing, atomId)
    .map((root) => ({ root, atomIds: getConnectedAtomIds(buildDrawnGraph(drawing), root.id, atomId) }))
    .sort((first, second) => second.atomIds.length - first.atomIds.length);
  if (moved.atomIds.includes(fixed.root.id)) return drawing;
  const fixedAtoms = drawing.atoms.filter(({ id }) => fixed.atomIds.includes(id));
  const targetAngle = minBy(
    [bondAngle, -bondAngle].map((offset) => getAngle(center, fixed.root) + offset),
    (angle) => getCrowding(fixedAtoms, movePoint(center, angle, 1)),
  );
  return rotateAtoms(drawing, moved.atomIds, { center, angle: targetAngle - getAngle(center, moved.root) });
}

/** Straightens each atom that an edit made linear, and bends each that it left with two bonds but no longer linear. */
export function adjustLinearAtoms(previous: Drawing, edited: Drawing): Drawing {
  const previousGraph = buildDrawnGraph(previous);
  return buildDrawnGraph(edited).atoms.reduce((drawing, { id, bonds }) => {
    const wasLinear = isLinear(previousGraph.atomsById[id]?.bonds ?? []);
    if (bonds.length !== 2 || isLinear(bonds) === wasLinear) return drawing;
    return setBondAngle(drawing, id, wasLinear ? TRIGONAL_ANGLE : Math.PI);
  }, edited);
}
