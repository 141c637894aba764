import { minBy, sumBy } from '../../utils/collections';
import { addPoints, getCentroid, getDistance, type Point, rotatePoint, subtractPoints } from '../../utils/geometry';
import type { AtomId } from '../chemistry/molecule';
import type { Coordinates } from '../chemistry/openChemLib';

export function mapCoordinates(coordinates: Coordinates, mapPoint: (point: Point) => Point): Map<AtomId, Point> {
  return new Map(Array.from(coordinates, ([atomId, point]) => [atomId, mapPoint(point)]));
}

/** Least-squares rotation and translation, with the angle rounded to a multiple of `angleStep` unless that is 0. */
function fitRigidly(coordinates: Coordinates, pairs: readonly [AtomId, Point][], angleStep: number): Coordinates {
  const sources = pairs.map(([atomId]) => coordinates.get(atomId) as Point);
  const sourceCenter = getCentroid(sources);
  const targetCenter = getCentroid(pairs.map(([, target]) => target));
  let dotSum = 0;
  let crossSum = 0;
  pairs.forEach(([, targetPoint], index) => {
    const source = subtractPoints(sources[index], sourceCenter);
    const target = subtractPoints(targetPoint, targetCenter);
    dotSum += source.x * target.x + source.y * target.y;
    crossSum += source.x * target.y - source.y * target.x;
  });
  const exactAngle = Math.atan2(crossSum, dotSum);
  const angle = angleStep === 0 ? exactAngle : Math.round(exactAngle / angleStep) * angleStep;
  return mapCoordinates(coordinates, (point) =>
    addPoints(rotatePoint(subtractPoints(point, sourceCenter), angle), targetCenter),
  );
}

export function mirrorCoordinates(coordinates: Coordinates): Coordinates {
  return mapCoordinates(coordinates, ({ x, y }) => ({ x: -x, y }));
}

/** Returns the best fits of `coordinates` and of its reflection onto `reference`, each with its squared error. */
export function getRigidFits(
  coordinates: Coordinates,
  reference: Coordinates,
  angleStep = 0,
): { coordinates: Coordinates; error: number }[] {
  const pairs = Array.from(reference).filter(([atomId]) => coordinates.has(atomId));
  if (pairs.length === 0) return [{ coordinates, error: 0 }];
  return [coordinates, mirrorCoordinates(coordinates)].map((source) => {
    const fit = fitRigidly(source, pairs, angleStep);
    return {
      coordinates: fit,
      error: sumBy(pairs, ([atomId, target]) => getDistance(fit.get(atomId) as Point, target) ** 2),
    };
  });
}

/** Rotates, reflects and moves `coordinates` onto the atoms that they share with `reference`. */
export function alignCoordinates(coordinates: Coordinates, reference: Coordinates, angleStep = 0): Coordinates {
  return minBy(getRigidFits(coordinates, reference, angleStep), (fit) => fit.error).coordinates;
}
