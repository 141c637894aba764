/** A Lehmer generator, for reproducible shuffles. */
export function createSeededRandom(seed: number) {
  let state = (Math.abs(seed) * 7919 + 104729) % 2147483646 || 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}
