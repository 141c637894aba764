import type { DrawingBond } from '../../../database/schemas';
import { minBy } from '../../../utils/collections';
import { getAngle, getCrossProduct, movePoint } from '../../../utils/geometry';
import {
  type AtomId,
  getAtom,
  getElement,
  getHydrogenIds,
  getSubstituentIds,
  hasAtom,
  type Molecule,
} from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { findSmallestRing } from '../../chemistry/rings';
import { isClockwise } from '../../chemistry/stereo';
import { mapCoordinates } from '../../depiction/alignCoordinates';
import type { Depiction, PositionedMolecule } from '../../depiction/depiction';
import { readWedge, type Wedge } from '../../depiction/wedges';
import { flipBranch, getBranchSize, getPoint, reflectPoint } from './conformation';
import { HYDROGEN_BOND_LENGTH } from './hydrogens';
import type { BacksideAttack, StepChanges } from './stepChanges';

// At an open-chain secondary carbon, inversion is drawn as the textbook umbrella: the nucleophile, the carbon and the
// leaving group lie in the page on one line, and the other three bonds fold over.

/** The angle between the hydrogen and the substituent that shares its side of the umbrella. */
const HYDROGEN_OFFSET_ANGLE = (52 * Math.PI) / 180;

interface Umbrella extends BacksideAttack {
  hydrogenId: AtomId;
  /** The smaller substituent, which leaves the page together with the hydrogen. */
  smallId: AtomId;
  largeId: AtomId;
}

function getReactant({ reactants }: StepChanges, atomId: AtomId): Molecule {
  return reactants.find((reactant) => hasAtom(reactant, atomId)) as Molecule;
}

function getHeavySubstituentIds(molecule: Molecule, { centerId, leavingId }: BacksideAttack): AtomId[] {
  return getSubstituentIds(molecule, centerId, leavingId).filter((atomId) => getElement(molecule, atomId) !== 'H');
}

/** Returns the attack if it joins two molecules at an open-chain carbon. */
export function findOpenChainAttack(changes: StepChanges): BacksideAttack | undefined {
  const attack = changes.backsideAttack;
  if (!attack) return undefined;
  const molecule = getReactant(changes, attack.centerId);
  return hasAtom(molecule, attack.nucleophileId) || findSmallestRing(molecule, [attack.centerId]) ? undefined : attack;
}

function findUmbrella(changes: StepChanges): Umbrella | undefined {
  const attack = findOpenChainAttack(changes);
  if (!attack) return undefined;
  const molecule = getReactant(changes, attack.centerId);
  const substituentIds = getHeavySubstituentIds(molecule, attack);
  if (substituentIds.length !== 2) return undefined;
  const smallId = minBy(substituentIds, (atomId) => getBranchSize(molecule, [attack.centerId, atomId]));
  const largeId = substituentIds[smallId === substituentIds[0] ? 1 : 0];
  return { ...attack, smallId, largeId, hydrogenId: getHydrogenIds(molecule, attack.centerId)[0] };
}

/** Draws the hydrogen of an inverting stereocenter, beside the smaller substituent and out of the nucleophile's way. */
export function positionUmbrellaHydrogen(positioned: PositionedMolecule, changes: StepChanges): PositionedMolecule {
  const { molecule, coordinates } = positioned;
  const umbrella = findUmbrella(changes);
  if (!umbrella || !molecule.atomsById[umbrella.centerId]?.configuration) return positioned;
  const [center, small, large] = [umbrella.centerId, umbrella.smallId, umbrella.largeId].map((atomId) =>
    getPoint(coordinates, atomId),
  );
  const angle = getAngle(center, small) - Math.sign(getCrossProduct(center, small, large)) * HYDROGEN_OFFSET_ANGLE;
  const hydrogen = movePoint(center, angle, HYDROGEN_BOND_LENGTH);
  return { molecule, coordinates: new Map(coordinates).set(umbrella.hydrogenId, hydrogen) };
}

/** Folds the umbrella over. The carbon passes between its two substituents, which stay where they are. */
export function invertUmbrella(coordinates: Coordinates, changes: StepChanges): Coordinates {
  const umbrella = findUmbrella(changes);
  if (!umbrella || !coordinates.has(umbrella.centerId)) return coordinates;
  const [small, large] = [umbrella.smallId, umbrella.largeId].map((atomId) => getPoint(coordinates, atomId));
  return mapCoordinates(coordinates, (point) => reflectPoint(point, small, large));
}

/** At a primary carbon, puts the new bond on the side that the nucleophile comes from. */
export function turnNucleophileToBack(
  product: PositionedMolecule,
  reactantCoordinates: Coordinates,
  changes: StepChanges,
): PositionedMolecule {
  const attack = findOpenChainAttack(changes);
  if (!attack || !reactantCoordinates.has(attack.centerId)) return product;
  const { centerId, leavingId, nucleophileId } = attack;
  const substituentIds = getHeavySubstituentIds(getReactant(changes, centerId), attack);
  if (substituentIds.length !== 1 || !product.coordinates.has(nucleophileId)) return product;
  const getSide = (coordinates: Coordinates, atomId: AtomId): number =>
    Math.sign(
      getCrossProduct(
        getPoint(coordinates, substituentIds[0]),
        getPoint(coordinates, centerId),
        getPoint(coordinates, atomId),
      ),
    );
  return getSide(product.coordinates, nucleophileId) === getSide(reactantCoordinates, leavingId)
    ? flipBranch(product, [substituentIds[0], centerId])
    : product;
}

/** Moves the wedge and the dash of an inverting stereocenter to the smaller substituent and the hydrogen. */
export function redrawBacksideWedges(
  depiction: Depiction,
  positioned: PositionedMolecule,
  changes: StepChanges,
): Depiction {
  const umbrella = findUmbrella(changes);
  if (!umbrella || !positioned.coordinates.has(umbrella.hydrogenId)) return depiction;
  const { centerId, smallId, hydrogenId } = umbrella;
  const isSharedWedge = ({ a, b, stereo }: DrawingBond): boolean =>
    a === smallId && b === centerId && stereo !== 'none';
  if (!getAtom(positioned.molecule, centerId).configuration || depiction.bonds.some(isSharedWedge)) return depiction;
  const isSmallInFront = isClockwise(
    positioned.molecule,
    centerId,
    readWedge(positioned, { a: centerId, b: smallId, stereo: 'wedge' }),
  );
  const wedges: Wedge[] = [
    { a: centerId, b: smallId, stereo: isSmallInFront ? 'wedge' : 'dash' },
    { a: centerId, b: hydrogenId, stereo: isSmallInFront ? 'dash' : 'wedge' },
  ];
  const bonds = depiction.bonds.map((bond): DrawingBond => {
    const wedge = wedges.find(({ a, b }) => [a, b].every((atomId) => atomId === bond.a || atomId === bond.b));
    return { ...bond, ...(bond.a === centerId && { stereo: 'none' }), ...wedge };
  });
  return { ...depiction, bonds };
}
