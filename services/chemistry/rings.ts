import { sortBy, uniqueBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { type AtomId, findPiPartnerId, getAtom, type Molecule } from './molecule';

/** Atom ids in bonding order. */
export type Ring = readonly AtomId[];

/** Returns the shortest path from `startId` to `endId` over the bonds that `isBondAllowed` accepts. */
export function findShortestPath(
  molecule: Molecule,
  [startId, endId]: readonly [AtomId, AtomId],
  isBondAllowed: (fromId: AtomId, toId: AtomId) => boolean = () => true,
): AtomId[] | undefined {
  const previousIds = new Array<number>(molecule.nextAtomId).fill(-1);
  const queue = [startId];
  previousIds[startId] = startId;
  for (let index = 0; index < queue.length && previousIds[endId] < 0; index++) {
    const atomId = queue[index];
    getAtom(molecule, atomId).bonds.forEach(({ neighborId }) => {
      if (previousIds[neighborId] >= 0 || !isBondAllowed(atomId, neighborId)) return;
      previousIds[neighborId] = atomId;
      queue.push(neighborId);
    });
  }
  if (previousIds[endId] < 0) return undefined;
  const path = [endId];
  while (path[0] !== startId) path.unshift(previousIds[path[0]]);
  return path;
}

/** Removes terminal atoms until none remains. A degree below 2 marks an atom that is in no ring. */
function getCoreDegrees(molecule: Molecule): number[] {
  const degrees = new Array<number>(molecule.nextAtomId).fill(0);
  molecule.atoms.forEach((atom) => (degrees[atom.id] = atom.bonds.length));
  const terminalAtoms = molecule.atoms.filter((atom) => atom.bonds.length === 1);
  for (let index = 0; index < terminalAtoms.length; index++) {
    terminalAtoms[index].bonds.forEach(({ neighborId }) => {
      if (--degrees[neighborId] === 1) terminalAtoms.push(getAtom(molecule, neighborId));
    });
  }
  return degrees;
}

/** Returns the smallest ring through each ring bond, smallest first. */
export const getRings = memoizeByIdentity((molecule: Molecule): Ring[] => {
  const degrees = getCoreDegrees(molecule);
  const rings: Ring[] = [];
  molecule.atoms.forEach(({ id, bonds }) => {
    if (degrees[id] < 2) return;
    bonds.forEach(({ neighborId }) => {
      if (neighborId < id || degrees[neighborId] < 2) return;
      const ring = findShortestPath(
        molecule,
        [id, neighborId],
        (fromId, toId) => degrees[toId] >= 2 && !(fromId === id && toId === neighborId),
      );
      if (ring) rings.push(ring);
    });
  });
  const uniqueRings = uniqueBy(rings, (ring) => [...ring].sort((first, second) => first - second).join());
  return sortBy(uniqueRings, (ring) => ring.length);
});

/** Returns the smallest ring that holds all of `atomIds`. */
export function findSmallestRing(molecule: Molecule, atomIds: readonly AtomId[]): Ring | undefined {
  return getRings(molecule).find((ring) => atomIds.every((atomId) => ring.includes(atomId)));
}

/** True in a ring that shares three or more atoms with another ring, as in norbornane. */
export function isInBridgedRing(molecule: Molecule, atomId: AtomId): boolean {
  const rings = getRings(molecule);
  return rings.some(
    (ring) =>
      ring.includes(atomId) &&
      rings.some((other) => other !== ring && other.filter((id) => ring.includes(id)).length > 2),
  );
}

export function isBridgehead(molecule: Molecule, atomId: AtomId): boolean {
  const ringNeighbors = getAtom(molecule, atomId).bonds.filter(({ neighborId }) =>
    isInBridgedRing(molecule, neighborId),
  );
  return ringNeighbors.length >= 3 && isInBridgedRing(molecule, atomId);
}

function hasAromaticSextet(molecule: Molecule, ring: Ring, aromaticAtomIds: readonly AtomId[]): boolean {
  const donorIds = ring.filter((atomId) => {
    const partnerId = findPiPartnerId(molecule, atomId);
    return partnerId === undefined || !(ring.includes(partnerId) || aromaticAtomIds.includes(partnerId));
  });
  if (ring.length === 6) return donorIds.length === 0;
  if (ring.length !== 5 || donorIds.length !== 1) return false;
  const donor = getAtom(molecule, donorIds[0]);
  return ['N', 'O', 'S'].includes(donor.element) && donor.bonds.every((bond) => bond.order === 1);
}

/** Benzene-type and pyrrole-type rings, in any Kekulé form. */
export const getAromaticRings = memoizeByIdentity((molecule: Molecule): Ring[] => {
  let aromaticRings: Ring[] = [];
  for (;;) {
    const aromaticAtomIds = aromaticRings.flat();
    const nextRings = getRings(molecule).filter((ring) => hasAromaticSextet(molecule, ring, aromaticAtomIds));
    if (nextRings.length === aromaticRings.length) return aromaticRings;
    aromaticRings = nextRings;
  }
});

export function isAromatic(molecule: Molecule, atomId: AtomId): boolean {
  return getAromaticRings(molecule).some((ring) => ring.includes(atomId));
}
