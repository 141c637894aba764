import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/aromatic.json';
import TEXT from '../../../../data/text/aromatic.json';
import { fillText } from '../../../../utils/text';
import { isHalogen } from '../../../chemistry/elements';
import {
  type AtomId,
  findPiPartnerId,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  isCarbonylCarbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { Mechanism, type Roles, type StepTemplateJson } from '../../mechanism/Mechanism';
import { protonate } from '../../mechanism/protonTransfers';
import { getCarbonDegree } from '../../naming';

export interface Electrophile {
  kind: keyof typeof TEXT.electrophiles;
  /** The reactant and the reagent, after the steps that generate the electrophile. */
  mechanism: Mechanism;
  atomId: AtomId;
  attackStep: StepTemplateJson;
  deprotonationStep: StepTemplateJson;
  /** The reagent atoms that the two steps bind, besides `electrophile`. */
  roles: Roles;
  baseName: string;
  /** The carbon that held the halogen, where a hydride shift has moved the charge away from it. */
  unshiftedCarbonId?: AtomId;
}

type GeneratedElectrophile = Omit<Electrophile, 'mechanism' | 'atomId'> & { atomId?: AtomId };

function generateNitronium(mechanism: Mechanism, reagent: Reagent, speciesIds: AtomId[]): GeneratedElectrophile {
  const [nitrogen, oxygen, anionicOxygen, hydroxylOxygen] = speciesIds;
  protonate(mechanism, hydroxylOxygen, { acid: getSpecies(reagent, 'acid'), ...TEXT.nitricAcidProtonation });
  mechanism.applyStep(STEPS.nitroniumFormation, { oxygen: anionicOxygen, nitrogen, water: hydroxylOxygen });
  return {
    kind: 'nitration',
    attackStep: STEPS.attackOnPiBond,
    deprotonationStep: STEPS.deprotonationByLonePair,
    roles: { oxygen, base: hydroxylOxygen },
    baseName: 'water',
  };
}

function protonateSulfurTrioxide(mechanism: Mechanism, reagent: Reagent, oxygen: AtomId): GeneratedElectrophile {
  const base = protonate(mechanism, oxygen, { acid: getSpecies(reagent, 'acid'), ...TEXT.sulfurTrioxideProtonation });
  return {
    kind: 'sulfonation',
    attackStep: STEPS.attackOnPiBond,
    deprotonationStep: STEPS.deprotonationByLonePair,
    roles: { oxygen, base },
    baseName: 'HSO₄⁻',
  };
}

/** The halogen that binds the Lewis acid is the last atom of the electrophile's SMILES. */
function activateWithLewisAcid(mechanism: Mechanism, reagent: Reagent, speciesIds: AtomId[]): GeneratedElectrophile {
  const [atomId] = speciesIds;
  const halogen = speciesIds[speciesIds.length - 1];
  const lewisAcid = getSpecies(reagent, 'acid');
  const [metal] = mechanism.addSpecies(lewisAcid.smiles);
  const values = { lewisAcid: lewisAcid.name, reagent: getSpecies(reagent, 'electrophile').name };
  mechanism.applyStep(STEPS.lewisAcidBinding, { halogen, metal }, values);

  const { molecule } = mechanism;
  const common = {
    deprotonationStep: STEPS.deprotonationByComplex,
    roles: { halogen, metal },
    baseName: lewisAcid.name.replace('₃', '₄⁻'),
  };
  if (isHalogen(getElement(molecule, atomId)))
    return { ...common, kind: 'halogenation', attackStep: STEPS.attackWithDisplacement };
  if (isCarbonylCarbon(molecule, atomId)) {
    const oxygen = findPiPartnerId(molecule, atomId) as AtomId;
    mechanism.applyStep(STEPS.acyliumFormation, { oxygen, carbon: atomId, halogen });
    return { ...common, kind: 'acylation', attackStep: STEPS.attackOnPiBond, roles: { halogen, metal, oxygen } };
  }
  const degree = getCarbonDegree(molecule, atomId);
  if (degree === 0) return { ...common, kind: 'methylation', attackStep: STEPS.attackWithDisplacement };
  if (degree > 1) {
    mechanism.applyStep(STEPS.carbocationFormation, { carbon: atomId, halogen });
    return { ...common, kind: 'alkylation', attackStep: STEPS.attackOnCation };
  }
  const [origin] = getNeighborIds(molecule, atomId, 'C');
  const [hydrogen] = getHydrogenIds(molecule, origin);
  mechanism.applyStep(STEPS.shiftWithIonization, { origin, hydrogen, carbon: atomId, halogen });
  return {
    ...common,
    kind: 'rearrangedAlkylation',
    attackStep: STEPS.attackOnCation,
    atomId: origin,
    unshiftedCarbonId: atomId,
  };
}

function describeFreeBromine([, halogen]: AtomId[]): GeneratedElectrophile {
  return {
    kind: 'halogenation',
    attackStep: STEPS.attackWithDisplacement,
    deprotonationStep: STEPS.deprotonationByLonePair,
    roles: { halogen, base: halogen },
    baseName: 'bromide',
  };
}

export function generateElectrophile(molecule: Molecule, reagent: Reagent): Electrophile {
  const mechanism = new Mechanism(molecule);
  const speciesIds = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  const common = { mechanism, atomId: speciesIds[0] };
  if (!reagent.species.acid) return { ...common, ...describeFreeBromine(speciesIds) };
  switch (getElement(mechanism.molecule, speciesIds[0])) {
    case 'N':
      return { ...common, ...generateNitronium(mechanism, reagent, speciesIds) };
    case 'S':
      return { ...common, ...protonateSulfurTrioxide(mechanism, reagent, speciesIds[1]) };
    default:
      return { ...common, ...activateWithLewisAcid(mechanism, reagent, speciesIds) };
  }
}

export function getElectrophileText({ kind }: Electrophile, reagent: Reagent): { name: string; origin: string } {
  if (!reagent.species.acid) return TEXT.freeBromine;
  const values = { reagent: getSpecies(reagent, 'electrophile').name, acid: getSpecies(reagent, 'acid').name };
  const { name, origin } = TEXT.electrophiles[kind];
  return { name: fillText(name, values), origin: fillText(origin, values) };
}

export interface RingAttack {
  mechanism: Mechanism;
  areniumIon: Molecule;
}

/** Adds the electrophile to the ring carbon `carbon` and removes that carbon's hydrogen. */
export function substituteHydrogen(electrophile: Electrophile, reagent: Reagent, carbon: AtomId): RingAttack {
  const mechanism = electrophile.mechanism.clone();
  const cation = findPiPartnerId(mechanism.molecule, carbon) as AtomId;
  const [hydrogen] = getHydrogenIds(mechanism.molecule, carbon);
  const roles = { ...electrophile.roles, electrophile: electrophile.atomId, carbon, cation, hydrogen };
  const values = {
    electrophile: getElectrophileText(electrophile, reagent).name,
    base: electrophile.baseName,
    catalystFate: electrophile.kind === 'acylation' ? TEXT.catalystFates.bound : TEXT.catalystFates.released,
  };
  mechanism.applyStep(electrophile.attackStep, selectRoles(electrophile.attackStep, roles), values);
  const areniumIon = mechanism.molecule;
  mechanism.applyStep(electrophile.deprotonationStep, selectRoles(electrophile.deprotonationStep, roles), values);
  return { mechanism, areniumIon };
}

/** Every bound role is drawn, so a step gets only the roles that its arrows use. */
function selectRoles({ arrows }: StepTemplateJson, roles: Roles): Roles {
  return Object.fromEntries(arrows.flatMap(({ from, to }) => [...from, ...to]).map((role) => [role, roles[role]]));
}
