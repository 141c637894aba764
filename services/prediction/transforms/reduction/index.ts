import type { Transform } from '../../types';

export const REDUCTION_TRANSFORMS: Record<string, Transform> = {};
