import type { Drawing } from '../../database/schemas';
import { type CipLabel, getCipLabels } from '../chemistry/cipLabels';
import { getFormula } from '../chemistry/formula';
import { getGroupNames } from '../depiction/describeMolecule';
import { readDrawing } from '../depiction/readDrawing';
import { buildScene } from '../depiction/scene/buildScene';
import type { Scene } from '../depiction/scene/scene';
import { validateDrawing } from './validateDrawing';

export interface DrawingDetails {
  groupNames: readonly string[];
  stereoLabels: readonly CipLabel[];
}

export function findFormula(drawing: Drawing): string | undefined {
  return validateDrawing(drawing).length === 0 ? getFormula(readDrawing(drawing).molecule) : undefined;
}

/** The slow part of describing a drawing, which the Editor computes after it has shown the edit. */
export function getDrawingDetails(drawing: Drawing): DrawingDetails {
  if (validateDrawing(drawing).length > 0) return { groupNames: [], stereoLabels: [] };
  const { molecule } = readDrawing(drawing);
  return { groupNames: getGroupNames(molecule), stereoLabels: getCipLabels(molecule) };
}

/** `stereoLabels` may be those of the previous edit, so a label on an atom that is gone is left out. */
export function buildEditorScene({ atoms, bonds }: Drawing, stereoLabels: readonly CipLabel[]): Scene {
  return buildScene({
    atoms,
    bonds,
    stereoLabels: stereoLabels.filter(({ atomIds }) =>
      atomIds.every((atomId) => atoms.some(({ id }) => id === atomId)),
    ),
  });
}
