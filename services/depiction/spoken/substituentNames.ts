import { formatSubscript } from '../../../utils/text';
import {
  getAtom,
  getBondOrder,
  getConnectedAtomIds,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  type Molecule,
} from '../../chemistry/molecule';
import { findSmallestRing } from '../../chemistry/rings';
import type { Attachment } from '../../chemistry/stereo';

const BOND_SYMBOLS = ['', '', '=', '#'];
/** The heavy atoms of the largest group in `NAMES_BY_FORMULA`. */
const MAX_NAMED_ATOM_COUNT = 4;

/** The keys are in the notation of `formatBranch`. */
const NAMES_BY_FORMULA: Readonly<Record<string, string | undefined>> = {
  F: 'fluoro',
  Cl: 'chloro',
  Br: 'bromo',
  I: 'iodo',
  OH: 'hydroxy',
  'O⁻': 'O minus',
  '=O': 'oxo',
  'NH₂': 'amino',
  '=NH': 'imino',
  '#N': 'nitrile nitrogen',
  'CH₃': 'methyl',
  '=CH₂': 'methylene',
  'CH₂(CH₃)': 'ethyl',
  'CH₂(CH₂(CH₃))': 'propyl',
  'CH(CH₃)(CH₃)': 'isopropyl',
  'C(CH₃)(CH₃)(CH₃)': 'tert-butyl',
  'CH(=CH₂)': 'vinyl',
  'CH₂(OH)': 'hydroxymethyl',
  'CH(=O)': 'formyl',
  'C(=O)(CH₃)': 'acetyl',
  'C(=O)(OH)': 'carboxyl',
  'C(#N)': 'cyano',
  'O(CH₃)': 'methoxy',
  'O(CH₂(CH₃))': 'ethoxy',
  'O(C(=O)(CH₃))': 'acetoxy',
  'NH(CH₃)': 'methylamino',
  'N(CH₃)(CH₃)': 'dimethylamino',
  'N⁺(=O)(O⁻)': 'nitro',
  'S(=O)(=O)(OH)': 'sulfo',
  'Mg(Br)': 'MgBr',
};

/** Writes an acyclic branch as nested atoms with their hydrogens, independent of atom order. */
function formatBranch(molecule: Molecule, [parentId, atomId]: Attachment): string {
  const { element, charge } = getAtom(molecule, atomId);
  const hydrogenCount = getHydrogenIds(molecule, atomId).length;
  const children = getHeavyNeighborIds(molecule, atomId)
    .filter((neighborId) => neighborId !== parentId)
    .map((neighborId) => `(${formatBranch(molecule, [atomId, neighborId])})`);
  return [
    BOND_SYMBOLS[getBondOrder(molecule, parentId, atomId)],
    element,
    hydrogenCount > 0 ? `H${formatSubscript(hydrogenCount)}` : '',
    charge === 0 ? '' : charge > 0 ? '⁺' : '⁻',
    ...children.sort(),
  ].join('');
}

/** Returns the name of a common group or the formula of a single atom. Any other branch has no name. */
export function findSubstituentName(molecule: Molecule, attachment: Attachment): string | undefined {
  const [parentId, atomId] = attachment;
  const atomIds = getConnectedAtomIds(molecule, atomId, parentId).filter((id) => getElement(molecule, id) !== 'H');
  if (atomIds.length > MAX_NAMED_ATOM_COUNT || atomIds.some((id) => findSmallestRing(molecule, [id]))) return undefined;
  const formula = formatBranch(molecule, attachment);
  return NAMES_BY_FORMULA[formula] ?? (atomIds.length === 1 ? formula : undefined);
}
