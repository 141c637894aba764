import GLYPH_WIDTHS from '../../../data/glyphWidths.json';
import { sumBy } from '../../../utils/collections';
import type { Point } from '../../../utils/geometry';
import type { TextShape } from './scene';

/** Inter's cap height is 0.728 of the font size. */
const HALF_CAP_HEIGHT = 0.364;
const SUBSCRIPT_DEPTH = 0.16;
const AVERAGE_GLYPH_WIDTH = 0.62;

/** Returns the advance width of `text` in Inter SemiBold. */
export function measureText(text: string, fontSize: number): number {
  const glyphWidths: Record<string, number | undefined> = GLYPH_WIDTHS;
  return fontSize * sumBy(Array.from(text), (glyph) => glyphWidths[glyph] ?? AVERAGE_GLYPH_WIDTH);
}

/** Lays out `text` from `leftCenter`, the midpoint of its left edge. */
export function createTextShape(text: string, leftCenter: Point, fontSize: number): TextShape {
  const baseline = leftCenter.y + HALF_CAP_HEIGHT * fontSize;
  return {
    text,
    fontSize,
    origin: { x: leftCenter.x, y: baseline },
    bounds: {
      minX: leftCenter.x,
      maxX: leftCenter.x + measureText(text, fontSize),
      minY: leftCenter.y - HALF_CAP_HEIGHT * fontSize,
      maxY: baseline + (/[₀-₉g]/.test(text) ? SUBSCRIPT_DEPTH * fontSize : 0),
    },
  };
}

export function createCenteredTextShape(text: string, center: Point, fontSize: number): TextShape {
  return createTextShape(text, { x: center.x - measureText(text, fontSize) / 2, y: center.y }, fontSize);
}
