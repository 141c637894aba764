import { applyChange, enumerateNewStereoisomers, type MoleculeChange } from './bondChanges';
import {
  appendMolecule,
  type Atom,
  type AtomId,
  createMolecule,
  getBondOrder,
  getElement,
  getHydrogenIds,
  hasAtom,
  joinFragments,
  type Molecule,
  splitFragments,
} from './molecule';
import { parseBundledSmiles } from './openChemLib';

export interface Rewrite {
  /** The new order of each bond; 0 breaks it. */
  bonds?: readonly (readonly [firstId: AtomId, secondId: AtomId, order: number])[];
  /** Attaches the first atom of each SMILES, by a single bond unless an order is given. */
  substituents?: readonly (readonly [atomId: AtomId, smiles: string, order?: number])[];
  /** The fragments that hold these atoms after the rewrite are dropped. */
  discardedAtomIds?: readonly AtomId[];
}

/** Adds the hydrogens and bond changes that return each changed heavy atom to its former valence. */
function balanceHydrogens(
  molecule: Molecule,
  bondChanges: MoleculeChange['bondChanges'],
): [Molecule, MoleculeChange['bondChanges']] {
  const deltasByAtomId = new Map<AtomId, number>();
  bondChanges.forEach(({ atomIds, delta }) =>
    atomIds.forEach((id) => deltasByAtomId.set(id, (deltasByAtomId.get(id) ?? 0) + delta)),
  );
  const addedHydrogens: Atom[] = [];
  const balancedChanges = [...bondChanges];
  deltasByAtomId.forEach((delta, atomId) => {
    if (getElement(molecule, atomId) === 'H') return;
    const removableIds = getHydrogenIds(molecule, atomId).filter((hydrogenId) => !deltasByAtomId.has(hydrogenId));
    if (delta > removableIds.length)
      throw new RangeError(`atom ${atomId} must lose ${delta} hydrogens and has ${removableIds.length}`);
    removableIds
      .slice(0, Math.max(0, delta))
      .forEach((hydrogenId) => balancedChanges.push({ atomIds: [atomId, hydrogenId], delta: -1 }));
    for (let count = 0; count < -delta; count++) {
      const id = molecule.nextAtomId + addedHydrogens.length;
      addedHydrogens.push({ id, element: 'H', charge: 0, bonds: [] });
      balancedChanges.push({ atomIds: [atomId, id], delta: 1 });
    }
  });
  return [createMolecule(molecule.atoms.concat(addedHydrogens), molecule.nextAtomId), balancedChanges];
}

/**
 * Edits the skeleton without a mechanism, as a student does on paper: hydrogens are added or removed to keep each
 * valence. A replaced substituent keeps the configuration. Returns every stereoisomer of the new centers and C=C bonds.
 */
export function rewriteMolecule(
  molecule: Molecule,
  { bonds = [], substituents = [], discardedAtomIds = [] }: Rewrite,
): Molecule[] {
  let combined = molecule;
  const bondChanges = bonds.map(([firstId, secondId, order]) => ({
    atomIds: [firstId, secondId] as const,
    delta: order - getBondOrder(molecule, firstId, secondId),
  }));
  substituents.forEach(([atomId, smiles, order = 1]) => {
    bondChanges.push({ atomIds: [atomId, combined.nextAtomId], delta: order });
    combined = appendMolecule(combined, parseBundledSmiles(smiles));
  });
  const [before, balancedChanges] = balanceHydrogens(combined, bondChanges);
  const after = applyChange(before, { bondChanges: balancedChanges, chargeChanges: [] });
  const isKept = (fragment: Molecule): boolean =>
    fragment.atoms.some((atom) => atom.element !== 'H') &&
    !discardedAtomIds.some((atomId) => hasAtom(fragment, atomId));
  return enumerateNewStereoisomers(before, after).map((isomer) => joinFragments(splitFragments(isomer).filter(isKept)));
}
