import type { GroupKind } from '../../../data/groupKinds';
import type { AtomId, Molecule } from '../molecule';

export interface FunctionalGroup {
  readonly kind: GroupKind;
  /** In the order that `GROUP_NAMES` documents for the kind. */
  readonly atomIds: readonly AtomId[];
}

export interface GroupMatch extends FunctionalGroup {
  /** The heteroatoms and unsaturated or charged carbons that the group accounts for. Defaults to `atomIds`. */
  readonly coveredAtomIds?: readonly AtomId[];
}

/** Returns the group centered on `atomId`. */
export type GroupMatcher = (molecule: Molecule, atomId: AtomId) => GroupMatch | undefined;

/** Identifies a group across the molecules of one reaction, in which atom ids are stable. */
export function isSameGroup(first: FunctionalGroup, second: FunctionalGroup): boolean {
  return (
    first.kind === second.kind &&
    (first.kind === 'alkane' || first.atomIds.every((atomId) => second.atomIds.includes(atomId)))
  );
}

export function filterGroups(groups: readonly FunctionalGroup[], ...kinds: GroupKind[]): FunctionalGroup[] {
  return groups.filter((group) => kinds.includes(group.kind));
}
