import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../../database/openDatabase';
import type { Draft, Drawing, Prediction } from '../../database/schemas';
import { memoizeByIdentity } from '../../utils/memoize';
import { applyStroke, type Stroke } from './applyStroke';
import { areDrawingsEqual, normalizeDrawing } from './drawingGraph';
import { type EditHistory, recordEdit, redoEdit, undoEdit } from './editHistory';
import { tidyDrawing } from './tidyDrawing';
import type { Tool } from './tools';

interface DraftEditorState extends Omit<EditHistory, 'current'> {
  /** A remark on the last action, shown until the next one. */
  notice?: string;
}

export interface DraftEditor {
  readonly store: StoreApi<DraftEditorState>;
  drawStroke(tool: Tool, stroke: Stroke): void;
  /** Replaces the whole drawing in one undo step. After a prediction it starts a new problem, without the reagents. */
  replaceDrawing(drawing: Drawing): void;
  tidy(): void;
  undo(): void;
  redo(): void;
  showNotice(notice: string): void;
}

function isPredicted({ drawing, reagentIds }: Draft, predictions: readonly Prediction[]): boolean {
  return predictions.some(
    (prediction) =>
      prediction.reagentIds.join() === reagentIds.join() && areDrawingsEqual(prediction.reactant, drawing),
  );
}

/** Edits `database.draft`. The history is in memory, so it outlasts the Editor screen but not a restart. */
export const getDraftEditor = memoizeByIdentity(({ draft, predictions }: Database): DraftEditor => {
  const store = createStore<DraftEditorState>(() => ({ undoStack: [], redoStack: [] }));
  const showNotice = (notice: string): void => store.setState({ notice });
  const updateHistory = (update: (history: EditHistory) => EditHistory): void => {
    const history = { ...store.getState(), current: draft.get().drawing };
    const { undoStack, current, redoStack } = update(history);
    if (current === history.current) return;
    store.setState({ undoStack, redoStack, notice: undefined });
    draft.update({ drawing: current });
  };
  return {
    store,
    showNotice,
    undo: () => updateHistory(undoEdit),
    redo: () => updateHistory(redoEdit),
    drawStroke: (tool, stroke) =>
      updateHistory((history) => recordEdit(history, applyStroke(history.current, tool, stroke))),
    replaceDrawing(drawing) {
      const previous = draft.get().drawing;
      if (isPredicted(draft.get(), predictions.getAll())) draft.update({ reagentIds: [] });
      updateHistory((history) => recordEdit(history, normalizeDrawing(drawing)));
      if (previous.atoms.length > 0 && draft.get().drawing !== previous) showNotice('You can undo this.');
    },
    tidy() {
      const tidied = tidyDrawing(draft.get().drawing);
      if (tidied) updateHistory((history) => recordEdit(history, tidied));
      else showNotice('Tidying would change the stereochemistry.');
    },
  };
});
