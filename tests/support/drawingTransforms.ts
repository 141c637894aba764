import type { Drawing } from '../../database/schemas';
import { getAromaticRings } from '../../services/chemistry/rings';
import { readDrawing } from '../../services/depiction/readDrawing';
import { rotatePoint } from '../../utils/geometry';
import { shuffle } from '../../utils/random';
import { createSeededRandom } from './seededRandom';

/** The same molecule with other atom ids, another drawing order and another angle. */
export function scrambleDrawing({ atoms, bonds }: Drawing, seed: number): Drawing {
  const random = createSeededRandom(seed);
  const angle = random() * 2 * Math.PI;
  const shuffledAtoms = shuffle(atoms, random);
  const mapId = (atomId: number) => shuffledAtoms.findIndex(({ id }) => id === atomId);
  return {
    atoms: shuffledAtoms.map((atom, id) => ({ ...atom, ...rotatePoint(atom, angle), id })),
    bonds: shuffle(bonds, random).map((bond) => ({ ...bond, a: mapId(bond.a), b: mapId(bond.b) })),
  };
}

/** The same molecule with the single and double bonds of each benzene ring exchanged. The rings must not be fused. */
export function swapKekuleForm(drawing: Drawing): Drawing {
  const rings = getAromaticRings(readDrawing(drawing).molecule);
  const isRingBond = ({ a, b }) => rings.some((ring) => ring.includes(a) && ring.includes(b));
  return {
    ...drawing,
    bonds: drawing.bonds.map((bond) => (isRingBond(bond) ? { ...bond, order: 3 - bond.order } : bond)),
  };
}
