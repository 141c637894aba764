import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/common.json';
import TEXT from '../../../../data/text/anion.json';
import { fillText, type TextValues } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getAtom,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { invertCenters } from '../../../chemistry/stereo';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDROXIDE } from '../../mechanism/protonTransfers';
import { getElementName, getHalideName } from '../../naming';
import { removeReagentFragments } from '../../products';
import { DECISIVE_PKA_GAP, findAcidicSites } from '../../selectivity/acidity';
import type { Explanation, Factor, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { applyDonorStep, getDonorIds, getResonanceForms } from './anions';
import { getAnionPka, getConjugateAcid } from './protonation';

type NucleophileKind = keyof typeof TEXT.alkylation.products;

const REACTION_IDS: Record<NucleophileKind, string> = {
  alkoxide: 'williamson_ether_synthesis',
  phenoxide: 'williamson_ether_synthesis',
  thiolate: 'thiolate_alkylation',
  carboxylate: 'carboxylate_alkylation',
  imideAnion: 'imide_alkylation',
  acetylide: 'acetylide_alkylation',
  amine: 'amine_alkylation',
  tertiaryAmine: 'amine_alkylation',
};

export interface Alkylation {
  mechanism: Mechanism;
  /** The carbon that held the halogen. */
  carbonId: AtomId;
  halogenId: AtomId;
}

/** Starts a mechanism with the SN2 attack of `donorIds` on `halide`, whose SMILES ends in its halogen. */
export function alkylate(
  molecule: Molecule,
  donor: { donorIds: readonly AtomId[]; name: string },
  halide: Species,
): Alkylation {
  const mechanism = new Mechanism(molecule);
  const halideIds = mechanism.addSpecies(halide.smiles);
  const [carbonId, halogenId] = [halideIds[0], halideIds[halideIds.length - 1]];
  applyDonorStep(mechanism, STEPS.backsideAttack, {
    donorIds: donor.donorIds,
    roles: { carbon: carbonId, leavingGroup: halogenId },
    values: {
      nucleophile: `the ${donor.name}`,
      leavingGroup: getHalideName(getElement(mechanism.molecule, halogenId)),
    },
  });
  return { mechanism, carbonId, halogenId };
}

/** Puts the alkyl group of `halide` in place of a hydrogen of `atomId`. */
export function attachAlkyl(molecule: Molecule, atomId: AtomId, halide: Species): Molecule[] {
  return rewriteMolecule(molecule, { substituents: [[atomId, halide.smiles.replace(/(Br|I)$/, '')]] });
}

export function buildSubstitutionFactor({ mechanism, carbonId, halogenId }: Alkylation, values: TextValues): Factor {
  const { before } = mechanism.steps[0];
  const canEliminate = getNeighborIds(before, carbonId, 'C').some((id) => getHydrogenIds(before, id).length > 0);
  const text = canEliminate ? TEXT.alkylation.primaryHalide : TEXT.alkylation.noBetaHydrogen;
  return buildFactor(
    text,
    values,
    buildMoleculeFigure(before, [carbonId, halogenId], [{ atomId: carbonId, text: 'δ+' }]),
  );
}

/** Whether the anion would take a proton from an O–H, S–H or N–H, or displace a halide, within its own molecule. */
export function isSelfQuenching({ molecule, groups }: TransformContext, anion: FunctionalGroup): boolean {
  const acid = findAcidicSites(molecule).find(({ isAlpha }) => !isAlpha);
  return (
    filterGroups(groups, 'alkylHalide', 'sulfonate').length > 0 ||
    (acid !== undefined && acid.pKa + DECISIVE_PKA_GAP <= getAnionPka(molecule, anion))
  );
}

function isAmine({ kind }: FunctionalGroup): boolean {
  return kind === 'amine' || kind === 'tertiaryAmine';
}

function getTextValues({ molecule, reagent }: TransformContext, site: FunctionalGroup): TextValues {
  return {
    nucleophile: GROUP_NAMES[site.kind],
    atom: getElementName(getElement(molecule, getDonorIds(site)[0])),
    halide: getSpecies(reagent, 'electrophile').name,
    product: TEXT.alkylation.products[site.kind as NucleophileKind],
  };
}

function isNextToStereocenter(molecule: Molecule, site: FunctionalGroup): boolean {
  return !isAmine(site) && getAtom(molecule, site.atomIds[0]).configuration !== undefined;
}

function explainAlkylation(context: TransformContext, site: FunctionalGroup, alkylation: Alkylation): Explanation {
  const { molecule } = context;
  const values = getTextValues(context, site);
  const text = TEXT.alkylation;
  const figure = buildMoleculeFigure(molecule, getDonorIds(site));
  const isRetained = isNextToStereocenter(molecule, site);
  return {
    summary: fillText(text.summary, values),
    factors: [
      buildFactor(isAmine(site) ? text.neutralNucleophile : text.chargedNucleophile, values, figure),
      buildSubstitutionFactor(alkylation, values),
      ...(site.kind === 'amine' ? [buildFactor(text.overalkylation, values, figure)] : []),
      ...(isRetained ? [buildFactor(text.retention, values, buildMoleculeFigure(molecule, [site.atomIds[0]]))] : []),
    ],
    labelIds: [
      REACTION_IDS[site.kind as NucleophileKind] === REACTION_IDS.alkoxide ? 'williamson' : 'alkylation',
      ...(isRetained ? (['retention'] as const) : []),
    ],
  };
}

function findAlkylationTraps(
  context: TransformContext,
  site: FunctionalGroup,
  alkylation: Alkylation,
): TrapCandidate[] {
  const { molecule, reagent } = context;
  const halide = getSpecies(reagent, 'electrophile');
  const values = getTextValues(context, site);
  const [donorId] = getDonorIds(site);
  const [carbonId] = site.atomIds;
  const product = removeReagentFragments(alkylation.mechanism.molecule, molecule);
  const buildWrongProduct = (text: typeof TEXT.traps.inversion, source: TrapCandidate['source']): TrapCandidate =>
    buildTrap(text, values, { source, occurrence: 'not_formed' });
  if (isAmine(site)) {
    const secondAlkylation = (): Mechanism => alkylateAmine(product, donorId, halide).mechanism;
    return [
      ...(site.kind === 'amine'
        ? [
            buildTrap(TEXT.traps.secondAlkylation, values, {
              source: secondAlkylation().isomers.map((isomer) => removeReagentFragments(isomer, molecule)),
              occurrence: 'minor',
            }),
          ]
        : []),
      buildWrongProduct(TEXT.traps.neutralAmine, [molecule]),
    ];
  }
  const neutral = getConjugateAcid(molecule, site);
  if (site.kind === 'imideAnion') {
    const [oxyanion] = getResonanceForms(molecule, donorId);
    const donor = { donorIds: [oxyanion.centerId], name: GROUP_NAMES.imideAnion };
    return [
      buildWrongProduct(TEXT.traps.imideOxygen, alkylate(oxyanion.molecule, donor, halide).mechanism),
      buildWrongProduct(TEXT.traps.protonationOnly, [neutral]),
    ];
  }
  const nearbyIds = [carbonId, ...getNeighborIds(neutral, carbonId, 'C')].filter(
    (id) => id !== donorId && getHydrogenIds(neutral, id).length > 0,
  );
  const wrongCarbonIds = nearbyIds[0] === carbonId ? [carbonId] : nearbyIds;
  const halogen = getElement(alkylation.mechanism.molecule, alkylation.halogenId);
  const halogenated =
    site.kind === 'acetylide'
      ? rewriteMolecule(neutral, { substituents: [[donorId, halogen]] })
      : rewriteMolecule(neutral, {
          bonds: [[carbonId, donorId, 0]],
          substituents: [[carbonId, halogen]],
          discardedAtomIds: [donorId],
        });
  return [
    ...(isNextToStereocenter(molecule, site)
      ? [buildWrongProduct(TEXT.traps.inversion, [invertCenters(product, [carbonId])])]
      : []),
    ...wrongCarbonIds.map((id) => buildWrongProduct(TEXT.traps.carbonAlkylation, attachAlkyl(neutral, id, halide))),
    buildWrongProduct(TEXT.traps.halogenTransfer, halogenated),
    buildWrongProduct(TEXT.traps.protonationOnly, [neutral]),
  ];
}

function alkylateAmine(molecule: Molecule, nitrogenId: AtomId, halide: Species): Alkylation {
  const alkylation = alkylate(molecule, { donorIds: [nitrogenId], name: GROUP_NAMES.amine }, halide);
  if (getHydrogenIds(molecule, nitrogenId).length > 0) {
    deprotonate(alkylation.mechanism, nitrogenId, { base: HYDROXIDE, purpose: TEXT.alkylation.basicWorkup });
  }
  return alkylation;
}

/** An anion, or else an amine, displaces the halide of the reagent. */
export function applyAlkylation(context: TransformContext): TransformResult {
  const { molecule, reagent, sites, groups } = context;
  if (filterGroups(groups, 'enolate', 'enamine').length > 0) return { status: 'not_applicable' };
  const anions = sites.filter((site) => !isAmine(site));
  const candidates = anions.length > 0 ? anions : sites;
  const [site] = candidates;
  const isSettled = isAmine(site)
    ? new Set(sites.map((amine) => getSymmetryKey(molecule, getDonorIds(amine)))).size === 1 &&
      filterGroups(groups, 'carboxylicAcid', 'alkylHalide').length === 0
    : anions.every(({ kind }) => kind === site.kind) && !isSelfQuenching(context, site);
  if (!isSettled) return { status: 'unsupported' };
  const halide = getSpecies(reagent, 'electrophile');
  const donorIds = getDonorIds(site);
  const alkylation = isAmine(site)
    ? alkylateAmine(molecule, donorIds[0], halide)
    : alkylate(molecule, { donorIds, name: GROUP_NAMES[site.kind] }, halide);
  return {
    status: 'reacted',
    reactionId: REACTION_IDS[site.kind as NucleophileKind],
    mechanisms: [alkylation.mechanism],
    extent: anions.length > 1 ? 'everyGroup' : 'once',
    claimedGroups: anions.length > 0 ? filterGroups(groups, 'amine', 'tertiaryAmine', 'arylAmine', 'sulfide') : [],
    explain: () => explainAlkylation(context, site, alkylation),
    findTraps: () => findAlkylationTraps(context, site, alkylation),
  };
}
