import * as fc from 'fast-check';

import { type Drawing, drawingSchema } from '../../database/schemas';
import { drawTouches } from '../../tests/support/editorStrokes';
import { TAP_CANVAS } from '../../tests/support/editorTouches';
import { addPoints } from '../../utils/geometry';
import { applyStroke } from './applyStroke';
import { buildEditorScene, getDrawingDetails } from './describeDrawing';
import { EMPTY_DRAWING } from './drawingGraph';
import { type EditHistory, MAX_UNDO_COUNT, recordEdit, redoEdit, undoEdit } from './editHistory';
import { tidyDrawing } from './tidyDrawing';
import { TOOLS_BY_NAME } from './tools';
import { validateDrawing } from './validateDrawing';

const EMPTY_HISTORY: EditHistory = { undoStack: [], current: EMPTY_DRAWING, redoStack: [] };
const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };

function generateOffset(maxTenths: number) {
  const coordinate = fc.integer({ min: -maxTenths, max: maxTenths }).map((tenths) => tenths / 10);
  return fc.record({ x: coordinate, y: coordinate });
}

const editsArbitrary = fc.array(
  fc.record({
    tool: fc.constantFrom(...Object.values(TOOLS_BY_NAME), 'tidy' as const),
    atomIndex: fc.nat(),
    startOffset: generateOffset(5),
    dragOffset: fc.oneof(generateOffset(0), generateOffset(20)),
  }),
  { maxLength: 30, size: 'max' },
);
type Edits = typeof editsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyEdit(drawing: Drawing, { tool, atomIndex, startOffset, dragOffset }: Edits[number]) {
  if (tool === 'tidy') return validateDrawing(drawing).length === 0 ? (tidyDrawing(drawing) ?? drawing) : drawing;
  const start = addPoints(drawing.atoms[atomIndex % drawing.atoms.length] ?? { x: 0, y: 0 }, startOffset);
  return applyStroke(drawing, tool, { start, end: addPoints(start, dragOffset), hitRadius: 0.5 });
}

/** The snapshots are JSON, so that an edit that mutates an earlier drawing is detected. */
function recordEdits(edits: Edits) {
  let history = EMPTY_HISTORY;
  const snapshots = [JSON.stringify(history.current)];
  for (const edit of edits) {
    history = recordEdit(history, applyEdit(history.current, edit));
    if (JSON.stringify(history.current) !== snapshots.at(-1)) snapshots.push(JSON.stringify(history.current));
  }
  return { history, snapshots };
}

test('undo restores each earlier state of random edits, and redo each later one', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const { history: finalHistory, snapshots } = recordEdits(edits);
      let history = finalHistory;
      for (const snapshot of snapshots.slice(0, -1).reverse()) {
        history = undoEdit(history);
        expect(JSON.stringify(history.current)).toBe(snapshot);
      }
      for (const snapshot of snapshots.slice(1)) {
        history = redoEdit(history);
        expect(JSON.stringify(history.current)).toBe(snapshot);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('every state of random edits can be stored, described and drawn', () => {
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      const { undoStack, current } = recordEdits(edits).history;
      for (const drawing of [...undoStack, current]) {
        const scene = buildEditorScene(drawing, getDrawingDetails(drawing).stereoLabels);
        expect(drawingSchema.safeParse(drawing).success).toBe(true);
        expect(drawing.bonds.filter(({ a, b }) => a === b)).toEqual([]);
        expect(Object.values(scene.bounds).every(Number.isFinite)).toBe(true);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('an edit that changes nothing keeps the redo stack', () => {
  const history = undoEdit(recordEdit(EMPTY_HISTORY, drawTouches([TAP_CANVAS])));
  expect(recordEdit(history, drawTouches(['Erase', TAP_CANVAS]))).toBe(history);
});

test('an edit after undo empties the redo stack', () => {
  const history = undoEdit(recordEdit(EMPTY_HISTORY, drawTouches([TAP_CANVAS])));
  expect(recordEdit(history, drawTouches(['Oxygen', TAP_CANVAS])).redoStack).toEqual([]);
});

test('a full undo stack does not grow', () => {
  const history = { ...EMPTY_HISTORY, undoStack: Array(MAX_UNDO_COUNT).fill(EMPTY_DRAWING) };
  expect(recordEdit(history, drawTouches([TAP_CANVAS])).undoStack).toHaveLength(MAX_UNDO_COUNT);
});
