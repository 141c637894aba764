import type { DrawingBond } from '../../../database/schemas';
import { sumBy } from '../../../utils/collections';
import {
  type Bounds,
  getAngle,
  getCentroid,
  getCrossProduct,
  getDistance,
  getDistanceToBounds,
  interpolatePoints,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import type { BondShape, Segment } from './scene';

const LINE_SPACING = 0.17;
const INNER_LINE_INSET = 0.13;
const WEDGE_HALF_WIDTH = 0.1;
const DASH_SPACING = 0.14;
const LABEL_GAP = 0.09;
const TRIM_STEP = 0.02;

export interface BondEnd {
  point: Point;
  labelBounds: readonly Bounds[];
  /** The positions of the atom's other neighbors. */
  neighborPoints: readonly Point[];
}

export interface BondContext {
  start: BondEnd;
  end: BondEnd;
  /** The ring that the second line of a double bond lies in. */
  ringPoints?: readonly Point[];
}

/** Moves `from` toward `to` until it is clear of `labelBounds`. */
function trimEnd(from: Point, to: Point, labelBounds: readonly Bounds[]): Point {
  let fraction = 0;
  const isCovered = (point: Point): boolean =>
    labelBounds.some((bounds) => getDistanceToBounds(point, bounds) < LABEL_GAP);
  while (fraction < 0.48 && isCovered(interpolatePoints(from, to, fraction))) fraction += TRIM_STEP;
  return interpolatePoints(from, to, fraction);
}

function offsetSegment({ from, to }: Segment, distance: number): Segment {
  const normalAngle = getAngle(from, to) + Math.PI / 2;
  return { from: movePoint(from, normalAngle, distance), to: movePoint(to, normalAngle, distance) };
}

/** Returns 1 or -1 for the side of the second line, or 0 for a centered pair. */
function chooseDoubleBondSide({ start, end, ringPoints }: BondContext): number {
  const getSide = (point: Point): number => Math.sign(getCrossProduct(start.point, end.point, point));
  if (ringPoints) return getSide(getCentroid(ringPoints));
  const ends = [start, end];
  const terminalEnd = ends.find(({ neighborPoints }) => neighborPoints.length === 0);
  if (
    terminalEnd &&
    ends.every(({ neighborPoints, labelBounds }) => neighborPoints.length !== 1 || labelBounds.length > 0)
  )
    return 0;
  if (terminalEnd && terminalEnd.labelBounds.length > 0) return 0;
  return Math.sign(sumBy([...start.neighborPoints, ...end.neighborPoints], getSide)) || 1;
}

function createSideLine(axis: Segment, side: number, { start, end }: BondContext): Segment {
  const { from, to } = offsetSegment(axis, side * LINE_SPACING);
  const getInset = ({ neighborPoints, labelBounds }: BondEnd): number =>
    neighborPoints.length > 0 && labelBounds.length === 0 ? INNER_LINE_INSET : 0;
  const angle = getAngle(from, to);
  return { from: movePoint(from, angle, getInset(start)), to: movePoint(to, angle, -getInset(end)) };
}

function createDashes({ from, to }: Segment): Segment[] {
  const rungCount = Math.max(4, Math.round(getDistance(from, to) / DASH_SPACING));
  const normalAngle = getAngle(from, to) + Math.PI / 2;
  return Array.from({ length: rungCount }, (_, index) => {
    const fraction = (index + 1) / rungCount;
    const center = interpolatePoints(from, to, fraction);
    return {
      from: movePoint(center, normalAngle, -WEDGE_HALF_WIDTH * fraction),
      to: movePoint(center, normalAngle, WEDGE_HALF_WIDTH * fraction),
    };
  });
}

export function createBondShape({ a, b, order, stereo }: DrawingBond, context: BondContext): BondShape {
  const { start, end } = context;
  const axis = {
    from: trimEnd(start.point, end.point, start.labelBounds),
    to: trimEnd(end.point, start.point, end.labelBounds),
  };
  if (stereo === 'dash') return { a, b, segments: createDashes(axis) };
  if (stereo === 'wedge') {
    const corners = [WEDGE_HALF_WIDTH, -WEDGE_HALF_WIDTH].map((distance) => offsetSegment(axis, distance).to);
    return { a, b, segments: [], polygon: [axis.from, ...corners] };
  }
  if (order === 1) return { a, b, segments: [axis] };
  if (order === 3)
    return { a, b, segments: [axis, createSideLine(axis, 1, context), createSideLine(axis, -1, context)] };
  const side = chooseDoubleBondSide(context);
  const segments =
    side === 0
      ? [offsetSegment(axis, LINE_SPACING / 2), offsetSegment(axis, -LINE_SPACING / 2)]
      : [axis, createSideLine(axis, side, context)];
  return { a, b, segments };
}

/** Returns the lines that other shapes must keep clear of. */
export function getBondOutline({ segments, polygon = [] }: BondShape): Segment[] {
  return [...segments, ...polygon.map((from, index) => ({ from, to: polygon[(index + 1) % polygon.length] }))];
}
