import type { Transform } from '../../types';

export const ANION_TRANSFORMS: Record<string, Transform> = {};
