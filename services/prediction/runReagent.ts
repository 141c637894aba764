import { getReagent } from '../../data/reagents';
import { uniqueWith } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { classifyGroups } from '../chemistry/groups/classifyGroups';
import { type FunctionalGroup, isSameGroup } from '../chemistry/groups/functionalGroup';
import { isSameMoleculeSet } from '../chemistry/isomorphism';
import { type Molecule, splitFragments } from '../chemistry/molecule';
import { enumerateRevealedCenters } from '../chemistry/stereogenicity';
import { discardFragments, removeReagentFragments, separateProducts } from './products';
import {
  collectVerdicts,
  findNoReactionReason,
  getReagentReactions,
  isCleavedByAcid,
  isRepeating,
  isTolerated,
  selectReaction,
  type Verdict,
} from './selectReaction';
import type { ReactedResult, UnsupportedCause } from './types';

export const MAX_STEREOISOMER_COUNT = 16;
/** Above the group count of any 60-atom molecule, so reaching it means that a transform makes no progress. */
const MAX_PASS_COUNT = 100;

export interface ReagentUse {
  reagentId: string;
  /** The reagent is only the workup of the previous step. */
  isWorkup: boolean;
}

/** One application of one transform. */
export interface Pass extends Verdict<ReactedResult> {
  reactant: Molecule;
}

/** One stereoisomer on its way through the passes of a reagent. */
export interface Branch {
  molecule: Molecule;
  passes: readonly Pass[];
  /** The groups that the reagent may still attack. */
  pendingGroups: readonly FunctionalGroup[];
  isFinished: boolean;
}

export type ReagentRun =
  { status: 'reacted'; branches: readonly Branch[] } | { status: 'unsupported'; cause: UnsupportedCause };

const OUTSIDE_RULES: ReagentRun = { status: 'unsupported', cause: { kind: 'outside_rules' } };

function includesGroup(groups: readonly FunctionalGroup[], group: FunctionalGroup): boolean {
  return groups.some((other) => isSameGroup(other, group));
}

/** Redundant stereo stays on a branch, because a later pass can make such a center stereogenic. */
function getNextBranches(branch: Branch, pass: Pass): Branch[] {
  const { mechanisms, claimedGroups = [], discardedAtomIds = [], retainedAtomIds, extent } = pass.result;
  const previousGroups = classifyGroups(branch.molecule);
  const isPending = (group: FunctionalGroup): boolean =>
    includesGroup(previousGroups, group)
      ? includesGroup(branch.pendingGroups, group) && !includesGroup(claimedGroups, group)
      : extent === 'exhaustive';
  return mechanisms
    .flatMap((mechanism) => mechanism.isomers)
    .map((isomer) =>
      discardFragments(removeReagentFragments(isomer, branch.molecule, retainedAtomIds), discardedAtomIds),
    )
    .flatMap((isomer) => enumerateRevealedCenters(branch.molecule, isomer))
    .map((molecule) => {
      const pendingGroups = isRepeating(pass.result) ? classifyGroups(molecule).filter(isPending) : [];
      return { molecule, passes: [...branch.passes, pass], pendingGroups, isFinished: pendingGroups.length === 0 };
    });
}

function runPass(branch: Branch, reactant: Molecule, { reagentId, isWorkup }: ReagentUse): ReagentRun {
  const { molecule, pendingGroups } = branch;
  const reagent = getReagent(reagentId);
  const reactions = getReagentReactions(reagentId).filter((reaction) => !isWorkup || reaction.occursInWorkup);
  const verdicts = collectVerdicts(reactions, pendingGroups, {
    molecule,
    reagent,
    groups: classifyGroups(molecule),
    predictWith: (otherReagentId, otherReactant = molecule) =>
      predictProducts([otherReactant], { reagentId: otherReagentId, isWorkup: false }) ?? [],
  });
  // A group that an earlier pass has formed is the reagent's own product, so it needs no tolerance.
  const needsRule = (group: FunctionalGroup): boolean =>
    !isWorkup &&
    includesGroup(classifyGroups(reactant), group) &&
    (!isTolerated(group, reagent, verdicts) || isCleavedByAcid(molecule, group, reagent));

  const selected = selectReaction(verdicts);
  if (selected) {
    const answeredGroups = [...selected.sites, ...(selected.result.claimedGroups ?? [])];
    const isSettled =
      isRepeating(selected.result) ||
      pendingGroups.every((group) => answeredGroups.includes(group) || !needsRule(group));
    return isSettled
      ? { status: 'reacted', branches: getNextBranches(branch, { ...selected, reactant: molecule }) }
      : OUTSIDE_RULES;
  }
  if (verdicts.some(({ result }) => result.status !== 'inert') || pendingGroups.some(needsRule)) return OUTSIDE_RULES;
  if (branch.passes.length > 0 || isWorkup) return { status: 'reacted', branches: [{ ...branch, isFinished: true }] };
  const reason = findNoReactionReason(pendingGroups, reagent, verdicts);
  return reason ? { status: 'unsupported', cause: { kind: 'no_reaction', reason } } : OUTSIDE_RULES;
}

function isSameBranch(first: Branch, second: Branch): boolean {
  return isSameMoleculeSet(splitFragments(first.molecule), splitFragments(second.molecule));
}

function runAllPasses(reactant: Molecule, use: ReagentUse): ReagentRun {
  let branches: Branch[] = [
    { molecule: reactant, passes: [], pendingGroups: classifyGroups(reactant), isFinished: false },
  ];
  for (let passCount = 0; branches.some((branch) => !branch.isFinished); passCount++) {
    if (passCount === MAX_PASS_COUNT)
      throw new Error(`reagent "${use.reagentId}" did not finish in ${MAX_PASS_COUNT} passes`);
    const nextBranches: Branch[] = [];
    for (const branch of branches) {
      const run: ReagentRun = branch.isFinished
        ? { status: 'reacted', branches: [branch] }
        : runPass(branch, reactant, use);
      if (run.status === 'unsupported') return run;
      nextBranches.push(...run.branches);
    }
    branches = uniqueWith(nextBranches, isSameBranch);
    if (branches.length > MAX_STEREOISOMER_COUNT)
      return { status: 'unsupported', cause: { kind: 'too_many_stereoisomers' } };
  }
  return { status: 'reacted', branches };
}

const getRunCache = memoizeByIdentity((_reactant: Molecule) => new Map<string, ReagentRun>());

/** Applies one reagent to one reactant. A trap and its "Wins with" check ask for the same run, so runs are cached. */
export function runReagent(reactant: Molecule, use: ReagentUse): ReagentRun {
  const cache = getRunCache(reactant);
  const key = `${use.reagentId}:${use.isWorkup}`;
  const run = cache.get(key) ?? runAllPasses(reactant, use);
  cache.set(key, run);
  return run;
}

/** Applies one reagent to every product of the previous step. An inert one passes through if another reacts. */
export function runReagentOnAll(reactants: readonly Molecule[], use: ReagentUse): ReagentRun {
  const runs = reactants.map((reactant) => runReagent(reactant, use));
  const failedRun = runs.find((run) => run.status === 'unsupported' && run.cause.kind !== 'no_reaction');
  if (failedRun || runs.every((run) => run.status === 'unsupported')) return failedRun ?? runs[0];
  const branches = runs.flatMap((run, index) =>
    run.status === 'reacted'
      ? run.branches
      : [{ molecule: reactants[index], passes: [], pendingGroups: [], isFinished: true }],
  );
  return branches.length > MAX_STEREOISOMER_COUNT
    ? { status: 'unsupported', cause: { kind: 'too_many_stereoisomers' } }
    : { status: 'reacted', branches };
}

/** Returns the major products without explanation or traps, or undefined when the reagent is unsupported. */
export function predictProducts(reactants: readonly Molecule[], use: ReagentUse): Molecule[] | undefined {
  const run = runReagentOnAll(reactants, use);
  return run.status === 'reacted'
    ? separateProducts(run.branches.map((branch) => branch.molecule)).products
    : undefined;
}
