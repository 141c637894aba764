import type { DrawingBond } from '../../../database/schemas';
import { maxBy } from '../../../utils/collections';
import { getAngle, getBounds, getCentroid, getCorners, type Point } from '../../../utils/geometry';
import { type AtomId, buildMolecule, findPiPartnerId, getNeighborIds, type Molecule } from '../../chemistry/molecule';
import { getRings } from '../../chemistry/rings';
import type { DepictedAtom, Depiction } from '../depiction';
import { createAtomLabels, getSidePoints, getSuperscriptPoints } from './atomLabels';
import { type BondEnd, createBondShape, getBondOutline } from './bondShapes';
import { findFreePosition, isFreePosition } from './freePosition';
import { CHARGE_RADIUS, ELECTRON_RADIUS, HIGHLIGHT_RADIUS, type Mark, type Scene, type Segment } from './scene';
import { createCenteredTextShape, measureText } from './textShapes';

const MARK_FONT_SIZES = { stereo: 0.34, annotation: 0.38 };
const SCENE_MARGIN = 0.08;

export interface SceneOptions {
  highlightedAtomIds?: readonly AtomId[];
  annotations?: readonly { atomId: AtomId; text: string }[];
}

/** A carbon is a bare vertex, except where the picture would be only a dot, a bare multiple bond, or a line to one label. */
function isLabelled(atom: DepictedAtom, graph: Molecule): boolean {
  if (atom.el !== 'C' || atom.group || atom.isLabelled) return true;
  const neighborIds = getNeighborIds(graph, atom.id);
  if (neighborIds.length !== 1) return neighborIds.length === 0;
  const neighbor = graph.atomsById[neighborIds[0]];
  return neighbor?.bonds.length === 1 && (neighbor.element !== 'C' || neighbor.bonds[0].order > 1);
}

/** Prefers the ring with the most double bonds, so that the second line of a fused arene stays in the arene. */
function findBondRing(graph: Molecule, { a, b, order }: DrawingBond): readonly AtomId[] | undefined {
  const rings = order === 2 ? getRings(graph).filter((ring) => ring.includes(a) && ring.includes(b)) : [];
  return rings.length > 0
    ? maxBy(rings, (ring) => ring.filter((atomId) => findPiPartnerId(graph, atomId) !== undefined).length)
    : undefined;
}

function createHighlights({ atoms, bonds }: Depiction, highlightedAtomIds: readonly AtomId[]): Segment[] {
  const highlightedAtoms = new Map(
    atoms.filter(({ id }) => highlightedAtomIds.includes(id)).map((atom) => [atom.id, atom]),
  );
  const bondSegments = bonds.flatMap(({ a, b }) => {
    const [from, to] = [highlightedAtoms.get(a), highlightedAtoms.get(b)];
    return from && to ? [{ from, to }] : [];
  });
  return [...Array.from(highlightedAtoms.values(), (atom) => ({ from: atom, to: atom })), ...bondSegments];
}

/** Computes the lines, labels and marks of a depiction, to the conventions of a printed skeletal formula. */
export function buildScene(
  depiction: Depiction,
  { highlightedAtomIds = [], annotations = [] }: SceneOptions = {},
): Scene {
  const { atoms, stereoLabels = [] } = depiction;
  const graph = buildMolecule(
    atoms.map(({ id, el }) => ({ id, element: el, charge: 0, hydrogenCount: 0 })),
    depiction.bonds,
  );
  const pointsById = new Map<AtomId, Point>(atoms.map((atom) => [atom.id, atom]));
  const getPoint = (atomId: AtomId): Point => pointsById.get(atomId) as Point;

  const labels = atoms
    .filter((atom) => isLabelled(atom, graph))
    .flatMap((atom) =>
      createAtomLabels(
        atom,
        getNeighborIds(graph, atom.id).map((neighborId) => getAngle(atom, getPoint(neighborId))),
      ),
    );
  const getBondEnd = (atomId: AtomId, otherId: AtomId): BondEnd => ({
    point: getPoint(atomId),
    labelBounds: labels.filter((label) => label.atomId === atomId).map((label) => label.bounds),
    neighborPoints: getNeighborIds(graph, atomId)
      .filter((neighborId) => neighborId !== otherId)
      .map(getPoint),
  });
  const bonds = depiction.bonds.map((bond) =>
    createBondShape(bond, {
      start: getBondEnd(bond.a, bond.b),
      end: getBondEnd(bond.b, bond.a),
      ringPoints: findBondRing(graph, bond)?.map(getPoint),
    }),
  );

  const obstacles = { segments: bonds.flatMap(getBondOutline), boxes: labels.map((label) => label.bounds) };
  const reserveDisc = (anchor: Point, radius: number, preferredPoints: readonly Point[] = []): Point => {
    const center =
      preferredPoints.find((point) => isFreePosition(point, radius, obstacles)) ??
      findFreePosition(anchor, radius, obstacles);
    obstacles.boxes.push(getBounds([center], radius));
    return center;
  };
  const createMark = (kind: Mark['kind'], text: string, anchor: Point): Mark => {
    const fontSize = MARK_FONT_SIZES[kind];
    const radius = Math.max(measureText(text, fontSize), 0.85 * fontSize) / 2;
    return { ...createCenteredTextShape(text, reserveDisc(anchor, radius), fontSize), kind };
  };
  const charges = atoms
    .filter((atom) => atom.charge !== 0 && !atom.group)
    .map((atom) => ({
      atomId: atom.id,
      charge: atom.charge,
      center: reserveDisc(atom, CHARGE_RADIUS, getSuperscriptPoints(atom, labels)),
    }));
  const radicals = atoms
    .filter((atom) => atom.isRadical)
    .map((atom) => ({ atomId: atom.id, center: reserveDisc(atom, ELECTRON_RADIUS, getSidePoints(atom, labels)) }));
  const marks = [
    ...stereoLabels.map(({ atomIds, text }) => createMark('stereo', text, getCentroid(atomIds.map(getPoint)))),
    ...annotations
      .filter(({ atomId }) => pointsById.has(atomId))
      .map(({ atomId, text }) => createMark('annotation', text, getPoint(atomId))),
  ];

  const highlights = createHighlights(depiction, highlightedAtomIds);
  const extremePoints = [
    ...(atoms.length > 0 ? atoms : [{ x: 0, y: 0 }]),
    ...obstacles.segments.map(({ from }) => from),
    ...obstacles.segments.map(({ to }) => to),
    ...obstacles.boxes.flatMap(getCorners),
    ...highlights.flatMap(({ from }) => getCorners(getBounds([from], HIGHLIGHT_RADIUS))),
  ];
  return { bonds, labels, charges, radicals, marks, highlights, bounds: getBounds(extremePoints, SCENE_MARGIN) };
}
