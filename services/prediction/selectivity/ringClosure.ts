import { type AtomId, type AtomPair, getAtom, getBondOrder, type Molecule } from '../../chemistry/molecule';
import { findShortestPath, getRings } from '../../chemistry/rings';
import { areCis, SMALLEST_TRANS_RING_SIZE } from '../../chemistry/stereo';

export interface RingClosure {
  /** The atoms of the new ring, from one end of the new bond to the other. */
  atomIds: readonly AtomId[];
  /** The new ring would span an existing ring instead of sharing one bond with it. */
  isBridged: boolean;
}

function holdsEndsApart(molecule: Molecule, path: readonly AtomId[]): boolean {
  return path.slice(1, -1).some((atomId, index) => {
    if (getAtom(molecule, atomId).bonds.some(({ order }) => order === 3)) return true;
    const [previousId, , nextId, lastId] = path.slice(index);
    if (lastId === undefined || getBondOrder(molecule, atomId, nextId) !== 2) return false;
    return (
      getAtom(molecule, atomId).cisReferenceId !== undefined && !areCis(molecule, [previousId, atomId, nextId, lastId])
    );
  });
}

/** Describes the ring that a bond between two atoms would close. Undefined when the atoms cannot meet. */
export function findRingClosure(molecule: Molecule, atomPair: AtomPair): RingClosure | undefined {
  const atomIds = findShortestPath(molecule, atomPair);
  if (!atomIds || atomIds.length < 3 || holdsEndsApart(molecule, atomIds)) return undefined;
  const isBridged = getRings(molecule).some((ring) => {
    const sharedCount = atomIds.filter((atomId) => ring.includes(atomId)).length;
    const isTransannular = sharedCount === atomIds.length && ring.length >= SMALLEST_TRANS_RING_SIZE;
    return sharedCount > 2 && !isTransannular;
  });
  return { atomIds, isBridged };
}

/** A reversible reaction ends in a five- or six-membered ring, which has almost no strain. */
export function isUnstrained({ atomIds, isBridged }: RingClosure): boolean {
  return !isBridged && (atomIds.length === 5 || atomIds.length === 6);
}
