import { sumBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';

export type AtomId = number;
export type AtomPair = readonly [AtomId, AtomId];

export interface Bond {
  readonly neighborId: AtomId;
  readonly order: number;
}

export interface Atom {
  readonly id: AtomId;
  readonly element: string;
  readonly charge: number;
  readonly bonds: readonly Bond[];
  /** The four neighbors of a stereocenter. Seen from the first, the other three run clockwise (SMILES `@@`). */
  readonly configuration?: readonly AtomId[];
  /** Set on both ends of a double bond with known geometry. The two referenced substituents are cis. */
  readonly cisReferenceId?: AtomId;
}

/**
 * An immutable graph without coordinates, in one Kekulé form, with every hydrogen as an atom.
 * It may hold several fragments. An atom keeps its id from reactant to product, and no id is reused.
 */
export interface Molecule {
  readonly atoms: readonly Atom[];
  readonly atomsById: readonly (Atom | undefined)[];
  readonly nextAtomId: AtomId;
}

export function createMolecule(atoms: readonly Atom[], minimumNextAtomId = 0): Molecule {
  const nextAtomId = atoms.reduce((nextId, atom) => Math.max(nextId, atom.id + 1), minimumNextAtomId);
  const atomsById = new Array<Atom | undefined>(nextAtomId);
  atoms.forEach((atom) => (atomsById[atom.id] = atom));
  return { atoms, atomsById, nextAtomId };
}

export function hasAtom(molecule: Molecule, atomId: AtomId): boolean {
  return molecule.atomsById[atomId] !== undefined;
}

export function getAtom(molecule: Molecule, atomId: AtomId): Atom {
  const atom = molecule.atomsById[atomId];
  if (!atom) throw new RangeError(`atomId ${atomId} is not in the molecule`);
  return atom;
}

export function getElement(molecule: Molecule, atomId: AtomId): string {
  return getAtom(molecule, atomId).element;
}

export function getHeavyAtoms(molecule: Molecule): Atom[] {
  return molecule.atoms.filter((atom) => atom.element !== 'H');
}

/** Returns all neighbors, or only those of `element`. */
export function getNeighborIds(molecule: Molecule, atomId: AtomId, element?: string): AtomId[] {
  const { bonds } = getAtom(molecule, atomId);
  const neighborIds: AtomId[] = [];
  // This and getHeavyNeighborIds are the engine's innermost loops, and Hermes has no JIT to inline callbacks.
  for (let index = 0; index < bonds.length; index++) {
    const { neighborId } = bonds[index];
    if (!element || molecule.atomsById[neighborId]?.element === element) neighborIds.push(neighborId);
  }
  return neighborIds;
}

export function getHeavyNeighborIds(molecule: Molecule, atomId: AtomId): AtomId[] {
  const { bonds } = getAtom(molecule, atomId);
  const neighborIds: AtomId[] = [];
  for (let index = 0; index < bonds.length; index++) {
    const { neighborId } = bonds[index];
    if (molecule.atomsById[neighborId]?.element !== 'H') neighborIds.push(neighborId);
  }
  return neighborIds;
}

export function getHydrogenIds(molecule: Molecule, atomId: AtomId): AtomId[] {
  return getNeighborIds(molecule, atomId, 'H');
}

/** Returns the neighbors other than `excludedId`, hydrogens included. */
export function getSubstituentIds(molecule: Molecule, atomId: AtomId, excludedId: AtomId): AtomId[] {
  return getNeighborIds(molecule, atomId).filter((neighborId) => neighborId !== excludedId);
}

/** Returns 0 for atoms that are not bonded. */
export function getBondOrder(molecule: Molecule, firstId: AtomId, secondId: AtomId): number {
  return getAtom(molecule, firstId).bonds.find((bond) => bond.neighborId === secondId)?.order ?? 0;
}

export function getBondOrderSum(atom: Atom): number {
  return sumBy(atom.bonds, (bond) => bond.order);
}

/** Returns the neighbor across a double or triple bond. */
export function findPiPartnerId(molecule: Molecule, atomId: AtomId): AtomId | undefined {
  return getAtom(molecule, atomId).bonds.find((bond) => bond.order > 1)?.neighborId;
}

export function isSp3Carbon(molecule: Molecule, atomId: AtomId): boolean {
  const atom = getAtom(molecule, atomId);
  return atom.element === 'C' && atom.bonds.length === 4;
}

export function isCarbonylCarbon(molecule: Molecule, atomId: AtomId): boolean {
  const atom = getAtom(molecule, atomId);
  return (
    atom.element === 'C' && atom.bonds.some((bond) => bond.order === 2 && getElement(molecule, bond.neighborId) === 'O')
  );
}

/** Returns the atoms reachable from `startId` in breadth-first order, without passing through `blockedId`. */
export function getConnectedAtomIds(molecule: Molecule, startId: AtomId, blockedId?: AtomId): AtomId[] {
  const isVisited = new Uint8Array(molecule.nextAtomId);
  const atomIds = [startId];
  isVisited[startId] = 1;
  for (let index = 0; index < atomIds.length; index++) {
    getAtom(molecule, atomIds[index]).bonds.forEach(({ neighborId }) => {
      if (isVisited[neighborId] || neighborId === blockedId) return;
      isVisited[neighborId] = 1;
      atomIds.push(neighborId);
    });
  }
  return atomIds;
}

/** Returns the connected component that holds `atomId`. */
export function getFragment(molecule: Molecule, atomId: AtomId): Molecule {
  const atomIds = getConnectedAtomIds(molecule, atomId);
  if (atomIds.length === molecule.atoms.length) return molecule;
  const atoms = atomIds.sort((first, second) => first - second).map((id) => getAtom(molecule, id));
  return createMolecule(atoms, molecule.nextAtomId);
}

export const splitFragments = memoizeByIdentity((molecule: Molecule): readonly Molecule[] => {
  const fragments: Molecule[] = [];
  let assignedAtomCount = 0;
  for (let index = 0; assignedAtomCount < molecule.atoms.length; index++) {
    const { id } = molecule.atoms[index];
    if (fragments.some((fragment) => hasAtom(fragment, id))) continue;
    fragments.push(getFragment(molecule, id));
    assignedAtomCount += fragments[fragments.length - 1].atoms.length;
  }
  return fragments;
});

/** Joins fragments whose atom ids are disjoint. */
export function joinFragments(fragments: readonly Molecule[]): Molecule {
  if (fragments.length === 1) return fragments[0];
  const nextAtomId = Math.max(0, ...fragments.map((fragment) => fragment.nextAtomId));
  return createMolecule(
    fragments.flatMap((fragment) => fragment.atoms),
    nextAtomId,
  );
}

/** Replaces the atoms that have the same ids as `updatedAtoms`. */
export function replaceAtoms(molecule: Molecule, updatedAtoms: readonly Atom[]): Molecule {
  if (updatedAtoms.length === 0) return molecule;
  const atomsById = molecule.atomsById.slice();
  updatedAtoms.forEach((atom) => (atomsById[atom.id] = atom));
  return {
    atoms: molecule.atoms.map((atom) => atomsById[atom.id] as Atom),
    atomsById,
    nextAtomId: molecule.nextAtomId,
  };
}

/** Adds a copy of `added` in which every atom id is increased by `molecule.nextAtomId`. */
export function appendMolecule(molecule: Molecule, added: Molecule): Molecule {
  const offset = molecule.nextAtomId;
  const addedAtoms = added.atoms.map((atom) => ({
    ...atom,
    id: atom.id + offset,
    bonds: atom.bonds.map((bond) => ({ neighborId: bond.neighborId + offset, order: bond.order })),
    configuration: atom.configuration?.map((neighborId) => neighborId + offset),
    cisReferenceId: atom.cisReferenceId === undefined ? undefined : atom.cisReferenceId + offset,
  }));
  return createMolecule(molecule.atoms.concat(addedAtoms));
}

/** Builds a molecule without stereochemistry. Implicit hydrogens get the ids after the highest given id. */
export function buildMolecule(
  atomSpecs: readonly { id: AtomId; element: string; charge: number; hydrogenCount: number }[],
  bondSpecs: readonly { a: AtomId; b: AtomId; order: number }[],
): Molecule {
  const bondsById = new Map<AtomId, Bond[]>(atomSpecs.map(({ id }) => [id, []]));
  bondSpecs.forEach(({ a, b, order }) => {
    bondsById.get(a)?.push({ neighborId: b, order });
    bondsById.get(b)?.push({ neighborId: a, order });
  });
  const firstHydrogenId = Math.max(-1, ...atomSpecs.map(({ id }) => id)) + 1;
  const hydrogens: Atom[] = [];
  const atoms = atomSpecs.map(({ id, element, charge, hydrogenCount }): Atom => {
    const bonds = bondsById.get(id) as Bond[];
    for (let index = 0; index < hydrogenCount; index++) {
      const hydrogenId = firstHydrogenId + hydrogens.length;
      hydrogens.push({ id: hydrogenId, element: 'H', charge: 0, bonds: [{ neighborId: id, order: 1 }] });
      bonds.push({ neighborId: hydrogenId, order: 1 });
    }
    return { id, element, charge, bonds };
  });
  return createMolecule(atoms.concat(hydrogens));
}
