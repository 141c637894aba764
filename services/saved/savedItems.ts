import { findReagent } from '../../data/reagents';
import { type Database, MAX_SAVED_ITEM_COUNT } from '../../database/openDatabase';
import type { Drawing, Prediction, Structure } from '../../database/schemas';
import { isDefined, sortBy } from '../../utils/collections';
import { getFormula } from '../chemistry/formula';
import { readDrawing } from '../depiction/readDrawing';
import { getDraftEditor } from '../editor/draftEditor';
import { normalizeName, truncateName } from './names';
import { countSavedItems } from './countSavedItems';

export interface SavedItem {
  kind: 'structure' | 'prediction';
  id: string;
  name: string;
  /** The structure, or the prediction's reactant. */
  drawing: Drawing;
  reagentIds: readonly string[];
  createdAt: string;
}

/** Joins the labels in step order, leaving out a reagent that the catalog no longer has. */
export function formatReagents(reagentIds: readonly string[]): string {
  return reagentIds
    .map((reagentId) => findReagent(reagentId)?.label)
    .filter(isDefined)
    .join(', then ');
}

export function suggestName(drawing: Drawing, reagentIds: readonly string[] = []): string {
  const formula = getFormula(readDrawing(drawing).molecule);
  return truncateName([formula, formatReagents(reagentIds)].filter(Boolean).join(' + '));
}

/** Returns the saved structures and predictions, newest first. */
export function listSavedItems(structures: readonly Structure[], predictions: readonly Prediction[]): SavedItem[] {
  const structureItems = structures.map((structure): SavedItem => ({
    kind: 'structure',
    id: structure.id,
    name: structure.name ?? suggestName(structure),
    drawing: structure,
    reagentIds: [],
    createdAt: structure.createdAt,
  }));
  const predictionItems = predictions
    .filter(({ saved }) => saved)
    .map(({ id, name, reactant, reagentIds, createdAt }): SavedItem => ({
      kind: 'prediction',
      id,
      name: name ?? suggestName(reactant, reagentIds),
      drawing: reactant,
      reagentIds,
      createdAt,
    }));
  return sortBy([...structureItems, ...predictionItems], ({ createdAt }) => -Date.parse(createdAt));
}

export function isSavedListFull(structures: readonly Structure[], predictions: readonly Prediction[]): boolean {
  return countSavedItems(structures, predictions) >= MAX_SAVED_ITEM_COUNT;
}

export function saveStructure(
  database: Database,
  { atoms, bonds }: Drawing,
  { id, name, now }: { id: string; name: string; now: Date },
): void {
  const instant = now.toISOString();
  database.structures.put({ id, name: normalizeName(name), atoms, bonds, createdAt: instant, updatedAt: instant });
}

export function savePrediction(database: Database, prediction: Prediction, name: string): void {
  database.predictions.put({ ...prediction, name: normalizeName(name), saved: true });
}

export function renameSavedItem(
  database: Database,
  { kind, id }: SavedItem,
  { name, now }: { name: string; now: Date },
): void {
  if (kind === 'prediction') {
    const prediction = database.predictions.find(id);
    if (prediction) savePrediction(database, prediction, name);
    return;
  }
  const structure = database.structures.find(id);
  if (structure) database.structures.put({ ...structure, name: normalizeName(name), updatedAt: now.toISOString() });
}

export function deleteSavedItem(database: Database, { kind, id }: SavedItem): void {
  (kind === 'structure' ? database.structures : database.predictions).remove(id);
}

/** Starts a new problem from a saved structure. Undo in the Editor restores the drawing that it replaces. */
export function loadStructure(database: Database, drawing: Drawing): void {
  getDraftEditor(database).replaceDrawing(drawing);
  database.draft.update({ reagentIds: [] });
}
