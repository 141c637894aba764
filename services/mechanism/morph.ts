import {
  addPoints,
  getAngle,
  getDistance,
  interpolatePoints,
  type Point,
  rotatePoint,
  subtractPoints,
} from '../../utils/geometry';
import { memoizeByIdentity } from '../../utils/memoize';
import type { AtomId } from '../chemistry/molecule';
import type { AtomLabel, BondShape, ChargeShape, Segment } from '../depiction/scene/scene';
import { measureText } from '../depiction/scene/textShapes';
import { getPoint } from './layout/conformation';
import type { ElectronShape, Snapshot, StepFrame } from './stepFrame';

/** Whether a shape is in both snapshots, only in the first, or only in the second. */
export type Lifetime = 'kept' | 'removed' | 'added';

/** A line or a wedge, with its corners before and after the step. */
export interface MorphingPath {
  lifetime: Lifetime;
  isWedge: boolean;
  start: readonly Point[];
  end: readonly Point[];
}

export type SpriteShape =
  | { kind: 'label'; label: AtomLabel }
  | { kind: 'charge'; charge: ChargeShape }
  | { kind: 'electrons'; electrons: Pick<ElectronShape, 'dots' | 'isMoving'> };

/** A rigid shape, with its offsets from where it is defined. */
export interface Sprite {
  lifetime: Lifetime;
  shape: SpriteShape;
  startOffset: Point;
  endOffset: Point;
}

export interface Morph {
  paths: readonly MorphingPath[];
  sprites: readonly Sprite[];
}

const NO_OFFSET: Point = { x: 0, y: 0 };
/** In bond lengths. A shorter move is less than a pixel. */
const POSITION_TOLERANCE = 0.002;

function isSamePosition(first: Point, second: Point): boolean {
  return getDistance(first, second) < POSITION_TOLERANCE;
}

/** Carries a point of `bond` from one snapshot to the other, as the bond moves, turns and stretches. */
function carryPoint(point: Point, { a, b }: BondShape, [source, target]: readonly Snapshot[]): Point {
  const [sourceA, sourceB] = [a, b].map((atomId) => source.coordinates.get(atomId) as Point);
  const [targetA, targetB] = [a, b].map((atomId) => target.coordinates.get(atomId));
  if (!targetA || !targetB) return addPoints(point, getAtomOffset(targetA ? a : b, source, target));
  const along = rotatePoint(subtractPoints(point, sourceA), -getAngle(sourceA, sourceB));
  const stretched = { x: (along.x * getDistance(targetA, targetB)) / getDistance(sourceA, sourceB), y: along.y };
  return addPoints(targetA, rotatePoint(stretched, getAngle(targetA, targetB)));
}

function getAtomOffset(atomId: AtomId, source: Snapshot, target: Snapshot): Point {
  const destination = target.coordinates.get(atomId);
  return destination ? subtractPoints(destination, source.coordinates.get(atomId) as Point) : NO_OFFSET;
}

function isPlain({ segments }: BondShape): boolean {
  // A wedge has no segments, and a dash has at least four.
  return segments.length >= 1 && segments.length <= 3;
}

function getCorners({ segments, polygon }: BondShape): (readonly Point[])[] {
  return polygon ? [polygon] : segments.map(({ from, to }) => [from, to]);
}

/** Pairs the lines of a bond that stays. A π line grows from, or shrinks to, its middle. */
function morphPlainBond(
  before: BondShape,
  after: BondShape,
  { before: source, after: target }: StepFrame,
): MorphingPath[] {
  const orient = ({ from, to }: Segment): Point[] => (before.a === after.a ? [from, to] : [to, from]);
  const collapse = ({ from, to }: Segment, bond: BondShape, snapshots: readonly Snapshot[]): Point[] => {
    const middle = carryPoint(interpolatePoints(from, to, 0.5), bond, snapshots);
    return [middle, middle];
  };
  return Array.from({ length: Math.max(before.segments.length, after.segments.length) }, (_, index) => {
    const [start, end]: (Segment | undefined)[] = [before.segments[index], after.segments[index]];
    return {
      lifetime: start && end ? 'kept' : start ? 'removed' : 'added',
      isWedge: false,
      start: start ? [start.from, start.to] : collapse(end as Segment, after, [target, source]),
      end: end ? orient(end) : collapse(start as Segment, before, [source, target]),
    };
  });
}

function morphBonds(frame: StepFrame): MorphingPath[] {
  const { before, after } = frame;
  const findMatch = (bond: BondShape, { scene }: Snapshot): BondShape | undefined =>
    scene.bonds.find((other) =>
      isPlain(bond) && isPlain(other)
        ? [other.a, other.b].every((atomId) => atomId === bond.a || atomId === bond.b)
        : other.a === bond.a && other.b === bond.b && other.segments.length === bond.segments.length,
    );
  const carry = (bond: BondShape, lifetime: Lifetime): MorphingPath[] =>
    getCorners(bond).map((corners) => {
      const carried = corners.map((point) =>
        carryPoint(point, bond, lifetime === 'added' ? [after, before] : [before, after]),
      );
      const [start, end] = lifetime === 'added' ? [carried, corners] : [corners, carried];
      return { lifetime, isWedge: bond.polygon !== undefined, start, end };
    });
  return [
    ...before.scene.bonds.flatMap((bond) => {
      const match = findMatch(bond, after);
      if (!match) return carry(bond, 'removed');
      if (isPlain(bond)) return morphPlainBond(bond, match, frame);
      return carry(bond, 'kept').map((path, index) => ({ ...path, end: getCorners(match)[index] }));
    }),
    ...after.scene.bonds.filter((bond) => !findMatch(bond, before)).flatMap((bond) => carry(bond, 'added')),
  ];
}

interface AnchoredShape {
  /** Equal for shapes that look the same on the same atom. */
  key: string;
  atomId: AtomId;
  position: Point;
  shape: SpriteShape;
}

/** Separates an atom's symbol from its hydrogens, so that the symbol stays while the hydrogens change. */
function splitLabel(label: AtomLabel): AtomLabel[] {
  const { text, element, origin, fontSize } = label;
  const index = text.startsWith(element) ? element.length : text.length - element.length;
  if (text === element || !text.includes(element)) return [label];
  const [head, tail] = [text.slice(0, index), text.slice(index)];
  return [
    { ...label, text: head },
    { ...label, text: tail, origin: { x: origin.x + measureText(head, fontSize), y: origin.y } },
  ];
}

function listAnchoredShapes({ scene, coordinates }: Snapshot, electrons: readonly ElectronShape[]): AnchoredShape[] {
  const radicals = scene.radicals.map(({ atomId, center }) => ({ atomId, center, dots: [center], isMoving: false }));
  return [
    ...scene.labels.flatMap(splitLabel).map((label): AnchoredShape => ({
      // Hydrogens that change sides fade across, instead of passing through the symbol.
      key: `${label.atomId}:${label.text}:${Math.round(4 * (label.origin.x - getPoint(coordinates, label.atomId).x))}`,
      atomId: label.atomId,
      position: label.origin,
      shape: { kind: 'label', label },
    })),
    ...scene.charges.map((charge): AnchoredShape => ({
      key: `${charge.atomId}:${charge.charge}`,
      atomId: charge.atomId,
      position: charge.center,
      shape: { kind: 'charge', charge },
    })),
    ...[...radicals, ...electrons].map((shape): AnchoredShape => ({
      key: `${shape.atomId}:${shape.dots.length} dots:${shape.isMoving}`,
      atomId: shape.atomId,
      position: shape.center,
      shape: { kind: 'electrons', electrons: shape },
    })),
  ];
}

function morphSprites({ before, after, electrons }: StepFrame): Sprite[] {
  const startShapes = listAnchoredShapes(before, electrons);
  const endShapes = listAnchoredShapes(after, []);
  return [
    ...startShapes.map(({ key, atomId, position, shape }): Sprite => {
      const match = endShapes.find((other) => other.key === key);
      const endOffset = match ? subtractPoints(match.position, position) : getAtomOffset(atomId, before, after);
      return { lifetime: match ? 'kept' : 'removed', shape, startOffset: NO_OFFSET, endOffset };
    }),
    ...endShapes
      .filter(({ key }) => !startShapes.some((other) => other.key === key))
      .map(({ atomId, shape }): Sprite => ({
        lifetime: 'added',
        shape,
        startOffset: getAtomOffset(atomId, after, before),
        endOffset: NO_OFFSET,
      })),
  ];
}

export function isStaticPath({ lifetime, start, end }: MorphingPath): boolean {
  return lifetime === 'kept' && start.every((point, index) => isSamePosition(point, end[index]));
}

export function isStationarySprite({ startOffset, endOffset }: Sprite): boolean {
  return [startOffset, endOffset].every((offset) => isSamePosition(offset, NO_OFFSET));
}

/** Pairs the shapes of a frame's two snapshots, so that one can turn into the other. */
export const createMorph = memoizeByIdentity((frame: StepFrame): Morph => ({
  paths: morphBonds(frame),
  sprites: morphSprites(frame),
}));
