import type { Transform } from '../../types';

export const SUBSTITUTION_ELIMINATION_TRANSFORMS: Record<string, Transform> = {};
