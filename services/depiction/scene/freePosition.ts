import { maxBy } from '../../../utils/collections';
import {
  type Bounds,
  FULL_TURN,
  getDistanceToBounds,
  getDistanceToSegment,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import type { Segment } from './scene';

const DIRECTION_COUNT = 12;
const DISTANCE_STEP = 0.08;
const MAX_EXTRA_DISTANCE = 0.5;
const MIN_CLEARANCE = 0.07;
const SEARCH_RADIUS = 1.1;
/** Among equally clear positions, the upper right wins. */
const PREFERRED_ANGLE = -Math.PI / 3;

export interface Obstacles {
  segments: readonly Segment[];
  boxes: readonly Bounds[];
}

/** Returns the distance from `point` to the nearest obstacle. */
export function getClearance(point: Point, { segments, boxes }: Obstacles): number {
  let clearance = Infinity;
  segments.forEach(({ from, to }) => (clearance = Math.min(clearance, getDistanceToSegment(point, from, to))));
  boxes.forEach((box) => (clearance = Math.min(clearance, getDistanceToBounds(point, box))));
  return clearance;
}

export function isFreePosition(point: Point, radius: number, obstacles: Obstacles): boolean {
  return getClearance(point, obstacles) >= radius + MIN_CLEARANCE;
}

/** Returns the position nearest to `anchor` at which a disc of `radius` touches no obstacle, or else the clearest one. */
export function findFreePosition(anchor: Point, radius: number, obstacles: Obstacles): Point {
  const nearby: Obstacles = {
    segments: obstacles.segments.filter(({ from, to }) => getDistanceToSegment(anchor, from, to) < SEARCH_RADIUS),
    boxes: obstacles.boxes.filter((box) => getDistanceToBounds(anchor, box) < SEARCH_RADIUS),
  };
  const bestPoints: Point[] = [];
  for (let extraDistance = 0.14; extraDistance <= MAX_EXTRA_DISTANCE; extraDistance += DISTANCE_STEP) {
    const candidates = Array.from({ length: DIRECTION_COUNT }, (_, index) =>
      movePoint(anchor, PREFERRED_ANGLE + (index * FULL_TURN) / DIRECTION_COUNT, radius + extraDistance),
    );
    const bestPoint = maxBy(candidates, (candidate) => Math.round(1000 * getClearance(candidate, nearby)));
    if (isFreePosition(bestPoint, radius, nearby)) return bestPoint;
    bestPoints.push(bestPoint);
  }
  return maxBy(bestPoints, (point) => getClearance(point, nearby));
}
