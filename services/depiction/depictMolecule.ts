import type { Drawing, DrawingBond } from '../../database/schemas';
import type { Point } from '../../utils/geometry';
import { memoizeByString } from '../../utils/memoize';
import { getCipLabels } from '../chemistry/cipLabels';
import { isRadical } from '../chemistry/elements';
import {
  type AtomId,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  hasAtom,
  type Molecule,
} from '../chemistry/molecule';
import { type Coordinates, parseBundledSmiles } from '../chemistry/openChemLib';
import { findSmallestRing } from '../chemistry/rings';
import { findCondensedGroups } from './condensedGroups';
import type { DepictedAtom, Depiction, PositionedMolecule } from './depiction';
import { getInnerBridges } from './layout/bridges';
import { layOutMolecule } from './layOutMolecule';
import { getAldehydeHydrogenIds, positionHydrogens } from './positionHydrogens';
import { assignWedges } from './wedges';

export interface DepictionOptions {
  /** Hydrogens in this list are drawn, and a group that holds one of these atoms is not condensed. */
  expandedAtomIds?: readonly AtomId[];
  hasStereoLabels?: boolean;
}

/** The hydrogen of a ring-fusion stereocenter carries the wedge, so that no ring bond has to. */
function getRingFusionHydrogenIds(molecule: Molecule): AtomId[] {
  return molecule.atoms
    .filter(
      ({ id, configuration }) =>
        configuration &&
        !getInnerBridges(molecule).some(({ bridgeheadIds }) => bridgeheadIds.includes(id)) &&
        getHeavyNeighborIds(molecule, id).every((atomId) => findSmallestRing(molecule, [id, atomId])),
    )
    .flatMap(({ id }) => getHydrogenIds(molecule, id));
}

/** Draws exactly the atoms that have coordinates. */
function drawPositionedAtoms(positioned: PositionedMolecule): Drawing {
  const { molecule, coordinates } = positioned;
  const wedges = assignWedges(positioned);
  const drawnAtoms = molecule.atoms.filter(({ id }) => coordinates.has(id));
  return {
    atoms: drawnAtoms.map(({ id, element, charge }) => {
      const { x, y } = coordinates.get(id) as Point;
      return {
        id,
        el: element,
        x,
        y,
        charge,
        hCount: getHydrogenIds(molecule, id).filter((hydrogenId) => !coordinates.has(hydrogenId)).length,
      };
    }),
    bonds: drawnAtoms.flatMap(({ id, bonds }) =>
      bonds
        .filter(({ neighborId }) => id < neighborId && coordinates.has(neighborId))
        .map(({ neighborId, order }): DrawingBond => {
          const wedge = wedges.find(({ a, b }) => (a === id && b === neighborId) || (a === neighborId && b === id));
          return { a: id, b: neighborId, stereo: 'none', ...wedge, order: order as DrawingBond['order'] };
        }),
    ),
  };
}

/** Returns the full drawing, without condensed groups, as the editor holds it. */
export function drawMolecule(positioned: PositionedMolecule): Drawing {
  return drawPositionedAtoms({
    molecule: positioned.molecule,
    coordinates: positionHydrogens(positioned, getRingFusionHydrogenIds(positioned.molecule)),
  });
}

/** Returns the drawing as a textbook prints it. The molecule may hold several fragments if all have coordinates. */
export function depictMolecule(
  positioned: PositionedMolecule,
  { expandedAtomIds = [], hasStereoLabels = false }: DepictionOptions = {},
): Depiction {
  const { molecule } = positioned;
  const hydrogenIds = [
    ...getRingFusionHydrogenIds(molecule),
    ...getAldehydeHydrogenIds(molecule),
    ...expandedAtomIds.filter((atomId) => hasAtom(molecule, atomId) && getElement(molecule, atomId) === 'H'),
  ];
  const groupsByRootId = findCondensedGroups(molecule, expandedAtomIds);
  const hiddenIds = Array.from(groupsByRootId.values()).flatMap((group) => group.hiddenAtomIds);
  const visibleCoordinates = new Map(
    Array.from(positioned.coordinates).filter(([atomId]) => !hiddenIds.includes(atomId)),
  );
  const { atoms, bonds } = drawPositionedAtoms({
    molecule,
    coordinates: positionHydrogens({ molecule, coordinates: visibleCoordinates }, hydrogenIds),
  });
  const stereoLabels = hasStereoLabels ? getCipLabels(molecule) : [];
  const radicalIds = molecule.atoms.filter(isRadical).map(({ id }) => id);
  return {
    atoms: atoms.map((atom): DepictedAtom => {
      const group = groupsByRootId.get(atom.id);
      if (group) return { ...atom, group };
      return radicalIds.includes(atom.id) ? { ...atom, isRadical: true } : atom;
    }),
    bonds,
    stereoLabels,
  };
}

export function positionMolecule(molecule: Molecule, reference?: Coordinates): PositionedMolecule {
  return { molecule, coordinates: layOutMolecule(molecule, reference) };
}

export const positionBundledSmiles = memoizeByString((smiles) => positionMolecule(parseBundledSmiles(smiles)));
