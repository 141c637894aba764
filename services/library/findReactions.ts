import { REACTIONS } from '../../data/reactions';
import { getReagent } from '../../data/reagents';
import { REACTION_TYPES } from '../../data/reactionTypes';
import type { Reaction, ReactionType } from '../../data/schemas';
import { sortBy } from '../../utils/collections';
import { createSearch } from '../../utils/search';

export type TypeFilter = 'all' | ReactionType;
export type LibraryFilter = TypeFilter | 'mcat';

export const REACTION_TYPE_LABELS: Record<ReactionType, string> = {
  substitution: 'Substitution',
  elimination: 'Elimination',
  addition: 'Addition',
  carbonyl: 'Carbonyls',
  aromatic: 'Aromatics',
  redox: 'Redox',
};

export const TYPE_FILTER_OPTIONS: readonly { value: TypeFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...REACTION_TYPES.map((type) => ({ value: type, label: REACTION_TYPE_LABELS[type] })),
];

/** Grouped by type. A group starts with its free reactions and continues in course order. */
const LIBRARY_REACTIONS = REACTION_TYPES.flatMap((type) =>
  sortBy(
    REACTIONS.filter((reaction) => reaction.type === type),
    ({ free }) => Number(!free),
  ),
);

/** Students type α as "alpha". */
function getNameTerms({ name }: Reaction): string[] {
  return [name, name.replace('α', 'alpha')];
}

const searchReactionNames = createSearch(LIBRARY_REACTIONS, getNameTerms);
const searchReactions = createSearch(LIBRARY_REACTIONS, (reaction) => [
  ...getNameTerms(reaction),
  ...reaction.reagentIds.map(getReagent).flatMap(({ label, aliases }) => [label, ...aliases]),
  REACTION_TYPE_LABELS[reaction.type],
]);

function matchesFilter({ type, isOnMcatOutline }: Reaction, filter: LibraryFilter): boolean {
  return filter === 'all' || (filter === 'mcat' ? isOnMcatOutline : type === filter);
}

/** Finds reactions by name, reagent, reagent alias or type. Those whose name matches come first. */
export function findReactions(query: string, filter: LibraryFilter): Reaction[] {
  const namedReactions = new Set(searchReactionNames(query));
  return sortBy(
    searchReactions(query).filter((reaction) => matchesFilter(reaction, filter)),
    (reaction) => Number(!namedReactions.has(reaction)),
  );
}
