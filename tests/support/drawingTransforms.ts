import type { Drawing } from '../../database/schemas';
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
