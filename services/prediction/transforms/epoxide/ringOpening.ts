import { getSpecies, hasTrait } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/epoxide.json';
import TEXT from '../../../../data/text/epoxide.json';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  getAtom,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate, HYDRONIUM, protonate } from '../../mechanism/protonTransfers';

const HYDRIDE_DONOR_ELEMENTS = ['Al', 'B'];
const CARBANION_METALS = ['Mg', 'Cu'];

export interface EpoxideEnd {
  carbon: AtomId;
  otherCarbon: AtomId;
  oxygen: AtomId;
}

/** An atom that attacks with its lone pair, or with its bond to `metal`. */
export interface Attacker {
  nucleophile: AtomId;
  metal?: AtomId;
  name: string;
}

export interface Opening {
  mechanism: Mechanism;
  nucleophileId: AtomId;
}

export function getEnds({ atomIds: [firstId, oxygen, secondId] }: FunctionalGroup): EpoxideEnd[] {
  return [
    { carbon: firstId, otherCarbon: secondId, oxygen },
    { carbon: secondId, otherCarbon: firstId, oxygen },
  ];
}

export function attackEpoxide(mechanism: Mechanism, { carbon, oxygen }: EpoxideEnd, attacker: Attacker): void {
  const { nucleophile, metal, name } = attacker;
  const roles = { nucleophile, carbon, oxygen };
  if (metal === undefined) mechanism.applyStep(STEPS.lonePairAttack, roles, { nucleophile: name });
  else mechanism.applyStep(STEPS.metalBondAttack, { ...roles, metal }, { nucleophile: name });
}

export function protonateInWorkup(mechanism: Mechanism, oxygen: AtomId): void {
  protonate(mechanism, oxygen, { acid: HYDRONIUM, ...TEXT.workupProtonation });
}

function addAttacker(mechanism: Mechanism, reagent: Reagent): Attacker {
  const species = getSpecies(reagent, 'nucleophile');
  const atomId = addParticipant(mechanism, species);
  const { molecule } = mechanism;
  if (HYDRIDE_DONOR_ELEMENTS.includes(getElement(molecule, atomId)))
    return { nucleophile: getHydrogenIds(molecule, atomId)[0], metal: atomId, name: species.name };
  const metal = getNeighborIds(molecule, atomId).find((id) => CARBANION_METALS.includes(getElement(molecule, id)));
  return { nucleophile: atomId, metal, name: species.name };
}

function openInAcid(mechanism: Mechanism, { carbon, oxygen }: EpoxideEnd, reagent: Reagent): AtomId {
  const species = getSpecies(reagent, 'nucleophile');
  const conjugateBaseId = protonate(mechanism, oxygen, { acid: getSpecies(reagent, 'acid'), ...TEXT.ringProtonation });
  const isHalide = getAtom(mechanism.molecule, conjugateBaseId).charge < 0;
  const nucleophile = isHalide ? conjugateBaseId : addParticipant(mechanism, species);
  mechanism.applyStep(STEPS.protonatedRingAttack, { nucleophile, carbon, oxygen }, { nucleophile: species.name });
  if (!isHalide) deprotonate(mechanism, nucleophile, { base: species, ...TEXT.catalystRelease });
  return nucleophile;
}

function openWithNucleophile(mechanism: Mechanism, end: EpoxideEnd, reagent: Reagent): AtomId {
  const attacker = addAttacker(mechanism, reagent);
  attackEpoxide(mechanism, end, attacker);
  if (getAtom(mechanism.molecule, attacker.nucleophile).charge > 0) {
    const base = getSpecies(reagent, 'nucleophile');
    const atomId = deprotonate(mechanism, attacker.nucleophile, { base });
    protonate(mechanism, end.oxygen, { acid: { atomId, name: 'the ammonium ion' }, site: 'alkoxide' });
  } else if (hasTrait(reagent, 'protic')) {
    protonate(mechanism, end.oxygen, { acid: getSpecies(reagent, 'solvent'), site: 'alkoxide' });
  } else {
    protonateInWorkup(mechanism, end.oxygen);
  }
  return attacker.nucleophile;
}

export function openEpoxide(molecule: Molecule, end: EpoxideEnd, reagent: Reagent): Opening {
  const mechanism = new Mechanism(molecule);
  const open = hasTrait(reagent, 'acidic') ? openInAcid : openWithNucleophile;
  return { mechanism, nucleophileId: open(mechanism, end, reagent) };
}
