import type { Drawing, DrawingAtom, DrawingBond } from '../../database/schemas';
import { movePoint } from '../../utils/geometry';
import type { AtomId } from '../chemistry/molecule';
import { centerBondPair, chooseBondAngle } from './bondAngles';
import { addAtom, getBondsAt, putBond } from './drawingGraph';
import type { BondTool } from './tools';

export interface Substituent {
  bond: BondTool;
  element: string;
}

/** A wedge or dash gets its narrow end at `a`. */
export function connectAtoms(
  drawing: Drawing,
  [a, b]: readonly [AtomId, AtomId],
  { order, stereo }: BondTool,
): Drawing {
  return putBond(drawing, { a, b, order, stereo });
}

export function attachAtom(
  drawing: Drawing,
  parent: DrawingAtom,
  { bond, element, angle }: Substituent & { angle: number },
): { drawing: Drawing; atom: DrawingAtom } {
  const added = addAtom(drawing, movePoint(parent, angle, 1), element);
  return { drawing: connectAtoms(added.drawing, [parent.id, added.atom.id], bond), atom: added.atom };
}

/** Attaches an atom at the best free angle. */
export function growBond(drawing: Drawing, parent: DrawingAtom, substituent: Substituent): Drawing {
  const angle = chooseBondAngle(drawing, parent, substituent.bond.order);
  const attached = attachAtom(drawing, parent, { ...substituent, angle });
  return centerBondPair(attached.drawing, parent.id, attached.atom.id);
}

/** A new wedge starts at the more substituted atom, the likelier stereocenter. The same tool again reverses it. */
export function changeBond(drawing: Drawing, { a, b, stereo }: DrawingBond, tool: BondTool): Drawing {
  const startsAtB =
    stereo === 'none' ? getBondsAt(drawing, b).length > getBondsAt(drawing, a).length : stereo === tool.stereo;
  return connectAtoms(drawing, tool.stereo !== 'none' && startsAtB ? [b, a] : [a, b], tool);
}
