import type { Species } from '../../../data/schemas';
import STEPS from '../../../data/steps/common.json';
import { type AtomId, getElement, getHydrogenIds } from '../../chemistry/molecule';
import { getElementName } from '../naming';
import type { Mechanism } from './Mechanism';

export const WATER: Species = { smiles: 'O', name: 'water' };
export const HYDRONIUM: Species = { smiles: '[OH3+]', name: 'H₃O⁺' };
export const HYDROXIDE: Species = { smiles: '[OH-]', name: 'hydroxide' };

/** A species to add, or an atom of one that is already present. */
export type Participant = Species | { atomId: AtomId; name: string };

export interface ProtonTransferText {
  /** Defaults to the name of the atom's element. */
  site?: string;
  /** A full sentence on what the transfer achieves. */
  purpose?: string;
}

/** Returns the participant's reactive atom, adding its species to the mechanism if needed. */
export function addParticipant(mechanism: Mechanism, participant: Participant): AtomId {
  return 'atomId' in participant ? participant.atomId : mechanism.addSpecies(participant.smiles)[0];
}

/** Protonates a lone pair of `atomId` and returns the reactive atom of the conjugate base. */
export function protonate(
  mechanism: Mechanism,
  atomId: AtomId,
  { acid, site, purpose = '' }: { acid: Participant } & ProtonTransferText,
): AtomId {
  const acidId = addParticipant(mechanism, acid);
  mechanism.applyStep(
    STEPS.protonation,
    { base: atomId, acid: acidId, hydrogen: getHydrogenIds(mechanism.molecule, acidId)[0] },
    { acid: acid.name, site: site ?? getElementName(getElement(mechanism.molecule, atomId)), purpose },
  );
  return acidId;
}

/** Removes a proton from `atomId` and returns the reactive atom of the conjugate acid. */
export function deprotonate(
  mechanism: Mechanism,
  atomId: AtomId,
  { base, site, purpose = '' }: { base: Participant } & ProtonTransferText,
): AtomId {
  const baseId = addParticipant(mechanism, base);
  mechanism.applyStep(
    STEPS.deprotonation,
    { base: baseId, acid: atomId, hydrogen: getHydrogenIds(mechanism.molecule, atomId)[0] },
    { base: base.name, site: site ?? getElementName(getElement(mechanism.molecule, atomId)), purpose },
  );
  return baseId;
}

/** Converts an enol to its carbonyl compound, with the proton transfers that belong to an acidic or a basic medium. */
export function tautomerizeEnol(
  mechanism: Mechanism,
  [alphaId, carbonId, oxygenId]: readonly AtomId[],
  medium: 'acid' | 'base',
): void {
  if (medium === 'base') deprotonate(mechanism, oxygenId, { base: HYDROXIDE, site: 'the enol oxygen' });
  const acid = medium === 'acid' ? HYDRONIUM : WATER;
  const acidId = addParticipant(mechanism, acid);
  mechanism.applyStep(
    STEPS.enolProtonation,
    {
      heteroatom: oxygenId,
      carbon: carbonId,
      alpha: alphaId,
      acid: acidId,
      hydrogen: getHydrogenIds(mechanism.molecule, acidId)[0],
    },
    { acid: acid.name, heteroatom: 'oxygen' },
  );
  if (medium === 'acid') deprotonate(mechanism, oxygenId, { base: WATER, site: 'the carbonyl oxygen' });
}
