import { sortBy } from './collections';

/** Returns a number from 0 (inclusive) to 1 (exclusive), like `Math.random`. */
export type RandomSource = () => number;

export function shuffle<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortBy(items, () => random());
}
