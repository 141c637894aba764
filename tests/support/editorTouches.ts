import type { Drawing } from '../../database/schemas';
import { getDrawnAtom } from '../../services/editor/drawingGraph';
import type { ToolName } from '../../services/editor/tools';
import { addPoints, interpolatePoints, type Point } from '../../utils/geometry';

/** An atom id, the two atom ids of a bond, or a point in drawing coordinates. Atom ids count up from 0 as drawn. */
export type Location = number | readonly [number, number] | Point;

/** One touch: a tool's button, a tap, or a drag that ends at a location or after an offset. */
export type Touch = ToolName | { tap: Location } | { drag: Location; to: Location } | { drag: Location; by: Point };

export const TAP_CANVAS: Touch = { tap: { x: 0, y: 0 } };

export const BROMOMETHYLBUTANE_TOUCHES: Touch[] = [
  TAP_CANVAS,
  { tap: 1 },
  { tap: 2 },
  { tap: 1 },
  'Bromine',
  { tap: 1 },
];
export const PROPENE_TOUCHES: Touch[] = [TAP_CANVAS, 'Double bond', { tap: 1 }];
export const FIVE_BOND_CARBON_TOUCHES: Touch[] = [TAP_CANVAS, { tap: 0 }, { tap: 0 }, { tap: 0 }, { tap: 0 }];
export const TRANS_BROMOMETHYLCYCLOHEXANE_TOUCHES: Touch[] = [
  '6-membered ring',
  TAP_CANVAS,
  'Wedge bond',
  { tap: 1 },
  'Dash bond',
  { tap: 2 },
  'Bromine',
  { tap: 7 },
];

function getPoint(drawing: Drawing, location: Location): Point {
  if (typeof location === 'number') return getDrawnAtom(drawing, location);
  if ('x' in location) return location;
  return interpolatePoints(getDrawnAtom(drawing, location[0]), getDrawnAtom(drawing, location[1]), 0.5);
}

/** Returns where the finger goes down and where it lifts, in drawing coordinates. */
export function getTouchPoints(drawing: Drawing, touch: Exclude<Touch, ToolName>): [Point, Point] {
  if ('tap' in touch) return [getPoint(drawing, touch.tap), getPoint(drawing, touch.tap)];
  const start = getPoint(drawing, touch.drag);
  return [start, 'to' in touch ? getPoint(drawing, touch.to) : addPoints(start, touch.by)];
}
