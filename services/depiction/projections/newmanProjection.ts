import { FULL_TURN, movePoint } from '../../../utils/geometry';
import { type AtomId, getSubstituentIds, type Molecule } from '../../chemistry/molecule';
import { isClockwise, type Torsion } from '../../chemistry/stereo';
import type { Picture } from '../picture';
import { buildProjectionScene, getSubstituentLabel, type Spoke } from './projectionScene';

const CENTER = { x: 0, y: 0 };
const CIRCLE_RADIUS = 0.62;
const SPOKE_LENGTH = 1.35;

/** Returns the substituents of `carbonId` clockwise as seen from `partnerId`, starting at `firstId`. */
function orderSubstituents(molecule: Molecule, [firstId, carbonId, partnerId]: readonly AtomId[]): AtomId[] {
  const otherIds = getSubstituentIds(molecule, carbonId, partnerId).filter((atomId) => atomId !== firstId);
  return [
    firstId,
    ...(isClockwise(molecule, carbonId, [partnerId, firstId, ...otherIds]) === false ? otherIds.reverse() : otherIds),
  ];
}

/** Draws the staggered conformation with the first atom of `torsion` at the top in front, and the last at the bottom behind. */
export function buildNewmanPicture(molecule: Molecule, [topId, frontId, backId, bottomId]: Torsion): Picture {
  // The viewer faces the back carbon as the front carbon does, and sees the front carbon from the opposite side.
  const frontSpokes = orderSubstituents(molecule, [topId, frontId, backId]).map((atomId, index): Spoke => {
    const angle = -Math.PI / 2 - (index * FULL_TURN) / 3;
    return {
      bond: [frontId, atomId],
      from: CENTER,
      to: movePoint(CENTER, angle, SPOKE_LENGTH),
      isHighlighted: index === 0,
    };
  });
  const backSpokes = orderSubstituents(molecule, [bottomId, backId, frontId]).map((atomId, index): Spoke => {
    const angle = Math.PI / 2 + (index * FULL_TURN) / 3;
    return {
      bond: [backId, atomId],
      from: movePoint(CENTER, angle, CIRCLE_RADIUS),
      to: movePoint(CENTER, angle, SPOKE_LENGTH),
      isHighlighted: index === 0,
    };
  });
  const listLabels = (spokes: readonly Spoke[]): string =>
    spokes.map(({ bond }) => getSubstituentLabel(molecule, bond)).join(', ');
  return {
    scene: buildProjectionScene(molecule, [...frontSpokes, ...backSpokes], {
      circles: [{ center: CENTER, radius: CIRCLE_RADIUS }],
    }),
    description: `Newman projection. Front carbon: ${listLabels(frontSpokes)}. Back carbon: ${listLabels(backSpokes)}. The first of each are anti.`,
  };
}
