import type { Drawing } from '../../database/schemas';
import { readDrawnSmiles, toCanonicalSmiles } from '../../dev/predict/rdkit';
import { readDrawing } from '../../services/depiction/readDrawing';
import { applyStroke } from '../../services/editor/applyStroke';
import { EMPTY_DRAWING } from '../../services/editor/drawingGraph';
import { type Tool, TOOLS_BY_NAME } from '../../services/editor/tools';
import { getTouchPoints, type Touch } from './editorTouches';

/** Applies `touches` without a screen, starting with the single bond tool. */
export function drawTouches(touches: readonly Touch[], initialDrawing = EMPTY_DRAWING) {
  let tool: Tool = TOOLS_BY_NAME['Single bond'];
  let drawing = initialDrawing;
  for (const touch of touches) {
    if (typeof touch === 'string') {
      tool = TOOLS_BY_NAME[touch];
    } else {
      const [start, end] = getTouchPoints(drawing, touch);
      drawing = applyStroke(drawing, tool, { start, end, hitRadius: 0.5 });
    }
  }
  return drawing;
}

/** Returns the canonical SMILES that RDKit reads from the drawing. */
export function readSmiles(drawing: Drawing) {
  return readDrawnSmiles(readDrawing(drawing));
}

export function expectMolecule(drawing: Drawing, expectedSmiles: string) {
  expect(readSmiles(drawing)).toBe(toCanonicalSmiles(expectedSmiles));
}
