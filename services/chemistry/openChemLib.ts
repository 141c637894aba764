import { Molecule as LibraryMolecule, SmilesParser } from 'openchemlib';

import { sortBy } from '../../utils/collections';
import type { Point } from '../../utils/geometry';
import { memoizeByString } from '../../utils/memoize';
import { isRadical } from './elements';
import {
  type AtomId,
  type AtomPair,
  buildMolecule,
  getAtom,
  getHeavyAtoms,
  getNeighborIds,
  getSubstituentIds,
  type Molecule,
  replaceAtoms,
} from './molecule';
import {
  areCis,
  getConfiguredDoubleBonds,
  invertConfiguration,
  isClockwise,
  setDoubleBondGeometry,
  type Torsion,
} from './stereo';
import { removeRedundantStereo } from './stereogenicity';

/** Atom positions in units of one bond length, with the y axis pointing down. */
export type Coordinates = ReadonlyMap<AtomId, Point>;

export class InvalidSmilesError extends Error {}

/** OpenChemLib defines a parity over the neighbors in ascending index order, with an implicit hydrogen last. */
type GetIndex = (atomId: AtomId) => number;

function getParityTorsion(molecule: Molecule, [firstId, secondId]: AtomPair, getIndex: GetIndex): Torsion {
  const [firstSubstituentId] = sortBy(getSubstituentIds(molecule, firstId, secondId), getIndex);
  const [secondSubstituentId] = sortBy(getSubstituentIds(molecule, secondId, firstId), getIndex);
  return [firstSubstituentId, firstId, secondId, secondSubstituentId];
}

function readMolecule(source: LibraryMolecule): Molecule {
  const atomIndexes = Array.from({ length: source.getAllAtoms() }, (_, index) => index);
  const bonds = Array.from({ length: source.getAllBonds() }, (_, index) => ({
    a: source.getBondAtom(0, index),
    b: source.getBondAtom(1, index),
    order: Math.max(1, source.getBondOrder(index)),
    parity: source.getBondParity(index),
  }));
  const atoms = atomIndexes.map((id) => ({
    id,
    element: source.getAtomLabel(id),
    charge: source.getAtomCharge(id),
    hydrogenCount: source.getImplicitHydrogens(id),
  }));
  let molecule = buildMolecule(atoms, bonds);
  atomIndexes.forEach((id) => {
    const parity = source.getAtomParity(id);
    const neighborIds = sortBy(getNeighborIds(molecule, id), Number);
    if (
      neighborIds.length !== 4 ||
      (parity !== LibraryMolecule.cAtomParity1 && parity !== LibraryMolecule.cAtomParity2)
    )
      return;
    const configuration = parity === LibraryMolecule.cAtomParity1 ? neighborIds : invertConfiguration(neighborIds);
    molecule = replaceAtoms(molecule, [{ ...getAtom(molecule, id), configuration }]);
  });
  bonds.forEach(({ a, b, order, parity }) => {
    if (order !== 2 || (parity !== LibraryMolecule.cBondParityEor1 && parity !== LibraryMolecule.cBondParityZor2))
      return;
    const geometry = parity === LibraryMolecule.cBondParityEor1 ? 'trans' : 'cis';
    molecule = setDoubleBondGeometry(molecule, getParityTorsion(molecule, [a, b], Number), geometry);
  });
  return removeRedundantStereo(molecule);
}

/** Heavy atoms get the ids 0, 1, 2, … in SMILES order. */
export function parseSmiles(smiles: string): Molecule {
  let source: LibraryMolecule;
  try {
    source = new SmilesParser({ skipCoordinateTemplates: true }).parseMolecule(smiles, { noCoordinates: true });
  } catch (error) {
    throw new InvalidSmilesError(`invalid SMILES "${smiles}": ${error instanceof Error ? error.message : error}`);
  }
  return readMolecule(source);
}

/** A cached `parseSmiles`, for the bounded set of SMILES that ship with the app. */
export const parseBundledSmiles = memoizeByString(parseSmiles);

function writeMolecule(molecule: Molecule, atomIds: readonly AtomId[]): LibraryMolecule {
  const target = new LibraryMolecule(atomIds.length, 2 * atomIds.length);
  const indexesById = new Map(atomIds.map((atomId, index) => [atomId, index]));
  const getIndex: GetIndex = (atomId) => indexesById.get(atomId) ?? atomIds.length;
  atomIds.forEach((atomId) => {
    const atom = getAtom(molecule, atomId);
    const index = target.addAtom(getAtomicNumber(atom.element));
    if (atom.charge !== 0) target.setAtomCharge(index, atom.charge);
    if (isRadical(atom)) target.setAtomRadical(index, LibraryMolecule.cAtomRadicalStateD);
  });
  atomIds.forEach((atomId, index) => {
    getAtom(molecule, atomId).bonds.forEach(({ neighborId, order }) => {
      if (getIndex(neighborId) < index) target.setBondOrder(target.addBond(getIndex(neighborId), index), order);
    });
  });
  target.ensureHelperArrays(LibraryMolecule.cHelperRings);
  atomIds.forEach((atomId, index) => {
    if (!getAtom(molecule, atomId).configuration) return;
    const isParityOne = isClockwise(molecule, atomId, sortBy(getNeighborIds(molecule, atomId), getIndex));
    target.setAtomParity(index, isParityOne ? LibraryMolecule.cAtomParity1 : LibraryMolecule.cAtomParity2, false);
  });
  getConfiguredDoubleBonds(molecule).forEach((doubleBond) => {
    if (!indexesById.has(doubleBond[0])) return;
    const isCis = areCis(molecule, getParityTorsion(molecule, doubleBond, getIndex));
    const bondIndex = target.getBond(getIndex(doubleBond[0]), getIndex(doubleBond[1]));
    target.setBondParity(bondIndex, isCis ? LibraryMolecule.cBondParityZor2 : LibraryMolecule.cBondParityEor1, false);
  });
  target.setParitiesValid(0);
  return target;
}

export const getAtomicNumber = memoizeByString((element) => LibraryMolecule.getAtomicNoFromLabel(element));

/** Returns coordinates for the heavy atoms of a connected molecule. */
export function inventCoordinates(molecule: Molecule): Coordinates {
  const atomIds = getHeavyAtoms(molecule).map((atom) => atom.id);
  const target = writeMolecule(molecule, atomIds);
  // The default templates take two seconds to load.
  target.inventCoordinates({ skipDefaultTemplates: true, seed: 0 });
  const bondLength = target.getAllBonds() > 0 ? target.getAverageBondLength(false) : 1;
  return new Map(
    atomIds.map((atomId, index) => [
      atomId,
      { x: target.getAtomX(index) / bondLength, y: target.getAtomY(index) / bondLength },
    ]),
  );
}
