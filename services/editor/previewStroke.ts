import type { Drawing } from '../../database/schemas';
import type { Segment } from '../depiction/scene/scene';
import { applyStroke, isDrag, type Stroke } from './applyStroke';
import { findBond, getDrawnAtom } from './drawingGraph';
import type { Tool } from './tools';

export interface StrokePreview {
  /** The drawing if the finger lifts now. */
  drawing: Drawing;
  /** The added or changed bonds. The first is the one that the drag aims. */
  segments: readonly Segment[];
}

/** Returns undefined while the stroke is a tap, or draws no bond. */
export function previewStroke(drawing: Drawing, tool: Tool, stroke: Stroke): StrokePreview | undefined {
  if (!isDrag(stroke)) return undefined;
  const edited = applyStroke(drawing, tool, stroke);
  const segments = edited.bonds
    .filter(({ a, b, order, stereo }) => {
      const previous = findBond(drawing, a, b);
      return previous?.order !== order || previous.stereo !== stereo;
    })
    .map(({ a, b }) => ({ from: getDrawnAtom(edited, a), to: getDrawnAtom(edited, b) }));
  return segments.length > 0 ? { drawing: edited, segments } : undefined;
}
