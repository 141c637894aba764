import { getAngle, getBounds, getCorners, type Point } from '../../../utils/geometry';
import { type AtomId, type AtomPair, getElement, getHydrogenIds, type Molecule } from '../../chemistry/molecule';
import { condenseSubstituent } from '../condensedGroups';
import { createAtomLabels } from '../scene/atomLabels';
import { createBondShape } from '../scene/bondShapes';
import { type BondShape, HIGHLIGHT_RADIUS, type Scene } from '../scene/scene';

const SCENE_MARGIN = 0.1;

/** A bond from the carbon skeleton to a substituent that is drawn as one label. */
export interface Spoke {
  bond: AtomPair;
  from: Point;
  to: Point;
  isHighlighted: boolean;
}

export function getSubstituentLabel(molecule: Molecule, bond: AtomPair): string {
  return (
    condenseSubstituent(molecule, bond)?.label ??
    getElement(molecule, bond[1]) + 'H'.repeat(getHydrogenIds(molecule, bond[1]).length)
  );
}

/** Builds the scene of a projection from its spokes and the bare skeleton that they leave from. */
export function buildProjectionScene(
  molecule: Molecule,
  spokes: readonly Spoke[],
  skeleton: { bonds?: readonly BondShape[]; circles?: Scene['circles'] },
): Scene {
  const shapes = spokes.map(({ bond, from, to }) => {
    const id: AtomId = bond[1];
    const atom = {
      id,
      el: getElement(molecule, id),
      ...to,
      charge: 0,
      hCount: getHydrogenIds(molecule, id).length,
      group: condenseSubstituent(molecule, bond),
    };
    const labels = createAtomLabels(atom, [getAngle(to, from)]);
    const context = {
      start: { point: from, labelBounds: [], neighborPoints: [] },
      end: { point: to, labelBounds: labels.map(({ bounds }) => bounds), neighborPoints: [] },
    };
    return { labels, bond: createBondShape({ a: bond[0], b: id, order: 1, stereo: 'none' }, context) };
  });
  const labels = shapes.flatMap((shape) => shape.labels);
  const bonds = [...(skeleton.bonds ?? []), ...shapes.map((shape) => shape.bond)];
  const highlights = spokes
    .filter(({ isHighlighted }) => isHighlighted)
    .flatMap(({ from, to }) => [
      { from, to },
      { from, to: from },
      { from: to, to },
    ]);
  const extremePoints = [
    ...labels.flatMap(({ bounds }) => getCorners(bounds)),
    ...bonds.flatMap(({ segments }) => segments.flatMap(({ from, to }) => [from, to])),
    ...highlights.flatMap(({ to }) => getCorners(getBounds([to], HIGHLIGHT_RADIUS))),
  ];
  return {
    bonds,
    labels,
    highlights,
    circles: skeleton.circles,
    charges: [],
    radicals: [],
    marks: [],
    bounds: getBounds(extremePoints, SCENE_MARGIN),
  };
}
