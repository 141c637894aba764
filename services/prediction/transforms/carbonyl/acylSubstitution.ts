import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonylAcyl.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import {
  getAtom,
  getBondOrder,
  getFragment,
  getNeighborIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getEnolizableIds } from '../../selectivity/acidity';
import { getCarbonylReactivity } from '../../selectivity/carbonylReactivity';
import type { Factor, Transform, TransformContext, TransformResult } from '../../types';
import {
  cleaveWithAnion,
  hydrateNitrileInBase,
  substituteUnderAcid,
  substituteWithNeutralNucleophile,
} from './acylSteps';
import { findAcylTraps, getAlkoxyCarbonId, getNeutralNucleophile, isHydrolyzing } from './acylTraps';
import { getLeavingGroupName, neutralizeAnions } from './additionSteps';
import { getHydrolysisExtent } from './carbonylRelease';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteFactor,
  CARBON_PI_KINDS,
  explainSparedAlkene,
  explainSparedCarbonyl,
  isActivated,
  NOT_APPLICABLE,
  releasesUnstableGroup,
  reverseAnhydride,
  type SiteReaction,
  sortSites,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

/** The step of an acid-catalyzed substitution that gives the neutral tetrahedral intermediate. */
const TETRAHEDRAL_STEP_INDEX = 2;
/** The step of a basic nitrile hydrolysis that gives the amide. */
const AMIDE_STEP_INDEX = 3;

/** True for an ester whose alkoxy group is the one that the reagent would install. */
export function isAlreadyEsterOfReagent({ molecule, reagent }: TransformContext, site: FunctionalGroup): boolean {
  if (site.kind !== 'ester') return false;
  const [carbonId, , oxygenId] = site.atomIds;
  const [cleaved] = rewriteMolecule(molecule, { bonds: [[carbonId, oxygenId, 0]] });
  return hasSameConstitution(getFragment(cleaved, oxygenId), parseBundledSmiles(getNeutralNucleophile(reagent)));
}

function explainRetention(reaction: SiteReaction): Factor[] {
  const { context, site, values } = reaction;
  if (site.kind !== 'ester') return [];
  const centerId = getAlkoxyCarbonId(context.molecule, site);
  return getAtom(context.molecule, centerId).configuration
    ? [buildFactor(TEXT.retention, values, buildMoleculeFigure(context.molecule, [centerId, site.atomIds[2]]))]
    : [];
}

function explainSparedHydroxyl({ context, values }: SiteReaction): Factor[] {
  const [hydroxyl] = filterGroups(context.groups, 'phenol', 'alcohol');
  if (!hydroxyl) return [];
  const figure = buildMoleculeFigure(
    context.molecule,
    filterGroups(context.groups, hydroxyl.kind).flatMap(({ atomIds }) => atomIds),
  );
  return [buildFactor(TEXT.sparedHydroxyl, { ...values, other: GROUP_NAMES[hydroxyl.kind] }, figure)];
}

function runSubstitution(context: TransformContext, site: FunctionalGroup): SiteReaction {
  const nucleophile = getSpecies(context.reagent, 'nucleophile');
  const leavingGroup = getLeavingGroupName(context.molecule, site);
  const isAmine = nucleophile.smiles.startsWith('N');
  const product = isHydrolyzing(context.reagent) ? 'a carboxylic acid' : isAmine ? 'an amide' : 'an ester';
  const isAcetate = nucleophile.smiles.includes('=O');
  const reaction = startReaction(context, site, { leavingGroup, product: isAcetate ? 'an anhydride' : product });
  if (parseBundledSmiles(nucleophile.smiles).atoms.every(({ charge }) => charge === 0)) {
    substituteWithNeutralNucleophile(reaction.mechanism, nucleophile, site);
  } else {
    cleaveWithAnion(reaction, site.kind === 'nitrile' ? hydrateNitrileInBase(reaction.mechanism, site) : site);
    neutralizeAnions(reaction.mechanism, context.molecule);
  }
  return reaction;
}

function substituteActivatedGroup(context: TransformContext, site: FunctionalGroup): TransformResult {
  const { molecule, groups, reagent } = context;
  const reaction = runSubstitution(context, site);
  const mechanisms = [reaction.mechanism];
  if (site.kind === 'anhydride' && !isHydrolyzing(reagent)) {
    if (!areEquivalentAtoms(molecule, site.atomIds[0], site.atomIds[3])) return UNSUPPORTED;
    // The two carbonyls of a meso anhydride give enantiomers.
    mechanisms.push(runSubstitution(context, reverseAnhydride(site)).mechanism);
  }
  const isSaponifying = isHydrolyzing(reagent) && (hasTrait(reagent, 'strongBase') || hasTrait(reagent, 'heated'));
  const sparedGroups = filterGroups(groups, 'ketone', 'aldehyde', ...(isSaponifying ? [] : (['ester'] as const)));
  return {
    status: 'reacted',
    reactionId: site.kind === 'anhydride' ? 'anhydride_substitution' : 'acid_chloride_substitution',
    mechanisms,
    // With acid, an alcohol goes on to esterify the acid that an anhydride releases.
    extent: hasTrait(reagent, 'acidic') ? 'exhaustive' : 'everyGroup',
    claimedGroups: [
      ...sparedGroups,
      ...filterGroups(groups, 'alkylHalide', 'arylHalide', 'heteroarene', ...CARBON_PI_KINDS),
    ],
    explain: () =>
      buildExplanation(reaction, {
        summary: TEXT.activated.summary,
        labelIds: ['acylSubstitution'],
        sparedFactors: [
          ...explainSparedCarbonyl(reaction, sparedGroups),
          ...(filterGroups(groups, 'alkylHalide').length > 0
            ? [buildSiteFactor(TEXT.activated.alkylHalide, reaction)]
            : []),
        ],
        factors: [
          buildIntermediateFactor(TEXT.activated.factor, reaction, 0),
          ...(site.kind === 'anhydride' && !isHydrolyzing(reagent)
            ? [buildSiteFactor(TEXT.activated.oneAcylGroup, reaction)]
            : []),
        ],
      }),
    findTraps: () => findAcylTraps(reaction),
  };
}

/** Base takes a cyanohydrin back to its carbonyl compound faster than it hydrolyzes the nitrile. */
function isCyanohydrin({ molecule, groups }: TransformContext, site: FunctionalGroup): boolean {
  return (
    site.kind === 'nitrile' &&
    filterGroups(groups, 'alcohol').some(({ atomIds }) => getBondOrder(molecule, atomIds[0], site.atomIds[0]) > 0)
  );
}

function hydrolyzeInBase(context: TransformContext, site: FunctionalGroup): TransformResult {
  if (isCyanohydrin(context, site)) return UNSUPPORTED;
  const reaction = runSubstitution(context, site);
  const kind = site.kind as keyof typeof TEXT.basicHydrolysis;
  const text = TEXT.basicHydrolysis[kind];
  return {
    status: 'reacted',
    reactionId: kind === 'ester' ? 'saponification' : `${kind}_hydrolysis`,
    mechanisms: [reaction.mechanism],
    extent: 'everyGroup',
    claimedGroups: filterGroups(context.groups, 'carboxylicAcid', 'phenol', 'michaelAcceptor', 'heteroarene'),
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: kind === 'ester' ? ['saponification', 'acylSubstitution'] : ['hydrolysis'],
        sparedFactors: hasTrait(context.reagent, 'heated')
          ? []
          : explainSparedCarbonyl(reaction, filterGroups(context.groups, 'amide', 'nitrile')),
        factors: [
          buildIntermediateFactor(text.factor, reaction, kind === 'nitrile' ? AMIDE_STEP_INDEX : 0),
          ...explainRetention(reaction),
        ],
      }),
    findTraps: () => findAcylTraps(reaction),
  };
}

/** True for an ester of a 1,2-diol or of glycerol, as in a fat. */
function isPolyolEster(molecule: Molecule, site: FunctionalGroup): boolean {
  return getNeighborIds(molecule, getAlkoxyCarbonId(molecule, site), 'C').some(
    (id) => isSp3Carbon(molecule, id) && getNeighborIds(molecule, id, 'O').length === 1,
  );
}

/** An alkoxide exchanges with the ester of a fat, or where nothing can enolize; otherwise the enolate rules decide. */
function substituteEster(context: TransformContext): TransformResult {
  const { molecule, groups, reagent } = context;
  const isAlkoxide = hasTrait(reagent, 'strongBase');
  const canEnolize = groups.some(
    (group) => getCarbonylReactivity(group) >= 0 && getEnolizableIds(molecule, group.atomIds[0]).length > 0,
  );
  const site = sortSites(context).find((ester) => !isAlreadyEsterOfReagent(context, ester));
  if (!site || (isAlkoxide && canEnolize && !isPolyolEster(molecule, site))) return NOT_APPLICABLE;
  const reaction = runSubstitution(context, site);
  const text = isAlkoxide ? TEXT.alkoxideExchange : TEXT.aminolysis;
  const factor = isAlkoxide && canEnolize ? TEXT.alkoxideExchange.polyolFactor : text.factor;
  return {
    status: 'reacted',
    reactionId: isAlkoxide ? 'transesterification' : 'ester_aminolysis',
    mechanisms: [reaction.mechanism],
    extent: 'everyGroup',
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: ['acylSubstitution'],
        factors: [buildIntermediateFactor(factor, reaction, isAlkoxide ? 0 : 1), ...explainRetention(reaction)],
      }),
    findTraps: () => findAcylTraps(reaction),
  };
}

function substituteWithAcidCatalyst(context: TransformContext): TransformResult {
  const { groups, reagent } = context;
  const sites = context.sites.filter((site) => !isAlreadyEsterOfReagent(context, site));
  if (sites.length === 0)
    return {
      status: 'inert',
      reason: fillText(TEXT.sameEster, { nucleophile: getSpecies(reagent, 'nucleophile').name }),
    };
  const [site] = sortSites({ ...context, sites });
  const reaction = startReaction(context, site);
  substituteUnderAcid(reaction);
  const isHydrolysis = isHydrolyzing(reagent);
  const isFischer = site.kind === 'carboxylicAcid';
  const hydrolysisKind = site.kind as keyof typeof TEXT.acidicHydrolysis;
  const esterText = isFischer ? TEXT.fischer : TEXT.transesterification;
  const text = isHydrolysis ? TEXT.acidicHydrolysis[hydrolysisKind] : esterText;
  const esterReactionId = isFischer ? 'fischer_esterification' : 'transesterification';
  const ketones = isFischer ? filterGroups(groups, 'ketone') : [];
  return {
    status: 'reacted',
    reactionId: isHydrolysis ? `${hydrolysisKind}_hydrolysis` : esterReactionId,
    mechanisms: [reaction.mechanism],
    extent: getHydrolysisExtent(reagent),
    claimedGroups: [...filterGroups(groups, ...CARBON_PI_KINDS, 'heteroarene', 'sulfide'), ...ketones],
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: [
          isHydrolysis ? 'hydrolysis' : isFischer ? 'fischerEsterification' : 'transesterification',
          'acylSubstitution',
        ],
        sparedFactors: [
          ...(ketones.length > 0 ? [buildSiteFactor(TEXT.sparedKetone, reaction)] : []),
          ...(isFischer ? explainSparedHydroxyl(reaction) : []),
          ...explainSparedAlkene(reaction),
        ],
        factors: [
          buildIntermediateFactor(TEXT.activation, reaction, 0),
          buildIntermediateFactor(text.factor, reaction, TETRAHEDRAL_STEP_INDEX),
          ...explainRetention(reaction),
        ],
      }),
    findTraps: () => findAcylTraps(reaction),
  };
}

/** Every nucleophile that replaces the leaving group of an acid derivative and keeps its C=O. */
export const applyAcylSubstitution: Transform = (context) => {
  if (releasesUnstableGroup(context)) return UNSUPPORTED;
  const [site] = sortSites(context);
  if (isActivated(site)) return substituteActivatedGroup(context, site);
  if (hasTrait(context.reagent, 'acidic')) return substituteWithAcidCatalyst(context);
  return isHydrolyzing(context.reagent) ? hydrolyzeInBase(context, site) : substituteEster(context);
};
