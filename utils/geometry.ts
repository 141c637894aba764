export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export const FULL_TURN = 2 * Math.PI;

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function rotatePoint(point: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function getDistance(first: Point, second: Point): number {
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Angles are in radians. The y axis points down, so a positive angle turns clockwise on screen. */
export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/** Returns the unsigned difference, from 0 to π. */
export function getAngleDifference(firstAngle: number, secondAngle: number): number {
  const difference = Math.abs(firstAngle - secondAngle) % FULL_TURN;
  return Math.min(difference, FULL_TURN - difference);
}

export function movePoint(origin: Point, angle: number, distance: number): Point {
  return { x: origin.x + Math.cos(angle) * distance, y: origin.y + Math.sin(angle) * distance };
}

export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getCentroid(points: readonly Point[]): Point {
  return scalePoint(points.reduce(addPoints, { x: 0, y: 0 }), 1 / points.length);
}

/** Positive when `point` is clockwise (on screen) from the ray `from` → `to`, negative when counterclockwise. */
export function getCrossProduct(from: Point, to: Point, point: Point): number {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

export function getDistanceToSegment(point: Point, from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const offsetX = point.x - from.x;
  const offsetY = point.y - from.y;
  const projection = (offsetX * deltaX + offsetY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
  // Layout searches call this in their inner loops, so it allocates nothing.
  const fraction = projection < 0 ? 0 : projection > 1 ? 1 : projection;
  const gapX = offsetX - fraction * deltaX;
  const gapY = offsetY - fraction * deltaY;
  return Math.sqrt(gapX * gapX + gapY * gapY);
}

/** Returns the angular gaps between `angles`, widest first. */
export function getAngularGaps(angles: readonly number[]): { startAngle: number; width: number }[] {
  if (angles.length === 0) return [{ startAngle: Math.PI, width: FULL_TURN }];
  const sortedAngles = angles
    .map((angle) => (angle + 2 * FULL_TURN) % FULL_TURN)
    .sort((first, second) => first - second);
  return sortedAngles
    .map((startAngle, index) => ({
      startAngle,
      width: (sortedAngles[index + 1] ?? sortedAngles[0] + FULL_TURN) - startAngle,
    }))
    .sort((first, second) => second.width - first.width);
}

/** Returns the bisector of the widest gap between `angles`. */
export function getFreeAngle(angles: readonly number[]): number {
  const [{ startAngle, width }] = getAngularGaps(angles);
  return startAngle + width / 2;
}

export function getBounds(points: readonly Point[], margin = 0): Bounds {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    minX: Math.min(...xValues) - margin,
    minY: Math.min(...yValues) - margin,
    maxX: Math.max(...xValues) + margin,
    maxY: Math.max(...yValues) + margin,
  };
}

export function getCorners(bounds: Bounds): Point[] {
  return [
    { x: bounds.minX, y: bounds.minY },
    { x: bounds.maxX, y: bounds.maxY },
  ];
}

/** Returns 0 for a point inside `bounds`. */
export function getDistanceToBounds(point: Point, bounds: Bounds): number {
  return Math.hypot(
    Math.max(bounds.minX - point.x, 0, point.x - bounds.maxX),
    Math.max(bounds.minY - point.y, 0, point.y - bounds.maxY),
  );
}
