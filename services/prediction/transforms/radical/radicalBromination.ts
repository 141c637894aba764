import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/radical.json';
import { uniqueBy, uniqueWith } from '../../../../utils/collections';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { getHeavyNeighborIds } from '../../../chemistry/molecule';
import { findSmallestRing, isInBridgedRing } from '../../../chemistry/rings';
import { getConfiguredCenterIds } from '../../../chemistry/stereo';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { type Ranking, rankCandidates } from '../../selectivity/rankCandidates';
import type { Transform, TransformContext } from '../../types';
import { explainBromination } from './explainBromination';
import { type Bromination, brominateSite } from './radicalChain';
import { findRadicalSites, type RadicalSite, rankRadicalSites, type SiteFeature } from './radicalSites';
import { findBrominationTraps } from './radicalTraps';

/** Above this many tied positions, the mixture is no answer that a course asks for. */
const MAX_TIED_SITE_COUNT = 4;

function isOutsideRules(
  { molecule, groups }: TransformContext,
  { carbonId, radical, allylPaths }: RadicalSite,
): boolean {
  // A halogen or another polar group steers the bromine atom, so only a resonance-stabilized site is still certain.
  const hasPolarGroup = groups.some(({ kind }) => kind !== 'alkane' && kind !== 'arene');
  const hasHeteroatom = getHeavyNeighborIds(molecule, carbonId).length > radical.degree;
  return (
    hasHeteroatom ||
    allylPaths.length > 1 ||
    (hasPolarGroup && !radical.resonance) ||
    isInBridgedRing(molecule, carbonId) ||
    findSmallestRing(molecule, [carbonId])?.length === 3
  );
}

/** Courses rank radicals by resonance, then by degree, and two allylic radicals by their far ends. */
function isTaughtComparison({ favored: [site], disfavored: [rival] }: Ranking<RadicalSite, SiteFeature>): boolean {
  if (!rival) return true;
  const { radical, allylPaths } = rival.candidate;
  if (rival.feature === 'farEnd') return allylPaths.length > 0 && radical.name === site.radical.name;
  return (site.radical.resonance !== undefined && !radical.resonance) || site.radical.degree > radical.degree;
}

/** Of the two ends of an allylic radical, bromine takes the one that leaves the more stable C=C. */
function selectAllylicEnd(brominations: readonly Bromination[]): Bromination[] {
  return rankCandidates(brominations, [
    { feature: 'conjugation', getScore: ({ alkene }) => alkene?.conjugationCount ?? 0 },
    { feature: 'substitution', getScore: ({ alkene }) => alkene?.substituentCount ?? 0 },
  ]).favored;
}

/** The mild reagent, NBS, reacts only at an allylic or benzylic carbon. */
export const applyRadicalBromination: Transform = (context) => {
  const { molecule, reagent, groups } = context;
  const getSiteKey = ({ carbonId }: RadicalSite): string => getSymmetryKey(molecule, [carbonId]);
  const allSites = findRadicalSites(molecule);
  // Beside a drawn stereocenter, equivalent carbons can give different stereoisomers.
  const hasStereocenter = getConfiguredCenterIds(molecule).length > 0;
  const sites = hasStereocenter ? allSites : uniqueBy(allSites, getSiteKey);
  const isMild = hasTrait(reagent, 'mild');
  const ranking = rankRadicalSites(molecule, sites);
  if (sites.length === 0 || (isMild && sites.every(({ radical }) => !radical.resonance)))
    return { status: 'inert', reason: isMild ? TEXT.noActivatedHydrogen : TEXT.noHydrogen };
  const tiedSiteCount = uniqueBy(ranking.favored, getSiteKey).length;
  if (tiedSiteCount > MAX_TIED_SITE_COUNT) return { status: 'unsupported' };
  const isUnsettled = ranking.favored.some(
    (site) => isOutsideRules(context, site) || (isMild && !site.radical.resonance),
  );
  if (isUnsettled || !isTaughtComparison(ranking) || (!isMild && filterGroups(groups, 'alkene').length > 0))
    return { status: 'unsupported' };

  const pathways = ranking.favored.map((site) => brominateSite(molecule, reagent, site));
  const selected = pathways.flatMap(selectAllylicEnd);
  const distinct = uniqueWith(selected, (first, second) =>
    hasSameConstitution(first.mechanism.molecule, second.mechanism.molecule),
  );
  const [{ site }] = selected;
  const outcome = {
    context,
    ranking,
    brominations: distinct,
    otherEnd: pathways[0].find((end) => end !== selected[0]),
  };
  const resonanceReactionId = site.allylPaths.length > 0 ? 'allylic_bromination' : 'benzylic_bromination';
  return {
    status: 'reacted',
    reactionId: site.radical.resonance ? resonanceReactionId : 'radical_bromination',
    mechanisms: (hasStereocenter ? selected : distinct).map(({ mechanism }) => mechanism),
    explain: () => explainBromination(outcome),
    findTraps: () => findBrominationTraps(outcome),
  };
};
