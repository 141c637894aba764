import { uniqueWith } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import {
  type Atom,
  type AtomId,
  findPiPartnerId,
  getAtom,
  getHeavyAtoms,
  getHeavyNeighborIds,
  getHydrogenIds,
  type Molecule,
} from './molecule';
import { areCis, isClockwise } from './stereo';
import { getConstitutionHash, getSymmetryClasses } from './symmetry';

/** `compatible` lets an unspecified stereocenter or double bond match either configuration. */
type StereoMode = 'exact' | 'compatible';

interface SearchStep {
  atom: Atom;
  /** The bonded atoms that earlier steps have mapped. */
  mappedNeighborIds: AtomId[];
  /** The atoms whose stereochemistry can be compared once this step is mapped. */
  completedAtoms: Atom[];
}

function hasStereo(atom: Atom): boolean {
  return atom.configuration !== undefined || atom.cisReferenceId !== undefined;
}

/**
 * Orders the heavy atoms breadth-first from a stereo atom. Terminal atoms that no stereo atom depends on are left out:
 * the class of their neighbor already implies them, and their permutations would multiply the search.
 */
const planSearch = memoizeByIdentity((molecule: Molecule): SearchStep[] => {
  const heavyAtoms = getHeavyAtoms(molecule);
  const orderedIds = [(heavyAtoms.find(hasStereo) ?? heavyAtoms[0]).id];
  for (let index = 0; index < orderedIds.length; index++) {
    const isStereoAtom = hasStereo(getAtom(molecule, orderedIds[index]));
    getHeavyNeighborIds(molecule, orderedIds[index]).forEach((neighborId) => {
      const isNeeded =
        isStereoAtom ||
        hasStereo(getAtom(molecule, neighborId)) ||
        getHeavyNeighborIds(molecule, neighborId).length > 1;
      if (isNeeded && !orderedIds.includes(neighborId)) orderedIds.push(neighborId);
    });
  }
  const steps = orderedIds.map((atomId, index): SearchStep => {
    const mappedNeighborIds = getHeavyNeighborIds(molecule, atomId).filter(
      (neighborId) => orderedIds.includes(neighborId) && orderedIds.indexOf(neighborId) < index,
    );
    return { atom: getAtom(molecule, atomId), mappedNeighborIds, completedAtoms: [] };
  });
  heavyAtoms.filter(hasStereo).forEach((atom) => {
    const centerIds = atom.configuration ? [atom.id] : [atom.id, findPiPartnerId(molecule, atom.id) as AtomId];
    const requiredIds = [atom.id, ...centerIds.flatMap((centerId) => getHeavyNeighborIds(molecule, centerId))];
    steps[Math.max(...requiredIds.map((atomId) => orderedIds.indexOf(atomId)))].completedAtoms.push(atom);
  });
  return steps;
});

function findMapping(source: Molecule, target: Molecule, mode: StereoMode): boolean {
  const sourceClasses = getSymmetryClasses(source);
  const targetClasses = getSymmetryClasses(target);
  const steps = planSearch(source);
  const targetIds: AtomId[] = [];
  const isTargetUsed = new Uint8Array(target.nextAtomId);

  function mapNeighbor(centerId: AtomId, neighborId: AtomId): AtomId {
    return getAtom(source, neighborId).element === 'H'
      ? getHydrogenIds(target, targetIds[centerId])[0]
      : targetIds[neighborId];
  }

  function hasMatchingStereo({ id, configuration, cisReferenceId }: Atom): boolean {
    if (configuration) {
      const mappedIds = configuration.map((neighborId) => mapNeighbor(id, neighborId));
      return isClockwise(target, targetIds[id], mappedIds) ?? mode === 'compatible';
    }
    const partnerId = findPiPartnerId(source, id) as AtomId;
    const partnerReferenceId = getAtom(source, partnerId).cisReferenceId as AtomId;
    const isCis = areCis(target, [
      mapNeighbor(id, cisReferenceId as AtomId),
      targetIds[id],
      targetIds[partnerId],
      mapNeighbor(partnerId, partnerReferenceId),
    ]);
    return isCis ?? mode === 'compatible';
  }

  function searchFrom(stepIndex: number): boolean {
    if (stepIndex === steps.length) return true;
    const { atom, mappedNeighborIds, completedAtoms } = steps[stepIndex];
    const candidateIds =
      stepIndex === 0 ? target.atoms.map(({ id }) => id) : getHeavyNeighborIds(target, targetIds[mappedNeighborIds[0]]);
    return candidateIds.some((candidateId) => {
      if (isTargetUsed[candidateId] || targetClasses[candidateId] !== sourceClasses[atom.id]) return false;
      const { bonds } = getAtom(target, candidateId);
      if (!mappedNeighborIds.every((id) => bonds.some((bond) => bond.neighborId === targetIds[id]))) return false;
      targetIds[atom.id] = candidateId;
      isTargetUsed[candidateId] = 1;
      const isMatch = completedAtoms.every(hasMatchingStereo) && searchFrom(stepIndex + 1);
      isTargetUsed[candidateId] = 0;
      return isMatch;
    });
  }

  return searchFrom(0);
}

export function hasSameConstitution(first: Molecule, second: Molecule): boolean {
  return first.atoms.length === second.atoms.length && getConstitutionHash(first) === getConstitutionHash(second);
}

/** Compares two connected molecules, stereochemistry included, whatever their atom ids and Kekulé forms. */
export function isSameMolecule(first: Molecule, second: Molecule): boolean {
  if (first === second) return true;
  if (!hasSameConstitution(first, second)) return false;
  return (
    first.atoms.filter(hasStereo).length === second.atoms.filter(hasStereo).length &&
    findMapping(first, second, 'exact')
  );
}

/** Like `isSameMolecule`, except that unspecified stereochemistry matches any configuration. */
export function isCompatibleMolecule(first: Molecule, second: Molecule): boolean {
  return hasSameConstitution(first, second) && findMapping(first, second, 'compatible');
}

export function removeDuplicateMolecules(molecules: readonly Molecule[]): Molecule[] {
  return uniqueWith(molecules, isSameMolecule);
}

export function isSameMoleculeSet(first: readonly Molecule[], second: readonly Molecule[]): boolean {
  const isSubset = (subset: readonly Molecule[], superset: readonly Molecule[]): boolean =>
    subset.every((molecule) => superset.some((other) => isSameMolecule(molecule, other)));
  // Lists can hold a molecule twice, as the fragments of a symmetric cleavage, so one direction is not enough.
  return first.length === second.length && isSubset(first, second) && isSubset(second, first);
}
