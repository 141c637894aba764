import { minBy, sumBy } from '../../../utils/collections';
import { getBounds, getCorners, getDistance, type Point } from '../../../utils/geometry';
import type { AtomId } from '../../chemistry/molecule';
import { getBondOutline } from '../../depiction/scene/bondShapes';
import { findFreePosition, getClearance, isFreePosition, type Obstacles } from '../../depiction/scene/freePosition';
import { CHARGE_RADIUS, ELECTRON_RADIUS, type Scene, type Segment } from '../../depiction/scene/scene';
import type { Arrow } from '../../prediction/mechanism/applyArrows';
import { findOpenChainAttack } from '../layout/backsideAttack';
import { getPoint } from '../layout/conformation';
import { type DrawnFragment, mergeFragments } from '../layout/drawFragment';
import type { StepChanges } from '../layout/stepChanges';
import type { ArrowShape, ElectronShape, Snapshot } from '../stepFrame';
import { createArrowShape } from './curves';
import { positionElectrons } from './electrons';
import {
  createBondObstacle,
  createDotObstacle,
  createLabelObstacle,
  getObstacleCost,
  type Obstacle,
} from './obstacles';
import { type Route, routeArrow } from './routeArrow';
import { createBondTail, createElectronTerminal, createTip, type Terminal } from './terminals';

const MARGIN = 0.1;
const BLOCKED_ROUTE_COST = 5;
/** A charge further than this from its atom could be read as another atom's. */
const MAX_CHARGE_DISTANCE = 0.6;

export interface ArrowDrawing {
  snapshot: Snapshot;
  electrons: readonly ElectronShape[];
  arrows: readonly ArrowShape[];
  /** Grows with every compromise in the arrows' shapes and clearances. */
  cost: number;
}

function toSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((to, index) => ({ from: points[index], to }));
}

function listRouteObstacles({ points, tail }: Route, isFishhook: boolean): Obstacle[] {
  const { head } = createArrowShape(points, isFishhook);
  return [...points.filter((_, index) => index % 2 === 0), ...head]
    .map(createDotObstacle)
    .concat(tail.ownObstacles ?? []);
}

type RouteArrow = (arrow: Arrow, others: readonly Route[]) => Route;

function routeInTurn(arrows: readonly Arrow[], route: RouteArrow): Route[] {
  const routes: Route[] = [];
  arrows.forEach((arrow) => routes.push(route(arrow, routes)));
  // An earlier arrow that a later one has come close to is routed again, to make room.
  arrows.slice(0, -1).forEach((arrow, index) => {
    const laterObstacles = routes
      .slice(index + 1)
      .flatMap((other) => listRouteObstacles(other, arrow.electronCount === 1));
    if (routes[index].points.every((point) => getObstacleCost(point, laterObstacles) === 0)) return;
    routes[index] = route(
      arrow,
      routes.filter((_, otherIndex) => otherIndex !== index),
    );
  });
  return routes;
}

/** When a later arrow is left with no clear route, the arrows also choose in the opposite order. */
function routeInBestOrder(arrows: readonly Arrow[], route: RouteArrow): Route[] {
  const routes = routeInTurn(arrows, route);
  if (routes.slice(1).every(({ cost }) => cost < BLOCKED_ROUTE_COST)) return routes;
  const reversedRoutes = routeInTurn([...arrows].reverse(), route).reverse();
  return minBy([routes, reversedRoutes], (candidate) => sumBy(candidate, ({ cost }) => cost));
}

/** Moves the charges and the resting radical dots out of the way of the arrows and the lone pairs. */
function positionMarks({ snapshot: { scene, coordinates }, electrons, arrows }: Omit<ArrowDrawing, 'cost'>): {
  scene: Scene;
  cost: number;
} {
  const boxes = [
    ...scene.labels.map(({ bounds }) => bounds),
    ...electrons.flatMap(({ dots }) => dots.map((dot) => getBounds([dot], ELECTRON_RADIUS / 2))),
  ];
  const obstacles: Obstacles = {
    segments: [
      ...scene.bonds.flatMap(getBondOutline),
      ...arrows.flatMap(({ points, head }) => [
        ...toSegments(points.filter((_, index) => index % 2 === 0)),
        ...toSegments([...head, head[0]]),
      ]),
    ],
    boxes,
  };
  let cost = 0;
  const positionMark = <Mark extends { atomId: AtomId; center: Point }>(mark: Mark, radius: number): Mark => {
    const atom = getPoint(coordinates, mark.atomId);
    // The scene has put the mark where a textbook does, which is kept unless something has come in the way.
    const isInPlace =
      isFreePosition(mark.center, radius, obstacles) && getDistance(mark.center, atom) < MAX_CHARGE_DISTANCE;
    const center = isInPlace ? mark.center : findFreePosition(atom, radius, obstacles);
    cost += 40 * Math.max(0, radius + 0.03 - getClearance(center, obstacles));
    cost += 4 * Math.max(0, getDistance(center, atom) - MAX_CHARGE_DISTANCE);
    boxes.push(getBounds([center], radius));
    return { ...mark, center };
  };
  const radicals = scene.radicals
    .filter(({ atomId }) => !electrons.some((shape) => shape.atomId === atomId && shape.dots.length === 1))
    .map((radical) => positionMark(radical, ELECTRON_RADIUS));
  const charges = scene.charges.map((charge) => positionMark(charge, CHARGE_RADIUS));
  const extremePoints = [...obstacles.segments.flatMap(({ from, to }) => [from, to]), ...boxes.flatMap(getCorners)];
  return { scene: { ...scene, charges, radicals, bounds: getBounds(extremePoints, MARGIN) }, cost };
}

/** Draws the arrows between fragments that have their positions, with the unshared electrons that they start from. */
export function drawArrows(fragments: readonly DrawnFragment[], changes: StepChanges): ArrowDrawing {
  const { arrows } = changes;
  const snapshot = mergeFragments(fragments);
  const { scene, coordinates } = snapshot;
  const slotsByAtomId = positionElectrons(fragments, arrows);
  const tailsByAtomId = new Map(
    Array.from(slotsByAtomId, ([atomId, { shapes }]) => [atomId, shapes.map(createElectronTerminal)]),
  );
  const restingTails = Array.from(tailsByAtomId).flatMap(([atomId, tails]) =>
    slotsByAtomId.get(atomId)?.areAllDrawn ? tails : [],
  );
  const restingElectrons = restingTails.flatMap(({ electrons }) => electrons ?? []);
  const fixedObstacles = [
    ...scene.bonds.flatMap(getBondOutline).map(createBondObstacle),
    ...scene.labels.map(({ bounds }) => createLabelObstacle(bounds)),
    ...restingTails.flatMap(({ ownObstacles = [] }) => ownObstacles),
  ];

  const route = (arrow: Arrow, others: readonly Route[]): Route => {
    const slots =
      arrow.from.length === 1 ? (tailsByAtomId.get(arrow.from[0]) as Terminal[]) : [createBondTail(snapshot, arrow)];
    const freeSlots = slots.filter((slot) => !others.some(({ tail }) => tail === slot));
    const obstacles = fixedObstacles.concat(
      others.flatMap((other) => listRouteObstacles(other, arrow.electronCount === 1)),
    );
    return routeArrow(
      {
        tails: freeSlots.length > 0 ? freeSlots : slots,
        tip: createTip(snapshot, arrow, findOpenChainAttack(changes)),
      },
      obstacles,
      coordinates,
    );
  };
  const routes = routeInBestOrder(arrows, route);

  const movingElectrons = routes.flatMap(({ tail }) => tail.electrons ?? []);
  const drawing = {
    snapshot,
    electrons: [
      ...restingElectrons.filter((shape) => !movingElectrons.includes(shape)),
      ...movingElectrons.map((shape) => ({ ...shape, isMoving: true })),
    ],
    arrows: routes.map(({ points }, index) => createArrowShape(points, arrows[index].electronCount === 1)),
  };
  const marks = positionMarks(drawing);
  return {
    ...drawing,
    snapshot: { scene: marks.scene, coordinates },
    cost: marks.cost + sumBy(routes, ({ cost }) => cost),
  };
}
