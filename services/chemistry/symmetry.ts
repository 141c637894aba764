import { memoizeByIdentity } from '../../utils/memoize';
import { type Atom, type AtomId, getElement, getHeavyAtoms, type Molecule } from './molecule';
import { findSmallestRing } from './rings';

/** Returns 31 bits, which JavaScript engines store as a small integer. */
function mixHash(value: number): number {
  const mixed = Math.imul(value ^ (value >>> 16), 0x45d9f3b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x2c1b3c6d) ^ (mixed >>> 13)) >> 1;
}

/** Ring membership is included because refinement alone cannot tell decalin from bicyclopentyl. */
function getInitialHash(molecule: Molecule, { id, element, charge, bonds }: Atom): number {
  const hydrogenCount = bonds.filter((bond) => getElement(molecule, bond.neighborId) === 'H').length;
  const elementCode = element.charCodeAt(0) * 128 + (element.charCodeAt(1) || 0);
  const ringSize = findSmallestRing(molecule, [id])?.length ?? 0;
  return mixHash((((elementCode * 8 + bonds.length) * 8 + hydrogenCount) * 8 + charge) * 64 + ringSize);
}

/**
 * Returns a hash per atom id that is equal for constitutionally equivalent atoms, within one molecule and between
 * isomorphic molecules. Hydrogen counts stand in for bond orders, so both Kekulé forms give the same classes.
 */
export const getSymmetryClasses = memoizeByIdentity((molecule: Molecule): readonly number[] => {
  const heavyAtoms = getHeavyAtoms(molecule);
  let hashes = new Array<number>(molecule.nextAtomId).fill(0);
  heavyAtoms.forEach((atom) => (hashes[atom.id] = getInitialHash(molecule, atom)));
  let classCount = 0;
  for (;;) {
    const previousHashes = hashes;
    const nextHashes = new Array<number>(molecule.nextAtomId).fill(0);
    const distinctHashes = new Set<number>();
    heavyAtoms.forEach(({ id, bonds }) => {
      let hash = Math.imul(previousHashes[id], 31);
      for (let index = 0; index < bonds.length; index++) hash += previousHashes[bonds[index].neighborId];
      nextHashes[id] = mixHash(hash | 0);
      distinctHashes.add(nextHashes[id]);
    });
    hashes = nextHashes;
    if (distinctHashes.size <= classCount) break;
    classCount = distinctHashes.size;
  }
  molecule.atoms.forEach(({ id, element, bonds }) => {
    if (element === 'H' && bonds.length > 0) hashes[id] = mixHash(hashes[bonds[0].neighborId] + 1);
  });
  return hashes;
});

/** Compares constitution only: enantiotopic and diastereotopic atoms count as equivalent. */
export function areEquivalentAtoms(molecule: Molecule, firstId: AtomId, secondId: AtomId): boolean {
  const classes = getSymmetryClasses(molecule);
  return classes[firstId] === classes[secondId];
}

/** Returns a string that is equal for constitutionally equivalent lists of atoms. */
export function getSymmetryKey(molecule: Molecule, atomIds: readonly AtomId[]): string {
  const classes = getSymmetryClasses(molecule);
  return atomIds.map((atomId) => classes[atomId]).join();
}

/** Equal for molecules of the same constitution, and independent of atom order. */
export const getConstitutionHash = memoizeByIdentity((molecule: Molecule): number => {
  const classes = getSymmetryClasses(molecule);
  return molecule.atoms.reduce((hash, atom) => (hash + classes[atom.id]) | 0, 0);
});
