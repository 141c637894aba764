import type { Drawing, DrawingAtom } from '../../database/schemas';
import { getAngle, getDistance, movePoint, type Point } from '../../utils/geometry';
import { applyCharge, applyElement, eraseAtom, eraseBond } from './atomEdits';
import { adjustLinearAtoms, snapAngle } from './bondAngles';
import { attachAtom, changeBond, connectAtoms, growBond, type Substituent } from './bondEdits';
import { addAtom, MERGE_DISTANCE, normalizeDrawing } from './drawingGraph';
import { findAtomNear, findTarget } from './hitTesting';
import { attachRing, fuseRing, positionRing } from './ringEdits';
import { SINGLE_BOND, type Tool } from './tools';

/** A finger that moves less than this part of `hitRadius` has tapped. */
const MIN_DRAG_FRACTION = 0.6;
/** In bond lengths. It keeps a drag that passes an atom at a distance from ending on it. */
const MAX_CONNECT_DISTANCE = 0.45;

/** One touch from down to up, in drawing coordinates. */
export interface Stroke {
  start: Point;
  end: Point;
  /** Half a finger's width at the current zoom. */
  hitRadius: number;
}

function applyTap(drawing: Drawing, tool: Tool, { start: point, hitRadius }: Stroke): Drawing {
  const target = findTarget(drawing, point, hitRadius);
  const nearestAtom = findAtomNear(drawing, point, hitRadius);
  switch (tool.kind) {
    case 'bond': {
      if (target.kind === 'bond') return changeBond(drawing, target.bond, tool);
      const parent = target.kind === 'atom' ? { drawing, atom: target.atom } : addAtom(drawing, point);
      return growBond(parent.drawing, parent.atom, { bond: tool, element: 'C' });
    }
    case 'ring':
      if (target.kind === 'bond') return fuseRing(drawing, target.bond, tool);
      return target.kind === 'atom' ? attachRing(drawing, target.atom, { tool }) : positionRing(drawing, point, tool);
    case 'element':
      if (nearestAtom) return applyElement(drawing, nearestAtom, tool.element);
      return target.kind === 'canvas' ? addAtom(drawing, point, tool.element).drawing : drawing;
    case 'charge':
      return nearestAtom ? applyCharge(drawing, nearestAtom, tool.charge) : drawing;
    case 'erase':
      if (target.kind === 'bond') return eraseBond(drawing, target.bond);
      return target.kind === 'atom' ? eraseAtom(drawing, target.atom) : drawing;
  }
}

/** Connects to the atom under the finger or at the snapped end of the bond, or else attaches a new one. */
function aimBond(
  { drawing, atom: parent }: { drawing: Drawing; atom: DrawingAtom },
  substituent: Substituent,
  { end, hitRadius }: Stroke,
): Drawing {
  const angle = snapAngle(getAngle(parent, end));
  const others = { atoms: drawing.atoms.filter(({ id }) => id !== parent.id), bonds: [] };
  const endAtom =
    findAtomNear(others, end, Math.min(hitRadius, MAX_CONNECT_DISTANCE)) ??
    findAtomNear(others, movePoint(parent, angle, 1), MERGE_DISTANCE);
  return endAtom
    ? connectAtoms(drawing, [parent.id, endAtom.id], substituent.bond)
    : attachAtom(drawing, parent, { ...substituent, angle }).drawing;
}

function applyDrag(drawing: Drawing, tool: Tool, stroke: Stroke): Drawing {
  const startAtom = findAtomNear(drawing, stroke.start, stroke.hitRadius);
  if (tool.kind === 'ring' && startAtom) {
    return attachRing(drawing, startAtom, { tool, aimedAngle: snapAngle(getAngle(startAtom, stroke.end)) });
  }
  const startsOnBond = !startAtom && findTarget(drawing, stroke.start, stroke.hitRadius).kind === 'bond';
  if (startsOnBond || (tool.kind !== 'bond' && tool.kind !== 'element')) return applyTap(drawing, tool, stroke);
  const substituent =
    tool.kind === 'bond' ? { bond: tool, element: 'C' } : { bond: SINGLE_BOND, element: tool.element };
  return aimBond(startAtom ? { drawing, atom: startAtom } : addAtom(drawing, stroke.start), substituent, stroke);
}

export function isDrag({ start, end, hitRadius }: Stroke): boolean {
  return getDistance(start, end) >= MIN_DRAG_FRACTION * hitRadius;
}

/** Returns the drawing after one tap or drag with `tool`. */
export function applyStroke(drawing: Drawing, tool: Tool, stroke: Stroke): Drawing {
  const edited = isDrag(stroke) ? applyDrag(drawing, tool, stroke) : applyTap(drawing, tool, stroke);
  return normalizeDrawing(adjustLinearAtoms(drawing, edited));
}
