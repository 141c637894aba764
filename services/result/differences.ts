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

const AROMATIC_BOND_ORDER = 1.5;

interface ComparableBond {
  neighborId: AtomId;
  /** The neighbor's id, or only its element if a reagent brought it, because those ids differ between pathways. */
  neighborKey: AtomId | string;
  order: number;
}

function getComparableBonds(molecule: Molecule, atomId: AtomId, reactant: Molecule): ComparableBond[] {
  return getAtom(molecule, atomId)
    .bonds.filter(({ neighborId }) => getElement(molecule, neighborId) !== 'H')
    .map(({ neighborId, order }) => ({
      neighborId,
      neighborKey: hasAtom(reactant, neighborId) ? neighborId : getElement(molecule, neighborId),
      order: isAromatic(molecule, atomId) && isAromatic(molecule, neighborId) ? AROMATIC_BOND_ORDER : order,
    }));
}

/**
 * Returns the atoms of the bonds that `molecule` has gained over `others`. Without any, it returns those of the bonds
 * whose order has dropped, and without those the atoms that have lost a neighbor or changed their charge.
 */
function findChangedBondAtomIds(molecule: Molecule, others: readonly Molecule[], reactant: Molecule): AtomId[] {
  const gainedIds: AtomId[] = [];
  const loweredIds: AtomId[] = [];
  const otherChangedIds: AtomId[] = [];
  getHeavyAtoms(molecule).forEach(({ id, charge }) => {
    const other = others.find((candidate) => hasAtom(candidate, id));
    if (!other || !hasAtom(reactant, id)) return;
    const bonds = getComparableBonds(molecule, id, reactant);
    const otherBonds = getComparableBonds(other, id, reactant);
    bonds.forEach(({ neighborId, neighborKey, order }) => {
      const otherOrders = otherBonds.filter((bond) => bond.neighborKey === neighborKey).map((bond) => bond.order);
      if (!otherOrders.includes(order))
        (order > Math.max(0, ...otherOrders) ? gainedIds : loweredIds).push(id, neighborId);
    });
    if (otherBonds.length !== bonds.length || getAtom(other, id).charge !== charge) otherChangedIds.push(id);
  });
  return [gainedIds, loweredIds].find((atomIds) => atomIds.length > 0) ?? otherChangedIds;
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
