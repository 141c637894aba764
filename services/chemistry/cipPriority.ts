import { sumBy } from '../../utils/collections';
import { type AtomId, getAtom, getElement, type Molecule } from './molecule';
import { getAtomicNumber } from './openChemLib';
import { getAromaticRings } from './rings';

/** The digraph of a cage grows exponentially with depth. Past this many nodes, the branches count as tied. */
const MAX_NODE_COUNT = 50_000;
const MAX_CHILD_COUNT = 6;
/** Scales atomic numbers so that the averages in an aromatic ring stay whole. */
const ATOMIC_NUMBER_SCALE = 6;

/** One string per sphere of a branch. Comparing the joined strings compares the branches by CIP rule 1a. */
type Spheres = string[];

function encodeAtomicNumber(atomicNumber: number): string {
  return String.fromCharCode(Math.round(ATOMIC_NUMBER_SCALE * atomicNumber));
}

/** In a six-membered aromatic ring, the duplicate atom is the average over the Kekulé forms. */
function getDuplicateAtomicNumber(molecule: Molecule, atomId: AtomId, partnerId: AtomId): number {
  const ringAtomIds = getAromaticRings(molecule)
    .filter((ring) => ring.length === 6 && ring.includes(atomId))
    .flat();
  const ringNeighborIds = getAtom(molecule, atomId)
    .bonds.map((bond) => bond.neighborId)
    .filter((id) => ringAtomIds.includes(id));
  const partnerIds = ringNeighborIds.length > 0 ? ringNeighborIds : [partnerId];
  return sumBy(partnerIds, (id) => getAtomicNumber(getElement(molecule, id))) / partnerIds.length;
}

function sortDescending(branches: readonly Spheres[]): Spheres[] {
  return branches
    .map((spheres) => ({ spheres, key: spheres.join('') }))
    .sort((first, second) => Number(first.key < second.key) - Number(first.key > second.key))
    .map(({ spheres }) => spheres);
}

/**
 * Returns `substituentIds` of `centerId` from highest to lowest priority under CIP rule 1a: atomic number, sphere by
 * sphere, with duplicate atoms for multiple bonds and ring closures. Undefined when that rule leaves two of them tied.
 */
export function rankSubstituents(
  molecule: Molecule,
  centerId: AtomId,
  substituentIds: readonly AtomId[],
): AtomId[] | undefined {
  const path = [centerId];
  let nodeCount = 0;

  function describeLeaf(atomicNumber: number, depth: number): Spheres {
    return depth === 0
      ? [encodeAtomicNumber(atomicNumber)]
      : [encodeAtomicNumber(atomicNumber), '\0'.repeat(MAX_CHILD_COUNT)];
  }

  function describeBranch(atomId: AtomId, depth: number): Spheres {
    const { element, bonds } = getAtom(molecule, atomId);
    nodeCount++;
    if (depth === 0 || element === 'H' || path.includes(atomId)) return describeLeaf(getAtomicNumber(element), depth);
    const parentId = path[path.length - 1];
    const children: Spheres[] = [];
    path.push(atomId);
    bonds.forEach(({ neighborId, order }) => {
      if (neighborId !== parentId) children.push(describeBranch(neighborId, depth - 1));
      for (let count = 1; count < order; count++)
        children.push(describeLeaf(getDuplicateAtomicNumber(molecule, atomId, neighborId), depth - 1));
    });
    path.pop();
    const spheres = [encodeAtomicNumber(getAtomicNumber(element)), ''];
    sortDescending(children).forEach((child) =>
      child.forEach((sphere, index) => (spheres[index + 1] = (spheres[index + 1] ?? '') + sphere)),
    );
    spheres[1] = spheres[1].padEnd(MAX_CHILD_COUNT, '\0');
    return spheres;
  }

  for (let depth = 1; nodeCount < MAX_NODE_COUNT; depth++) {
    const branches = substituentIds.map((atomId) => describeBranch(atomId, depth));
    if (new Set(branches.map((spheres) => spheres.join(''))).size === branches.length) {
      return sortDescending(branches).map((spheres) => substituentIds[branches.indexOf(spheres)]);
    }
    if (branches.every((spheres) => spheres.length <= depth)) break;
  }
  return undefined;
}
