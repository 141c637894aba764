import type { Drawing } from '../../database/schemas';
import { areDrawingsEqual } from './drawingGraph';

export const MAX_UNDO_COUNT = 200;

/** Both stacks have their next entry last. */
export interface EditHistory {
  undoStack: readonly Drawing[];
  current: Drawing;
  redoStack: readonly Drawing[];
}

/** An edit that changes nothing returns `history`, so it adds no undo step and keeps `redoStack`. */
export function recordEdit(history: EditHistory, edited: Drawing): EditHistory {
  if (areDrawingsEqual(history.current, edited)) return history;
  return { undoStack: [...history.undoStack, history.current].slice(-MAX_UNDO_COUNT), current: edited, redoStack: [] };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { undoStack, current, redoStack } = history;
  if (undoStack.length === 0) return history;
  return {
    undoStack: undoStack.slice(0, -1),
    current: undoStack[undoStack.length - 1],
    redoStack: [...redoStack, current],
  };
}

export function redoEdit(history: EditHistory): EditHistory {
  const { undoStack, current, redoStack } = history;
  if (redoStack.length === 0) return history;
  return {
    undoStack: [...undoStack, current],
    current: redoStack[redoStack.length - 1],
    redoStack: redoStack.slice(0, -1),
  };
}
