import { uniqueBy } from '../../../utils/collections';
import {
  type AtomId,
  type AtomPair,
  getAtom,
  getBondOrder,
  hasAtom,
  isSp3Carbon,
  type Molecule,
  splitFragments,
} from '../../chemistry/molecule';
import { removeRedundantStereo } from '../../chemistry/stereogenicity';
import type { Arrow } from '../../prediction/mechanism/applyArrows';
import type { MechanismStep } from '../../prediction/mechanism/Mechanism';

const LEAVING_ELEMENTS = ['N', 'O', 'S', 'F', 'Cl', 'Br', 'I'];

export interface BacksideAttack {
  nucleophileId: AtomId;
  centerId: AtomId;
  leavingId: AtomId;
}

/** What a step does, reduced to the fragments that take part in it. */
export interface StepChanges {
  reactants: readonly Molecule[];
  products: readonly Molecule[];
  arrows: readonly Arrow[];
  activeAtomIds: readonly AtomId[];
  /** The pairs that are bonded only after the step. */
  formedBonds: readonly AtomPair[];
  /** The pairs that are bonded only before the step. */
  brokenBonds: readonly AtomPair[];
  backsideAttack?: BacksideAttack;
}

/** Returns the bonds of `molecule` whose atoms are not bonded in `other`. */
function findUniqueBonds(molecule: Molecule, other: Molecule): AtomPair[] {
  return molecule.atoms.flatMap(({ id, bonds }) =>
    bonds
      .filter(({ neighborId }) => id < neighborId && getBondOrder(other, id, neighborId) === 0)
      .map(({ neighborId }): AtomPair => [id, neighborId]),
  );
}

/** Returns the other atom of each of `pairs` that holds `atomId`. */
export function getPartnerIds(pairs: readonly AtomPair[], atomId: AtomId): AtomId[] {
  return pairs.filter((pair) => pair.includes(atomId)).map(([first, second]) => (first === atomId ? second : first));
}

function findBacksideAttack(
  { before, after, kind }: MechanismStep,
  { formedBonds, brokenBonds }: Pick<StepChanges, 'formedBonds' | 'brokenBonds'>,
): BacksideAttack | undefined {
  if (kind !== 'nucleophilic_attack') return undefined;
  const centerId = formedBonds.flat().find((atomId) => {
    const [leavingId] = getPartnerIds(brokenBonds, atomId);
    const isSubstituted = isSp3Carbon(before, atomId) && isSp3Carbon(after, atomId);
    return isSubstituted && LEAVING_ELEMENTS.includes(getAtom(before, leavingId).element);
  });
  if (centerId === undefined) return undefined;
  return {
    centerId,
    nucleophileId: getPartnerIds(formedBonds, centerId)[0],
    leavingId: getPartnerIds(brokenBonds, centerId)[0],
  };
}

/** Returns the atoms that an arrow touches, or whose bonds or charge change. */
export function findActiveAtomIds({ before, after, arrows }: MechanismStep): AtomId[] {
  const changedAtoms = before.atoms.filter(
    ({ id, charge, bonds }) =>
      getAtom(after, id).charge !== charge ||
      getAtom(after, id).bonds.length !== bonds.length ||
      bonds.some(({ neighborId, order }) => getBondOrder(after, id, neighborId) !== order),
  );
  return uniqueBy([...arrows.flatMap(({ from, to }) => [...from, ...to]), ...changedAtoms.map(({ id }) => id)], Number);
}

export function findStepChanges(step: MechanismStep): StepChanges {
  const { before, after, arrows } = step;
  const bonds = { formedBonds: findUniqueBonds(after, before), brokenBonds: findUniqueBonds(before, after) };
  const activeAtomIds = findActiveAtomIds(step);
  const involvedIds = [...activeAtomIds, ...step.atomIds];
  const reactants = splitFragments(before).filter((fragment) => involvedIds.some((id) => hasAtom(fragment, id)));
  const products = splitFragments(after).filter(({ atoms }) =>
    reactants.some((reactant) => hasAtom(reactant, atoms[0].id)),
  );
  return {
    ...bonds,
    arrows,
    activeAtomIds,
    reactants: reactants.map(removeRedundantStereo),
    products: products.map(removeRedundantStereo),
    backsideAttack: findBacksideAttack(step, bonds),
  };
}
