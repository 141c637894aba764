import {
  type Atom,
  type AtomId,
  type AtomPair,
  type Bond,
  getAtom,
  getBondOrder,
  getElement,
  getHydrogenIds,
  getSubstituentIds,
  isSp3Carbon,
  type Molecule,
  replaceAtoms,
} from './molecule';
import { isAromatic } from './rings';
import {
  areCis,
  clearDoubleBondGeometry,
  enumerateConfigurations,
  findGeometryFixingRing,
  getConfiguredDoubleBonds,
  setDoubleBondGeometry,
  type Torsion,
} from './stereo';
import { getCarbonDoubleBonds } from './stereogenicity';

export interface MoleculeChange {
  bondChanges: readonly { atomIds: AtomPair; delta: number }[];
  chargeChanges: readonly { atomId: AtomId; delta: number }[];
}

function changeBond(bonds: readonly Bond[], neighborId: AtomId, delta: number): Bond[] {
  const existingBond = bonds.find((bond) => bond.neighborId === neighborId);
  const changedBond = { neighborId, order: (existingBond?.order ?? 0) + delta };
  return existingBond ? bonds.map((bond) => (bond === existingBond ? changedBond : bond)) : [...bonds, changedBond];
}

/** A neighbor that replaces another takes its position. Any other change of neighbors clears the stereo. */
function carryStereo(molecule: Molecule, changed: Atom): Atom {
  const original = getAtom(molecule, changed.id);
  if (!original.configuration && original.cisReferenceId === undefined) return changed;
  const originalIds = original.bonds.map((bond) => bond.neighborId);
  const changedIds = changed.bonds.map((bond) => bond.neighborId);
  const addedIds = changedIds.filter((neighborId) => !originalIds.includes(neighborId));
  const hydrogenCount = changedIds.filter((neighborId) => getElement(molecule, neighborId) === 'H').length;
  if (originalIds.length !== changedIds.length || addedIds.length > 1 || hydrogenCount > 1) {
    return { ...changed, configuration: undefined, cisReferenceId: undefined };
  }
  const mapNeighbor = (neighborId: AtomId): AtomId => (changedIds.includes(neighborId) ? neighborId : addedIds[0]);
  return {
    ...changed,
    configuration: original.configuration?.map(mapNeighbor),
    cisReferenceId: original.cisReferenceId === undefined ? undefined : mapNeighbor(original.cisReferenceId),
  };
}

function getFirstTorsion(molecule: Molecule, [firstId, secondId]: AtomPair): Torsion {
  return [
    getSubstituentIds(molecule, firstId, secondId)[0],
    firstId,
    secondId,
    getSubstituentIds(molecule, secondId, firstId)[0],
  ];
}

/** True for a double bond in which each atom has two substituents, at most one of them hydrogen. */
function hasTwoTrigonalEnds(molecule: Molecule, doubleBond: AtomPair): boolean {
  return (
    getBondOrder(molecule, ...doubleBond) === 2 &&
    doubleBond.every(
      (atomId) => getAtom(molecule, atomId).bonds.length === 3 && getHydrogenIds(molecule, atomId).length < 2,
    )
  );
}

function canStoreGeometry(molecule: Molecule, doubleBond: AtomPair): boolean {
  return hasTwoTrigonalEnds(molecule, doubleBond) && !findGeometryFixingRing(molecule, doubleBond);
}

function clearStaleGeometry(before: Molecule, after: Molecule): Molecule {
  return getConfiguredDoubleBonds(before)
    .filter(
      (doubleBond) =>
        getBondOrder(after, ...doubleBond) !== 2 ||
        doubleBond.some((atomId) => getAtom(after, atomId).cisReferenceId === undefined),
    )
    .reduce(clearDoubleBondGeometry, after);
}

/** Stores the geometry of each C=C whose small ring has opened. */
function storeRingGeometry(before: Molecule, after: Molecule): Molecule {
  return getCarbonDoubleBonds(after).reduce((molecule, doubleBond) => {
    if (getAtom(after, doubleBond[0]).cisReferenceId !== undefined || getBondOrder(before, ...doubleBond) !== 2)
      return molecule;
    if (isAromatic(before, doubleBond[0]) || !canStoreGeometry(after, doubleBond)) return molecule;
    const [firstId, secondId] = doubleBond;
    const findKeptId = (atomId: AtomId, partnerId: AtomId): AtomId =>
      getSubstituentIds(after, atomId, partnerId).filter(
        (neighborId) => getBondOrder(before, atomId, neighborId) > 0,
      )[0];
    const torsion: Torsion = [findKeptId(firstId, secondId), firstId, secondId, findKeptId(secondId, firstId)];
    const isCis = areCis(before, torsion);
    return isCis === undefined ? molecule : setDoubleBondGeometry(molecule, torsion, isCis ? 'cis' : 'trans');
  }, after);
}

/** Applies bond and charge deltas. Existing stereochemistry is retained wherever the atom keeps its shape. */
export function applyChange(molecule: Molecule, { bondChanges, chargeChanges }: MoleculeChange): Molecule {
  const changedAtoms = new Map<AtomId, Atom>();
  const getChangedAtom = (atomId: AtomId): Atom => changedAtoms.get(atomId) ?? getAtom(molecule, atomId);
  bondChanges.forEach(({ atomIds: [firstId, secondId], delta }) => {
    changedAtoms.set(firstId, {
      ...getChangedAtom(firstId),
      bonds: changeBond(getChangedAtom(firstId).bonds, secondId, delta),
    });
    changedAtoms.set(secondId, {
      ...getChangedAtom(secondId),
      bonds: changeBond(getChangedAtom(secondId).bonds, firstId, delta),
    });
  });
  chargeChanges.forEach(({ atomId, delta }) => {
    changedAtoms.set(atomId, { ...getChangedAtom(atomId), charge: getChangedAtom(atomId).charge + delta });
  });
  const updatedAtoms = Array.from(changedAtoms.values(), (atom) => {
    const invalidBond = atom.bonds.find(({ order }) => ![0, 1, 2, 3].includes(order));
    if (invalidBond)
      throw new RangeError(`bond ${atom.id}-${invalidBond.neighborId} has order ${invalidBond.order}, expected 0 to 3`);
    return carryStereo(molecule, { ...atom, bonds: atom.bonds.filter((bond) => bond.order > 0) });
  });
  const changed = clearStaleGeometry(molecule, replaceAtoms(molecule, updatedAtoms));
  const hasBrokenSkeleton = bondChanges.some(
    ({ atomIds }) =>
      getBondOrder(changed, ...atomIds) === 0 && atomIds.every((atomId) => getElement(molecule, atomId) !== 'H'),
  );
  return hasBrokenSkeleton ? storeRingGeometry(molecule, changed) : changed;
}

function findNewCenterIds(before: Molecule, after: Molecule): AtomId[] {
  const canStoreConfiguration = (molecule: Molecule, atomId: AtomId): boolean =>
    isSp3Carbon(molecule, atomId) && getHydrogenIds(molecule, atomId).length < 2;
  return after.atoms
    .filter((atom) => atom !== getAtom(before, atom.id))
    .map((atom) => atom.id)
    .filter((atomId) => canStoreConfiguration(after, atomId) && !canStoreConfiguration(before, atomId));
}

/**
 * Returns every stereoisomer of `after` that the change from `before` allows: both faces of each carbon that has become
 * a possible stereocenter, and both geometries of each new C=C. Both molecules hold the same atoms.
 */
export function enumerateNewStereoisomers(before: Molecule, after: Molecule): Molecule[] {
  let isomers = [after];
  findNewCenterIds(before, after).forEach((centerId) => {
    isomers = isomers.flatMap((isomer) => enumerateConfigurations(isomer, centerId));
  });
  getCarbonDoubleBonds(after)
    .filter((doubleBond) => !hasTwoTrigonalEnds(before, doubleBond) && canStoreGeometry(after, doubleBond))
    .forEach((doubleBond) => {
      const torsion = getFirstTorsion(after, doubleBond);
      isomers = isomers.flatMap((isomer) => [
        setDoubleBondGeometry(isomer, torsion, 'trans'),
        setDoubleBondGeometry(isomer, torsion, 'cis'),
      ]);
    });
  return isomers;
}
