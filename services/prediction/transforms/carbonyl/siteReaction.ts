import { GROUP_NAMES, type GroupKind } from '../../../../data/groupKinds';
import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/carbonyl.json';
import { maxBy, sortBy } from '../../../../utils/collections';
import { fillText, type TextValues } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  getElement,
  getFragment,
  getHeavyNeighborIds,
  getNeighborIds,
  hasAtom,
  type Molecule,
} from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { isInBridgedRing } from '../../../chemistry/rings';
import { isClockwise } from '../../../chemistry/stereo';
import { isChiralityCenter } from '../../../chemistry/stereogenicity';
import { areEquivalentAtoms, getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { removeReagentFragments } from '../../products';
import { getCarbonylReactivity, rankCarbonyls } from '../../selectivity/carbonylReactivity';
import type { Explanation, Factor, TransformContext, TransformResult, TrapCandidate } from '../../types';

/** One group's reaction, with everything that its explanation and traps are built from. */
export interface SiteReaction {
  context: TransformContext;
  site: FunctionalGroup;
  mechanism: Mechanism;
  values: TextValues;
}

type FactorText = Omit<Factor, 'figure'>;
type ComparisonText = FactorText & { favored: string; disfavored: string };
type TrapText = Pick<TrapCandidate, 'title' | 'reason'>;

export const UNSUPPORTED: TransformResult = { status: 'unsupported' };
export const NOT_APPLICABLE: TransformResult = { status: 'not_applicable' };
export const CARBON_PI_KINDS: GroupKind[] = [
  'alkene',
  'conjugatedAlkene',
  'michaelAcceptor',
  'internalAlkyne',
  'terminalAlkyne',
];

export function isActivated({ kind }: FunctionalGroup): boolean {
  return kind === 'acidHalide' || kind === 'anhydride';
}

/** True for an enol ester, an enamide or an acylated hemiacetal, whose cleavage releases a group that reacts further. */
export function releasesUnstableGroup({ groups, sites }: TransformContext): boolean {
  const hasEster = filterGroups(sites, 'ester').length > 0;
  const hasAmide = filterGroups(sites, 'amide').length > 0;
  return groups.some(
    ({ kind }) =>
      (hasEster && kind === 'enolEther') ||
      (hasAmide && kind === 'enamine') ||
      ((hasEster || hasAmide) && kind === 'unclassified'),
  );
}

/** Starts an empty mechanism. `{group}` and `{nucleophile}` are available to every text. */
export function startReaction(context: TransformContext, site: FunctionalGroup, values: TextValues = {}): SiteReaction {
  const nucleophile = context.reagent.species.nucleophile?.name ?? context.reagent.scheme[0];
  return {
    context,
    site,
    mechanism: new Mechanism(context.molecule),
    values: { group: GROUP_NAMES[site.kind], nucleophile, ...values },
  };
}

/** Returns an anhydride with its other carbonyl first. */
export function reverseAnhydride(site: FunctionalGroup): FunctionalGroup {
  const [carbonId, oxygenId, bridgeId, otherCarbonId, otherOxygenId] = site.atomIds;
  return { ...site, atomIds: [otherCarbonId, otherOxygenId, bridgeId, carbonId, oxygenId] };
}

/** Orders the sites of a repeating reagent, most reactive first. Symmetry classes break ties, so atom order does not. */
export function sortSites({ molecule, sites }: Pick<TransformContext, 'molecule' | 'sites'>): FunctionalGroup[] {
  const classes = getSymmetryClasses(molecule);
  const orientedSites = sites.map((site) =>
    site.kind === 'anhydride' && classes[site.atomIds[3]] < classes[site.atomIds[0]] ? reverseAnhydride(site) : site,
  );
  return sortBy(
    sortBy(orientedSites, ({ atomIds }) => classes[atomIds[0]]),
    (site) => -getCarbonylReactivity(site),
  );
}

/** Returns the site that one equivalent attacks, or undefined when two sites are equally reactive. */
export function findSingleSite({ molecule, sites }: TransformContext): FunctionalGroup | undefined {
  const [site, tiedSite] = rankCarbonyls(molecule, sites).favored;
  const equivalentSites = sites.filter(({ atomIds }) => areEquivalentAtoms(molecule, atomIds[0], site.atomIds[0]));
  return tiedSite || equivalentSites.length > 1 ? undefined : site;
}

/** Returns the C=C that is conjugated with `site`. */
export function findConjugatedAlkene({ context, site }: SiteReaction): FunctionalGroup | undefined {
  return filterGroups(context.groups, 'michaelAcceptor').find(({ atomIds }) => atomIds[2] === site.atomIds[0]);
}

export function getProducts({ context, mechanism }: Pick<SiteReaction, 'context' | 'mechanism'>): Molecule[] {
  return mechanism.isomers.map((isomer) => removeReagentFragments(isomer, context.molecule));
}

export function rewriteProducts(reaction: SiteReaction, rewrite: Rewrite): Molecule[] {
  return getProducts(reaction).flatMap((product) => rewriteMolecule(product, rewrite));
}

/** Builds a trap that does not form. A string `source` is the id of the reagent that gives it. */
export function buildSiteTrap(
  text: TrapText,
  { context, values }: SiteReaction,
  source: TrapCandidate['source'] | string,
): TrapCandidate {
  return typeof source === 'string'
    ? buildTrap(text, values, {
        source: context.predictWith(source),
        occurrence: 'not_formed',
        alternativeReagentId: source,
      })
    : buildTrap(text, values, { source, occurrence: 'not_formed' });
}

/** Builds a factor that shows the reacting group with its electrophilic carbon marked. */
export function buildSiteFactor(text: FactorText, { context, site, values }: SiteReaction): Factor {
  const annotations = getCarbonylReactivity(site) >= 0 ? [{ atomId: site.atomIds[0], text: 'δ+' }] : [];
  return buildFactor(text, values, buildMoleculeFigure(context.molecule, site.atomIds, annotations));
}

/** Builds a factor that shows the species after step `stepIndex`, with the first atom of the site highlighted. */
export function buildIntermediateFactor(text: FactorText, reaction: SiteReaction, stepIndex: number): Factor {
  const { after } = reaction.mechanism.steps[stepIndex];
  const [carbonId] = reaction.site.atomIds;
  const heteroatomIds = getHeavyNeighborIds(after, carbonId).filter((id) => getElement(after, id) !== 'C');
  return buildFactor(text, reaction.values, buildMoleculeFigure(after, [carbonId, ...heteroatomIds]));
}

/** Builds a factor that sets the product beside `disfavored`. */
export function buildProductFactor(text: ComparisonText, reaction: SiteReaction, disfavored: Molecule): Factor {
  const highlightedAtomIds = [reaction.site.atomIds[0]];
  return buildFactor(text, reaction.values, {
    kind: 'comparison',
    favored: { molecule: reaction.mechanism.molecule, highlightedAtomIds, caption: text.favored },
    disfavored: { molecule: disfavored, highlightedAtomIds, caption: text.disfavored },
  });
}

function getSparedText({ site }: SiteReaction, spared: FunctionalGroup): FactorText | undefined {
  const texts: Partial<Record<GroupKind, FactorText>> = TEXT.spared;
  if (spared.kind === site.kind) return TEXT.sparedConjugated;
  const isOutpaced = isActivated(site) && ['aldehyde', 'ketone'].includes(spared.kind);
  return isOutpaced ? TEXT.sparedWithoutLeavingGroup : texts[spared.kind];
}

/** Explains why the most reactive of the other C=X groups among `candidates` is left alone. */
export function explainSparedCarbonyl(reaction: SiteReaction, candidates = reaction.context.groups): Factor[] {
  const { context, site, values } = reaction;
  const others = candidates.filter(
    (group) =>
      group !== site &&
      getCarbonylReactivity(group) >= 0 &&
      getCarbonylReactivity(group) <= getCarbonylReactivity(site),
  );
  if (others.length === 0) return [];
  const spared = maxBy(others, getCarbonylReactivity);
  const text = getSparedText(reaction, spared);
  if (!text) return [];
  const { molecule } = context;
  return [
    buildFactor(
      text,
      { ...values, other: GROUP_NAMES[spared.kind] },
      {
        kind: 'comparison',
        favored: { molecule, highlightedAtomIds: site.atomIds, caption: TEXT.captions.reacts },
        disfavored: { molecule, highlightedAtomIds: spared.atomIds, caption: TEXT.captions.spared },
      },
    ),
  ];
}

/** Explains why a C=C survives. */
export function explainSparedAlkene({ context, values }: SiteReaction): Factor[] {
  const atomIds = filterGroups(context.groups, 'alkene', 'conjugatedAlkene', 'michaelAcceptor').flatMap((group) =>
    group.atomIds.slice(0, 2),
  );
  const text = hasTrait(context.reagent, 'acidic') ? TEXT.alkeneInAcid : TEXT.alkeneWithNucleophile;
  return atomIds.length > 0 ? [buildFactor(text, values, buildMoleculeFigure(context.molecule, atomIds))] : [];
}

/** Explains the two faces of attack where `centerId` has become a stereocenter. */
export function explainFaces(reaction: SiteReaction, centerId = reaction.site.atomIds[0]): Factor[] {
  const { context, mechanism, values } = reaction;
  if (!isChiralityCenter(mechanism.molecule, centerId)) return [];
  const hasOtherCenter = getFragment(mechanism.molecule, centerId).atoms.some(
    ({ id }) => id !== centerId && hasAtom(context.molecule, id) && isChiralityCenter(mechanism.molecule, id),
  );
  const text = hasOtherCenter ? TEXT.unequalFaces : TEXT.equalFaces;
  return [buildFactor(text, values, buildMoleculeFigure(mechanism.molecule, [centerId]))];
}

/** Offers one enantiomer where `centerId` is the only stereocenter of a racemate. */
export function findSingleEnantiomerTraps(
  reaction: SiteReaction,
  centerId = reaction.site.atomIds[0],
): TrapCandidate[] {
  const products = getProducts(reaction);
  const centers = products[0].atoms.filter(({ id }) => isChiralityCenter(products[0], id));
  if (centers.length !== 1 || centers[0].id !== centerId) return [];
  const classes = getSymmetryClasses(products[0]);
  const neighborIds = sortBy(getNeighborIds(products[0], centerId), (id) => classes[id]);
  const source = products.filter((product) => isClockwise(product, centerId, neighborIds));
  return [{ ...buildSiteTrap(TEXT.singleEnantiomer, reaction, source), isIncompleteAnswer: true }];
}

/** True where the two faces of a C=X in a bridged ring give diastereomers, between which the rules do not choose. */
export function hasBridgedFaces({ context, site, mechanism }: SiteReaction): boolean {
  return isInBridgedRing(context.molecule, site.atomIds[0]) && isChiralityCenter(mechanism.molecule, site.atomIds[0]);
}

/** Leads with the factors on spared groups, and labels the reaction chemoselective if there are any. */
export function buildExplanation(
  { values }: SiteReaction,
  { summary, labelIds, factors, sparedFactors = [] }: Explanation & { sparedFactors?: readonly Factor[] },
): Explanation {
  return {
    summary: fillText(summary, values),
    factors: [...sparedFactors, ...factors],
    labelIds: sparedFactors.length > 0 ? [...labelIds, 'chemoselective'] : labelIds,
  };
}
