import type { Drawing, DrawingAtom } from '../../database/schemas';
import type { AtomId } from '../chemistry/molecule';

interface ElementRules {
  name: string;
  /** The allowed bond counts in ascending order. A charge without an entry is not supported. */
  valencesByCharge: Readonly<Record<number, readonly number[] | undefined>>;
}

const HALOGEN_VALENCES = { 0: [1], [-1]: [0] };

const RULES_BY_ELEMENT = {
  C: { name: 'carbon', valencesByCharge: { 0: [4], 1: [3], [-1]: [3] } },
  H: { name: 'hydrogen', valencesByCharge: { 0: [1] } },
  N: { name: 'nitrogen', valencesByCharge: { 0: [3], 1: [4], [-1]: [2] } },
  O: { name: 'oxygen', valencesByCharge: { 0: [2], 1: [3], [-1]: [1] } },
  S: { name: 'sulfur', valencesByCharge: { 0: [2, 4, 6], 1: [3, 5], [-1]: [1] } },
  P: { name: 'phosphorus', valencesByCharge: { 0: [3, 5], 1: [4], [-1]: [2] } },
  F: { name: 'fluorine', valencesByCharge: HALOGEN_VALENCES },
  Cl: { name: 'chlorine', valencesByCharge: HALOGEN_VALENCES },
  Br: { name: 'bromine', valencesByCharge: HALOGEN_VALENCES },
  I: { name: 'iodine', valencesByCharge: HALOGEN_VALENCES },
} satisfies Record<string, ElementRules>;

export type PaletteElement = keyof typeof RULES_BY_ELEMENT;

/** An element outside the palette has no allowed bond count. */
export function getElementRules(element: string): ElementRules {
  const rulesByElement: Record<string, ElementRules | undefined> = RULES_BY_ELEMENT;
  return rulesByElement[element] ?? { name: element, valencesByCharge: {} };
}

/** Returns the sum of the drawn bond orders at each atom. */
export function countBondsByAtomId({ atoms, bonds }: Drawing): Record<AtomId, number> {
  const bondCounts: Record<AtomId, number> = {};
  atoms.forEach(({ id }) => (bondCounts[id] = 0));
  bonds.forEach(({ a, b, order }) => {
    bondCounts[a] += order;
    bondCounts[b] += order;
  });
  return bondCounts;
}

/** Returns the lowest allowed bond count that holds `bondCount` drawn bonds, or undefined for an invalid atom. */
export function findValence({ el, charge }: Pick<DrawingAtom, 'el' | 'charge'>, bondCount: number): number | undefined {
  return getElementRules(el).valencesByCharge[charge]?.find((valence) => valence >= bondCount);
}

/** Sets each `hCount` to the hydrogens that complete the atom's valence. */
export function updateHydrogenCounts(drawing: Drawing): Drawing {
  const bondCounts = countBondsByAtomId(drawing);
  const atoms = drawing.atoms.map((atom) => {
    const bondCount = bondCounts[atom.id];
    return { ...atom, hCount: (findValence(atom, bondCount) ?? bondCount) - bondCount };
  });
  return { atoms, bonds: drawing.bonds };
}
