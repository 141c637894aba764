import type { Drawing } from '../../database/schemas';
import { isSameMolecule } from '../chemistry/isomorphism';
import { alignCoordinates } from '../depiction/alignCoordinates';
import { drawMolecule, positionMolecule } from '../depiction/depictMolecule';
import { readDrawing } from '../depiction/readDrawing';
import { ANGLE_STEP } from './bondAngles';
import { normalizeDrawing } from './drawingGraph';

/**
 * Redraws a valid drawing with regular bonds and angles, in its current orientation. Returns undefined where that
 * would change the stereochemistry, as for a double bond that is drawn neither cis nor trans.
 */
export function tidyDrawing(drawing: Drawing): Drawing | undefined {
  const { molecule, coordinates: drawnCoordinates } = readDrawing(drawing);
  const coordinates = alignCoordinates(positionMolecule(molecule).coordinates, drawnCoordinates, ANGLE_STEP);
  const tidied = normalizeDrawing(drawMolecule({ molecule, coordinates }));
  return isSameMolecule(readDrawing(tidied).molecule, molecule) ? tidied : undefined;
}
