import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import TEXT from '../../../../data/text/enolate.json';
import { sortBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  appendMolecule,
  type AtomId,
  getBondOrder,
  getElement,
  getFragment,
  getHydrogenIds,
  getNeighborIds,
  isCarbonylCarbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { parseBundledSmiles } from '../../../chemistry/openChemLib';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { areEquivalentAtoms, getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { HYDRONIUM, protonate } from '../../mechanism/protonTransfers';
import type { ResonanceForm } from '../../resonance';
import type { Factor, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { alkylate, attachAlkyl, buildSubstitutionFactor, isSelfQuenching } from '../anion/alkylation';
import { buildAnionFigure, getResonanceForms } from '../anion/anions';
import { getConjugateAcid } from '../anion/protonation';
import { hydrolyzeIminium } from '../carbonyl/acidCatalysis';
import { filterCarbonylGroups, findAlphaSites, findBetaCarbonIds, isStabilized } from './alphaSites';
import { addToCarbonyl, attackCarbonyl, createTrapBuilder } from './enolateSteps';

function findOtherAlphaIds(neutral: Molecule, alphaId: AtomId): AtomId[] {
  return findAlphaSites(neutral)
    .map(({ atomId }) => atomId)
    .filter((atomId) => !areEquivalentAtoms(neutral, atomId, alphaId))
    .slice(0, 1);
}

/** Returns the enolate in its resonance form with the charge on oxygen, or nothing for a nitrile. */
function findOxyanionForms(
  molecule: Molecule,
  { atomIds: [alphaId, carbonId, heteroatomId] }: FunctionalGroup,
): ResonanceForm[] {
  const forms =
    getBondOrder(molecule, alphaId, carbonId) === 2
      ? [{ molecule, centerId: heteroatomId }]
      : getResonanceForms(molecule, alphaId);
  const oxyanionForms = forms.filter(({ centerId }) => getElement(molecule, centerId) === 'O');
  return sortBy(oxyanionForms, ({ centerId }) => getSymmetryClasses(molecule)[centerId]).slice(0, 1);
}

function findAlkylationTraps(
  { molecule, reagent }: TransformContext,
  enolate: FunctionalGroup,
  mechanism: Mechanism,
): TrapCandidate[] {
  const halide = getSpecies(reagent, 'electrophile');
  const buildTrap = createTrapBuilder({ halide: halide.name });
  const { traps } = TEXT.alkylation;
  const [alphaId] = enolate.atomIds;
  const neutral = getConjugateAcid(molecule, enolate);
  const product = getFragment(mechanism.molecule, alphaId);
  return [
    ...findOtherAlphaIds(neutral, alphaId).map((id) => buildTrap(traps.otherAlpha, attachAlkyl(neutral, id, halide))),
    ...findOxyanionForms(molecule, enolate).map((form) =>
      buildTrap(
        traps.oxygen,
        alkylate(form.molecule, { donorIds: [form.centerId], name: GROUP_NAMES.enolate }, halide).mechanism,
      ),
    ),
    ...(getHydrogenIds(product, alphaId).length > 0
      ? [buildTrap(traps.twice, attachAlkyl(product, alphaId, halide))]
      : []),
    ...findBetaCarbonIds(neutral, alphaId).map((id) => buildTrap(traps.beta, attachAlkyl(neutral, id, halide))),
    buildTrap(
      traps.halogen,
      rewriteMolecule(neutral, { substituents: [[alphaId, halide.smiles.endsWith('I') ? 'I' : 'Br']] }),
    ),
  ];
}

function getReactionId(molecule: Molecule, enolate: FunctionalGroup): string {
  const neutral = getConjugateAcid(molecule, enolate);
  const site = findAlphaSites(neutral).find(({ atomId }) => areEquivalentAtoms(neutral, atomId, enolate.atomIds[0]));
  const kinds = site && isStabilized(site) ? site.groups.map(({ kind }) => kind).join() : '';
  if (kinds === 'ester,ester') return 'malonic_ester_alkylation';
  return kinds === 'ketone,ester' ? 'acetoacetic_ester_alkylation' : 'enolate_alkylation';
}

function buildChargeFigure(
  molecule: Molecule,
  { atomIds: [alphaId, carbonId, heteroatomId] }: FunctionalGroup,
): ReturnType<typeof buildAnionFigure> {
  return buildAnionFigure(molecule, getBondOrder(molecule, alphaId, carbonId) === 2 ? heteroatomId : alphaId);
}

export function applyEnolateAlkylation(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  const [enolate] = sites;
  if (sites.length > 1 || isSelfQuenching(context, enolate)) return { status: 'unsupported' };
  const halide = getSpecies(reagent, 'electrophile');
  const alkylation = alkylate(molecule, { donorIds: enolate.atomIds, name: GROUP_NAMES.enolate }, halide);
  const values = { halide: halide.name, nucleophile: GROUP_NAMES.enolate };
  return {
    status: 'reacted',
    reactionId: getReactionId(molecule, enolate),
    mechanisms: [alkylation.mechanism],
    claimedGroups: filterGroups(groups, 'tertiaryAmine', 'arylAmine', 'sulfide'),
    explain: () => ({
      summary: fillText(TEXT.alkylation.summary, values),
      factors: [
        buildFactor(TEXT.alkylation.carbonAttack, values, buildChargeFigure(molecule, enolate)),
        buildSubstitutionFactor(alkylation, values),
      ],
      labelIds: ['alkylation', 'enolate'],
    }),
    findTraps: () => findAlkylationTraps(context, enolate, alkylation.mechanism),
  };
}

/** True for a single enamine of a secondary amine. An N-acyl enamine is too weak a nucleophile. */
export function isStorkEnamine({ molecule, sites }: TransformContext): boolean {
  const [, , nitrogenId] = sites[0].atomIds;
  return (
    sites.length === 1 &&
    getHydrogenIds(molecule, nitrogenId).length === 0 &&
    !getNeighborIds(molecule, nitrogenId).some((id) => isCarbonylCarbon(molecule, id))
  );
}

export function explainEnamineAttack(molecule: Molecule, atomIds: readonly AtomId[]): Factor {
  const figure = buildMoleculeFigure(molecule, atomIds, [{ atomId: atomIds[0], text: 'δ−' }]);
  return buildFactor(TEXT.enamine.carbonAttack, {}, figure);
}

/** The Stork reaction, with the aqueous workup that hydrolyzes the iminium salt. */
export function applyEnamineAlkylation(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, predictWith } = context;
  const [{ atomIds }] = sites;
  const [, carbonId, nitrogenId] = atomIds;
  if (!isStorkEnamine(context)) return { status: 'unsupported' };
  const halide = getSpecies(reagent, 'electrophile');
  const alkylation = alkylate(molecule, { donorIds: atomIds, name: GROUP_NAMES.enamine }, halide);
  const { mechanism } = alkylation;
  hydrolyzeIminium(mechanism, [carbonId, nitrogenId]);
  const values = { halide: halide.name, nucleophile: GROUP_NAMES.enamine };
  const { enamine } = TEXT;
  const buildTrap = createTrapBuilder(values);
  return {
    status: 'reacted',
    reactionId: 'stork_enamine_alkylation',
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(enamine.summary, values),
      factors: [explainEnamineAttack(molecule, atomIds), buildSubstitutionFactor(alkylation, values)],
      labelIds: ['alkylation'],
    }),
    findTraps: () => [
      buildTrap(
        enamine.traps.nitrogen,
        alkylate(molecule, { donorIds: [nitrogenId], name: GROUP_NAMES.enamine }, halide).mechanism,
      ),
      buildTrap(
        enamine.traps.iminium,
        alkylate(molecule, { donorIds: atomIds, name: GROUP_NAMES.enamine }, halide).mechanism,
      ),
      buildTrap(enamine.traps.hydrolysis, predictWith('h3o'), 'h3o'),
    ],
  };
}

/** A preformed enolate adds to the reagent's aldehyde or ketone. */
export function applyDirectedAldol(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  const [enolate] = sites;
  const [alphaId] = enolate.atomIds;
  const neutral = getConjugateAcid(molecule, enolate);
  // A doubly stabilized enolate adds reversibly and goes on to other products.
  if (sites.length > 1 || isSelfQuenching(context, enolate) || findAlphaSites(neutral).some(isStabilized))
    return { status: 'unsupported' };
  const partner = getSpecies(reagent, 'electrophile');
  const findCarbonyl = (combined: Molecule, carbonId: AtomId): AtomId[] => [
    carbonId,
    getNeighborIds(combined, carbonId, 'O')[0],
  ];
  const mechanism = new Mechanism(molecule);
  const [partnerId] = mechanism.addSpecies(partner.smiles);
  const carbonylIds = findCarbonyl(mechanism.molecule, partnerId);
  attackCarbonyl(mechanism, carbonylIds, { donorIds: enolate.atomIds });
  protonate(mechanism, carbonylIds[1], { acid: HYDRONIUM, site: GROUP_NAMES.alkoxide });
  const values = { partner: partner.name };
  const { directed } = TEXT;
  const findTraps = (): TrapCandidate[] => {
    const buildTrap = createTrapBuilder(values);
    const combined = appendMolecule(neutral, parseBundledSmiles(partner.smiles));
    const addAt = (atomId: AtomId): Molecule[] =>
      addToCarbonyl(combined, atomId, findCarbonyl(combined, neutral.nextAtomId));
    const product = getFragment(mechanism.molecule, alphaId);
    const dehydration = {
      bonds: [[alphaId, partnerId, 2] as const, [partnerId, carbonylIds[1], 0] as const],
      discardedAtomIds: [carbonylIds[1]],
    };
    return [
      ...findOtherAlphaIds(neutral, alphaId).map((id) => buildTrap(TEXT.alkylation.traps.otherAlpha, addAt(id))),
      ...(getHydrogenIds(product, alphaId).length > 0
        ? [buildTrap(TEXT.aldol.traps.dehydration, rewriteMolecule(product, dehydration))]
        : []),
      ...findBetaCarbonIds(neutral, alphaId).map((id) => buildTrap(TEXT.alkylation.traps.beta, addAt(id))),
      buildTrap(directed.traps.protonation, [neutral]),
    ];
  };
  return {
    status: 'reacted',
    reactionId: 'directed_aldol',
    mechanisms: [mechanism],
    claimedGroups: filterCarbonylGroups(groups),
    explain: () => ({
      summary: fillText(directed.summary, values),
      factors: [buildFactor(directed.roles, values, buildChargeFigure(molecule, enolate))],
      labelIds: ['aldolAddition'],
    }),
    findTraps,
  };
}
