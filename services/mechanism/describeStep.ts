import type { StepKind } from '../../data/schemas';
import { getBondOrder, getElement, type Molecule } from '../chemistry/molecule';
import type { Arrow, ElectronSite } from '../prediction/mechanism/applyArrows';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';

const STEP_KIND_NAMES: Record<StepKind, string> = {
  nucleophilic_attack: 'Nucleophilic attack',
  leaving_group_departure: 'Leaving group departs',
  proton_transfer: 'Proton transfer',
  pi_bond_formation: 'Pi bond forms',
  carbocation_rearrangement: 'Carbocation rearrangement',
  electrophilic_attack: 'Electrophilic attack',
  migration: 'Migration',
  concerted: 'Concerted step',
  radical: 'Radical step',
  electron_transfer: 'Electron transfer',
  metal_mediated: 'Metal-mediated step',
  stage: 'Stage',
};

export function getStepKindName(kind: StepKind): string {
  return STEP_KIND_NAMES[kind];
}

function describeSite(molecule: Molecule, [firstId, secondId]: ElectronSite): string {
  if (secondId === undefined) return getElement(molecule, firstId);
  const order = getBondOrder(molecule, firstId, secondId);
  const atoms = `${getElement(molecule, firstId)}–${getElement(molecule, secondId)}`;
  return order === 0 ? `a new ${atoms} bond` : `the ${atoms} ${order > 1 ? 'pi bond' : 'bond'}`;
}

function describeArrow(molecule: Molecule, { from, to, electronCount }: Arrow): string {
  const electrons = electronCount === 1 ? 'One electron' : from.length === 1 ? 'A lone pair' : 'An electron pair';
  return `${electrons} moves from ${describeSite(molecule, from)} to ${describeSite(molecule, to)}.`;
}

/** Returns what a screen reader says for a step's picture: its arrows, in the order of electron flow. */
export function describeStep({ before, arrows }: MechanismStep): string {
  if (arrows.length === 0) return 'The molecules of this stage, without curved arrows.';
  return arrows.map((arrow) => describeArrow(before, arrow)).join(' ');
}
