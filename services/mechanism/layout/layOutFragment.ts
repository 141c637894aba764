import { maxBy, uniqueBy } from '../../../utils/collections';
import type { Point } from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getElement,
  getHeavyAtoms,
  getNeighborIds,
  hasAtom,
  type Molecule,
} from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { findShortestPath } from '../../chemistry/rings';
import type { PlacedMolecule } from '../../depiction/depiction';
import { layOutMolecule } from '../../depiction/layOutMolecule';

import { placeUmbrellaHydrogen } from './backsideAttack';
import { fanOutBranches, foldChain, getPoint } from './conformation';
import { turnLeavingGroupAnti, turnMigrantToDestination } from './exchangeBranches';
import { getDrawnHydrogenIds, placeHydrogen } from './hydrogens';
import { spreadLabels } from './spreadLabels';
import { getPartnerIds, type StepChanges } from './stepChanges';
import { untangle } from './untangle';

/** A path of this many atoms has a bond to rotate about. */
const MIN_FOLDED_PATH_LENGTH = 4;

/** Places the heavy atoms, as `reference` has them where possible. A fragment without any gets its first hydrogen. */
export function placeSkeleton(molecule: Molecule, reference: Coordinates): PlacedMolecule {
  const heavyAtoms = getHeavyAtoms(molecule);
  if (heavyAtoms.length < 2) {
    const { id } = heavyAtoms[0] ?? molecule.atoms[0];
    return { molecule, coordinates: new Map([[id, reference.get(id) ?? { x: 0, y: 0 }]]) };
  }
  const knownPoints = heavyAtoms
    .filter(({ id }) => reference.has(id))
    .map(({ id }) => [id, getPoint(reference, id)] as const);
  const isNewDiatomic = heavyAtoms.length === 2 && knownPoints.length === 0;
  const coordinates = isNewDiatomic
    ? new Map(heavyAtoms.map(({ id }, index) => [id, { x: index, y: 0 }]))
    : layOutMolecule(molecule, new Map(knownPoints));
  return spreadLabels({ molecule, coordinates });
}

/** Returns the two atoms of `molecule` that must meet: those of a bond that closes a ring, or the ends of a diene. */
function findEndsToFold(molecule: Molecule, { formedBonds }: StepChanges): AtomPair | undefined {
  const ringBonds = formedBonds.filter((bond) => bond.every((atomId) => hasAtom(molecule, atomId)));
  const contactIds = uniqueBy(formedBonds.flat(), Number).filter((atomId) => hasAtom(molecule, atomId));
  const candidates: AtomPair[] = contactIds.length === 2 ? [[contactIds[0], contactIds[1]]] : ringBonds;
  const getPathLength = (ends: AtomPair): number => (findShortestPath(molecule, ends) as AtomId[]).length;
  const foldable = candidates.filter((ends) => getPathLength(ends) >= MIN_FOLDED_PATH_LENGTH);
  return foldable.length > 0 ? maxBy(foldable, getPathLength) : undefined;
}

function placeReactingHydrogen(placed: PlacedMolecule, hydrogenId: AtomId, changes: StepChanges): PlacedMolecule {
  const { molecule, coordinates } = placed;
  const getPoints = (atomIds: readonly AtomId[]): Point[] =>
    atomIds.filter((atomId) => coordinates.has(atomId)).map((atomId) => getPoint(coordinates, atomId));
  const near = getPoints(getPartnerIds(changes.formedBonds, hydrogenId));
  const leavingIds = getNeighborIds(molecule, hydrogenId, 'C')
    .flatMap((parentId) => getNeighborIds(molecule, parentId, 'C'))
    .flatMap((atomId) => getPartnerIds(changes.brokenBonds, atomId))
    .filter((atomId) => getElement(molecule, atomId) !== 'H');
  return placeHydrogen(placed, hydrogenId, near.length > 0 ? { near } : { far: getPoints(leavingIds) });
}

/** Lays out one reactant in the conformation that the step needs, with the hydrogens that move. */
export function layOutReactant(molecule: Molecule, changes: StepChanges, reference: Coordinates): PlacedMolecule {
  const placed = getDrawnHydrogenIds(molecule, changes.activeAtomIds).reduce(
    (current, hydrogenId) => placeReactingHydrogen(current, hydrogenId, changes),
    placeUmbrellaHydrogen(placeSkeleton(molecule, reference), changes),
  );
  const fanned = changes.brokenBonds
    .flatMap(([firstId, secondId]): AtomPair[] => [
      [firstId, secondId],
      [secondId, firstId],
    ])
    .filter(([atomId]) => hasAtom(molecule, atomId) && atomId !== changes.backsideAttack?.centerId)
    .reduce(fanOutBranches, turnMigrantToDestination(turnLeavingGroupAnti(placed, changes), changes));
  const ends = findEndsToFold(molecule, changes);
  return ends
    ? untangle(foldChain(fanned, ends), { rigidAtomIds: findShortestPath(molecule, ends) })
    : untangle(fanned);
}
