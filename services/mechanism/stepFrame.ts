import type { Bounds, Point } from '../../utils/geometry';
import type { AtomId } from '../chemistry/molecule';
import type { Coordinates } from '../chemistry/openChemLib';
import type { Scene } from '../depiction/scene/scene';

// All geometry is in bond lengths, like a scene's.

export const ARROW_STROKE_WIDTH = 0.05;

/** A lone pair, or a single electron. */
export interface ElectronShape {
  atomId: AtomId;
  center: Point;
  dots: readonly Point[];
  /** True where an arrow starts. */
  isMoving: boolean;
}

export interface ArrowShape {
  /** The curve as a polyline, from the tail to the tip. */
  points: readonly Point[];
  /** `points` without the part that the head covers. */
  shaft: readonly Point[];
  /** A polygon. A fishhook has only one barb. */
  head: readonly Point[];
}

export interface Snapshot {
  scene: Scene;
  /** Also covers the atoms that a condensed group hides. */
  coordinates: Coordinates;
}

/** Everything that is drawn for one step. Both snapshots share one coordinate system. */
export interface StepFrame {
  before: Snapshot;
  after: Snapshot;
  electrons: readonly ElectronShape[];
  /** In the order of electron flow. */
  arrows: readonly ArrowShape[];
  /** Holds `before`, the electrons and the arrows. */
  stillBounds: Bounds;
  /** Holds `stillBounds` and `after`. */
  bounds: Bounds;
  /** What a screen reader says. */
  description: string;
}
