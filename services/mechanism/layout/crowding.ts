import { type Bounds, getBounds, type Point } from '../../../utils/geometry';

/** The squared distance beyond which two points do not crowd each other. */
const SQUARED_RANGE = 2.6 ** 2;
/** A figure is this much wider than it is high. */
const FIGURE_ASPECT_RATIO = 1.15;

/** Sums the inverse fourth power of the distances, so that near points count far more than distant ones. */
export function getCrowding(point: Point, others: readonly Point[]): number {
  let crowding = 0;
  for (let index = 0; index < others.length; index++) {
    const deltaX = others[index].x - point.x;
    const deltaY = others[index].y - point.y;
    const squaredDistance = deltaX * deltaX + deltaY * deltaY + 0.01;
    if (squaredDistance < SQUARED_RANGE) crowding += 1 / (squaredDistance * squaredDistance);
  }
  return crowding;
}

/** Returns the width that a figure needs to show `points` whole. */
export function getFigureWidth(points: readonly Point[]): number {
  const { minX, minY, maxX, maxY } = getBounds(points);
  return Math.max(maxX - minX, FIGURE_ASPECT_RATIO * (maxY - minY));
}

/** Returns the centers of the first and the last letter of a text box. */
export function getLetterCenters({ minX, minY, maxX, maxY }: Bounds): Point[] {
  const inset = Math.min(maxX - minX, maxY - minY) / 2;
  return [minX + inset, maxX - inset].map((x) => ({ x, y: (minY + maxY) / 2 }));
}
