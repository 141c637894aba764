import { getBounds, getCorners, getDistance, type Point } from '../../../utils/geometry';
import { depictMolecule } from '../../depiction/depictMolecule';
import type { Depiction, PlacedMolecule } from '../../depiction/depiction';
import { createAtomLabels } from '../../depiction/scene/atomLabels';
import { buildScene } from '../../depiction/scene/buildScene';
import type { Scene } from '../../depiction/scene/scene';
import type { AtomId } from '../../chemistry/molecule';
import type { Snapshot } from '../stepFrame';
import { redrawBacksideWedges } from './backsideAttack';
import { getLetterCenters } from './crowding';
import type { StepChanges } from './stepChanges';

/** A letter this close to its atom is the atom's own symbol. */
const SYMBOL_RADIUS = 0.2;

export interface DrawnFragment extends PlacedMolecule {
  depiction: Depiction;
  scene: Scene;
  /** The visible atoms and the far ends of their labels. Other fragments keep away from these. */
  outline: readonly Point[];
}

/** Writes the hydrogens of a one-atom fragment away from `target`, as in H₂O and OH₂, so that its lone pairs face it. */
function turnLabelToward(scene: Scene, { atoms }: Depiction, target: Point): Scene {
  const labels = createAtomLabels(atoms[0], [target.x < atoms[0].x - 0.1 ? Math.PI : 0]);
  return { ...scene, labels, bounds: getBounds(labels.flatMap((label) => getCorners(label.bounds))) };
}

export interface DrawingOptions {
  /** The point that the fragment reacts with. */
  target?: Point;
  /** Atoms that no condensed group may hide, besides the active ones. */
  expandedAtomIds?: readonly AtomId[];
}

export function drawFragment(
  placed: PlacedMolecule,
  changes: StepChanges,
  { target, expandedAtomIds = [] }: DrawingOptions = {},
): DrawnFragment {
  const { molecule } = placed;
  const depiction = redrawBacksideWedges(
    depictMolecule(placed, { expandedAtomIds: [...changes.activeAtomIds, ...expandedAtomIds] }),
    placed,
    changes,
  );
  const plainScene = buildScene(depiction);
  const scene = target && depiction.atoms.length === 1 ? turnLabelToward(plainScene, depiction, target) : plainScene;
  const atomPoints = new Map(depiction.atoms.map(({ id, x, y }) => [id, { x, y }]));
  const letterCenters = scene.labels.flatMap(({ atomId, bounds }) =>
    getLetterCenters(bounds).filter((center) => getDistance(center, atomPoints.get(atomId) as Point) > SYMBOL_RADIUS),
  );
  return {
    molecule,
    coordinates: new Map([...placed.coordinates, ...atomPoints]),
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
