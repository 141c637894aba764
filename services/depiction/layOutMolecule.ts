import { minBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { getHeavyAtoms, getHeavyNeighborIds, type Molecule } from '../chemistry/molecule';
import { type Coordinates, inventCoordinates } from '../chemistry/openChemLib';
import { findSmallestRing } from '../chemistry/rings';
import { alignCoordinates, getRigidFits } from './alignCoordinates';
import type { PositionedMolecule } from './depiction';
import { GRID_ANGLE } from './layout/bondAngles';
import { getInnerBridges } from './layout/bridges';
import { findOverlaps, showsStoredGeometry } from './layout/layoutDefects';
import { LayoutGrower } from './layout/LayoutGrower';
import { orientLayout } from './layout/orientLayout';
import { resolveOverlaps } from './layout/resolveOverlaps';
import { getAldehydeHydrogenIds, positionHydrogens } from './positionHydrogens';

/** In square bond lengths. */
const MAX_MEAN_FIT_ERROR = 0.8;

function growLayout(molecule: Molecule, reference: Coordinates): Coordinates | undefined {
  const grown = new LayoutGrower(molecule, reference).grow();
  // Bending would disturb a reference drawing, for which a fresh layout is the better remedy.
  const coordinates = reference.size === 0 ? resolveOverlaps({ molecule, coordinates: grown }) : grown;
  const positioned = { molecule, coordinates };
  const drawn = { molecule, coordinates: positionHydrogens(positioned, getAldehydeHydrogenIds(molecule)) };
  return showsStoredGeometry(positioned) && findOverlaps(drawn).length === 0 ? coordinates : undefined;
}

/** OpenChemLib draws a chain atom with four bonds as a cross. A textbook continues the zigzag and fans out the other two. */
function fanOutCrosses({ molecule, coordinates }: PositionedMolecule): Coordinates {
  const terminalIds = getHeavyAtoms(molecule)
    .filter(({ id }) => getHeavyNeighborIds(molecule, id).length === 4 && !findSmallestRing(molecule, [id]))
    .flatMap(({ id }) => getHeavyNeighborIds(molecule, id))
    .filter((atomId) => getHeavyNeighborIds(molecule, atomId).length === 1);
  if (terminalIds.length === 0) return coordinates;
  return (
    growLayout(molecule, new Map(Array.from(coordinates).filter(([atomId]) => !terminalIds.includes(atomId)))) ??
    coordinates
  );
}

/** OpenChemLib draws bridged rings unreadably and now and then overlaps atoms, so those layouts are grown instead. */
function layOutFreely(molecule: Molecule): Coordinates {
  const invented = { molecule, coordinates: resolveOverlaps({ molecule, coordinates: inventCoordinates(molecule) }) };
  const isReadable = getInnerBridges(molecule).length === 0 && findOverlaps(invented).length === 0;
  const coordinates = isReadable ? fanOutCrosses(invented) : (growLayout(molecule, new Map()) ?? invented.coordinates);
  return orientLayout({ molecule, coordinates });
}

/** A molecule whose shape has changed completely, such as an opened ring, is only flipped, so that it stays low and wide. */
function alignFreeLayout(molecule: Molecule, reference: Coordinates): Coordinates {
  const coordinates = layOutFreely(molecule);
  const fit = minBy(getRigidFits(coordinates, reference, GRID_ANGLE), ({ error }) => error);
  return fit.error < MAX_MEAN_FIT_ERROR * coordinates.size
    ? fit.coordinates
    : alignCoordinates(coordinates, reference, Math.PI);
}

/** Equal for molecules that differ only in R and S, which wedges show on the same coordinates. */
function getSkeletonKey(molecule: Molecule): string {
  return getHeavyAtoms(molecule)
    .map(
      ({ id, element, bonds, cisReferenceId }) =>
        `${id}${element}${cisReferenceId ?? ''}:${bonds.map((bond) => `${bond.neighborId}-${bond.order}`)}`,
    )
    .join(' ');
}

const getLayoutCache = memoizeByIdentity((_reference: Coordinates) => new Map<string, Coordinates>());

/**
 * Returns coordinates for the heavy atoms of a connected molecule. Atoms keep their `reference` positions wherever a
 * clean drawing allows; otherwise a fresh layout is turned to face the same way.
 */
export function layOutMolecule(molecule: Molecule, reference?: Coordinates): Coordinates {
  if (!reference || !molecule.atoms.some(({ id, element }) => element !== 'H' && reference.has(id)))
    return layOutFreely(molecule);
  const cache = getLayoutCache(reference);
  const key = getSkeletonKey(molecule);
  const coordinates = cache.get(key) ?? growLayout(molecule, reference) ?? alignFreeLayout(molecule, reference);
  cache.set(key, coordinates);
  return coordinates;
}
