import type { Drawing } from '../../database/schemas';
import { getBounds, type Point } from '../../utils/geometry';

export interface CanvasSize {
  width: number;
  height: number;
}

/** `x` and `y` locate the drawing's origin on the canvas, and `scale` is the length of a bond. All are in points. */
export interface Viewport extends Point {
  scale: number;
}

export const DEFAULT_SCALE = 56;
const MIN_SCALE = 4;
export const MAX_SCALE = 120;
const FINGER_RADIUS = 28;
/** The heights of the controls that float over the canvas, and the margin at its sides. */
const CANVAS_INSETS = { top: 52, bottom: 60, side: 8 };
/** Room for the labels of the outermost atoms, in bond lengths. */
const LABEL_MARGINS = { x: 0.7, y: 0.3 };

export function toDrawingPoint({ x, y, scale }: Viewport, canvasPoint: Point): Point {
  return { x: (canvasPoint.x - x) / scale, y: (canvasPoint.y - y) / scale };
}

export function toCanvasPoint({ x, y, scale }: Viewport, drawingPoint: Point): Point {
  return { x: x + drawingPoint.x * scale, y: y + drawingPoint.y * scale };
}

export function getHitRadius({ scale }: Viewport): number {
  return FINGER_RADIUS / scale;
}

/** Keeps the drawing point under `focalPoint` where it is. */
export function zoomViewport({ x, y, scale }: Viewport, focalPoint: Point, factor: number): Viewport {
  'worklet';
  const zoomedScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale * factor));
  return {
    x: focalPoint.x + ((x - focalPoint.x) * zoomedScale) / scale,
    y: focalPoint.y + ((y - focalPoint.y) * zoomedScale) / scale,
    scale: zoomedScale,
  };
}

/** Centers the drawing between the controls, at `DEFAULT_SCALE` if it fits. */
export function fitViewport({ atoms }: Drawing, { width, height }: CanvasSize): Viewport {
  const { minX, minY, maxX, maxY } = getBounds(atoms.length > 0 ? atoms : [{ x: 0, y: 0 }]);
  const freeHeight = height - CANVAS_INSETS.top - CANVAS_INSETS.bottom;
  const fittingScale = Math.min(
    DEFAULT_SCALE,
    (width - 2 * CANVAS_INSETS.side) / (maxX - minX + 2 * LABEL_MARGINS.x),
    freeHeight / (maxY - minY + 2 * LABEL_MARGINS.y),
  );
  const scale = Math.max(MIN_SCALE, fittingScale);
  return {
    x: (width - (minX + maxX) * scale) / 2,
    y: CANVAS_INSETS.top + (freeHeight - (minY + maxY) * scale) / 2,
    scale,
  };
}

/** Counts the atoms that are on the canvas and clear of its controls. */
export function countVisibleAtoms({ atoms }: Drawing, viewport: Viewport, { width, height }: CanvasSize): number {
  const sideMargin = CANVAS_INSETS.side + (LABEL_MARGINS.x * viewport.scale) / 2;
  return atoms
    .map((atom) => toCanvasPoint(viewport, atom))
    .filter(({ x }) => x >= sideMargin && x <= width - sideMargin)
    .filter(({ y }) => y >= CANVAS_INSETS.top && y <= height - CANVAS_INSETS.bottom).length;
}
