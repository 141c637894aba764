import {
  getAtom,
  getElement,
  getHeavyAtoms,
  getHeavyNeighborIds,
  hasAtom,
  type AtomId,
  type Molecule,
} from '../chemistry/molecule';
import { hasSameConstitution } from '../chemistry/isomorphism';
import { isAromatic } from '../chemistry/rings';
import { areCis, findGeometryFixingRing, getConfiguredDoubleBonds } from '../chemistry/stereo';

/** Describes the bonds of an atom to other heavy atoms. Atoms that a reagent brought are identified by element only. */
function getBondKeys(molecule: Molecule, atomId: AtomId, reactant: Molecule): Map<AtomId, string> {
  const keys = getAtom(molecule, atomId)
    .bonds.filter(({ neighborId }) => getElement(molecule, neighborId) !== 'H')
    .map(({ neighborId, order }): [AtomId, string] => {
      const isAromaticBond = isAromatic(molecule, atomId) && isAromatic(molecule, neighborId);
      return [
        neighborId,
        `${hasAtom(reactant, neighborId) ? neighborId : getElement(molecule, neighborId)}:${isAromaticBond ? 'aromatic' : order}`,
      ];
    });
  return new Map(keys);
}

/** Returns both atoms of each bond of `molecule` that `others` lack, or failing that the atoms that have lost a bond. */
function findChangedBondAtomIds(molecule: Molecule, others: readonly Molecule[], reactant: Molecule): AtomId[] {
  const gainedIds: AtomId[] = [];
  const otherChangedIds: AtomId[] = [];
  getHeavyAtoms(molecule).forEach(({ id, charge }) => {
    const other = others.find((candidate) => hasAtom(candidate, id));
    if (!other || !hasAtom(reactant, id)) return;
    const ownKeys = getBondKeys(molecule, id, reactant);
    const otherKeys = Array.from(getBondKeys(other, id, reactant).values());
    ownKeys.forEach((key, neighborId) => {
      if (!otherKeys.includes(key)) gainedIds.push(id, neighborId);
    });
    if (otherKeys.length !== ownKeys.size || getAtom(other, id).charge !== charge) otherChangedIds.push(id);
  });
  return gainedIds.length > 0 ? gainedIds : otherChangedIds;
}

/** Returns the atoms of `product` that the reaction has changed. */
export function findProductChanges(product: Molecule, reactant: Molecule): AtomId[] {
  return findChangedBondAtomIds(product, [reactant], reactant);
}

function findStereoDifferences(trapProduct: Molecule, product: Molecule, reactant: Molecule): AtomId[] {
  const invertedDoubleBondIds = getConfiguredDoubleBonds(trapProduct)
    .filter(([firstId, secondId]) => {
      const torsion = [
        getAtom(trapProduct, firstId).cisReferenceId as AtomId,
        firstId,
        secondId,
        getAtom(trapProduct, secondId).cisReferenceId as AtomId,
      ] as const;
      return (
        torsion.every((atomId) => hasAtom(product, atomId)) &&
        !findGeometryFixingRing(product, [firstId, secondId]) &&
        areCis(product, torsion) === false
      );
    })
    .flat();
  if (invertedDoubleBondIds.length > 0) return invertedDoubleBondIds;
  const changedIds = findProductChanges(trapProduct, reactant);
  const centerIds = trapProduct.atoms.filter((atom) => atom.configuration).map((atom) => atom.id);
  const changedCenterIds = centerIds.filter(
    (id) =>
      changedIds.includes(id) ||
      getHeavyNeighborIds(trapProduct, id).some((neighborId) => !hasAtom(reactant, neighborId)),
  );
  return changedCenterIds.length > 0 ? changedCenterIds : centerIds;
}

/** Returns the atoms in which a trap differs from the major product. */
export function findTrapDifferences(
  trapProduct: Molecule,
  products: readonly Molecule[],
  reactant: Molecule,
): AtomId[] {
  const stereoisomer = products.find((product) => hasSameConstitution(product, trapProduct));
  const atomIds = stereoisomer
    ? findStereoDifferences(trapProduct, stereoisomer, reactant)
    : findChangedBondAtomIds(trapProduct, products, reactant);
  return atomIds.length > 0 ? atomIds : findProductChanges(trapProduct, reactant);
}
