import type { Bounds, Point } from '../../../utils/geometry';
import type { AtomId } from '../../chemistry/molecule';

// A scene is the geometry of one picture, in bond lengths, with no colors. The renderer draws it as it is.

export const STROKE_WIDTH = 0.055;
export const LABEL_FONT_SIZE = 0.46;
export const CHARGE_RADIUS = 0.15;
export const ELECTRON_RADIUS = 0.045;
export const HIGHLIGHT_RADIUS = 0.22;

export interface Segment {
  from: Point;
  to: Point;
}

export interface BondShape {
  a: AtomId;
  b: AtomId;
  /** The lines of a plain bond, or the rungs of a dash. */
  segments: readonly Segment[];
  /** The outline of a wedge. */
  polygon?: readonly Point[];
}

export interface TextShape {
  text: string;
  /** The start of the baseline. */
  origin: Point;
  fontSize: number;
  bounds: Bounds;
}

export interface AtomLabel extends TextShape {
  atomId: AtomId;
  element: string;
}

export interface Mark extends TextShape {
  kind: 'stereo' | 'annotation';
}

export interface ChargeShape {
  atomId: AtomId;
  center: Point;
  charge: number;
}

export interface Scene {
  bonds: readonly BondShape[];
  labels: readonly AtomLabel[];
  charges: readonly ChargeShape[];
  radicals: readonly { atomId: AtomId; center: Point }[];
  marks: readonly Mark[];
  /** Drawn as thick round-capped lines. A single atom is a segment of length zero. */
  highlights: readonly Segment[];
  /** The circles of a Newman projection. */
  circles?: readonly { center: Point; radius: number }[];
  bounds: Bounds;
}
