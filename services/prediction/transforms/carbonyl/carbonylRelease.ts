import { hasTrait } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import TEXT from '../../../../data/text/carbonylCondensation.json';
import { sortBy } from '../../../../utils/collections';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  type AtomPair,
  findPiPartnerId,
  getElement,
  getHeavyNeighborIds,
  getNeighborIds,
  isCarbonylCarbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing, isBridgehead } from '../../../chemistry/rings';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { HYDRONIUM, WATER } from '../../mechanism/protonTransfers';
import type { ReactedResult, Transform, TrapCandidate } from '../../types';
import { STABLE_RING_SIZES } from './acetalFormation';
import { captureCation, cleaveHemiacetal, expelUnderAcid, hydrolyzeImine, hydrolyzeIminium } from './acidCatalysis';
import { protonateAlphaCarbon } from './additionSteps';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteTrap,
  CARBON_PI_KINDS,
  explainFaces,
  explainSparedAlkene,
  rewriteProducts,
  type SiteReaction,
  sortSites,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

/** Hot acid goes on to act on the groups that a hydrolysis has formed. */
export function getHydrolysisExtent(reagent: Reagent): ReactedResult['extent'] {
  return hasTrait(reagent, 'heated') && hasTrait(reagent, 'acidic') ? 'exhaustive' : 'everyGroup';
}

function buildHydrolysisResult(
  reaction: SiteReaction,
  details: Pick<ReactedResult, 'reactionId' | 'findTraps'> & { text: typeof TEXT.acetalHydrolysis; stepIndex: number },
): ReactedResult {
  const { context } = reaction;
  const { text, stepIndex, ...result } = details;
  return {
    ...result,
    status: 'reacted',
    mechanisms: [reaction.mechanism],
    extent: getHydrolysisExtent(context.reagent),
    claimedGroups: filterGroups(context.groups, ...CARBON_PI_KINDS, 'alcohol', 'hemiacetal'),
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: ['hydrolysis'],
        sparedFactors: explainSparedAlkene(reaction),
        factors: [buildIntermediateFactor(text.factor, reaction, stepIndex), ...explainFaces(reaction)],
      }),
  };
}

/** A five- or six-membered ring through only one of the oxygens, as in a glycoside, stays closed as a hemiacetal. */
export const applyAcetalHydrolysis: Transform = (context) => {
  const { molecule } = context;
  const [site] = sortSites(context);
  const [carbonId, ...oxygenIds] = site.atomIds;
  const ringOxygenIds = findSmallestRing(molecule, site.atomIds)
    ? []
    : oxygenIds.filter((id) => STABLE_RING_SIZES.includes(findSmallestRing(molecule, [carbonId, id])?.length ?? 0));
  if (ringOxygenIds.length > 1 || isBridgehead(molecule, carbonId)) return UNSUPPORTED;
  const [leavingId, donorId] = sortBy(
    sortBy(oxygenIds, (id) => getSymmetryClasses(molecule)[id]),
    (id) => Number(ringOxygenIds.includes(id)),
  );
  const reaction = startReaction(context, site);
  const { mechanism } = reaction;
  expelUnderAcid(
    mechanism,
    { atomIds: [carbonId, donorId, leavingId], leavingGroup: 'one alcohol group' },
    { acid: HYDRONIUM, site: 'acetal oxygen' },
  );
  const hydroxylId = captureCation(
    mechanism,
    { atomIds: [carbonId, donorId], name: 'oxocarbenium ion' },
    { nucleophile: WATER, base: WATER, site: 'the added oxygen' },
  );
  const hemiacetal = mechanism.clone();
  const isGlycoside = ringOxygenIds.length > 0;
  if (!isGlycoside) cleaveHemiacetal(mechanism, [carbonId, hydroxylId, donorId]);
  const findGlycosideTraps = (): TrapCandidate[] => [
    buildSiteTrap(
      TEXT.traps.acetalReduced,
      reaction,
      rewriteProducts(reaction, { bonds: [[carbonId, hydroxylId, 0]], discardedAtomIds: [hydroxylId] }),
    ),
  ];
  const findCarbonylTraps = (): TrapCandidate[] => [
    buildSiteTrap(TEXT.traps.stopsAtHemiacetal, reaction, hemiacetal),
    ...findReleasedCarbonylTraps(reaction, hydroxylId),
  ];
  return buildHydrolysisResult(reaction, {
    reactionId: 'acetal_hydrolysis',
    text: isGlycoside ? TEXT.glycosideHydrolysis : TEXT.acetalHydrolysis,
    stepIndex: 1,
    findTraps: isGlycoside ? findGlycosideTraps : findCarbonylTraps,
  });
};

/** `oxygenId` is the oxygen of the C=O that the hydrolysis has formed. */
function findReleasedCarbonylTraps(reaction: SiteReaction, oxygenId: AtomId): TrapCandidate[] {
  const [carbonId] = reaction.site.atomIds;
  const bonds = [[carbonId, oxygenId, 1] as const];
  return [
    buildSiteTrap(TEXT.traps.hydrolyzedToAlcohol, reaction, rewriteProducts(reaction, { bonds })),
    buildSiteTrap(TEXT.traps.hydrate, reaction, rewriteProducts(reaction, { bonds, substituents: [[carbonId, 'O']] })),
  ];
}

export const applyImineHydrolysis: Transform = (context) => {
  const { molecule } = context;
  const [group] = sortSites(context);
  const isEnamine = group.kind === 'enamine';
  const site = { ...group, atomIds: group.atomIds.slice(-2) };
  const [carbonId, nitrogenId] = site.atomIds;
  const isEnamide = getNeighborIds(molecule, nitrogenId).some((id) => isCarbonylCarbon(molecule, id));
  const hasOtherHeteroatom = getHeavyNeighborIds(molecule, carbonId).some(
    (id) => id !== nitrogenId && getElement(molecule, id) !== 'C',
  );
  if (isEnamide || hasOtherHeteroatom) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const { mechanism } = reaction;
  if (isEnamine) {
    protonateAlphaCarbon(mechanism, group.atomIds, HYDRONIUM);
    hydrolyzeIminium(mechanism, site.atomIds);
  } else {
    hydrolyzeImine(mechanism, site.atomIds);
  }
  const [alphaId] = group.atomIds;
  const hydrate = (pair: AtomPair, hydroxylCarbonId: AtomId): Molecule[] =>
    rewriteMolecule(molecule, { bonds: [[...pair, 1]], substituents: [[hydroxylCarbonId, 'O']] });
  return buildHydrolysisResult(reaction, {
    reactionId: 'imine_enamine_hydrolysis',
    text: isEnamine ? TEXT.enamineHydrolysis : TEXT.imineHydrolysis,
    stepIndex: 0,
    findTraps: () => [
      buildSiteTrap(TEXT.traps.hydratedLikeAlkene, reaction, isEnamine ? hydrate([alphaId, carbonId], alphaId) : []),
      buildSiteTrap(
        TEXT.traps.stopsAtCarbinolamine,
        reaction,
        hydrate([carbonId, isEnamine ? alphaId : nitrogenId], carbonId),
      ),
      ...findReleasedCarbonylTraps(reaction, findPiPartnerId(mechanism.molecule, carbonId) as AtomId),
    ],
  });
};
