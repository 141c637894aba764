import { sortBy } from '../../../utils/collections';
import {
  type Bounds,
  getAngle,
  getAngleDifference,
  getDistance,
  getDistanceToBounds,
  getDistanceToSegment,
  interpolatePoints,
  type Point,
} from '../../../utils/geometry';
import type { Coordinates } from '../../chemistry/openChemLib';
import { getClearance } from '../../depiction/scene/freePosition';
import type { Segment } from '../../depiction/scene/scene';
import { getPoint } from '../layout/conformation';
import {
  type Curve,
  getArcHandleLength,
  getHeadAngle,
  getPolylineLength,
  sampleCurve,
  trimEnd,
  trimStart,
} from './curves';
import type { Terminal } from './terminals';

const DEGREE = Math.PI / 180;
const BOW_ANGLES = [20, 35, 50, 65, 80, 95, 110, 125].flatMap((angle) => [angle * DEGREE, -angle * DEGREE]);
/** A short arrow is stretched into a hook, so that it is longer than its head. */
const HOOK_HANDLE_LENGTHS = [0.55, 0.75, 1];
const MIN_LENGTH = 0.45;
const PREFERRED_LENGTH = 0.85;
const PREFERRED_CLEARANCE = 0.2;
/** Closer than this, an arrow touches the obstacle. */
const CONTACT_CLEARANCE = 0.07;
const SAMPLE_SPACING = 0.09;

export interface ArrowObstacles {
  bonds: readonly Segment[];
  labels: readonly Bounds[];
  /** Electron dots, and the points of other arrows. */
  points: readonly Point[];
}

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

/** Returns how far a curve is from meeting a bond at a right angle, or from leaving a lone pair outward. */
function getEndCost({ bond, electrons }: Terminal, outwardAngle: number, coordinates: Coordinates): number {
  if (electrons)
    return (
      0.55 * getAngleDifference(outwardAngle, getAngle(getPoint(coordinates, electrons.atomId), electrons.center)) ** 2
    );
  if (!bond) return 0;
  return 1.2 * Math.cos(outwardAngle - getAngle(getPoint(coordinates, bond.a), getPoint(coordinates, bond.b))) ** 4;
}

function listCandidates(tail: Terminal, tip: Terminal, coordinates: Coordinates): Candidate[] {
  const chordLength = getDistance(tail.point, tip.point);
  const chordAngle = getAngle(tail.point, tip.point);
  const preferredBowAngle = (chordLength < 0.9 ? 90 : 50) * DEGREE;
  return BOW_ANGLES.flatMap((bowAngle) => {
    const arcHandleLength = getArcHandleLength(chordLength, bowAngle);
    const hookHandleLengths = Math.abs(bowAngle) > 60 * DEGREE ? HOOK_HANDLE_LENGTHS : [];
    const cost =
      0.7 * (Math.abs(bowAngle) - preferredBowAngle) ** 2 +
      getEndCost(tail, chordAngle + bowAngle, coordinates) +
      getEndCost(tip, chordAngle + Math.PI - bowAngle, coordinates);
    return [arcHandleLength, ...hookHandleLengths.filter((length) => length > arcHandleLength)].map((handleLength) => ({
      tail,
      curve: { from: tail.point, to: tip.point, bowAngle, handleLength },
      cost: cost + 0.5 * chordLength + 0.7 * handleLength,
    }));
  });
}

function resample(points: readonly Point[]): Point[] {
  const samples = [points[0]];
  points.slice(1).forEach((point, index) => {
    const last = samples[samples.length - 1];
    const distance = getDistance(last, point);
    if (distance > 1.6 * SAMPLE_SPACING) samples.push(interpolatePoints(last, point, 0.5));
    if (distance > 0.7 * SAMPLE_SPACING || index === points.length - 2) samples.push(point);
  });
  return samples;
}

function getProximityCost(clearance: number, contactCost: number): number {
  if (clearance >= PREFERRED_CLEARANCE) return 0;
  return (1 - clearance / PREFERRED_CLEARANCE) ** 2 + (clearance < CONTACT_CLEARANCE ? contactCost : 0);
}

function getObstacleCost(point: Point, { bonds, labels, points }: ArrowObstacles): number {
  const pointClearance = points.reduce((clearance, other) => Math.min(clearance, getDistance(point, other)), Infinity);
  return (
    getProximityCost(getClearance(point, { segments: bonds, boxes: [] }), 1.5) +
    0.6 * getProximityCost(getClearance(point, { segments: [], boxes: labels }), 20) +
    getProximityCost(pointClearance - 0.03, 4)
  );
}

function selectNearby({ bonds, labels, points }: ArrowObstacles, center: Point, radius: number): ArrowObstacles {
  return {
    bonds: bonds.filter(({ from, to }) => getDistanceToSegment(center, from, to) < radius),
    labels: labels.filter((bounds) => getDistanceToBounds(center, bounds) < radius),
    points: points.filter((point) => getDistance(center, point) < radius),
  };
}

/** Returns the curve from one of `tails` to `tip` that is best shaped and keeps clearest of `obstacles`. */
export function routeArrow(
  { tails, tip }: { tails: readonly Terminal[]; tip: Terminal },
  obstacles: ArrowObstacles,
  coordinates: Coordinates,
): Route {
  const nearby = selectNearby(
    obstacles,
    interpolatePoints(tails[0].point, tip.point, 0.5),
    1.2 + getDistance(tails[0].point, tip.point),
  );
  const candidates = sortBy(
    tails.flatMap((tail) => listCandidates(tail, tip, coordinates)),
    ({ cost }) => cost,
  );
  let best: Route | undefined;
  // The candidates are in order of a lower bound of their cost, so the search stops at the first that cannot win.
  for (const { tail, curve, cost: shapeCost } of candidates) {
    if (best && shapeCost >= best.cost) break;
    const points = trimEnd(trimStart(sampleCurve(curve), tail.getMargin), tip.getMargin);
    const length = getPolylineLength(points);
    if (length < MIN_LENGTH || getDistance(points[0], points[points.length - 1]) < MIN_LENGTH / 2) continue;
    const ownDots = tail.electrons?.dots ?? [];
    const others = { ...nearby, points: nearby.points.filter((point) => !ownDots.includes(point)) };
    // A tip that stops far from its atom points at the wrong letter of the label.
    const overshoot = Math.max(0, getDistance(points[points.length - 1], tip.point) - 0.4);
    const aimError = getAngleDifference(getHeadAngle(points), getAngle(points[points.length - 1], tip.point));
    let cost = shapeCost + 4 * Math.max(0, PREFERRED_LENGTH - length) + 6 * overshoot + 2 * aimError ** 2;
    for (const sample of resample(points)) {
      if (best && cost >= best.cost) break;
      cost += getObstacleCost(sample, others);
    }
    if (!best || cost < best.cost) best = { tail, points, cost };
  }
  if (!best) throw new RangeError(`no curve of length ${MIN_LENGTH} reaches (${tip.point.x}, ${tip.point.y})`);
  return best;
}
