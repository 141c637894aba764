import { memoizeByIdentity } from '../../utils/memoize';
import { isSameMolecule } from './isomorphism';
import {
  type AtomId,
  type AtomPair,
  getAtom,
  getElement,
  getFragment,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  hasAtom,
  isSp3Carbon,
  type Molecule,
  replaceAtoms,
} from './molecule';
import { getRings } from './rings';
import {
  clearDoubleBondGeometry,
  enumerateConfigurations,
  findGeometryFixingRing,
  getConfiguredCenterIds,
  getConfiguredDoubleBonds,
  invertCenters,
  invertDoubleBond,
} from './stereo';
import { getSymmetryClasses } from './symmetry';

function areAllDistinct(molecule: Molecule, atomIds: readonly AtomId[]): boolean {
  const classes = getSymmetryClasses(molecule);
  return atomIds.every(
    (atomId, index) => atomIds.findIndex((otherId) => classes[otherId] === classes[atomId]) === index,
  );
}

/** True for a carbon with four constitutionally different substituents. */
export function isChiralityCenter(molecule: Molecule, atomId: AtomId): boolean {
  return (
    isSp3Carbon(molecule, atomId) &&
    getHydrogenIds(molecule, atomId).length < 2 &&
    areAllDistinct(molecule, getNeighborIds(molecule, atomId))
  );
}

/** True for a C=C or C=N that has E and Z forms. */
export function isStereogenicDoubleBond(molecule: Molecule, [firstId, secondId]: AtomPair): boolean {
  const ends = [getSubstituentIds(molecule, firstId, secondId), getSubstituentIds(molecule, secondId, firstId)];
  return (
    ends.some((substituentIds) => substituentIds.length === 2) &&
    ends.every((substituentIds) => substituentIds.length > 0 && areAllDistinct(molecule, substituentIds)) &&
    !findGeometryFixingRing(molecule, [firstId, secondId])
  );
}

export function getCarbonDoubleBonds(molecule: Molecule): AtomPair[] {
  // A carbon with four neighbors has no double bond, which excludes most atoms at once.
  const unsaturatedCarbons = molecule.atoms.filter(({ element, bonds }) => element === 'C' && bonds.length < 4);
  return unsaturatedCarbons.flatMap(({ id, bonds }) =>
    bonds
      .filter(({ neighborId, order }) => order === 2 && id < neighborId && getElement(molecule, neighborId) === 'C')
      .map(({ neighborId }): AtomPair => [id, neighborId]),
  );
}

function isRedundant(molecule: Molecule, inverted: Molecule, atomId: AtomId): boolean {
  return isSameMolecule(getFragment(molecule, atomId), getFragment(inverted, atomId));
}

/** Removes each configuration and double bond geometry whose inversion gives the same molecule. */
export const removeRedundantStereo = memoizeByIdentity((molecule: Molecule): Molecule => {
  // The symmetry classes are constitutional, so those of `molecule` hold for every partly cleared copy.
  let result = molecule;
  getConfiguredDoubleBonds(molecule).forEach((doubleBond) => {
    if (isStereogenicDoubleBond(molecule, doubleBond)) return;
    if (
      findGeometryFixingRing(molecule, doubleBond) ||
      isRedundant(result, invertDoubleBond(result, doubleBond), doubleBond[0])
    ) {
      result = clearDoubleBondGeometry(result, doubleBond);
    }
  });
  getConfiguredCenterIds(molecule).forEach((centerId) => {
    if (!isChiralityCenter(molecule, centerId) && isRedundant(result, invertCenters(result, [centerId]), centerId)) {
      result = replaceAtoms(result, [{ ...getAtom(result, centerId), configuration: undefined }]);
    }
  });
  return result;
});

function getUnspecifiedDoubleBonds(molecule: Molecule): AtomPair[] {
  return getCarbonDoubleBonds(molecule).filter(
    (doubleBond) =>
      getAtom(molecule, doubleBond[0]).cisReferenceId === undefined && isStereogenicDoubleBond(molecule, doubleBond),
  );
}

/** Returns the centers without a configuration in rings that have cis and trans forms, as a flat 1,4-dimethylcyclohexane. */
function getUnspecifiedRingCenterIds(molecule: Molecule): AtomId[] {
  return getRings(molecule).flatMap((ring) => {
    const centerIds = ring.filter((atomId) => {
      const substituentIds = getNeighborIds(molecule, atomId).filter((neighborId) => !ring.includes(neighborId));
      return (
        countRings(molecule, atomId) === 1 && isSp3Carbon(molecule, atomId) && areAllDistinct(molecule, substituentIds)
      );
    });
    const unspecifiedIds = centerIds.filter((atomId) => !getAtom(molecule, atomId).configuration);
    return centerIds.length >= 2 && centerIds.length - unspecifiedIds.length < 2 ? unspecifiedIds : [];
  });
}

function countRings(molecule: Molecule, atomId: AtomId): number {
  return getRings(molecule).filter((ring) => ring.includes(atomId)).length;
}

const getUnspecifiedCenterIds = memoizeByIdentity((molecule: Molecule): AtomId[] => {
  const chiralityCenterIds = molecule.atoms
    .filter((atom) => !atom.configuration && isChiralityCenter(molecule, atom.id))
    .map((atom) => atom.id);
  return Array.from(new Set([...chiralityCenterIds, ...getUnspecifiedRingCenterIds(molecule)]));
});

export function hasUnspecifiedStereo(molecule: Molecule): boolean {
  return getUnspecifiedCenterIds(molecule).length > 0 || getUnspecifiedDoubleBonds(molecule).length > 0;
}

/**
 * A reaction can make a stereocenter of a carbon that it never touches, as C4 of 4-methylcyclohexanone on reduction.
 * Nothing was left unspecified in `reactant`, so both configurations form. Returns the stereoisomers of `product`.
 */
export function enumerateRevealedCenters(reactant: Molecule, product: Molecule): Molecule[] {
  return getUnspecifiedCenterIds(product)
    .filter(
      (atomId) =>
        hasAtom(reactant, atomId) &&
        countRings(product, atomId) < 2 &&
        !getUnspecifiedCenterIds(reactant).includes(atomId),
    )
    .reduce((isomers, centerId) => isomers.flatMap((isomer) => enumerateConfigurations(isomer, centerId)), [product]);
}
