import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/aromatic.json';
import type { TextValues } from '../../../../utils/text';
import { type AtomId, findPiPartnerId, getAtom, getElement, type Molecule } from '../../../chemistry/molecule';
import { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate } from '../../mechanism/protonTransfers';
import { getElementName, getHalideName } from '../../naming';

export interface ArylHalide {
  carbon: AtomId;
  halogen: AtomId;
}

export function getHalideTextValues(molecule: Molecule, { halogen }: ArylHalide, nucleophile: Species): TextValues {
  const element = getElement(molecule, halogen);
  return { nucleophile: nucleophile.name, halogen: getElementName(element), halide: getHalideName(element) };
}

/** Returns the neutral form of the nucleophile, as `rewriteMolecule` attaches it. */
export function getNeutralSmiles({ smiles }: Species): string {
  return smiles.replace(/^\[([NOS])H?-\]/, '$1');
}

/** The nucleophile adds to the ring, and the halide leaves afterward. */
export function substituteHalogen(molecule: Molecule, halide: ArylHalide, species: Species): Mechanism {
  const { carbon, halogen } = halide;
  const mechanism = new Mechanism(molecule);
  const values = getHalideTextValues(molecule, halide, species);
  const anion = findPiPartnerId(molecule, carbon) as AtomId;
  const nucleophile = addParticipant(mechanism, species);
  mechanism.applyStep(STEPS.nucleophileAddition, { nucleophile, carbon, anion }, values);
  mechanism.applyStep(STEPS.halideExpulsion, { anion, carbon, halogen }, values);
  if (getAtom(mechanism.molecule, nucleophile).charge > 0) deprotonate(mechanism, nucleophile, { base: species });
  return mechanism;
}
