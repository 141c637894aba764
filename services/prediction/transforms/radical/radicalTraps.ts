import TEXT from '../../../../data/text/radical.json';
import { sortBy, uniqueBy } from '../../../../utils/collections';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { getHydrogenIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findShortestPath } from '../../../chemistry/rings';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildTrap } from '../../explanation';
import { removeReagentFragments } from '../../products';
import type { TrapCandidate } from '../../types';
import { type BrominationOutcome, hasNewStereocenter } from './explainBromination';
import { brominateSite } from './radicalChain';

const { traps: TRAPS } = TEXT;

const MAX_SITE_TRAP_COUNT = 3;

/** Each class of radical comes once, at its carbon nearest to the favored one, before any class repeats. */
function findOtherSiteTraps({
  context: { molecule, reagent },
  ranking,
  brominations,
}: BrominationOutcome): TrapCandidate[] {
  const [{ site }] = brominations;
  const nearestFirst = sortBy(
    ranking.disfavored,
    ({ candidate }) => findShortestPath(molecule, [site.carbonId, candidate.carbonId])?.length ?? 0,
  );
  const rivals = uniqueBy(nearestFirst, ({ candidate }) => getSymmetryKey(molecule, [candidate.carbonId]));
  const firstOfClass = uniqueBy(rivals, ({ candidate }) => candidate.radical.name);
  const orderedRivals = [
    ...sortBy(firstOfClass, ({ candidate }) => -candidate.radical.score),
    ...rivals.filter((rival) => !firstOfClass.includes(rival)),
  ];
  return orderedRivals.slice(0, MAX_SITE_TRAP_COUNT).map((rival) => {
    const { candidate, feature } = rival;
    return buildTrap(
      feature === 'farEnd' ? TRAPS.otherAllylicSite : TRAPS.otherSite,
      {
        article: firstOfClass.includes(rival) ? 'a' : 'another',
        radical: site.radical.name,
        rival: candidate.radical.name,
      },
      { source: brominateSite(molecule, reagent, candidate)[0].mechanism, occurrence: 'minor' },
    );
  });
}

function findOtherEndTraps({ brominations: [bromination], otherEnd }: BrominationOutcome): TrapCandidate[] {
  if (!otherEnd) return [];
  const text = otherEnd.brominatedId === bromination.site.carbonId ? TRAPS.unshifted : TRAPS.shifted;
  return [buildTrap(text, {}, { source: otherEnd.mechanism, occurrence: 'minor' })];
}

/** What bromine does to a π system under polar conditions. */
function findPiSystemTraps({ context }: BrominationOutcome): TrapCandidate[] {
  const { groups, predictWith } = context;
  const hasAlkene = filterGroups(groups, 'alkene').length > 0;
  if (!hasAlkene && filterGroups(groups, 'arene').length === 0) return [];
  const alternativeReagentId = hasAlkene ? 'br2' : 'br2_febr3';
  const details = { source: predictWith(alternativeReagentId), alternativeReagentId };
  return [buildTrap(hasAlkene ? TRAPS.addition : TRAPS.ring, {}, { ...details, occurrence: 'not_formed' })];
}

export function findBrominationTraps(outcome: BrominationOutcome): TrapCandidate[] {
  const { molecule } = outcome.context;
  const [bromination] = outcome.brominations;
  const { site, mechanism, brominatedId } = bromination;
  const product = removeReagentFragments(mechanism.molecule, molecule);
  const vinylicIds = site.allylPaths.flat().filter((atomId) => getHydrogenIds(molecule, atomId).length > 0);
  const canReactAgain = getHydrogenIds(product, brominatedId).length > 0;
  return [
    ...findOtherEndTraps(outcome),
    ...findPiSystemTraps(outcome),
    ...findOtherSiteTraps(outcome),
    buildTrap(
      TRAPS.oneFace,
      {},
      {
        source: hasNewStereocenter(bromination) && outcome.brominations.length === 1 ? [product] : [],
        occurrence: 'not_formed',
        isIncompleteAnswer: true,
      },
    ),
    ...vinylicIds
      .slice(0, 1)
      .map((atomId) =>
        buildTrap(
          TRAPS.vinylic,
          {},
          { source: rewriteMolecule(molecule, { substituents: [[atomId, 'Br']] }), occurrence: 'not_formed' },
        ),
      ),
    buildTrap(
      TRAPS.twice,
      {},
      {
        source: canReactAgain ? rewriteMolecule(product, { substituents: [[brominatedId, 'Br']] }) : [],
        occurrence: 'minor',
      },
    ),
  ];
}
