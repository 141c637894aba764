import type { Drawing } from '../../database/schemas';
import { getAngle, getCrossProduct, type Point } from '../../utils/geometry';
import { memoizeByIdentity } from '../../utils/memoize';
import {
  type AtomId,
  type AtomPair,
  buildMolecule,
  getAtom,
  getHydrogenIds,
  getSubstituentIds,
  isSp3Carbon,
  type Molecule,
  replaceAtoms,
} from '../chemistry/molecule';
import { findGeometryFixingRing, isEvenPermutation, setDoubleBondGeometry, type Torsion } from '../chemistry/stereo';
import { getCarbonDoubleBonds, removeRedundantStereo } from '../chemistry/stereogenicity';
import type { PositionedMolecule } from './depiction';
import { readWedge } from './wedges';

/** A substituent within about 6° of the double bond's axis is on neither side. */
const MIN_SIDE_SINE = 0.1;

export interface DrawnMolecule extends PositionedMolecule {
  /** The centers whose wedges and dashes state both configurations. They are left unspecified. */
  contradictoryAtomIds: readonly AtomId[];
}

/** Returns the geometry that the coordinates show for a C=C, or undefined where they are ambiguous. */
export function readDrawnGeometry(
  { molecule, coordinates }: PositionedMolecule,
  [firstId, secondId]: AtomPair,
): { torsion: Torsion; geometry: 'cis' | 'trans' } | undefined {
  const getPoint = (atomId: AtomId): Point => coordinates.get(atomId) as Point;
  const axisAngle = getAngle(getPoint(firstId), getPoint(secondId));
  const [first, second] = [
    [firstId, secondId],
    [secondId, firstId],
  ].map(([atomId, partnerId]) => {
    const offAxisIds = getSubstituentIds(molecule, atomId, partnerId).filter(
      (id) =>
        coordinates.has(id) && Math.abs(Math.sin(getAngle(getPoint(atomId), getPoint(id)) - axisAngle)) > MIN_SIDE_SINE,
    );
    const sides = offAxisIds.map((id) =>
      Math.sign(getCrossProduct(getPoint(firstId), getPoint(secondId), getPoint(id))),
    );
    return sides.length === 0 || sides[0] === sides[1] ? undefined : { substituentId: offAxisIds[0], side: sides[0] };
  });
  if (!first || !second) return undefined;
  return {
    torsion: [first.substituentId, firstId, secondId, second.substituentId],
    geometry: first.side === second.side ? 'cis' : 'trans',
  };
}

function readDoubleBonds(positioned: PositionedMolecule): Molecule {
  const { molecule } = positioned;
  return getCarbonDoubleBonds(molecule)
    .filter((doubleBond) =>
      doubleBond.every((id) => getAtom(molecule, id).bonds.length === 3 && getHydrogenIds(molecule, id).length < 2),
    )
    .filter((doubleBond) => !findGeometryFixingRing(molecule, doubleBond))
    .reduce((result, doubleBond) => {
      const drawn = readDrawnGeometry(positioned, doubleBond);
      return drawn ? setDoubleBondGeometry(result, drawn.torsion, drawn.geometry) : result;
    }, molecule);
}

/** Converts a drawing to a molecule with the same atom ids, reading stereochemistry from wedges and coordinates. */
export const readDrawing = memoizeByIdentity((drawing: Drawing): DrawnMolecule => {
  const atomSpecs = drawing.atoms.map(({ id, el, charge, hCount }) => ({
    id,
    element: el,
    charge,
    hydrogenCount: hCount,
  }));
  const coordinates = new Map(drawing.atoms.map(({ id, x, y }) => [id, { x, y }]));
  const flat = { molecule: buildMolecule(atomSpecs, drawing.bonds), coordinates };
  let molecule = readDoubleBonds(flat);
  const contradictoryAtomIds: AtomId[] = [];
  drawing.atoms.forEach(({ id }) => {
    const wedges = drawing.bonds.filter((bond) => bond.a === id && bond.stereo !== 'none');
    if (wedges.length === 0 || !isSp3Carbon(molecule, id) || getHydrogenIds(molecule, id).length > 1) return;
    const [configuration, ...others] = wedges.map((wedge) => readWedge(flat, wedge));
    if (others.every((other) => isEvenPermutation(configuration, other))) {
      molecule = replaceAtoms(molecule, [{ ...getAtom(molecule, id), configuration }]);
    } else {
      contradictoryAtomIds.push(id);
    }
  });
  return { molecule: removeRedundantStereo(molecule), coordinates, contradictoryAtomIds };
});
