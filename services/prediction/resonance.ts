import {
  type AtomId,
  type AtomPair,
  findPiPartnerId,
  getAtom,
  getNeighborIds,
  type Molecule,
} from '../chemistry/molecule';
import { applyArrows, type Arrow } from './mechanism/applyArrows';
import type { Figure } from './types';

/** The benzylic form and the three ring forms. */
const MAX_FORM_COUNT = 4;

export interface ResonanceForm {
  molecule: Molecule;
  /** The atom that holds the charge or the unpaired electron. */
  centerId: AtomId;
}

function getShiftArrows({ molecule, centerId }: ResonanceForm, piBond: AtomPair): Arrow[] {
  const [nearId, farId] = piBond;
  const newBond = [centerId, nearId];
  const { charge } = getAtom(molecule, centerId);
  if (charge > 0) return [{ from: piBond, to: newBond, electronCount: 2 }];
  const electronCount = charge < 0 ? 2 : 1;
  const arrows: Arrow[] = [
    { from: [centerId], to: newBond, electronCount },
    { from: piBond, to: [farId], electronCount },
  ];
  return charge < 0 ? arrows : [...arrows, { from: piBond, to: newBond, electronCount }];
}

/** Moves a cation, anion or radical across `piBond`, given as [atom next to the center, far atom]. */
export function shiftCenter(form: ResonanceForm, piBond: AtomPair): ResonanceForm {
  return { molecule: applyArrows(form.molecule, getShiftArrows(form, piBond)), centerId: piBond[1] };
}

/** Returns [near, far] for each carbon-carbon π bond on a neighbor of `centerId`. */
export function findAdjacentPiBonds(molecule: Molecule, centerId: AtomId): AtomPair[] {
  return getNeighborIds(molecule, centerId, 'C').flatMap((nearId): AtomPair[] => {
    const farId = findPiPartnerId(molecule, nearId);
    return farId !== undefined && getNeighborIds(molecule, nearId, 'C').includes(farId) ? [[nearId, farId]] : [];
  });
}

/** Returns `form` and the forms that follow from it along a conjugated carbon chain or ring. */
export function getConjugatedForms(form: ResonanceForm, visitedIds: readonly AtomId[] = []): ResonanceForm[] {
  const piBond = findAdjacentPiBonds(form.molecule, form.centerId).find(([, farId]) => !visitedIds.includes(farId));
  if (!piBond || visitedIds.length + 1 === MAX_FORM_COUNT) return [form];
  return [form, ...getConjugatedForms(shiftCenter(form, piBond), [...visitedIds, form.centerId])];
}

export function buildResonanceFigure(forms: readonly (ResonanceForm & { caption?: string })[]): Figure {
  return {
    kind: 'resonance',
    panels: forms.map(({ molecule, centerId, caption }) => ({ molecule, highlightedAtomIds: [centerId], caption })),
  };
}
