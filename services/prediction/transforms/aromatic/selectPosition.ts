import { sortBy, uniqueBy } from '../../../../utils/collections';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import type { Molecule } from '../../../chemistry/molecule';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import {
  findRingPositions,
  getRingActivation,
  isMetaDirector,
  type PositionFeature,
  rankRingPositions,
  type RingPosition,
  type SubstitutedRing,
} from '../../selectivity/directingEffects';
import type { Ranking } from '../../selectivity/rankCandidates';

export type PositionRanking = Ranking<RingPosition, PositionFeature>;

export interface PositionChoice extends PositionRanking {
  /** The rings that are less reactive than the chosen one, most reactive first. */
  otherRings: readonly SubstitutedRing[];
  /** Whether each favored position follows one of two meta directors and goes against the other. */
  isMetaConflict: boolean;
}

export function hasFusedArenes(groups: readonly FunctionalGroup[]): boolean {
  const atomIds = filterGroups(groups, 'arene').flatMap((arene) => arene.atomIds);
  return new Set(atomIds).size < atomIds.length;
}

export function rankDistinctPositions(molecule: Molecule, ring: SubstitutedRing): PositionRanking {
  const positions = uniqueBy(findRingPositions(molecule, ring), ({ atomId }) => getSymmetryKey(molecule, [atomId]));
  return rankRingPositions(molecule, positions);
}

function getStrongestActivation({ substituents }: SubstitutedRing): number {
  return Math.max(0, ...substituents.map(({ strength }) => strength));
}

/** False where the strongest director has no free position, or where groups conflict that courses do not rank. */
function isSettled({ favored, disfavored }: PositionRanking): boolean {
  if (favored.length === 0) return false;
  const [{ substituents, directors, opponents }] = favored;
  const [strongest] = substituents;
  if (!strongest) return true;
  if (isMetaDirector(strongest)) return opponents.length === 0 || favored.length + disfavored.length === 1;
  const rivals = substituents.filter((other) => other.strength === strongest.strength && !directors.includes(other));
  return directors[0]?.strength === strongest.strength && rivals.every(({ kind }) => kind === directors[0].kind);
}

/** Courses do not rank two meta directors that each leave one position, so both products form. */
function isMetaConflict({ favored, disfavored }: PositionRanking): boolean {
  const positions = [...favored, ...disfavored.map(({ candidate }) => candidate)];
  return (
    positions.length === 2 &&
    positions[0].substituents.length === 2 &&
    positions.every(({ substituents, opponents }) => substituents.every(isMetaDirector) && opponents.length === 1)
  );
}

/** Chooses the most activated of `rings` and ranks its positions. Undefined when the rules do not settle the choice. */
export function selectPosition(molecule: Molecule, rings: readonly SubstitutedRing[]): PositionChoice | undefined {
  const distinctRings = uniqueBy(rings, ({ ring }) =>
    ring
      .map((atomId) => getSymmetryKey(molecule, [atomId]))
      .sort()
      .join(),
  );
  const [bestRing, ...otherRings] = sortBy(distinctRings, (ring) => -getRingActivation(ring));
  const isClearChoice = otherRings.every(
    (other) =>
      getRingActivation(other) < getRingActivation(bestRing) &&
      getStrongestActivation(other) <= getStrongestActivation(bestRing),
  );
  const ranking = rankDistinctPositions(molecule, bestRing);
  if (!isClearChoice) return undefined;
  if (isMetaConflict(ranking)) {
    const favored = [...ranking.favored, ...ranking.disfavored.map(({ candidate }) => candidate)];
    return { favored, disfavored: [], otherRings, isMetaConflict: true };
  }
  return isSettled(ranking) ? { ...ranking, otherRings, isMetaConflict: false } : undefined;
}

/** Returns the closest competitor that lost on one of `features`. */
export function findCompetitor(
  { disfavored }: PositionRanking,
  features: readonly PositionFeature[],
): PositionRanking['disfavored'][number] | undefined {
  return disfavored.find(({ feature }) => features.includes(feature));
}
