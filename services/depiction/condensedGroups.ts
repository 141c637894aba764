import CONDENSED_GROUPS from '../../data/condensedGroups.json';
import SUBSTITUENT_LABELS from '../../data/substituentLabels.json';
import { memoizeByString } from '../../utils/memoize';
import {
  type AtomId,
  type AtomPair,
  createMolecule,
  getHeavyNeighborIds,
  getAtom,
  getConnectedAtomIds,
  getElement,
  getHeavyAtoms,
  getNeighborIds,
  type Molecule,
} from '../chemistry/molecule';
import { getFormula } from '../chemistry/formula';
import { findSmallestRing } from '../chemistry/rings';
import { parseBundledSmiles } from '../chemistry/openChemLib';
import type { DepictedAtom } from './depiction';

type CondensedGroup = NonNullable<DepictedAtom['group']>;

/** The tosylate, hydrogens included. */
const MAX_GROUP_ATOM_COUNT = 18;

/** Describes the branch that starts at `rootId` by the element, charge and bond counts of its atoms. */
function getBranchSignature(molecule: Molecule, branchIds: readonly AtomId[]): string {
  const [root, ...others] = branchIds.map((atomId) => {
    const { element, charge, bonds } = getAtom(molecule, atomId);
    const innerNeighborCount = getHeavyNeighborIds(molecule, atomId).filter((neighborId) =>
      branchIds.includes(neighborId),
    ).length;
    return `${element}${charge}:${bonds.length}:${innerNeighborCount}`;
  });
  return [root, ...others.sort()].join();
}

/** The first atom of a group's SMILES has one hydrogen in the position of the rest of the molecule. */
const getGroupSignature = memoizeByString((smiles) => {
  const group = parseBundledSmiles(smiles);
  return getBranchSignature(group, getConnectedAtomIds(group, 0, getNeighborIds(group, 0, 'H')[0]));
});

/** Returns the groups to draw as one label, by root atom id. A group that hides one of `expandedAtomIds` is left out. */
export function findCondensedGroups(
  molecule: Molecule,
  expandedAtomIds: readonly AtomId[],
): Map<AtomId, CondensedGroup> {
  const groupsByRootId = new Map<AtomId, CondensedGroup>();
  getHeavyAtoms(molecule).forEach(({ id: rootId }) => {
    const neighborIds = getNeighborIds(molecule, rootId);
    const heteroatomCount = neighborIds.filter((atomId) => !['C', 'H'].includes(getElement(molecule, atomId))).length;
    // Every condensed group has a heteroatom beside its root, and at most one other neighbor of the root is not one.
    if (heteroatomCount === 0 || neighborIds.length - heteroatomCount > 1) return;
    getNeighborIds(molecule, rootId, 'C').forEach((parentId) => {
      const branchIds = getConnectedAtomIds(molecule, rootId, parentId);
      const hiddenAtomIds = branchIds.slice(1);
      if (branchIds.length > MAX_GROUP_ATOM_COUNT || hiddenAtomIds.some((atomId) => expandedAtomIds.includes(atomId)))
        return;
      const signature = getBranchSignature(molecule, branchIds);
      const group = CONDENSED_GROUPS.find(({ smiles }) => getGroupSignature(smiles) === signature);
      if (group) groupsByRootId.set(rootId, { label: group.label, reversedLabel: group.reversedLabel, hiddenAtomIds });
    });
  });
  return groupsByRootId;
}

/** Returns one label for a whole substituent, as a chair or a Newman projection shows it. Undefined for a single atom. */
export function condenseSubstituent(molecule: Molecule, [parentId, rootId]: AtomPair): CondensedGroup | undefined {
  if (getHeavyNeighborIds(molecule, rootId).length === 1) return undefined;
  if (findSmallestRing(molecule, [parentId, rootId])) return { label: 'R', reversedLabel: 'R', hiddenAtomIds: [] };
  const branchIds = getConnectedAtomIds(molecule, rootId, parentId);
  const signature = getBranchSignature(molecule, branchIds);
  const formula = getFormula(createMolecule(branchIds.map((atomId) => getAtom(molecule, atomId))));
  const { label = formula, reversedLabel = formula } =
    [...CONDENSED_GROUPS, ...SUBSTITUENT_LABELS].find(({ smiles }) => getGroupSignature(smiles) === signature) ?? {};
  return { label, reversedLabel, hiddenAtomIds: branchIds.slice(1) };
}
