import type { Molecule } from '../chemistry/molecule';
import { type Coordinates, inventCoordinates } from '../chemistry/openChemLib';
import { alignCoordinates } from './alignCoordinates';

/** Returns coordinates for the heavy atoms of a connected molecule, as close to `reference` as a clean drawing allows. */
export function layOutMolecule(molecule: Molecule, reference?: Coordinates): Coordinates {
  const coordinates = inventCoordinates(molecule);
  return reference ? alignCoordinates(coordinates, reference, Math.PI / 6) : coordinates;
}
