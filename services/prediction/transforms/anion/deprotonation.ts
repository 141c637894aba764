import { GROUP_NAMES, type GroupKind } from '../../../../data/groupKinds';
import { getSpecies, hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/common.json';
import TEXT from '../../../../data/text/anion.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getElement, getHydrogenIds, getNeighborIds, isSp3Carbon } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { getElementName } from '../../naming';
import {
  type AcidicSite,
  canDeprotonate,
  findAcidicSites,
  findMostAcidicSites,
  getConjugateAcidPka,
  WATER_PKA,
} from '../../selectivity/acidity';
import type { Explanation, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { buildAcidityFactor, buildAnionFigure, getSiteName, removeProton } from './anions';

type AcidKind = keyof typeof TEXT.acids;

const REACTION_IDS: Record<AcidKind, string> = {
  alcohol: 'alkoxide_formation',
  phenol: 'acid_deprotonation',
  thiol: 'acid_deprotonation',
  carboxylicAcid: 'acid_deprotonation',
  imide: 'acid_deprotonation',
  terminalAlkyne: 'acetylide_formation',
};

/** The groups that one equivalent of a non-nucleophilic base leaves alone when a stronger acid is present. */
export const WEAKER_ACID_KINDS: readonly GroupKind[] = [
  'aldehyde',
  'ketone',
  'ester',
  'nitrile',
  'amide',
  'amine',
  'arylAmine',
  'alcohol',
  'terminalAlkyne',
  'michaelAcceptor',
];

function getAcidKind(site: AcidicSite): AcidKind {
  return site.groups[0].kind as AcidKind;
}

function findWeakerSite({ molecule, reagent }: TransformContext, site: AcidicSite): AcidicSite | undefined {
  const isExcess = hasTrait(reagent, 'protic');
  return findAcidicSites(molecule).find(
    (other) => other.pKa > site.pKa && !(isExcess && canDeprotonate(reagent, other)),
  );
}

function explainDeprotonation(context: TransformContext, site: AcidicSite, mechanism: Mechanism): Explanation {
  const { molecule, reagent } = context;
  const values = {
    ...TEXT.acids[getAcidKind(site)],
    base: getSpecies(reagent, 'base').name,
    site: getSiteName(molecule, site),
    pKa: site.pKa,
    basePka: getConjugateAcidPka(reagent),
  };
  const rival = findWeakerSite(context, site);
  return {
    summary: fillText(TEXT.deprotonation.summary, values),
    factors: [
      ...(rival ? [buildAcidityFactor(molecule, site, rival)] : []),
      buildFactor(TEXT.deprotonation.strength, values, buildAnionFigure(mechanism.molecule, site.atomId)),
    ],
    labelIds: ['acidBase'],
  };
}

/** The base adds to the C=O or nitrile of `group` instead of taking a proton. */
export function buildAdditionTrap({ molecule, reagent }: TransformContext, group: FunctionalGroup): TrapCandidate {
  const base = getSpecies(reagent, 'base');
  const [carbon, heteroatom] = group.atomIds;
  const source = new Mechanism(molecule);
  const [nucleophile] = source.addSpecies(base.smiles);
  const values = {
    nucleophile: base.name,
    site: GROUP_NAMES[group.kind],
    heteroatom: getElementName(getElement(molecule, heteroatom)),
  };
  source.applyStep(STEPS.piBondAttack, { nucleophile, carbon, heteroatom }, values);
  return buildTrap(TEXT.traps.addition, values, { source, occurrence: 'not_formed' });
}

function findNucleophileTraps(context: TransformContext, site: AcidicSite): TrapCandidate[] {
  const { molecule, reagent, predictWith } = context;
  const base = getSpecies(reagent, 'base');
  const [carbonId] = site.groups[0].atomIds;
  const values = { base: base.name };
  const kind = getAcidKind(site);
  const buildAlternative = (text: typeof TEXT.traps.reduction, alternativeReagentId: string): TrapCandidate =>
    buildTrap(text, values, {
      source: predictWith(alternativeReagentId),
      occurrence: 'not_formed',
      alternativeReagentId,
    });
  if (kind === 'terminalAlkyne') {
    const alkene = rewriteMolecule(molecule, { bonds: [[carbonId, site.atomId, 2]] });
    return [buildTrap(TEXT.traps.alkyneReduction, values, { source: alkene, occurrence: 'not_formed' })];
  }
  if (kind === 'imide') return [buildAdditionTrap(context, site.groups[0])];
  if (kind === 'carboxylicAcid') {
    if (base.smiles === '[H-]') return [buildAlternative(TEXT.traps.reduction, 'lialh4')];
    if (base.smiles === '[O-]C') return [buildAlternative(TEXT.traps.esterification, 'meoh_acid')];
    if (base.smiles === '[O-]CC') return [buildAlternative(TEXT.traps.esterification, 'etoh_acid')];
    return [buildAdditionTrap(context, site.groups[0]), buildAlternative(TEXT.traps.decarboxylation, 'heat')];
  }
  const cleaved = rewriteMolecule(molecule, { bonds: [[carbonId, site.atomId, 0]], discardedAtomIds: [site.atomId] });
  return [
    ...(kind === 'alcohol' ? [buildAlternative(TEXT.traps.elimination, 'pocl3_pyridine')] : []),
    ...(base.smiles === '[H-]'
      ? [buildTrap(TEXT.traps.displacement, values, { source: cleaved, occurrence: 'not_formed' })]
      : []),
  ];
}

function findDeprotonationTraps(context: TransformContext, site: AcidicSite): TrapCandidate[] {
  const { molecule, reagent } = context;
  const [carbonId] = site.groups[0].atomIds;
  const rival = findWeakerSite(context, site);
  const values = { site: getSiteName(molecule, site), pKa: site.pKa };
  const nearbyIds = [carbonId, ...getNeighborIds(molecule, carbonId, 'C')].filter(
    (id) => id !== site.atomId && getHydrogenIds(molecule, id).length > 0,
  );
  const carbanionIds = isSp3Carbon(molecule, carbonId) && nearbyIds[0] === carbonId ? [carbonId] : nearbyIds;
  const buildCarbanionTrap = (text: typeof TEXT.traps.carbanion, atomId: number): TrapCandidate =>
    buildTrap(text, values, { source: removeProton(molecule, atomId, reagent), occurrence: 'not_formed' });
  return [
    ...(rival ? [buildCarbanionTrap(TEXT.traps.weakerAcid, rival.atomId)] : []),
    ...findNucleophileTraps(context, site),
    ...carbanionIds.map((atomId) => buildCarbanionTrap(TEXT.traps.carbanion, atomId)),
  ];
}

function react(context: TransformContext, site: AcidicSite): TransformResult {
  const { molecule, reagent, groups } = context;
  const mechanism = removeProton(molecule, site.atomId, reagent);
  const isExcess = hasTrait(reagent, 'protic') && site.pKa < WATER_PKA;
  return {
    status: 'reacted',
    reactionId: REACTION_IDS[getAcidKind(site)],
    mechanisms: [mechanism],
    extent: isExcess ? 'everyGroup' : 'once',
    claimedGroups: hasTrait(reagent, 'protic') ? [] : filterGroups(groups, ...WEAKER_ACID_KINDS),
    explain: () => explainDeprotonation(context, site, mechanism),
    findTraps: () => findDeprotonationTraps(context, site),
  };
}

/** A base removes the most acidic O–H, S–H or alkyne proton. Hydroxide and alkoxides are in excess. */
export function applyDeprotonation(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  const site = findAcidicSites(molecule).find((other) => !other.isAlpha && sites.includes(other.groups[0]));
  if (!site) return { status: 'not_applicable' };
  if (!canDeprotonate(reagent, site)) {
    if (site.groups[0].kind !== 'terminalAlkyne') return { status: 'not_applicable' };
    return { status: 'inert', reason: fillText(TEXT.weakBase, { base: getSpecies(reagent, 'base').name }) };
  }
  const isWeakAcid = site.pKa >= WATER_PKA;
  // Next to a leaving group, an alkoxide closes a ring, and a base may eliminate instead.
  const hasLeavingGroup = filterGroups(groups, 'alkylHalide', 'sulfonate').length > 0;
  if (hasLeavingGroup && (isWeakAcid || !hasTrait(reagent, 'protic'))) return { status: 'not_applicable' };
  if (hasTrait(reagent, 'protic') && !isWeakAcid) return react(context, site);
  const strongestSites = findMostAcidicSites(molecule);
  if (!strongestSites.includes(site)) return { status: 'not_applicable' };
  return strongestSites.length === 1 ? react(context, site) : { status: 'unsupported' };
}
