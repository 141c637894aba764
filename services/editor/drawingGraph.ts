import type { Drawing, DrawingAtom, DrawingBond } from '../../database/schemas';
import type { Point } from '../../utils/geometry';
import { memoizeByIdentity } from '../../utils/memoize';
import { type AtomId, buildMolecule, type Molecule } from '../chemistry/molecule';
import { updateHydrogenCounts } from './valence';

export const EMPTY_DRAWING: Drawing = { atoms: [], bonds: [] };

/** A new atom this close to an existing one, in bond lengths, is that atom. */
export const MERGE_DISTANCE = 0.3;
const COORDINATE_PRECISION = 1000;

/** Returns the graph of the drawn atoms alone, which exists for an invalid drawing too. */
export const buildDrawnGraph = memoizeByIdentity(({ atoms, bonds }: Drawing): Molecule =>
  buildMolecule(
    atoms.map(({ id, el, charge }) => ({ id, element: el, charge, hydrogenCount: 0 })),
    bonds,
  ),
);

export function getDrawnAtom({ atoms }: Drawing, atomId: AtomId): DrawingAtom {
  const atom = atoms.find(({ id }) => id === atomId);
  if (!atom) throw new RangeError(`atomId ${atomId} is not in the drawing`);
  return atom;
}

export function getBondsAt({ bonds }: Drawing, atomId: AtomId): DrawingBond[] {
  return bonds.filter(({ a, b }) => a === atomId || b === atomId);
}

function getOtherAtomId({ a, b }: DrawingBond, atomId: AtomId): AtomId {
  return a === atomId ? b : a;
}

export function getNeighborAtoms(drawing: Drawing, atomId: AtomId): DrawingAtom[] {
  return getBondsAt(drawing, atomId).map((bond) => getDrawnAtom(drawing, getOtherAtomId(bond, atomId)));
}

export function findBond(drawing: Drawing, firstId: AtomId, secondId: AtomId): DrawingBond | undefined {
  return getBondsAt(drawing, firstId).find((bond) => getOtherAtomId(bond, firstId) === secondId);
}

export function addAtom(drawing: Drawing, { x, y }: Point, element = 'C'): { drawing: Drawing; atom: DrawingAtom } {
  const atomId = Math.max(-1, ...drawing.atoms.map(({ id }) => id)) + 1;
  const atom = { id: atomId, el: element, x, y, charge: 0, hCount: 0 };
  return { drawing: { atoms: [...drawing.atoms, atom], bonds: drawing.bonds }, atom };
}

export function updateAtom({ atoms, bonds }: Drawing, atomId: AtomId, changes: Partial<DrawingAtom>): Drawing {
  return { atoms: atoms.map((atom) => (atom.id === atomId ? { ...atom, ...changes } : atom)), bonds };
}

/** Adds `bond`, or replaces the one between the same atoms. */
export function putBond(drawing: Drawing, bond: DrawingBond): Drawing {
  const replaced = findBond(drawing, bond.a, bond.b);
  const bonds = replaced ? drawing.bonds.map((other) => (other === replaced ? bond : other)) : [...drawing.bonds, bond];
  return { atoms: drawing.atoms, bonds };
}

export function moveAtoms(drawing: Drawing, atomIds: readonly AtomId[], mapPoint: (point: Point) => Point): Drawing {
  const atoms = drawing.atoms.map((atom) => (atomIds.includes(atom.id) ? { ...atom, ...mapPoint(atom) } : atom));
  return { atoms, bonds: drawing.bonds };
}

/** Adding 0 turns −0 into 0, which is how it reads back from JSON. */
function roundCoordinate(value: number): number {
  return Math.round(value * COORDINATE_PRECISION) / COORDINATE_PRECISION + 0;
}

/** Returns the drawing as it is stored: current hydrogen counts, rounded coordinates and no other fields. */
export function normalizeDrawing({ atoms, bonds }: Drawing): Drawing {
  return updateHydrogenCounts({
    atoms: atoms.map((atom) => ({ ...atom, x: roundCoordinate(atom.x), y: roundCoordinate(atom.y) })),
    bonds,
  });
}

function areItemsEqual<Item extends object>(first: readonly Item[], second: readonly Item[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => (Object.keys(item) as (keyof Item)[]).every((key) => item[key] === second[index][key]))
  );
}

export function areDrawingsEqual(first: Drawing, second: Drawing): boolean {
  return areItemsEqual(first.atoms, second.atoms) && areItemsEqual(first.bonds, second.bonds);
}
