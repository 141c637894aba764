import type { Segment } from '../../services/depiction/scene/scene';
import type { Bounds, Point } from '../../utils/geometry';

/** SVG units per bond length. Native text rendering loses precision at font sizes below 1. */
export const SVG_SCALE = 100;

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * SVG_SCALE * 10) / 10} ${Math.round(y * SVG_SCALE * 10) / 10}`;
}

export function formatSegments(segments: readonly Segment[]): string {
  return segments.map(({ from, to }) => `M${formatPoint(from)}L${formatPoint(to)}`).join('');
}

export function formatPolygon(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function formatViewBox({ minX, minY, maxX, maxY }: Bounds): string {
  return `${formatPoint({ x: minX, y: minY })} ${formatPoint({ x: maxX - minX, y: maxY - minY })}`;
}
