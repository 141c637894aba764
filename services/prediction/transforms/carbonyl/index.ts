import type { Transform } from '../../types';

export const CARBONYL_TRANSFORMS: Record<string, Transform> = {};
