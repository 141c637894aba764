import type { Species } from '../../../../data/schemas';
import COMMON_STEPS from '../../../../data/steps/common.json';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import type { TextValues } from '../../../../utils/text';
import { type AtomId, getElement, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { protonate } from '../../mechanism/protonTransfers';
import { getElementName } from '../../naming';
import type { TrapCandidate } from '../../types';
import { applyDonorStep } from '../anion/anions';

export interface TrapText {
  title: string;
  reason: string;
  isMinor?: boolean;
}

export type TrapBuilder = (
  text: TrapText,
  source: TrapCandidate['source'],
  alternativeReagentId?: string,
) => TrapCandidate;

/** Returns a function that fills each trap of one prediction from the same `values`. */
export function createTrapBuilder(values: TextValues = {}): TrapBuilder {
  return (text, source, alternativeReagentId) =>
    buildTrap(text, values, { source, alternativeReagentId, occurrence: text.isMinor ? 'minor' : 'not_formed' });
}

export function removeAlphaProton(
  mechanism: Mechanism,
  alphaId: AtomId,
  { base, site = TEXT.stepSites.alphaCarbon, purpose = '' }: { base: Species; site?: string; purpose?: string },
): void {
  const roles = {
    base: mechanism.addSpecies(base.smiles)[0],
    alpha: alphaId,
    hydrogen: getHydrogenIds(mechanism.molecule, alphaId)[0],
  };
  mechanism.applyStep(STEPS.enolateFormation, roles, { base: base.name, site, purpose });
}

/** Starts a mechanism with the formation of the enolate at `alphaId`. */
export function formEnolate(molecule: Molecule, alphaId: AtomId, base: Species): Mechanism {
  const mechanism = new Mechanism(molecule);
  removeAlphaProton(mechanism, alphaId, { base });
  return mechanism;
}

/** Forms the enol through the protonated carbonyl. The conjugate base of `acid` takes the α-hydrogen. */
export function formEnol(mechanism: Mechanism, [alpha, carbon, oxygen]: readonly AtomId[], acid: Species): void {
  const base = protonate(mechanism, oxygen, {
    acid,
    site: TEXT.stepSites.carbonylOxygen,
    purpose: TEXT.purposes.activation,
  });
  const hydrogen = getHydrogenIds(mechanism.molecule, alpha)[0];
  mechanism.applyStep(STEPS.enolFormation, { base, hydrogen, alpha, carbon, oxygen });
}

export function attackCarbonyl(
  mechanism: Mechanism,
  [carbon, heteroatom]: readonly AtomId[],
  {
    donorIds,
    nucleophile = TEXT.stepSites.enolate,
    site = TEXT.stepSites.carbonylCarbon,
  }: { donorIds: readonly AtomId[]; nucleophile?: string; site?: string },
): void {
  const values = { nucleophile, site, heteroatom: getElementName(getElement(mechanism.molecule, heteroatom)) };
  applyDonorStep(mechanism, COMMON_STEPS.piBondAttack, { donorIds, roles: { carbon, heteroatom }, values });
}

/** Bonds `donorId` to a carbonyl carbon on paper, which leaves an OH there. */
export function addToCarbonyl(
  molecule: Molecule,
  donorId: AtomId,
  [carbonId, oxygenId]: readonly AtomId[],
): Molecule[] {
  return rewriteMolecule(molecule, {
    bonds: [
      [donorId, carbonId, 1],
      [carbonId, oxygenId, 1],
    ],
  });
}
