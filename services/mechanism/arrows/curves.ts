import {
  getAngle,
  getCrossProduct,
  getDistance,
  interpolatePoints,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import type { ArrowShape } from '../stepFrame';

const SAMPLE_COUNT = 28;
const HEAD_LENGTH = 0.21;
const HEAD_HALF_WIDTH = 0.085;
const FISHHOOK_WIDTH = 0.14;
/** The back of the head is notched to this fraction of its length. */
const NOTCH_FRACTION = 0.75;

/** How a curve leaves one of its ends. */
export interface Handle {
  /** The angle between the chord and the curve. Its sign is the side that the curve bows to. */
  bowAngle: number;
  length: number;
}

export interface Curve {
  from: Point;
  to: Point;
  start: Handle;
  end: Handle;
}

/** Returns the handle length with which a cubic Bézier curve follows a circular arc. */
export function getArcHandleLength(chordLength: number, bowAngle: number): number {
  return chordLength / (3 * Math.cos(bowAngle / 2) ** 2);
}

export function sampleCurve({ from, to, start, end }: Curve): Point[] {
  const chordAngle = getAngle(from, to);
  const first = movePoint(from, chordAngle + start.bowAngle, start.length);
  const second = movePoint(to, chordAngle + Math.PI - end.bowAngle, end.length);
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const done = index / SAMPLE_COUNT;
    const left = 1 - done;
    const fromWeight = left * left * left;
    const firstWeight = 3 * left * left * done;
    const secondWeight = 3 * left * done * done;
    const toWeight = done * done * done;
    return {
      x: fromWeight * from.x + firstWeight * first.x + secondWeight * second.x + toWeight * to.x,
      y: fromWeight * from.y + firstWeight * first.y + secondWeight * second.y + toWeight * to.y,
    };
  });
}

export function getPolylineLength(points: readonly Point[]): number {
  return points.reduce((length, point, index) => (index > 0 ? length + getDistance(points[index - 1], point) : 0), 0);
}

/** Cuts off the start of a polyline, up to where `getMargin` first reaches 0. Empty if it never does. */
export function trimStart(points: readonly Point[], getMargin: (point: Point) => number): Point[] {
  const index = points.findIndex((point) => getMargin(point) >= 0);
  if (index <= 0) return index === 0 ? points.slice() : [];
  const [inside, outside] = [points[index - 1], points[index]];
  const fraction = getMargin(inside) / (getMargin(inside) - getMargin(outside));
  return [interpolatePoints(inside, outside, fraction)].concat(points.slice(index));
}

export function trimEnd(points: readonly Point[], getMargin: (point: Point) => number): Point[] {
  return trimStart(points.slice().reverse(), getMargin).reverse();
}

function getShaft(points: readonly Point[]): Point[] {
  const tip = points[points.length - 1];
  return trimEnd(points, (point) => getDistance(point, tip) - NOTCH_FRACTION * HEAD_LENGTH);
}

/** Returns the direction in which the head of an arrow along `points` would point. */
export function getHeadAngle(points: readonly Point[]): number {
  const shaft = getShaft(points);
  return getAngle(shaft[shaft.length - 1], points[points.length - 1]);
}

export function createArrowShape(points: readonly Point[], isFishhook: boolean): ArrowShape {
  const tip = points[points.length - 1];
  const shaft = getShaft(points);
  const notch = shaft[shaft.length - 1];
  const backAngle = getAngle(tip, notch);
  const getBarb = (offset: number): Point =>
    movePoint(movePoint(tip, backAngle, HEAD_LENGTH), backAngle + Math.PI / 2, offset);
  if (!isFishhook) return { points, shaft, head: [tip, getBarb(HEAD_HALF_WIDTH), notch, getBarb(-HEAD_HALF_WIDTH)] };
  // The barb is on the outside of the curve, where the shaft does not hide it.
  const outerSide = -Math.sign(getCrossProduct(tip, notch, points[Math.floor(points.length / 3)])) || 1;
  return {
    points,
    shaft: [...shaft, tip],
    head: [tip, getBarb(outerSide * FISHHOOK_WIDTH), interpolatePoints(tip, notch, 0.6)],
  };
}
