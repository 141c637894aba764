import { getSpecies, hasTrait } from '../../../../data/reagents';
import COMMON_STEPS from '../../../../data/steps/common.json';
import TEXT from '../../../../data/text/enolate.json';
import { isDefined } from '../../../../utils/collections';
import { fillText, spellCount } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getElement, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { getHalideName } from '../../naming';
import {
  type AcidicSite,
  findAcidicSites,
  findMostAcidicSites,
  getConjugateAcidPka,
  isAldehydeOrKetone,
} from '../../selectivity/acidity';
import { findRingClosure } from '../../selectivity/ringClosure';
import type { ReactedResult, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { buildAnionFigure, getSiteName, removeProton } from '../anion/anions';
import { buildAdditionTrap, WEAKER_ACID_KINDS } from '../anion/deprotonation';
import {
  type AlphaChoice,
  buildPositionFactors,
  filterCarbonylGroups,
  findAlphaSites,
  findBetaCarbonIds,
  getGroupName,
  isStabilized,
  selectAlphaSite,
} from './alphaSites';
import { createTrapBuilder, formEnolate } from './enolateSteps';
import { findAldolClosures, hasUnstrainedClosure } from './intramolecularAldol';

const LARGEST_ALKYLATION_RING_SIZE = 6;

export function isHydroxide({ reagent }: TransformContext): boolean {
  return getSpecies(reagent, 'base').smiles === '[OH-]';
}

/** Whether the base stops at the enolate instead of starting an aldol or a Claisen reaction. */
export function stopsAtEnolate(context: TransformContext): boolean {
  const { molecule, reagent, groups } = context;
  const [site] = findAlphaSites(molecule);
  if (!site) return false;
  if (!hasTrait(reagent, 'protic')) return true;
  if (!isStabilized(site))
    return (
      hasTrait(reagent, 'bulky') &&
      site.groups[0].kind === 'ketone' &&
      filterGroups(groups, 'alkylHalide', 'sulfonate').length === 0
    );
  if (!hasTrait(reagent, 'heated')) return !isHydroxide(context) || filterGroups(groups, 'ester').length === 0;
  return !isHydroxide(context) && !hasUnstrainedClosure(findAldolClosures(molecule));
}

function getTextValues({ molecule, reagent }: TransformContext, site: AcidicSite): Record<string, string | number> {
  const base = getSpecies(reagent, 'base').name;
  return {
    base,
    group: getGroupName(site),
    site: getSiteName(molecule, site),
    pKa: site.pKa,
    basePka: getConjugateAcidPka(reagent),
  };
}

function findFormationTraps(context: TransformContext, { site, rival }: AlphaChoice): TrapCandidate[] {
  const { molecule, reagent, predictWith } = context;
  const buildTrap = createTrapBuilder(getTextValues(context, site));
  const base = getSpecies(reagent, 'base');
  const [carbonId] = site.groups[0].atomIds;
  const otherControlReagentId = rival?.feature === 'kinetic' ? 'nah' : 'lda';
  const condensationReagentId = isAldehydeOrKetone(site.groups[0]) ? 'naoh_h2o' : 'naoet_etoh';
  const formylIds = getHydrogenIds(molecule, carbonId).length > 0 ? [carbonId] : [];
  return [
    ...(rival
      ? [
          buildTrap(
            TEXT.formation.rivalTraps[rival.feature],
            formEnolate(molecule, rival.site.atomId, base),
            otherControlReagentId,
          ),
        ]
      : []),
    buildAdditionTrap(context, site.groups[0]),
    ...[...formylIds, ...findBetaCarbonIds(molecule, site.atomId)].map((atomId) =>
      buildTrap(TEXT.formation.traps.notAlpha, removeProton(molecule, atomId, reagent)),
    ),
    ...(hasTrait(reagent, 'protic') || isStabilized(site)
      ? []
      : [buildTrap(TEXT.formation.traps.selfCondensation, predictWith(condensationReagentId), condensationReagentId)]),
  ];
}

function stopAtEnolate(context: TransformContext, choice: AlphaChoice): Omit<ReactedResult, 'claimedGroups'> {
  const { molecule, reagent } = context;
  const { site, rival } = choice;
  const mechanism = formEnolate(molecule, site.atomId, getSpecies(reagent, 'base'));
  const values = getTextValues(context, site);
  const isComplete = isStabilized(site) || !hasTrait(reagent, 'protic');
  const { formation } = TEXT;
  const strengthText = isStabilized(site) ? formation.stabilized : isComplete ? formation.complete : formation.partial;
  const controlLabelId = rival?.feature === 'kinetic' ? 'kineticEnolate' : 'thermodynamicEnolate';
  return {
    status: 'reacted',
    reactionId: isStabilized(site) ? 'stabilized_enolate_formation' : 'enolate_formation',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(formation.summary, values),
      factors: [
        ...buildPositionFactors(molecule, choice),
        buildFactor(strengthText, values, buildAnionFigure(mechanism.molecule, site.atomId)),
      ],
      labelIds: ['enolate', ...(rival && rival.feature !== 'acidity' ? ([controlLabelId] as const) : [])],
    }),
    findTraps: () => findFormationTraps(context, choice),
  };
}

function closeRing(
  context: TransformContext,
  choice: AlphaChoice,
  halide: FunctionalGroup,
): Omit<ReactedResult, 'claimedGroups'> | undefined {
  const { molecule, reagent } = context;
  const { site } = choice;
  const [carbonId, leavingId] = halide.atomIds;
  const closure = findRingClosure(molecule, [site.atomId, carbonId]);
  const size = closure?.atomIds.length ?? Infinity;
  const isPrimary = getHydrogenIds(molecule, carbonId).length === 2;
  const canClose = isStabilized(site) ? getHydrogenIds(molecule, carbonId).length > 0 : isPrimary && size > 4;
  if (!closure || closure.isBridged || size > LARGEST_ALKYLATION_RING_SIZE || !canClose) return undefined;
  const mechanism = formEnolate(molecule, site.atomId, getSpecies(reagent, 'base'));
  const leavingGroup =
    halide.kind === 'sulfonate' ? TEXT.stepSites.sulfonate : getHalideName(getElement(molecule, leavingId));
  const values = {
    ...getTextValues(context, site),
    size: spellCount(size),
    leavingGroup,
    nucleophile: TEXT.stepSites.enolate,
  };
  mechanism.applyStep(
    COMMON_STEPS.backsideAttack,
    { nucleophile: site.atomId, carbon: carbonId, leavingGroup: leavingId },
    values,
  );
  const { cyclization } = TEXT;
  const findTraps = (): TrapCandidate[] => {
    const buildTrap = createTrapBuilder(values);
    const departure = { bonds: [[carbonId, leavingId, 0] as const], discardedAtomIds: [leavingId] };
    const betaId = closure.atomIds[size - 2];
    const canEliminate = getHydrogenIds(molecule, betaId).length > 0 && getNeighborIds(molecule, betaId).length === 4;
    const substituents = hasTrait(reagent, 'protic')
      ? [[carbonId, getSpecies(reagent, 'solvent').smiles] as const]
      : undefined;
    return [
      substituents &&
        buildTrap(cyclization.traps.substitution, rewriteMolecule(molecule, { ...departure, substituents })),
      canEliminate
        ? buildTrap(
            cyclization.traps.elimination,
            rewriteMolecule(molecule, { ...departure, bonds: [...departure.bonds, [carbonId, betaId, 2]] }),
          )
        : undefined,
      buildTrap(cyclization.traps.openEnolate, formEnolate(molecule, site.atomId, getSpecies(reagent, 'base'))),
    ].filter(isDefined);
  };
  return {
    status: 'reacted',
    reactionId: 'intramolecular_alkylation',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(cyclization.summary, values),
      factors: [
        ...buildPositionFactors(molecule, choice),
        buildFactor(cyclization.factor, values, buildMoleculeFigure(molecule, closure.atomIds)),
      ],
      labelIds: ['alkylation', 'intramolecular'],
    }),
    findTraps,
  };
}

/** Without cooling, a simple enolate reacts on with an aldehyde, an ester, an enone or a second carbonyl group. */
function reactsDuringFormation({ reagent, groups }: TransformContext, site: AcidicSite): boolean {
  if (hasTrait(reagent, 'cold') || isStabilized(site)) return false;
  return (
    filterGroups(groups, 'aldehyde', 'ester', 'michaelAcceptor').length > 0 || filterCarbonylGroups(groups).length > 1
  );
}

/** LDA has no other reaction with a carbonyl compound that lacks an acidic hydrogen, unless it is conjugated. */
function isInertToBase({ molecule, reagent, groups }: TransformContext): boolean {
  return (
    hasTrait(reagent, 'cold') &&
    findAcidicSites(molecule).length === 0 &&
    filterGroups(groups, 'michaelAcceptor').length === 0
  );
}

/** A base removes an α-hydrogen. A leaving group within reach is then displaced. */
export function applyEnolateFormation(context: TransformContext): TransformResult {
  const { molecule, reagent, groups } = context;
  const strongestSites = findMostAcidicSites(molecule);
  if (isInertToBase(context)) return { status: 'inert', reason: TEXT.inert.noAcidicHydrogen };
  if (!stopsAtEnolate(context) || !strongestSites.some(({ isAlpha }) => isAlpha)) return { status: 'not_applicable' };
  const choice = selectAlphaSite(
    molecule,
    findAlphaSites(molecule),
    hasTrait(reagent, 'cold') ? 'kinetic' : 'thermodynamic',
  );
  const leavingGroups = filterGroups(groups, 'alkylHalide', 'sulfonate');
  if (!choice || !strongestSites.every(({ isAlpha }) => isAlpha) || leavingGroups.length > 1)
    return { status: 'unsupported' };
  if (choice.site.groups[0].kind === 'nitro' || reactsDuringFormation(context, choice.site))
    return { status: 'unsupported' };
  const result =
    leavingGroups.length > 0 ? closeRing(context, choice, leavingGroups[0]) : stopAtEnolate(context, choice);
  if (!result) return { status: 'unsupported' };
  return { ...result, claimedGroups: [...filterGroups(groups, ...WEAKER_ACID_KINDS), ...leavingGroups] };
}
