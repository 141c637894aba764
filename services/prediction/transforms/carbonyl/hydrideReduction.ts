import type { GroupKind } from '../../../../data/groupKinds';
import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonylReduction.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getHydrogenIds, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { invertCenters } from '../../../chemistry/stereo';
import { assessAlkeneFace, isOnOpenFace } from '../../selectivity/alkeneFace';
import { getCarbonylReactivity } from '../../selectivity/carbonylReactivity';
import type { Explanation, Transform, TransformContext, TrapCandidate } from '../../types';
import { getLeavingGroupName } from './additionSteps';
import { reduceFully, reduceOnce } from './hydrideSteps';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteFactor,
  buildSiteTrap,
  explainFaces,
  explainSparedAlkene,
  explainSparedCarbonyl,
  findConjugatedAlkene,
  findSingleEnantiomerTraps,
  getProducts,
  hasBridgedFaces,
  releasesUnstableGroup,
  rewriteProducts,
  type SiteReaction,
  sortSites,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

type Substrate = keyof typeof TEXT.substrates;

const SUBSTRATES_BY_KIND: Partial<Record<GroupKind, Substrate>> = {
  aldehyde: 'carbonyl',
  ketone: 'carbonyl',
  hemiacetal: 'hemiacetal',
  imine: 'imine',
  carboxylicAcid: 'acid',
  ester: 'acyl',
  acidHalide: 'acyl',
  anhydride: 'acyl',
  amide: 'amide',
  nitrile: 'nitrile',
  azide: 'azide',
};

const LIALH4_REACTION_IDS: Partial<Record<Substrate, string>> = {
  acid: 'lialh4_acid_ester_reduction',
  acyl: 'lialh4_acid_ester_reduction',
  amide: 'amide_reduction',
  nitrile: 'nitrile_reduction',
  azide: 'azide_reduction',
};

function findAlkeneTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const alkenes = filterGroups(context.groups, 'alkene', 'conjugatedAlkene', 'michaelAcceptor');
  if (alkenes.length === 0) return [];
  const bonds = alkenes.map(({ atomIds: [firstId, secondId] }) => [firstId, secondId, 1] as const);
  const bothReduced = buildSiteTrap(TEXT.traps.alkeneToo, reaction, rewriteProducts(reaction, { bonds }));
  if (!findConjugatedAlkene(reaction) || !['aldehyde', 'ketone'].includes(site.kind)) return [bothReduced];
  const conjugate = buildSiteTrap(TEXT.traps.conjugate, reaction, rewriteMolecule(context.molecule, { bonds }));
  return [bothReduced, { ...conjugate, alternativeReagentId: 'h2_pdc' }];
}

function findNitroTraps(reaction: SiteReaction): TrapCandidate[] {
  const { groups, predictWith } = reaction.context;
  if (filterGroups(groups, 'nitro').length === 0) return [];
  const amines = getProducts(reaction).flatMap((product) => predictWith('fe_hcl', product));
  return [buildSiteTrap(TEXT.traps.nitroToo, reaction, amines)];
}

/** Returns the reactant with the leaving atom of its site replaced by hydrogen. */
function rewriteAsAldehyde({ context, site }: SiteReaction): Molecule[] {
  const [carbonId, , leavingId] = site.atomIds;
  const isLeavingGroupKept = site.kind === 'ester' || findSmallestRing(context.molecule, [carbonId, leavingId]);
  return rewriteMolecule(context.molecule, {
    bonds: [[carbonId, leavingId, 0]],
    discardedAtomIds: isLeavingGroupKept ? [] : [leavingId],
  });
}

function findSubstrateTraps(reaction: SiteReaction, substrate: Substrate): TrapCandidate[] {
  const { context, site } = reaction;
  const [carbonId, heteroatomId] = site.atomIds;
  const { traps } = TEXT;
  const { solvent } = context.reagent.species;
  const rewrite = (edit: Rewrite): Molecule[] => rewriteMolecule(context.molecule, edit);
  const removal: Rewrite = { bonds: [[carbonId, heteroatomId, 0]], discardedAtomIds: [heteroatomId] };
  const buildAldehydeTrap = (): TrapCandidate => ({
    ...buildSiteTrap(traps.aldehyde, reaction, rewriteAsAldehyde(reaction)),
    alternativeReagentId: 'dibal',
  });
  switch (substrate) {
    case 'carbonyl':
      return [
        { ...buildSiteTrap(traps.deoxygenated, reaction, rewrite(removal)), alternativeReagentId: 'wolff_kishner' },
        buildSiteTrap(traps.oxidized, reaction, site.kind === 'aldehyde' ? 'tollens' : []),
        buildSiteTrap(
          traps.solventAdded,
          reaction,
          solvent ? rewrite({ bonds: [[carbonId, heteroatomId, 1]], substituents: [[carbonId, solvent.smiles]] }) : [],
        ),
      ];
    case 'acid':
      return [buildAldehydeTrap(), buildSiteTrap(traps.deoxygenated, reaction, rewriteProducts(reaction, removal))];
    case 'acyl':
      return [
        buildAldehydeTrap(),
        ...(site.kind === 'ester' ? [buildSiteTrap(traps.ether, reaction, rewrite(removal))] : []),
      ];
    case 'amide': {
      const alcohols = rewriteAsAldehyde(reaction).flatMap((aldehyde) =>
        rewriteMolecule(aldehyde, { bonds: [[carbonId, heteroatomId, 1]] }),
      );
      return [
        buildSiteTrap(traps.amideToAlcohol, reaction, alcohols),
        buildSiteTrap(traps.carbinolamine, reaction, rewrite({ bonds: [[carbonId, heteroatomId, 1]] })),
        buildSiteTrap(traps.amideToAldehyde, reaction, rewriteAsAldehyde(reaction)),
      ];
    }
    case 'nitrile': {
      const shortened = getNeighborIds(context.molecule, carbonId, 'C').flatMap((alphaId) =>
        rewrite({ bonds: [[alphaId, carbonId, 0]], substituents: [[alphaId, 'N']], discardedAtomIds: [carbonId] }),
      );
      return [
        buildSiteTrap(traps.lostCarbon, reaction, shortened),
        buildSiteTrap(traps.nitrileToAldehyde, reaction, 'dibal'),
        buildSiteTrap(traps.nitrileToAlcohol, reaction, rewrite({ ...removal, substituents: [[carbonId, 'O']] })),
        buildSiteTrap(traps.imine, reaction, rewrite({ bonds: [[carbonId, heteroatomId, 2]] })),
      ];
    }
    case 'azide':
      return [
        buildSiteTrap(
          traps.azideAsNitrile,
          reaction,
          rewriteProducts(reaction, { ...removal, substituents: [[carbonId, 'CN']] }),
        ),
        buildSiteTrap(traps.azideRemoved, reaction, rewriteProducts(reaction, removal)),
        buildSiteTrap(
          traps.azideToAlcohol,
          reaction,
          rewriteProducts(reaction, { ...removal, substituents: [[carbonId, 'O']] }),
        ),
      ];
    case 'imine':
      return [buildSiteTrap(traps.imineHydrolyzed, reaction, 'h3o')];
    case 'hemiacetal':
      return [buildSiteTrap(traps.stillClosed, reaction, rewrite(removal))];
  }
}

/** Returns the C=X groups that this reagent cannot reduce. */
function getSparedGroups({ groups, reagent }: TransformContext): FunctionalGroup[] {
  return filterGroups(groups, ...reagent.inertGroups);
}

function explainReduction(reaction: SiteReaction, substrate: Substrate, isFaceSelective = false): Explanation {
  const { summary, factor } = TEXT.substrates[substrate];
  const isEnone = substrate === 'carbonyl' && findConjugatedAlkene(reaction) !== undefined;
  const isStepwise = ['acyl', 'amide'].includes(substrate);
  const faceFactors = isFaceSelective ? [buildSiteFactor(TEXT.openFace, reaction)] : explainFaces(reaction);
  return buildExplanation(reaction, {
    summary,
    labelIds: ['hydrideReduction'],
    sparedFactors: [
      ...explainSparedCarbonyl(reaction, getSparedGroups(reaction.context)),
      ...(isEnone ? [buildSiteFactor(TEXT.directAddition, reaction)] : explainSparedAlkene(reaction)),
    ],
    factors: [
      isStepwise ? buildIntermediateFactor(factor, reaction, 1) : buildSiteFactor(factor, reaction),
      ...(substrate === 'azide' ? [] : faceFactors),
    ],
  });
}

function findReductionTraps(reaction: SiteReaction, substrate: Substrate): TrapCandidate[] {
  const hasSparedCarbonyl = getSparedGroups(reaction.context).some((group) => getCarbonylReactivity(group) >= 0);
  return [
    ...(hasSparedCarbonyl ? [buildSiteTrap(TEXT.traps.tooStrong, reaction, 'lialh4')] : []),
    ...findNitroTraps(reaction),
    ...findAlkeneTraps(reaction),
    ...findSubstrateTraps(reaction, substrate),
    ...(substrate === 'azide' ? [] : findSingleEnantiomerTraps(reaction)),
  ];
}

/**
 * Keeps the isomers in which hydride has added to the open face of a bridged ketone, and returns their epimers.
 * Undefined means that neither bridge shields a face.
 */
function retainOpenFace(reaction: SiteReaction): Molecule[] | undefined {
  const [carbonId, oxygenId] = reaction.site.atomIds;
  const face = assessAlkeneFace(reaction.context.molecule, [carbonId, oxygenId]);
  if (face.kind !== 'shielded') return undefined;
  reaction.mechanism.retainIsomers((after) =>
    isOnOpenFace(after, face, [[carbonId, getHydrogenIds(after, carbonId)[0]]]),
  );
  return getProducts(reaction).map((product) => invertCenters(product, [carbonId]));
}

/** NaBH₄ and LiAlH₄. The reaction records decide which groups each of them reaches. */
export const applyHydrideReduction: Transform = (context) => {
  if (releasesUnstableGroup(context)) return UNSUPPORTED;
  const [site] = sortSites(context);
  const substrate = SUBSTRATES_BY_KIND[site.kind] as Substrate;
  const leavingGroup = substrate === 'acyl' ? getLeavingGroupName(context.molecule, site) : '';
  const reaction = startReaction(context, site, { leavingGroup });
  reduceFully(reaction);
  const hinderedProducts = substrate === 'carbonyl' && hasBridgedFaces(reaction) ? retainOpenFace(reaction) : [];
  if (!hinderedProducts) return UNSUPPORTED;
  const isFaceSelective = hinderedProducts.length > 0;
  return {
    status: 'reacted',
    reactionId: hasTrait(context.reagent, 'mild')
      ? 'nabh4_reduction'
      : (LIALH4_REACTION_IDS[substrate] ?? 'lialh4_carbonyl_reduction'),
    mechanisms: [reaction.mechanism],
    extent: 'everyGroup',
    explain: () => explainReduction(reaction, substrate, isFaceSelective),
    findTraps: () => [
      { ...buildSiteTrap(TEXT.traps.hinderedFace, reaction, hinderedProducts), occurrence: 'minor' },
      ...findReductionTraps(reaction, substrate),
    ],
  };
};

function isLactone({ context, site }: SiteReaction): boolean {
  return site.kind === 'ester' && findSmallestRing(context.molecule, [site.atomIds[2]]) !== undefined;
}

function findPartialReductionTraps(reaction: SiteReaction): TrapCandidate[] {
  const { site } = reaction;
  if (site.kind !== 'ester' && site.kind !== 'nitrile') return findSubstrateTraps(reaction, 'carbonyl');
  const [carbonId, heteroatomId] = site.atomIds;
  const bonds = [[carbonId, heteroatomId, site.kind === 'ester' ? 1 : 2] as const];
  return [
    buildSiteTrap(TEXT.traps.overReduced, reaction, 'lialh4'),
    buildSiteTrap(
      TEXT.traps.beforeWorkup,
      reaction,
      isLactone(reaction) ? [] : rewriteMolecule(reaction.context.molecule, { bonds }),
    ),
    buildSiteTrap(TEXT.traps.hydrolyzed, reaction, 'h3o_heat'),
  ];
}

/** One equivalent of cold DIBAL-H, which the rules cover only for a molecule with a single reducible group. */
export const applyPartialReduction: Transform = (context) => {
  if (context.sites.length > 1) return UNSUPPORTED;
  const [site] = context.sites;
  const reaction = startReaction(context, site);
  reduceOnce(reaction);
  if (hasBridgedFaces(reaction)) return UNSUPPORTED;
  const isPartial = site.kind === 'ester' || site.kind === 'nitrile';
  return {
    status: 'reacted',
    reactionId: 'dibal_reduction',
    mechanisms: [reaction.mechanism],
    explain: () =>
      isPartial
        ? buildExplanation(reaction, {
            summary: TEXT.partial.summary,
            labelIds: ['partialReduction'],
            sparedFactors: explainSparedAlkene(reaction),
            factors: [
              buildIntermediateFactor(TEXT.partial.factor, reaction, 1),
              ...(isLactone(reaction) ? [buildSiteFactor(TEXT.partial.lactone, reaction)] : []),
            ],
          })
        : explainReduction(reaction, 'carbonyl'),
    findTraps: () => findPartialReductionTraps(reaction),
  };
};
