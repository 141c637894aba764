import { minBy, sumBy } from '../../../utils/collections';
import { getCentroid, type Point, rotatePoint, subtractPoints } from '../../../utils/geometry';
import { getElement, getHeavyAtoms } from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { findSmallestRing, getRings } from '../../chemistry/rings';
import { mapCoordinates } from '../alignCoordinates';
import type { PositionedMolecule } from '../depiction';
import { GRID_ANGLE } from './bondAngles';

const ROTATION_COUNT = 12;
/** In bond lengths of height. An odd multiple of 30° tips zigzags and hexagons off their usual axes. */
const TURN_COST = 1.05;
const MAX_HORIZONTAL_RISE = 0.1;
const SIDE_WEIGHT = 0.05;
const CARBONYL_WEIGHT = 10;

function orientPoint({ x, y }: Point, { xScale, index }: { xScale: number; index: number }): Point {
  return rotatePoint({ x: xScale * x, y }, index * GRID_ANGLE);
}

/**
 * Turns a layout the way a textbook prints it: low and wide, with an alkyne horizontal, C=O pointing up and functional
 * groups toward the upper right.
 */
export function orientLayout({ molecule, coordinates }: PositionedMolecule): Coordinates {
  const atoms = getHeavyAtoms(molecule);
  const center = getCentroid(Array.from(coordinates.values()));
  const getOffset = (atomId: number): Point => subtractPoints(coordinates.get(atomId) as Point, center);
  const offsets = atoms.map(({ id }) => getOffset(id));
  const hasRing = getRings(molecule).length > 0;
  const functionalAtoms = atoms.filter(({ id, element, bonds }) =>
    hasRing ? !findSmallestRing(molecule, [id]) : element !== 'C' || bonds.length < 4,
  );
  const oxoAtoms = atoms.filter(({ element, bonds }) => element === 'O' && bonds[0]?.order === 2);
  const functionalOffsets = functionalAtoms.map(({ id }) => getOffset(id));
  const oxoVectors = oxoAtoms.map(({ id, bonds }) => subtractPoints(getOffset(id), getOffset(bonds[0].neighborId)));

  const alkyneVectors = atoms.flatMap(({ id, element, bonds }) =>
    bonds
      .filter(({ neighborId, order }) => order === 3 && element === 'C' && getElement(molecule, neighborId) === 'C')
      .map(({ neighborId }) => subtractPoints(getOffset(neighborId), getOffset(id))),
  );

  const orientations = [1, -1].flatMap((xScale) =>
    Array.from({ length: ROTATION_COUNT }, (_, index) => ({ xScale, index })),
  );
  const bestOrientation = minBy(orientations, (orientation) => {
    const transform = (point: Point): Point => orientPoint(point, orientation);
    const heights = offsets.map((offset) => transform(offset).y);
    const sideCost =
      sumBy(functionalOffsets.map(transform), ({ x, y }) => y / 2 - x) / Math.max(1, functionalOffsets.length) +
      CARBONYL_WEIGHT * sumBy(oxoVectors, (vector) => transform(vector).y);
    const isTurned =
      alkyneVectors.length > 0
        ? Math.abs(transform(alkyneVectors[0]).y) > MAX_HORIZONTAL_RISE
        : orientation.index % 2 !== 0;
    return Math.max(...heights) - Math.min(...heights) + TURN_COST * Number(isTurned) + SIDE_WEIGHT * sideCost;
  });
  return mapCoordinates(coordinates, (point) => orientPoint(subtractPoints(point, center), bestOrientation));
}
