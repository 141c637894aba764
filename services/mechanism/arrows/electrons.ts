import { maxBy, uniqueBy } from '../../../utils/collections';
import {
  FULL_TURN,
  getAngle,
  getAngularGaps,
  getCentroid,
  getCorners,
  getDistance,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import { getUnsharedElectronCount } from '../../chemistry/elements';
import { type AtomId, getAtom, getNeighborIds, hasAtom } from '../../chemistry/molecule';
import { getBondOutline } from '../../depiction/scene/bondShapes';
import { getClearance } from '../../depiction/scene/freePosition';
import type { Arrow } from '../../prediction/mechanism/applyArrows';
import { getPoint } from '../layout/conformation';
import type { DrawnFragment } from '../layout/drawFragment';
import type { ElectronShape } from '../stepFrame';

const HALF_PAIR_SPACING = 0.075;
const MIN_DISTANCE = 0.2;
const MAX_DISTANCE = 0.5;
const DISTANCE_STEP = 0.02;
const DOT_CLEARANCE = 0.11;
const MIN_GAP_ANGLE = 0.6 * Math.PI;
const WIDE_GAP_ANGLE = 1.6 * Math.PI;
/** A label whose center is further than this from its atom has letters on that side. */
const MIN_LABEL_OFFSET = 0.08;

/** Returns the directions around an atom that its bonds and the rest of its label take. */
function getOccupiedAngles({ molecule, depiction, coordinates, scene }: DrawnFragment, atomId: AtomId): number[] {
  const origin = getPoint(coordinates, atomId);
  const neighborIds = getNeighborIds(molecule, atomId);
  const labelCenters = scene.labels
    .filter((label) => label.atomId === atomId)
    .map(({ bounds }) => getCentroid(getCorners(bounds)))
    .filter((center) => getDistance(center, origin) > MIN_LABEL_OFFSET)
    .map(({ x, y }) => (Math.abs(x - origin.x) > Math.abs(y - origin.y) ? { x, y: origin.y } : { x: origin.x, y }));
  return [...depiction.atoms.filter(({ id }) => neighborIds.includes(id)), ...labelCenters].map((point) =>
    getAngle(origin, point),
  );
}

/** Spreads `count` directions over the gaps between `occupiedAngles`. */
function spreadAngles(occupiedAngles: readonly number[], count: number): number[] {
  if (occupiedAngles.length === 0) return Array.from({ length: count }, (_, index) => (index * FULL_TURN) / 4);
  const gaps = getAngularGaps(occupiedAngles).map((gap) => ({ ...gap, count: 0 }));
  for (let index = 0; index < count; index++) maxBy(gaps, (gap) => gap.width / (gap.count + 2)).count++;
  return gaps.flatMap((gap) =>
    Array.from({ length: gap.count }, (_, index) => gap.startAngle + (gap.width * (index + 1)) / (gap.count + 1)),
  );
}

function createElectronShape(
  fragment: DrawnFragment,
  atomId: AtomId,
  { angle, dotCount }: { angle: number; dotCount: number },
): ElectronShape {
  const obstacles = {
    segments: fragment.scene.bonds.filter(({ a, b }) => a === atomId || b === atomId).flatMap(getBondOutline),
    boxes: fragment.scene.labels.filter((label) => label.atomId === atomId).map(({ bounds }) => bounds),
  };
  const getCenter = (distance: number): Point => movePoint(getPoint(fragment.coordinates, atomId), angle, distance);
  const getDots = (center: Point): Point[] =>
    dotCount === 1 ? [center] : [1, -1].map((side) => movePoint(center, angle + Math.PI / 2, side * HALF_PAIR_SPACING));
  let distance = MIN_DISTANCE;
  while (
    distance < MAX_DISTANCE &&
    getDots(getCenter(distance)).some((dot) => getClearance(dot, obstacles) < DOT_CLEARANCE)
  )
    distance += DISTANCE_STEP;
  return { atomId, center: getCenter(distance), dots: getDots(getCenter(distance)), isMoving: false };
}

/** Returns directions that a single lone pair or electron may take: the middle of each gap, and the sides of a wide one. */
function listFreeAngles(occupiedAngles: readonly number[]): number[] {
  if (occupiedAngles.length === 0) return spreadAngles([], 4);
  return getAngularGaps(occupiedAngles)
    .filter(({ width }, index) => index === 0 || width > MIN_GAP_ANGLE)
    .flatMap(({ startAngle, width }) =>
      (width > WIDE_GAP_ANGLE ? [1 / 2, 1 / 4, 3 / 4] : [1 / 2]).map((fraction) => startAngle + fraction * width),
    );
}

/** An atom that gives one of several lone pairs shows them all. Any other shows only the electrons that it gives. */
function positionAtomElectrons(fragment: DrawnFragment, { from: [atomId], electronCount }: Arrow): ElectronSlots {
  const occupiedAngles = getOccupiedAngles(fragment, atomId);
  const pairCount = Math.floor(getUnsharedElectronCount(getAtom(fragment.molecule, atomId)) / 2);
  const areAllDrawn = electronCount === 2 && pairCount > 1;
  const angles = areAllDrawn ? spreadAngles(occupiedAngles, pairCount) : listFreeAngles(occupiedAngles);
  return {
    shapes: angles.map((angle) => createElectronShape(fragment, atomId, { angle, dotCount: electronCount })),
    areAllDrawn,
  };
}

interface ElectronSlots {
  /** The positions from which the atom's arrow may start. */
  shapes: readonly ElectronShape[];
  /** False when the atom has only the electrons that move, so that the other positions stay empty. */
  areAllDrawn: boolean;
}

/** Returns the unshared electrons of each atom at which an arrow starts. */
export function positionElectrons(
  fragments: readonly DrawnFragment[],
  arrows: readonly Arrow[],
): Map<AtomId, ElectronSlots> {
  const unsharedArrows = uniqueBy(
    arrows.filter(({ from }) => from.length === 1),
    ({ from }) => from[0],
  );
  return new Map(
    unsharedArrows.map((arrow) => {
      const [atomId] = arrow.from;
      const fragment = fragments.find(({ molecule }) => hasAtom(molecule, atomId)) as DrawnFragment;
      return [atomId, positionAtomElectrons(fragment, arrow)];
    }),
  );
}
