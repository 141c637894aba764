import { COMMON_REAGENTS } from '../../data/commonReagents';
import type { GroupKind } from '../../data/groupKinds';
import { REAGENTS } from '../../data/reagents';
import type { Reagent, ReagentRole } from '../../data/schemas';
import { sortBy } from '../../utils/collections';
import { createSearch } from '../../utils/search';
import { classifyGroups } from '../chemistry/groups/classifyGroups';
import type { Molecule } from '../chemistry/molecule';
import { getReagentUses } from '../prediction/predictReaction';
import { predictProducts } from '../prediction/runReagent';
import { getReagentReactions } from '../prediction/selectReaction';

export type ReagentFilter = 'applicable' | 'all' | ReagentRole;

/** Finds reagents by label, alias, description or role, best match first. */
export const searchReagents = createSearch(REAGENTS, (reagent) => [
  reagent.label,
  reagent.scheme[0],
  ...reagent.aliases,
  reagent.description,
  reagent.role,
]);

/** Returns the molecules that the next reagent would meet, or undefined when one of `reagentIds` is unsupported. */
export function findIntermediates(reactant: Molecule, reagentIds: readonly string[]): readonly Molecule[] | undefined {
  return getReagentUses(reagentIds).reduce<readonly Molecule[] | undefined>(
    (molecules, use) => molecules && predictProducts(molecules, use),
    [reactant],
  );
}

/** Returns the reagents with a reaction whose pattern matches one of `kinds`, in the course order of that reaction. */
function findMatchingReagents(kinds: readonly GroupKind[]): Reagent[] {
  const matches = REAGENTS.flatMap((reagent) => {
    const reaction = getReagentReactions(reagent.id).find(({ reactantPattern }) =>
      reactantPattern.some((kind) => kinds.includes(kind)),
    );
    if (!reaction) return [];
    // Nearly every molecule has C–H bonds, so the reagents that need nothing more go last.
    const courseOrder = reaction.reactantPattern.includes('alkane') ? Number.MAX_SAFE_INTEGER : reaction.courseOrder;
    return [{ reagent, courseOrder, index: reaction.reagentIds.indexOf(reagent.id) }];
  });
  return sortBy(
    sortBy(matches, ({ index }) => index),
    ({ courseOrder }) => courseOrder,
  ).map(({ reagent }) => reagent);
}

/** Returns the reagents whose patterns match one of `molecules`, the most common first. */
function findApplicableReagents(molecules: readonly Molecule[]): Reagent[] {
  const kinds = molecules.flatMap(classifyGroups).map((group) => group.kind);
  const commonIds = COMMON_REAGENTS.filter(({ groupKinds }) => groupKinds.some((kind) => kinds.includes(kind))).flatMap(
    ({ reagentIds }) => reagentIds,
  );
  return sortBy(findMatchingReagents(kinds), ({ id }) =>
    commonIds.includes(id) ? commonIds.indexOf(id) : commonIds.length,
  );
}

/** A search covers every reagent, whatever the filter. */
export function listReagents(query: string, filter: ReagentFilter, molecules: readonly Molecule[]): Reagent[] {
  if (query.trim() !== '' || filter === 'all') return searchReagents(query);
  return filter === 'applicable'
    ? findApplicableReagents(molecules)
    : REAGENTS.filter((reagent) => reagent.role === filter);
}
