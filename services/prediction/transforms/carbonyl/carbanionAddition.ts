import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonylOrganometallic.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getHydrogenIds } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getEnolizableIds } from '../../selectivity/acidity';
import type { Explanation, Transform, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { hydrolyzeImine } from './acidCatalysis';
import {
  attackElectrophile,
  getLeavingGroupName,
  neutralizeAnions,
  replaceLeavingGroup,
  toElectrophile,
} from './additionSteps';
import { addConjugately } from './conjugateAddition';
import { applyCarbanionCapture } from './grignardReagent';
import { findProticGroup, findQuenchingGroup } from './proticGroups';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteFactor,
  buildSiteTrap,
  explainFaces,
  explainSparedCarbonyl,
  findConjugatedAlkene,
  findSingleEnantiomerTraps,
  findSingleSite,
  getProducts,
  hasBridgedFaces,
  NOT_APPLICABLE,
  rewriteProducts,
  type SiteReaction,
  sortSites,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

function reportQuenching({ reagent }: TransformContext, group: FunctionalGroup): TransformResult {
  const values = { nucleophile: getSpecies(reagent, 'nucleophile').name, group: GROUP_NAMES[group.kind] };
  return { status: 'inert', reason: fillText(TEXT.quenched, values) };
}

function isAcylSite({ kind }: FunctionalGroup): boolean {
  return kind === 'ester' || kind === 'acidHalide';
}

/** Adds the reagent to each of `sites` and then works up. Returns the last carbon that was added. */
function addCarbanions({ context, mechanism }: SiteReaction, sites: readonly FunctionalGroup[]): AtomId {
  const carbanion = getSpecies(context.reagent, 'nucleophile');
  const addedIds = sites.map((site) => {
    if (!isAcylSite(site)) return attackElectrophile(mechanism, carbanion, toElectrophile(site)).nucleophile;
    replaceLeavingGroup(mechanism, carbanion, site);
    const name = getHydrogenIds(context.molecule, site.atomIds[0]).length > 0 ? 'new aldehyde' : 'new ketone';
    return attackElectrophile(mechanism, carbanion, { atomIds: site.atomIds, name }).nucleophile;
  });
  neutralizeAnions(mechanism, context.molecule, context.reagent.species.acid);
  filterGroups(sites, 'nitrile').forEach(({ atomIds }) => hydrolyzeImine(mechanism, atomIds));
  return addedIds[addedIds.length - 1];
}

/** Returns the pathway in which the reagent attacks the site once, and the workup follows. */
function stopAfterOneAddition({ context, site }: SiteReaction, isExpelled: boolean): Mechanism {
  const mechanism = new Mechanism(context.molecule);
  const carbanion = getSpecies(context.reagent, 'nucleophile');
  if (isExpelled) replaceLeavingGroup(mechanism, carbanion, site);
  else attackElectrophile(mechanism, carbanion, toElectrophile(site));
  neutralizeAnions(mechanism, context.molecule);
  return mechanism;
}

function findConjugateTraps(reaction: SiteReaction): TrapCandidate[] {
  const alkene = findConjugatedAlkene(reaction);
  if (!alkene) return [];
  const mechanism = new Mechanism(reaction.context.molecule);
  addConjugately(mechanism, getSpecies(reaction.context.reagent, 'nucleophile'), alkene);
  return [{ ...buildSiteTrap(TEXT.traps.conjugate, reaction, mechanism), alternativeReagentId: 'me2culi' }];
}

/** `addedId` is the carbon that has bonded to the carbonyl carbon. */
function findAdditionTraps(reaction: SiteReaction, addedId: AtomId): TrapCandidate[] {
  const { context, site } = reaction;
  const [carbonId, oxygenId] = site.atomIds;
  const { traps } = TEXT;
  if (isAcylSite(site)) {
    return [
      {
        ...buildSiteTrap(traps.addedOnce, reaction, stopAfterOneAddition(reaction, true)),
        alternativeReagentId: 'me2culi',
      },
      buildSiteTrap(
        traps.oneGroupAlcohol,
        reaction,
        rewriteProducts(reaction, { bonds: [[carbonId, addedId, 0]], discardedAtomIds: [addedId] }),
      ),
      buildSiteTrap(traps.nothingLeaves, reaction, stopAfterOneAddition(reaction, false)),
    ];
  }
  if (site.kind === 'nitrile') {
    return [
      buildSiteTrap(traps.addedTwice, reaction, context.predictWith(context.reagent.id, getProducts(reaction)[0])),
      buildSiteTrap(traps.imine, reaction, stopAfterOneAddition(reaction, false)),
    ];
  }
  const ketones = site.kind === 'aldehyde' ? rewriteProducts(reaction, { bonds: [[carbonId, oxygenId, 2]] }) : [];
  const ethers = rewriteProducts(reaction, {
    bonds: [
      [carbonId, addedId, 0],
      [oxygenId, addedId, 1],
    ],
  });
  return [
    ...findConjugateTraps(reaction),
    buildSiteTrap(traps.hydrogenReplaced, reaction, ketones),
    ...findSingleEnantiomerTraps(reaction),
    buildSiteTrap(traps.oxygenAttack, reaction, ethers),
    buildSiteTrap(traps.onlyReduced, reaction, 'nabh4'),
  ];
}

function explainGrignard(reaction: SiteReaction): Explanation {
  const { site, context } = reaction;
  const text = isAcylSite(site) ? TEXT.acyl : site.kind === 'nitrile' ? TEXT.nitrile : TEXT.carbonyl;
  const hasSeveralSites = context.sites.length > 1;
  const figure = buildMoleculeFigure(
    context.molecule,
    context.sites.flatMap(({ atomIds }) => atomIds),
  );
  return buildExplanation(reaction, {
    summary: text.summary,
    labelIds: ['grignardAddition'],
    factors: [
      ...(hasSeveralSites ? [buildFactor(TEXT.everySite, reaction.values, figure)] : []),
      text === TEXT.carbonyl
        ? buildSiteFactor(text.factor, reaction)
        : buildIntermediateFactor(text.factor, reaction, isAcylSite(site) ? 1 : 0),
      ...(findConjugatedAlkene(reaction) ? [buildSiteFactor(TEXT.directAddition, reaction)] : []),
      ...explainFaces(reaction),
    ],
  });
}

function getGrignardReactionId(site: FunctionalGroup): string {
  if (isAcylSite(site)) return 'grignard_double_addition';
  return site.kind === 'nitrile' ? 'grignard_nitrile_addition' : 'grignard_addition';
}

/** True where one C–H lies between two of the sites. It may be deprotonated ahead of any addition. */
export function hasDoublyActivatedHydrogen({ molecule, sites }: TransformContext): boolean {
  const alphaIds = sites.flatMap(({ atomIds }) => getEnolizableIds(molecule, atomIds[0]));
  return new Set(alphaIds).size < alphaIds.length;
}

/** All sites react in one mechanism, because a workup between them would leave an O–H that quenches the reagent. */
export const applyGrignardAddition: Transform = (context) => {
  const quenchingGroup = findQuenchingGroup(context);
  if (quenchingGroup) return reportQuenching(context, quenchingGroup);
  if (hasDoublyActivatedHydrogen(context)) return UNSUPPORTED;
  const sites = sortSites(context);
  const [site] = sites;
  const leavingGroup = isAcylSite(site) ? getLeavingGroupName(context.molecule, site) : '';
  const reaction = startReaction(context, site, { leavingGroup });
  const addedId = addCarbanions(reaction, sites);
  if (sites.some((other) => hasBridgedFaces({ ...reaction, site: other }))) return UNSUPPORTED;
  const findPartialTraps = (): TrapCandidate[] => {
    const partial = startReaction(context, site);
    addCarbanions(partial, [site]);
    return [buildSiteTrap(TEXT.traps.oneSite, reaction, partial.mechanism)];
  };
  return {
    status: 'reacted',
    reactionId: getGrignardReactionId(site),
    mechanisms: [reaction.mechanism],
    explain: () => explainGrignard(reaction),
    findTraps: () => (sites.length > 1 ? findPartialTraps() : findAdditionTraps(reaction, addedId)),
  };
};

/** The acetylide is either the reagent or, where the reagent is the carbonyl compound, the reactant. */
export const applyAcetylideAddition: Transform = (context) => {
  const isReactantNucleophile = context.reagent.species.electrophile !== undefined;
  const acetylides = filterGroups(context.sites, 'acetylide');
  if (!isReactantNucleophile) return acetylides.length > 0 ? UNSUPPORTED : addAcetylideReagent(context);
  return acetylides.length > 0 ? applyCarbanionCapture(context) : NOT_APPLICABLE;
};

function addAcetylideReagent(context: TransformContext): TransformResult {
  const proticGroup = findProticGroup(context);
  if (proticGroup)
    return ['amine', 'arylAmine'].includes(proticGroup.kind) ? UNSUPPORTED : reportQuenching(context, proticGroup);
  const site = findSingleSite(context);
  if (!site) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const addedId = addCarbanions(reaction, [site]);
  if (hasBridgedFaces(reaction)) return UNSUPPORTED;
  return {
    status: 'reacted',
    reactionId: 'acetylide_carbonyl_addition',
    mechanisms: [reaction.mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.acetylide.summary,
        labelIds: ['nucleophilicAddition'],
        sparedFactors: explainSparedCarbonyl(reaction),
        factors: [
          buildSiteFactor(TEXT.acetylide.factor, reaction),
          ...(findConjugatedAlkene(reaction) ? [buildSiteFactor(TEXT.directAddition, reaction)] : []),
          ...explainFaces(reaction),
        ],
      }),
    findTraps: () => findAdditionTraps(reaction, addedId),
  };
}

function findCyanohydrinTraps(reaction: SiteReaction, cyanideId: AtomId): TrapCandidate[] {
  const [carbonId, oxygenId] = reaction.site.atomIds;
  const { traps } = TEXT;
  const withoutOxygen = rewriteProducts(reaction, { bonds: [[carbonId, oxygenId, 0]], discardedAtomIds: [oxygenId] });
  const ethers = rewriteProducts(reaction, {
    bonds: [
      [carbonId, cyanideId, 0],
      [oxygenId, cyanideId, 1],
    ],
  });
  return [
    ...findSingleEnantiomerTraps(reaction),
    buildSiteTrap(traps.oxygenLost, reaction, withoutOxygen),
    buildSiteTrap(traps.oxygenAttack, reaction, ethers),
    buildSiteTrap(
      traps.nitrileHydrolyzed,
      reaction,
      getProducts(reaction).flatMap((product) => reaction.context.predictWith('h3o_heat', product)),
    ),
  ];
}

export const applyCyanohydrinFormation: Transform = (context) => {
  const site = findSingleSite(context);
  if (!site) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  const cyanideId = addCarbanions(reaction, [site]);
  if (hasBridgedFaces(reaction)) return UNSUPPORTED;
  return {
    status: 'reacted',
    reactionId: 'cyanohydrin_formation',
    mechanisms: [reaction.mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.cyanohydrin.summary,
        labelIds: ['cyanohydrin', 'nucleophilicAddition'],
        sparedFactors: explainSparedCarbonyl(reaction),
        factors: [buildIntermediateFactor(TEXT.cyanohydrin.factor, reaction, 0), ...explainFaces(reaction)],
      }),
    findTraps: () => findCyanohydrinTraps(reaction, cyanideId),
  };
};
