import { maxBy, sumBy } from '../../../utils/collections';
import { getAngleDifference, type Point } from '../../../utils/geometry';
import { formatSubscript } from '../../../utils/text';
import type { DepictedAtom } from '../depiction';
import { type AtomLabel, LABEL_FONT_SIZE } from './scene';
import { createTextShape, measureText } from './textShapes';

const STACKED_LINE_HEIGHT = 0.92 * LABEL_FONT_SIZE;
/** A bond closer than this to a horizontal direction would run through hydrogens written on that side. */
const MIN_SIDE_CLEARANCE = Math.PI / 4;
const SUPERSCRIPT_OFFSET = 0.16;
const ELEMENTS_WRITTEN_AFTER_HYDROGEN = ['O', 'S', 'F', 'Cl', 'Br', 'I'];

const SIDE_ANGLES = { right: 0, left: Math.PI, below: Math.PI / 2, above: -Math.PI / 2 };
type Side = keyof typeof SIDE_ANGLES;

function chooseFreeSide(atom: DepictedAtom, bondAngles: readonly number[]): Side {
  if (bondAngles.length === 0) return ELEMENTS_WRITTEN_AFTER_HYDROGEN.includes(atom.el) ? 'left' : 'right';
  const getClearance = (side: Side): number =>
    Math.min(...bondAngles.map((angle) => getAngleDifference(angle, SIDE_ANGLES[side])));
  const horizontalSide = sumBy(bondAngles, Math.cos) > 0.1 ? 'left' : 'right';
  if (getClearance(horizontalSide) > MIN_SIDE_CLEARANCE) return horizontalSide;
  return maxBy(Object.keys(SIDE_ANGLES) as Side[], getClearance);
}

/** Centers the element symbol on the atom and writes its hydrogens, or the rest of its group, on the free side. */
export function createAtomLabels(atom: DepictedAtom, bondAngles: readonly number[]): AtomLabel[] {
  const halfSymbolWidth = measureText(atom.el, LABEL_FONT_SIZE) / 2;
  const createLabel = (text: string, x: number, y = atom.y): AtomLabel => ({
    ...createTextShape(text, { x, y }, LABEL_FONT_SIZE),
    atomId: atom.id,
    element: atom.el,
  });
  const hydrogens = atom.hCount > 0 ? `H${formatSubscript(atom.hCount)}` : '';
  const side = chooseFreeSide(atom, bondAngles);
  if (side === 'left') {
    const text = atom.group?.reversedLabel ?? hydrogens + atom.el;
    return [createLabel(text, atom.x + halfSymbolWidth - measureText(text, LABEL_FONT_SIZE))];
  }
  if (side === 'right' || !hydrogens)
    return [createLabel(atom.group?.label ?? atom.el + hydrogens, atom.x - halfSymbolWidth)];
  const hydrogenY = atom.y + (side === 'below' ? STACKED_LINE_HEIGHT : -STACKED_LINE_HEIGHT);
  return [
    createLabel(atom.el, atom.x - halfSymbolWidth),
    createLabel(hydrogens, atom.x - measureText('H', LABEL_FONT_SIZE) / 2, hydrogenY),
  ];
}

/** Returns where a textbook prints the charge of a labelled atom, best first: above the corner of its own symbol. */
export function getSuperscriptPoints(atom: DepictedAtom, labels: readonly AtomLabel[]): Point[] {
  const label = labels.find(({ atomId }) => atomId === atom.id);
  if (!label) return [];
  const { minX, maxX, minY } = label.bounds;
  const y = minY - SUPERSCRIPT_OFFSET;
  const [right, left] = [
    { x: maxX + SUPERSCRIPT_OFFSET, y },
    { x: minX - SUPERSCRIPT_OFFSET, y },
  ];
  const above = { x: atom.x, y: y - SUPERSCRIPT_OFFSET / 2 };
  if (label.text === atom.el) return [right, left];
  return label.text.endsWith(atom.el) ? [right, above] : [left, above];
}

/** Returns where a textbook prints the unpaired electron of a labelled atom, best first: beside its own symbol. */
export function getSidePoints(atom: DepictedAtom, labels: readonly AtomLabel[]): Point[] {
  const label = labels.find(({ atomId }) => atomId === atom.id);
  const right = label?.text.endsWith(atom.el) ? [{ x: label.bounds.maxX + SUPERSCRIPT_OFFSET, y: atom.y }] : [];
  const left = label?.text.startsWith(atom.el) ? [{ x: label.bounds.minX - SUPERSCRIPT_OFFSET, y: atom.y }] : [];
  return [...right, ...left];
}
