import { getAngleDifference, getAngularGaps, getFreeAngle } from '../../../utils/geometry';
import { type AtomId, getAtom, type Molecule } from '../../chemistry/molecule';

const DEGREE = Math.PI / 180;
/** The angles from the first bond to the others, in degrees, by the number of others. Each also applies mirrored. */
const CHAIN_PATTERNS = [
  [[]],
  [[120]],
  [[120, 240]],
  [
    [120, 210, 270],
    [60, 150, 270],
  ],
];
const FAN_SPACING = 60 * DEGREE;
export const GRID_ANGLE = 30 * DEGREE;

export function isLinearAtom(molecule: Molecule, atomId: AtomId): boolean {
  const { element, bonds } = getAtom(molecule, atomId);
  // The sulfur of SO₂ has a lone pair, so it is bent.
  return element !== 'S' && bonds.length === 2 && bonds[0].order + bonds[1].order === 4;
}

/** Returns the sets of directions in which a textbook would add `addedCount` bonds beside the existing ones. */
export function getIdealAngleSets(
  existingAngles: readonly number[],
  addedCount: number,
  isLinear: boolean,
): number[][] {
  if (existingAngles.length === 1 && isLinear) return [[existingAngles[0] + Math.PI]];
  if (existingAngles.length === 1 && addedCount < CHAIN_PATTERNS.length) {
    return CHAIN_PATTERNS[addedCount].flatMap((pattern) =>
      [1, -1].map((side) => pattern.map((angle) => existingAngles[0] + side * angle * DEGREE)),
    );
  }
  const [widestGap, ...otherGaps] = getAngularGaps(existingAngles);
  const gaps = [widestGap, ...otherGaps.filter(({ width }) => existingAngles.length > 2 && width > 100 * DEGREE)];
  return gaps.map(({ startAngle, width }) => {
    const spacing = Math.min(FAN_SPACING, width / (addedCount + 1));
    return Array.from(
      { length: addedCount },
      (_, index) => startAngle + width / 2 + (index - (addedCount - 1) / 2) * spacing,
    );
  });
}

/** Whether the bonds of one atom look right as they are. */
export function areAnglesAcceptable(
  ringAngles: readonly number[],
  chainAngles: readonly number[],
  isLinear: boolean,
): boolean {
  const angles = [...ringAngles, ...chainAngles];
  if (angles.length < 2 || chainAngles.length === 0) return true;
  const smallestGap = getAngularGaps(angles)[angles.length - 1].width;
  if (angles.length === 2)
    return isLinear ? smallestGap > 175 * DEGREE : smallestGap > 95 * DEGREE && smallestGap < 160 * DEGREE;
  if (angles.length > 3) return smallestGap > 45 * DEGREE;
  if (ringAngles.length === 2) return getAngleDifference(chainAngles[0], getFreeAngle(ringAngles)) < 20 * DEGREE;
  return smallestGap > 100 * DEGREE;
}
