import { getSpecies } from '../../../../data/reagents';
import type { Reagent, Species } from '../../../../data/schemas';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import { type AtomId, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import type { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM, type Participant, protonate, WATER } from '../../mechanism/protonTransfers';
import {
  attackElectrophile,
  collapseIntermediate,
  type Departure,
  type Electrophile,
  getAtomName,
} from './additionSteps';

/** The proton donor and acceptor of an acid-catalyzed reaction. */
export interface Medium {
  acid: Species;
  base: Species;
}

export const AQUEOUS_ACID: Medium = { acid: HYDRONIUM, base: WATER };

export function getMedium(reagent: Reagent): Medium {
  return { acid: getSpecies(reagent, 'acid'), base: getSpecies(reagent, 'base') };
}

export function activateElectrophile(mechanism: Mechanism, { atomIds, name }: Electrophile, { acid }: Medium): void {
  const atomName = getAtomName(mechanism.molecule, atomIds[1]);
  const site = atomName === 'oxygen' ? `C=O oxygen of the ${name}` : `${name} ${atomName}`;
  protonate(mechanism, atomIds[1], { acid, site, purpose: PURPOSES.activation });
}

/** Adds a neutral nucleophile to a cationic C=X and removes its proton. Returns the nucleophile's atom. */
export function captureCation(
  mechanism: Mechanism,
  electrophile: Electrophile,
  { nucleophile, base, site }: { nucleophile: Participant; base: Species; site: string },
): AtomId {
  const nucleophileId = attackElectrophile(mechanism, nucleophile, electrophile).nucleophile;
  deprotonate(mechanism, nucleophileId, { base, site });
  return nucleophileId;
}

/** Protonates a C=X and adds a neutral nucleophile across it. Returns the nucleophile's atom. */
export function addUnderAcid(
  mechanism: Mechanism,
  electrophile: Electrophile,
  { nucleophile, ...medium }: Medium & { nucleophile: Participant },
): AtomId {
  activateElectrophile(mechanism, electrophile, medium);
  return captureCation(
    mechanism,
    { ...electrophile, name: `protonated ${electrophile.name}` },
    { nucleophile, base: medium.base, site: 'the added oxygen' },
  );
}

/** Protonates the leaving atom and expels it, which leaves a cationic C=X. */
export function expelUnderAcid(
  mechanism: Mechanism,
  departure: Departure,
  { acid, site }: { acid: Species; site: string },
): void {
  const lastStep = mechanism.steps[mechanism.steps.length - 1];
  const leavingId = departure.atomIds[2];
  const followsDeprotonation = lastStep?.kind === 'proton_transfer' && lastStep.atomIds[1] === departure.atomIds[1];
  protonate(mechanism, leavingId, { acid, site, purpose: PURPOSES.leavingGroup });
  if (followsDeprotonation) mechanism.allowSwappingLastSteps();
  collapseIntermediate(mechanism, departure);
}

export function restoreCarbonyl(mechanism: Mechanism, oxygenId: AtomId, base: Participant): void {
  deprotonate(mechanism, oxygenId, { base, site: 'the carbonyl oxygen', purpose: PURPOSES.catalyst });
}

/** `atomIds` is [carbon, oxygen bearing H, alkoxy oxygen]. */
export function cleaveHemiacetal(mechanism: Mechanism, atomIds: readonly AtomId[]): void {
  expelUnderAcid(mechanism, { atomIds, leavingGroup: 'the alcohol' }, { acid: HYDRONIUM, site: 'hemiacetal OR group' });
  restoreCarbonyl(mechanism, atomIds[1], WATER);
}

/** Converts an iminium ion to the carbonyl compound and the free amine. */
export function hydrolyzeIminium(mechanism: Mechanism, [carbonId, nitrogenId]: readonly AtomId[]): void {
  const oxygenId = captureCation(
    mechanism,
    { atomIds: [carbonId, nitrogenId], name: 'iminium ion' },
    { nucleophile: WATER, base: WATER, site: 'the added oxygen' },
  );
  expelUnderAcid(
    mechanism,
    { atomIds: [carbonId, oxygenId, nitrogenId], leavingGroup: getAmineName(mechanism.molecule, nitrogenId) },
    { acid: HYDRONIUM, site: 'amino group' },
  );
  restoreCarbonyl(mechanism, oxygenId, WATER);
}

export function hydrolyzeImine(mechanism: Mechanism, atomIds: readonly AtomId[]): void {
  activateElectrophile(mechanism, { atomIds, name: 'imine' }, AQUEOUS_ACID);
  hydrolyzeIminium(mechanism, atomIds);
}

/** Names what a nitrogen becomes once its bond to the reacting carbon has broken. */
export function getAmineName(molecule: Molecule, nitrogenId: AtomId): string {
  return getNeighborIds(molecule, nitrogenId, 'C').length > 1 ? 'the amine' : 'ammonia';
}
