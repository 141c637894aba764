import type { Drawing, DrawingAtom, DrawingBond } from '../../database/schemas';
import { maxBy, minBy } from '../../utils/collections';
import {
  FULL_TURN,
  getAngle,
  getDistance,
  getFreeAngle,
  interpolatePoints,
  movePoint,
  type Point,
} from '../../utils/geometry';
import type { AtomPair } from '../chemistry/molecule';
import { chooseBondAngle, getCrowding } from './bondAngles';
import { attachAtom, connectAtoms } from './bondEdits';
import { addAtom, findBond, getBondsAt, getDrawnAtom, getNeighborAtoms, MERGE_DISTANCE } from './drawingGraph';
import { findAtomNear } from './hitTesting';
import { type RingTool, SINGLE_BOND, TOOLS_BY_NAME } from './tools';

function getRingRadius(size: number): number {
  return 1 / (2 * Math.sin(Math.PI / size));
}

/** Adds the alternating double bonds that fit best beside those that the ring's atoms already have. */
function addAlternatingBonds(drawing: Drawing, edges: readonly AtomPair[]): Drawing {
  const canBeDouble = (edge: AtomPair): boolean =>
    edge.every((atomId) => getBondsAt(drawing, atomId).every(({ order }) => order === 1));
  const kekuleForms = [0, 1].map((parity) => edges.filter((edge, index) => index % 2 === parity && canBeDouble(edge)));
  return maxBy(kekuleForms, (form) => form.length).reduce(
    (result, edge) => connectAtoms(result, edge, TOOLS_BY_NAME['Double bond']),
    drawing,
  );
}

/** Draws the regular polygon around `center` through `vertex`, reusing the atoms and bonds that lie on it. */
function drawRing(drawing: Drawing, tool: RingTool, { center, vertex }: { center: Point; vertex: Point }): Drawing {
  let result = drawing;
  const atomIds = Array.from({ length: tool.size }, (_, index) => {
    const angle = getAngle(center, vertex) + (index * FULL_TURN) / tool.size;
    const point = movePoint(center, angle, getDistance(center, vertex));
    const existingAtom = findAtomNear(drawing, point, Math.min(MERGE_DISTANCE, getDistance(center, vertex) / 3));
    if (existingAtom) return existingAtom.id;
    const added = addAtom(result, point);
    result = added.drawing;
    return added.atom.id;
  });
  const edges = atomIds.map((atomId, index): AtomPair => [atomId, atomIds[(index + 1) % tool.size]]);
  edges.forEach((edge) => {
    if (!findBond(result, ...edge)) result = connectAtoms(result, edge, SINGLE_BOND);
  });
  return tool.isAromatic ? addAlternatingBonds(result, edges) : result;
}

/** Draws a ring with a corner at the top, except for a square, which stands on a side. */
export function positionRing(drawing: Drawing, center: Point, tool: RingTool): Drawing {
  const vertex = movePoint(center, tool.size === 4 ? -Math.PI / 4 : -Math.PI / 2, getRingRadius(tool.size));
  return drawRing(drawing, tool, { center, vertex });
}

/** The carbon at the end of a chain becomes a ring atom. Any other atom gets the ring through a new bond. */
export function attachRing(
  drawing: Drawing,
  atom: DrawingAtom,
  { tool, aimedAngle }: { tool: RingTool; aimedAngle?: number },
): Drawing {
  const radius = getRingRadius(tool.size);
  const neighbors = getNeighborAtoms(drawing, atom.id);
  const canJoinRing = atom.el === 'C' && neighbors.length <= 1 && atom.hCount >= (tool.isAromatic ? 3 : 2);
  if (canJoinRing && aimedAngle === undefined) {
    const angle = getFreeAngle(neighbors.map((neighbor) => getAngle(atom, neighbor)));
    return drawRing(drawing, tool, { center: movePoint(atom, angle, radius), vertex: atom });
  }
  const angle = aimedAngle ?? chooseBondAngle(drawing, atom, 1);
  const attached = attachAtom(drawing, atom, { bond: SINGLE_BOND, element: 'C', angle });
  return drawRing(attached.drawing, tool, { center: movePoint(attached.atom, angle, radius), vertex: attached.atom });
}

/** Builds the ring on the emptier side of `bond`. */
export function fuseRing(drawing: Drawing, { a, b }: DrawingBond, tool: RingTool): Drawing {
  const [from, to] = [getDrawnAtom(drawing, a), getDrawnAtom(drawing, b)];
  const apothem = getDistance(from, to) / (2 * Math.tan(Math.PI / tool.size));
  const centers = [Math.PI / 2, -Math.PI / 2].map((turn) =>
    movePoint(interpolatePoints(from, to, 0.5), getAngle(from, to) + turn, apothem),
  );
  return drawRing(drawing, tool, {
    center: minBy(centers, (center) => getCrowding(drawing.atoms, center)),
    vertex: from,
  });
}
