import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/carbonyl.json';
import TEXT from '../../../../data/text/carbonylOrganometallic.json';
import { fillText } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getElement, getNeighborIds, isCarbonylCarbon, type Molecule } from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { isChiralityCenter } from '../../../chemistry/stereogenicity';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getCarbonylReactivity } from '../../selectivity/carbonylReactivity';
import { rankCandidates } from '../../selectivity/rankCandidates';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { attackElectrophile, getAtomName, neutralizeAnions } from './additionSteps';
import { findQuenchingGroup } from './proticGroups';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteFactor,
  buildSiteTrap,
  rewriteProducts,
  type SiteReaction,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

/** Least reactive first. */
const INSERTABLE_HALOGENS = ['Cl', 'Br', 'I'];

/** Returns the halides other than fluorides. */
export function getReactiveHalides({ molecule, sites }: TransformContext): FunctionalGroup[] {
  return sites.filter(({ atomIds }) => INSERTABLE_HALOGENS.includes(getElement(molecule, atomIds[1])));
}

/** Returns the only halide, or the one with the weakest bond among several on aromatic rings. */
function findInsertionSite(molecule: Molecule, halides: readonly FunctionalGroup[]): FunctionalGroup | undefined {
  if (halides.length > 1 && halides.some(({ kind }) => kind !== 'arylHalide')) return undefined;
  const { favored } = rankCandidates(halides, [
    { feature: 'halogen', getScore: ({ atomIds }) => INSERTABLE_HALOGENS.indexOf(getElement(molecule, atomIds[1])) },
  ]);
  return favored.length === 1 ? favored[0] : undefined;
}

/** An sp³ carbon passes through a flat radical and loses its configuration. An sp² carbon keeps its geometry. */
function insertMagnesium({ mechanism, site, values }: SiteReaction): AtomId {
  const [carbon, halogen] = site.atomIds;
  const [metal] = mechanism.addSpecies('[Mg]');
  const templates =
    site.kind === 'alkylHalide' ? [STEPS.halogenAbstraction, STEPS.radicalCapture] : [STEPS.magnesiumInsertion];
  templates.forEach((template) => mechanism.applyStep(template, { carbon, halogen, metal }, values));
  return metal;
}

function findFormationTraps(reaction: SiteReaction, magnesiumId: AtomId): TrapCandidate[] {
  const { context, site } = reaction;
  const [carbonId, halogenId] = site.atomIds;
  const removal: Rewrite = { bonds: [[carbonId, halogenId, 0]], discardedAtomIds: [halogenId] };
  const withoutHalogen = rewriteProducts(reaction, {
    bonds: [[carbonId, magnesiumId, 0]],
    substituents: [[carbonId, 'O']],
    discardedAtomIds: [magnesiumId],
  });
  return [
    buildSiteTrap(TEXT.traps.protonated, reaction, rewriteMolecule(context.molecule, removal)),
    buildSiteTrap(
      TEXT.traps.solventReacts,
      reaction,
      rewriteMolecule(context.molecule, { ...removal, substituents: [[carbonId, 'OCC']] }),
    ),
    buildSiteTrap(TEXT.traps.substituted, reaction, site.kind === 'vinylHalide' ? [] : withoutHalogen),
  ];
}

export const applyGrignardFormation: Transform = (context) => {
  const halides = getReactiveHalides(context);
  if (halides.length === 0) return { status: 'inert', reason: TEXT.formation.fluoride };
  const incompatibleGroup =
    findQuenchingGroup(context) ??
    context.groups.find((group) => getCarbonylReactivity(group) >= 0 || group.kind === 'nitro');
  if (incompatibleGroup) {
    return {
      status: 'inert',
      reason: fillText(TEXT.formation.incompatible, { group: GROUP_NAMES[incompatibleGroup.kind] }),
    };
  }
  const site = findInsertionSite(context.molecule, halides);
  if (!site) return UNSUPPORTED;
  const reaction = startReaction(context, site, { halogen: getAtomName(context.molecule, site.atomIds[1]) });
  const magnesiumId = insertMagnesium(reaction);
  const [carbonId] = site.atomIds;
  return {
    status: 'reacted',
    reactionId: 'grignard_formation',
    mechanisms: [reaction.mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.formation.summary,
        labelIds: ['grignardReagent'],
        sparedFactors: context.sites.length > 1 ? [buildSiteFactor(TEXT.formation.weakestBond, reaction)] : [],
        factors: [
          buildFactor(
            TEXT.formation.factor,
            reaction.values,
            buildMoleculeFigure(
              reaction.mechanism.molecule,
              [carbonId, magnesiumId],
              [{ atomId: carbonId, text: 'δ−' }],
            ),
          ),
          ...(isChiralityCenter(context.molecule, carbonId)
            ? [buildIntermediateFactor(TEXT.formation.stereo, reaction, 0)]
            : []),
        ],
      }),
    findTraps: () => findFormationTraps(reaction, magnesiumId),
  };
};

/** `atomIds` is [nucleophilic carbon, electrophilic carbon, attacked oxygen]. */
function findCaptureTraps(
  reaction: SiteReaction,
  [nucleophileId, carbonId, oxygenId]: readonly AtomId[],
): TrapCandidate[] {
  const { traps } = TEXT;
  const { molecule } = reaction.mechanism;
  const removal: Rewrite = { bonds: [[nucleophileId, carbonId, 0]], discardedAtomIds: [carbonId] };
  const protonated = buildSiteTrap(traps.protonatedFirst, reaction, rewriteProducts(reaction, removal));
  const onOxygen = rewriteProducts(reaction, {
    bonds: [
      [nucleophileId, carbonId, 0],
      [nucleophileId, oxygenId, 1],
    ],
  });
  const isAlkynyl = reaction.site.kind === 'acetylide';
  const alcohols = isAlkynyl ? [] : rewriteProducts(reaction, { ...removal, substituents: [[nucleophileId, 'O']] });
  if (isCarbonylCarbon(molecule, carbonId)) {
    const aldehydes = rewriteProducts(reaction, { bonds: [[carbonId, oxygenId, 0]], discardedAtomIds: [oxygenId] });
    return [
      buildSiteTrap(traps.wrongOxidationLevel, reaction, 'formaldehyde'),
      { ...protonated, alternativeReagentId: 'h2o' },
      buildSiteTrap(traps.oxygenDropped, reaction, aldehydes),
      buildSiteTrap(traps.oxygenAttack, reaction, isAlkynyl ? [] : onOxygen),
    ];
  }
  const [methylId] = getNeighborIds(molecule, carbonId, 'C').filter((id) => id !== nucleophileId);
  const keptCarbonyl: Rewrite =
    methylId === undefined
      ? { bonds: [[carbonId, oxygenId, 2]] }
      : {
          bonds: [
            [nucleophileId, carbonId, 0],
            [nucleophileId, methylId, 1],
            [carbonId, oxygenId, 2],
          ],
        };
  return [
    buildSiteTrap(
      methylId === undefined ? traps.carbonylKept : traps.alphaAttack,
      reaction,
      rewriteProducts(reaction, keptCarbonyl),
    ),
    buildSiteTrap(traps.carbonsMissing, reaction, alcohols),
    { ...protonated, alternativeReagentId: 'h2o' },
    buildSiteTrap(traps.oxygenAttack, reaction, onOxygen),
  ];
}

/** A Grignard reagent or an acetylide attacks the C=O of the reagent. */
export const applyCarbanionCapture: Transform = (context) => {
  if (context.sites.length > 1) return UNSUPPORTED;
  const [site] = context.sites;
  const electrophile = getSpecies(context.reagent, 'electrophile');
  const nucleophile = {
    atomId: site.atomIds[site.kind === 'acetylide' ? 1 : 0],
    name: `the ${GROUP_NAMES[site.kind]}`,
  };
  const reaction = startReaction(context, site, { nucleophile: nucleophile.name, electrophile: electrophile.name });
  const { mechanism } = reaction;
  const [carbonId] = mechanism.addSpecies(electrophile.smiles);
  const oxygenIds = getNeighborIds(mechanism.molecule, carbonId, 'O');
  const isCarboxylation = oxygenIds.length === 2;
  attackElectrophile(mechanism, nucleophile, {
    atomIds: [carbonId, oxygenIds[0]],
    name: `C=O of ${electrophile.name}`,
  });
  neutralizeAnions(mechanism, context.molecule);
  const text = isCarboxylation ? TEXT.carboxylation : TEXT.capture;
  const alcoholReactionId = site.kind === 'acetylide' ? 'acetylide_carbonyl_addition' : 'grignard_chain_extension';
  return {
    status: 'reacted',
    reactionId: isCarboxylation ? 'grignard_carboxylation' : alcoholReactionId,
    mechanisms: [mechanism],
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: [isCarboxylation ? 'carboxylation' : 'nucleophilicAddition'],
        factors: [
          buildFactor(
            text.factor,
            reaction.values,
            buildMoleculeFigure(mechanism.steps[0].after, [nucleophile.atomId, carbonId]),
          ),
        ],
      }),
    findTraps: () => findCaptureTraps(reaction, [nucleophile.atomId, carbonId, oxygenIds[0]]),
  };
};
