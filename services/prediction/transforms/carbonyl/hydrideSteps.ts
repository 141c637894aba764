import type { GroupKind } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/carbonyl.json';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import { type AtomId, getAtom, getHydrogenIds } from '../../../chemistry/molecule';
import type { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate, protonate, WATER } from '../../mechanism/protonTransfers';
import { cleaveHemiacetal, hydrolyzeImine } from './acidCatalysis';
import {
  addNucleophile,
  attackElectrophile,
  collapseIntermediate,
  type Electrophile,
  getAtomName,
  neutralizeAnions,
  replaceLeavingGroup,
  toElectrophile,
} from './additionSteps';
import type { SiteReaction } from './siteReaction';

const METHOXIDE: Species = { smiles: '[O-]C', name: 'methoxide' };

function getHydride({ context }: SiteReaction): Species {
  return getSpecies(context.reagent, 'nucleophile');
}

/** Returns the boron or aluminum atom that has given up the hydride. */
function addHydride(reaction: SiteReaction, electrophile: Electrophile): AtomId {
  return attackElectrophile(reaction.mechanism, getHydride(reaction), electrophile).metal as AtomId;
}

function bindAluminum(mechanism: Mechanism, heteroatom: AtomId, metal: AtomId): void {
  const values = { heteroatom: getAtomName(mechanism.molecule, heteroatom) };
  mechanism.applyStep(STEPS.aluminumBinding, { heteroatom, metal }, values);
}

function removeAluminum(mechanism: Mechanism, heteroatom: AtomId, metal: AtomId): void {
  const [water] = mechanism.addSpecies(WATER.smiles);
  const [hydrogen] = getHydrogenIds(mechanism.molecule, water);
  const values = { heteroatom: getAtomName(mechanism.molecule, heteroatom) };
  mechanism.applyStep(STEPS.aluminumRemoval, { heteroatom, metal, water, hydrogen }, values);
}

/** `atomIds` is [carbon, doubly bonded oxygen, O⁻], and `metal` is a neutral aluminum. */
function reduceCarboxylate(reaction: SiteReaction, atomIds: readonly AtomId[], metal: AtomId): void {
  bindAluminum(reaction.mechanism, atomIds[2], metal);
  addHydride(reaction, { atomIds, name: 'carboxylate' });
  collapseIntermediate(reaction.mechanism, { atomIds, leavingGroup: 'the aluminum-bound oxygen' });
  addHydride(reaction, { atomIds, name: reaction.site.kind === 'anhydride' ? 'other aldehyde' : 'aldehyde' });
}

function reduceAcid(reaction: SiteReaction): void {
  const { mechanism, site } = reaction;
  const oxygen = site.atomIds[2];
  const { nucleophile, metal } = addNucleophile(mechanism, getHydride(reaction));
  const [hydrogen] = getHydrogenIds(mechanism.molecule, oxygen);
  mechanism.applyStep(STEPS.hydrogenEvolution, { nucleophile, metal: metal as AtomId, oxygen, hydrogen });
  reduceCarboxylate(reaction, site.atomIds, metal as AtomId);
}

function reduceAcylGroup(reaction: SiteReaction): void {
  const { mechanism, site } = reaction;
  const { metal } = replaceLeavingGroup(mechanism, getHydride(reaction), site);
  addHydride(reaction, { atomIds: site.atomIds, name: 'aldehyde' });
  if (site.kind !== 'anhydride') return;
  const [, , bridgeId, carbonId, oxygenId] = site.atomIds;
  reduceCarboxylate(reaction, [carbonId, oxygenId, bridgeId], metal as AtomId);
}

function reduceAmide(reaction: SiteReaction): void {
  const [carbonId, oxygenId, nitrogenId] = reaction.site.atomIds;
  bindAluminum(reaction.mechanism, oxygenId, addHydride(reaction, toElectrophile(reaction.site)));
  collapseIntermediate(reaction.mechanism, {
    atomIds: [carbonId, nitrogenId, oxygenId],
    leavingGroup: 'the aluminum-bound oxygen',
  });
  addHydride(reaction, { atomIds: [carbonId, nitrogenId], name: 'iminium ion' });
}

function reduceNitrile(reaction: SiteReaction): void {
  const { mechanism, site } = reaction;
  const nitrogenId = site.atomIds[1];
  const metal = addHydride(reaction, toElectrophile(site));
  bindAluminum(mechanism, nitrogenId, metal);
  addHydride(reaction, { atomIds: site.atomIds, name: 'remaining C=N' });
  protonate(mechanism, nitrogenId, { acid: WATER, site: 'nitrogen anion', purpose: PURPOSES.workup });
  removeAluminum(mechanism, nitrogenId, metal);
}

function reduceAzide(reaction: SiteReaction): void {
  const { mechanism, site } = reaction;
  const [, inner, middle, outer] = site.atomIds;
  const { nucleophile, metal } = addNucleophile(mechanism, getHydride(reaction));
  const isInnerAnionic = getAtom(mechanism.molecule, inner).charge === -1;
  const template = isInnerAnionic ? STEPS.nitrogenLossFromAnionicForm : STEPS.nitrogenLoss;
  mechanism.applyStep(template, { inner, middle, outer, nucleophile, metal: metal as AtomId });
}

function reduceHemiacetal(reaction: SiteReaction): void {
  const { context, mechanism, site } = reaction;
  const { atomIds } = site;
  deprotonate(mechanism, atomIds[1], { base: METHOXIDE, site: 'the hemiacetal oxygen' });
  collapseIntermediate(mechanism, { atomIds, leavingGroup: 'the other oxygen' });
  protonate(mechanism, atomIds[2], { acid: getSpecies(context.reagent, 'acid'), site: 'released oxygen' });
  addHydride(reaction, { atomIds, name: 'exposed C=O' });
}

const REDUCERS_BY_KIND: Partial<Record<GroupKind, (reaction: SiteReaction) => void>> = {
  carboxylicAcid: reduceAcid,
  ester: reduceAcylGroup,
  acidHalide: reduceAcylGroup,
  anhydride: reduceAcylGroup,
  amide: reduceAmide,
  nitrile: reduceNitrile,
  azide: reduceAzide,
  hemiacetal: reduceHemiacetal,
};

/** Reduces the site as far as NaBH₄ or LiAlH₄ takes it, workup included. */
export function reduceFully(reaction: SiteReaction): void {
  const { context, mechanism, site } = reaction;
  const reduce = REDUCERS_BY_KIND[site.kind];
  if (reduce) reduce(reaction);
  else addHydride(reaction, toElectrophile(site));
  neutralizeAnions(mechanism, context.molecule, context.reagent.species.acid);
}

/** Delivers the single hydride of DIBAL-H, workup included. */
export function reduceOnce(reaction: SiteReaction): void {
  const { mechanism, site } = reaction;
  const hydride = getHydride(reaction);
  const metal = addParticipant(mechanism, hydride);
  bindAluminum(mechanism, site.atomIds[1], metal);
  attackElectrophile(mechanism, { atomId: metal, name: hydride.name }, toElectrophile(site));
  removeAluminum(mechanism, site.atomIds[1], metal);
  if (site.kind === 'ester') cleaveHemiacetal(mechanism, site.atomIds);
  if (site.kind === 'nitrile') hydrolyzeImine(mechanism, site.atomIds);
}
