import type { Transform } from '../../types';
import { applyHalideReaction } from './halide';
import { applyRingClosure } from './ringClosure';

export const SUBSTITUTION_ELIMINATION_TRANSFORMS: Record<string, Transform> = {
  halideReaction: applyHalideReaction,
  etherRingClosure: applyRingClosure,
};
