import { getDistance, type Point } from '../../../utils/geometry';
import { type AtomPair, getBondOrder } from '../../chemistry/molecule';
import { areCis, getConfiguredDoubleBonds } from '../../chemistry/stereo';
import type { PositionedMolecule } from '../depiction';
import { readDrawnGeometry } from '../readDrawing';
import { getInnerBridges } from './bridges';

export const MIN_ATOM_DISTANCE = 0.75;

/** Whether the coordinates show each double bond with the geometry that the molecule stores. */
export function showsStoredGeometry(positioned: PositionedMolecule): boolean {
  return getConfiguredDoubleBonds(positioned.molecule).every((doubleBond) => {
    const drawn = readDrawnGeometry(positioned, doubleBond);
    return drawn !== undefined && areCis(positioned.molecule, drawn.torsion) === (drawn.geometry === 'cis');
  });
}

/** Returns the pairs of unbonded atoms that are too close to read. An inner bridge is close to its ring by design. */
export function findOverlaps({ molecule, coordinates }: PositionedMolecule): AtomPair[] {
  const bridgeIds = getInnerBridges(molecule).flatMap(({ atomIds }) => atomIds);
  const atomIds = Array.from(coordinates.keys()).filter((atomId) => !bridgeIds.includes(atomId));
  const points = atomIds.map((atomId) => coordinates.get(atomId) as Point);
  const overlaps: AtomPair[] = [];
  for (let first = 0; first < points.length; first++) {
    for (let second = first + 1; second < points.length; second++) {
      const isClose = getDistance(points[first], points[second]) < MIN_ATOM_DISTANCE;
      if (isClose && getBondOrder(molecule, atomIds[first], atomIds[second]) === 0)
        overlaps.push([atomIds[first], atomIds[second]]);
    }
  }
  return overlaps;
}
