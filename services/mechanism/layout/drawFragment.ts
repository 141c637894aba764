import { getAngle, getBounds, getCorners, getDistance, type Point } from '../../../utils/geometry';
import { isRadical } from '../../chemistry/elements';
import {
  type AtomId,
  getAtom,
  getElement,
  getHeavyNeighborIds,
  getNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import { depictMolecule } from '../../depiction/depictMolecule';
import type { DepictedAtom, Depiction, PositionedMolecule } from '../../depiction/depiction';
import { createAtomLabels } from '../../depiction/scene/atomLabels';
import { buildScene } from '../../depiction/scene/buildScene';
import type { Scene } from '../../depiction/scene/scene';
import type { Snapshot } from '../stepFrame';
import { redrawAntiHydrogen } from './antiElimination';
import { redrawBacksideWedges } from './backsideAttack';
import { getLetterCenters } from './crowding';
import { getPartnerIds, type StepChanges } from './stepChanges';

/** A letter this close to its atom is the atom's own symbol. */
const SYMBOL_RADIUS = 0.2;

export interface DrawnFragment extends PositionedMolecule {
  depiction: Depiction;
  scene: Scene;
  /** The visible atoms and the far ends of their labels. Other fragments keep away from these. */
  outline: readonly Point[];
}

/** A bare vertex would hide a reacting carbon that has no carbon neighbor, or a charge at the end of a chain. */
function needsLabel(molecule: Molecule, atomId: AtomId, { activeAtomIds }: StepChanges): boolean {
  const atom = getAtom(molecule, atomId);
  if (atom.element !== 'C' || !activeAtomIds.includes(atomId)) return false;
  const isChainEnd = getHeavyNeighborIds(molecule, atomId).length === 1;
  const hasCarbonNeighbor = getNeighborIds(molecule, atomId).some((id) =>
    ['C', 'Ar'].includes(getElement(molecule, id)),
  );
  return !hasCarbonNeighbor || (isChainEnd && (atom.charge !== 0 || isRadical(atom)));
}

function labelAtom(molecule: Molecule, atom: DepictedAtom, changes: StepChanges): DepictedAtom {
  const isOxidant = atom.el === 'O' && atom.charge === 0 && getAtom(molecule, atom.id).bonds.length === 0;
  if (isOxidant) return { ...atom, group: { label: '[O]', reversedLabel: '[O]', hiddenAtomIds: [] } };
  return needsLabel(molecule, atom.id, changes) ? { ...atom, isLabelled: true } : atom;
}

/** Writes the hydrogens of an electron donor away from `target`, as in H₂O and OH₂, so that its lone pairs face it. */
function turnDonorLabel(
  { scene, depiction }: Pick<DrawnFragment, 'scene' | 'depiction'>,
  target: Point,
  { arrows }: StepChanges,
): Scene {
  const donor = depiction.atoms.find(
    ({ id, hCount }) => hCount > 0 && arrows.some(({ from }) => from.length === 1 && from[0] === id),
  );
  if (!donor) return scene;
  const neighborIds = getPartnerIds(
    depiction.bonds.map(({ a, b }) => [a, b]),
    donor.id,
  );
  const bondAngles = depiction.atoms.filter(({ id }) => neighborIds.includes(id)).map((atom) => getAngle(donor, atom));
  const otherLabels = scene.labels.filter(({ atomId }) => atomId !== donor.id);
  const isStacked = scene.labels.length - otherLabels.length > 1;
  if (bondAngles.length > 0 && !isStacked) return scene;
  const targetAngle = isStacked ? getAngle(donor, target) : target.x < donor.x - SYMBOL_RADIUS / 2 ? Math.PI : 0;
  return { ...scene, labels: [...otherLabels, ...createAtomLabels(donor, [...bondAngles, targetAngle])] };
}

interface DrawingOptions {
  /** The point that the fragment reacts with. */
  target?: Point;
  /** Atoms that no condensed group may hide, besides the active ones. */
  expandedAtomIds?: readonly AtomId[];
}

export function drawFragment(
  positioned: PositionedMolecule,
  changes: StepChanges,
  { target, expandedAtomIds = [] }: DrawingOptions = {},
): DrawnFragment {
  const { molecule } = positioned;
  const plain = [redrawBacksideWedges, redrawAntiHydrogen].reduce(
    (current, redraw) => redraw(current, positioned, changes),
    depictMolecule(positioned, { expandedAtomIds: [...changes.activeAtomIds, ...expandedAtomIds] }),
  );
  const depiction = { ...plain, atoms: plain.atoms.map((atom) => labelAtom(molecule, atom, changes)) };
  const plainScene = buildScene(depiction);
  const scene = target ? turnDonorLabel({ scene: plainScene, depiction }, target, changes) : plainScene;
  const atomPoints = new Map(depiction.atoms.map(({ id, x, y }) => [id, { x, y }]));
  const letterCenters = scene.labels.flatMap(({ atomId, bounds }) =>
    getLetterCenters(bounds).filter((center) => getDistance(center, atomPoints.get(atomId) as Point) > SYMBOL_RADIUS),
  );
  return {
    molecule,
    coordinates: new Map([...positioned.coordinates, ...atomPoints]),
    depiction,
    scene,
    outline: [...atomPoints.values(), ...letterCenters],
  };
}

export function mergeFragments(fragments: readonly DrawnFragment[]): Snapshot {
  const scenes = fragments.map(({ scene }) => scene);
  return {
    coordinates: new Map(fragments.flatMap(({ coordinates }) => Array.from(coordinates))),
    scene: {
      bonds: scenes.flatMap((scene) => scene.bonds),
      labels: scenes.flatMap((scene) => scene.labels),
      charges: scenes.flatMap((scene) => scene.charges),
      radicals: scenes.flatMap((scene) => scene.radicals),
      marks: scenes.flatMap((scene) => scene.marks),
      highlights: [],
      bounds: getBounds(scenes.flatMap((scene) => getCorners(scene.bounds))),
    },
  };
}
