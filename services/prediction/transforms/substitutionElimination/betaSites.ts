import { isHalogen } from '../../../chemistry/elements';
import {
  type AtomId,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { findSmallestRing, isBridgehead, type Ring } from '../../../chemistry/rings';
import { findGeometryFixingRing, getRingFace } from '../../../chemistry/stereo';
import { type AlkeneDescription, describeAlkene } from '../../selectivity/alkeneStability';
import { type Criterion, rankCandidates, type Ranking } from '../../selectivity/rankCandidates';
import { countBranchedNeighbors } from './substrate';

/** The α carbon of an elimination. Without `leavingId` it is a cation. */
export interface AlphaCarbon {
  molecule: Molecule;
  carbonId: AtomId;
  leavingId?: AtomId;
}

/** A β carbon that has a hydrogen to lose. */
export interface BetaSite extends AlphaCarbon {
  betaId: AtomId;
  hydrogenId: AtomId;
  /** The ring that stops the α–β bond from rotating. */
  ring?: Ring;
  /** False where `ring` keeps the hydrogen from lining up opposite the leaving group. */
  canBeAnti: boolean;
  alkene: AlkeneDescription;
}

export type BetaFeature = 'anti' | 'conjugation' | 'substitution' | 'acidity' | 'endocyclic' | 'exposure' | 'hindrance';

function hasHalogen(molecule: Molecule, atomId: AtomId): boolean {
  return getNeighborIds(molecule, atomId).some((neighborId) => isHalogen(getElement(molecule, neighborId)));
}

function canBeAnti({ molecule, carbonId, leavingId, betaId, hydrogenId, ring }: Omit<BetaSite, 'canBeAnti'>): boolean {
  if (!ring || leavingId === undefined) return true;
  const leavingFace = getRingFace(molecule, ring, [carbonId, leavingId]);
  const hydrogenFace = getRingFace(molecule, ring, [betaId, hydrogenId]);
  // A cyclic vicinal dihalide drawn without wedges is read as the trans isomer, which halogen addition makes.
  if (!leavingFace || !hydrogenFace) return !hasHalogen(molecule, betaId);
  return leavingFace !== hydrogenFace;
}

/** Leaves out bridgeheads, which cannot hold a C=C (Bredt's rule). */
export function findBetaSites({ molecule, carbonId, leavingId }: AlphaCarbon): BetaSite[] {
  if (isBridgehead(molecule, carbonId)) return [];
  return getNeighborIds(molecule, carbonId, 'C').flatMap((betaId) => {
    const [hydrogenId] = getHydrogenIds(molecule, betaId);
    if (hydrogenId === undefined || !isSp3Carbon(molecule, betaId) || isBridgehead(molecule, betaId)) return [];
    const ring = findGeometryFixingRing(molecule, [carbonId, betaId]);
    const opensRing = leavingId !== undefined && ring?.includes(leavingId);
    const alkene = describeAlkene(molecule, [carbonId, betaId]);
    const site = { molecule, carbonId, leavingId, betaId, hydrogenId, alkene, ring: opensRing ? undefined : ring };
    return [{ ...site, canBeAnti: canBeAnti(site) }];
  });
}

export function isEndocyclic(molecule: Molecule, doubleBond: readonly AtomId[]): boolean {
  return (findSmallestRing(molecule, doubleBond)?.length ?? 0) >= 5;
}

const LEADING_CRITERIA: readonly Criterion<BetaSite, BetaFeature>[] = [
  { feature: 'anti', getScore: (site) => Number(site.canBeAnti) },
  { feature: 'conjugation', getScore: (site) => site.alkene.conjugationCount },
];

const CRITERIA_BY_RULE: Record<'zaitsev' | 'hofmann', readonly Criterion<BetaSite, BetaFeature>[]> = {
  zaitsev: [
    ...LEADING_CRITERIA,
    { feature: 'substitution', getScore: (site) => site.alkene.substituentCount },
    { feature: 'acidity', getScore: (site) => Number(hasHalogen(site.molecule, site.betaId)) },
    { feature: 'endocyclic', getScore: (site) => Number(isEndocyclic(site.molecule, [site.carbonId, site.betaId])) },
  ],
  hofmann: [
    ...LEADING_CRITERIA,
    { feature: 'exposure', getScore: (site) => getHydrogenIds(site.molecule, site.betaId).length },
    { feature: 'hindrance', getScore: (site) => -countBranchedNeighbors(site.molecule, site.betaId, site.carbonId) },
  ],
};

export function rankBetaSites(
  sites: readonly BetaSite[],
  rule: keyof typeof CRITERIA_BY_RULE,
): Ranking<BetaSite, BetaFeature> {
  return rankCandidates(sites, CRITERIA_BY_RULE[rule]);
}
