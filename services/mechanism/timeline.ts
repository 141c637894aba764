// One step plays on one clock: the arrows draw in turn, the atoms move, the result rests, and the arrows return.

const LEAD_IN_MS = 350;
const ARROW_MS = 700;
/** Many arrows draw faster, so that together they take no longer than this. */
const MAX_ARROWS_MS = 2400;
const ARROWS_REST_MS = 450;
const MORPH_MS = 1100;
const RESULT_REST_MS = 1400;
const FADE_MS = 220;

/** Times in milliseconds from the start of a step. */
export interface Timeline {
  arrowMs: number;
  /** Every arrow is drawn, and no atom has moved. */
  morphStartMs: number;
  /** The result is complete. */
  morphEndMs: number;
  /** The picture is back at its arrows, where it stays. */
  endMs: number;
}

export function createTimeline(arrowCount: number): Timeline {
  const arrowMs = Math.min(ARROW_MS, MAX_ARROWS_MS / arrowCount);
  const morphStartMs = LEAD_IN_MS + arrowCount * arrowMs + ARROWS_REST_MS;
  const morphEndMs = morphStartMs + MORPH_MS;
  return { arrowMs, morphStartMs, morphEndMs, endMs: morphEndMs + RESULT_REST_MS + 2 * FADE_MS };
}

/** Returns how far `value` is from `start` to `end`, from 0 to 1, slow at both ends. */
export function getEasedFraction(value: number, start: number, end: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns how much of the arrow at `index` is drawn, from 0 to 1. */
export function getArrowProgress({ arrowMs }: Timeline, elapsedMs: number, index: number): number {
  'worklet';
  return getEasedFraction(elapsedMs, LEAD_IN_MS + index * arrowMs, LEAD_IN_MS + (index + 1) * arrowMs);
}

/** Returns 0 for the reactants and 1 for the products. */
export function getMorphProgress({ morphStartMs, morphEndMs, endMs }: Timeline, elapsedMs: number): number {
  'worklet';
  return elapsedMs >= endMs - FADE_MS ? 0 : getEasedFraction(elapsedMs, morphStartMs, morphEndMs);
}

/** The picture fades out and in on its way back, because moving back would show the reverse reaction. */
export function getPictureOpacity({ endMs }: Timeline, elapsedMs: number): number {
  'worklet';
  return Math.min(1, Math.abs(elapsedMs - (endMs - FADE_MS)) / FADE_MS);
}
