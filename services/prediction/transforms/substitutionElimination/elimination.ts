import type { Species } from '../../../../data/schemas';
import COMMON_STEPS from '../../../../data/steps/common.json';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import { uniqueBy } from '../../../../utils/collections';
import { type AtomPair, getHydrogenIds, getSubstituentIds, type Molecule } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { areCis, getAdditionMode } from '../../../chemistry/stereo';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import type { Mechanism } from '../../mechanism/Mechanism';
import { retainStableGeometry } from '../../mechanism/stereoFilters';
import type { Ranking } from '../../selectivity/rankCandidates';
import { type BetaFeature, type BetaSite, findBetaSites, rankBetaSites } from './betaSites';
import type { Substrate } from './substrate';

/** In a ring up to this size, the cis alkene is the more stable one. */
const LARGEST_CIS_RING_SIZE = 10;

export interface EliminationConditions {
  /** The mechanism up to the step that forms the C=C. */
  start: Mechanism;
  base: Species;
  leavingGroup: string;
  /** What decides between β carbons: alkene stability for `smallBase` and `cation`, access for the other two. */
  control: 'smallBase' | 'cation' | 'bulkyBase' | 'bulkyLeavingGroup';
}

export interface Elimination extends EliminationConditions, Ranking<BetaSite, BetaFeature> {
  /** One per favored site. Equivalent sites can give different stereoisomers. */
  mechanisms: Mechanism[];
}

export function getDoubleBond({ carbonId, betaId }: BetaSite): AtomPair {
  return [carbonId, betaId];
}

export function getSiteKey(site: BetaSite): string {
  return getSymmetryKey(site.molecule, getDoubleBond(site));
}

/** Forms the C=C in both geometries. */
export function formDoubleBond({ start, base, leavingGroup }: EliminationConditions, site: BetaSite): Mechanism {
  const mechanism = start.clone();
  const [baseId] = mechanism.addSpecies(base.smiles);
  const roles = { base: baseId, hydrogen: site.hydrogenId, beta: site.betaId, carbon: site.carbonId };
  const values = { base: base.name, leavingGroup };
  if (site.leavingId === undefined) mechanism.applyStep(COMMON_STEPS.betaDeprotonation, roles, values);
  else mechanism.applyStep(STEPS.concertedElimination, { ...roles, leavingGroup: site.leavingId }, values);
  return mechanism;
}

/** Undefined where the reactant's stereochemistry does not fix the geometry of the C=C in `alkene`. */
export function getEliminationMode(site: BetaSite, alkene: Molecule): 'syn' | 'anti' | undefined {
  if (site.leavingId === undefined || site.ring) return undefined;
  return getAdditionMode(alkene, site.molecule, [
    [site.betaId, site.hydrogenId],
    [site.carbonId, site.leavingId],
  ]);
}

function isCisInMediumRing(alkene: Molecule, [firstId, secondId]: AtomPair): boolean {
  const ring = findSmallestRing(alkene, [firstId, secondId]);
  if (!ring || ring.length > LARGEST_CIS_RING_SIZE) return false;
  const [beforeId] = getSubstituentIds(alkene, firstId, secondId).filter((atomId) => ring.includes(atomId));
  const [afterId] = getSubstituentIds(alkene, secondId, firstId).filter((atomId) => ring.includes(atomId));
  return areCis(alkene, [beforeId, firstId, secondId, afterId]) === true;
}

/** Forms the C=C in the geometry that anti elimination requires or, with a free choice, the more stable one. */
export function eliminate(conditions: EliminationConditions, site: BetaSite): Mechanism {
  const mechanism = formDoubleBond(conditions, site);
  const doubleBond = getDoubleBond(site);
  mechanism.retainIsomers((alkene) => getEliminationMode(site, alkene) !== 'syn');
  if (mechanism.isomers.some((alkene) => isCisInMediumRing(alkene, doubleBond)))
    mechanism.retainIsomers((alkene) => isCisInMediumRing(alkene, doubleBond));
  retainStableGeometry(mechanism, doubleBond);
  return mechanism;
}

/** Returns undefined when no site has a hydrogen that can leave. */
export function planElimination(
  conditions: EliminationConditions,
  sites: readonly BetaSite[],
): Elimination | undefined {
  if (!sites.some((site) => site.canBeAnti)) return undefined;
  const isHindered = conditions.control === 'bulkyBase' || conditions.control === 'bulkyLeavingGroup';
  const isMethyl = (site: BetaSite): boolean => getHydrogenIds(site.molecule, site.betaId).length === 3;
  const distinctSites = uniqueBy(sites, (site) => (isMethyl(site) ? getSiteKey(site) : site));
  const ranking = rankBetaSites(distinctSites, isHindered ? 'hofmann' : 'zaitsev');
  return { ...conditions, ...ranking, mechanisms: ranking.favored.map((site) => eliminate(conditions, site)) };
}

/** The E2 of `substrate` from the species that `start` has reached. */
export function planE2(
  substrate: Substrate,
  conditions: Omit<EliminationConditions, 'leavingGroup'>,
): Elimination | undefined {
  return planElimination({ ...conditions, leavingGroup: substrate.leavingGroup }, findBetaSites(substrate));
}
