import { REACTIONS } from '../../data/reactions';
import { hasTrait } from '../../data/reagents';
import type { Reaction, Reagent } from '../../data/schemas';
import type { GroupKind } from '../../data/groupKinds';
import { uniqueBy } from '../../utils/collections';
import { memoizeByString } from '../../utils/memoize';
import type { FunctionalGroup } from '../chemistry/groups/functionalGroup';
import { getSubstituentIds, type Molecule } from '../chemistry/molecule';
import { getCarbonDegree } from './naming';
import { TRANSFORMS_BY_ID } from './transforms';
import type { ReactedResult, TransformContext, TransformResult } from './types';

/** What one transform says about its sites. */
export interface Verdict<Result extends TransformResult = TransformResult> {
  sites: readonly FunctionalGroup[];
  result: Result;
}

export const getReagentReactions = memoizeByString((reagentId): Reaction[] =>
  REACTIONS.filter((reaction) => reaction.reagentIds.includes(reagentId)),
);

/** Runs each transform of `reactions` on the groups among `candidateGroups` that match its patterns. */
export function collectVerdicts(
  reactions: readonly Reaction[],
  candidateGroups: readonly FunctionalGroup[],
  context: Omit<TransformContext, 'sites'>,
): Verdict[] {
  return uniqueBy(reactions, (reaction) => reaction.productTransform).flatMap(({ productTransform }) => {
    const kinds = reactions
      .filter((reaction) => reaction.productTransform === productTransform)
      .flatMap(({ reactantPattern, inspectedGroups = [] }) => [...reactantPattern, ...inspectedGroups]);
    const sites = candidateGroups.filter((group) => kinds.includes(group.kind));
    if (sites.length === 0) return [];
    const result = TRANSFORMS_BY_ID[productTransform]({ ...context, sites });
    return result.status === 'not_applicable' ? [] : [{ sites, result }];
  });
}

export function isRepeating({ extent = 'once' }: ReactedResult): boolean {
  return extent !== 'once';
}

function overrides({ result }: Verdict<ReactedResult>, rival: Verdict): boolean {
  return rival.sites.every((site) => result.claimedGroups?.includes(site));
}

/**
 * Returns the reaction that overrides every rival. Reactions that both repeat are no rivals, because each gets its own
 * pass. Undefined means that nothing reacts, or that the rules do not settle the competition.
 */
export function selectReaction(verdicts: readonly Verdict[]): Verdict<ReactedResult> | undefined {
  const rivals = verdicts.filter(({ result }) => result.status !== 'inert');
  const reacted = verdicts.filter((verdict): verdict is Verdict<ReactedResult> => verdict.result.status === 'reacted');
  return reacted.find((candidate) =>
    rivals.every((rival) => {
      if (rival === candidate) return true;
      const reactedRival = reacted.find((verdict) => verdict === rival);
      if (reactedRival && overrides(reactedRival, candidate)) return false;
      return (
        overrides(candidate, rival) ||
        (reactedRival && isRepeating(reactedRival.result) && isRepeating(candidate.result))
      );
    }),
  );
}

function getInertSites(verdicts: readonly Verdict[]): FunctionalGroup[] {
  return verdicts.flatMap(({ sites, result }) => (result.status === 'inert' ? sites : []));
}

function isInert(group: FunctionalGroup, reagent: Reagent, verdicts: readonly Verdict[]): boolean {
  return group.kind === 'alkane' || reagent.inertGroups.includes(group.kind) || getInertSites(verdicts).includes(group);
}

/** Whether `group` comes through unchanged while another group reacts. */
export function isTolerated(group: FunctionalGroup, reagent: Reagent, verdicts: readonly Verdict[]): boolean {
  return isInert(group, reagent, verdicts) || reagent.toleratedGroups.includes(group.kind);
}

/** An ester of a tertiary alcohol loses that group as a cation in strong acid, although other esters survive it. */
export function isCleavedByAcid(molecule: Molecule, { kind, atomIds }: FunctionalGroup, reagent: Reagent): boolean {
  if (kind !== 'ester' || !hasTrait(reagent, 'acidic')) return false;
  const [alkylId] = getSubstituentIds(molecule, atomIds[2], atomIds[0]);
  return getCarbonDegree(molecule, alkylId) === 3;
}

/** Returns the reason only where a rule establishes that each of `groups` is inert. */
export function findNoReactionReason(
  groups: readonly FunctionalGroup[],
  reagent: Reagent,
  verdicts: readonly Verdict[],
): string | undefined {
  if (!groups.every((group) => isInert(group, reagent, verdicts))) return undefined;
  for (const { result } of verdicts) {
    if (result.status === 'inert') return result.reason;
  }
  const { default: defaultReason, ...reasonsByKind } = reagent.noReactionReasons;
  const kind = (Object.keys(reasonsByKind) as GroupKind[]).find((key) => groups.some((group) => group.kind === key));
  return kind ? reasonsByKind[kind] : defaultReason;
}
