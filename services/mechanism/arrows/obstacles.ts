import {
  type Bounds,
  getBounds,
  getCorners,
  getDistance,
  getDistanceToBounds,
  getDistanceToSegment,
  type Point,
} from '../../../utils/geometry';
import type { Segment } from '../../depiction/scene/scene';

const PREFERRED_CLEARANCE = 0.2;
/** Closer than this, an arrow touches the obstacle. */
const CONTACT_CLEARANCE = 0.07;
const DOT_RADIUS = 0.03;

/** Something that an arrow keeps away from. */
export interface Obstacle {
  /** Outside these bounds the cost is 0. */
  reach: Bounds;
  getCost: (point: Point) => number;
}

function getProximityCost(clearance: number, contactCost: number): number {
  if (clearance >= PREFERRED_CLEARANCE) return 0;
  const intrusion = 1 - clearance / PREFERRED_CLEARANCE;
  return intrusion * intrusion + (clearance < CONTACT_CLEARANCE ? contactCost : 0);
}

export function createBondObstacle({ from, to }: Segment): Obstacle {
  return {
    reach: getBounds([from, to], PREFERRED_CLEARANCE),
    getCost: (point) => getProximityCost(getDistanceToSegment(point, from, to), 2.5),
  };
}

/** An arrow may pass close to a label, and never through it. */
export function createLabelObstacle(bounds: Bounds): Obstacle {
  return {
    reach: getBounds(getCorners(bounds), PREFERRED_CLEARANCE),
    getCost: (point) => 0.6 * getProximityCost(getDistanceToBounds(point, bounds), 20),
  };
}

/** For an electron, or a point of another arrow. */
export function createDotObstacle(center: Point): Obstacle {
  const radius = PREFERRED_CLEARANCE + DOT_RADIUS;
  return {
    reach: { minX: center.x - radius, minY: center.y - radius, maxX: center.x + radius, maxY: center.y + radius },
    getCost: (point) => getProximityCost(getDistance(point, center) - DOT_RADIUS, 4),
  };
}

export function selectObstacles(obstacles: readonly Obstacle[], { minX, minY, maxX, maxY }: Bounds): Obstacle[] {
  return obstacles.filter(
    ({ reach }) => reach.minX < maxX && reach.maxX > minX && reach.minY < maxY && reach.maxY > minY,
  );
}

/** Returns the cost of the worst obstacle at `point`. This is the inner loop of arrow routing. */
export function getObstacleCost(point: Point, obstacles: readonly Obstacle[]): number {
  const { x, y } = point;
  let cost = 0;
  for (let index = 0; index < obstacles.length; index++) {
    const { reach } = obstacles[index];
    if (x > reach.minX && x < reach.maxX && y > reach.minY && y < reach.maxY)
      cost = Math.max(cost, obstacles[index].getCost(point));
  }
  return cost;
}
