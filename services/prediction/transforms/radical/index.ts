import type { Transform } from '../../types';
import { applyRadicalBromination } from './radicalBromination';

export const RADICAL_TRANSFORMS: Record<string, Transform> = {
  radicalBromination: applyRadicalBromination,
};
