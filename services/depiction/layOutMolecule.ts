import type { Molecule } from '../chemistry/molecule';
import { type Coordinates, inventCoordinates } from '../chemistry/openChemLib';
import { alignCoordinates } from './alignCoordinates';
import { GRID_ANGLE } from './layout/bondAngles';
import { getInnerBridges } from './layout/bridges';
import { countOverlaps, showsStoredGeometry } from './layout/layoutDefects';
import { LayoutGrower } from './layout/LayoutGrower';
import { orientLayout } from './layout/orientLayout';

function growLayout(molecule: Molecule, reference: Coordinates): Coordinates | undefined {
  const coordinates = new LayoutGrower(molecule, reference).grow();
  const placed = { molecule, coordinates };
  return showsStoredGeometry(placed) && countOverlaps(placed) === 0 ? coordinates : undefined;
}

/** OpenChemLib draws bridged rings unreadably and now and then overlaps two atoms; those layouts are grown instead. */
function layOutFreely(molecule: Molecule): Coordinates {
  const coordinates = inventCoordinates(molecule);
  const isReadable = getInnerBridges(molecule).length === 0 && countOverlaps({ molecule, coordinates }) === 0;
  return isReadable ? coordinates : (growLayout(molecule, new Map()) ?? coordinates);
}

/**
 * Returns coordinates for the heavy atoms of a connected molecule. Atoms keep their `reference` positions wherever a
 * clean drawing allows; otherwise a fresh layout is turned to face the same way.
 */
export function layOutMolecule(molecule: Molecule, reference?: Coordinates): Coordinates {
  if (!reference || !molecule.atoms.some(({ id, element }) => element !== 'H' && reference.has(id))) {
    return orientLayout({ molecule, coordinates: layOutFreely(molecule) });
  }
  return growLayout(molecule, reference) ?? alignCoordinates(layOutFreely(molecule), reference, GRID_ANGLE);
}
