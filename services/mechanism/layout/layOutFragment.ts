import { uniqueBy } from '../../../utils/collections';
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
import type { PositionedMolecule } from '../../depiction/depiction';
import { layOutMolecule } from '../../depiction/layOutMolecule';

import { turnLeavingGroupAnti } from './antiElimination';
import { positionUmbrellaHydrogen } from './backsideAttack';
import { foldChain, getPoint } from './conformation';
import { fanOutBranches, findArrowCorners, makeBondsAdjacent, widenGap } from './bondDirections';
import { getDrawnHydrogenIds, positionHydrogen } from './hydrogens';
import { spreadLabels } from './spreadLabels';
import { getPartnerIds, type StepChanges } from './stepChanges';
import { resolveOverlaps } from './resolveOverlaps';

/** A path of this many atoms has a bond to rotate about. */
const MIN_FOLDED_PATH_LENGTH = 4;

/** Places the heavy atoms, as `reference` has them where possible. A fragment without any gets its first hydrogen. */
export function positionSkeleton(molecule: Molecule, reference: Coordinates): PositionedMolecule {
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

/** Returns the paths between atoms that must meet: those of a bond that closes a ring, or the ends of a diene. */
function findPathsToFold(molecule: Molecule, { formedBonds }: StepChanges): AtomId[][] {
  const ringBonds = formedBonds.filter((bond) => bond.every((atomId) => hasAtom(molecule, atomId)));
  const contactIds = uniqueBy(formedBonds.flat(), Number).filter((atomId) => hasAtom(molecule, atomId));
  const ends: AtomPair[] = contactIds.length === 2 ? [[contactIds[0], contactIds[1]]] : ringBonds;
  return ends
    .map((pair) => findShortestPath(molecule, pair) as AtomId[])
    .filter(({ length }) => length >= MIN_FOLDED_PATH_LENGTH);
}

/** Orders and spreads the bonds at the reacting atoms, so that no arrow has to cross one. */
function makeRoomForArrows(
  positioned: PositionedMolecule,
  paths: readonly AtomId[][],
  changes: StepChanges,
): PositionedMolecule {
  const { molecule } = positioned;
  const corners = [
    ...findArrowCorners(molecule, changes.arrows),
    ...paths.flatMap((path) => path.slice(2).map((_, index) => path.slice(index, index + 3))),
  ];
  const breakingBonds = changes.brokenBonds
    .flatMap(([firstId, secondId]): AtomPair[] => [
      [firstId, secondId],
      [secondId, firstId],
    ])
    .filter(([atomId]) => hasAtom(molecule, atomId) && atomId !== changes.backsideAttack?.centerId);
  const hookedBonds = breakingBonds.filter((bond) =>
    changes.arrows.some(({ from, to }) => to.length === 1 && to[0] === bond[0] && from.includes(bond[1])),
  );
  const ordered = turnLeavingGroupAnti(corners.reduce(makeBondsAdjacent, positioned), changes);
  return hookedBonds.reduce(widenGap, breakingBonds.reduce(fanOutBranches, ordered));
}

function positionReactingHydrogen(
  positioned: PositionedMolecule,
  hydrogenId: AtomId,
  changes: StepChanges,
): PositionedMolecule {
  const { molecule, coordinates } = positioned;
  const getPoints = (atomIds: readonly AtomId[]): Point[] =>
    atomIds.filter((atomId) => coordinates.has(atomId)).map((atomId) => getPoint(coordinates, atomId));
  const near = getPoints(getPartnerIds(changes.formedBonds, hydrogenId));
  const leavingIds = getNeighborIds(molecule, hydrogenId, 'C')
    .flatMap((parentId) => getNeighborIds(molecule, parentId, 'C'))
    .flatMap((atomId) => getPartnerIds(changes.brokenBonds, atomId))
    .filter((atomId) => getElement(molecule, atomId) !== 'H');
  return positionHydrogen(positioned, hydrogenId, near.length > 0 ? { near } : { far: getPoints(leavingIds) });
}

/** Lays out one reactant in the conformation that the step needs, with the hydrogens that move. */
export function layOutReactant(molecule: Molecule, changes: StepChanges, reference: Coordinates): PositionedMolecule {
  const positioned = getDrawnHydrogenIds(molecule, changes.activeAtomIds).reduce(
    (current, hydrogenId) => positionReactingHydrogen(current, hydrogenId, changes),
    positionUmbrellaHydrogen(positionSkeleton(molecule, reference), changes),
  );
  const paths = findPathsToFold(molecule, changes);
  return resolveOverlaps(foldChain(makeRoomForArrows(positioned, paths, changes), paths), {
    rigidAtomIds: paths.flat(),
  });
}
