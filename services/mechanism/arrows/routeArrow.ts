import { sortBy, sumBy } from '../../../utils/collections';
import {
  getAngle,
  getAngleDifference,
  getBounds,
  getDistance,
  interpolatePoints,
  type Point,
} from '../../../utils/geometry';
import type { Coordinates } from '../../chemistry/openChemLib';
import { getPoint } from '../layout/conformation';
import {
  type Curve,
  getArcHandleLength,
  getHeadAngle,
  getPolylineLength,
  type Handle,
  sampleCurve,
  trimEnd,
  trimStart,
} from './curves';
import { getObstacleCost, type Obstacle, selectObstacles } from './obstacles';
import type { Terminal } from './terminals';

const DEGREE = Math.PI / 180;
const BOW_ANGLES = [20, 35, 50, 65, 80, 95, 110, 125].map((angle) => angle * DEGREE);
/** A short arrow is stretched into a hook, so that it is longer than its head. */
const HOOK_HANDLE_LENGTHS = [0.55, 0.75, 1];
const MAX_HOOK_CHORD = 0.9;
/** These turn back toward the atom inside one gap between its bonds. */
const NARROW_HOOKS = [
  [120, 50],
  [110, 60],
  [130, 42],
].map(([startAngle, endAngle]): [Handle, Handle] => [
  { bowAngle: startAngle * DEGREE, length: 0.62 },
  { bowAngle: endAngle * DEGREE, length: 0.95 },
]);
const MAX_TIP_DISTANCE = 0.4;
const MIN_LENGTH = 0.45;
const MIN_HOOK_WIDTH = 0.33;
const PREFERRED_LENGTH = 0.85;
const SAMPLE_SPACING = 0.09;

export interface Route {
  tail: Terminal;
  points: readonly Point[];
  cost: number;
}

interface Candidate {
  tail: Terminal;
  curve: Curve;
  cost: number;
}

/** Returns how far a curve is from meeting a bond at a right angle, leaving a lone pair outward, or keeping `entryAngle`. */
function getEndCost({ bond, electrons, entryAngle }: Terminal, outwardAngle: number, coordinates: Coordinates): number {
  if (entryAngle !== undefined) return 1.3 * getAngleDifference(outwardAngle, entryAngle) ** 2;
  if (electrons)
    return (
      0.55 * getAngleDifference(outwardAngle, getAngle(getPoint(coordinates, electrons.atomId), electrons.center)) ** 2
    );
  if (!bond) return 0;
  return 1.2 * Math.cos(outwardAngle - getAngle(getPoint(coordinates, bond.a), getPoint(coordinates, bond.b))) ** 4;
}

/** Returns arcs and hooks that bow to the positive side. */
function listHandles(chordLength: number): [start: Handle, end: Handle][] {
  const symmetricHandles = BOW_ANGLES.flatMap((bowAngle) => {
    const arcLength = getArcHandleLength(chordLength, bowAngle);
    const hookLengths = bowAngle > 60 * DEGREE ? HOOK_HANDLE_LENGTHS.filter((length) => length > arcLength) : [];
    return [arcLength, ...hookLengths].map((length): Handle => ({ bowAngle, length }));
  });
  return [
    ...symmetricHandles.map((handle): [Handle, Handle] => [handle, handle]),
    ...(chordLength < MAX_HOOK_CHORD ? NARROW_HOOKS : []),
  ];
}

function listCandidates(tail: Terminal, tip: Terminal, coordinates: Coordinates): Candidate[] {
  const chordLength = getDistance(tail.point, tip.point);
  const chordAngle = getAngle(tail.point, tip.point);
  const preferredBowAngle = (chordLength < MAX_HOOK_CHORD ? 90 : 50) * DEGREE;
  return listHandles(chordLength).flatMap((handles) =>
    [1, -1].map((side) => {
      const [start, end] = handles.map(({ bowAngle, length }) => ({ bowAngle: side * bowAngle, length }));
      const cost =
        0.35 * sumBy(handles, ({ bowAngle, length }) => (bowAngle - preferredBowAngle) ** 2 + length) +
        0.5 * chordLength +
        getEndCost(tail, chordAngle + start.bowAngle, coordinates) +
        getEndCost(tip, chordAngle + Math.PI - end.bowAngle, coordinates);
      return { tail, curve: { from: tail.point, to: tip.point, start, end }, cost };
    }),
  );
}

function resamplePolyline(points: readonly Point[]): Point[] {
  const samples = [points[0]];
  points.slice(1).forEach((point, index) => {
    const last = samples[samples.length - 1];
    const distance = getDistance(last, point);
    if (distance > 1.6 * SAMPLE_SPACING) samples.push(interpolatePoints(last, point, 0.5));
    if (distance > 0.7 * SAMPLE_SPACING || index === points.length - 2) samples.push(point);
  });
  return samples;
}

/** Returns how far a trimmed curve is from being long and open enough, and from pointing at `tip` from close by. */
function getFitCost(points: readonly Point[], tip: Terminal): number {
  const end = points[points.length - 1];
  const length = getPolylineLength(points);
  if (length < MIN_LENGTH) return Infinity;
  const pinch = Math.max(0, MIN_HOOK_WIDTH - getDistance(points[0], end));
  // A tip that stops far from its atom points at the wrong letter of the label.
  const shortfall = Math.max(0, getDistance(end, tip.point) - MAX_TIP_DISTANCE);
  const aimError = getAngleDifference(getHeadAngle(points), getAngle(end, tip.point));
  return 4 * Math.max(0, PREFERRED_LENGTH - length) + 6 * shortfall + 10 * pinch + 2 * aimError ** 2;
}

/** Returns the curve from one of `tails` to `tip` that is best shaped and keeps clearest of `obstacles`. */
export function routeArrow(
  { tails, tip }: { tails: readonly Terminal[]; tip: Terminal },
  obstacles: readonly Obstacle[],
  coordinates: Coordinates,
): Route {
  const ends = [tails[0].point, tip.point];
  const nearby = selectObstacles(obstacles, getBounds(ends, 0.6 + 0.8 * getDistance(ends[0], ends[1])));
  const candidates = sortBy(
    tails.flatMap((tail) => listCandidates(tail, tip, coordinates)),
    ({ cost }) => cost,
  );
  let best: Route = { tail: tails[0], points: [], cost: Infinity };
  // The candidates are in order of a lower bound of their cost, so the search stops at the first that cannot win.
  for (const { tail, curve, cost: shapeCost } of candidates) {
    if (shapeCost >= best.cost) break;
    const points = trimEnd(trimStart(sampleCurve(curve), tail.getMargin), tip.getMargin);
    let cost = shapeCost + getFitCost(points, tip);
    if (cost >= best.cost) continue;
    const samples = resamplePolyline(points);
    const others = selectObstacles(nearby, getBounds(samples)).filter(
      (obstacle) => !tail.ownObstacles?.includes(obstacle),
    );
    for (let index = 0; index < samples.length && cost < best.cost; index++)
      cost += getObstacleCost(samples[index], others);
    if (cost < best.cost) best = { tail, points, cost };
  }
  if (best.cost === Infinity)
    throw new RangeError(`no curve of length ${MIN_LENGTH} reaches (${tip.point.x}, ${tip.point.y})`);
  return best;
}
