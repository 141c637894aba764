import { minBy, sumBy } from '../../../utils/collections';
import { getCentroid, type Point, rotatePoint, subtractPoints } from '../../../utils/geometry';
import { getHeavyAtoms, getHeavyNeighborIds } from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { mapCoordinates } from '../alignCoordinates';
import type { PlacedMolecule } from '../depiction';
import { GRID_ANGLE, isLinearAtom } from './bondAngles';

const ROTATION_COUNT = 12;
const HORIZONTAL_BOND_COST = 0.3;
const SIDE_PREFERENCE_WEIGHT = 0.02;

/**
 * Turns a layout the way a textbook prints it: low and wide, chains as zigzags, hexagons on a vertex, C=O pointing up,
 * and functional groups toward the upper right.
 */
export function orientLayout({ molecule, coordinates }: PlacedMolecule): Coordinates {
  const atoms = getHeavyAtoms(molecule);
  const center = getCentroid(Array.from(coordinates.values()));
  const getOffset = (atomId: number): Point => subtractPoints(coordinates.get(atomId) as Point, center);
  const offsets = atoms.map(({ id }) => getOffset(id));
  const bondVectors = atoms.flatMap(({ id }) =>
    getHeavyNeighborIds(molecule, id)
      .filter((neighborId) => id < neighborId && !isLinearAtom(molecule, id) && !isLinearAtom(molecule, neighborId))
      .map((neighborId) => subtractPoints(getOffset(neighborId), getOffset(id))),
  );
  const functionalAtoms = atoms.filter(({ element, bonds }) => element !== 'C' || bonds.length < 4);
  const oxoAtoms = atoms.filter(({ element, bonds }) => element === 'O' && bonds[0]?.order === 2);
  const functionalOffsets = functionalAtoms.map(({ id }) => getOffset(id));
  const oxoVectors = oxoAtoms.map(({ id, bonds }) => subtractPoints(getOffset(id), getOffset(bonds[0].neighborId)));

  const transforms = [1, -1].flatMap((xScale) =>
    Array.from(
      { length: ROTATION_COUNT },
      (_, index) => (point: Point) => rotatePoint({ x: xScale * point.x, y: point.y }, index * GRID_ANGLE),
    ),
  );
  const bestTransform = minBy(transforms, (transform) => {
    const heights = offsets.map((offset) => transform(offset).y);
    const horizontalBondCount =
      bondVectors.length > 1 ? bondVectors.filter((vector) => Math.abs(transform(vector).y) < 0.1).length : 0;
    const sidePreference =
      sumBy(functionalOffsets.map(transform), ({ x, y }) => y / 2 - x) / Math.max(1, functionalOffsets.length) +
      10 * sumBy(oxoVectors, (vector) => transform(vector).y);
    return (
      Math.max(...heights) -
      Math.min(...heights) +
      HORIZONTAL_BOND_COST * horizontalBondCount +
      SIDE_PREFERENCE_WEIGHT * sidePreference
    );
  });
  return mapCoordinates(coordinates, (point) => bestTransform(subtractPoints(point, center)));
}
