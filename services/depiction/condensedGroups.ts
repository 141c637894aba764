import CONDENSED_GROUPS from '../../data/condensedGroups.json';
import { memoizeByString } from '../../utils/memoize';
import {
  type AtomId,
  getAtom,
  getConnectedAtomIds,
  getElement,
  getHeavyAtoms,
  getNeighborIds,
  type Molecule,
} from '../chemistry/molecule';
import { parseBundledSmiles } from '../chemistry/openChemLib';
import type { DepictedAtom } from './depiction';

type CondensedGroup = NonNullable<DepictedAtom['group']>;

/** Describes the branch that starts at `rootId` by the element, charge and bond count of its atoms. */
function getBranchSignature(molecule: Molecule, branchIds: readonly AtomId[]): string {
  const [root, ...others] = branchIds.map((atomId) => {
    const { element, charge, bonds } = getAtom(molecule, atomId);
    return `${element}${charge}:${bonds.length}`;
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
    if (neighborIds.every((atomId) => ['C', 'H'].includes(getElement(molecule, atomId)))) return;
    getNeighborIds(molecule, rootId, 'C').forEach((parentId) => {
      const branchIds = getConnectedAtomIds(molecule, rootId, parentId);
      const hiddenAtomIds = branchIds.slice(1);
      if (hiddenAtomIds.some((atomId) => expandedAtomIds.includes(atomId))) return;
      const signature = getBranchSignature(molecule, branchIds);
      const group = CONDENSED_GROUPS.find(({ smiles }) => getGroupSignature(smiles) === signature);
      if (group) groupsByRootId.set(rootId, { label: group.label, reversedLabel: group.reversedLabel, hiddenAtomIds });
    });
  });
  return groupsByRootId;
}
