import type { Transform } from '../../types';

export const ADDITION_TRANSFORMS: Record<string, Transform> = {};
