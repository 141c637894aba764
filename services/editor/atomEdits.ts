import type { Drawing, DrawingAtom, DrawingBond } from '../../database/schemas';
import type { AtomId } from '../chemistry/molecule';
import { growBond } from './bondEdits';
import { getBondsAt, getNeighborAtoms, updateAtom } from './drawingGraph';
import { SINGLE_BOND } from './tools';
import { countBondsByAtomId, findValence } from './valence';

/**
 * Changes the atom to `element`. Where that cannot be meant (carbon on a carbon, bromine in the middle of a chain),
 * `element` replaces one of the atom's hydrogens instead.
 */
export function applyElement(drawing: Drawing, atom: DrawingAtom, element: string): Drawing {
  if (atom.el === element && element !== 'C') return drawing;
  const fitsPosition = findValence({ el: element, charge: 0 }, countBondsByAtomId(drawing)[atom.id]) !== undefined;
  return atom.el === element || (!fitsPosition && atom.hCount > 0)
    ? growBond(drawing, atom, { bond: SINGLE_BOND, element })
    : updateAtom(drawing, atom.id, { el: element, charge: 0 });
}

/** Charges a neutral atom, and neutralizes a charged one. */
export function applyCharge(drawing: Drawing, atom: DrawingAtom, charge: number): Drawing {
  return updateAtom(drawing, atom.id, { charge: atom.charge === 0 ? charge : 0 });
}

function removeAtoms({ atoms, bonds }: Drawing, atomIds: readonly AtomId[]): Drawing {
  return {
    atoms: atoms.filter(({ id }) => !atomIds.includes(id)),
    bonds: bonds.filter(({ a, b }) => !atomIds.includes(a) && !atomIds.includes(b)),
  };
}

function selectTerminalIds(drawing: Drawing, atomIds: readonly AtomId[]): AtomId[] {
  return atomIds.filter((atomId) => getBondsAt(drawing, atomId).length === 1);
}

/** Also removes the terminal atoms that hung on it, unless the piece had only two atoms. */
export function eraseAtom(drawing: Drawing, { id }: DrawingAtom): Drawing {
  const neighborIds = getNeighborAtoms(drawing, id).map((neighbor) => neighbor.id);
  return removeAtoms(drawing, [id, ...(neighborIds.length > 1 ? selectTerminalIds(drawing, neighborIds) : [])]);
}

/** Also removes an atom that had no other bond. */
export function eraseBond(drawing: Drawing, bond: DrawingBond): Drawing {
  const bonds = drawing.bonds.filter((other) => other !== bond);
  return removeAtoms({ atoms: drawing.atoms, bonds }, selectTerminalIds(drawing, [bond.a, bond.b]));
}
